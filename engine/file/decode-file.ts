import type { Drawing } from "@/engine/drawing/drawing";
import { type Job, runJobSync } from "@/engine/jobs/job";

import { PAYLOAD_OFFSET } from "./file-record";
import { seekHistoryInSlices } from "./history-log";
import { decodeMetadataPayload, type MetadataPayload } from "./metadata-payload";
import { readRecordLog, type RecordLog } from "./record-log";

export interface DecodedFile {
  readonly log: RecordLog;
  /** The drawing at the stored history cursor. */
  readonly drawing: Drawing;
  readonly metadata: MetadataPayload;
}

/** Throws a DrawingFileError. The result keeps `bytes`, from which the history decodes on demand. */
export function* decodeDrawingFileInSlices(bytes: Uint8Array): Job<DecodedFile> {
  const log = yield* readRecordLog(bytes);
  const { historyCursor, metadataOffset } = log.lastRecord;
  const drawing = yield* seekHistoryInSlices(log, historyCursor);
  const payload = decodeMetadataPayload(bytes.subarray(metadataOffset + PAYLOAD_OFFSET));
  const isThumbnailStale = payload.isThumbnailStale || log.lastChangeOffset > metadataOffset;
  return { log, drawing, metadata: { ...payload, isThumbnailStale } };
}

export function decodeDrawingFile(bytes: Uint8Array): DecodedFile {
  return runJobSync(decodeDrawingFileInSlices(bytes));
}
