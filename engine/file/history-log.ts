import { applyOperation, UnknownOperationError } from "@/engine/drawing/apply-operation";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { HistoryStep } from "@/engine/drawing/history-step";
import { isElementLayer } from "@/engine/drawing/layer";
import { flattenLayersAndMasks } from "@/engine/drawing/layer-tree";
import { validateDrawing } from "@/engine/drawing/validation";
import { type Job, runJobSync } from "@/engine/jobs/job";

import { DrawingFileError } from "./drawing-file-error";
import { RECORD_TYPES } from "./file-record";
import { appendRecord, decodePayload, decodePayloadInSlices, type RecordLog } from "./record-log";

// A checkpoint is due when either interval has passed, which bounds the replay of any seek.
const CHECKPOINT_INTERVAL_STEP_COUNT = 256;
const CHECKPOINT_INTERVAL_BYTE_COUNT = 512 * 1024;

export interface HistoryState {
  readonly drawing: Drawing;
  readonly historyCursor: number;
}

export function readStep(log: RecordLog, stepIndex: number): HistoryStep {
  if (!(stepIndex in log.stepOffsets)) {
    throw new RangeError(`stepIndex ${stepIndex} is not below stepCount ${log.stepOffsets.length}`);
  }
  return decodePayload(log, log.stepOffsets[stepIndex]);
}

/** The fields that `Drawing` gained after the file was written take their defaults. */
export function* readCheckpoint(log: RecordLog, recordOffset: number): Job<Drawing> {
  const storedDrawing = yield* decodePayloadInSlices<Drawing>(log, recordOffset);
  const drawing = { ...createDrawing(storedDrawing), ...storedDrawing };
  validateDrawing(drawing);
  return drawing;
}

function* findNearestState(
  log: RecordLog,
  target: number,
  knownState?: HistoryState,
): Job<HistoryState> {
  const getDistance = (state: { historyCursor: number }): number =>
    Math.abs(state.historyCursor - target);
  const checkpoint = log.checkpoints.reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
  // A single step is always replayed, so that undo and redo keep the unchanged chunks identical.
  if (knownState && getDistance(knownState) <= getDistance(checkpoint) + 1) return knownState;
  return {
    drawing: yield* readCheckpoint(log, checkpoint.offset),
    historyCursor: checkpoint.historyCursor,
  };
}

function* replaySteps(
  log: RecordLog,
  startState: HistoryState,
  targetCursor: number,
): Job<Drawing> {
  let { drawing, historyCursor } = startState;
  for (; historyCursor < targetCursor; historyCursor++) {
    drawing = applyOperation(drawing, readStep(log, historyCursor).operation).drawing;
    yield;
  }
  for (; historyCursor > targetCursor; historyCursor--) {
    drawing = applyOperation(drawing, readStep(log, historyCursor - 1).inverse).drawing;
    yield;
  }
  return drawing;
}

/** Returns the drawing after `historyCursor` steps, from `knownState` or a nearer checkpoint. */
export function* seekHistoryInSlices(
  log: RecordLog,
  historyCursor: number,
  knownState?: HistoryState,
): Job<Drawing> {
  try {
    const startState = yield* findNearestState(log, historyCursor, knownState);
    return yield* replaySteps(log, startState, historyCursor);
  } catch (cause) {
    const reason = cause instanceof UnknownOperationError ? "newerVersion" : "damaged";
    throw new DrawingFileError(reason, `historyCursor ${historyCursor} is unreadable`, { cause });
  }
}

export function seekHistory(
  log: RecordLog,
  historyCursor: number,
  knownState?: HistoryState,
): Drawing {
  return runJobSync(seekHistoryInSlices(log, historyCursor, knownState));
}

/** Appends `step`, whose result is `drawing`. It replaces the steps after the history cursor. */
export function appendStep(log: RecordLog, step: HistoryStep, drawing: Drawing): void {
  const historyCursor = log.lastRecord.historyCursor + 1;
  const modifiedAtMs = step.createdAtMs;
  appendRecord(log, { type: RECORD_TYPES.historyStep, historyCursor, modifiedAtMs }, step);

  const checkpoint = log.checkpoints[log.checkpoints.length - 1];
  const isCheckpointDue =
    historyCursor - checkpoint.historyCursor >= CHECKPOINT_INTERVAL_STEP_COUNT ||
    log.lastRecord.endOffset - checkpoint.endOffset >= CHECKPOINT_INTERVAL_BYTE_COUNT;
  if (isCheckpointDue) appendRecord(log, { type: RECORD_TYPES.checkpoint }, drawing);
}

/** Appends the element chunks of `drawing` one at a time, so that the record that uses them is small. */
export function* appendElementChunks(log: RecordLog, drawing: Drawing): Job {
  for (const layer of flattenLayersAndMasks(drawing.layers).filter(isElementLayer)) {
    for (const chunk of layer.elements) {
      if (log.values.offsetsByValue.has(chunk)) continue;
      appendRecord(log, { type: RECORD_TYPES.sharedValue }, chunk);
      yield;
    }
  }
}
