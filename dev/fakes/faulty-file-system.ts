import type { FileSystem } from "@/services/file-system";

export const STORAGE_CONDITIONS = [
  "available",
  "full",
  "appendsFail",
  "unreadable",
  "slow",
] as const;
const SLOW_LISTING_DELAY_MS = 3000;

export interface FaultyFileSystem extends FileSystem {
  condition: (typeof STORAGE_CONDITIONS)[number];
}

/** Wraps `backingFileSystem` with switchable failures. */
export function createFaultyFileSystem(backingFileSystem: FileSystem): FaultyFileSystem {
  const fileSystem: FaultyFileSystem = {
    ...backingFileSystem,
    condition: "available",
    async listFiles(directoryPath) {
      if (fileSystem.condition === "unreadable")
        throw new Error(`cannot list directoryPath "${directoryPath}"`);
      if (fileSystem.condition === "slow")
        await new Promise((resolve) => setTimeout(resolve, SLOW_LISTING_DELAY_MS));
      return backingFileSystem.listFiles(directoryPath);
    },
    getFreeByteCount: async () =>
      fileSystem.condition === "full" ? 0 : backingFileSystem.getFreeByteCount(),
    async writeFile(path, bytes, options) {
      const { condition } = fileSystem;
      if (condition === "full" || (condition === "appendsFail" && options?.append)) {
        throw new Error(`no space to write path "${path}"`);
      }
      await backingFileSystem.writeFile(path, bytes, options);
    },
  };
  return fileSystem;
}
