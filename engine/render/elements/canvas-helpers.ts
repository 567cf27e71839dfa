import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";

import type { Bounds } from "@/engine/geometry/bounds";
import { IDENTITY_MATRIX, type Matrix } from "@/engine/geometry/matrix";
import type { RenderContext } from "@/engine/render/render-context";

export function drawWithMatrix(canvas: SkCanvas, matrix: Matrix, draw: () => void): void {
  if (matrix === IDENTITY_MATRIX) return draw();
  canvas.save();
  canvas.concat([...matrix]);
  draw();
  canvas.restore();
}

/** Starts a transparent layer, which `canvas.restore` composites with `paint`. Null `bounds` is the clip. */
export function beginBoundedLayer(
  context: RenderContext,
  canvas: SkCanvas,
  paint: SkPaint,
  bounds: Bounds | null,
): void {
  const rect =
    bounds &&
    context.skia.XYWHRect(
      bounds.minX,
      bounds.minY,
      bounds.maxX - bounds.minX,
      bounds.maxY - bounds.minY,
    );
  canvas.saveLayer(paint, rect);
  rect?.dispose();
}

/** Returns the mean count of target pixels per unit of the canvas's current coordinates. */
export function getPixelScale(canvas: SkCanvas): number {
  const matrix = canvas.getTotalMatrix();
  const [scaleX, skewX, , skewY, scaleY] = matrix.get();
  matrix.dispose();
  return Math.sqrt(Math.abs(scaleX * scaleY - skewX * skewY));
}
