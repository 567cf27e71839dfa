import type { Drawing } from "@/engine/drawing/drawing";
import { DEFAULT_ORBIT } from "@/engine/drawing/model/model";
import { createScaling } from "@/engine/geometry/matrix";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import { encodePng } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { type RenderedDrawing, updateRegion } from "./render-region";

/** The longer side of the thumbnail that a drawing file stores. */
export const FILE_THUMBNAIL_SIDE_PX = 512;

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
    const view = {
      orbit: DEFAULT_ORBIT,
      outputSize: { width: sidePx, height: sidePx },
      canvasToOutput: createScaling(sidePx / drawing.width),
    };
    return encodePng(
      context.skia,
      yield* renderModelPicture(context, drawing, drawing.model, view),
    );
  }
  const { image } = yield* updateThumbnail(context, drawing, sidePx, null);
  return encodePng(context.skia, image);
}
