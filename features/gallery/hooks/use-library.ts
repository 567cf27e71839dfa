import { useCallback, useMemo } from "react";
import { createStore, useStore } from "zustand";

import { useServices } from "@/context/services-context";
import type { CatalogState } from "@/services/library/catalog";
import { getLibrary, type Library } from "@/services/library/library";
import type { LibraryDirectory } from "@/services/library/library-entry";
import { isAccessible, type StackLockState } from "@/services/library/stack-locks";
import type { RemoteStorageLocation, StorageLocation } from "@/services/library/storage-location";
import type { MirrorState } from "@/services/library/sync/mirror";

const NO_MIRROR_STORE = createStore(() => null);

export function useLibrary(): Library {
  return getLibrary(useServices());
}

export function useCatalogState(location: StorageLocation): CatalogState {
  return useStore(useLibrary().catalogs[location].stateStore);
}

export function useMirrorState(location: RemoteStorageLocation): MirrorState {
  return useStore(useLibrary().mirrors[location].stateStore);
}

/** Returns null for the device, which has no mirror. */
export function useOptionalMirrorState(location: StorageLocation): MirrorState | null {
  const { mirrors } = useLibrary();
  return useStore(location === "device" ? NO_MIRROR_STORE : mirrors[location].stateStore);
}

export function useLockState(): StackLockState {
  return useStore(useLibrary().locks.stateStore);
}

/** Includes locked and deleted drawings. */
export function useAllCatalogs(): Pick<CatalogState, "drawings" | "stacks"> {
  const device = useCatalogState("device");
  const cloud = useCatalogState("cloud");
  const folder = useCatalogState("folder");

  return useMemo(
    () => ({
      drawings: [...device.drawings, ...cloud.drawings, ...folder.drawings],
      stacks: [...device.stacks, ...cloud.stacks, ...folder.stacks],
    }),
    [device, cloud, folder],
  );
}

/** Returns a predicate that is false for a locked stack and its drawings until it is unlocked. */
export function useAccessCheck(): (directory: LibraryDirectory) => boolean {
  const { stacks } = useAllCatalogs();
  const lockState = useLockState();
  return useCallback(
    (directory) => isAccessible(directory, stacks, lockState),
    [stacks, lockState],
  );
}
