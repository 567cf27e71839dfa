import { getWords } from "@/engine/bytes";
import { runJobSync } from "@/engine/jobs/job";

import { CHECKSUM_BYTE_COUNT, WORD_BYTE_COUNT } from "./checksum";
import { type ReadableDrawingFile, readAllBytes } from "./drawing-file";
import { decodeHeader, type FileHeader, HEADER_BYTE_COUNT } from "./file-header";
import {
  decodeRecord,
  type FileRecord,
  PAYLOAD_OFFSET,
  TRAILING_BYTE_COUNT_DISTANCE,
} from "./file-record";
import { readRecordLog } from "./record-log";

/** What ranged reads of the two ends of a file tell about it. */
export interface FileSummary {
  readonly header: FileHeader;
  /** The last intact record. */
  readonly lastRecord: FileRecord;
  /** Exceeds `lastRecord.endOffset` if the last append was torn. */
  readonly byteCount: number;
}

export async function readUint32(file: ReadableDrawingFile, offset: number): Promise<number> {
  return getWords(await file.readBytes(offset, WORD_BYTE_COUNT))[0] >>> 0;
}

/** Returns the record between the two file offsets, or null if there is no intact one. */
export async function readRecord(
  file: ReadableDrawingFile,
  offset: number,
  endOffset: number,
): Promise<{ record: FileRecord; payload: Uint8Array } | null> {
  if (offset < HEADER_BYTE_COUNT) return null;
  const chainOffset = offset - CHECKSUM_BYTE_COUNT;
  const bytes = await file.readBytes(chainOffset, endOffset - chainOffset);
  const record = decodeRecord(getWords(bytes), CHECKSUM_BYTE_COUNT);
  if (record?.endOffset !== bytes.length) return null;
  return {
    record: { ...record, offset, endOffset },
    payload: bytes.subarray(CHECKSUM_BYTE_COUNT + PAYLOAD_OFFSET),
  };
}

/** Reads the whole file only if its last append was torn. Throws a DrawingFileError. */
export async function readFileSummary(file: ReadableDrawingFile): Promise<FileSummary> {
  const byteCount = await file.getByteCount();
  const header = decodeHeader(await file.readBytes(0, Math.min(byteCount, HEADER_BYTE_COUNT)));
  const recordByteCount = await readUint32(file, byteCount - TRAILING_BYTE_COUNT_DISTANCE);
  const tail = await readRecord(file, byteCount - recordByteCount, byteCount);
  const lastRecord = tail?.record ?? runJobSync(readRecordLog(await readAllBytes(file))).lastRecord;
  return { header, lastRecord, byteCount };
}
