import { getBoundsCorners } from "@/engine/geometry/bounds";
import {
  appendCenteredMatrix,
  applyAroundPivot,
  type BoxTransform,
  getBoxBounds,
  getBoxCenter,
  getBoxCorners,
  getBoxPoint,
  getPointInBounds,
  listWarpedGridPoints,
  moveBoxCorner,
  moveWarpPoint,
} from "@/engine/geometry/box-transform";
import {
  composeMatrices,
  createRotation,
  createScaling,
  invertMatrix,
  transformPoint,
} from "@/engine/geometry/matrix";
import { computeDirectionRad, offsetPoint, type Point } from "@/engine/geometry/point";
import { snapAngle } from "@/engine/geometry/scalar";
import { WARP_GRID_SIZE } from "@/engine/geometry/warp-mesh";

const ROTATION_HANDLE_OFFSET_PT = 40;
const SNAP_STEP_RAD = Math.PI / 12;
const SNAP_INDEX_EPSILON = 1e-6;
const SNAP_TOLERANCE_RAD = Math.PI / 72;
const MIN_SCALE_FACTOR = 0.002;

const CORNER_FRACTIONS = getBoundsCorners({ minX: 0, minY: 0, maxX: 1, maxY: 1 });
export const TOP_EDGE_FRACTIONS: Point = { x: 0.5, y: 0 };
const EDGE_FRACTIONS = [TOP_EDGE_FRACTIONS, { x: 1, y: 0.5 }, { x: 0.5, y: 1 }, { x: 0, y: 0.5 }];

export type TransformMode = "uniform" | "free" | "distort" | "warp";

export interface TransformHandle {
  readonly kind: "scale" | "rotate" | "point";
  /** In canvas coordinates. */
  readonly position: Point;
  /** Returns the result of dragging the handle to `canvasPoint`, which may be invalid. */
  dragTo(canvasPoint: Point): BoxTransform;
}

/** Keeps the sign, so that dragging past the opposite side flips the content. */
function limitScaleFactor(factor: number): number {
  return factor < 0 ? Math.min(factor, -MIN_SCALE_FACTOR) : Math.max(factor, MIN_SCALE_FACTOR);
}

/** The point opposite `fractions` stays fixed. */
function createScaleHandle(
  transform: BoxTransform,
  fractions: Point,
  isUniform: boolean,
): TransformHandle {
  const bounds = getBoxBounds(transform);
  const anchor = getPointInBounds(bounds, { x: 1 - fractions.x, y: 1 - fractions.y });
  const start = getPointInBounds(bounds, fractions);
  const span = { x: start.x - anchor.x, y: start.y - anchor.y };

  function computeFactors(offset: Point): Point {
    if (!isUniform)
      return { x: span.x === 0 ? 1 : offset.x / span.x, y: span.y === 0 ? 1 : offset.y / span.y };
    const factor = (offset.x * span.x + offset.y * span.y) / (span.x ** 2 + span.y ** 2);
    return { x: factor, y: factor };
  }

  return {
    kind: "scale",
    position: getBoxPoint(transform, fractions),
    dragTo(canvasPoint) {
      const end = transformPoint(invertMatrix(transform.matrix), canvasPoint);
      const factors = computeFactors({ x: end.x - anchor.x, y: end.y - anchor.y });
      const scaling = createScaling(limitScaleFactor(factors.x), limitScaleFactor(factors.y));
      return {
        ...transform,
        matrix: composeMatrices(applyAroundPivot(scaling, anchor), transform.matrix),
      };
    },
  };
}

/** Returns the clockwise rotation of the box, which is 0 while its top edge is above its center. */
export function getBoxRotationRad(transform: BoxTransform): number {
  return (
    computeDirectionRad(getBoxCenter(transform), getBoxPoint(transform, TOP_EDGE_FRACTIONS)) +
    Math.PI / 2
  );
}

/** Returns the rotation as a whole number of snap steps, or null if it is between two steps. */
export function getRotationSnapIndex(transform: BoxTransform): number | null {
  const stepCount = getBoxRotationRad(transform) / SNAP_STEP_RAD;
  const snapIndex = Math.round(stepCount);
  return Math.abs(stepCount - snapIndex) < SNAP_INDEX_EPSILON ? snapIndex : null;
}

function createRotationHandle(transform: BoxTransform, screenScale: number): TransformHandle {
  const center = getBoxCenter(transform);
  const topPoint = getBoxPoint(transform, TOP_EDGE_FRACTIONS);
  const startRad = computeDirectionRad(center, topPoint);
  return {
    kind: "rotate",
    position: offsetPoint(topPoint, startRad, ROTATION_HANDLE_OFFSET_PT / screenScale),
    dragTo(canvasPoint) {
      const endRad = snapAngle(
        computeDirectionRad(center, canvasPoint),
        SNAP_STEP_RAD,
        SNAP_TOLERANCE_RAD,
      );
      return appendCenteredMatrix(transform, createRotation(endRad - startRad));
    },
  };
}

/** `screenScale` is screen points per canvas pixel. */
export function listTransformHandles(
  transform: BoxTransform,
  mode: TransformMode,
  screenScale: number,
): TransformHandle[] {
  switch (mode) {
    case "uniform":
      return [
        ...CORNER_FRACTIONS.map((fractions) => createScaleHandle(transform, fractions, true)),
        createRotationHandle(transform, screenScale),
      ];
    case "free":
      return [
        ...[...CORNER_FRACTIONS, ...EDGE_FRACTIONS].map((fractions) =>
          createScaleHandle(transform, fractions, false),
        ),
        createRotationHandle(transform, screenScale),
      ];
    case "distort":
      return getBoxCorners(transform).map((position, index) => ({
        kind: "point",
        position,
        dragTo: (canvasPoint) => moveBoxCorner(transform, index, canvasPoint),
      }));
    case "warp":
      return listWarpedGridPoints(transform, WARP_GRID_SIZE).map((point, index) => ({
        kind: "point",
        position: transformPoint(transform.matrix, point),
        dragTo: (canvasPoint) => moveWarpPoint(transform, index, canvasPoint),
      }));
  }
}
