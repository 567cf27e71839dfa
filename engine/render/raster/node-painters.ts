import type { SkCanvas } from "@shopify/react-native-skia";

import { type Bounds, getBoundsCorners, hasOverlap } from "@/engine/geometry/bounds";
import { invertMatrix, type Matrix, transformPoint } from "@/engine/geometry/matrix";
import { runJobSync } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import type { IsolationOptions, SceneNodeOfKind } from "@/engine/render/scene/scene-node";
import { ClipOp, type SkiaApi, SkiaBlendMode, TileMode } from "@/engine/render/skia-api";

import type { Painter } from "./raster";
import type { Region } from "./raster-pass";

/** The nodes that are drawn with canvas commands alone, without capturing their children. */
export type DirectNode = SceneNodeOfKind<
  "color" | "segments" | "sequence" | "isolate" | "mask" | "clip" | "liveMark"
>;

function beginLayer(skia: SkiaApi, canvas: SkCanvas, options: Partial<IsolationOptions>): void {
  const paint = skia.Paint();
  const colorFilter = options.colorMatrix && skia.ColorFilter.MakeMatrix([...options.colorMatrix]);
  paint.setBlendMode(options.blendMode ?? SkiaBlendMode.SrcOver);
  paint.setAlphaf(options.opacity ?? 1);
  if (colorFilter) paint.setColorFilter(colorFilter);
  canvas.saveLayer(paint);
  colorFilter?.dispose();
  paint.dispose();
}

export function createTransformedPainter(matrix: Matrix, painter: Painter): Painter {
  return function* (canvas) {
    canvas.save();
    canvas.concat([...matrix]);
    yield* painter(canvas);
    canvas.restore();
  };
}

export function createBlurredPainter(skia: SkiaApi, sigmaPx: number, painter: Painter): Painter {
  return function* (canvas) {
    const paint = skia.Paint();
    const imageFilter = skia.ImageFilter.MakeBlur(sigmaPx, sigmaPx, TileMode.Decal, null);
    paint.setImageFilter(imageFilter);
    canvas.saveLayer(paint);
    imageFilter.dispose();
    paint.dispose();
    yield* painter(canvas);
    canvas.restore();
  };
}

/** Clips to `bounds` as transformed by `matrix`, without changing the matrix of `canvas`. */
export function clipToBounds(
  skia: SkiaApi,
  canvas: SkCanvas,
  bounds: Bounds,
  matrix: Matrix,
  isAntialiased: boolean,
): void {
  const corners = getBoundsCorners(bounds).map((corner) => transformPoint(matrix, corner));
  const path = skia.Path.Polygon(corners, true);
  canvas.clipPath(path, ClipOp.Intersect, isAntialiased);
  path.dispose();
}

/** `childPainters` is parallel to `node.children`. */
export function createNodePainter(
  context: RenderContext,
  node: DirectNode,
  region: Region,
  childPainters: readonly Painter[],
): Painter {
  const { skia } = context;
  const [paintFirstChild, paintSecondChild] = childPainters;
  switch (node.kind) {
    case "color":
      return function* (canvas) {
        canvas.drawColor(Float32Array.from(node.color), SkiaBlendMode.SrcOver);
      };
    case "segments":
      return createTransformedPainter(region.canvasToPixel, function* (canvas) {
        for (const segment of node.segments.slice(0, node.segmentCount)) {
          if (!hasOverlap(segment.bounds, region.canvasBounds)) continue;
          segment.draw(canvas);
          yield;
        }
      });
    case "sequence":
      return function* (canvas) {
        for (const paintChild of childPainters) yield* paintChild(canvas);
      };
    case "isolate":
      return function* (canvas) {
        beginLayer(skia, canvas, node);
        yield* paintFirstChild(canvas);
        canvas.restore();
      };
    case "mask":
      return function* (canvas) {
        canvas.saveLayer();
        yield* paintFirstChild(canvas);
        beginLayer(skia, canvas, { blendMode: SkiaBlendMode.DstIn });
        yield* paintSecondChild(canvas);
        canvas.restore();
        canvas.restore();
      };
    case "clip":
      return function* (canvas) {
        canvas.save();
        clipToBounds(skia, canvas, node.bounds, region.canvasToPixel, false);
        yield* paintFirstChild(canvas);
        canvas.restore();
      };
    case "liveMark":
      return createTransformedPainter(region.canvasToPixel, function* (canvas) {
        const paintBuffer = createTransformedPainter(
          invertMatrix(region.canvasToPixel),
          paintFirstChild,
        );
        node.liveMark.composite(canvas, () => runJobSync(paintBuffer(canvas)));
      });
  }
}
