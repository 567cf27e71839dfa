import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import type { PathWriter } from "@/engine/brush/path-writer";
import type { Fill, Modifier } from "@/engine/drawing/element";
import { computePlacement, isGeometricModifier } from "@/engine/drawing/placement";
import type { RenderContext } from "@/engine/render/render-context";
import { ClipOp, FillType, type SkiaApi, type SkiaBlendMode } from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { drawWithMatrix } from "./canvas-helpers";
import { getSolidPaint } from "./shared-paint";
import { createPath, getPathByteCount } from "./skia-path";

type Contours = Fill["contours"];

export function writePolygon(writer: PathWriter, coordinates: readonly number[]): void {
  if (coordinates.length === 0) return;
  writer.moveTo(coordinates[0], coordinates[1]);
  for (let index = 2; index < coordinates.length; index += 2) {
    writer.lineTo(coordinates[index], coordinates[index + 1]);
  }
  // The closing edge is explicit so that a warp bends it too.
  writer.lineTo(coordinates[0], coordinates[1]);
}

function createFillPath(
  skia: SkiaApi,
  contours: Contours,
  deformations: readonly Modifier[],
): SkPath {
  const writeContours = (writer: PathWriter): void =>
    contours.forEach((contour) => writePolygon(writer, contour));
  return createPath(skia, deformations, writeContours, FillType.EvenOdd);
}

function getContourPath(
  { skia, resources }: RenderContext,
  contours: Contours,
  deformations: readonly Modifier[],
): SkPath {
  return resources.getResource(
    getCacheKey(contours, deformations),
    () => createFillPath(skia, contours, deformations),
    getPathByteCount,
  );
}

/** Runs `draw` clipped to `contours` as moved by `modifiers`, or unclipped without `contours`. */
export function drawClipped(
  context: RenderContext,
  canvas: SkCanvas,
  contours: Contours | undefined,
  modifiers: readonly Modifier[],
  draw: () => void,
): void {
  if (!contours) return draw();
  canvas.save();
  canvas.clipPath(
    getContourPath(context, contours, modifiers.filter(isGeometricModifier)),
    ClipOp.Intersect,
    false,
  );
  draw();
  canvas.restore();
}

export function drawFill(
  context: RenderContext,
  canvas: SkCanvas,
  fill: Fill,
  blendMode: SkiaBlendMode,
): void {
  const { deformations, matrix } = computePlacement(fill.modifiers);
  const path = getContourPath(context, fill.contours, deformations);
  drawWithMatrix(canvas, matrix, () =>
    canvas.drawPath(path, getSolidPaint(context, fill.color, blendMode)),
  );
}
