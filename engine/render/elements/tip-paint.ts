import type { SkPaint, SkShader } from "@shopify/react-native-skia";

import type { Brush } from "@/engine/brush/brush";
import { WHITE } from "@/engine/color/color";
import type { RenderContext } from "@/engine/render/render-context";
import { FilterMode, MipmapMode, SkiaBlendMode, TileMode } from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { getDecodedImage } from "./decoded-image";
import { getShaderPaint } from "./shared-paint";

/** Triangles are not antialiased, so the edge of a tip always keeps a short ramp. */
const MAX_HARDNESS = 0.98;

const UNIFORMS_SKSL = `
uniform shader tip;
uniform float2 tipSize;
uniform float hardness;
uniform float stretch;
uniform float relief;
uniform float squareness;
`;

/** The branch is uniform. It saves three of the four texture reads for a brush without relief. */
const RIBBON_SKSL = `${UNIFORMS_SKSL}
half4 main(float2 point) {
  float2 texel = float2(point.x / stretch, 0.5 + 0.5 * point.y) * tipSize;
  float height = tip.eval(texel).r;
  float light = 1;
  if (relief > 0) {
    float slope = tip.eval(texel + float2(0, 2.5)).r - height;
    float2 hairTexel = texel * float2(2, 5);
    float hairSlope = tip.eval(hairTexel + float2(0, 1)).r - tip.eval(hairTexel).r;
    light += relief * clamp(1.2 * slope + 1.1 * hairSlope, -0.3, 0.4);
  }
  float coverage = height * (1 - smoothstep(hardness, 1, abs(point.y)));
  return half4(half3(light), 1) * coverage;
}`;

const STAMP_SKSL = `${UNIFORMS_SKSL}
half4 main(float2 point) {
  float reach = mix(length(point), max(abs(point.x), abs(point.y)), squareness);
  return half4(tip.eval((0.5 + 0.5 * point) * tipSize).r * (1 - smoothstep(hardness, 1, reach)));
}`;

function createTipShader(context: RenderContext, brush: Brush): SkShader {
  const isRibbon = brush.geometry === "mesh";
  const image = brush.tipImage && getDecodedImage(context, brush.tipImage);
  const tileModeX = isRibbon ? TileMode.Repeat : TileMode.Clamp;
  const imageShader =
    image?.makeShaderOptions(tileModeX, TileMode.Mirror, FilterMode.Linear, MipmapMode.Linear) ??
    context.skia.Shader.MakeColor(Float32Array.from(WHITE));
  const tipSize = image ? [image.width(), image.height()] : [1, 1];
  const hardness = Math.min(brush.hardness, MAX_HARDNESS);
  const squareness = image ? hardness : 0;
  const shader = context
    .getRuntimeEffect(isRibbon ? RIBBON_SKSL : STAMP_SKSL)
    .makeShaderWithChildren(
      [...tipSize, hardness, brush.tipStretch, brush.relief, squareness],
      [imageShader],
    );
  imageShader.dispose();
  return shader;
}

/** Returns the paint that shapes the triangles of a mesh or stamp brush into its tip. */
export function getTipPaint(context: RenderContext, brush: Brush): SkPaint {
  return getShaderPaint(context, getCacheKey(brush, ["tip"]), SkiaBlendMode.SrcOver, () =>
    createTipShader(context, brush),
  );
}
