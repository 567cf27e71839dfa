import { getWords } from "@/engine/bytes";
import type { Snapshot } from "@/engine/drawing/history-step";
import { EMPTY_WORKSPACE, type Workspace } from "@/engine/drawing/workspace";
import type { Job } from "@/engine/jobs/job";

import { DrawingFileError } from "./drawing-file-error";
import {
  decodeHeader,
  type FileHeader,
  HEADER_BYTE_COUNT,
  readHeaderChecksum,
} from "./file-header";
import {
  decodeRecord,
  encodeRecord,
  type FileRecord,
  findNextRecord,
  PAYLOAD_OFFSET,
  readRecordByteCount,
  RECORD_TYPES,
  type RecordFields,
} from "./file-record";
import { encodeMetadataPayload, type MetadataPayload } from "./metadata-payload";
import { createValueDecoder, type ValueDecoder } from "./value-decoder";
import { encodeValue } from "./value-encoder";
import { createValueTable, removeValuesFrom, type ValueTable } from "./value-table";

const VERIFIED_BYTES_PER_YIELD = 64 * 1024;

/** The index of the records of one file, both those that were read and those appended since. */
export interface RecordLog {
  readonly header: FileHeader;
  readonly values: ValueTable;
  readonly decoder: ValueDecoder;
  /** The record offsets of the steps that no later step replaced, in history order. */
  readonly stepOffsets: number[];
  /** The checkpoints of those steps, in ascending `historyCursor` order. */
  checkpoints: FileRecord[];
  /** In ascending `historyCursor` order. */
  snapshots: readonly Snapshot[];
  workspace: Workspace;
  lastRecord: FileRecord;
  /** The offset of the last record that changed the drawing, or 0. */
  lastChangeOffset: number;
  /** The appended records that the owner of the log has not yet taken to write. */
  readonly unwrittenRecords: Uint8Array[];
}

export function decodePayload<Payload>(log: RecordLog, recordOffset: number): Payload {
  return log.decoder.decodeValue(recordOffset + PAYLOAD_OFFSET) as Payload;
}

export function decodePayloadInSlices<Payload>(log: RecordLog, recordOffset: number): Job<Payload> {
  return log.decoder.decodeValueInSlices(recordOffset + PAYLOAD_OFFSET) as Job<Payload>;
}

function truncateHistory(log: RecordLog, stepCount: number): void {
  log.stepOffsets.length = stepCount;
  log.checkpoints = log.checkpoints.filter(({ historyCursor }) => historyCursor <= stepCount);
  log.snapshots = log.snapshots.filter(({ historyCursor }) => historyCursor <= stepCount);
}

/** Reading and appending both go through this function, so a reload rebuilds the same index. */
function indexRecord(log: RecordLog, record: FileRecord): void {
  switch (record.type) {
    case RECORD_TYPES.historyStep:
      if (record.historyCursor <= log.stepOffsets.length) {
        truncateHistory(log, record.historyCursor - 1);
      }
      log.stepOffsets.push(record.offset);
      log.lastChangeOffset = record.offset;
      break;
    case RECORD_TYPES.historyCursor:
      log.lastChangeOffset = record.offset;
      break;
    case RECORD_TYPES.checkpoint:
      log.checkpoints.push(record);
      break;
    case RECORD_TYPES.snapshots:
      log.snapshots = decodePayload(log, record.offset);
      break;
    case RECORD_TYPES.workspace:
      log.workspace = { ...EMPTY_WORKSPACE, ...decodePayload<Workspace>(log, record.offset) };
      break;
    case RECORD_TYPES.metadata:
    case RECORD_TYPES.sharedValue:
      break;
    default:
      throw new DrawingFileError("newerVersion", `record.type ${record.type} is unknown`);
  }
  log.lastRecord = record;
}

/** Returns a log that has the header of `bytes` and none of its records. */
export function createRecordLog(bytes: Uint8Array): RecordLog {
  const values = createValueTable(bytes);
  return {
    header: decodeHeader(bytes),
    values,
    decoder: createValueDecoder(values),
    stepOffsets: [],
    checkpoints: [],
    snapshots: [],
    workspace: EMPTY_WORKSPACE,
    // The header starts the checksum chain, as if it were a record.
    lastRecord: {
      type: 0,
      historyCursor: 0,
      metadataOffset: 0,
      modifiedAtMs: 0,
      offset: 0,
      endOffset: HEADER_BYTE_COUNT,
      checksum: readHeaderChecksum(bytes),
    },
    lastChangeOffset: 0,
    unwrittenRecords: [],
  };
}

/** Returns true if the unreadable record at `offset` is the last one, as after a torn append. */
function isTornTail(words: Int32Array, offset: number): boolean {
  const endOffset = offset + (readRecordByteCount(words, offset) ?? Infinity);
  return endOffset >= words.byteLength && findNextRecord(words, offset) === null;
}

/** Verifies and indexes every record, ignoring a torn append. Throws a DrawingFileError. */
export function* readRecordLog(bytes: Uint8Array): Job<RecordLog> {
  const log = createRecordLog(bytes);
  const words = getWords(bytes);
  let record = decodeRecord(words, HEADER_BYTE_COUNT);
  let lastYieldOffset = 0;
  while (record) {
    indexRecord(log, record);
    if (record.endOffset - lastYieldOffset >= VERIFIED_BYTES_PER_YIELD) {
      lastYieldOffset = record.endOffset;
      yield;
    }
    record = decodeRecord(words, record.endOffset);
  }
  const { endOffset } = log.lastRecord;
  if (!isTornTail(words, endOffset)) {
    throw new DrawingFileError("damaged", `record at offset ${endOffset} is corrupt`);
  }
  if (log.lastRecord.metadataOffset === 0) {
    throw new DrawingFileError("damaged", `file of ${bytes.length} bytes has no metadata record`);
  }
  return log;
}

function appendPayload(log: RecordLog, changes: Partial<RecordFields>, payload: Uint8Array): void {
  const { record, bytes } = encodeRecord(
    log.lastRecord,
    { ...log.lastRecord, ...changes },
    payload,
  );
  indexRecord(log, record);
  log.unwrittenRecords.push(bytes);
}

/** The fields that are absent from `fields` keep their values from the last record. */
export function appendRecord(
  log: RecordLog,
  fields: Partial<RecordFields> & Pick<RecordFields, "type">,
  value: unknown,
): void {
  const payloadOffset = log.lastRecord.endOffset + PAYLOAD_OFFSET;
  log.values.valuesByOffset.set(payloadOffset, value);
  try {
    appendPayload(log, fields, encodeValue(value, log.values, payloadOffset));
  } catch (error) {
    removeValuesFrom(log.values, payloadOffset);
    throw error;
  }
}

export function appendMetadataRecord(log: RecordLog, metadata: MetadataPayload): void {
  const fields = { type: RECORD_TYPES.metadata, metadataOffset: log.lastRecord.endOffset };
  appendPayload(log, fields, encodeMetadataPayload(metadata));
}
