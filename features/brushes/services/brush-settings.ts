import { formatPixels, formatRadiansAsDegrees } from "@/components/format-text";
import type { SliderProps } from "@/components/use-slider";
import type { Brush } from "@/engine/brush/brush";
import { MIN_STAMP_SPACING } from "@/engine/brush/stamp-mesh";
import { clamp, RADIANS_PER_DEGREE } from "@/engine/geometry/scalar";

export type NumericSetting = {
  [Key in keyof Brush]: Brush[Key] extends number ? Key : never;
}[keyof Brush];

type SliderDefinition = Omit<SliderProps, "value">;

export const FRACTION_RANGE = { min: 0, max: 1, step: 0.01 };
const DIAMETER_RANGE = { min: 1, max: 1000, step: 1, exponent: 3, formatValue: formatPixels };

export const SETTING_SLIDERS: Record<NumericSetting, SliderDefinition> = {
  sizeMinPx: { ...DIAMETER_RANGE, label: "Smallest" },
  sizeMaxPx: { ...DIAMETER_RANGE, label: "Largest" },
  sizeDefaultPx: { ...DIAMETER_RANGE, label: "Starting size" },
  opacity: { ...FRACTION_RANGE, label: "Opacity", min: 0.01 },
  flow: { ...FRACTION_RANGE, label: "Flow", min: 0.02 },
  pressureSize: { ...FRACTION_RANGE, label: "Widens" },
  pressureFlow: { ...FRACTION_RANGE, label: "Darkens" },
  tiltSize: { ...FRACTION_RANGE, label: "Broadens" },
  tiltFlow: { ...FRACTION_RANGE, label: "Lightens" },
  penTaper: { ...FRACTION_RANGE, label: "With a pen" },
  fingerTaper: { ...FRACTION_RANGE, label: "With a finger" },
  tipStretch: {
    label: "Stretch",
    min: 0.5,
    max: 20,
    step: 0.5,
    formatValue: (value) => `${value}×`,
  },
  hardness: { ...FRACTION_RANGE, label: "Hardness" },
  roundness: { ...FRACTION_RANGE, label: "Roundness", min: 0.05 },
  tipAngleRad: {
    label: "Angle",
    min: -Math.PI,
    max: Math.PI,
    step: RADIANS_PER_DEGREE,
    formatValue: formatRadiansAsDegrees,
  },
  spacing: { label: "Spacing", min: MIN_STAMP_SPACING, max: 3, step: 0.01, exponent: 2 },
  scatter: { label: "Scatter", min: 0, max: 8, step: 0.01, exponent: 2 },
  sizeJitter: { ...FRACTION_RANGE, label: "Vary size" },
  angleJitter: { ...FRACTION_RANGE, label: "Vary angle" },
  grainScale: { label: "Scale", min: 0.25, max: 8, step: 0.05, exponent: 2 },
  grainDepth: { ...FRACTION_RANGE, label: "Depth" },
  grainDetail: { ...FRACTION_RANGE, label: "Fine detail" },
  contrast: { ...FRACTION_RANGE, label: "Contrast" },
  relief: { ...FRACTION_RANGE, label: "Thickness" },
  wetness: { ...FRACTION_RANGE, label: "Wetness" },
  mixing: { ...FRACTION_RANGE, label: "Mixing", min: 0.01 },
  paintLoad: { ...FRACTION_RANGE, label: "Paint load" },
};

/** Returns `brush` with one setting changed, moving the other sizes if they would be out of order. */
export function changeSetting(brush: Brush, setting: NumericSetting, value: number): Brush {
  const changed = { ...brush, [setting]: value };
  if (setting !== "sizeMinPx" && setting !== "sizeMaxPx" && setting !== "sizeDefaultPx")
    return changed;
  const sizeMinPx = Math.min(changed.sizeMinPx, value);
  const sizeMaxPx = Math.max(changed.sizeMaxPx, value);
  return {
    ...changed,
    sizeMinPx,
    sizeMaxPx,
    sizeDefaultPx: clamp(changed.sizeDefaultPx, sizeMinPx, sizeMaxPx),
  };
}
