import type { Point } from "./point";
import { clamp } from "./scalar";

/** Solves the tridiagonal system of a natural spline, whose end curvatures are 0. */
function computeSecondDerivatives(points: readonly Point[]): number[] {
  const derivatives = points.map(() => 0);
  const factors = points.map(() => 0);
  for (let index = 1; index < points.length - 1; index++) {
    const [previous, current, next] = points.slice(index - 1, index + 2);
    const leftWidth = current.x - previous.x;
    const rightWidth = next.x - current.x;
    const slopeChange = (next.y - current.y) / rightWidth - (current.y - previous.y) / leftWidth;
    const pivot = 2 * (leftWidth + rightWidth) - leftWidth * factors[index - 1];
    factors[index] = rightWidth / pivot;
    derivatives[index] = (6 * slopeChange - leftWidth * derivatives[index - 1]) / pivot;
  }
  for (let index = points.length - 2; index > 0; index--) {
    derivatives[index] -= factors[index] * derivatives[index + 1];
  }
  return derivatives;
}

/**
 * Returns y as a function of x for the natural cubic spline through at least two `points` with
 * strictly ascending x. The function is constant outside their range.
 */
export function createCubicSpline(points: readonly Point[]): (x: number) => number {
  const derivatives = computeSecondDerivatives(points);
  return (x) => {
    const clampedX = clamp(x, points[0].x, points[points.length - 1].x);
    const endIndex = Math.max(
      1,
      points.findIndex((point) => point.x >= clampedX),
    );
    const start = points[endIndex - 1];
    const end = points[endIndex];
    const width = end.x - start.x;
    const endWeight = (clampedX - start.x) / width;
    const startWeight = 1 - endWeight;
    const curvature =
      (startWeight ** 3 - startWeight) * derivatives[endIndex - 1] +
      (endWeight ** 3 - endWeight) * derivatives[endIndex];
    return startWeight * start.y + endWeight * end.y + (curvature * width * width) / 6;
  };
}
