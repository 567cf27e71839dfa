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
  readonly knotIndex: number;
  readonly previousCandidateIndex: number;
  readonly candidateIndex: number;
  /** The peak pressure near the candidate, so that a tap or a pause leaves its widest mark. */
  readonly candidatePressure: number;
}

export const INITIAL_KNOT_CURSOR: KnotCursor = {
  nextIndex: 0,
  knotIndex: 0,
  previousCandidateIndex: 0,
  candidateIndex: 0,
  candidatePressure: 0,
};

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
  // From the last knot to the candidate. A zero chord makes the first candidate a knot.
  let chordX = x[candidateIndex] - x[knotIndex];
  let chordY = y[candidateIndex] - y[knotIndex];
  let pressureChange = pressure[candidateIndex] - pressure[knotIndex];

  for (let index = cursor.nextIndex; index < endIndex; index++) {
    const stepX = x[index] - x[candidateIndex];
    const stepY = y[index] - y[candidateIndex];
    const squaredStep = stepX * stepX + stepY * stepY;
    if (squaredStep < squaredMinSpacing) {
      if (pressure[index] > candidatePressure) candidatePressure = pressure[index];
      continue;
    }
    // The candidate is redundant if the step continues both the direction and the pressure ramp.
    const squaredChord = chordX * chordX + chordY * chordY;
    const advance = chordX * stepX + chordY * stepY;
    const area = chordX * stepY - chordY * stepX;
    const pressureStep = pressure[index] - pressure[candidateIndex];
    const isRedundant =
      advance > 0 &&
      area * area < MAX_DEVIATION_QUANTA * MAX_DEVIATION_QUANTA * squaredChord &&
      squaredChord + 2 * advance + squaredStep <= MAX_SPACING_QUANTA * MAX_SPACING_QUANTA &&
      Math.abs(pressureChange + pressureStep) <= MAX_PRESSURE_CHANGE_QUANTA &&
      Math.abs(pressureStep * squaredChord - pressureChange * advance) <=
        MAX_PRESSURE_DEVIATION_QUANTA * squaredChord;
    if (!isRedundant) {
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
      chordX = chordY = pressureChange = 0;
    }
    chordX += stepX;
    chordY += stepY;
    pressureChange += pressureStep;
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
