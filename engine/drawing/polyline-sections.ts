/** Divides a polyline into short sections, so that a search skips most spans of a long stroke. */
import { type Bounds, computePointBounds, expandBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import { CURVE_TOLERANCE_RADII, type Polyline, type ShapePoint } from "./element-shape";

const SPANS_PER_SECTION = 16;
/** The curve that a polyline approximates can lie outside it. */
const REACH_RADII = 1 + CURVE_TOLERANCE_RADII;

/** Consecutive sections share one point. */
export interface PolylineSection {
  readonly points: Polyline;
  /** Contains all paint along `points`. */
  readonly bounds: Bounds;
}

export const getSections = memoizeByIdentity((polyline: Polyline): readonly PolylineSection[] => {
  const sections: PolylineSection[] = [];
  for (let index = 0; index < polyline.length - 1; index += SPANS_PER_SECTION) {
    const points = polyline.slice(index, index + SPANS_PER_SECTION + 1);
    const reachPx = Math.max(...points.map(({ radiusPx }) => radiusPx)) * REACH_RADII;
    sections.push({ points, bounds: expandBounds(computePointBounds(points), reachPx) });
  }
  return sections;
});

/** False if no paint between `start` and `end` can touch `bounds`. */
export function isSpanNear(start: ShapePoint, end: ShapePoint, bounds: Bounds): boolean {
  const reachPx = Math.max(start.radiusPx, end.radiusPx) * REACH_RADII;
  return (
    Math.min(start.x, end.x) - reachPx <= bounds.maxX &&
    Math.max(start.x, end.x) + reachPx >= bounds.minX &&
    Math.min(start.y, end.y) - reachPx <= bounds.maxY &&
    Math.max(start.y, end.y) + reachPx >= bounds.minY
  );
}

export function hasSpanNear({ points }: PolylineSection, bounds: Bounds): boolean {
  return points.some((end, index) => index > 0 && isSpanNear(points[index - 1], end, bounds));
}
