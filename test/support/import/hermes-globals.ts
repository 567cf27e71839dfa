class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = "utf-8", options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`label "${label}" is unsupported`);
    super(label, options);
  }
}

const HERMES_PROPERTIES: [owner: object, key: string, value?: unknown][] = [
  [globalThis, "Buffer"],
  [globalThis, "WebAssembly"],
  [globalThis, "FinalizationRegistry"],
  [globalThis, "TextDecoder", Utf8OnlyTextDecoder],
  [Array.prototype, "toSorted"],
  [Object, "groupBy"],
];

/** Removes what Hermes lacks while `runAction` runs. Modules that it loads see the same globals. */
export async function runWithHermesGlobals<Result>(runAction: () => Promise<Result>) {
  const restoreFunctions = HERMES_PROPERTIES.map(([owner, key, value]) => {
    const descriptor = Object.getOwnPropertyDescriptor(owner, key);
    Object.defineProperty(owner, key, { value, configurable: true, writable: true });
    return () => Object.defineProperty(owner, key, descriptor ?? {});
  });
  try {
    return await runAction();
  } finally {
    restoreFunctions.forEach((restoreProperty) => restoreProperty());
  }
}
