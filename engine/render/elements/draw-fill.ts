import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import type { PathWriter } from "@/engine/brush/path-writer";
import type { Fill, Modifier } from "@/engine/drawing/element";
import { computePlacement } from "@/engine/drawing/placement";
import type { RenderContext } from "@/engine/render/render-context";
import { FillType, type SkiaApi, type SkiaBlendMode } from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { drawWithMatrix, getSolidPaint } from "./canvas-helpers";
import { createPath, getPathByteCount } from "./skia-path";

function writePolygon(writer: PathWriter, coordinates: readonly number[]): void {
  if (coordinates.length === 0) return;
  writer.moveTo(coordinates[0], coordinates[1]);
  for (let index = 2; index < coordinates.length; index += 2) {
    writer.lineTo(coordinates[index], coordinates[index + 1]);
  }
  // The closing edge is explicit so that a warp bends it too.
  writer.lineTo(coordinates[0], coordinates[1]);
}

function createFillPath(skia: SkiaApi, fill: Fill, deformations: readonly Modifier[]): SkPath {
  const nonzeroPath = createPath(skia, deformations, (writer) =>
    fill.contours.forEach((contour) => writePolygon(writer, contour)),
  );
  const builder = skia.PathBuilder.MakeFromPath(nonzeroPath);
  const path = builder.setFillType(FillType.EvenOdd).build();
  builder.dispose();
  nonzeroPath.dispose();
  return path;
}

export function drawFill(
  context: RenderContext,
  canvas: SkCanvas,
  fill: Fill,
  blendMode: SkiaBlendMode,
): void {
  const { deformations, matrix } = computePlacement(fill.modifiers);
  const path = context.resources.getResource(
    getCacheKey(fill.contours, deformations),
    () => createFillPath(context.skia, fill, deformations),
    getPathByteCount,
  );
  drawWithMatrix(canvas, matrix, () =>
    canvas.drawPath(path, getSolidPaint(context, fill.color, blendMode)),
  );
}
