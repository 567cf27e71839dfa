// Jest's sandbox lacks this symbol on Node 20. Skia's web build names a method with it when it loads,
// and mediabunny defines it later if it is missing, after which that method cannot be found.
Symbol.dispose ??= Symbol("Symbol.dispose");
