import {
  composeMatrices,
  createRotation,
  createTranslation,
  transformPoint,
} from "@/engine/geometry/matrix";
import {
  computeDirectionRad,
  computeDistance,
  computeMidpoint,
  offsetPoint,
  type Point,
} from "@/engine/geometry/point";
import { computeSignedArea } from "@/engine/geometry/polyline";
import { normalizeAngle } from "@/engine/geometry/scalar";

import { CURVE_SEGMENT_COUNT, EQUAL_SIDES_RATIO, type Shape, snapToAxis } from "./shape";

const CURVE_FRACTIONS = Array.from(
  { length: CURVE_SEGMENT_COUNT + 1 },
  (_, index) => index / CURVE_SEGMENT_COUNT,
);

interface AreaMoments {
  readonly centroid: Point;
  readonly varianceX: number;
  readonly varianceY: number;
  readonly covariance: number;
}

/** Returns the circular arc between the ends of `points` that follows their middle half. */
export function fitArc(points: readonly Point[]): Shape {
  const start = points[0];
  const end = points[points.length - 1];
  // By the inscribed angle theorem, a path via any point of the arc turns by half of the sweep.
  const turnsRad = points
    .slice(points.length / 4, (3 * points.length) / 4)
    .map((point) =>
      normalizeAngle(computeDirectionRad(point, end) - computeDirectionRad(start, point)),
    );
  const halfSweepRad = turnsRad.reduce((total, turnRad) => total + turnRad) / turnsRad.length;
  const center = offsetPoint(
    computeMidpoint(start, end),
    computeDirectionRad(start, end) + Math.PI / 2,
    computeDistance(start, end) / 2 / Math.tan(halfSweepRad),
  );
  const startRad = computeDirectionRad(center, start);
  const radius = computeDistance(center, start);
  return {
    kind: "arc",
    points: CURVE_FRACTIONS.map((fraction) =>
      offsetPoint(center, startRad + 2 * halfSweepRad * fraction, radius),
    ),
  };
}

/** Integrates over the area of `polygon` by Green's theorem. */
function computeAreaMoments(polygon: readonly Point[]): AreaMoments {
  const area = computeSignedArea(polygon);

  function computeMean(getTerm: (start: Point, end: Point) => number): number {
    return polygon.reduce((mean, start, index) => {
      const end = polygon[(index + 1) % polygon.length];
      return mean + (getTerm(start, end) * (start.x * end.y - end.x * start.y)) / area;
    }, 0);
  }

  const x = computeMean((start, end) => (start.x + end.x) / 6);
  const y = computeMean((start, end) => (start.y + end.y) / 6);
  return {
    centroid: { x, y },
    varianceX:
      computeMean((start, end) => (start.x ** 2 + start.x * end.x + end.x ** 2) / 12) - x * x,
    varianceY:
      computeMean((start, end) => (start.y ** 2 + start.y * end.y + end.y ** 2) / 12) - y * y,
    covariance:
      computeMean(
        (start, end) => (start.x * (2 * start.y + end.y) + end.x * (start.y + 2 * end.y)) / 24,
      ) -
      x * y,
  };
}

/** Returns the ellipse that has the same centroid and second moments as `polygon`. */
export function fitEllipse(polygon: readonly Point[]): Shape {
  const { centroid, varianceX, varianceY, covariance } = computeAreaMoments(polygon);
  const meanVariance = (varianceX + varianceY) / 2;
  const varianceSpread = Math.hypot((varianceX - varianceY) / 2, covariance);
  const isCircle =
    meanVariance + varianceSpread < (meanVariance - varianceSpread) * EQUAL_SIDES_RATIO ** 2;
  const majorRadius = 2 * Math.sqrt(isCircle ? meanVariance : meanVariance + varianceSpread);
  const minorRadius = 2 * Math.sqrt(isCircle ? meanVariance : meanVariance - varianceSpread);
  const matrix = composeMatrices(
    createRotation(snapToAxis(Math.atan2(2 * covariance, varianceX - varianceY) / 2)),
    createTranslation(centroid.x, centroid.y),
  );
  const points = CURVE_FRACTIONS.slice(1).map((fraction) =>
    transformPoint(matrix, {
      x: majorRadius * Math.sin(2 * Math.PI * fraction),
      y: -minorRadius * Math.cos(2 * Math.PI * fraction),
    }),
  );
  return { kind: isCircle ? "circle" : "ellipse", points: [...points, points[0]] };
}
