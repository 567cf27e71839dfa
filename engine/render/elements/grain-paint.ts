import type { SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";

import type { Brush } from "@/engine/brush/brush";
import type { RenderContext } from "@/engine/render/render-context";
import { FilterMode, MipmapMode, SkiaBlendMode, TileMode } from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { getDecodedImage } from "./decoded-image";
import { getShaderPaint } from "./shared-paint";

/** From this many target pixels per texel, bilinear filtering would show as facets. */
const MIN_MAGNIFIED_SCALE = 2;

/** Two small, rotated copies of the grain add detail. Their difference leaves the mean unchanged. */
const GRAIN_SKSL = `
uniform shader grain;
uniform shader fineGrain;
uniform float depth;
uniform float detail;

half4 main(float2 point) {
  float height = grain.eval(point).r;
  if (detail > 0) {
    float coarse = fineGrain.eval(float2x2(2.1, 1.1, -1.1, 2.1) * point).r;
    float fine = fineGrain.eval(float2x2(2.3, -3.4, 3.4, 2.3) * point).r;
    height += 0.5 * detail * (coarse - fine);
  }
  return half4(1 - depth * (1 - saturate(height)));
}`;

function createGrainShader(
  context: RenderContext,
  brush: Brush,
  image: SkImage,
  isMagnified: boolean,
): SkShader {
  const { Repeat } = TileMode;
  const createLinearShader = (): SkShader =>
    image.makeShaderOptions(Repeat, Repeat, FilterMode.Linear, MipmapMode.Linear);
  const children = [
    isMagnified ? image.makeShaderCubic(Repeat, Repeat, 0, 0.5) : createLinearShader(),
    createLinearShader(),
  ];
  const uniforms = [brush.grainDepth, isMagnified ? brush.grainDetail : 0];
  const shader = context.getRuntimeEffect(GRAIN_SKSL).makeShaderWithChildren(uniforms, children);
  children.forEach((child) => child.dispose());
  return shader;
}

/** Returns the paint that multiplies a layer by the grain of `brush`, in texel coordinates. */
export function getGrainPaint(
  context: RenderContext,
  brush: Brush,
  pixelScale: number,
): SkPaint | null {
  const image = brush.grainImage && getDecodedImage(context, brush.grainImage);
  if (!image) return null;
  const isMagnified = pixelScale * brush.grainScale >= MIN_MAGNIFIED_SCALE;
  return getShaderPaint(
    context,
    getCacheKey(brush, ["grain", isMagnified]),
    SkiaBlendMode.DstIn,
    () => createGrainShader(context, brush, image, isMagnified),
  );
}
