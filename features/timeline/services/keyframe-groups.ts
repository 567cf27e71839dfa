import { formatPixels, formatRadiansAsDegrees } from "@/components/format-text";
import type { SelectOption } from "@/components/select-option";
import type { SliderProps } from "@/components/use-slider";
import { MAX_TRACK_SCALE, MIN_TRACK_SCALE } from "@/engine/animation/keyframes";
import type { Easing, Keyframe, KeyframeProperty } from "@/engine/drawing/track";
import type { Size } from "@/engine/geometry/point";
import { RADIANS_PER_DEGREE } from "@/engine/geometry/scalar";

const MAX_BLUR_PX = 100;

/** Properties that the user keys together. */
export interface KeyframeGroup {
  readonly label: string;
  readonly properties: readonly KeyframeProperty[];
}

export const KEYFRAME_GROUPS: readonly KeyframeGroup[] = [
  { label: "Move", properties: ["x", "y"] },
  { label: "Scale", properties: ["scale"] },
  { label: "Rotate", properties: ["rotation"] },
  { label: "Fade", properties: ["opacity"] },
  { label: "Blur", properties: ["blur"] },
  { label: "Tint", properties: ["tint"] },
];

export const EASING_OPTIONS: readonly SelectOption<Easing>[] = [
  { value: "linear", label: "Linear" },
  { value: "in", label: "Ease in" },
  { value: "out", label: "Ease out" },
  { value: "inOut", label: "In-out" },
];

export function selectGroupKeyframes(
  keyframes: readonly Keyframe[],
  { properties }: KeyframeGroup,
): Keyframe[] {
  return keyframes.filter(({ property }) => properties.includes(property));
}

export function listKeyedGroups(keyframes: readonly Keyframe[]): KeyframeGroup[] {
  return KEYFRAME_GROUPS.filter((group) => selectGroupKeyframes(keyframes, group).length > 0);
}

/** A tint is measured by its strength. */
export function getScalarValue(value: Keyframe["value"]): number {
  return typeof value === "number" ? value : value[3];
}

export function describePropertySlider(
  property: KeyframeProperty,
  { width, height }: Size,
): Omit<SliderProps, "value"> {
  switch (property) {
    case "x":
      return { label: "Horizontal", min: -width, max: width, step: 1, formatValue: formatPixels };
    case "y":
      return { label: "Vertical", min: -height, max: height, step: 1, formatValue: formatPixels };
    case "scale":
      return {
        label: "Scale",
        min: MIN_TRACK_SCALE,
        max: MAX_TRACK_SCALE,
        step: 0.01,
        exponent: 3,
      };
    case "rotation":
      return {
        label: "Angle",
        min: -2 * Math.PI,
        max: 2 * Math.PI,
        step: RADIANS_PER_DEGREE,
        formatValue: formatRadiansAsDegrees,
      };
    case "opacity":
      return { label: "Opacity", min: 0, max: 1, step: 0.01 };
    case "blur":
      return {
        label: "Blur",
        min: 0,
        max: MAX_BLUR_PX,
        step: 1,
        exponent: 2,
        formatValue: formatPixels,
      };
    case "tint":
      return { label: "Strength", min: 0, max: 1, step: 0.01 };
  }
}
