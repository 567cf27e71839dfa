import type { SkCanvas, SkImage, SkRect, SkShader, SkSurface } from "@shopify/react-native-skia";

import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import { createTranslation } from "@/engine/geometry/matrix";
import type { Job } from "@/engine/jobs/job";
import { interceptYields } from "@/engine/jobs/progress";
import type { RenderContext } from "@/engine/render/render-context";
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkiaApi,
  SkiaBlendMode,
  TileMode,
} from "@/engine/render/skia-api";

const FLUSH_INTERVAL_MS = 2;

/** Draws in output pixel coordinates. It may run more than once. */
export type Painter = (canvas: SkCanvas) => Job;

/** Captured pixels. Those from a GPU surface can be drawn only on that surface. */
export interface Raster {
  /** In output pixel coordinates. */
  readonly bounds: Bounds;
  /** The caller owns the shader, which is positioned at `bounds`. */
  createShader(filterMode?: FilterMode): SkShader;
  draw(canvas: SkCanvas): void;
  dispose(): void;
}

export interface ImageRaster extends Raster {
  readonly image: SkImage;
}

export function createSkiaRect(skia: SkiaApi, bounds: Bounds): SkRect {
  const { width, height } = getBoundsSize(bounds);
  return skia.XYWHRect(bounds.minX, bounds.minY, width, height);
}

/** Returns the color matrix that multiplies red, green and blue by `gain`. */
export function createGainMatrix(gain: number): number[] {
  return [gain, 0, 0, 0, 0, 0, gain, 0, 0, 0, 0, 0, gain, 0, 0, 0, 0, 0, 1, 0];
}

/** Fills `bounds` with `shader` and disposes of the shader. */
export function fillWithShader(
  skia: SkiaApi,
  canvas: SkCanvas,
  bounds: Bounds,
  shader: SkShader,
  blendMode: SkiaBlendMode = SkiaBlendMode.SrcOver,
): void {
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  paint.setBlendMode(blendMode);
  canvas.drawRect(createSkiaRect(skia, bounds), paint);
  paint.dispose();
  shader.dispose();
}

export function createRasterPainter(rasters: readonly Raster[]): Painter {
  return function* (canvas) {
    for (const raster of rasters) raster.draw(canvas);
  };
}

/** Takes ownership of `image`. */
export function createImageRaster(skia: SkiaApi, image: SkImage, bounds: Bounds): ImageRaster {
  return {
    bounds,
    image,
    createShader(filterMode = FilterMode.Nearest) {
      const matrix = skia.Matrix(createTranslation(bounds.minX, bounds.minY));
      const shader = image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        filterMode,
        MipmapMode.None,
        matrix,
      );
      matrix.dispose();
      return shader;
    },
    draw: (canvas) => canvas.drawImage(image, bounds.minX, bounds.minY),
    dispose: () => image.dispose(),
  };
}

/** Skia executes the recorded commands in one call, at the next flush, so they must not pile up. */
function flushPeriodically(surface: SkSurface, paintJob: Job): Job {
  let flushTimeMs = performance.now();
  return interceptYields(paintJob, function* () {
    if (performance.now() - flushTimeMs >= FLUSH_INTERVAL_MS) {
      surface.flush();
      flushTimeMs = performance.now();
    }
    yield;
  });
}

/** Captures what `painter` draws inside `bounds`, which must fit `surface`, at 8 bits a channel. */
export function* captureRaster(
  { skia }: RenderContext,
  surface: SkSurface,
  bounds: Bounds,
  painter: Painter,
): Job<ImageRaster> {
  const canvas = surface.getCanvas();
  const { width, height } = getBoundsSize(bounds);
  const surfaceRect = skia.XYWHRect(0, 0, width, height);
  const saveCount = canvas.save();
  try {
    canvas.clipRect(surfaceRect, ClipOp.Intersect, false);
    canvas.clear(new Float32Array(4));
    canvas.translate(-bounds.minX, -bounds.minY);
    yield* flushPeriodically(surface, painter(canvas));
  } finally {
    canvas.restoreToCount(saveCount);
  }
  surface.flush();
  yield;
  return createImageRaster(skia, surface.makeImageSnapshot(surfaceRect), bounds);
}
