import { replaceTiles } from "@/engine/formats/export/replace-tiles";
import { applyShader } from "@/engine/render/paint-pixels";
import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, createImageFromPixels, type PixelImage } from "@/engine/render/pixel-image";
import { createImageRaster } from "@/engine/render/raster/raster";
import type { RenderContext } from "@/engine/render/render-context";
import { createProgramShader } from "@/engine/render/shaders/shader-program";
import { FilterMode } from "@/engine/render/skia-api";

import type { PressProfile } from "./press-profile";

/** The sampler interpolates red and green, and the shader interpolates blue. */
const LOOKUP_SKSL = `
uniform shader source;
uniform shader lookupTable;
uniform float gridPointCount;
uniform float firstRow;
half4 main(float2 position) {
  float3 cell = float3(source.eval(position).rgb) * (gridPointCount - 1.0);
  float slice = min(floor(cell.b), gridPointCount - 2.0);
  float2 texel = float2(slice * gridPointCount + cell.r, firstRow + cell.g) + 0.5;
  half4 lower = lookupTable.eval(texel);
  half4 upper = lookupTable.eval(texel + float2(gridPointCount, 0.0));
  return mix(lower, upper, half(cell.b - slice));
}`;

function* copyRedToAlpha({ width, pixels }: PixelImage, target: Uint8Array): Job {
  const rowLength = width * CHANNEL_COUNT;
  for (let rowEnd = rowLength; rowEnd <= pixels.length; rowEnd += rowLength) {
    for (let offset = rowEnd - rowLength; offset < rowEnd; offset += 4)
      target[offset + 3] = pixels[offset];
    yield;
  }
}

/** Replaces the opaque sRGB pixels of `image` with CMYK samples, in which 255 is full ink. */
export function* separateColors(
  context: RenderContext,
  image: PixelImage,
  { lookupTable, gridPointCount }: PressProfile,
): Job {
  const { skia } = context;
  const table = createImageRaster(
    skia,
    createImageFromPixels(skia, lookupTable),
    createSizeBounds(lookupTable),
  );

  function lookUpInks(tile: PixelImage, firstRow: number): Job<PixelImage> {
    const program = { skslSource: LOOKUP_SKSL, uniforms: [gridPointCount, firstRow] };
    return applyShader(context, tile, (input) =>
      createProgramShader(context, program, [input, table.createShader(FilterMode.Linear)]),
    );
  }

  try {
    yield* replaceTiles(image, function* (tile) {
      const inks = yield* lookUpInks(tile, 0);
      yield* copyRedToAlpha(yield* lookUpInks(tile, gridPointCount), inks.pixels);
      return inks;
    });
  } finally {
    table.dispose();
  }
}
