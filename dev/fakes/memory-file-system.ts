import { concatenateBytes } from "@/engine/bytes";
import type { FileInfo, FileSystem } from "@/services/file-system";

interface MemoryFile {
  readonly bytes: Uint8Array;
  readonly modifiedAtMs: number;
}

export function createMemoryFileSystem(): FileSystem {
  const files = new Map<string, MemoryFile>();
  // A counter gives each write a distinct modification time, also under fake timers.
  let writeCount = 0;

  function getExistingFile(path: string): MemoryFile {
    const file = files.get(path);
    if (!file) throw new Error(`path "${path}" does not exist`);
    return file;
  }

  function assertMissing(path: string): void {
    if (files.has(path)) throw new Error(`destinationPath "${path}" exists`);
  }

  function putBytes(path: string, bytes: Uint8Array): void {
    files.set(path, { bytes, modifiedAtMs: ++writeCount });
  }

  async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
    const file = getExistingFile(sourcePath);
    files.delete(sourcePath);
    files.set(destinationPath, file);
  }

  return {
    async listFiles(directoryPath) {
      const prefix = `${directoryPath}/`;
      return [...files]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, file]) => ({ path: path.slice(prefix.length), ...describeFile(file) }));
    },
    async getFileInfo(path) {
      const file = files.get(path);
      return file ? describeFile(file) : null;
    },
    async readFile(path, range = { offset: 0, byteCount: Infinity }) {
      return getExistingFile(path).bytes.slice(range.offset, range.offset + range.byteCount);
    },
    async writeFile(path, bytes, options) {
      const existingFile = options?.append ? files.get(path) : undefined;
      putBytes(path, concatenateBytes([existingFile?.bytes ?? new Uint8Array(), bytes]));
    },
    async overwriteBytes(path, offset, bytes) {
      const content = getExistingFile(path).bytes.slice();
      content.set(bytes, offset);
      putBytes(path, content);
    },

    async truncateFile(path, byteCount) {
      putBytes(path, getExistingFile(path).bytes.subarray(0, byteCount));
    },
    async moveFile(sourcePath, destinationPath) {
      assertMissing(destinationPath);
      await replaceFile(sourcePath, destinationPath);
    },
    replaceFile,
    deleteFile: async (path) => void files.delete(path),
    getFileUri: async (path) => `file:///${path}`,
    getFreeByteCount: async () => Infinity,
  };
}

function describeFile({ bytes, modifiedAtMs }: MemoryFile): FileInfo {
  return { byteCount: bytes.length, modifiedAtMs };
}
