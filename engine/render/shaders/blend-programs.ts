import type { BlendMode } from "@/engine/drawing/blend-mode";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { type ShaderProgram, UNPREMULTIPLY_SKSL } from "./shader-program";

/** The modes that Skia computes as Photoshop does. Its soft light and plus modes differ. */
export const SKIA_BLEND_MODES: Partial<Record<BlendMode, SkiaBlendMode>> = {
  normal: SkiaBlendMode.SrcOver,
  darken: SkiaBlendMode.Darken,
  multiply: SkiaBlendMode.Multiply,
  lighten: SkiaBlendMode.Lighten,
  screen: SkiaBlendMode.Screen,
  overlay: SkiaBlendMode.Overlay,
  hardLight: SkiaBlendMode.HardLight,
  difference: SkiaBlendMode.Difference,
  exclusion: SkiaBlendMode.Exclusion,
  color: SkiaBlendMode.Color,
  luminosity: SkiaBlendMode.Luminosity,
};

/** Follows W3C Compositing and Blending Level 1, section 10. */
const BLEND_HELPERS_SKSL = `
${UNPREMULTIPLY_SKSL}
const float EPSILON = 0.0001;
float3 divideColors(float3 dividend, float3 divisor) {
  return saturate((dividend - EPSILON) / max(divisor - EPSILON, EPSILON));
}
float3 burnColor(float3 b, float3 s) { return 1.0 - divideColors(1.0 - b, s); }
float3 dodgeColor(float3 b, float3 s) { return divideColors(b, 1.0 - s); }
float3 selectByHalf(float3 selector, float3 lower, float3 upper) {
  return mix(lower, upper, step(0.5, selector));
}
float3 applyHardLight(float3 b, float3 s) {
  return selectByHalf(s, 2.0 * b * s, 1.0 - 2.0 * (1.0 - b) * (1.0 - s));
}
float getMinChannel(float3 color) { return min(color.r, min(color.g, color.b)); }
float getMaxChannel(float3 color) { return max(color.r, max(color.g, color.b)); }
float getLuminosity(float3 color) { return dot(color, float3(0.3, 0.59, 0.11)); }
float getSaturation(float3 color) { return getMaxChannel(color) - getMinChannel(color); }
float3 setLuminosity(float3 color, float luminosity) {
  float3 offset = color - getLuminosity(color);
  float lowerLimit = luminosity / max(-getMinChannel(offset), EPSILON);
  float upperLimit = (1.0 - luminosity) / max(getMaxChannel(offset), EPSILON);
  return luminosity + offset * min(1.0, min(lowerLimit, upperLimit));
}
float3 setSaturation(float3 color, float saturation) {
  float range = getSaturation(color);
  return range > EPSILON ? (color - getMinChannel(color)) * saturation / range : float3(0.0);
}`;

/** SkSL expressions of the unpremultiplied backdrop color `b` and source color `s`. */
const BLEND_EXPRESSIONS: Record<BlendMode, string> = {
  normal: "s",
  darken: "min(b, s)",
  multiply: "b * s",
  colorBurn: "burnColor(b, s)",
  linearBurn: "b + s - 1.0",
  darkerColor: "getLuminosity(s) < getLuminosity(b) ? s : b",
  lighten: "max(b, s)",
  screen: "b + s - b * s",
  colorDodge: "dodgeColor(b, s)",
  add: "b + s",
  lighterColor: "getLuminosity(s) > getLuminosity(b) ? s : b",
  overlay: "applyHardLight(s, b)",
  softLight: "b + (2.0 * s - 1.0) * selectByHalf(s, b - b * b, sqrt(b) - b)",
  hardLight: "applyHardLight(b, s)",
  vividLight: "selectByHalf(s, burnColor(b, 2.0 * s), dodgeColor(b, 2.0 * s - 1.0))",
  linearLight: "b + 2.0 * s - 1.0",
  pinLight: "selectByHalf(s, min(b, 2.0 * s), max(b, 2.0 * s - 1.0))",
  hardMix: "step(1.0 - EPSILON, b + s)",
  difference: "abs(b - s)",
  exclusion: "b + s - 2.0 * b * s",
  subtract: "b - s",
  divide: "divideColors(b, s)",
  hue: "setLuminosity(setSaturation(s, getSaturation(b)), getLuminosity(b))",
  saturation: "setLuminosity(setSaturation(b, getSaturation(s)), getLuminosity(b))",
  color: "setLuminosity(s, getLuminosity(b))",
  luminosity: "setLuminosity(b, getLuminosity(s))",
};

function createBlendFunction(mode: BlendMode): string {
  return `${BLEND_HELPERS_SKSL}
float3 blendColors(float3 b, float3 s) { return saturate(${BLEND_EXPRESSIONS[mode]}); }`;
}

/** Inputs: backdrop, source. With `preservesAlpha`, the source shows only inside the backdrop. */
export function createBlendProgram(
  mode: BlendMode,
  opacity: number,
  preservesAlpha: boolean,
): ShaderProgram {
  const skslSource = `
uniform shader backdropInput;
uniform shader sourceInput;
uniform float opacity;
uniform float preservesAlpha;
${createBlendFunction(mode)}
half4 main(float2 position) {
  float4 backdrop = backdropInput.eval(position);
  float4 source = sourceInput.eval(position) * opacity;
  float4 blended = float4(blendColors(unpremultiply(backdrop), unpremultiply(source)), 1.0);
  float4 outside = source * (1.0 - backdrop.a) * (1.0 - preservesAlpha);
  return half4(mix(backdrop, blended * backdrop.a, source.a) + outside);
}`;
  return { skslSource, uniforms: [opacity, Number(preservesAlpha)], isBlend: true };
}

/** Inputs: a processed backdrop, the original backdrop, and the coverage that selects the former. */
export function createMixProgram(mode: BlendMode, preservesAlpha: boolean): ShaderProgram {
  const skslSource = `
uniform shader processedInput;
uniform shader backdropInput;
uniform shader coverageInput;
uniform float preservesAlpha;
${createBlendFunction(mode)}
half4 main(float2 position) {
  float4 processed = processedInput.eval(position);
  float4 backdrop = backdropInput.eval(position);
  float3 color = unpremultiply(processed);
  if (backdrop.a > 0.0) color = blendColors(unpremultiply(backdrop), color);
  float alpha = mix(processed.a, backdrop.a, preservesAlpha);
  return half4(mix(backdrop, float4(color, 1.0) * alpha, coverageInput.eval(position).a));
}`;
  return { skslSource, uniforms: [Number(preservesAlpha)] };
}
