import { z } from "zod";

import type { Catalog } from "@/services/library/catalog";
import { decodeJson, encodeJson, hashStrings } from "@/services/library/json-bytes";
import type { ReadableEntry } from "@/services/library/library-entry";

import { listCompactionMarkers } from "./compaction-markers";
import { readLineage, type LoadedFile } from "./lineage";
import { writeMoveMarker } from "./move-markers";
import { listPartialUploads } from "./partial-uploads";
import {
  deleteRemoteFile,
  findEntriesById,
  hasUnavailableFiles,
  loadRemoteFile,
  type SyncPass,
} from "./sync-pass";

const TOMBSTONE_PREFIX = ".tombstones/";

/** Records a purge. It applies only to the listed versions, so it cannot destroy a later edit. */
const tombstoneSchema = z.object({
  id: z.string(),
  generation: z.number(),
  versions: z.array(z.string()),
});

type Tombstone = z.infer<typeof tombstoneSchema>;

export function isCoveredByTombstone(
  { entry, bytes }: LoadedFile,
  { versions }: Tombstone,
): boolean {
  if (versions.includes(entry.summary.version)) return true;
  // Two devices that delete the same drawing append different metadata records to it.
  return entry.isDeleted && versions.includes(readLineage(bytes).contentVersion);
}

/** Saves a tombstone in the working copy. The next sync publishes it. */
export async function savePendingTombstone(catalog: Catalog, entry: ReadableEntry): Promise<void> {
  const { id } = entry.summary;
  const { generation, versions } = readLineage(await catalog.files.read(entry.path));
  const tombstone: Tombstone = { id, generation, versions: [...versions] };
  await catalog.files.replace(getPathPrefix(id), encodeJson(tombstone));
}

export async function hasPendingTombstone(catalog: Catalog, id: string): Promise<boolean> {
  return (await catalog.files.getInfo(getPathPrefix(id))) !== null;
}

export async function readPublishedTombstones(pass: SyncPass, id: string): Promise<Tombstone[]> {
  const tombstones = listPublishedPaths(pass, id).map(async (path) =>
    decodeJson(await pass.remoteStore.read(path), tombstoneSchema),
  );
  return (await Promise.all(tombstones)).filter((tombstone) => tombstone !== null);
}

export async function deletePublishedTombstones(pass: SyncPass, id: string): Promise<void> {
  for (const path of listPublishedPaths(pass, id)) await pass.remoteStore.delete(path);
}

export async function publishPendingTombstones(pass: SyncPass): Promise<void> {
  const { files } = pass.catalog;
  const pendingFiles = (await files.list()).filter(({ path }) => path.startsWith(TOMBSTONE_PREFIX));
  for (const { path } of pendingFiles) {
    const tombstone = decodeJson(await files.read(path), tombstoneSchema);
    if (tombstone) await publishTombstone(pass, tombstone);
    if (!hasUnavailableFiles(pass)) await files.delete(path);
  }
}

async function publishTombstone(pass: SyncPass, pendingTombstone: Tombstone): Promise<void> {
  const { id, versions } = pendingTombstone;
  // The purge was interrupted before it deleted the local file, so it did not happen.
  if (findEntriesById(pass.catalog.listEntries(), id).length > 0) return;
  // A compacted file no longer lists the last synced version, although it continues it.
  const synced = pass.state.drawings.get(id);
  const tombstone = {
    ...pendingTombstone,
    versions: synced ? [...versions, synced.version] : versions,
  };

  const remoteCopies = findEntriesById(pass.remoteEntries.values(), id);
  for (const entry of remoteCopies) {
    if (!isCoveredByTombstone(await loadRemoteFile(pass, entry), tombstone)) return;
  }
  const path = `${getPathPrefix(id)}.${versions.at(-1)}.json`;
  await pass.remoteStore.write(path, encodeJson(tombstone));
  for (const entry of remoteCopies) {
    await writeMoveMarker(pass, entry);
    await deleteRemoteFile(pass, entry.path);
  }
  const obsoletePaths = [...listPartialUploads(pass, id), ...listCompactionMarkers(pass, id)];
  for (const obsoletePath of obsoletePaths) await deleteRemoteFile(pass, obsoletePath);
  pass.state.drawings.delete(id);
}

function listPublishedPaths({ auxiliaryPaths }: SyncPass, id: string): string[] {
  const prefix = getPathPrefix(id);
  return auxiliaryPaths.filter((path) => path.startsWith(prefix));
}

function getPathPrefix(id: string): string {
  return TOMBSTONE_PREFIX + hashStrings(id);
}
