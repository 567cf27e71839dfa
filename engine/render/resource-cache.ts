export interface NativeResource {
  dispose(): void;
}

/** Owns native Skia objects and disposes of the least recently used ones past a byte budget. */
export interface ResourceCache {
  /**
   * Returns the resource for `key`, which is compared by identity. The result is valid until the
   * next `trim`, so a job must not hold it across a yield.
   */
  getResource<Resource extends NativeResource>(
    key: unknown,
    createResource: () => Resource,
    getByteCount: (resource: Resource) => number,
  ): Resource;
  /** Evicts down to `maxByteCount`, by default the budget of the cache. */
  trim(maxByteCount?: number): void;
}

export function createResourceCache(budgetByteCount: number): ResourceCache {
  // A Map iterates in insertion order, so reinserting an entry marks it most recently used.
  const entries = new Map<unknown, { resource: NativeResource; byteCount: number }>();
  let totalByteCount = 0;

  return {
    getResource<Resource extends NativeResource>(
      key: unknown,
      createResource: () => Resource,
      getByteCount: (resource: Resource) => number,
    ): Resource {
      let entry = entries.get(key);
      if (entry) {
        entries.delete(key);
      } else {
        const resource = createResource();
        entry = { resource, byteCount: getByteCount(resource) };
        totalByteCount += entry.byteCount;
      }
      entries.set(key, entry);
      return entry.resource as Resource;
    },

    trim(maxByteCount = budgetByteCount) {
      for (const [key, entry] of entries) {
        if (totalByteCount <= maxByteCount) return;
        entries.delete(key);
        totalByteCount -= entry.byteCount;
        entry.resource.dispose();
      }
    },
  };
}
