/** Caches the result of `computeValue` for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
