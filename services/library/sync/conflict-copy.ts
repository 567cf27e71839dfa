import { copyFileWithId } from "@/engine/file/copy-file";
import { appendNameSuffix } from "@/services/library/file-name";
import { hashStrings } from "@/services/library/json-bytes";
import type { ReadableEntry } from "@/services/library/library-entry";
import type { DrawingPathParts } from "@/services/library/library-path";

import type { LoadedFile } from "./lineage";
import { findEntriesById, type SyncPass } from "./sync-pass";

const CONFLICT_SUFFIX = "(conflict)";

interface ConflictPaths {
  readonly copyParts: DrawingPathParts;
  readonly originalParts: DrawingPathParts;
}

/** Returns `file` under a new id. */
export function createConflictCopy(file: LoadedFile): Uint8Array {
  return copyFileWithId(file.bytes, getCopyId(file));
}

export function hasConflictCopy({ catalog, remoteEntries }: SyncPass, file: LoadedFile): boolean {
  const entries = [...catalog.listEntries(), ...remoteEntries.values()];
  return findEntriesById(entries, getCopyId(file)).length > 0;
}

/** Puts both files at `parts`. The clock only decides which of the two names gets the suffix. */
export function chooseConflictPaths(
  copy: ReadableEntry,
  original: ReadableEntry,
  parts: DrawingPathParts,
): ConflictPaths {
  const newer = copy.summary.modifiedAtMs >= original.summary.modifiedAtMs ? copy : original;
  const getParts = (entry: ReadableEntry): DrawingPathParts => ({
    ...parts,
    name: entry === newer ? appendNameSuffix(parts.name, CONFLICT_SUFFIX) : parts.name,
    isDeleted: entry.isDeleted,
  });
  return { copyParts: getParts(copy), originalParts: getParts(original) };
}

/** Derives the id from the version, so that a device recognizes the copy that another one made. */
function getCopyId({ entry }: LoadedFile): string {
  return hashStrings(entry.summary.id, entry.summary.version);
}
