/** Skia's `readPixels` applies no profile on a phone, so importers convert colors with a shader. */
import type { ColorProfile } from "@/engine/color/color";
import { composeMatrices, invertMatrix, type Matrix } from "@/engine/geometry/matrix";
import { createColorMapSource, type ShaderProgram } from "@/engine/render/shaders/shader-program";
import { SRGB_GAMMA_SKSL } from "@/engine/render/shaders/color-profile-program";

import type { RgbEncoding } from "./read-icc-profile";

/** Vendors round and adapt the same primaries differently. */
const PRIMARY_TOLERANCE = 0.005;

export const RGB_TO_XYZ: Record<ColorProfile, Matrix> = {
  srgb: [0.43607, 0.38515, 0.14307, 0.22249, 0.71687, 0.06061, 0.01392, 0.09708, 0.7141],
  p3: [0.5151, 0.29197, 0.15715, 0.24118, 0.69224, 0.06658, -0.00105, 0.04188, 0.78438],
};

const CONVERSION_SKSL = createColorMapSource(`
uniform float3x3 rowMajorMatrix;
// 0 selects the sRGB curve.
uniform float gamma;
${SRGB_GAMMA_SKSL}
float3 mapColor(float3 color, float2 position) {
  float3 linearColor = gamma > 0.0 ? pow(color, float3(gamma)) : decodeGamma(color);
  return encodeGamma(saturate(linearColor * rowMajorMatrix));
}`);

export interface ColorPlan {
  readonly colorProfile: ColorProfile;
  /** Null if the samples are already in `colorProfile`. */
  readonly conversion: ShaderProgram | null;
}

function hasPrimaries({ rgbToXyz }: RgbEncoding, colorProfile: ColorProfile): boolean {
  return RGB_TO_XYZ[colorProfile].every(
    (value, index) => Math.abs(value - rgbToXyz[index]) < PRIMARY_TOLERANCE,
  );
}

/** A null `encoding` means sRGB. By default, any gamut but that of sRGB becomes Display P3. */
export function planColorConversion(
  encoding: RgbEncoding | null,
  targetProfile?: ColorProfile,
): ColorPlan {
  const source = encoding ?? { rgbToXyz: RGB_TO_XYZ.srgb, gamma: "srgb" };
  const colorProfile = targetProfile ?? (hasPrimaries(source, "srgb") ? "srgb" : "p3");
  if (source.gamma === "srgb" && hasPrimaries(source, colorProfile)) {
    return { colorProfile, conversion: null };
  }
  const matrix = composeMatrices(source.rgbToXyz, invertMatrix(RGB_TO_XYZ[colorProfile]));
  const uniforms = [...matrix, source.gamma === "srgb" ? 0 : source.gamma];
  return { colorProfile, conversion: { skslSource: CONVERSION_SKSL, uniforms } };
}
