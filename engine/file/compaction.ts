import type { Drawing } from "@/engine/drawing/drawing";
import type { HistoryStep, Snapshot } from "@/engine/drawing/history-step";
import type { Job } from "@/engine/jobs/job";

import { startRecordLog } from "./create-file";
import { RECORD_TYPES } from "./file-record";
import { appendElementChunks, appendStep, readStep, seekHistory } from "./history-log";
import { appendRecord, type RecordLog } from "./record-log";

/** Compaction is offered for a history with more steps than this. */
export const COMPACTION_THRESHOLD_STEP_COUNT = 50_000;
/** The count of steps before the history cursor that compaction keeps, besides all undone steps. */
export const RETAINED_STEP_COUNT = 1000;

/** Returns the count of oldest steps that can no longer be undone one by one after compaction. */
export function countCompactedSteps(historyCursor: number): number {
  return Math.max(0, historyCursor - RETAINED_STEP_COUNT);
}

/** Returns one step that stands for all the steps from `previousDrawing` to `drawing`. */
export function createMergedStep(
  previousDrawing: Drawing,
  drawing: Drawing,
  createdAtMs: number,
): HistoryStep {
  return {
    label: { category: "canvas", title: "Combined steps", detail: "Compacted history" },
    createdAtMs,
    operation: { kind: "replaceDrawing", drawing },
    inverse: { kind: "replaceDrawing", drawing: previousDrawing },
  };
}

/** Returns the history cursors of `source` that remain reachable, in ascending order. */
function listRetainedCursors(source: RecordLog): number[] {
  const startCursor = countCompactedSteps(source.lastRecord.historyCursor);
  const snapshotCursors = source.snapshots.map((snapshot) => snapshot.historyCursor);
  const recentCursorCount = source.stepOffsets.length - startCursor + 1;
  return [
    ...snapshotCursors.filter((historyCursor) => historyCursor < startCursor),
    ...Array.from({ length: recentCursorCount }, (_, index) => startCursor + index),
  ];
}

/**
 * Returns the next generation of `liveLog`, unwritten and without metadata. It keeps the current
 * drawing, the snapshots and the recent steps, as they are when the job starts.
 */
export function* compactRecordLog(liveLog: RecordLog): Job<RecordLog> {
  const source = {
    ...liveLog,
    stepOffsets: [...liveLog.stepOffsets],
    checkpoints: [...liveLog.checkpoints],
  };
  const { historyCursor, modifiedAtMs, checksum } = source.lastRecord;
  const { id, generation } = source.header;
  const cursors = listRetainedCursors(source);

  let state = { drawing: seekHistory(source, cursors[0]), historyCursor: cursors[0] };
  const header = { id, generation: generation + 1, parentChecksum: checksum };
  const log = yield* startRecordLog(header, state.drawing, modifiedAtMs);
  for (const cursor of cursors.slice(1)) {
    const drawing = seekHistory(source, cursor, state);
    const step = readStep(source, cursor - 1);
    if (cursor === state.historyCursor + 1) {
      appendStep(log, step, drawing);
    } else {
      yield* appendElementChunks(log, drawing);
      appendStep(log, createMergedStep(state.drawing, drawing, step.createdAtMs), drawing);
    }
    state = { drawing, historyCursor: cursor };
    yield;
  }

  const snapshots = source.snapshots.map((snapshot): Snapshot => ({
    ...snapshot,
    historyCursor: cursors.indexOf(snapshot.historyCursor),
  }));
  const fields = { historyCursor: cursors.indexOf(historyCursor), modifiedAtMs };
  appendRecord(log, { type: RECORD_TYPES.snapshots, ...fields }, snapshots);
  appendRecord(log, { type: RECORD_TYPES.workspace }, liveLog.workspace);
  return log;
}
