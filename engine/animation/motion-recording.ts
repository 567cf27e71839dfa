import type { Keyframe, TrackValues } from "@/engine/drawing/track";
import { interpolateLinear } from "@/engine/geometry/scalar";

import { createKeyframes, mergeKeyframes } from "./keyframes";
import { MS_PER_SECOND } from "./timeline";

const MAX_KEYFRAMES_PER_SECOND = 4;
const SCALE_TOLERANCE = 0.02;
const ROTATION_TOLERANCE_RAD = 0.03;

const MOTION_PROPERTIES = ["x", "y", "scale", "rotation"] as const;
type MotionProperty = (typeof MOTION_PROPERTIES)[number];
export type Motion = Pick<TrackValues, MotionProperty>;

export interface MotionSample extends Motion {
  readonly timeMs: number;
}

/** Returns how far `sample` is from the straight move between two others, in tolerances. */
function computeDeviation(
  sample: MotionSample,
  start: MotionSample,
  end: MotionSample,
  tolerances: Motion,
): number {
  const fraction = (sample.timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  const deviations = MOTION_PROPERTIES.map(
    (property) =>
      Math.abs(sample[property] - interpolateLinear(start[property], end[property], fraction)) /
      tolerances[property],
  );
  return Math.max(...deviations);
}

/** Keeps the sample that deviates most, until all are within tolerance or the limit is reached. */
function selectSamples(samples: readonly MotionSample[], tolerances: Motion): MotionSample[] {
  const [first, last] = [samples[0], samples[samples.length - 1]];
  const maxCount =
    2 + Math.floor(((last.timeMs - first.timeMs) / MS_PER_SECOND) * MAX_KEYFRAMES_PER_SECOND);
  const selected = [first, last];

  while (selected.length < maxCount) {
    const candidates = samples
      .filter((sample) => !selected.includes(sample))
      .map((sample) => {
        const index = selected.findIndex(({ timeMs }) => timeMs > sample.timeMs);
        return {
          sample,
          index,
          deviation: computeDeviation(sample, selected[index - 1], selected[index], tolerances),
        };
      })
      .filter(({ deviation }) => deviation > 1)
      .sort((first, second) => second.deviation - first.deviation);
    if (candidates.length === 0) break;
    selected.splice(candidates[0].index, 0, candidates[0].sample);
  }
  return selected;
}

function listChangedProperties(
  samples: readonly MotionSample[],
  tolerances: Motion,
): MotionProperty[] {
  const hasChanged = (property: MotionProperty): boolean =>
    samples.some(
      (sample) => Math.abs(sample[property] - samples[0][property]) > tolerances[property],
    );
  const groups: MotionProperty[][] = [["x", "y"], ["scale"], ["rotation"]];
  return groups.filter((group) => group.some(hasChanged)).flat();
}

/**
 * Reduces `samples`, which have strictly ascending times, to a few keyframes. They replace those of
 * the changed properties within the recorded time. Returns null if no property changed.
 */
export function mergeRecordedMotion(
  keyframes: readonly Keyframe[],
  samples: readonly MotionSample[],
  tolerancePx: number,
): Keyframe[] | null {
  const tolerances = {
    x: tolerancePx,
    y: tolerancePx,
    scale: SCALE_TOLERANCE,
    rotation: ROTATION_TOLERANCE_RAD,
  };
  const properties = new Set<string>(listChangedProperties(samples, tolerances));
  if (properties.size === 0) return null;

  const recorded = selectSamples(samples, tolerances)
    .flatMap(({ timeMs, ...motion }) => createKeyframes(timeMs, motion, "linear"))
    .filter(({ property }) => properties.has(property));
  const isReplaced = ({ property, timeMs }: Keyframe): boolean =>
    properties.has(property) &&
    timeMs >= recorded[0].timeMs &&
    timeMs <= recorded[recorded.length - 1].timeMs;
  return mergeKeyframes(
    keyframes.filter((keyframe) => !isReplaced(keyframe)),
    recorded,
  );
}
