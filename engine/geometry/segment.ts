import { computeDistance, type Point } from "./point";
import { clamp, interpolateLinear } from "./scalar";

/** Where two line segments come closest, as a fraction along each. */
export interface ClosestApproach {
  readonly firstFraction: number;
  readonly secondFraction: number;
  readonly distance: number;
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return {
    x: interpolateLinear(start.x, end.x, fraction),
    y: interpolateLinear(start.y, end.y, fraction),
  };
}

/** Returns the fraction along the segment from `start` to `end` that is nearest to `point`. */
function projectOntoSegment(start: Point, end: Point, point: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return clamp(((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength, 0, 1);
}

/** Either segment may have zero length (Ericson, Real-Time Collision Detection, 5.1.9). */
export function computeClosestApproach(
  firstStart: Point,
  firstEnd: Point,
  secondStart: Point,
  secondEnd: Point,
): ClosestApproach {
  const secondX = secondEnd.x - secondStart.x;
  const secondY = secondEnd.y - secondStart.y;
  const determinant = (firstEnd.x - firstStart.x) * secondY - (firstEnd.y - firstStart.y) * secondX;
  const numerator =
    (secondStart.x - firstStart.x) * secondY - (secondStart.y - firstStart.y) * secondX;
  const crossingFraction = determinant === 0 ? 0 : clamp(numerator / determinant, 0, 1);
  const crossing = interpolatePoints(firstStart, firstEnd, crossingFraction);
  const secondFraction = projectOntoSegment(secondStart, secondEnd, crossing);
  const secondPoint = interpolatePoints(secondStart, secondEnd, secondFraction);
  const firstFraction = projectOntoSegment(firstStart, firstEnd, secondPoint);
  const firstPoint = interpolatePoints(firstStart, firstEnd, firstFraction);
  return { firstFraction, secondFraction, distance: computeDistance(firstPoint, secondPoint) };
}

/** Uses the even-odd rule. Each polygon closes implicitly. */
export function isInsidePolygons(
  polygons: readonly (readonly Point[])[],
  { x, y }: Point,
): boolean {
  let isInside = false;
  for (const polygon of polygons) {
    for (let index = 0; index < polygon.length; index++) {
      const start = polygon[index];
      const end = polygon[(index + 1) % polygon.length];
      if (start.y > y === end.y > y) continue;
      if (x < interpolateLinear(start.x, end.x, (y - start.y) / (end.y - start.y)))
        isInside = !isInside;
    }
  }
  return isInside;
}

export function isClockwise(first: Point, second: Point, third: Point): boolean {
  return (second.x - first.x) * (third.y - first.y) > (second.y - first.y) * (third.x - first.x);
}
