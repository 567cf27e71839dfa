import { createResourceCache } from "./resource-cache";

function fillCache(budgetByteCount: number, keys: string[]) {
  const cache = createResourceCache(budgetByteCount);
  const disposedKeys: string[] = [];
  for (const key of keys) {
    cache.getResource(
      key,
      () => ({ dispose: () => disposedKeys.push(key) }),
      () => 1,
    );
  }
  return { cache, disposedKeys };
}

test("trimming disposes of the oldest resources past the budget", () => {
  const { cache, disposedKeys } = fillCache(1, ["first", "second", "third"]);

  cache.trim();

  expect(disposedKeys).toEqual(["first", "second"]);
});

test("an evicted resource no longer counts against the budget", () => {
  const { cache, disposedKeys } = fillCache(2, ["first", "second", "third"]);

  cache.evictResources((key) => key === "second");
  cache.trim();

  expect(disposedKeys).toEqual(["second"]);
});
