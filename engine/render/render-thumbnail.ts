import { dequal as isDeepEqual } from "dequal/lite";

import type { Drawing } from "@/engine/drawing/drawing";
import { DEFAULT_ORBIT } from "@/engine/drawing/model/model";
import { getPageFrames } from "@/engine/drawing/pages";
import type { StoredThumbnail } from "@/engine/file/drawing-session";
import { type Bounds, createSizeBounds, getBoundsSize } from "@/engine/geometry/bounds";
import { composeMatrices, createScaling, createTranslation } from "@/engine/geometry/matrix";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { decodeImage } from "./elements/decoded-image";
import { encodePng, type PixelImage, readImagePixels } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { computeOutputSize, type RenderedDrawing, updateRegion } from "./render-region";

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

/** Returns null if the pixels of `stored` are not those that `options` gives for its drawing. */
function decodeThumbnail(
  { skia }: RenderContext,
  { pngBytes, drawing }: StoredThumbnail,
  { bounds, scale }: { bounds: Bounds; scale: number },
): RenderedDrawing | null {
  if (drawing.model || !isDeepEqual(getGalleryThumbnailBounds(drawing), bounds)) return null;
  const decodedImage = decodeImage(skia, pngBytes);
  if (!decodedImage) return null;
  const image = readImagePixels(decodedImage);
  decodedImage.dispose();
  const { width, height } = computeOutputSize(getBoundsSize(bounds), scale);
  return image.width === width && image.height === height ? { drawing, image } : null;
}

/** Renders `getGalleryThumbnailBounds`, drawing only what differs from `stored`. */
export function* renderFlatThumbnail(
  context: RenderContext,
  drawing: Drawing,
  stored: StoredThumbnail | null,
): Job<PixelImage> {
  const bounds = getGalleryThumbnailBounds(drawing);
  const { width, height } = getBoundsSize(bounds);
  const scale = FILE_THUMBNAIL_SIDE_PX / Math.max(width, height);
  const options = { bounds, scale, colorProfile: "srgb" } as const;
  const previous = stored && decodeThumbnail(context, stored, options);
  yield;
  return (yield* updateRegion(context, drawing, options, previous)).image;
}

/** Returns the PNG that the gallery shows. For a drawing with pages, it is the first page. */
export function* renderGalleryThumbnail(
  context: RenderContext,
  drawing: Drawing,
  stored: StoredThumbnail | null = null,
): Job<Uint8Array> {
  if (drawing.model) return yield* renderThumbnail(context, drawing);
  return encodePng(context.skia, yield* renderFlatThumbnail(context, drawing, stored));
}
