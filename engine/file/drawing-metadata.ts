import type { Checksum } from "./checksum";
import type { DrawingFile, ReadableDrawingFile } from "./drawing-file";
import { DrawingFileError } from "./drawing-file-error";
import { encodeRecord, type FileRecord, RECORD_TYPES } from "./file-record";
import { readFileSummary, readRecord, readUint32 } from "./file-summary";
import {
  decodeMetadataPayload,
  encodeMetadataPayload,
  type MetadataPayload,
} from "./metadata-payload";

export interface DrawingMetadata extends MetadataPayload {
  readonly id: string;
  /** The time of the last step, undo, redo or jump. */
  readonly modifiedAtMs: number;
  /** The checksum of the last record. */
  readonly checksum: Checksum;
}

async function readLatestPayload(
  file: ReadableDrawingFile,
  lastRecord: FileRecord,
): Promise<MetadataPayload> {
  const offset = lastRecord.metadataOffset;
  const endOffset = Math.min(offset + (await readUint32(file, offset)), lastRecord.endOffset);
  const result = await readRecord(file, offset, endOffset);
  if (!result) throw new DrawingFileError("damaged", `metadata at offset ${offset} is corrupt`);
  const payload = decodeMetadataPayload(result.payload);
  return { ...payload, isThumbnailStale: payload.isThumbnailStale || lastRecord.offset > offset };
}

/** Uses a few ranged reads and never decodes the drawing. Throws a DrawingFileError. */
export async function readDrawingMetadata(file: ReadableDrawingFile): Promise<DrawingMetadata> {
  const { header, lastRecord } = await readFileSummary(file);
  const payload = await readLatestPayload(file, lastRecord);
  const { modifiedAtMs, checksum } = lastRecord;
  return { ...payload, id: header.id, modifiedAtMs, checksum };
}

/** Appends a metadata record; null restores the drawing. `file` must have no open session. */
export function writeDeletedAt(file: DrawingFile, deletedAtMs: number | null): Promise<void> {
  return appendMetadata(file, { deletedAtMs });
}

/** Appends a metadata record. `file` must have no open session. */
export function writeThumbnail(
  file: DrawingFile,
  pngBytes: Uint8Array,
  durationMs: number = 0,
): Promise<void> {
  return appendMetadata(file, { thumbnail: pngBytes, isThumbnailStale: false, durationMs });
}

/** Also sets `createdAtMs` and `modifiedAtMs` to `timeMs`. `file` must have no open session. */
export function markAsSample(file: DrawingFile, timeMs: number): Promise<void> {
  return appendMetadata(file, { createdAtMs: timeMs, isSample: true }, timeMs);
}

async function appendMetadata(
  file: DrawingFile,
  changes: Partial<MetadataPayload>,
  modifiedAtMs?: number,
): Promise<void> {
  const { lastRecord, byteCount } = await readFileSummary(file);
  const payload = await readLatestPayload(file, lastRecord);
  const { bytes } = encodeRecord(
    lastRecord,
    {
      ...lastRecord,
      type: RECORD_TYPES.metadata,
      metadataOffset: lastRecord.endOffset,
      modifiedAtMs: modifiedAtMs ?? lastRecord.modifiedAtMs,
    },
    encodeMetadataPayload({ ...payload, ...changes }),
  );
  if (byteCount > lastRecord.endOffset) await file.truncate(lastRecord.endOffset);
  await file.appendBytes(bytes);
}
