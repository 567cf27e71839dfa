import type { HueRangeShift, HueSaturationParams } from "@/engine/drawing/layer-effect";

import { createColorMapSource, type ShaderProgram } from "./shader-program";

const RANGE_COUNT = 6;
const NEUTRAL_RANGE: HueRangeShift = {
  rangeDeg: [0, 0, 0, 0],
  hueDeg: 0,
  saturation: 0,
  lightness: 0,
};

/** A shift is (hue in degrees, saturation, lightness). The order of the steps is Photoshop's. */
const HUE_SATURATION_SKSL = createColorMapSource(`
uniform float colorize;
uniform float3 masterShift;
uniform float4 ranges[${RANGE_COUNT}];
uniform float3 rangeShifts[${RANGE_COUNT}];

float computeHueDeg(float3 color, float high, float chroma) {
  if (chroma <= 0.0) return 0.0;
  float3 sectors = (color.gbr - color.brg) / chroma + float3(0.0, 2.0, 4.0);
  return 60.0 * (color.r == high ? sectors.r : color.g == high ? sectors.g : sectors.b);
}
float3 convertHslToRgb(float hueDeg, float saturation, float lightness) {
  float3 pureColor = saturate(abs(mod(hueDeg / 60.0 + float3(0.0, 4.0, 2.0), 6.0) - 3.0) - 1.0);
  return lightness + (pureColor - 0.5) * saturation * (1.0 - abs(2.0 * lightness - 1.0));
}
float computeRangeWeight(float4 range, float hueDeg) {
  float4 offsets = mod(float4(hueDeg, range.yzw) - range.x, 360.0);
  float rise = offsets.x / max(offsets.y, 0.001);
  float fall = (offsets.w - offsets.x) / max(offsets.w - offsets.z, 0.001);
  return saturate(min(rise, fall));
}
float computeSaturationGain(float shift) {
  return shift > 0.0 ? 1.0 / max(1.0 - shift, 1.0 / 128.0) : 1.0 + shift;
}
float3 mapColor(float3 sourceColor, float2 position) {
  float3 color = mix(sourceColor, float3(step(0.0, masterShift.z)), abs(masterShift.z));
  float high = max(color.r, max(color.g, color.b));
  float low = min(color.r, min(color.g, color.b));
  if (colorize > 0.0) return convertHslToRgb(masterShift.x, saturate(masterShift.y), (high + low) / 2.0);

  float hueDeg = computeHueDeg(color, high, high - low);
  float hueShiftDeg = masterShift.x;
  float saturationGain = computeSaturationGain(masterShift.y);
  float lightnessShift = 0.0;
  for (int index = 0; index < ${RANGE_COUNT}; index++) {
    float weight = computeRangeWeight(ranges[index], hueDeg);
    hueShiftDeg += weight * rangeShifts[index].x;
    saturationGain *= mix(1.0, computeSaturationGain(rangeShifts[index].y), weight);
    lightnessShift += weight * rangeShifts[index].z;
  }
  // The lightness of a range moves one extreme channel toward the other.
  low = mix(low, high, saturate(lightnessShift));
  high = mix(high, low, saturate(-lightnessShift));
  float saturation = (high - low) / max(1.0 - abs(high + low - 1.0), 0.0001);
  return convertHslToRgb(hueDeg + hueShiftDeg, saturate(saturation * saturationGain), (high + low) / 2.0);
}`);

export function createHueSaturationProgram(params: HueSaturationParams): ShaderProgram {
  const ranges = Array.from(
    { length: RANGE_COUNT },
    (_, index) => params.ranges[index] ?? NEUTRAL_RANGE,
  );
  return {
    skslSource: HUE_SATURATION_SKSL,
    uniforms: [
      Number(params.colorize),
      params.hueDeg,
      params.saturation,
      params.lightness,
      ...ranges.flatMap((range) => range.rangeDeg),
      ...ranges.flatMap((range) => [range.hueDeg, range.saturation, range.lightness]),
    ],
  };
}
