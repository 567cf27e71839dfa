import { getWords } from "@/engine/bytes";

import {
  type Checksum,
  CHECKSUM_BYTE_COUNT,
  CHECKSUM_WORD_COUNT,
  computeChecksum,
  WORD_BYTE_COUNT,
} from "./checksum";

export const RECORD_TYPES = {
  metadata: 1,
  checkpoint: 2,
  historyStep: 3,
  historyCursor: 4,
  snapshots: 5,
  /** A value that only later records use. */
  sharedValue: 6,
  workspace: 7,
} as const;

export interface RecordFields {
  readonly type: number;
  /** The count of applied steps after this record. */
  readonly historyCursor: number;
  /** The file offset of the latest metadata record, or 0 before the first one. */
  readonly metadataOffset: number;
  readonly modifiedAtMs: number;
}

export interface FileRecord extends RecordFields {
  readonly offset: number;
  readonly endOffset: number;
  readonly checksum: Checksum;
}

/** The word indexes of the fields that follow the payload. */
const TRAILER = {
  type: 0,
  historyCursor: 1,
  metadataOffset: 2,
  modifiedAtLow: 3,
  modifiedAtHigh: 4,
  byteCount: 5,
  checksum: 6,
};
const TRAILER_WORD_COUNT = TRAILER.checksum + CHECKSUM_WORD_COUNT;
const ALIGNMENT_BYTE_COUNT = 8;
const WORD_RANGE = 2 ** 32;

/** A record starts with its byte count, which the payload follows. */
export const PAYLOAD_OFFSET = WORD_BYTE_COUNT;
/** The distance from the end of a record to the second copy of its byte count. */
export const TRAILING_BYTE_COUNT_DISTANCE = WORD_BYTE_COUNT + CHECKSUM_BYTE_COUNT;
const FRAME_BYTE_COUNT = PAYLOAD_OFFSET + TRAILER_WORD_COUNT * WORD_BYTE_COUNT;

/** Encodes the record that follows `previous`, which is the last record or else the header. */
export function encodeRecord(
  previous: Pick<FileRecord, "endOffset" | "checksum">,
  fields: RecordFields,
  payload: Uint8Array,
): { record: FileRecord; bytes: Uint8Array } {
  const byteCount =
    Math.ceil((FRAME_BYTE_COUNT + payload.length) / ALIGNMENT_BYTE_COUNT) * ALIGNMENT_BYTE_COUNT;
  const endOffset = previous.endOffset + byteCount;
  if (endOffset >= WORD_RANGE) throw new RangeError(`endOffset ${endOffset} exceeds 32 bits`);

  // The checksum also covers the checksum before the record, which chains the records.
  const chainedBytes = new Uint8Array(CHECKSUM_BYTE_COUNT + byteCount);
  const words = getWords(chainedBytes);
  const trailerIndex = words.length - TRAILER_WORD_COUNT;
  words.set([...previous.checksum, byteCount]);
  chainedBytes.set(payload, CHECKSUM_BYTE_COUNT + PAYLOAD_OFFSET);
  words[trailerIndex + TRAILER.type] = fields.type;
  words[trailerIndex + TRAILER.historyCursor] = fields.historyCursor;
  words[trailerIndex + TRAILER.metadataOffset] = fields.metadataOffset;
  words[trailerIndex + TRAILER.modifiedAtLow] = fields.modifiedAtMs % WORD_RANGE;
  words[trailerIndex + TRAILER.modifiedAtHigh] = Math.floor(fields.modifiedAtMs / WORD_RANGE);
  words[trailerIndex + TRAILER.byteCount] = byteCount;
  const checksum = computeChecksum(words, 0, trailerIndex + TRAILER.checksum);
  words.set(checksum, trailerIndex + TRAILER.checksum);
  return {
    record: { ...fields, offset: previous.endOffset, endOffset, checksum },
    bytes: chainedBytes.subarray(CHECKSUM_BYTE_COUNT),
  };
}

/** Returns the byte count of the record at the byte `offset`, or null if its two copies differ. */
export function readRecordByteCount(words: Int32Array, offset: number): number | null {
  const byteCount = words[offset / WORD_BYTE_COUNT];
  if (!(byteCount >= FRAME_BYTE_COUNT && byteCount % ALIGNMENT_BYTE_COUNT === 0)) return null;
  const copyOffset = offset + byteCount - TRAILING_BYTE_COUNT_DISTANCE;
  return words[copyOffset / WORD_BYTE_COUNT] === byteCount ? byteCount : null;
}

/**
 * Returns the record at the byte `offset` of `words`, or null if it is incomplete or corrupt.
 * `words` must include the checksum that precedes the record.
 */
export function decodeRecord(words: Int32Array, offset: number): FileRecord | null {
  const byteCount = readRecordByteCount(words, offset);
  if (byteCount === null) return null;
  const startIndex = offset / WORD_BYTE_COUNT;
  const trailerIndex = startIndex + byteCount / WORD_BYTE_COUNT - TRAILER_WORD_COUNT;
  const checksumIndex = trailerIndex + TRAILER.checksum;
  const checksum = computeChecksum(words, startIndex - CHECKSUM_WORD_COUNT, checksumIndex);
  if (checksum[0] !== words[checksumIndex] || checksum[1] !== words[checksumIndex + 1]) return null;
  return {
    type: words[trailerIndex + TRAILER.type],
    historyCursor: words[trailerIndex + TRAILER.historyCursor],
    metadataOffset: words[trailerIndex + TRAILER.metadataOffset] >>> 0,
    modifiedAtMs:
      words[trailerIndex + TRAILER.modifiedAtHigh] * WORD_RANGE +
      (words[trailerIndex + TRAILER.modifiedAtLow] >>> 0),
    offset,
    endOffset: offset + byteCount,
    checksum,
  };
}

/** Returns the first intact record at or after the byte `startOffset`, skipping corrupt bytes. */
export function findNextRecord(words: Int32Array, startOffset: number): FileRecord | null {
  for (let offset = startOffset; offset < words.byteLength; offset += ALIGNMENT_BYTE_COUNT) {
    const record = decodeRecord(words, offset);
    if (record) return record;
  }
  return null;
}
