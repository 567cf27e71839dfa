import type { SkShader } from "@shopify/react-native-skia";

import {
  composeMatrices,
  createScaling,
  IDENTITY_MATRIX,
  type Matrix,
} from "@/engine/geometry/matrix";
import { createImageFromPixels, type PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { FilterMode, MipmapMode, TileMode } from "@/engine/render/skia-api";

export interface ShaderTexture {
  /** Its identity is the cache key of the uploaded image. */
  readonly createPixels: () => PixelImage;
  /** The size of a texel of a pattern that repeats over the canvas, or null for a lookup table. */
  readonly texelSizePx: number | null;
}

/** A runtime shader and its arguments. It is evaluated in output pixel coordinates. */
export interface ShaderProgram {
  /** Declares one `uniform shader` for each input, then one for `texture`. */
  readonly skslSource: string;
  readonly uniforms: readonly number[];
  readonly texture?: ShaderTexture;
  /** True if the output equals the first input wherever the second input is transparent. */
  readonly isBlend?: boolean;
}

export const UNPREMULTIPLY_SKSL = `
float3 unpremultiply(float4 color) {
  return color.a > 0.0 ? saturate(color.rgb / color.a) : float3(0.0);
}`;

/** `functionsSksl` must define `float3 mapColor(float3 color, float2 position)`. Alpha is kept. */
export function createColorMapSource(functionsSksl: string): string {
  return `
uniform shader source;
${UNPREMULTIPLY_SKSL}
${functionsSksl}
half4 main(float2 position) {
  float4 color = source.eval(position);
  return half4(saturate(mapColor(unpremultiply(color), position)) * color.a, color.a);
}`;
}

function createTextureShader(
  { skia, resources }: RenderContext,
  { createPixels, texelSizePx }: ShaderTexture,
  canvasToPixel: Matrix,
): SkShader {
  const image = resources.getResource(
    createPixels,
    () => createImageFromPixels(skia, createPixels()),
    (created) => created.width() * created.height() * 4,
  );
  const isPattern = texelSizePx !== null;
  const matrix = skia.Matrix(
    isPattern ? composeMatrices(createScaling(texelSizePx), canvasToPixel) : IDENTITY_MATRIX,
  );
  const shader = image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    isPattern ? FilterMode.Linear : FilterMode.Nearest,
    isPattern ? MipmapMode.Linear : MipmapMode.None,
    matrix,
  );
  matrix.dispose();
  return shader;
}

/** Disposes of `inputs`, which the returned shader references. */
export function createProgramShader(
  context: RenderContext,
  { skslSource, uniforms, texture }: ShaderProgram,
  inputs: readonly SkShader[],
  canvasToPixel: Matrix = IDENTITY_MATRIX,
): SkShader {
  const children = texture
    ? [...inputs, createTextureShader(context, texture, canvasToPixel)]
    : [...inputs];
  const shader = context
    .getRuntimeEffect(skslSource)
    .makeShaderWithChildren([...uniforms], children);
  children.forEach((child) => child.dispose());
  return shader;
}
