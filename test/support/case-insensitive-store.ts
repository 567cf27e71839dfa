import type { DrawingStore } from "@/services/drawing-store";

/** Imitates a volume that preserves the case of a path but ignores it in lookups. */
export function createCaseInsensitiveStore(store: DrawingStore): DrawingStore {
  async function resolvePath(path: string) {
    const files = await store.list();
    return files.find((file) => file.path.toLowerCase() === path.toLowerCase())?.path ?? path;
  }

  return {
    list: store.list,
    read: async (path, range) => store.read(await resolvePath(path), range),
    write: async (path, bytes, options) => store.write(await resolvePath(path), bytes, options),
    delete: async (path) => store.delete(await resolvePath(path)),
  };
}
