import type { SkImage, SkRect, SkShader } from "@shopify/react-native-skia";

import { type Bounds, createSizeBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";

import { createImageFromPixels, type PixelImage, readImagePixels } from "./pixel-image";
import { captureRaster, createImageRaster, fillWithShader, type Painter } from "./raster/raster";
import type { RenderContext } from "./render-context";
import { computeOutputSize } from "./render-region";
import { FilterMode, MipmapMode } from "./skia-api";

/** Takes ownership of `input`. */
type ShaderFactory = (input: SkShader) => SkShader;

/** `bounds` must fit a pooled surface. */
export function paintPixels(
  context: RenderContext,
  bounds: Bounds,
  painter: Painter,
): Job<PixelImage> {
  return context.surfaces.runWithSurface(function* (surface) {
    const raster = yield* captureRaster(context, surface, bounds, painter);
    try {
      return readImagePixels(raster.image);
    } finally {
      raster.dispose();
    }
  });
}

/** Returns `tile`, which must fit a pooled surface, as a shader transforms it. */
export function* applyShader(
  context: RenderContext,
  tile: PixelImage,
  createShader: ShaderFactory,
): Job<PixelImage> {
  const { skia } = context;
  const bounds = createSizeBounds(tile);
  const input = createImageRaster(skia, createImageFromPixels(skia, tile), bounds);
  try {
    return yield* paintPixels(context, bounds, function* (canvas) {
      fillWithShader(skia, canvas, bounds, createShader(input.createShader()));
      yield;
    });
  } finally {
    input.dispose();
  }
}

/** Returns the `source` rectangle of `image` with a longer side of `sidePx`, which must fit a pooled surface. */
export function scaleImage(
  context: RenderContext,
  image: SkImage,
  source: SkRect,
  sidePx: number,
): Job<PixelImage> {
  const size = computeOutputSize(source, sidePx / Math.max(source.width, source.height));
  const target = { x: 0, y: 0, ...size };
  return paintPixels(context, createSizeBounds(size), function* (canvas) {
    canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.Linear);
  });
}
