import type { DrawingElement } from "@/engine/drawing/element";
import type { ElementList } from "@/engine/drawing/element-list";
import { queryElements } from "@/engine/drawing/spatial-index";
import type { Bounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { drawElements } from "@/engine/render/elements/draw-elements";

import { isSolidPath } from "./line-art";
import { createTransformedPainter } from "./node-painters";
import { captureRaster, createRasterPainter, type Painter, type Raster } from "./raster";
import type { RasterPass, Region } from "./raster-pass";
import { splitIntoTiles } from "./tile-grid";

/** Fewer paths are not worth the upload of an image. */
const MIN_SOFTWARE_PATH_COUNT = 24;

/** Queries one chunk at a time, which keeps each step short in a layer with many elements. */
function* collectElements(list: ElementList, bounds: Bounds): Job<DrawingElement[]> {
  const elements: DrawingElement[] = [];
  for (const chunk of list) {
    elements.push(...queryElements([chunk], bounds));
    yield;
  }
  return elements;
}

/**
 * Prepares the elements of one layer. Dense line art is filled on the CPU, one path per step. The GPU
 * backend would defer all paths to one flush, which the scheduler cannot slice.
 */
export function* prepareElements(
  pass: RasterPass,
  list: ElementList,
  region: Region,
): Job<Painter> {
  const { context } = pass;
  const elements = yield* collectElements(list, region.canvasBounds);
  const painter = createTransformedPainter(region.canvasToPixel, (canvas) =>
    drawElements(context, canvas, elements, region.canvasBounds),
  );
  const isDenseLineArt = elements.length >= MIN_SOFTWARE_PATH_COUNT && elements.every(isSolidPath);
  if (!isDenseLineArt || pass.isPrecise || pass.isSoftware) return painter;

  return yield* context.surfaces.runWithSurface(function* (surface) {
    const rasters: Raster[] = [];
    for (const pixelBounds of splitIntoTiles(region.pixelBounds)) {
      const raster = yield* captureRaster(context, surface, pixelBounds, painter);
      pass.temporaryRasters.push(raster);
      rasters.push(raster);
    }
    return createRasterPainter(rasters);
  }, "software");
}
