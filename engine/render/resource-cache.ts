import type { Job } from "@/engine/jobs/job";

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
  /** Like `getResource`, for a resource that can take more than one slice to create. */
  loadResource<Resource extends NativeResource>(
    key: unknown,
    createResource: () => Job<Resource>,
    getByteCount: (resource: Resource) => number,
  ): Job<Resource>;
  /** Evicts down to `maxByteCount`, by default the budget of the cache. */
  trim(maxByteCount?: number): void;
  /** Evicts the resources whose key matches. Like `trim`, it invalidates earlier results. */
  evictResources(matchesKey: (key: unknown) => boolean): void;
}

interface Entry {
  readonly resource: NativeResource;
  readonly byteCount: number;
  insertionIndex: number;
}

/** Entries this near the end stay in place, because reinserting one key over and over slows its lookup. */
const RECENT_FRACTION = 1 / 8;

export function createResourceCache(budgetByteCount: number): ResourceCache {
  // A Map iterates in insertion order, so reinserting an entry marks it most recently used.
  const entries = new Map<unknown, Entry>();
  let insertionCount = 0;
  let totalByteCount = 0;

  function getResource<Resource extends NativeResource>(
    key: unknown,
    createResource: () => Resource,
    getByteCount: (resource: Resource) => number,
  ): Resource {
    let entry = entries.get(key);
    if (!entry) {
      const resource = createResource();
      entry = { resource, byteCount: getByteCount(resource), insertionIndex: -Infinity };
      totalByteCount += entry.byteCount;
    }
    if (insertionCount - entry.insertionIndex > entries.size * RECENT_FRACTION) {
      entry.insertionIndex = ++insertionCount;
      entries.delete(key);
      entries.set(key, entry);
    }
    return entry.resource as Resource;
  }

  function* loadResource<Resource extends NativeResource>(
    key: unknown,
    createResource: () => Job<Resource>,
    getByteCount: (resource: Resource) => number,
  ): Job<Resource> {
    const cached = entries.get(key)?.resource as Resource | undefined;
    const candidate = cached ?? (yield* createResource());
    const resource = getResource(key, () => candidate, getByteCount);
    // Another job can add `key` while this one yields.
    if (resource !== candidate) candidate.dispose();
    return resource;
  }

  function evictEntry(key: unknown, entry: Entry): void {
    entries.delete(key);
    totalByteCount -= entry.byteCount;
    entry.resource.dispose();
  }

  return {
    getResource,
    loadResource,
    trim(maxByteCount = budgetByteCount) {
      // Starting an iteration is slow, because it skips every entry that was reinserted.
      if (totalByteCount <= maxByteCount) return;
      for (const [key, entry] of entries) {
        if (totalByteCount <= maxByteCount) return;
        evictEntry(key, entry);
      }
    },
    evictResources(matchesKey) {
      for (const [key, entry] of entries) {
        if (matchesKey(key)) evictEntry(key, entry);
      }
    },
  };
}
