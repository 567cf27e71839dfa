import { clamp } from "@/engine/geometry/scalar";

const ACCESSIBILITY_STEP_FRACTION = 0.05;
/** Removes the binary rounding error of a multiple of a decimal `step`. */
const SIGNIFICANT_DIGIT_COUNT = 12;

export interface SliderRange {
  readonly min: number;
  readonly max: number;
  /** Values are multiples of `step`. Without it they are continuous. */
  readonly step?: number;
  /** A value above 1 gives more of the track to low values, as a brush size needs. */
  readonly exponent?: number;
}

/** `fraction` is the position along the track, from 0 to 1. */
export function convertFractionToValue(fraction: number, range: SliderRange): number {
  const { min, max, exponent = 1 } = range;
  return snapValue(min + (max - min) * clamp(fraction, 0, 1) ** exponent, range);
}

export function convertValueToFraction(value: number, range: SliderRange): number {
  const { min, max, exponent = 1 } = range;
  return max > min ? clamp((value - min) / (max - min), 0, 1) ** (1 / exponent) : 0;
}

/** Returns the value after one screen reader increment or decrement, which is at least one step. */
export function adjustValue(value: number, direction: 1 | -1, range: SliderRange): number {
  const fraction = convertValueToFraction(value, range) + direction * ACCESSIBILITY_STEP_FRACTION;
  const adjustedValue = convertFractionToValue(fraction, range);
  if (adjustedValue !== value) return adjustedValue;
  return snapValue(value + direction * (range.step ?? 0), range);
}

function snapValue(value: number, { min, max, step }: SliderRange): number {
  const steppedValue = step ? Math.round(value / step) * step : value;
  return clamp(Number(steppedValue.toPrecision(SIGNIFICANT_DIGIT_COUNT)), min, max);
}
