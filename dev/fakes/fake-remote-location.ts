import {
  DrawingStoreError,
  type DrawingStore,
  type RemoteDirectory,
  type RemoteLocation,
} from "@/services/drawing-store";

export const REMOTE_CONDITIONS = [
  "available",
  "offline",
  "permissionLost",
  "notDownloaded",
  "full",
] as const;

export interface FakeRemoteLocation extends RemoteLocation {
  appContainer: RemoteDirectory | null;
  condition: (typeof REMOTE_CONDITIONS)[number];
  /** The directory that the picker returns. An empty name cancels the picker. */
  pickedDirectoryName: string;
}

export function createFakeDirectory(name: string): RemoteDirectory {
  return { id: name, name, accessToken: name };
}

export function createFakeRemoteLocation(
  appContainer: RemoteDirectory | null,
  openBackingStore: (directory: RemoteDirectory) => DrawingStore,
): FakeRemoteLocation {
  function getReachableStore(directory: RemoteDirectory): DrawingStore {
    const { condition } = location;
    if (condition === "offline" || condition === "permissionLost") {
      throw new DrawingStoreError(condition, `condition is "${condition}"`);
    }
    return openBackingStore(directory);
  }

  const location: FakeRemoteLocation = {
    appContainer,
    condition: "available",
    pickedDirectoryName: "Sketchbook",
    async pickDirectory() {
      const name = location.pickedDirectoryName;
      if (!name) return null;
      if (location.condition === "permissionLost") location.condition = "available";
      return createFakeDirectory(name);
    },
    renewDirectory: async () => null,
    openStore: (directory) => ({
      list: async () => getReachableStore(directory).list(),
      async read(path, range) {
        if (location.condition === "notDownloaded") {
          throw new DrawingStoreError("notDownloaded", `path "${path}" is not downloaded`);
        }
        return getReachableStore(directory).read(path, range);
      },
      async write(path, bytes, options) {
        if (location.condition === "full") throw new Error(`no space to write path "${path}"`);
        await getReachableStore(directory).write(path, bytes, options);
      },
      delete: async (path) => getReachableStore(directory).delete(path),
    }),
  };
  return location;
}
