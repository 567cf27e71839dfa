import { getAnimationDurationMs } from "@/engine/animation/timeline";
import { concatenateBytes } from "@/engine/bytes";
import { type Drawing, getCanvasSettings } from "@/engine/drawing/drawing";
import { validateDrawing } from "@/engine/drawing/validation";
import { type Job, runJobSync } from "@/engine/jobs/job";

import { ZERO_CHECKSUM } from "./checksum";
import { encodeHeader, type FileHeader } from "./file-header";
import { RECORD_TYPES } from "./file-record";
import { appendElementChunks } from "./history-log";
import type { MetadataPayload } from "./metadata-payload";
import { appendMetadataRecord, appendRecord, createRecordLog, type RecordLog } from "./record-log";

export interface NewFileOptions {
  readonly id: string;
  readonly createdAtMs: number;
  /** Defaults to `createdAtMs`. */
  readonly modifiedAtMs?: number;
  /** PNG bytes. */
  readonly thumbnail?: Uint8Array | null;
}

/** Returns a log whose unwritten bytes are `header` and `drawing` as the state before any step. */
export function* startRecordLog(
  header: FileHeader,
  drawing: Drawing,
  modifiedAtMs: number,
): Job<RecordLog> {
  validateDrawing(drawing);
  const headerBytes = encodeHeader(header);
  const log = createRecordLog(headerBytes);
  log.unwrittenRecords.push(headerBytes);
  yield* appendElementChunks(log, drawing);
  appendRecord(log, { type: RECORD_TYPES.checkpoint, modifiedAtMs }, drawing);
  return log;
}

/** Returns the bytes of a new file that holds `drawing` and no history. */
export function* encodeDrawingFile(drawing: Drawing, options: NewFileOptions): Job<Uint8Array> {
  const { id, createdAtMs, modifiedAtMs = createdAtMs } = options;
  const header = { id, generation: 0, parentChecksum: ZERO_CHECKSUM };
  const log = yield* startRecordLog(header, drawing, modifiedAtMs);
  appendMetadataRecord(log, createMetadata(drawing, options));
  return concatenateBytes(log.unwrittenRecords);
}

export function createMetadata(
  drawing: Drawing,
  { createdAtMs, thumbnail = null }: NewFileOptions,
): MetadataPayload {
  return {
    ...getCanvasSettings(drawing),
    createdAtMs,
    deletedAtMs: null,
    thumbnail,
    isThumbnailStale: thumbnail === null,
    durationMs: getAnimationDurationMs(drawing),
    ...(drawing.model && { hasModel: true }),
  };
}

/** Runs `encodeDrawingFile` without slicing, which suits a drawing with few elements. */
export function createDrawingFileBytes(drawing: Drawing, options: NewFileOptions): Uint8Array {
  return runJobSync(encodeDrawingFile(drawing, options));
}
