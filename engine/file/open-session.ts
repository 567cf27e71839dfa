import { concatenateBytes } from "@/engine/bytes";
import { applyOperation } from "@/engine/drawing/apply-operation";
import { type CanvasSettings, type Drawing, getCanvasSettings } from "@/engine/drawing/drawing";
import type { Snapshot } from "@/engine/drawing/history-step";
import { clamp } from "@/engine/geometry/scalar";
import { awaitPromise, type Job, runJobSync } from "@/engine/jobs/job";
import type { Scheduler } from "@/engine/jobs/scheduler";

import { compactRecordLog, createMergedStep } from "./compaction";
import { decodeDrawingFileInSlices } from "./decode-file";
import { type DrawingFile, readAllBytes } from "./drawing-file";
import type { DrawingSession, SessionState } from "./drawing-session";
import { RECORD_TYPES } from "./file-record";
import { appendStep, readStep, seekHistory } from "./history-log";
import { appendMetadataRecord, appendRecord, type RecordLog } from "./record-log";
import { createWriteQueue } from "./write-queue";

const ELEMENTS_PER_RECORD = 128;

export interface SessionOptions {
  /** Returns milliseconds since the Unix epoch. */
  readonly getTimeMs: () => number;
  /** Slices the decoding. Without it, the file is decoded in one task. */
  readonly scheduler?: Scheduler;
}

function haveEqualCanvasSettings(first: CanvasSettings, second: CanvasSettings): boolean {
  return (
    first.width === second.width &&
    first.height === second.height &&
    first.dpi === second.dpi &&
    first.colorProfile === second.colorProfile
  );
}

/** Writes nothing until the first change. Rejects with a DrawingFileError for an unreadable file. */
export async function openDrawingSession(
  file: DrawingFile,
  { getTimeMs, scheduler }: SessionOptions,
): Promise<DrawingSession> {
  const fileBytes = await readAllBytes(file);
  const decodeJob = decodeDrawingFileInSlices(fileBytes);
  let { log, drawing, metadata } = scheduler
    ? await scheduler.runJob(decodeJob, { priority: "interactive" })
    : runJobSync(decodeJob);
  const listeners = new Set<() => void>();
  const writeQueue = createWriteQueue(file, {
    intactByteCount: log.lastRecord.endOffset,
    fileByteCount: fileBytes.length,
    onWriteEnd: publishState,
  });
  const getThumbnail = (): Uint8Array | null =>
    metadata.isThumbnailStale ? null : metadata.thumbnail;
  const initialPngBytes = getThumbnail();
  let state = computeState();

  function computeState(): SessionState {
    return {
      drawing,
      stepCount: log.stepOffsets.length,
      historyCursor: log.lastRecord.historyCursor,
      snapshots: log.snapshots,
      workspace: log.workspace,
      saveStatus: writeQueue.getStatus(),
    };
  }

  function publishState(): void {
    state = computeState();
    for (const listener of [...listeners]) listener();
  }

  function saveRecords(): void {
    writeQueue.enqueueRecords(log.unwrittenRecords.splice(0));
    publishState();
  }

  function saveDrawing(nextDrawing: Drawing): void {
    const isCanvasChanged = !haveEqualCanvasSettings(metadata, nextDrawing);
    drawing = nextDrawing;
    metadata = { ...metadata, ...getCanvasSettings(drawing), isThumbnailStale: true };
    if (isCanvasChanged) appendMetadataRecord(log, metadata);
    saveRecords();
  }

  function jumpToStep(requestedCursor: number): void {
    const historyCursor = clamp(requestedCursor, 0, state.stepCount);
    if (!Number.isInteger(historyCursor)) {
      throw new RangeError(`historyCursor ${requestedCursor} is not an integer`);
    }
    if (historyCursor === state.historyCursor) return;
    const nextDrawing = seekHistory(log, historyCursor, state);
    const modifiedAtMs = getTimeMs();
    appendRecord(log, { type: RECORD_TYPES.historyCursor, historyCursor, modifiedAtMs }, null);
    saveDrawing(nextDrawing);
  }

  function replaceSnapshot(historyCursor: number, replacements: readonly Snapshot[]): void {
    appendRecord(log, { type: RECORD_TYPES.snapshots }, [
      ...log.snapshots.filter((snapshot) => snapshot.historyCursor < historyCursor),
      ...replacements,
      ...log.snapshots.filter((snapshot) => snapshot.historyCursor > historyCursor),
    ]);
    saveRecords();
  }

  function appendSharedValue(value: unknown): void {
    appendRecord(log, { type: RECORD_TYPES.sharedValue }, value);
    saveRecords();
  }

  /** Switches to `compactedLog`, and adds the changes made during compaction to it as one step. */
  function adoptLog(compactedLog: RecordLog, compactedDrawing: Drawing): void {
    log = compactedLog;
    if (drawing !== compactedDrawing) {
      appendStep(log, createMergedStep(compactedDrawing, drawing, getTimeMs()), drawing);
      appendMetadataRecord(log, metadata);
    }
    saveRecords();
  }

  function* compactHistory(): Job {
    const compactedDrawing = drawing;
    const compactedLog = yield* compactRecordLog(log);
    appendMetadataRecord(compactedLog, metadata);
    const bytes = concatenateBytes(compactedLog.unwrittenRecords.splice(0));
    // Decoding verifies the new file before it replaces the only copy of the drawing.
    yield* decodeDrawingFileInSlices(bytes);
    yield* awaitPromise(
      writeQueue.replaceFile(bytes, () => adoptLog(compactedLog, compactedDrawing)),
    );
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    commitOperation(operation, label) {
      const { drawing: nextDrawing, inverse } = applyOperation(drawing, operation);
      appendStep(log, { label, createdAtMs: getTimeMs(), operation, inverse }, nextDrawing);
      saveDrawing(nextDrawing);
    },
    undo: () => jumpToStep(state.historyCursor - 1),
    redo: () => jumpToStep(state.historyCursor + 1),
    jumpToStep,
    getStep: (stepIndex) => readStep(log, stepIndex),
    getDrawingAtStep: (historyCursor) => seekHistory(log, historyCursor, state),
    setSnapshot: (snapshot) => replaceSnapshot(snapshot.historyCursor, [snapshot]),
    removeSnapshot: (historyCursor) => replaceSnapshot(historyCursor, []),
    getThumbnail,
    initialThumbnail: initialPngBytes && { pngBytes: initialPngBytes, drawing },
    updateWorkspace(changes) {
      appendRecord(log, { type: RECORD_TYPES.workspace }, { ...log.workspace, ...changes });
      saveRecords();
    },
    appendBlob: appendSharedValue,
    *appendElements(elements) {
      // The step itself stores the last batch, which spares a small change the extra record.
      for (
        let endIndex = ELEMENTS_PER_RECORD;
        endIndex < elements.length;
        endIndex += ELEMENTS_PER_RECORD
      ) {
        appendSharedValue(elements.slice(endIndex - ELEMENTS_PER_RECORD, endIndex));
        yield;
      }
    },
    compactHistory,
    flush: writeQueue.flush,
    close() {
      writeQueue.stopRetrying();
      return writeQueue.flush();
    },
  };
}
