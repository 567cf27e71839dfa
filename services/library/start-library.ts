import type { LifecycleState } from "@/services/app-lifecycle";
import { isSystemDialogOpen } from "@/services/system-dialogs";

import type { Catalog } from "./catalog";
import { listAllDrawings, type Library } from "./library";
import { STAGING_DIRECTORY } from "./local-store";
import { purgeExpiredDrawings } from "./recently-deleted";
import { completeStackLocks } from "./stack-files";
import { REMOTE_LOCATIONS } from "./storage-location";

const SYNC_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 15_000;
/** Stacks relock after this long behind a system dialog, from which the user may have left the app. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 120_000;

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
    lifecycle.subscribe(createRelockListener(library)),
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

/** The biometric prompt itself makes the app inactive, so only the background state relocks. */
function createRelockListener({ locks, services }: Library): (state: LifecycleState) => void {
  let relockTimeMs = Infinity;
  return (state) => {
    const timeMs = services.clock.getTimeMs();
    if (state === "background") {
      if (isSystemDialogOpen(services)) relockTimeMs = timeMs + SYSTEM_DIALOG_TIMEOUT_MS;
      else locks.relockStacks();
    } else if (state === "active") {
      if (timeMs >= relockTimeMs) locks.relockStacks();
      relockTimeMs = Infinity;
    }
  };
}

function handleLifecycleChange(library: Library, state: LifecycleState): void {
  const { locks, services } = library;
  if (state === "inactive") return;
  if (state === "background") flushOpenSessions(library);
  // Protection outlasts the relock, because the system may take its snapshot before the next render.
  if (state === "active" && locks.stateStore.getState().unlockedStackIds.size === 0) {
    void services.systemUi.setSnapshotProtection(false);
  }
  void refreshLibrary(library);
}

/** Retries a failed write at once, because the system may end the app before its retry timer fires. */
function flushOpenSessions(library: Library): void {
  for (const { openSessions } of listCatalogs(library))
    for (const { session } of openSessions.values()) void session.flush();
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
