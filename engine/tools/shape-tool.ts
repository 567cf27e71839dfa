import type { Brush } from "@/engine/brush/brush";
import { NO_STABILIZATION } from "@/engine/brush/default-brush";
import type { StrokeSample } from "@/engine/brush/stroke-data";
import { computePointBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import { applyAroundPivot } from "@/engine/geometry/box-transform";
import {
  composeMatrices,
  createRotation,
  createScaling,
  transformPoint,
} from "@/engine/geometry/matrix";
import { computeDirectionRad, computeDistance, type Point } from "@/engine/geometry/point";
import { snapAngle } from "@/engine/geometry/scalar";
import { computePolylineLength } from "@/engine/geometry/polyline";
import { interpolatePoints } from "@/engine/geometry/segment";
import { recognizeShape } from "@/engine/geometry/shapes/recognize-shape";
import type { Shape, ShapeKind } from "@/engine/geometry/shapes/shape";
import { getScreenScale } from "@/engine/geometry/viewport";
import { memoizeByIdentity } from "@/engine/memoize";

import { type BrushToolSettings, createBrushTool } from "./brush-tool";
import type { PointerType, Tool, ToolGesture, ToolHost } from "./tool";

export const SHAPE_HOLD_DURATION_MS = 650;
const HOLD_TOLERANCE_PT = 4;
const MIN_STROKE_LENGTH_PT = 32;
const SAMPLE_SPACING_PT = 16;
const DIRECTION_STEP_RAD = Math.PI / 4;
const DIRECTION_TOLERANCE_RAD = Math.PI / 72;

export interface ShapeSnappingOptions {
  readonly getSettings: () => BrushToolSettings;
  /** Receives null when the gesture of a shape ends. */
  readonly onShapeChange: (shapeKind: ShapeKind | null) => void;
}

/** Stabilization would round the corners of a shape. */
const getShapeBrush = memoizeByIdentity((brush: Brush): Brush => ({
  ...brush,
  stabilization: NO_STABILIZATION,
}));

/** A closed shape scales around its center. An open one also turns, around its start. */
function adjustShape({ kind, points }: Shape, holdPoint: Point, pointer: Point): Point[] {
  const isClosed = points[0] === points.at(-1);
  const pivot = isClosed ? getBoundsCenter(computePointBounds(points)) : points[0];
  const toleranceRad = kind === "line" ? DIRECTION_TOLERANCE_RAD : 0;
  const directionRad = snapAngle(
    computeDirectionRad(pivot, pointer),
    DIRECTION_STEP_RAD,
    toleranceRad,
  );
  const rotation = createRotation(
    isClosed ? 0 : directionRad - computeDirectionRad(pivot, holdPoint),
  );
  const scaling = createScaling(
    computeDistance(pivot, pointer) / computeDistance(pivot, holdPoint),
  );
  const matrix = applyAroundPivot(composeMatrices(rotation, scaling), pivot);
  return points.map((point) => transformPoint(matrix, point));
}

/** Returns samples along `points` that include each corner and have the pen state of `template`. */
function createShapeSamples(
  points: readonly Point[],
  template: StrokeSample,
  spacingPx: number,
): StrokeSample[] {
  const positions = points.slice(1).flatMap((end, index) => {
    const stepCount = Math.max(1, Math.floor(computeDistance(points[index], end) / spacingPx));
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoints(points[index], end, (step + 1) / stepCount),
    );
  });
  return [points[0], ...positions].map((position, index) => ({
    ...template,
    ...position,
    timeMs: template.timeMs + index,
  }));
}

function getMedianPressureSample(samples: readonly StrokeSample[]): StrokeSample {
  return [...samples].sort((first, second) => first.pressure - second.pressure)[
    samples.length >> 1
  ];
}

/** Draws `shape` with a new brush gesture, and again whenever the pointer adjusts it. */
function startShapeGesture(
  host: ToolHost,
  settings: BrushToolSettings,
  shape: Shape,
  freehandSamples: readonly StrokeSample[],
  pointerType: PointerType,
): ToolGesture {
  const brushTool = createBrushTool(host, () => ({
    ...settings,
    brush: getShapeBrush(settings.brush),
    isGeometric: true,
  }));
  const screenScale = getScreenScale(host.getLayerViewport());
  const template = getMedianPressureSample(freehandSamples);
  const holdPoint = freehandSamples[freehandSamples.length - 1];
  let isAdjusting = false;
  let gesture = drawShape(holdPoint);

  function drawShape(pointer: Point): ToolGesture | null {
    const points = adjustShape(shape, holdPoint, pointer);
    const [firstSample, ...samples] = createShapeSamples(
      points,
      template,
      SAMPLE_SPACING_PT / screenScale,
    );
    const brushGesture = brushTool.startGesture(firstSample, pointerType);
    brushGesture?.addSamples(samples);
    return brushGesture;
  }

  return {
    addSamples(samples) {
      const pointer = samples.at(-1) ?? holdPoint;
      isAdjusting ||= computeDistance(pointer, holdPoint) * screenScale > HOLD_TOLERANCE_PT;
      if (!isAdjusting) return;
      gesture?.cancel();
      gesture = drawShape(pointer);
    },
    finish: () => gesture?.finish(),
    cancel: () => gesture?.cancel(),
  };
}

/** Returns `freehandTool` extended so that holding still at the end of a stroke snaps it to a shape. */
export function addShapeSnapping(
  host: ToolHost,
  freehandTool: Tool,
  options: ShapeSnappingOptions,
): Tool {
  return {
    startGesture(firstSample, pointerType) {
      const freehandGesture = freehandTool.startGesture(firstSample, pointerType);
      if (!freehandGesture) return null;
      const screenScale = getScreenScale(host.getLayerViewport());
      const samples = [firstSample];
      let shapeGesture: ToolGesture | null = null;
      let restPoint: Point = firstSample;
      let hasEnded = false;
      let holdTimer: ReturnType<typeof setTimeout> | undefined;

      const snapToShape = (holdPoint: Point): void => {
        // Input that arrived before the timeout can have been waiting in the gesture queue.
        if (hasEnded || restPoint !== holdPoint) return;
        const isLongEnough = computePolylineLength(samples) * screenScale >= MIN_STROKE_LENGTH_PT;
        const shape = isLongEnough ? recognizeShape(samples) : null;
        if (!shape) return;
        freehandGesture.cancel();
        shapeGesture = startShapeGesture(host, options.getSettings(), shape, samples, pointerType);
        options.onShapeChange(shape.kind);
      };

      const endGesture = (method: "finish" | "cancel"): void => {
        hasEnded = true;
        clearTimeout(holdTimer);
        if (shapeGesture) options.onShapeChange(null);
        (shapeGesture ?? freehandGesture)[method]();
      };

      return {
        addSamples(newSamples) {
          if (shapeGesture) return shapeGesture.addSamples(newSamples);
          freehandGesture.addSamples(newSamples);
          samples.push(...newSamples);
          const pointer = samples[samples.length - 1];
          if (computeDistance(pointer, restPoint) * screenScale <= HOLD_TOLERANCE_PT) return;
          restPoint = pointer;
          clearTimeout(holdTimer);
          holdTimer = setTimeout(
            () => host.gestureQueue.addAction(() => snapToShape(pointer)),
            SHAPE_HOLD_DURATION_MS,
          );
        },
        finish: () => endGesture("finish"),
        cancel: () => endGesture("cancel"),
      };
    },
  };
}
