import { type Brush, isWetBrush } from "@/engine/brush/brush";
import { BLACK } from "@/engine/color/color";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { createBrushPreview, WET_PREVIEW_COLOR } from "@/engine/render/brush-preview";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";

/** In screen points. */
export const THUMBNAIL_SIZE: Size = { width: 186, height: 56 };

const CANVAS_PIXELS_PER_POINT = 2;
const IMAGE_PIXELS_PER_POINT = 3;
/** Fine brushes are shown larger than their default size, so that their texture is legible. */
const MAGNIFICATION = 1.4;
const MAX_MARK_HEIGHT_FRACTION = 0.44;

const EMPTY_DRAWING: Drawing = {
  ...createDrawing({
    width: THUMBNAIL_SIZE.width * CANVAS_PIXELS_PER_POINT,
    height: THUMBNAIL_SIZE.height * CANVAS_PIXELS_PER_POINT,
    dpi: 72,
    colorProfile: "srgb",
  }),
  backgroundVisible: false,
};

const thumbnailUris = new WeakMap<Brush, string>();

/** Returns a diameter at which a stroke of `brush`, scatter included, fits a preview's height. */
export function computePreviewDiameterPx(brush: Brush, heightPx: number): number {
  const maxDiameterPx = (heightPx * MAX_MARK_HEIGHT_FRACTION) / Math.max(1, 2 * brush.scatter);
  return Math.min(brush.sizeDefaultPx * MAGNIFICATION, brush.sizeMaxPx, maxDiameterPx);
}

export function findCachedThumbnail(brush: Brush): string | null {
  return thumbnailUris.get(brush) ?? null;
}

/** Returns a PNG data URI. A dry brush is black, to be tinted; a wet one shows its mixing in color. */
export function* renderBrushThumbnail(context: RenderContext, brush: Brush): Job<string> {
  const cachedUri = findCachedThumbnail(brush);
  if (cachedUri) return cachedUri;
  const preview = yield* createBrushPreview(context, EMPTY_DRAWING, {
    brushSnapshot: brush,
    color: isWetBrush(brush) ? WET_PREVIEW_COLOR : BLACK,
    diameterPx: computePreviewDiameterPx(brush, EMPTY_DRAWING.height),
  });
  const scale = IMAGE_PIXELS_PER_POINT / CANVAS_PIXELS_PER_POINT;
  const uri = encodePngDataUri(context.skia, yield* renderRegion(context, preview, { scale }));
  thumbnailUris.set(brush, uri);
  return uri;
}
