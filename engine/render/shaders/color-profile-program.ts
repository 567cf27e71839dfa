import type { ColorProfile } from "@/engine/color/color";

import { createColorMapSource, type ShaderProgram } from "./shader-program";

/** sRGB and Display P3 share the transfer function of IEC 61966-2-1. */
export const SRGB_GAMMA_SKSL = `
float3 decodeGamma(float3 color) {
  return mix(color / 12.92, pow((color + 0.055) / 1.055, float3(2.4)), step(0.04045, color));
}
float3 encodeGamma(float3 color) {
  return mix(color * 12.92, 1.055 * pow(color, float3(1.0 / 2.4)) - 0.055, step(0.0031308, color));
}`;

const CONVERSION_SKSL = createColorMapSource(`
uniform float3x3 rowMajorMatrix;
${SRGB_GAMMA_SKSL}
float3 mapColor(float3 color, float2 position) {
  return encodeGamma(saturate(decodeGamma(color) * rowMajorMatrix));
}`);

/** Each program converts from the other profile to the profile that is its key. */
export const PROFILE_CONVERSION_PROGRAMS: Record<ColorProfile, ShaderProgram> = {
  srgb: {
    skslSource: CONVERSION_SKSL,
    uniforms: [1.22494, -0.22494, 0, -0.042057, 1.042057, 0, -0.019638, -0.078636, 1.098274],
  },
  p3: {
    skslSource: CONVERSION_SKSL,
    uniforms: [0.822462, 0.177538, 0, 0.033194, 0.966806, 0, 0.017083, 0.072397, 0.91052],
  },
};
