import { computePointBounds, getBoundsSize } from "@/engine/geometry/bounds";
import { computeDistance, type Point } from "@/engine/geometry/point";
import {
  computeDistanceToPolyline,
  computePolylineLength,
  resamplePolyline,
} from "@/engine/geometry/polyline";

import { fitArc, fitEllipse } from "./fit-curves";
import { fitPolygon, fitPolyline } from "./fit-polygons";
import type { Shape } from "./shape";

const SAMPLE_COUNT = 128;
const ERROR_SAMPLE_STRIDE = 3;
const MAX_EDGE_COUNT = 10;
/** The part of a stroke before which it cannot have returned to its start. */
const MIN_LOOP_FRACTION = 0.7;
/** Corners fit any curve closely, so they win only with an error this many times smaller. */
const CORNER_ERROR_WEIGHTS = { open: 2.5, closed: 1.3 };

// Distances, as fractions of the diagonal of the stroke's bounds.
const MAX_CLOSING_GAP = 0.16;
const CORNER_TOLERANCE = 0.05;
const MAX_MEAN_ERROR = 0.02;

/** Returns the loop that `points` form, without any overshoot, or null if they stay open. */
function findLoop(points: readonly Point[], maxGap: number): readonly Point[] | null {
  const startIndex = Math.floor(points.length * MIN_LOOP_FRACTION);
  const gaps = points.slice(startIndex).map((point) => computeDistance(point, points[0]));
  const minGap = Math.min(...gaps);
  return minGap <= maxGap ? points.slice(0, startIndex + gaps.indexOf(minGap) + 1) : null;
}

function computeMeanError(shape: Shape, points: readonly Point[]): number {
  const samples = points.filter((_, index) => index % ERROR_SAMPLE_STRIDE === 0);
  const totalError = samples.reduce(
    (total, point) => total + computeDistanceToPolyline(shape.points, point),
    0,
  );
  // A degenerate fit, such as an ellipse with no area, has NaN coordinates.
  return Number.isNaN(totalError) ? Infinity : totalError / samples.length;
}

/** Returns the geometric shape that a freehand stroke resembles, or null if there is none. */
export function recognizeShape(strokePoints: readonly Point[]): Shape | null {
  const { width, height } = getBoundsSize(computePointBounds(strokePoints));
  const diagonal = Math.hypot(width, height);
  if (diagonal === 0) return null;
  const evenPoints = resamplePolyline(
    strokePoints,
    computePolylineLength(strokePoints) / SAMPLE_COUNT,
  );
  const loop = findLoop(evenPoints, diagonal * MAX_CLOSING_GAP);
  const points = loop ?? evenPoints;

  const cornered = (loop ? fitPolygon : fitPolyline)(points, diagonal * CORNER_TOLERANCE);
  if (cornered.kind === "line") return cornered;
  const curved = (loop ? fitEllipse : fitArc)(points);
  const corneredError =
    cornered.points.length > MAX_EDGE_COUNT + 1 ? Infinity : computeMeanError(cornered, points);
  const curvedError = computeMeanError(curved, points);
  if (Math.min(corneredError, curvedError) > diagonal * MAX_MEAN_ERROR) return null;
  return corneredError * CORNER_ERROR_WEIGHTS[loop ? "closed" : "open"] < curvedError
    ? cornered
    : curved;
}
