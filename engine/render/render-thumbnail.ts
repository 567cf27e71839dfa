import type { Drawing } from "@/engine/drawing/drawing";
import { DEFAULT_ORBIT } from "@/engine/drawing/model/model";
import { getPageFrames } from "@/engine/drawing/pages";
import { type Bounds, createSizeBounds } from "@/engine/geometry/bounds";
import { composeMatrices, createScaling, createTranslation } from "@/engine/geometry/matrix";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { encodePng } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { type RenderedDrawing, renderRegion, updateRegion } from "./render-region";

/** The longer side of the thumbnail that a drawing file stores. */
const FILE_THUMBNAIL_SIDE_PX = 512;
/** A gallery card crops its thumbnail. This margin keeps the whole model visible. */
const MODEL_MARGIN_FRACTION = 0.06;

/** Renders the whole drawing in sRGB with a longer side of `sidePx`, reusing `previous`. */
export function updateThumbnail(
  context: RenderContext,
  drawing: Drawing,
  sidePx: number,
  previous: RenderedDrawing | null,
): Job<RenderedDrawing> {
  const scale = sidePx / Math.max(drawing.width, drawing.height);
  return updateRegion(context, drawing, { scale, colorProfile: "srgb" }, previous);
}

/** Returns the thumbnail as PNG bytes. */
export function* renderThumbnail(
  context: RenderContext,
  drawing: Drawing,
  sidePx: number = FILE_THUMBNAIL_SIDE_PX,
): Job<Uint8Array> {
  if (drawing.model) {
    const { renderModelPicture } = yield* awaitPromise(import("./model/model-picture"));
    const marginPx = sidePx * MODEL_MARGIN_FRACTION;
    const view = {
      orbit: DEFAULT_ORBIT,
      outputSize: { width: sidePx, height: sidePx },
      canvasToOutput: composeMatrices(
        createScaling((sidePx - 2 * marginPx) / drawing.width),
        createTranslation(marginPx, marginPx),
      ),
    };
    return encodePng(
      context.skia,
      yield* renderModelPicture(context, drawing, drawing.model, view),
    );
  }
  const { image } = yield* updateThumbnail(context, drawing, sidePx, null);
  return encodePng(context.skia, image);
}

/** Returns the part of the canvas that the gallery thumbnail of a drawing without a model shows. */
export function getGalleryThumbnailBounds(drawing: Drawing): Bounds {
  return drawing.pageLayout ? getPageFrames(drawing)[0] : createSizeBounds(drawing);
}

/** Returns the PNG that the gallery shows. For a drawing with pages, it is the first page. */
export function* renderGalleryThumbnail(context: RenderContext, drawing: Drawing): Job<Uint8Array> {
  if (!drawing.pageLayout) return yield* renderThumbnail(context, drawing);
  const { width, height } = drawing.pageLayout.pageSize;
  const image = yield* renderRegion(context, drawing, {
    bounds: getGalleryThumbnailBounds(drawing),
    scale: FILE_THUMBNAIL_SIDE_PX / Math.max(width, height),
    colorProfile: "srgb",
  });
  return encodePng(context.skia, image);
}
