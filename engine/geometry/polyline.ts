import { computeDistance, type Point } from "./point";
import { computeClosestApproach, interpolatePoints } from "./segment";

export function computePolylineLength(points: readonly Point[]): number {
  return points
    .slice(1)
    .reduce((length, point, index) => length + computeDistance(points[index], point), 0);
}

export function computeDistanceToPolyline(points: readonly Point[], point: Point): number {
  return points
    .slice(1)
    .reduce(
      (distance, end, index) =>
        Math.min(distance, computeClosestApproach(points[index], end, point, point).distance),
      Infinity,
    );
}

/** Returns points at multiples of `spacing` along `points`, and then its last point. */
export function resamplePolyline(points: readonly Point[], spacing: number): Point[] {
  const resampled: Point[] = [];
  let nextDistance = 0;
  points.slice(1).forEach((end, index) => {
    const length = computeDistance(points[index], end);
    for (; nextDistance < length; nextDistance += spacing) {
      resampled.push(interpolatePoints(points[index], end, nextDistance / length));
    }
    nextDistance -= length;
  });
  return [...resampled, points[points.length - 1]];
}

/** The polygon closes implicitly. The area is positive if it runs clockwise on screen. */
export function computeSignedArea(polygon: readonly Point[]): number {
  return polygon.reduce((area, start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return area + (start.x * end.y - end.x * start.y) / 2;
  }, 0);
}
