import { File, FileMode, Paths, type FileHandle } from "expo-file-system";

import { FileStorage } from "@/modules/file-storage";
import {
  CACHE_DIRECTORY,
  DOCUMENTS_DIRECTORY,
  PRIVATE_DIRECTORY,
  type FileSystem,
} from "@/services/file-system";

const ROOT_URI_GETTERS: Partial<Record<string, () => string>> = {
  [DOCUMENTS_DIRECTORY]: () => FileStorage.getDocumentsDirectoryUri(),
  [PRIVATE_DIRECTORY]: () => FileStorage.getPrivateDirectoryUri(),
  [CACHE_DIRECTORY]: () => Paths.cache.uri,
};

/** Maps a `FileSystem` path to its file on the device. */
export function resolveFile(path: string): File {
  return new File(resolveUri(path));
}

function resolveUri(path: string): string {
  const [rootDirectory, ...segments] = path.split("/");
  const getRootUri = ROOT_URI_GETTERS[rootDirectory];
  if (!getRootUri || segments.includes("..")) {
    throw new Error(`path "${path}" is outside the root directories`);
  }
  // `Paths.join` leaves characters such as "[" unescaped, which a strict URI parser rejects.
  return [getRootUri().replace(/\/$/, ""), ...segments.map(encodePathSegment)].join("/");
}

/**
 * Android's `MimeTypeMap` finds no extension in a URI with one of the characters that
 * `encodeURIComponent` leaves, and Photos then rejects the file.
 */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function createDeviceFileSystem(): FileSystem {
  return {
    listFiles: (directoryPath) => FileStorage.listFiles(resolveUri(directoryPath)),
    async getFileInfo(path) {
      const file = resolveFile(path);
      return file.exists ? { byteCount: file.size, modifiedAtMs: file.lastModified ?? 0 } : null;
    },
    async readFile(path, range) {
      const file = resolveFile(path);
      if (!range) return file.bytes();
      return runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = range.offset;
        return handle.readBytes(range.byteCount);
      });
    },
    async writeFile(path, bytes, options) {
      const file = resolveFile(path);
      if (!file.exists) file.create({ intermediates: true });
      const mode = options?.append ? FileMode.Append : FileMode.Truncate;
      runWithHandle(file, mode, (handle) => handle.writeBytes(bytes));
      await FileStorage.syncFile(file.uri);
    },
    async overwriteBytes(path, offset, bytes) {
      runWithHandle(resolveFile(path), FileMode.ReadWrite, (handle) => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      });
    },

    truncateFile: (path, byteCount) => FileStorage.truncateFile(resolveFile(path).uri, byteCount),
    async moveFile(sourcePath, destinationPath) {
      if (resolveFile(destinationPath).exists) {
        throw new Error(`destinationPath "${destinationPath}" exists`);
      }
      await replaceFile(sourcePath, destinationPath);
    },
    replaceFile,
    async deleteFile(path) {
      const file = resolveFile(path);
      if (!file.exists) return;
      file.delete();
      deleteEmptyParent(path);
    },
    getFileUri: async (path) => resolveFile(path).uri,
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  accessFile: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return accessFile(handle);
  } finally {
    handle.close();
  }
}

/** Like `resolveFile`, and also creates the parent directories. */
export function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
  const destination = prepareDestination(destinationPath);
  await FileStorage.replaceFile(resolveFile(sourcePath).uri, destination.uri);
  deleteEmptyParent(sourcePath);
}

/** Keeps the directories of moved and removed stacks out of the system file browser. */
function deleteEmptyParent(path: string): void {
  const [rootDirectory, ...segments] = path.split("/");
  if (rootDirectory !== DOCUMENTS_DIRECTORY || segments.length < 2) return;
  const parent = resolveFile(path).parentDirectory;
  if (!parent.exists || parent.list().length > 0) return;
  parent.delete();
  deleteEmptyParent(path.slice(0, path.lastIndexOf("/")));
}
