import { clamp } from "@/engine/geometry/scalar";

/** Returns the slope between two secants that keeps a cubic monotone (Fritsch and Butland, 1984). */
export function computeMonotoneSlope(slopeBefore: number, slopeAfter: number): number {
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function computeCurveSlope(curve: readonly number[], index: number): number {
  if (index === 0) return curve[1] - curve[0];
  const slopeBefore = curve[index] - curve[index - 1];
  if (index === curve.length - 1) return slopeBefore;
  return computeMonotoneSlope(slopeBefore, curve[index + 1] - curve[index]);
}

/** Interpolates `curve`, whose values lie at evenly spaced inputs from 0 to 1, without overshoot. */
export function evaluateResponseCurve(curve: readonly number[], input: number): number {
  const position = clamp(input, 0, 1) * (curve.length - 1);
  const index = Math.min(Math.floor(position), curve.length - 2);
  const fraction = position - index;
  const rise = curve[index + 1] - curve[index];
  const startExcess = computeCurveSlope(curve, index) - rise;
  const endExcess = computeCurveSlope(curve, index + 1) - rise;
  const bend = fraction * (1 - fraction) * (startExcess * (1 - fraction) - endExcess * fraction);
  return curve[index] + rise * fraction + bend;
}

export const RESPONSE_TABLE_MAX_INDEX = 255;

const responseTables = new WeakMap<readonly number[], readonly number[]>();

/** Returns the output of `curve` for each quantized input from 0 to `RESPONSE_TABLE_MAX_INDEX`. */
export function getResponseTable(curve: readonly number[]): readonly number[] {
  let table = responseTables.get(curve);
  if (!table) {
    table = Array.from({ length: RESPONSE_TABLE_MAX_INDEX + 1 }, (_, index) =>
      evaluateResponseCurve(curve, index / RESPONSE_TABLE_MAX_INDEX),
    );
    responseTables.set(curve, table);
  }
  return table;
}
