import type { Drawing } from "@/engine/drawing/drawing";
import { getNextElementId } from "@/engine/drawing/layer-tree";
import { createDrawingFileBytes } from "@/engine/file/create-file";
import type { DrawingFile } from "@/engine/file/drawing-file";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { openDrawingSession } from "@/engine/file/open-session";
import { createScheduler } from "@/engine/jobs/scheduler";

import { createRectangleFill, createTestDrawing, TEST_LABEL } from "./drawing-builders";

export const TEST_FILE_OPTIONS = { id: "test-drawing", createdAtMs: Date.UTC(2026, 0, 1) };
export const TEST_EDIT_TIME_MS = Date.UTC(2026, 0, 2);

export function createTestFile(drawing: Drawing = createTestDrawing()) {
  return createMemoryDrawingFile(createDrawingFileBytes(drawing, TEST_FILE_OPTIONS));
}

export function openTestSession(file: DrawingFile = createTestFile()) {
  return openDrawingSession(file, { getTimeMs: () => TEST_EDIT_TIME_MS });
}

/** Commits `stepCount` steps, each of which adds one fill to layer 1. */
export function commitFills(session: DrawingSession, stepCount: number): void {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const fill = createRectangleFill(getNextElementId(session.getState().drawing));
    session.commitOperation({ kind: "addElements", layerId: 1, elements: [fill] }, TEST_LABEL);
  }
}

/** Returns a session with `stepCount` saved steps, and its file. */
export async function createSavedSession(stepCount: number) {
  const file = createTestFile();
  const session = await openTestSession(file);
  commitFills(session, stepCount);
  await session.flush();
  return { file, session };
}

export function compactSession(session: DrawingSession): Promise<void> {
  return createScheduler(setImmediate).runJob(session.compactHistory());
}
