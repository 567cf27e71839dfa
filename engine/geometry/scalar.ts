export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minValue: number, maxValue: number): number {
  "worklet";
  return Math.min(maxValue, Math.max(minValue, value));
}

export function interpolateLinear(startValue: number, endValue: number, fraction: number): number {
  return startValue + (endValue - startValue) * fraction;
}

/** Returns the equivalent angle in the range −π to π. */
export function normalizeAngle(angleRad: number): number {
  return angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));
}

/** Returns the nearest multiple of `stepRad` if it is within `toleranceRad`, or else `angleRad`. */
export function snapAngle(angleRad: number, stepRad: number, toleranceRad: number): number {
  const snappedRad = Math.round(angleRad / stepRad) * stepRad;
  return Math.abs(snappedRad - angleRad) <= toleranceRad ? snappedRad : angleRad;
}
