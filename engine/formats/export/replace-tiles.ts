import type { SkShader } from "@shopify/react-native-skia";

import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import {
  copyPixels,
  createImageFromPixels,
  cropPixels,
  type PixelImage,
  readImagePixels,
} from "@/engine/render/pixel-image";
import {
  captureRaster,
  createImageRaster,
  fillWithShader,
  type Raster,
} from "@/engine/render/raster/raster";
import { splitIntoTiles } from "@/engine/render/raster/tile-grid";
import type { RenderContext } from "@/engine/render/render-context";

/** Takes ownership of `input`. */
type ShaderFactory = (input: SkShader) => SkShader;

/** Returns `tile`, which must fit a pooled surface, as a shader transforms it. */
export function applyShader(
  context: RenderContext,
  tile: PixelImage,
  createShader: ShaderFactory,
): Job<PixelImage> {
  const { skia } = context;
  const bounds = createSizeBounds(tile);
  return context.surfaces.runWithSurface(function* (surface) {
    const input = createImageRaster(skia, createImageFromPixels(skia, tile), bounds);
    const rasters: Raster[] = [input];
    try {
      const output = yield* captureRaster(context, surface, bounds, function* (canvas) {
        fillWithShader(skia, canvas, bounds, createShader(input.createShader()));
        yield;
      });
      rasters.push(output);
      return readImagePixels(output.image);
    } finally {
      rasters.forEach((raster) => raster.dispose());
    }
  });
}

/** Replaces each tile of `image`, in place. */
export function* replaceTiles(
  image: PixelImage,
  mapTile: (tile: PixelImage) => Job<PixelImage>,
): Job {
  for (const bounds of splitIntoTiles(createSizeBounds(image))) {
    copyPixels(yield* mapTile(cropPixels(image, bounds)), image, {
      x: bounds.minX,
      y: bounds.minY,
    });
    yield;
  }
}
