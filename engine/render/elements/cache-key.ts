import type { ResourceCache } from "@/engine/render/resource-cache";

const MAX_KEYS_PER_OWNER = 4;

let keysByOwner = new WeakMap<object, (readonly unknown[])[]>();

/** Returns the same object for the same `owner` and `parts`, for a cache that compares identity. */
export function getCacheKey(owner: object, parts: readonly unknown[]): object {
  const keys = keysByOwner.get(owner) ?? [];
  const existingKey = keys.find(
    (key) => key.length === parts.length && key.every((part, index) => part === parts[index]),
  );
  if (existingKey) return existingKey;
  const key = [...parts];
  keysByOwner.set(owner, [key, ...keys].slice(0, MAX_KEYS_PER_OWNER));
  return key;
}

/** Empties `resources`, and drops all keys: each one lengthens the pauses of the garbage collector. */
export function clearKeyedResources(resources: ResourceCache): void {
  resources.trim(0);
  keysByOwner = new WeakMap();
}
