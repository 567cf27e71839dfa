import { Directory } from "expo-file-system";

import type { ExternalDirectories } from "@/services/external-directories";

import { resolveFile } from "./device-file-system";

/** The codes with which the picker rejects on iOS and on Android when the user cancels. */
const CANCELLATION_CODES = new Set<unknown>(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"]);

export function createDeviceExternalDirectories(): ExternalDirectories {
  return {
    pickDirectory: () =>
      Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
        if (CANCELLATION_CODES.has(error.code)) return null;
        throw error;
      }),
    listFileNames: async (directoryUri) =>
      new Directory(directoryUri).list().map(({ name }) => name),
    copyFile: (path, directoryUri) => resolveFile(path).copy(new Directory(directoryUri)),
    async deleteFiles(directoryUri, fileNames) {
      for (const entry of new Directory(directoryUri).list()) {
        if (fileNames.includes(entry.name)) entry.delete();
      }
    },
  };
}
