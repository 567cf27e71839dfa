import type { Point } from "./point";
import { clamp } from "./scalar";

// Control points have coordinates from 0 to 1, in strictly ascending x order.

const MIN_POINT_SPACING = 0.02;
const MAX_POINT_COUNT = 16;

/** Returns `points` with `point` added, or null if there is no room for it. */
export function insertControlPoint(points: readonly Point[], point: Point): Point[] | null {
  const isTooClose = points.some(({ x }) => Math.abs(x - point.x) < MIN_POINT_SPACING);
  if (isTooClose || points.length >= MAX_POINT_COUNT) return null;
  return [...points, point].sort((first, second) => first.x - second.x);
}

/** Moves the point at `pointIndex` as near to `target` as its neighbors allow. */
export function moveControlPoint(
  points: readonly Point[],
  pointIndex: number,
  target: Point,
): Point[] {
  const { x } = points[pointIndex];
  const minX = pointIndex > 0 ? Math.min(x, points[pointIndex - 1].x + MIN_POINT_SPACING) : 0;
  const maxX =
    pointIndex < points.length - 1 ? Math.max(x, points[pointIndex + 1].x - MIN_POINT_SPACING) : 1;
  const movedPoint = { x: clamp(target.x, minX, maxX), y: clamp(target.y, 0, 1) };
  return points.map((point, index) => (index === pointIndex ? movedPoint : point));
}
