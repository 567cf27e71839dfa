import { type FileSystem, getFileName } from "@/services/file-system";
import type { PhotoLibrary } from "@/services/photo-library";

export const PHOTO_LIBRARY_CONDITIONS = ["granted", "denied"] as const;

export interface FakePhotoLibrary extends PhotoLibrary {
  condition: (typeof PHOTO_LIBRARY_CONDITIONS)[number];
  /** By file name. */
  readonly files: Map<string, Uint8Array>;
}

export function createFakePhotoLibrary(fileSystem: FileSystem): FakePhotoLibrary {
  const photoLibrary: FakePhotoLibrary = {
    condition: "granted",
    files: new Map(),
    requestPermission: async () => photoLibrary.condition === "granted",
    async addFile(path) {
      photoLibrary.files.set(getFileName(path), await fileSystem.readFile(path));
    },
  };
  return photoLibrary;
}
