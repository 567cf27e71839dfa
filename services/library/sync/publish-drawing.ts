import { readFileSummary } from "@/engine/file/file-summary";
import { createReadableFile } from "@/services/drawing-store";
import { getCollisionKey } from "@/services/library/file-name";
import {
  assertReadable,
  type DrawingEntry,
  type ReadableEntry,
} from "@/services/library/library-entry";
import {
  findAvailablePath,
  formatDrawingPath,
  type DrawingPathParts,
} from "@/services/library/library-path";

import { listMoveMarkers, writeMoveMarker } from "./move-markers";
import { listPartialUploads } from "./partial-uploads";
import { deleteRemoteFile, type SyncPass } from "./sync-pass";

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
  const otherLocalEntries = catalog.listEntries().filter((entry) => entry.path !== local.path);
  const otherRemoteEntries = [...pass.remoteEntries.values()].filter(
    ({ path }) => path !== remote?.path && pass.partialUploadIds.get(path) !== id,
  );
  const allOtherEntries = [...otherRemoteEntries, ...otherLocalEntries];
  // A drawing that has its path remotely keeps it, and displaces a local file of the same name.
  const ownsRemotePath = formatDrawingPath(targetParts) === remote?.path;
  const path = findAvailablePath(
    targetParts,
    ownsRemotePath ? otherRemoteEntries : allOtherEntries,
  );

  let published = local;
  if (path !== local.path) {
    const collisionKey = getCollisionKey(path);
    const occupant = otherLocalEntries.find((entry) => entry.collisionKey === collisionKey);
    if ([local, occupant].some((entry) => entry && catalog.openSessions.has(entry.path))) return;
    if (occupant) await displaceLocalFile(pass, occupant, [local, ...allOtherEntries]);
    published = assertReadable(await catalog.moveDrawingToPath(local, path));
  }
  if (path !== remote?.path || version !== remote.summary.version) {
    await uploadDrawing(pass, published, remote);
  }
  pass.state.drawings.set(id, { path, version });
}

/** Moves `entry` to a numbered name, which its own sync does not mistake for a rename by the user. */
async function displaceLocalFile(
  { catalog, state }: SyncPass,
  entry: DrawingEntry,
  existingEntries: readonly DrawingEntry[],
): Promise<void> {
  const path = findAvailablePath(entry, existingEntries);
  await catalog.moveDrawingToPath(entry, path);
  const synced = entry.summary && state.drawings.get(entry.summary.id);
  if (synced?.path === entry.path) synced.path = path;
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
