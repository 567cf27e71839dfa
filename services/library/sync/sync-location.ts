import { HEADER_BYTE_COUNT } from "@/engine/file/file-header";
import { DrawingStoreError } from "@/services/drawing-store";
import type { FileEntry } from "@/services/file-system";
import {
  isReadable,
  readDrawingEntry,
  type DrawingEntry,
  type ReadableEntry,
} from "@/services/library/library-entry";
import { parseStackMetadataPath } from "@/services/library/library-path";
import { readStackMetadata } from "@/services/library/stack-metadata";
import type { SummaryCache } from "@/services/library/summary-cache";

import { listConflictVersions, mergeConflictVersion } from "./conflict-versions";
import { deleteExpiredMoveMarkers } from "./move-markers";
import { identifyPartialUploads } from "./partial-uploads";
import { resolveDuplicates } from "./remote-duplicates";
import { syncDrawing } from "./sync-drawing";
import { applyStackLocks } from "./sync-locks";
import type { SyncPass } from "./sync-pass";
import { syncStacks, type RemoteStackMetadata } from "./sync-stacks";
import { updateSyncState } from "./sync-state";
import { publishPendingTombstones } from "./tombstones";

type SyncEndpoints = Pick<SyncPass, "services" | "catalog" | "deviceCatalog" | "remoteStore">;

export interface SyncResult {
  /** The remote drawings that are not downloaded yet or cannot be read. */
  readonly unreadableEntries: readonly DrawingEntry[];
  /** The failures of single files, each of which let the pass continue. */
  readonly errors: readonly unknown[];
}

/** Reconciles a working copy with its remote directory. Rejects if the directory is unreachable. */
export async function syncLocation(
  endpoints: SyncEndpoints,
  summaryCache: SummaryCache,
): Promise<SyncResult> {
  const remoteFiles = await endpoints.remoteStore.list();
  const remoteEntries = await readRemoteEntries(endpoints, summaryCache, remoteFiles);
  const auxiliaryPaths = remoteFiles
    .map(({ path }) => path)
    .filter((path) => !remoteEntries.has(path));
  await endpoints.catalog.refresh();

  return updateSyncState(endpoints.catalog.files, (state) =>
    runPass({ ...endpoints, state, remoteEntries, auxiliaryPaths, partialUploadIds: new Map() }),
  );
}

async function runPass(pass: SyncPass): Promise<SyncResult> {
  const errors: unknown[] = [];

  async function catchFileError(task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!(error instanceof DrawingStoreError)) errors.push(error);
      else if (error.reason !== "notDownloaded") throw error;
    }
  }

  /** Holds the catalog's mutex for one step at a time, so that the user's commands interleave. */
  function runStep(step: () => Promise<void>): Promise<void> {
    return catchFileError(() => pass.catalog.runExclusively(step));
  }

  await identifyPartialUploads(pass);
  for (const copies of groupById(pass.remoteEntries.values()).values()) {
    if (copies.length > 1) await runStep(() => resolveDuplicates(pass, copies));
  }
  await runStep(() => publishPendingTombstones(pass));
  for (const path of listConflictVersions(pass)) {
    await runStep(() => mergeConflictVersion(pass, path));
  }
  const stackMetadata: RemoteStackMetadata = new Map();
  for (const path of pass.auxiliaryPaths.filter(parseStackMetadataPath)) {
    await catchFileError(async () =>
      stackMetadata.set(path, await readStackMetadata(pass.remoteStore, path)),
    );
  }
  await runStep(() => syncStacks(pass, stackMetadata));
  // Locks are applied before the uploads, and again for the downloads.
  await runStep(() => applyStackLocks(pass));
  for (const id of listUnsyncedIds(pass)) await runStep(() => syncDrawing(pass, id));
  await runStep(() => applyStackLocks(pass));
  await deleteExpiredMoveMarkers(pass);

  return { errors, unreadableEntries: listUnreadableEntries(pass) };
}

async function readRemoteEntries(
  { catalog, remoteStore }: SyncEndpoints,
  summaryCache: SummaryCache,
  remoteFiles: readonly FileEntry[],
): Promise<Map<string, DrawingEntry>> {
  const { cachedEntries, uncachedFiles } = await summaryCache.findEntries(remoteFiles);
  const entries = [...cachedEntries];
  for (const file of uncachedFiles)
    entries.push(await readDrawingEntry(remoteStore, catalog.location, file));
  if (uncachedFiles.length > 0) await summaryCache.saveEntries(entries);
  return new Map(entries.map((entry) => [entry.path, entry]));
}

function listUnsyncedIds({ catalog, remoteEntries, state }: SyncPass): string[] {
  const localEntriesById = groupById(catalog.listEntries());
  const remoteEntriesById = groupById(remoteEntries.values());

  function isSynced(id: string): boolean {
    const synced = state.drawings.get(id);
    return [localEntriesById, remoteEntriesById].every((entriesById) =>
      entriesById
        .get(id)
        ?.some(({ path, summary }) => path === synced?.path && summary.version === synced.version),
    );
  }

  // A drawing whose remote file was overwritten goes first, while its path still shows that.
  const missingIds = [...localEntriesById.keys()].filter(
    (id) => state.drawings.has(id) && !remoteEntriesById.has(id),
  );
  const ids = new Set([...missingIds, ...remoteEntriesById.keys(), ...localEntriesById.keys()]);
  return [...ids].filter((id) => !isSynced(id));
}

function listUnreadableEntries({
  catalog,
  remoteEntries,
  partialUploadIds,
}: SyncPass): DrawingEntry[] {
  return [...remoteEntries.values()].filter(({ path, problem, byteCount }) => {
    const isPartial =
      partialUploadIds.has(path) || (problem === "damaged" && byteCount < HEADER_BYTE_COUNT);
    return problem !== null && !isPartial && !catalog.findEntry(path);
  });
}

function groupById(entries: Iterable<DrawingEntry>): Map<string, ReadableEntry[]> {
  const entriesById = new Map<string, ReadableEntry[]>();
  for (const entry of [...entries].filter(isReadable)) {
    entriesById.set(entry.summary.id, [...(entriesById.get(entry.summary.id) ?? []), entry]);
  }
  return entriesById;
}
