import type { Drawing } from "@/engine/drawing/drawing";

import { PAYLOAD_OFFSET } from "./file-record";
import { seekHistory } from "./history-log";
import { decodeMetadataPayload, type MetadataPayload } from "./metadata-payload";
import { readRecordLog, type RecordLog } from "./record-log";

export interface DecodedFile {
  readonly log: RecordLog;
  /** The drawing at the stored history cursor. */
  readonly drawing: Drawing;
  readonly metadata: MetadataPayload;
}

/** Throws a DrawingFileError. The result keeps `bytes`, from which the history decodes on demand. */
export function decodeDrawingFile(bytes: Uint8Array): DecodedFile {
  const log = readRecordLog(bytes);
  const { historyCursor, metadataOffset } = log.lastRecord;
  const drawing = seekHistory(log, historyCursor);
  const payload = decodeMetadataPayload(bytes.subarray(metadataOffset + PAYLOAD_OFFSET));
  const isThumbnailStale = payload.isThumbnailStale || log.lastChangeOffset > metadataOffset;
  return { log, drawing, metadata: { ...payload, isThumbnailStale } };
}
