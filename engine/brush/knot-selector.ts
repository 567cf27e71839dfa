import { getQuantumPx, QUANTA_PER_SCREEN_POINT, type QuantizedPoints } from "./quantized-points";

const MIN_SPACING_QUANTA = 2.5 * QUANTA_PER_SCREEN_POINT;
const MAX_SPACING_QUANTA = 36 * QUANTA_PER_SCREEN_POINT;
const MAX_DEVIATION_QUANTA = 0.75 * QUANTA_PER_SCREEN_POINT;
/** The error of a digitizer that reports whole screen points. */
const MAX_JITTER_QUANTA = 0.5 * QUANTA_PER_SCREEN_POINT;
const MAX_PRESSURE_CHANGE_QUANTA = 96;
const MAX_PRESSURE_DEVIATION_QUANTA = 6;

/** A point that the centerline passes through, in the units of `QuantizedPoints`. */
export interface Knot {
  readonly x: number;
  readonly y: number;
  readonly pressure: number;
  readonly pointIndex: number;
}

/** The progress of `selectKnots`. The candidate is the latest point that may become a knot. */
export interface KnotCursor {
  readonly nextIndex: number;
  /** −1 before the first knot. */
  readonly knotIndex: number;
  readonly previousCandidateIndex: number;
  readonly candidateIndex: number;
  /** The peak pressure near the candidate, so that a tap or a pause leaves its widest mark. */
  readonly candidatePressure: number;
}

export const INITIAL_KNOT_CURSOR: KnotCursor = {
  nextIndex: 0,
  knotIndex: -1,
  previousCandidateIndex: 0,
  candidateIndex: 0,
  candidatePressure: 0,
};

/** True if the point at `index` continues both the direction and the pressure ramp. */
function isCandidateRedundant(
  { x, y, pressure }: QuantizedPoints,
  knotIndex: number,
  candidateIndex: number,
  index: number,
): boolean {
  const reachX = x[index] - x[knotIndex];
  const reachY = y[index] - y[knotIndex];
  if (reachX * reachX + reachY * reachY > MAX_SPACING_QUANTA * MAX_SPACING_QUANTA) return false;
  const pressureChange = pressure[index] - pressure[knotIndex];
  if (Math.abs(pressureChange) > MAX_PRESSURE_CHANGE_QUANTA) return false;
  const chordX = x[candidateIndex] - x[knotIndex];
  const chordY = y[candidateIndex] - y[knotIndex];
  const squaredChord = chordX * chordX + chordY * chordY;
  const extension = (chordX * reachX + chordY * reachY) / squaredChord;
  if (extension <= 1) return false;
  const predictedChange = (pressure[candidateIndex] - pressure[knotIndex]) * extension;
  if (Math.abs(pressureChange - predictedChange) > MAX_PRESSURE_DEVIATION_QUANTA) return false;
  const area = chordX * reachY - chordY * reachX;
  return area * area < MAX_DEVIATION_QUANTA * MAX_DEVIATION_QUANTA * squaredChord;
}

/** Moves the point at `pointIndex` toward the line through its neighbors, by at most the jitter. */
function createSmoothedKnot(
  { x, y }: QuantizedPoints,
  beforeIndex: number,
  pointIndex: number,
  afterIndex: number,
  pressure: number,
): Knot {
  const chordX = x[afterIndex] - x[beforeIndex];
  const chordY = y[afterIndex] - y[beforeIndex];
  const chordLength = Math.sqrt(chordX * chordX + chordY * chordY) || 1;
  const area =
    chordX * (y[pointIndex] - y[beforeIndex]) - chordY * (x[pointIndex] - x[beforeIndex]);
  const offset = area / (2 * chordLength);
  const shift = Math.max(-MAX_JITTER_QUANTA, Math.min(MAX_JITTER_QUANTA, offset)) / chordLength;
  return {
    x: x[pointIndex] + chordY * shift,
    y: y[pointIndex] - chordX * shift,
    pressure,
    pointIndex,
  };
}

/**
 * Reduces the points from `cursor` up to `endIndex` (exclusive) to the knots that define their
 * shape. The result does not depend on how the points are divided between calls.
 */
export function selectKnots(
  points: QuantizedPoints,
  cursor: KnotCursor,
  endIndex: number,
  minSpacingPx: number,
): { knots: Knot[]; cursor: KnotCursor } {
  const { x, y, pressure } = points;
  const minSpacing = Math.max(MIN_SPACING_QUANTA, Math.round(minSpacingPx / getQuantumPx(points)));
  const squaredMinSpacing = minSpacing * minSpacing;
  const knots: Knot[] = [];
  let { knotIndex, previousCandidateIndex, candidateIndex, candidatePressure } = cursor;

  for (let index = cursor.nextIndex; index < endIndex; index++) {
    const stepX = x[index] - x[candidateIndex];
    const stepY = y[index] - y[candidateIndex];
    if (stepX * stepX + stepY * stepY < squaredMinSpacing) {
      if (pressure[index] > candidatePressure) candidatePressure = pressure[index];
      continue;
    }
    if (knotIndex < 0 || !isCandidateRedundant(points, knotIndex, candidateIndex, index)) {
      knots.push(
        createSmoothedKnot(
          points,
          previousCandidateIndex,
          candidateIndex,
          index,
          candidatePressure,
        ),
      );
      knotIndex = candidateIndex;
    }
    previousCandidateIndex = candidateIndex;
    candidateIndex = index;
    candidatePressure = pressure[index];
  }

  return {
    knots,
    cursor: {
      nextIndex: endIndex,
      knotIndex,
      previousCandidateIndex,
      candidateIndex,
      candidatePressure,
    },
  };
}

/** Like `selectKnots`, for exact points that need no smoothing. */
export function selectEveryPoint(
  { x, y, pressure }: QuantizedPoints,
  cursor: KnotCursor,
  endIndex: number,
): { knots: Knot[]; cursor: KnotCursor } {
  const knots: Knot[] = [];
  for (let index = cursor.nextIndex; index < endIndex; index++) {
    knots.push({ x: x[index], y: y[index], pressure: pressure[index], pointIndex: index });
  }
  return {
    knots,
    cursor: { ...cursor, nextIndex: endIndex, candidatePressure: pressure[endIndex - 1] },
  };
}

/** Returns the knot that ends the stroke if no point follows those that `cursor` has passed. */
export function createEndKnot({ x, y }: QuantizedPoints, cursor: KnotCursor): Knot {
  const pointIndex = cursor.nextIndex - 1;
  return { x: x[pointIndex], y: y[pointIndex], pressure: cursor.candidatePressure, pointIndex };
}
