import { copyFileWithId } from "@/engine/file/copy-file";
import { writeDeletedAt } from "@/engine/file/drawing-metadata";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { assertReadable, type ReadableEntry } from "@/services/library/library-entry";
import { formatDrawingPath, type DrawingPathParts } from "@/services/library/library-path";

import { readCompactedVersions, writeCompactionMarker } from "./compaction-markers";
import { chooseConflictPaths, createConflictCopy, hasConflictCopy } from "./conflict-copy";
import { compareLineages, readLineage, type LoadedFile } from "./lineage";
import { listOtherMoveMarkers } from "./move-markers";
import { listPartialUploads } from "./partial-uploads";
import { markAsSynced, publishDrawing, releaseLocalPath } from "./publish-drawing";
import {
  findEntriesById,
  hasUnavailableFiles,
  loadLocalFile,
  loadRemoteFile,
  type SyncPass,
} from "./sync-pass";
import {
  deletePublishedTombstones,
  hasPendingTombstone,
  isCoveredByTombstone,
  readPublishedTombstones,
} from "./tombstones";

/** Reconciles one drawing. A change that an open session prevents is left to a later pass. */
export async function syncDrawing(pass: SyncPass, id: string): Promise<void> {
  const local = findEntriesById(pass.catalog.listEntries(), id).at(0);
  const remote = findEntriesById(pass.remoteEntries.values(), id).find(
    (entry) => !pass.partialUploadIds.has(entry.path),
  );

  if (local && remote) {
    await mergeFiles(pass, await loadLocalFile(pass, local), await loadRemoteFile(pass, remote));
  } else if (local) {
    await syncLocalOnlyFile(pass, await loadLocalFile(pass, local));
  } else if (remote && !(await hasPendingTombstone(pass.catalog, id))) {
    await downloadFile(pass, await loadRemoteFile(pass, remote), remote);
  }
}

async function mergeFiles(pass: SyncPass, local: LoadedFile, remote: LoadedFile): Promise<void> {
  const { catalog, state } = pass;
  const synced = state.drawings.get(local.entry.summary.id);
  const relation = await compareLineages(local, remote, {
    local: synced ? [synced.version] : [],
    remote: await readCompactedVersions(pass, remote, local),
  });
  const parts = mergePaths(local.entry, remote.entry, synced?.path);
  let merged = local.entry;

  if (relation === "ahead") await writeCompactionMarker(pass, local, remote);
  if (relation === "behind" || relation === "diverged") {
    if (catalog.openSessions.has(local.entry.path)) return;
    if (relation === "diverged" && !hasConflictCopy(pass, local)) {
      return keepBothFiles(pass, local, remote, parts);
    }
    merged = assertReadable(await catalog.replaceDrawing(local.entry.path, remote.bytes));
  }
  await publishDrawing(pass, merged, remote.entry, { ...parts, isDeleted: merged.isDeleted });
}

/** Takes the path of the side that moved. If both moved, a locked stack prevails, then this device. */
function mergePaths(
  local: ReadableEntry,
  remote: ReadableEntry,
  syncedPath: string | undefined,
): DrawingPathParts {
  if (local.path === syncedPath) return remote;
  if (remote.path === syncedPath) return local;
  return remote.isLocked && !local.isLocked ? remote : local;
}

/** The local file takes the new id, so that other devices see no divergence and make no copy. */
async function keepBothFiles(
  pass: SyncPass,
  local: LoadedFile,
  remote: LoadedFile,
  parts: DrawingPathParts,
): Promise<void> {
  const { catalog, services } = pass;
  const { copyParts, originalParts } = chooseConflictPaths(local.entry, remote.entry, parts);
  const copyBytes = createConflictCopy(local);
  const copy = assertReadable(await catalog.replaceDrawing(local.entry.path, copyBytes));
  await catalog.moveDrawing(copy, copyParts);
  await downloadFile(pass, remote, originalParts);
  await syncDrawing(pass, copy.summary.id);
  services.diagnostics.recordEvent({ code: "syncConflict" });
}

async function downloadFile(
  pass: SyncPass,
  remote: LoadedFile,
  parts: DrawingPathParts,
): Promise<void> {
  await releaseLocalPath(pass, formatDrawingPath(parts), remote.entry.summary.id);
  const local = assertReadable(await pass.catalog.addDrawing(parts, remote.bytes));
  // If an open file occupies `parts`, the numbered name must not count as a rename by the user.
  markAsSynced(pass, local);
  await publishDrawing(pass, local, remote.entry, parts);
}

async function syncLocalOnlyFile(pass: SyncPass, local: LoadedFile): Promise<void> {
  const { entry } = local;
  const resolution = await resolveLocalOnlyFile(pass, local);
  if (resolution === "upload") {
    await publishDrawing(pass, entry, undefined, entry);
    await deletePublishedTombstones(pass, entry.summary.id);
    return;
  }
  if (resolution === "defer" || pass.catalog.openSessions.has(entry.path)) return;
  if (resolution === "retain") await copyToRecentlyDeleted(pass, local);
  await pass.catalog.deleteDrawing(entry.path);
  pass.state.drawings.delete(entry.summary.id);
}

/**
 * A synced file that disappears without a tombstone was removed in a file browser, or the provider
 * listed the directory incompletely. "retain" keeps it in Recently Deleted on this device only.
 */
async function resolveLocalOnlyFile(
  pass: SyncPass,
  local: LoadedFile,
): Promise<"upload" | "defer" | "retain" | "purge"> {
  const { id, version } = local.entry.summary;
  const synced = pass.state.drawings.get(id);
  const replacement = pass.remoteEntries.get(synced?.path ?? local.entry.path);
  // A remote file that cannot be read yet may be this drawing.
  if (replacement?.problem === "unavailable") return "defer";
  if (synced && (hasUnavailableFiles(pass) || replacement?.problem === "newerVersion")) {
    return "defer";
  }

  const tombstones = await readPublishedTombstones(pass, id);
  if (tombstones.some((tombstone) => isCoveredByTombstone(local, tombstone))) return "purge";
  if (version !== synced?.version) return "upload";
  if (tombstones.length > 0) {
    // A tombstone of a later generation cannot list this version, even if it continues it.
    const { generation } = readLineage(local.bytes);
    return tombstones.some((tombstone) => tombstone.generation > generation) ? "retain" : "upload";
  }
  const hasReplacementLeft = listOtherMoveMarkers(pass, synced.path, id).some(
    (markerPath) => !synced.earlierMarkers.includes(markerPath),
  );
  const isOverwritten =
    replacement !== undefined || hasReplacementLeft || listPartialUploads(pass, id).length > 0;
  return isOverwritten ? "upload" : "retain";
}

async function copyToRecentlyDeleted(pass: SyncPass, { entry, bytes }: LoadedFile): Promise<void> {
  const { deviceCatalog, services } = pass;
  const file = createMemoryDrawingFile(copyFileWithId(bytes, services.ids.createUuid()));
  if (!entry.isDeleted) await writeDeletedAt(file, services.clock.getTimeMs());
  await deviceCatalog.runExclusively(() =>
    deviceCatalog.addDrawing({ ...entry, isDeleted: true }, file.getBytes()),
  );
}
