import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import type { DrawingElement, ElementId } from "@/engine/drawing/element";
import { createElementList, listElements } from "@/engine/drawing/element-list";
import type { HistoryStep } from "@/engine/drawing/history-step";
import { isElementLayer } from "@/engine/drawing/layer";
import { flattenLayersAndMasks, getNextElementId } from "@/engine/drawing/layer-tree";
import type { Operation } from "@/engine/drawing/operation";
import type { DrawingSession } from "@/engine/file/drawing-session";
import type { Job } from "@/engine/jobs/job";

import { mapElementLists } from "./element-filter";
import { evaluateDrawing } from "./evaluate-drawing";
import type { FrameSource } from "./frame-source";
import { findEditedFrameLayerId } from "./playhead";
import { countFramesBefore, getLayerStartMs, isAnimated } from "./timeline";

const TIMELAPSE_FPS = 30;
const STEP_DURATION_MS = 300;
/** The finished drawing stays this long. */
const FINAL_HOLD_MS = 1000;
const CHECKPOINT_INTERVAL_STEP_COUNT = 64;

/** The making of a drawing. It is independent of later changes to the session. */
export interface Timelapse {
  readonly operations: readonly Operation[];
  /** The drawing before each step whose index is a multiple of the checkpoint interval. */
  readonly checkpoints: readonly Drawing[];
  readonly finalDrawing: Drawing;
}

/**
 * Returns operations that end in `drawing` and add each element from `firstElementId` on separately.
 * Element ids ascend across all layers, so they give the order in which the elements were made.
 */
function listCreationOperations(drawing: Drawing, firstElementId: ElementId): Operation[] {
  const earlierDrawing = mapElementLists(drawing, (elements) =>
    createElementList(listElements(elements).filter(({ id }) => id < firstElementId)),
  );
  const additions = flattenLayersAndMasks(drawing.layers)
    .filter(isElementLayer)
    .flatMap((layer) =>
      listElements(layer.elements).map((element) => ({ layerId: layer.id, element })),
    )
    .filter(({ element }) => element.id >= firstElementId)
    .sort((first, second) => first.element.id - second.element.id)
    .map(({ layerId, element }): Operation => ({
      kind: "addElements",
      layerId,
      elements: [element],
    }));
  return [{ kind: "replaceDrawing", drawing: earlierDrawing }, ...additions];
}

/** Compaction merges many steps into one that replaces the drawing. */
function expandStep({ operation, inverse }: HistoryStep): Operation[] {
  return operation.kind === "replaceDrawing" && inverse.kind === "replaceDrawing"
    ? listCreationOperations(operation.drawing, getNextElementId(inverse.drawing))
    : [operation];
}

/** Replays the elements that predate the history, and then its applied steps. */
export function* loadTimelapse(session: DrawingSession): Job<Timelapse> {
  const { drawing: finalDrawing, historyCursor } = session.getState();
  const initialDrawing = session.getDrawingAtStep(0);
  const operations = listCreationOperations(initialDrawing, -Infinity).slice(1);
  for (let stepIndex = 0; stepIndex < historyCursor; stepIndex++) {
    for (const operation of expandStep(session.getStep(stepIndex))) operations.push(operation);
    yield;
  }

  const checkpoints: Drawing[] = [];
  let drawing = mapElementLists(initialDrawing, () => []);
  for (const [stepIndex, operation] of operations.entries()) {
    if (stepIndex % CHECKPOINT_INTERVAL_STEP_COUNT === 0) checkpoints.push(drawing);
    drawing = applyOperation(drawing, operation).drawing;
    yield;
  }
  return { operations, checkpoints, finalDrawing };
}

export function getTimelapseDurationMs({ operations }: Timelapse, speed: number = 1): number {
  return (operations.length * STEP_DURATION_MS) / speed + FINAL_HOLD_MS;
}

function truncateStroke(element: DrawingElement, fraction: number): DrawingElement {
  if (element.kind !== "stroke" || element.pointCount < 2) return element;
  const endIndex = element.pointCount - 1;
  return {
    ...element,
    modifiers: [...element.modifiers, { kind: "cut", startIndex: endIndex * fraction, endIndex }],
  };
}

/** Returns `operation` with only the first `fraction` of each stroke that it adds. */
function truncateOperation(operation: Operation, fraction: number): Operation {
  if (operation.kind === "batch") {
    return {
      ...operation,
      operations: operation.operations.map((part) => truncateOperation(part, fraction)),
    };
  }
  if (operation.kind !== "addElements") return operation;
  return {
    ...operation,
    elements: operation.elements.map((element) => truncateStroke(element, fraction)),
  };
}

/** Returns the time of the animation frame that `operations` last drew on. */
function findEditedTimeMs(drawing: Drawing, operations: readonly Operation[]): number {
  if (!isAnimated(drawing)) return 0;
  const layerId = operations
    .flatMap((operation) => findEditedFrameLayerId(drawing, operation) ?? [])
    .at(-1);
  return layerId === undefined ? 0 : getLayerStartMs(drawing, layerId);
}

/** Spreads the steps evenly over `durationMs`. An animation shows the frame that each step changes. */
export function createTimelapseSource(
  { operations, checkpoints, finalDrawing }: Timelapse,
  durationMs: number,
): FrameSource {
  const frameCount = countFramesBefore(durationMs, TIMELAPSE_FPS);
  const stepsPerFrame =
    operations.length / Math.max(1, countFramesBefore(durationMs - FINAL_HOLD_MS, TIMELAPSE_FPS));
  let latest = { stepCount: 0, drawing: checkpoints[0] };

  /** Continues from the latest result where it can, which keeps the unchanged chunks identical. */
  function* replaySteps(stepCount: number): Job<Drawing> {
    const checkpointIndex = Math.floor(stepCount / CHECKPOINT_INTERVAL_STEP_COUNT);
    const checkpoint = {
      stepCount: checkpointIndex * CHECKPOINT_INTERVAL_STEP_COUNT,
      drawing: checkpoints[checkpointIndex],
    };
    const start =
      latest.stepCount >= checkpoint.stepCount && latest.stepCount <= stepCount
        ? latest
        : checkpoint;
    let { drawing } = start;
    for (const operation of operations.slice(start.stepCount, stepCount)) {
      drawing = applyOperation(drawing, operation).drawing;
      yield;
    }
    latest = { stepCount, drawing };
    return drawing;
  }

  return {
    fps: TIMELAPSE_FPS,
    frameCount,
    *getFrame(frameIndex) {
      const position = frameIndex * stepsPerFrame;
      const stepIndex = Math.floor(position);
      if (stepIndex >= operations.length) return evaluateDrawing(finalDrawing, 0);

      const operation = operations[stepIndex];
      let drawing = yield* replaySteps(stepIndex);
      if (stepsPerFrame < 1 && position > stepIndex) {
        drawing = applyOperation(
          drawing,
          truncateOperation(operation, position - stepIndex),
        ).drawing;
      }
      const recentOperations = operations.slice(
        Math.max(0, stepIndex - CHECKPOINT_INTERVAL_STEP_COUNT),
        stepIndex + 1,
      );
      return evaluateDrawing(drawing, findEditedTimeMs(drawing, recentOperations));
    },
  };
}
