import { computeDistance, type Point } from "@/engine/geometry/point";
import { clamp, interpolateLinear } from "@/engine/geometry/scalar";

import type { Stabilization } from "./brush";
import type { StrokeSample } from "./stroke-data";

const MAX_SMOOTHING_TIME_CONSTANT_MS = 120;
const MAX_TREMOR_AMPLITUDE_PT = 12;
/** Events can arrive in bursts or after a pause, so the interval between them is clamped. */
const MIN_SAMPLE_INTERVAL_MS = 2;
const MAX_SAMPLE_INTERVAL_MS = 50;

export type SampleFilter = (sample: StrokeSample) => StrokeSample;

/** Returns `sample` moved to the end of a taut string from `tip`, or null while it is slack. */
export function pullLazyString(
  tip: Point,
  sample: StrokeSample,
  radiusPx: number,
): StrokeSample | null {
  if (radiusPx === 0) return sample;
  const distancePx = computeDistance(tip, sample);
  if (distancePx <= radiusPx) return null;
  const fraction = 1 - radiusPx / distancePx;
  return {
    ...sample,
    x: interpolateLinear(tip.x, sample.x, fraction),
    y: interpolateLinear(tip.y, sample.y, fraction),
  };
}

/**
 * Returns a low-pass filter. `smoothing` averages over time, which rounds fast curves.
 * `motionFilter` damps only movements as small as a tremor, at any speed.
 */
export function createSmoothingFilter(
  { smoothing, motionFilter }: Stabilization,
  screenScale: number,
): SampleFilter {
  const timeConstantMs = smoothing ** 1.5 * MAX_SMOOTHING_TIME_CONSTANT_MS;
  const tremorAmplitudePx = (motionFilter * MAX_TREMOR_AMPLITUDE_PT) / screenScale;
  let output: StrokeSample | null = null;

  return (sample) => {
    const previous = output ?? sample;
    const elapsedMs = sample.timeMs - previous.timeMs;
    const intervalMs = clamp(elapsedMs, MIN_SAMPLE_INTERVAL_MS, MAX_SAMPLE_INTERVAL_MS);
    const smoothingGain = 1 - Math.exp(-intervalMs / timeConstantMs);
    const distancePx = computeDistance(previous, sample);
    const motionGain = distancePx > 0 ? distancePx / Math.hypot(distancePx, tremorAmplitudePx) : 1;
    output = {
      ...sample,
      x: interpolateLinear(previous.x, sample.x, smoothingGain * motionGain),
      y: interpolateLinear(previous.y, sample.y, smoothingGain * motionGain),
      pressure: interpolateLinear(previous.pressure, sample.pressure, smoothingGain),
    };
    return output;
  };
}
