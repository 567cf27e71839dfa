import { getWords } from "@/engine/bytes";
import { type Job, runJobSync } from "@/engine/jobs/job";

import { CHECKSUM_WORD_COUNT, computeChecksum, WORD_BYTE_COUNT, ZERO_CHECKSUM } from "./checksum";
import { encodeDrawingFile } from "./create-file";
import { decodeDrawingFileInSlices } from "./decode-file";
import { encodeHeader, HEADER_BYTE_COUNT } from "./file-header";
import { readRecordLog } from "./record-log";

/** Returns the file `bytes`, history included, under a new `id`. Throws a DrawingFileError. */
export function copyFileWithId(bytes: Uint8Array, id: string): Uint8Array {
  const { endOffset } = runJobSync(readRecordLog(bytes)).lastRecord;
  return copyRecordsWithId(bytes.subarray(0, endOffset), id);
}

/** Replaces the header of `bytes`, whose records must all be intact. */
export function copyRecordsWithId(bytes: Uint8Array, id: string): Uint8Array {
  const copiedBytes = new Uint8Array(bytes);
  copiedBytes.set(encodeHeader({ id, generation: 0, parentChecksum: ZERO_CHECKSUM }));

  // The new header starts a new chain, so the checksum of every record changes.
  const words = getWords(copiedBytes);
  let recordIndex = HEADER_BYTE_COUNT / WORD_BYTE_COUNT;
  while (recordIndex < words.length) {
    const nextRecordIndex = recordIndex + words[recordIndex] / WORD_BYTE_COUNT;
    const checksumIndex = nextRecordIndex - CHECKSUM_WORD_COUNT;
    const checksum = computeChecksum(words, recordIndex - CHECKSUM_WORD_COUNT, checksumIndex);
    words.set(checksum, checksumIndex);
    recordIndex = nextRecordIndex;
  }
  return copiedBytes;
}

/** Returns a file with a new `id` that holds only the current drawing. Throws a DrawingFileError. */
export function* copyFileWithoutHistory(bytes: Uint8Array, id: string): Job<Uint8Array> {
  const { log, drawing, metadata } = yield* decodeDrawingFileInSlices(bytes);
  return yield* encodeDrawingFile(drawing, {
    id,
    createdAtMs: metadata.createdAtMs,
    modifiedAtMs: log.lastRecord.modifiedAtMs,
    // A stale thumbnail may show deleted content.
    thumbnail: metadata.isThumbnailStale ? null : metadata.thumbnail,
  });
}
