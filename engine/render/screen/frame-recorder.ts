import type { SkCanvas, SkPicture } from "@shopify/react-native-skia";

import { convertColorProfile } from "@/engine/color/color-conversion";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Stroke } from "@/engine/drawing/element";
import { type Bounds, createSizeBounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Matrix } from "@/engine/geometry/matrix";
import { getCanvasToScreenMatrix, type Viewport } from "@/engine/geometry/viewport";
import { decodeImage } from "@/engine/render/elements/decoded-image";
import { runJobSync } from "@/engine/jobs/job";
import { drawElement } from "@/engine/render/elements/draw-element";
import type { MarkSegment } from "@/engine/render/live-mark";
import { clipToBounds } from "@/engine/render/raster/node-painters";
import { createSkiaRect } from "@/engine/render/raster/raster";
import type { RenderContext } from "@/engine/render/render-context";
import { getGalleryThumbnailBounds } from "@/engine/render/render-thumbnail";
import { FilterMode, MipmapMode, SkiaBlendMode } from "@/engine/render/skia-api";

import type { TileCache } from "./tile-cache";

/** Records what the on-screen Skia canvas shows, in screen coordinates. */
export interface FrameRecorder {
  /** The caller owns the picture. `strokes`, then `overlay`, are drawn over the tiles. */
  recordFrame(
    drawing: Drawing,
    viewport: Viewport,
    tiles: TileCache,
    strokes: readonly Stroke[],
    overlay: MarkSegment | null,
  ): SkPicture;
  dispose(): void;
}

export function createFrameRecorder(
  context: RenderContext,
  initialDrawing: Drawing,
  thumbnail: Uint8Array | null,
): FrameRecorder {
  const { skia } = context;
  // The thumbnail of a model shows the model, not its texture.
  const thumbnailImage =
    thumbnail && !initialDrawing.model ? decodeImage(skia, thumbnail.slice()) : null;
  const recorder = skia.PictureRecorder();
  let recordedStrokes: { strokes: readonly Stroke[]; picture: SkPicture } | null = null;

  function recordPicture(bounds: Bounds, draw: (canvas: SkCanvas) => void): SkPicture {
    draw(recorder.beginRecording(createSkiaRect(skia, bounds)));
    return recorder.finishRecordingAsPicture();
  }

  function drawPlaceholder(canvas: SkCanvas, drawing: Drawing, canvasToScreen: Matrix): void {
    const color = convertColorProfile(drawing.backgroundColor, drawing.colorProfile, "srgb");
    canvas.drawColor(Float32Array.from(color), SkiaBlendMode.SrcOver);
    if (!thumbnailImage) return;
    const bounds = getGalleryThumbnailBounds(initialDrawing);
    const { width, height } = getBoundsSize(bounds);
    canvas.save();
    canvas.concat([...canvasToScreen]);
    canvas.translate(bounds.minX, bounds.minY);
    canvas.scale(width / thumbnailImage.width(), height / thumbnailImage.height());
    canvas.drawImageOptions(thumbnailImage, 0, 0, FilterMode.Linear, MipmapMode.None);
    canvas.restore();
  }

  /** The picture is reused, so a frame of a pinch costs the same for any number of strokes. */
  function getStrokesPicture(strokes: readonly Stroke[], canvasBounds: Bounds): SkPicture {
    if (recordedStrokes?.strokes !== strokes) {
      recordedStrokes?.picture.dispose();
      const picture = recordPicture(canvasBounds, (canvas) =>
        strokes.forEach((stroke) => runJobSync(drawElement(context, canvas, stroke))),
      );
      recordedStrokes = { strokes, picture };
    }
    return recordedStrokes.picture;
  }

  return {
    recordFrame(drawing, viewport, tiles, strokes, overlay) {
      const canvasBounds = createSizeBounds(drawing);
      const canvasToScreen = getCanvasToScreenMatrix(viewport);
      const strokesPicture = strokes.length > 0 ? getStrokesPicture(strokes, canvasBounds) : null;

      return recordPicture(createSizeBounds(viewport.screenSize), (canvas) => {
        clipToBounds(skia, canvas, canvasBounds, canvasToScreen, true);
        if (!tiles.coversViewport()) drawPlaceholder(canvas, drawing, canvasToScreen);
        tiles.drawTiles(canvas, canvasToScreen);
        canvas.concat([...canvasToScreen]);
        if (strokesPicture) canvas.drawPicture(strokesPicture);
        overlay?.draw(canvas);
      });
    },
    dispose() {
      recordedStrokes?.picture.dispose();
      thumbnailImage?.dispose();
      recorder.dispose();
    },
  };
}
