import type { DrawingStore } from "@/services/drawing-store";
import type { FileSystem } from "@/services/file-system";

/** Presents one directory of `fileSystem` as a remote directory. */
export function createFileSystemStore(fileSystem: FileSystem, directoryPath: string): DrawingStore {
  return {
    list: () => fileSystem.listFiles(directoryPath),
    read: (path, range) => fileSystem.readFile(`${directoryPath}/${path}`, range),
    write: (path, bytes, options) =>
      fileSystem.writeFile(`${directoryPath}/${path}`, bytes, options),
    delete: (path) => fileSystem.deleteFile(`${directoryPath}/${path}`),
  };
}
