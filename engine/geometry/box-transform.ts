import { type Bounds, computePointBounds, getBoundsCenter, getBoundsCorners } from "./bounds";
import {
  composeMatrices,
  createTranslation,
  IDENTITY_MATRIX,
  invertMatrix,
  type Matrix,
  transformPoint,
} from "./matrix";
import { computeDistance, type Point } from "./point";
import { computeQuadMatrix, isConvexQuad, type Quad } from "./quad";
import { interpolateLinear } from "./scalar";
import { warpBounds } from "./warp-bounds";
import { WARP_GRID_SIZE, type WarpMesh, warpGrid, warpPoint } from "./warp-mesh";

const MIN_EDGE_LENGTH_PX = 1e-3;

/** An edit of the content of a rectangle: first a warp in source coordinates, then a matrix. */
export interface BoxTransform {
  readonly sourceBounds: Bounds;
  readonly mesh: WarpMesh | null;
  readonly matrix: Matrix;
}

export function createBoxTransform(sourceBounds: Bounds): BoxTransform {
  return { sourceBounds, mesh: null, matrix: IDENTITY_MATRIX };
}

/** The coordinates of `fractions` run from 0 to 1 across `bounds`. */
export function getPointInBounds(bounds: Bounds, fractions: Point): Point {
  return {
    x: interpolateLinear(bounds.minX, bounds.maxX, fractions.x),
    y: interpolateLinear(bounds.minY, bounds.maxY, fractions.y),
  };
}

/** Returns `count` evenly spaced numbers from 0 to 1. */
export function createFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}

/** Returns the matrix that applies `matrix` with `pivot` as its origin. */
export function applyAroundPivot(matrix: Matrix, pivot: Point): Matrix {
  return composeMatrices(
    createTranslation(-pivot.x, -pivot.y),
    matrix,
    createTranslation(pivot.x, pivot.y),
  );
}

/** Returns the rectangle that the box handles surround, before `transform.matrix`. */
export function getBoxBounds({ sourceBounds, mesh }: BoxTransform): Bounds {
  return mesh ? computePointBounds(mesh.controlPoints) : sourceBounds;
}

/** Returns the canvas position of the point at `fractions` of the box. */
export function getBoxPoint(transform: BoxTransform, fractions: Point): Point {
  return transformPoint(transform.matrix, getPointInBounds(getBoxBounds(transform), fractions));
}

export function getBoxCenter(transform: BoxTransform): Point {
  return transformPoint(transform.matrix, getBoundsCenter(getBoxBounds(transform)));
}

function transformCorners(matrix: Matrix, bounds: Bounds): Quad {
  return getBoundsCorners(bounds).map((corner) => transformPoint(matrix, corner));
}

export function getBoxCorners(transform: BoxTransform): Quad {
  return transformCorners(transform.matrix, getBoxBounds(transform));
}

/** Returns where the warp alone moves the point at `fractions` of the source rectangle. */
export function getWarpedPoint({ sourceBounds, mesh }: BoxTransform, fractions: Point): Point {
  const sourcePoint = getPointInBounds(sourceBounds, fractions);
  return mesh ? warpPoint(mesh, sourcePoint) : sourcePoint;
}

/** Like `getWarpedPoint` for each point of a regular grid, in row-major order. */
export function listWarpedGridPoints(
  { sourceBounds, mesh }: BoxTransform,
  sidePointCount: number,
): Point[] {
  const { minX, minY, maxX, maxY } = sourceBounds;
  const fractions = createFractions(sidePointCount);
  const xValues = fractions.map((fraction) => interpolateLinear(minX, maxX, fraction));
  const yValues = fractions.map((fraction) => interpolateLinear(minY, maxY, fraction));
  return mesh
    ? warpGrid(mesh, xValues, yValues).flat()
    : yValues.flatMap((y) => xValues.map((x) => ({ x, y })));
}

/** Returns false if `transform` would collapse `contentBounds` or fold them over the horizon. */
export function isValidTransform({ mesh, matrix }: BoxTransform, contentBounds: Bounds): boolean {
  const corners = transformCorners(matrix, mesh ? warpBounds(mesh, contentBounds) : contentBounds);
  const hasShortEdge = corners.some(
    (corner, index) =>
      computeDistance(corner, corners[(index + 1) % corners.length]) < MIN_EDGE_LENGTH_PX,
  );
  return isConvexQuad(corners) && !hasShortEdge;
}

/** `matrix` is in canvas coordinates. */
export function appendMatrix(transform: BoxTransform, matrix: Matrix): BoxTransform {
  return { ...transform, matrix: composeMatrices(transform.matrix, matrix) };
}

export function appendCenteredMatrix(transform: BoxTransform, matrix: Matrix): BoxTransform {
  return appendMatrix(transform, applyAroundPivot(matrix, getBoxCenter(transform)));
}

export function moveBoxCorner(
  transform: BoxTransform,
  cornerIndex: number,
  canvasPoint: Point,
): BoxTransform {
  const corners = getBoxCorners(transform).map((corner, index) =>
    index === cornerIndex ? canvasPoint : corner,
  );
  return { ...transform, matrix: computeQuadMatrix(getBoxBounds(transform), corners) };
}

export function moveWarpPoint(
  transform: BoxTransform,
  pointIndex: number,
  canvasPoint: Point,
): BoxTransform {
  const controlPoints = listWarpedGridPoints(transform, WARP_GRID_SIZE);
  controlPoints[pointIndex] = transformPoint(invertMatrix(transform.matrix), canvasPoint);
  return { ...transform, mesh: { sourceBounds: transform.sourceBounds, controlPoints } };
}
