import { readFileSummary } from "@/engine/file/file-summary";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { DrawingStoreError, type DrawingStore } from "@/services/drawing-store";
import type { Catalog } from "@/services/library/catalog";
import {
  formatVersion,
  type DrawingEntry,
  type ReadableEntry,
} from "@/services/library/library-entry";
import type { Services } from "@/services/services";

import type { LoadedFile } from "./lineage";
import type { SyncState } from "./sync-state";

/** The context of one reconciliation of a working copy with its remote directory. */
export interface SyncPass {
  readonly services: Services;
  /** The working copy. */
  readonly catalog: Catalog;
  readonly deviceCatalog: Catalog;
  readonly remoteStore: DrawingStore;
  readonly state: SyncState;
  /** The remote drawing files, keyed by path. The pass updates it as it writes. */
  readonly remoteEntries: Map<string, DrawingEntry>;
  /** The other remote files when the pass started, and the move markers that it has written. */
  readonly auxiliaryPaths: string[];
  /** Maps the path of each file that an interrupted upload left to its drawing id. */
  readonly partialUploadIds: Map<string, string>;
}

export function findEntriesById(entries: Iterable<DrawingEntry>, id: string): ReadableEntry[] {
  return [...entries].filter((entry): entry is ReadableEntry => entry.summary?.id === id);
}

export async function deleteRemoteFile(pass: SyncPass, path: string): Promise<void> {
  await pass.remoteStore.delete(path);
  pass.remoteEntries.delete(path);
  pass.partialUploadIds.delete(path);
}

export async function loadLocalFile(
  { catalog }: SyncPass,
  entry: ReadableEntry,
): Promise<LoadedFile> {
  return {
    entry,
    bytes: await catalog.files.read(entry.path, { offset: 0, byteCount: entry.byteCount }),
  };
}

/** Rejects like an unfinished download if the file changed after the pass listed it. */
export async function loadRemoteFile(pass: SyncPass, remote: ReadableEntry): Promise<LoadedFile> {
  const bytes = await pass.remoteStore.read(remote.path);
  const { lastRecord } = await readFileSummary(createMemoryDrawingFile(bytes));
  if (formatVersion(lastRecord.checksum) !== remote.summary.version) {
    throw new DrawingStoreError("notDownloaded", `path "${remote.path}" changed during the sync`);
  }
  return { entry: remote, bytes: bytes.subarray(0, lastRecord.endOffset) };
}

/** While true, a drawing that seems to be missing remotely may be in an unread file. */
export function hasUnavailableFiles({ remoteEntries }: SyncPass): boolean {
  return [...remoteEntries.values()].some((entry) => entry.problem === "unavailable");
}
