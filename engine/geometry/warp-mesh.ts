import { type Bounds, getBoundsSize } from "./bounds";
import type { Point } from "./point";

export const WARP_GRID_SIZE = 4;

/** A smooth deformation that moves a regular 4×4 grid over `sourceBounds` to `controlPoints`. */
export interface WarpMesh {
  readonly sourceBounds: Bounds;
  /** 16 points in row-major order. The deformation passes through each of them. */
  readonly controlPoints: readonly Point[];
}

/** Returns the cubic Lagrange basis for nodes at 0, 1/3, 2/3 and 1. */
function computeBasisWeights(fraction: number): number[] {
  const position = fraction * 3;
  return [
    ((position - 1) * (position - 2) * (position - 3)) / -6,
    (position * (position - 2) * (position - 3)) / 2,
    (position * (position - 1) * (position - 3)) / -2,
    (position * (position - 1) * (position - 2)) / 6,
  ];
}

/** Returns the weighted sum of the four `points` that are `stride` apart from `startIndex` on. */
function blendPoints(
  points: readonly Point[],
  startIndex: number,
  stride: number,
  weights: readonly number[],
): Point {
  let x = 0;
  let y = 0;
  for (let index = 0; index < WARP_GRID_SIZE; index++) {
    const point = points[startIndex + index * stride];
    x += point.x * weights[index];
    y += point.y * weights[index];
  }
  return { x, y };
}

/** Returns one row of warped points for each of `yValues`. It is far faster than warping each one. */
export function warpGrid(
  { sourceBounds, controlPoints }: WarpMesh,
  xValues: readonly number[],
  yValues: readonly number[],
): Point[][] {
  const { width, height } = getBoundsSize(sourceBounds);
  const columnWeights = xValues.map((x) => computeBasisWeights((x - sourceBounds.minX) / width));
  return yValues.map((y) => {
    const rowWeights = computeBasisWeights((y - sourceBounds.minY) / height);
    const nodes = rowWeights.map((_, column) =>
      blendPoints(controlPoints, column, WARP_GRID_SIZE, rowWeights),
    );
    return columnWeights.map((weights) => blendPoints(nodes, 0, 1, weights));
  });
}

export function warpPoint({ sourceBounds, controlPoints }: WarpMesh, point: Point): Point {
  const { width, height } = getBoundsSize(sourceBounds);
  const columnWeights = computeBasisWeights((point.x - sourceBounds.minX) / width);
  const rowWeights = computeBasisWeights((point.y - sourceBounds.minY) / height);
  let x = 0;
  let y = 0;
  for (let row = 0; row < WARP_GRID_SIZE; row++) {
    for (let column = 0; column < WARP_GRID_SIZE; column++) {
      const weight = rowWeights[row] * columnWeights[column];
      const controlPoint = controlPoints[row * WARP_GRID_SIZE + column];
      x += controlPoint.x * weight;
      y += controlPoint.y * weight;
    }
  }
  return { x, y };
}
