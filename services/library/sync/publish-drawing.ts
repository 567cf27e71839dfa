import { readFileSummary } from "@/engine/file/file-summary";
import { createReadableFile } from "@/services/drawing-store";
import { getCollisionKey } from "@/services/library/file-name";
import { assertReadable, type ReadableEntry } from "@/services/library/library-entry";
import {
  findAvailablePath,
  formatDrawingPath,
  type DrawingPathParts,
} from "@/services/library/library-path";

import { listMoveMarkers, listOtherMoveMarkers, writeMoveMarker } from "./move-markers";
import { listPartialUploads } from "./partial-uploads";
import { deleteRemoteFile, findEntriesById, type SyncPass } from "./sync-pass";

/**
 * Makes both sides hold the content of `local` at one path: that of `targetParts`, or a numbered
 * one if it is occupied. `local` must contain every edit of `remote`.
 */
export async function publishDrawing(
  pass: SyncPass,
  local: ReadableEntry,
  remote: ReadableEntry | undefined,
  targetParts: DrawingPathParts,
): Promise<void> {
  const { catalog } = pass;
  const { id, version } = local.summary;
  const path = choosePath(pass, local, remote, targetParts);
  if (path !== local.path) {
    if (catalog.openSessions.has(local.path) || !(await releaseLocalPath(pass, path, id))) return;
  }
  const published = assertReadable(await catalog.moveDrawingToPath(local, path));
  if (path !== remote?.path || version !== remote.summary.version) {
    await uploadDrawing(pass, published, remote);
  }
  markAsSynced(pass, published);

  // When two drawings swap names, the numbered path is temporary. The next pass completes the move.
  if (formatDrawingPath(targetParts) === local.path && isPendingRename(pass, local.path)) {
    await catalog.moveDrawingToPath(published, local.path);
  }
}

export function markAsSynced(
  pass: SyncPass,
  { path, summary: { id, version } }: ReadableEntry,
): void {
  pass.state.drawings.set(id, {
    path,
    version,
    earlierMarkers: listOtherMoveMarkers(pass, path, id),
  });
}

/**
 * Moves a local file other than drawing `id` from `path` to a numbered name, which its own sync does
 * not mistake for a rename by the user. Resolves with false if that file is open.
 */
export async function releaseLocalPath(pass: SyncPass, path: string, id: string): Promise<boolean> {
  const { catalog, remoteEntries, state } = pass;
  const localEntries = catalog.listEntries();
  const collisionKey = getCollisionKey(path);
  const occupant = localEntries.find(
    (entry) => entry.collisionKey === collisionKey && entry.summary?.id !== id,
  );
  if (!occupant) return true;
  if (catalog.openSessions.has(occupant.path)) return false;

  const numberedPath = findAvailablePath(occupant, [...localEntries, ...remoteEntries.values()]);
  await catalog.moveDrawingToPath(occupant, numberedPath);
  const synced = occupant.summary && state.drawings.get(occupant.summary.id);
  if (synced?.path === occupant.path) synced.path = numberedPath;
  return true;
}

function choosePath(
  { catalog, remoteEntries, partialUploadIds }: SyncPass,
  local: ReadableEntry,
  remote: ReadableEntry | undefined,
  targetParts: DrawingPathParts,
): string {
  const otherRemoteEntries = [...remoteEntries.values()].filter(
    ({ path }) => path !== remote?.path && partialUploadIds.get(path) !== local.summary.id,
  );
  // A drawing that has its path remotely keeps it, and displaces a local file of the same name.
  const otherLocalEntries =
    formatDrawingPath(targetParts) === remote?.path
      ? []
      : catalog.listEntries().filter(({ path }) => path !== local.path);
  return findAvailablePath(targetParts, [...otherRemoteEntries, ...otherLocalEntries]);
}

/** True if the user moved the drawing at remote `path`, and that move is not uploaded yet. */
function isPendingRename({ catalog, remoteEntries, state }: SyncPass, path: string): boolean {
  const id = remoteEntries.get(path)?.summary?.id;
  if (id === undefined || state.drawings.get(id)?.path !== path) return false;
  return findEntriesById(catalog.listEntries(), id).some((entry) => entry.path !== path);
}

async function uploadDrawing(
  pass: SyncPass,
  local: ReadableEntry,
  remote: ReadableEntry | undefined,
): Promise<void> {
  // An open session may have appended since the scan. The indexed version is what is uploaded.
  const { lastRecord } = await readFileSummary(createReadableFile(pass.catalog.files, local));
  const bytes = await pass.catalog.files.read(local.path, {
    offset: 0,
    byteCount: lastRecord.endOffset,
  });
  let source = remote;
  // On a case-insensitive volume, deleting the old path of a change of case deletes the new file.
  if (source && source.path !== local.path && source.collisionKey === local.collisionKey) {
    const path = findAvailablePath(local, [...pass.remoteEntries.values()]);
    const intermediate = { ...local, path, collisionKey: getCollisionKey(path) };
    await replaceRemoteFile(pass, source, intermediate, bytes);
    source = intermediate;
  }
  await replaceRemoteFile(pass, source, local, bytes);
}

async function replaceRemoteFile(
  pass: SyncPass,
  source: ReadableEntry | undefined,
  destination: ReadableEntry,
  bytes: Uint8Array,
): Promise<void> {
  const isMove = source !== undefined && source.path !== destination.path;
  for (const path of listMoveMarkers(pass, destination)) await pass.remoteStore.delete(path);
  if (isMove) await writeMoveMarker(pass, source);
  await pass.remoteStore.write(destination.path, bytes);
  pass.remoteEntries.set(destination.path, destination);
  for (const path of listPartialUploads(pass, destination.summary.id)) {
    if (getCollisionKey(path) === destination.collisionKey) pass.partialUploadIds.delete(path);
    else await deleteRemoteFile(pass, path);
  }
  if (isMove) await deleteRemoteFile(pass, source.path);
}
