import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  DrawingStoreError,
  type DrawingStore,
  type RemoteDirectory,
} from "@/services/drawing-store";
import type { Catalog } from "@/services/library/catalog";
import type { DrawingEntry } from "@/services/library/library-entry";
import { createMutex } from "@/services/library/mutex";
import type { RemoteStorageLocation, StorageLocation } from "@/services/library/storage-location";
import { createSummaryCache } from "@/services/library/summary-cache";
import type { Services } from "@/services/services";

import { clearWorkingCopy } from "./clear-working-copy";
import { syncLocation } from "./sync-location";

/** The result of the latest sync, or "connecting" before the first one ends. */
export type SyncStatus = "connecting" | "synced" | "offline" | "permissionLost" | "failed";

export interface MirrorState {
  /** Null until the user picks a directory. */
  readonly directory: RemoteDirectory | null;
  readonly syncStatus: SyncStatus;
  readonly unreadableEntries: readonly DrawingEntry[];
}

/** Connects the working copy of a remote location to its directory. */
export interface Mirror {
  readonly stateStore: StoreApi<MirrorState>;
  /** Resolves after a sync that started after the call. A failure only sets `syncStatus`. */
  syncFiles(): Promise<void>;
  /** Resolves with the count of unsynced drawings that a change of directory moved to the device. */
  connectDirectory(directory: RemoteDirectory): Promise<number>;
}

export function createMirror(
  services: Services,
  catalogs: Record<StorageLocation, Catalog>,
  location: RemoteStorageLocation,
): Mirror {
  const endpoints = { services, catalog: catalogs[location], deviceCatalog: catalogs.device };
  const summaryCache = createSummaryCache(services.fileSystem, location, "remote");
  const stateStore = createMirrorStore(services, location);
  const mutex = createMutex();
  let queuedSync: Promise<void> | null = null;

  async function runSync(): Promise<void> {
    queuedSync = null;
    const { directory } = stateStore.getState();
    if (!directory) return;
    try {
      const remoteStore = await openRemoteStore(directory);
      const { errors, unreadableEntries } = await syncLocation(
        { ...endpoints, remoteStore },
        summaryCache,
      );
      stateStore.setState({ unreadableEntries });
      setSyncStatus(errors.length > 0 ? "failed" : "synced");
    } catch (error) {
      setSyncStatus(getFailureStatus(error));
    }
  }

  async function openRemoteStore(directory: RemoteDirectory): Promise<DrawingStore> {
    const remoteLocation = services.remoteLocations[location];
    const renewedDirectory = await remoteLocation.renewDirectory(directory);
    if (renewedDirectory) stateStore.setState({ directory: renewedDirectory });
    return remoteLocation.openStore(renewedDirectory ?? directory);
  }

  function setSyncStatus(syncStatus: SyncStatus): void {
    if (syncStatus === stateStore.getState().syncStatus) return;
    if (syncStatus === "failed") services.diagnostics.recordEvent({ code: "syncFailed" });
    stateStore.setState({ syncStatus });
  }

  function syncFiles(): Promise<void> {
    queuedSync ??= mutex(runSync);
    return queuedSync;
  }

  async function switchDirectory(directory: RemoteDirectory): Promise<number> {
    const isSameDirectory = stateStore.getState().directory?.id === directory.id;
    const movedCount = isSameDirectory
      ? 0
      : await clearWorkingCopy(catalogs[location], catalogs.device);
    if (!isSameDirectory) await summaryCache.saveEntries([]);
    stateStore.setState({ directory, syncStatus: "connecting", unreadableEntries: [] });
    void syncFiles();
    return movedCount;
  }

  return {
    stateStore,
    syncFiles,
    connectDirectory: (directory) => mutex(() => switchDirectory(directory)),
  };
}

function createMirrorStore(
  { remoteLocations, settingsStorage }: Services,
  location: RemoteStorageLocation,
): StoreApi<MirrorState> {
  const initialState: MirrorState = {
    directory: remoteLocations[location].appContainer,
    syncStatus: "connecting",
    unreadableEntries: [],
  };
  return createStore<MirrorState>()(
    persist(() => initialState, {
      name: `${location}-directory`,
      storage: createJSONStorage(() => settingsStorage),
      partialize: ({ directory }) => ({ directory }),
    }),
  );
}

function getFailureStatus(error: unknown): SyncStatus {
  if (!(error instanceof DrawingStoreError) || error.reason === "notDownloaded") return "failed";
  return error.reason;
}
