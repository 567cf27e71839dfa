import type { SkCanvas } from "@shopify/react-native-skia";

import type { IndexRange } from "@/engine/brush/centerline-cuts";
import { computeMinRadiusPx } from "@/engine/brush/segment-meshes";
import type { StrokeData } from "@/engine/brush/stroke-data";
import { replaceAlpha, WHITE } from "@/engine/color/color";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifierToBounds } from "@/engine/drawing/element-bounds";
import { composeTransforms, computeLocalScale, computePlacement } from "@/engine/drawing/placement";
import { expandBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { drawWithMatrix, getPixelScale } from "./canvas-helpers";
import { compositeCoverage } from "./composite-coverage";
import { drawClipped } from "./draw-fill";
import { getSolidPaint } from "./shared-paint";
import { loadOutlinePath, loadVertices, type StrokeShape } from "./stroke-geometry";
import { drawStrokeVertices } from "./stroke-vertices";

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

/** Returns a function that draws the coverage of `shape`. It is valid until the job's next yield. */
function* prepareCoverage(
  context: RenderContext,
  canvas: SkCanvas,
  shape: StrokeShape,
  minRadiusPx: number,
): Job<() => void> {
  const brush = shape.stroke.brushSnapshot;
  if (brush.geometry === "outline") {
    const path = yield* loadOutlinePath(context, shape);
    return () => canvas.drawPath(path, getSolidPaint(context, WHITE, SkiaBlendMode.SrcOver));
  }
  const vertices = yield* loadVertices(context, shape, minRadiusPx);
  return () => drawStrokeVertices(context, canvas, brush, vertices);
}

/** Yields only while it builds geometry. */
export function* drawStroke(
  context: RenderContext,
  canvas: SkCanvas,
  { stroke, cuts, modifiers }: ModifiedStroke,
  blendMode: SkiaBlendMode,
): Job {
  const { deformations, matrix } = computePlacement(modifiers);
  const shape = { stroke, cuts, deformations };

  if (isSolidStroke(stroke)) {
    const path = yield* loadOutlinePath(context, shape);
    const color = replaceAlpha(stroke.color, stroke.color[3] * stroke.brushSnapshot.opacity);
    drawClipped(context, canvas, stroke.clipPath, modifiers, () =>
      drawWithMatrix(canvas, matrix, () =>
        canvas.drawPath(path, getSolidPaint(context, color, blendMode)),
      ),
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
  const drawCoverage = yield* prepareCoverage(context, canvas, shape, minRadiusPx);
  drawClipped(context, canvas, stroke.clipPath, modifiers, () =>
    compositeCoverage(context, canvas, stroke, options, () =>
      drawWithMatrix(canvas, matrix, drawCoverage),
    ),
  );
}
