import type { Drawing } from "@/engine/drawing/drawing";
import type { Bounds } from "@/engine/geometry/bounds";
import type { Point, Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import { getScreenScale, getVisibleCanvasBounds, type Viewport } from "@/engine/geometry/viewport";
import {
  createFittedViewport,
  panViewport,
  zoomViewport,
} from "@/engine/geometry/viewport-navigation";
import type { Job } from "@/engine/jobs/job";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { type RenderedDrawing, updateRegion } from "@/engine/render/render-region";

const MAX_MAGNIFICATION = 32;

/** The visible part of a reference picture, independent of the size of its window. */
export interface PictureCrop {
  /** 1 shows the whole picture. */
  readonly magnification: number;
  /** The offset of the view from the center, as fractions of the picture's size. */
  readonly offset: Point;
}

export const INITIAL_CROP: PictureCrop = { magnification: 1, offset: { x: 0, y: 0 } };

function constrainCrop({ magnification, offset }: PictureCrop): PictureCrop {
  const maxOffset = (1 - 1 / magnification) / 2;
  return {
    magnification,
    offset: {
      x: clamp(offset.x, -maxOffset, maxOffset),
      y: clamp(offset.y, -maxOffset, maxOffset),
    },
  };
}

export function zoomCrop(crop: PictureCrop, factor: number): PictureCrop {
  return constrainCrop({
    ...crop,
    magnification: clamp(crop.magnification * factor, 1, MAX_MAGNIFICATION),
  });
}

export function panCrop(
  { magnification, offset }: PictureCrop,
  pictureSize: Size,
  viewport: Viewport,
  screenOffset: Point,
): PictureCrop {
  const scale = getScreenScale(viewport);
  const x = offset.x - screenOffset.x / (scale * pictureSize.width);
  const y = offset.y - screenOffset.y / (scale * pictureSize.height);
  return constrainCrop({ magnification, offset: { x, y } });
}

export function getPictureViewport(
  pictureSize: Size,
  viewSize: Size,
  pixelRatio: number,
  { magnification, offset }: PictureCrop,
): Viewport {
  const viewport = zoomViewport(
    createFittedViewport(pictureSize, viewSize, pixelRatio),
    magnification,
  );
  const scale = getScreenScale(viewport);
  return panViewport(viewport, {
    x: -offset.x * pictureSize.width * scale,
    y: -offset.y * pictureSize.height * scale,
  });
}

/** The renderer redraws only what changed in the drawing for as long as `viewport` is the same. */
export function createPictureRenderer(
  context: RenderContext,
): (drawing: Drawing, viewport: Viewport) => Job<{ uri: string; bounds: Bounds }> {
  let previous: { viewport: Viewport; rendered: RenderedDrawing } | null = null;
  return function* (drawing, viewport) {
    const bounds = getVisibleCanvasBounds(viewport);
    const options = { bounds, scale: viewport.zoom, colorProfile: "srgb" } as const;
    const rendered = yield* updateRegion(
      context,
      drawing,
      options,
      previous?.viewport === viewport ? previous.rendered : null,
    );
    previous = { viewport, rendered };
    return { uri: encodePngDataUri(context.skia, rendered.image), bounds };
  };
}
