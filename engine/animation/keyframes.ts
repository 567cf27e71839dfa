import { type Color, replaceAlpha, TRANSPARENT } from "@/engine/color/color";
import type { Easing, Keyframe, KeyframeProperty, TrackValues } from "@/engine/drawing/track";
import { interpolateLinear } from "@/engine/geometry/scalar";

/** The values that leave a track as it was drawn. */
export const NEUTRAL_VALUES: TrackValues = {
  x: 0,
  y: 0,
  scale: 1,
  rotation: 0,
  opacity: 1,
  blur: 0,
  tint: TRANSPARENT,
};

/** Keeps the matrix of a track invertible. */
export const MIN_TRACK_SCALE = 0.01;
export const MAX_TRACK_SCALE = 8;

const EASING_FUNCTIONS: Record<Easing, (fraction: number) => number> = {
  linear: (fraction) => fraction,
  in: (fraction) => fraction ** 2,
  out: (fraction) => 1 - (1 - fraction) ** 2,
  inOut: (fraction) => fraction ** 2 * (3 - 2 * fraction),
};

/** A tint with no strength takes the color of the other, so that a fade passes through no third color. */
function interpolateTints(startTint: Color, endTint: Color, fraction: number): Color {
  const start = startTint[3] === 0 ? replaceAlpha(endTint, 0) : startTint;
  const end = endTint[3] === 0 ? replaceAlpha(startTint, 0) : endTint;
  const mixChannel = (index: number): number =>
    interpolateLinear(start[index], end[index], fraction);
  return [mixChannel(0), mixChannel(1), mixChannel(2), mixChannel(3)];
}

/** `keyframes` has one property and at least one entry. */
function interpolateProperty(keyframes: readonly Keyframe[], timeMs: number): Keyframe["value"] {
  const endIndex = keyframes.findIndex((keyframe) => keyframe.timeMs > timeMs);
  if (endIndex === 0) return keyframes[0].value;
  if (endIndex < 0) return keyframes[keyframes.length - 1].value;

  const [start, end] = [keyframes[endIndex - 1], keyframes[endIndex]];
  const fraction = EASING_FUNCTIONS[start.easing](
    (timeMs - start.timeMs) / (end.timeMs - start.timeMs),
  );
  return typeof start.value === "number" || typeof end.value === "number"
    ? interpolateLinear(Number(start.value), Number(end.value), fraction)
    : interpolateTints(start.value, end.value, fraction);
}

export function listKeyedProperties(keyframes: readonly Keyframe[]): KeyframeProperty[] {
  return [...new Set(keyframes.map(({ property }) => property))];
}

export function evaluateKeyframes(keyframes: readonly Keyframe[], timeMs: number): TrackValues {
  const entries = listKeyedProperties(keyframes).map((property) => {
    const ownKeyframes = keyframes.filter((keyframe) => keyframe.property === property);
    return [property, interpolateProperty(ownKeyframes, Math.round(timeMs))];
  });
  return { ...NEUTRAL_VALUES, ...Object.fromEntries(entries) };
}

export function createKeyframes(
  timeMs: number,
  values: Partial<TrackValues>,
  easing: Easing,
): Keyframe[] {
  return Object.entries(values).map(([property, value]) => ({
    timeMs: Math.round(timeMs),
    property: property as KeyframeProperty,
    value,
    easing,
  }));
}

function haveSameSlot(first: Keyframe, second: Keyframe): boolean {
  return first.property === second.property && first.timeMs === second.timeMs;
}

/** Each addition replaces the keyframe with the same property and time. */
export function mergeKeyframes(
  keyframes: readonly Keyframe[],
  additions: readonly Keyframe[],
): Keyframe[] {
  return keyframes
    .filter((keyframe) => !additions.some((addition) => haveSameSlot(addition, keyframe)))
    .concat(additions)
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** The first keyframe of a property also adds a neutral one at time 0, so that the value animates. */
export function setKeyframeValues(
  keyframes: readonly Keyframe[],
  timeMs: number,
  values: Partial<TrackValues>,
): Keyframe[] {
  const additions = createKeyframes(timeMs, values, "inOut").map((addition) => ({
    ...(keyframes.find((keyframe) => haveSameSlot(keyframe, addition)) ?? addition),
    value: addition.value,
  }));
  const keyedProperties = listKeyedProperties(keyframes);
  const initialKeyframes = additions
    .filter(({ property }) => !keyedProperties.includes(property))
    .map((addition) => ({ ...addition, timeMs: 0, value: NEUTRAL_VALUES[addition.property] }));
  return mergeKeyframes([...keyframes, ...initialKeyframes], additions);
}

export function removeKeyframes(
  keyframes: readonly Keyframe[],
  targets: readonly Keyframe[],
): Keyframe[] {
  return keyframes.filter((keyframe) => !targets.includes(keyframe));
}

export function updateKeyframes(
  keyframes: readonly Keyframe[],
  targets: readonly Keyframe[],
  changes: Partial<Pick<Keyframe, "timeMs" | "easing">>,
): Keyframe[] {
  return mergeKeyframes(
    removeKeyframes(keyframes, targets),
    targets.map((target) => ({ ...target, ...changes })),
  );
}
