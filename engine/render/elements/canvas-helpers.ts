import type { SkCanvas, SkPaint, SkShader } from "@shopify/react-native-skia";

import type { Color } from "@/engine/color/color";
import type { Bounds } from "@/engine/geometry/bounds";
import { IDENTITY_MATRIX, type Matrix } from "@/engine/geometry/matrix";
import type { RenderContext } from "@/engine/render/render-context";
import type { NativeResource } from "@/engine/render/resource-cache";
import type { SkiaBlendMode } from "@/engine/render/skia-api";

/** A nominal size for the cache's budget. */
const PAINT_BYTE_COUNT = 1024;

interface SolidPaint extends NativeResource {
  readonly paint: SkPaint;
  color: Color | null;
}

function createSolidPaint({ skia }: RenderContext, blendMode: SkiaBlendMode): SolidPaint {
  const paint = skia.Paint();
  paint.setBlendMode(blendMode);
  return { paint, color: null, dispose: () => paint.dispose() };
}

/** Returns a shared antialiased paint, which is valid until the next call. */
export function getSolidPaint(
  context: RenderContext,
  color: Color,
  blendMode: SkiaBlendMode,
): SkPaint {
  const solidPaint = context.resources.getResource(
    `solidPaint:${blendMode}`,
    () => createSolidPaint(context, blendMode),
    () => PAINT_BYTE_COUNT,
  );
  // Consecutive strokes usually share a color, and then cost one call into Skia each.
  if (!solidPaint.color?.every((channel, index) => channel === color[index])) {
    solidPaint.paint.setColor(Float32Array.from(color));
    solidPaint.color = color;
  }
  return solidPaint.paint;
}

export function getShaderPaint(
  context: RenderContext,
  cacheKey: object,
  blendMode: SkiaBlendMode,
  createShader: () => SkShader,
): SkPaint {
  function createPaint(): SkPaint {
    const paint = context.skia.Paint();
    const shader = createShader();
    paint.setShader(shader);
    paint.setBlendMode(blendMode);
    shader.dispose();
    return paint;
  }

  return context.resources.getResource(cacheKey, createPaint, () => PAINT_BYTE_COUNT);
}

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
