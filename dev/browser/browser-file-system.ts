import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

import type { FileInfo, FileSystem } from "@/services/file-system";

interface StoredFile {
  /** A Blob is concatenated and stored off the main thread, so an append does not block input. */
  readonly content: Blob;
  readonly modifiedAtMs: number;
}

/** Keeps files in IndexedDB, keyed by path, so that they survive a reload. */
export function createBrowserFileSystem(databaseName: string): FileSystem {
  const store = createStore(databaseName, "files");

  async function getExistingFile(path: string): Promise<StoredFile> {
    const file = await get<StoredFile>(path, store);
    if (!file) throw new Error(`path "${path}" does not exist`);
    return file;
  }

  async function assertMissing(path: string): Promise<void> {
    if (await get(path, store)) throw new Error(`destinationPath "${path}" exists`);
  }

  function putContent(path: string, content: Blob): Promise<void> {
    return set(path, { content, modifiedAtMs: Date.now() } satisfies StoredFile, store);
  }

  async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
    const file = await getExistingFile(sourcePath);
    await store("readwrite", (objectStore) => {
      objectStore.delete(sourcePath);
      objectStore.put(file, destinationPath);
      return promisifyRequest(objectStore.transaction);
    });
  }

  return {
    async listFiles(directoryPath) {
      const prefix = `${directoryPath}/`;
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [paths, files] = await store("readonly", (objectStore) =>
        Promise.all([
          promisifyRequest(objectStore.getAllKeys(range)),
          promisifyRequest<StoredFile[]>(objectStore.getAll(range)),
        ]),
      );
      return files.map((file, index) => ({
        path: String(paths[index]).slice(prefix.length),
        ...describeFile(file),
      }));
    },
    async getFileInfo(path) {
      const file = await get<StoredFile>(path, store);
      return file ? describeFile(file) : null;
    },
    async readFile(path, range) {
      const { content } = await getExistingFile(path);
      const slice = range ? content.slice(range.offset, range.offset + range.byteCount) : content;
      return new Uint8Array(await slice.arrayBuffer());
    },
    async writeFile(path, bytes, options) {
      const existingFile = options?.append ? await get<StoredFile>(path, store) : undefined;
      await putContent(path, new Blob([existingFile?.content ?? "", bytes as BlobPart]));
    },
    async overwriteBytes(path, offset, bytes) {
      const { content } = await getExistingFile(path);
      const parts = [content.slice(0, offset), bytes.slice(), content.slice(offset + bytes.length)];
      await putContent(path, new Blob(parts));
    },

    async truncateFile(path, byteCount) {
      await putContent(path, (await getExistingFile(path)).content.slice(0, byteCount));
    },
    async moveFile(sourcePath, destinationPath) {
      await assertMissing(destinationPath);
      await replaceFile(sourcePath, destinationPath);
    },
    replaceFile,
    deleteFile: (path) => del(path, store),
    getFileUri: async (path) => URL.createObjectURL((await getExistingFile(path)).content),
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

function describeFile({ content, modifiedAtMs }: StoredFile): FileInfo {
  return { byteCount: content.size, modifiedAtMs };
}
