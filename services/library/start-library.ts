import type { LifecycleState } from "@/services/app-lifecycle";

import type { Catalog } from "./catalog";
import { listAllDrawings, type Library } from "./library";
import { STAGING_DIRECTORY } from "./local-store";
import { purgeExpiredDrawings } from "./recently-deleted";
import { completeStackLocks } from "./stack-files";
import { REMOTE_LOCATIONS } from "./storage-location";

const SYNC_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 15_000;

/** Loads the library and keeps it current and synced until the returned function is called. */
export function startLibrary(library: Library): () => void {
  const { lifecycle } = library.services;
  let syncTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(): void {
    clearTimeout(syncTimeoutId);
    syncTimeoutId = setTimeout(() => void syncMirrors(library), SYNC_DEBOUNCE_MS);
  }

  const pollIntervalId = setInterval(() => {
    const isEditing = listCatalogs(library).some((catalog) => catalog.openSessions.size > 0);
    if (lifecycle.getState() === "active" && !isEditing) void refreshLibrary(library);
  }, POLL_INTERVAL_MS);
  const unsubscribers = [
    lifecycle.subscribe((state) => handleLifecycleChange(library, state)),
    ...REMOTE_LOCATIONS.map((location) =>
      library.catalogs[location].stateStore.subscribe(scheduleSync),
    ),
  ];
  // A catalog that fails to load reports it through `loadStatus`, and the next refresh retries.
  loadLibrary(library).catch(() => undefined);

  return () => {
    clearTimeout(syncTimeoutId);
    clearInterval(pollIntervalId);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

/** Applies the changes made in a file browser or on another device. Never rejects. */
export async function refreshLibrary(library: Library): Promise<void> {
  await Promise.allSettled(listCatalogs(library).map(refreshCatalog));
  await syncMirrors(library);
}

async function loadLibrary(library: Library): Promise<void> {
  const { clock, diagnostics, fileSystem } = library.services;
  const startTimeMs = clock.getTimeMs();
  const [staleStagingFiles] = await Promise.all([
    fileSystem.listFiles(STAGING_DIRECTORY),
    ...listCatalogs(library).map(refreshCatalog),
  ]);
  const durationMs = clock.getTimeMs() - startTimeMs;

  for (const catalog of listCatalogs(library)) await purgeExpiredDrawings(catalog, startTimeMs);
  void syncMirrors(library);

  const drawings = await listAllDrawings(library);
  diagnostics.recordEvent({ code: "libraryLoaded", drawingCount: drawings.length, durationMs });
  await library.thumbnails.deleteUnusedThumbnails(drawings);
  for (const { path } of staleStagingFiles)
    await fileSystem.deleteFile(`${STAGING_DIRECTORY}/${path}`);
}

function handleLifecycleChange(library: Library, state: LifecycleState): void {
  const { locks, services } = library;
  // The biometric prompt itself makes the app inactive, so that state cannot relock.
  if (state === "inactive") return;
  if (state === "background") locks.relockStacks();
  // Protection outlasts the relock, because the system may take its snapshot before the next render.
  if (state === "active" && locks.stateStore.getState().unlockedStackIds.size === 0) {
    void services.systemUi.setSnapshotProtection(false);
  }
  void refreshLibrary(library);
}

async function refreshCatalog(catalog: Catalog): Promise<void> {
  await catalog.refresh();
  await catalog.runExclusively(() => completeStackLocks(catalog));
}

async function syncMirrors({ mirrors }: Library): Promise<void> {
  await Promise.all(Object.values(mirrors).map((mirror) => mirror.syncFiles()));
}

function listCatalogs({ catalogs }: Library): Catalog[] {
  return Object.values(catalogs);
}
