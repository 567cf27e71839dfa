import { createSizeBounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { runPart } from "@/engine/jobs/progress";
import type { PixelImage } from "@/engine/render/pixel-image";
import { type RegionOptions, renderRegion, renderRegion16Bit } from "@/engine/render/render-region";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

import { type ExportSource, getOutputSize, getRenderProfile } from "./export-source";

export const STRIP_HEIGHT_PX = TILE_SIZE_PX;

function getRegionOptions(source: ExportSource): RegionOptions {
  const { bounds, scale, buffer } = source;
  return { bounds, scale, buffer, colorProfile: getRenderProfile(source) };
}

export function renderPixels(source: ExportSource): Job<PixelImage> {
  return renderRegion(source.context, source.drawing, getRegionOptions(source));
}

export function renderPixels16Bit(source: ExportSource): Job<PixelImage<Uint16Array>> {
  return renderRegion16Bit(source.context, source.drawing, getRegionOptions(source));
}

/**
 * Renders and encodes `source` from top to bottom, `STRIP_HEIGHT_PX` rows at a time. Each strip
 * overwrites the one before, so `encodeStrip` must not keep its pixels.
 */
export function* processStrips<Strip extends PixelImage<Uint8Array | Uint16Array>>(
  source: ExportSource,
  renderStrip: (stripSource: ExportSource) => Job<Strip>,
  encodeStrip: (strip: Strip) => Job,
): Job {
  const { bounds = createSizeBounds(source.drawing) } = source;
  const { height } = getOutputSize(source);
  const stripCount = Math.ceil(height / STRIP_HEIGHT_PX);
  const getCanvasY = (stripIndex: number): number =>
    bounds.minY +
    (Math.min(height, stripIndex * STRIP_HEIGHT_PX) * getBoundsSize(bounds).height) / height;
  let buffer: ArrayBufferLike | undefined;

  function* processStrip(stripIndex: number): Job {
    const stripBounds = {
      ...bounds,
      minY: getCanvasY(stripIndex),
      maxY: getCanvasY(stripIndex + 1),
    };
    const strip = yield* runPart(renderStrip({ ...source, bounds: stripBounds, buffer }), 0, 2);
    buffer = strip.pixels.buffer;
    yield* runPart(encodeStrip(strip), 1, 2);
  }

  for (let stripIndex = 0; stripIndex < stripCount; stripIndex++) {
    yield* runPart(processStrip(stripIndex), stripIndex, stripCount);
  }
}
