import type { DrawingFile } from "@/engine/file/drawing-file";
import type { DrawingStore } from "@/services/drawing-store";
import {
  CACHE_DIRECTORY,
  DOCUMENTS_DIRECTORY,
  PRIVATE_DIRECTORY,
  type FileInfo,
} from "@/services/file-system";
import type { Services } from "@/services/services";

import { isLockedPath } from "./library-path";
import type { StorageLocation } from "./storage-location";

/** Holds files that are incomplete or were made for sharing. Each launch empties it. */
export const STAGING_DIRECTORY = `${CACHE_DIRECTORY}/staging`;

/** The files that the app edits: the On Device drawings, or the working copy of a remote location. */
export interface LocalStore extends DrawingStore {
  getInfo(path: string): Promise<FileInfo | null>;
  /** Creates or overwrites the file atomically. */
  replace(path: string, bytes: Uint8Array): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  openFile(path: string): DrawingFile;
}

export function createLocalStore(
  { fileSystem, ids }: Pick<Services, "fileSystem" | "ids">,
  location: StorageLocation,
): LocalStore {
  const privateDirectory = `${PRIVATE_DIRECTORY}/library/${location}`;

  function resolvePath(path: string): string {
    const isVisible = location === "device" && !isLockedPath(path);
    return `${isVisible ? DOCUMENTS_DIRECTORY : privateDirectory}/${path}`;
  }

  const store: LocalStore = {
    async list() {
      const privateFiles = await fileSystem.listFiles(privateDirectory);
      if (location !== "device") return privateFiles;
      const visibleFiles = await fileSystem.listFiles(DOCUMENTS_DIRECTORY);
      return [...privateFiles, ...visibleFiles.filter((file) => !isLockedPath(file.path))];
    },
    read: (path, range) => fileSystem.readFile(resolvePath(path), range),
    write: (path, bytes, options) => fileSystem.writeFile(resolvePath(path), bytes, options),
    delete: (path) => fileSystem.deleteFile(resolvePath(path)),
    getInfo: (path) => fileSystem.getFileInfo(resolvePath(path)),
    async replace(path, bytes) {
      const stagingPath = `${STAGING_DIRECTORY}/${ids.createUuid()}`;
      try {
        await fileSystem.writeFile(stagingPath, bytes);
        await fileSystem.replaceFile(stagingPath, resolvePath(path));
      } finally {
        await fileSystem.deleteFile(stagingPath);
      }
    },
    move: (sourcePath, destinationPath) =>
      fileSystem.moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    openFile: (path) => ({
      getByteCount: async () => (await store.getInfo(path))?.byteCount ?? 0,
      readBytes: (offset, byteCount) => store.read(path, { offset, byteCount }),
      appendBytes: (bytes) => store.write(path, bytes, { append: true }),
      truncate: (byteCount) => fileSystem.truncateFile(resolvePath(path), byteCount),
      replaceBytes: (bytes) => store.replace(path, bytes),
    }),
  };
  return store;
}
