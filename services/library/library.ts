import { defineAppSingleton } from "@/services/app-singleton";
import type { Services } from "@/services/services";

import { Catalog } from "./catalog";
import type { DrawingEntry, DrawingReference } from "./library-entry";
import { LibraryError } from "./library-error";
import { parseDrawingPath } from "./library-path";
import { createStackLocks, type StackLocks } from "./stack-locks";
import type { RemoteStorageLocation, StorageLocation } from "./storage-location";
import { createMirror, type Mirror } from "./sync/mirror";
import { createThumbnailCache, type ThumbnailCache } from "./thumbnail-cache";

/** The user's drawings and stacks in all three locations. See docs/sync.md. */
export interface Library {
  readonly services: Services;
  readonly catalogs: Record<StorageLocation, Catalog>;
  readonly mirrors: Record<RemoteStorageLocation, Mirror>;
  readonly locks: StackLocks;
  readonly thumbnails: ThumbnailCache;
}

export const getLibrary = defineAppSingleton((services): Library => {
  const catalogs = {
    device: new Catalog(services, "device"),
    cloud: new Catalog(services, "cloud"),
    folder: new Catalog(services, "folder"),
  };

  return {
    services,
    catalogs,
    mirrors: {
      cloud: createMirror(services, catalogs, "cloud"),
      folder: createMirror(services, catalogs, "folder"),
    },
    locks: createStackLocks(services, catalogs),
    thumbnails: createThumbnailCache(services, catalogs),
  };
});

/** Checks the lock first, so that the error does not reveal which names a locked stack contains. */
export function getAccessibleEntry(library: Library, reference: DrawingReference): DrawingEntry {
  const { location, path } = reference;
  const parts = parseDrawingPath(path);
  if (parts) library.locks.assertAccessible({ ...parts, location });
  const entry = library.catalogs[location].findEntry(path);
  if (!entry) throw new LibraryError("missing", path);
  return entry;
}

/** Waits until every location has loaded. The result includes locked and deleted drawings. */
export async function listAllDrawings({ catalogs }: Library): Promise<DrawingEntry[]> {
  const drawingLists = Object.values(catalogs).map(async (catalog) => {
    await catalog.ensureLoaded();
    return catalog.listEntries();
  });
  return (await Promise.all(drawingLists)).flat();
}

/** False while a remote location has no directory or has lost access to it. Offline is connected. */
export function isLocationConnected({ mirrors }: Library, location: StorageLocation): boolean {
  if (location === "device") return true;
  const { directory, syncStatus } = mirrors[location].stateStore.getState();
  return directory !== null && syncStatus !== "permissionLost";
}
