import type { DrawingStore, RemoteDirectory } from "@/services/drawing-store";
import type { FileSystem } from "@/services/file-system";
import type { RemoteStorageLocation } from "@/services/library/storage-location";

import { createFakeBiometrics, type FakeBiometrics } from "./fake-biometrics";
import { createFakeClock, type FakeClock } from "./fake-clock";
import { createFakeDiagnostics, type FakeDiagnostics } from "./fake-diagnostics";
import { createFakeEntitlements, type FakeEntitlements } from "./fake-entitlements";
import { createFakePhotoLibrary, type FakePhotoLibrary } from "./fake-photo-library";
import {
  createFakeDirectory,
  createFakeRemoteLocation,
  type FakeRemoteLocation,
} from "./fake-remote-location";
import { createFaultyFileSystem, type FaultyFileSystem } from "./faulty-file-system";

export const CLOUD_CONTAINER = createFakeDirectory("iCloud Drive");

/** The fakes whose failure states both the tests and the preview's URL parameters set. */
export interface SwitchableFakes {
  readonly clock: FakeClock;
  readonly fileSystem: FaultyFileSystem;
  readonly remoteLocations: Record<RemoteStorageLocation, FakeRemoteLocation>;
  readonly biometrics: FakeBiometrics;
  readonly photoLibrary: FakePhotoLibrary;
  readonly entitlements: FakeEntitlements;
  readonly diagnostics: FakeDiagnostics;
}

export type RemoteStoreFactory = (directory: RemoteDirectory) => DrawingStore;

export function createSwitchableFakes(
  backingFileSystem: FileSystem,
  openRemoteStore: RemoteStoreFactory,
): SwitchableFakes {
  return {
    clock: createFakeClock(),
    fileSystem: createFaultyFileSystem(backingFileSystem),
    remoteLocations: {
      cloud: createFakeRemoteLocation(CLOUD_CONTAINER, openRemoteStore),
      folder: createFakeRemoteLocation(null, openRemoteStore),
    },
    biometrics: createFakeBiometrics(),
    photoLibrary: createFakePhotoLibrary(backingFileSystem),
    entitlements: createFakeEntitlements(),
    diagnostics: createFakeDiagnostics(),
  };
}
