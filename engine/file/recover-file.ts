import { decodePoints } from "@/engine/brush/point-codec";
import { concatenateBytes, getWords } from "@/engine/bytes";
import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import type { DrawingElement, ElementId } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import type { HistoryStep, StepLabel } from "@/engine/drawing/history-step";
import { isElementLayer } from "@/engine/drawing/layer";
import { flattenLayersAndMasks, replaceLayer } from "@/engine/drawing/layer-tree";
import { validateElement } from "@/engine/drawing/validation";
import type { Job } from "@/engine/jobs/job";

import { ZERO_CHECKSUM } from "./checksum";
import { createMergedStep } from "./compaction";
import { copyRecordsWithId } from "./copy-file";
import { createMetadata, encodeDrawingFile, type NewFileOptions } from "./create-file";
import { decodeDrawingFileInSlices } from "./decode-file";
import { DrawingFileError } from "./drawing-file-error";
import { encodeHeader, HEADER_BYTE_COUNT } from "./file-header";
import { type FileRecord, findNextRecord, RECORD_TYPES } from "./file-record";
import { appendElementChunks, appendStep, readCheckpoint } from "./history-log";
import { appendMetadataRecord, createRecordLog, decodePayload, type RecordLog } from "./record-log";

const RECOVERY_LABEL: StepLabel = {
  category: "canvas",
  title: "Recovered work",
  detail: "From the damaged file",
};

function* findIntactRecords(bytes: Uint8Array): Job<FileRecord[]> {
  const words = getWords(bytes);
  const records: FileRecord[] = [];
  let record = findNextRecord(words, HEADER_BYTE_COUNT);
  while (record) {
    records.push(record);
    record = findNextRecord(words, record.endOffset);
    yield;
  }
  return records;
}

/** Returns the steps and checkpoints that are neither undone nor replaced by a later step. */
function selectAppliedRecords(records: readonly FileRecord[]): FileRecord[] {
  const appliedRecords: FileRecord[] = [];
  let maxCursor = records.at(-1)?.historyCursor ?? 0;
  for (const record of [...records].reverse()) {
    const isStep = record.type === RECORD_TYPES.historyStep;
    if (record.historyCursor > maxCursor) continue;
    if (isStep || record.type === RECORD_TYPES.checkpoint) appliedRecords.push(record);
    if (isStep) maxCursor = record.historyCursor - 1;
  }
  return appliedRecords.reverse();
}

/** Returns the drawing after `record`, or `drawing` itself if the record depends on lost data. */
function* tryApplyRecord(
  log: RecordLog,
  record: FileRecord,
  drawing: Drawing | null,
): Job<Drawing | null> {
  try {
    if (record.type === RECORD_TYPES.checkpoint) return yield* readCheckpoint(log, record.offset);
    const { operation } = decodePayload<HistoryStep>(log, record.offset);
    return drawing && applyOperation(drawing, operation).drawing;
  } catch {
    return drawing;
  }
}

function isValidElement(element: DrawingElement): boolean {
  try {
    validateElement(element);
    if (element.kind === "stroke") decodePoints(element);
    return true;
  } catch {
    return false;
  }
}

function* removeInvalidElements(drawing: Drawing): Job<Drawing> {
  let validDrawing = drawing;
  // A mask follows its owner, so replacing the owner never discards a replaced mask.
  for (const layer of flattenLayersAndMasks(drawing.layers).filter(isElementLayer)) {
    const elementsById = new Map<ElementId, DrawingElement>();
    for (const chunk of layer.elements) {
      for (const element of chunk.filter(isValidElement)) elementsById.set(element.id, element);
      yield;
    }
    validDrawing = replaceLayer(validDrawing, {
      ...layer,
      elements: createElementList([...elementsById.values()]),
    });
  }
  return validDrawing;
}

function findFirstDamagedOffset(records: readonly FileRecord[]): number {
  return records.reduce(
    (offset, record) => (record.offset === offset ? record.endOffset : offset),
    HEADER_BYTE_COUNT,
  );
}

/** Returns a file with the history of `undamagedBytes`, and one more step that results in `drawing`. */
function* continueHistory(
  undamagedBytes: Uint8Array,
  drawing: Drawing,
  options: NewFileOptions,
): Job<Uint8Array> {
  const bytes = copyRecordsWithId(undamagedBytes, options.id);
  const { log, drawing: previousDrawing } = yield* decodeDrawingFileInSlices(bytes);
  const step = createMergedStep(previousDrawing, drawing, options.createdAtMs);
  yield* appendElementChunks(log, drawing);
  appendStep(log, { ...step, label: RECOVERY_LABEL }, drawing);
  appendMetadataRecord(log, createMetadata(drawing, options));
  return concatenateBytes([bytes, ...log.unwrittenRecords]);
}

/**
 * Returns a new file with the result of every intact step of `damagedBytes`, and with the history
 * before the damage. A value inside a corrupt record is still used if it decodes, because all later
 * strokes may share it. Throws a DrawingFileError if no drawing is readable.
 */
export function* recoverDrawingFile(
  damagedBytes: Uint8Array,
  options: NewFileOptions,
): Job<Uint8Array> {
  const bytes = new Uint8Array(Math.max(damagedBytes.length, HEADER_BYTE_COUNT));
  bytes.set(damagedBytes);
  bytes.set(encodeHeader({ id: options.id, generation: 0, parentChecksum: ZERO_CHECKSUM }));
  const log = createRecordLog(bytes);

  const records = yield* findIntactRecords(damagedBytes);
  let drawing: Drawing | null = null;
  for (const record of selectAppliedRecords(records)) {
    drawing = yield* tryApplyRecord(log, record, drawing);
    yield;
  }
  if (!drawing) throw new DrawingFileError("damaged", "damagedBytes has no readable checkpoint");
  const validDrawing = yield* removeInvalidElements(drawing);

  try {
    return yield* continueHistory(
      bytes.subarray(0, findFirstDamagedOffset(records)),
      validDrawing,
      options,
    );
  } catch (error) {
    if (!(error instanceof DrawingFileError)) throw error;
    return yield* encodeDrawingFile(validDrawing, options);
  }
}
