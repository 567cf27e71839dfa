import { copyFileWithId } from "@/engine/file/copy-file";
import { hashStrings } from "@/services/library/json-bytes";
import { readDrawingEntry, type ReadableEntry } from "@/services/library/library-entry";

import { compareLineages, type LoadedFile } from "./lineage";
import { listMoveMarkers } from "./move-markers";
import { deleteRemoteFile, findEntriesById, loadRemoteFile, type SyncPass } from "./sync-pass";

/** Reduces the remote `copies` of one drawing id to one, without discarding any edit. */
export async function resolveDuplicates(
  pass: SyncPass,
  copies: readonly ReadableEntry[],
): Promise<void> {
  const syncedPath = pass.state.drawings.get(copies[0].summary.id)?.path;
  const [firstCopy, ...otherCopies] = [...copies].sort(
    (first, second) =>
      Number(second.path === syncedPath) - Number(first.path === syncedPath) ||
      // A file browser names a copy by extending the name of the original.
      first.path.length - second.path.length,
  );
  let original = await loadRemoteFile(pass, firstCopy);
  for (const copy of otherCopies)
    original = await resolvePair(pass, original, await loadRemoteFile(pass, copy));
}

/** Returns the file that keeps the id. */
async function resolvePair(
  pass: SyncPass,
  original: LoadedFile,
  copy: LoadedFile,
): Promise<LoadedFile> {
  const source = [original, copy].find(({ entry }) => listMoveMarkers(pass, entry).length > 0);
  if (source) {
    const destination = source === original ? copy : original;
    const { id, version } = source.entry.summary;
    const relation = await compareLineages(destination, source, { local: [version] });
    if (relation === "same" || relation === "ahead") {
      await deleteRemoteFile(pass, source.entry.path);
      return destination;
    }
    if (relation === "behind") {
      pass.partialUploadIds.set(destination.entry.path, id);
      return source;
    }
  }
  await assignNewId(pass, copy);
  return original;
}

/** Derives the id from the file, so that two devices that find the same copy agree on it. */
async function assignNewId(pass: SyncPass, { entry, bytes }: LoadedFile): Promise<void> {
  const { catalog, remoteStore } = pass;
  const id = hashStrings(entry.path, entry.summary.version);
  const copiedBytes = copyFileWithId(bytes, id);
  // The local file preserves the content if the remote write is interrupted.
  if (findEntriesById(catalog.listEntries(), id).length === 0) {
    await catalog.addDrawing(entry, copiedBytes);
  }
  await remoteStore.write(entry.path, copiedBytes);
  const file = { ...entry, byteCount: copiedBytes.length };
  pass.remoteEntries.set(entry.path, await readDrawingEntry(remoteStore, entry.location, file));
}
