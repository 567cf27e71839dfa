import type { ExternalDirectories } from "@/services/external-directories";
import { type FileSystem, getFileName } from "@/services/file-system";
import type { PhotoLibrary } from "@/services/photo-library";

export async function downloadFile(fileSystem: FileSystem, path: string): Promise<void> {
  const link = document.createElement("a");
  link.href = await fileSystem.getFileUri(path);
  link.download = getFileName(path);
  link.click();
}

/** Saving to Photos downloads the file. `fake` decides the permission. */
export function createBrowserPhotoLibrary(
  fileSystem: FileSystem,
  fake: PhotoLibrary,
): PhotoLibrary {
  return {
    requestPermission: fake.requestPermission,
    addFile: (path) => downloadFile(fileSystem, path),
  };
}

/** The picked directory is always the download directory, in which the browser keeps names unique. */
export function createBrowserExternalDirectories(fileSystem: FileSystem): ExternalDirectories {
  return {
    pickDirectory: async () => ({ uri: "downloads:", name: "Downloads" }),
    listFileNames: async () => [],
    copyFile: (path) => downloadFile(fileSystem, path),
    deleteFiles: async () => undefined,
  };
}
