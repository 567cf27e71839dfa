import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import { isWetBrush } from "@/engine/brush/brush";
import { computeCenterline } from "@/engine/brush/centerline";
import { cutCenterline, type IndexRange } from "@/engine/brush/centerline-cuts";
import { buildSegmentMeshes, computeMinRadiusPx } from "@/engine/brush/segment-meshes";
import type { StrokeData } from "@/engine/brush/stroke-data";
import { writeOutline } from "@/engine/brush/stroke-outline";
import { splitIntoSegments } from "@/engine/brush/stroke-segment";
import { computeColoredCenterline } from "@/engine/brush/wet-mixing";
import { replaceAlpha, WHITE } from "@/engine/color/color";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifierToBounds } from "@/engine/drawing/element-bounds";
import { composeTransforms, computeLocalScale, computePlacement } from "@/engine/drawing/placement";
import { expandBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { drawWithMatrix, getPixelScale, getSolidPaint } from "./canvas-helpers";
import { compositeCoverage } from "./composite-coverage";
import { drawClipped } from "./draw-fill";
import { createPath, getPathByteCount } from "./skia-path";
import { BYTES_PER_VERTEX, createStrokeVertices, type StrokeVertices } from "./stroke-vertices";

/** Keeps each mesh within the 16-bit indices of `MakeVertices`. */
const SPANS_PER_MESH = 32;

/** A stroke, or an erasure, with the modifiers that apply to it. */
export interface ModifiedStroke {
  readonly stroke: StrokeData;
  readonly cuts: readonly IndexRange[];
  /** Only the transforms and warps have an effect. */
  readonly modifiers: readonly Modifier[];
}

/** True for a stroke that is one path in one color. */
export function isSolidStroke({ brushSnapshot }: StrokeData): boolean {
  return brushSnapshot.geometry === "outline" && !brushSnapshot.grainImage;
}

function getOutlinePath(
  context: RenderContext,
  { stroke, cuts }: ModifiedStroke,
  deformations: readonly Modifier[],
): SkPath {
  const brush = stroke.brushSnapshot;
  return context.resources.getResource(
    getCacheKey(stroke.points, [brush, stroke.diameterPx, ...cuts, ...deformations]),
    () =>
      createPath(context.skia, deformations, (writer) => {
        const parts = cutCenterline(computeCenterline(stroke), cuts);
        parts.forEach((nodes) => writeOutline(writer, brush, nodes));
      }),
    getPathByteCount,
  );
}

function getVertices(
  context: RenderContext,
  { stroke, cuts }: ModifiedStroke,
  deformations: readonly Modifier[],
  minRadiusPx: number,
): StrokeVertices {
  const brush = stroke.brushSnapshot;
  const shapeInputs = [brush, stroke.diameterPx, stroke.randomSeed, minRadiusPx];
  const colorInputs = isWetBrush(brush) ? [stroke.color, stroke.sampledColors] : [];
  return context.resources.getResource(
    getCacheKey(stroke.points, [...shapeInputs, ...colorInputs, ...cuts, ...deformations]),
    () => {
      const meshes = cutCenterline(computeColoredCenterline(stroke), cuts)
        .flatMap((nodes) => splitIntoSegments(nodes, SPANS_PER_MESH))
        .flatMap((segment) => buildSegmentMeshes(stroke, segment, minRadiusPx));
      return createStrokeVertices(context, brush, meshes, deformations);
    },
    ({ vertexCount }) => vertexCount * BYTES_PER_VERTEX,
  );
}

function drawUnclippedStroke(
  context: RenderContext,
  canvas: SkCanvas,
  modifiedStroke: ModifiedStroke,
  blendMode: SkiaBlendMode,
): void {
  const { stroke, modifiers } = modifiedStroke;
  const brush = stroke.brushSnapshot;
  const { deformations, matrix } = computePlacement(modifiers);

  if (isSolidStroke(stroke)) {
    const path = getOutlinePath(context, modifiedStroke, deformations);
    const color = replaceAlpha(stroke.color, stroke.color[3] * brush.opacity);
    drawWithMatrix(canvas, matrix, () =>
      canvas.drawPath(path, getSolidPaint(context, color, blendMode)),
    );
    return;
  }

  const pixelScale =
    getPixelScale(canvas) * computeLocalScale(modifiers, getBoundsCenter(stroke.localBounds));
  const minRadiusPx = computeMinRadiusPx(stroke, pixelScale);
  const bounds = modifiers.reduce(
    applyModifierToBounds,
    expandBounds(stroke.localBounds, minRadiusPx),
  );
  const options = { blendMode, pixelScale, bounds, grainMatrix: composeTransforms(modifiers) };

  function drawCoverage(): void {
    if (brush.geometry === "outline") {
      const path = getOutlinePath(context, modifiedStroke, deformations);
      canvas.drawPath(path, getSolidPaint(context, WHITE, SkiaBlendMode.SrcOver));
    } else {
      getVertices(context, modifiedStroke, deformations, minRadiusPx).draw(canvas);
    }
  }

  compositeCoverage(context, canvas, stroke, options, () =>
    drawWithMatrix(canvas, matrix, drawCoverage),
  );
}

export function drawStroke(
  context: RenderContext,
  canvas: SkCanvas,
  modifiedStroke: ModifiedStroke,
  blendMode: SkiaBlendMode,
): void {
  const { stroke, modifiers } = modifiedStroke;
  drawClipped(context, canvas, stroke.clipPath, modifiers, () =>
    drawUnclippedStroke(context, canvas, modifiedStroke, blendMode),
  );
}
