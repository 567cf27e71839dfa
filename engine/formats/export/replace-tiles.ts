import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { copyPixels, cropPixels, type PixelImage } from "@/engine/render/pixel-image";
import { splitIntoTiles } from "@/engine/render/raster/tile-grid";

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
