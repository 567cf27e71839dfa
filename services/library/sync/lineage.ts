import { getWords } from "@/engine/bytes";
import { compareDrawingFiles, type FileRelation } from "@/engine/file/compare-files";
import { decodeHeader, HEADER_BYTE_COUNT } from "@/engine/file/file-header";
import { findNextRecord, RECORD_TYPES } from "@/engine/file/file-record";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { formatVersion, type ReadableEntry } from "@/services/library/library-entry";

/** What the checksum chain of a file tells about its earlier versions. */
export interface Lineage {
  readonly generation: number;
  /** The file's version and every version that it continues. */
  readonly versions: ReadonlySet<string>;
  /** The version before any trailing metadata records, which hold only a thumbnail or a deletion. */
  readonly contentVersion: string;
  /** False if a record before the last one is corrupt. */
  readonly isIntact: boolean;
}

export interface LoadedFile {
  readonly entry: ReadableEntry;
  readonly bytes: Uint8Array;
}

/** For each of two files, the versions of an earlier generation that it is known to continue. */
interface CompactedVersions {
  readonly local: readonly string[];
  readonly remote?: readonly string[];
}

export function readLineage(bytes: Uint8Array): Lineage {
  const { generation, parentChecksum } = decodeHeader(bytes);
  const words = getWords(bytes);
  let contentVersion = formatVersion(parentChecksum);
  const versions = new Set([contentVersion]);
  let isIntact = true;
  let offset = HEADER_BYTE_COUNT;
  for (let record = findNextRecord(words, offset); record; record = findNextRecord(words, offset)) {
    const version = formatVersion(record.checksum);
    versions.add(version);
    if (record.type !== RECORD_TYPES.metadata) contentVersion = version;
    isIntact &&= record.offset === offset;
    offset = record.endOffset;
  }
  return { generation, versions, contentVersion, isIntact };
}

/**
 * Returns "ahead" if `local` may replace `remote` without losing an edit, and "behind" for the
 * reverse. No clock is consulted.
 */
export async function compareLineages(
  local: LoadedFile,
  remote: LoadedFile,
  compacted: CompactedVersions,
): Promise<FileRelation> {
  const chainRelation = await compareDrawingFiles(
    createMemoryDrawingFile(local.bytes),
    createMemoryDrawingFile(remote.bytes),
  );
  const relation =
    chainRelation === "diverged" ? resolveDivergence(local, remote, compacted) : chainRelation;
  if (relation === "same" || relation === "diverged") return relation;
  const replacement = relation === "ahead" ? local : remote;
  return readLineage(replacement.bytes).isIntact ? relation : "diverged";
}

function resolveDivergence(
  local: LoadedFile,
  remote: LoadedFile,
  compacted: CompactedVersions,
): FileRelation {
  const localLineage = readLineage(local.bytes);
  const remoteLineage = readLineage(remote.bytes);
  const localHasAllEdits = localLineage.versions.has(remoteLineage.contentVersion);
  const remoteHasAllEdits = remoteLineage.versions.has(localLineage.contentVersion);
  if (localHasAllEdits && remoteHasAllEdits) {
    return local.entry.isDeleted && !remote.entry.isDeleted ? "ahead" : "behind";
  }
  // One side only deleted the drawing or stored a thumbnail, so the other side's edits prevail.
  if (localHasAllEdits) return "ahead";
  if (remoteHasAllEdits) return "behind";

  // Compaction restarts the chain.
  const generationOffset = localLineage.generation - remoteLineage.generation;
  if (generationOffset > 0 && compacted.local.includes(remote.entry.summary.version)) {
    return "ahead";
  }
  if (generationOffset < 0 && compacted.remote?.includes(localLineage.contentVersion)) {
    return "behind";
  }
  return "diverged";
}
