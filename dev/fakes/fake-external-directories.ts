import type { ExternalDirectories } from "@/services/external-directories";
import { type FileSystem, getFileName } from "@/services/file-system";

export interface FakeExternalDirectories extends ExternalDirectories {
  /** The content of the one directory that the picker returns, by file name. */
  readonly files: Map<string, Uint8Array>;
}

export function createFakeExternalDirectories(fileSystem: FileSystem): FakeExternalDirectories {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    pickDirectory: async () => ({ uri: "fake://exports", name: "Exports" }),
    listFileNames: async () => [...files.keys()],
    async copyFile(path) {
      files.set(getFileName(path), await fileSystem.readFile(path));
    },
    async deleteFiles(_directoryUri, fileNames) {
      for (const fileName of fileNames) files.delete(fileName);
    },
  };
}
