import type { Bounds } from "./bounds";
import { interpolateLinear } from "./scalar";
import { type WarpMesh, warpGrid } from "./warp-mesh";

const NODE_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** Converts the values of a cubic at `NODE_FRACTIONS` to its Bézier coefficients. */
function convertToBezier(values: readonly number[]): number[] {
  return [
    values[0],
    (-5 * values[0] + 18 * values[1] - 9 * values[2] + 2 * values[3]) / 6,
    (2 * values[0] - 9 * values[1] + 18 * values[2] - 5 * values[3]) / 6,
    values[3],
  ];
}

function computePatchCoefficients(valueRows: readonly number[][]): number[] {
  const rows = valueRows.map(convertToBezier);
  return rows.flatMap((_, columnIndex) => convertToBezier(rows.map((row) => row[columnIndex])));
}

/**
 * Returns bounds that contain every warped point of `bounds`. The warped rectangle is a bicubic
 * patch, which lies inside the convex hull of its Bézier control points.
 */
export function warpBounds(mesh: WarpMesh, bounds: Bounds): Bounds {
  const pointRows = warpGrid(
    mesh,
    NODE_FRACTIONS.map((fraction) => interpolateLinear(bounds.minX, bounds.maxX, fraction)),
    NODE_FRACTIONS.map((fraction) => interpolateLinear(bounds.minY, bounds.maxY, fraction)),
  );
  const xValues = computePatchCoefficients(pointRows.map((row) => row.map((point) => point.x)));
  const yValues = computePatchCoefficients(pointRows.map((row) => row.map((point) => point.y)));
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}
