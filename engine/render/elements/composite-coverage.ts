/**
 * Turns the accumulated coverage of a stroke into paint: coverage × grain, then a threshold, then
 * color and opacity. The threshold runs per target pixel, so grain has sharp edges at any zoom.
 */
import type { SkCanvas } from "@shopify/react-native-skia";

import { isWetBrush } from "@/engine/brush/brush";
import { hashToFraction } from "@/engine/brush/random";
import { computeResolvedFraction } from "@/engine/brush/segment-meshes";
import type { StrokeStyle } from "@/engine/brush/stroke-data";
import type { Bounds } from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
} from "@/engine/geometry/matrix";
import { interpolateLinear } from "@/engine/geometry/scalar";
import type { RenderContext } from "@/engine/render/render-context";
import type { SkiaBlendMode } from "@/engine/render/skia-api";

import { beginBoundedLayer, drawWithMatrix } from "./canvas-helpers";
import { type AlphaThreshold, getCoveragePaint } from "./coverage-paint";
import { getGrainPaint } from "./grain-paint";

/** The coverage that becomes half opaque at high contrast. */
const THRESHOLD = 0.3;
const MAX_GAIN = 50;
/** Limits the gain so that the threshold's ramp spans about one target pixel. */
const GAIN_PER_PIXEL = 6;
/** Approximates the mean tone of grain that is too small to resolve. */
const UNRESOLVED_GRAIN_GAIN = 3;
const MAX_HAIRLINE_GAIN = 2;
const MAX_GRAIN_SHIFT_TEXELS = 1024;
/** The nominal resolution of a tip, which sets the detail of a brush without grain. */
const TIP_TEXEL_COUNT = 96;

export interface CompositeOptions {
  readonly blendMode: SkiaBlendMode;
  /** Target pixels per local pixel of the stroke. */
  readonly pixelScale: number;
  /** Maps the stroke's local coordinates to the canvas's current ones. */
  readonly grainMatrix: Matrix;
  /** Contains all coverage. Null is the whole clip. */
  readonly bounds: Bounds | null;
}

function computeThreshold(style: StrokeStyle, pixelScale: number): AlphaThreshold {
  const { brushSnapshot: brush, diameterPx } = style;
  const texelPx = brush.grainImage ? brush.grainScale : diameterPx / TIP_TEXEL_COUNT;
  const contrastGain = 1 / (1 - brush.contrast * (1 - 1 / MAX_GAIN));
  const resolutionGain = Math.max(UNRESOLVED_GRAIN_GAIN, GAIN_PER_PIXEL * pixelScale * texelPx);
  const gain = Math.min(contrastGain, resolutionGain);
  const offset = Math.min(0, 0.5 - THRESHOLD * gain);
  // A hairline covers too little of any pixel to pass a threshold.
  const strength = computeResolvedFraction(style, pixelScale);
  const hairlineGain = Math.min(gain, MAX_HAIRLINE_GAIN);
  return { gain: interpolateLinear(hairlineGain, gain, strength), offset: offset * strength };
}

function multiplyByGrain(
  context: RenderContext,
  canvas: SkCanvas,
  style: StrokeStyle,
  options: CompositeOptions,
): void {
  const brush = style.brushSnapshot;
  const paint = getGrainPaint(context, brush, options.pixelScale);
  if (!paint) return;
  const getShift = (axisIndex: number): number =>
    brush.grainShifts
      ? Math.floor(hashToFraction(style.randomSeed, axisIndex) * MAX_GRAIN_SHIFT_TEXELS)
      : 0;
  const shift = createTranslation(getShift(0), getShift(1));
  const matrix = composeMatrices(shift, createScaling(brush.grainScale), options.grainMatrix);
  drawWithMatrix(canvas, matrix, () => canvas.drawPaint(paint));
}

export function compositeCoverage(
  context: RenderContext,
  canvas: SkCanvas,
  style: StrokeStyle,
  options: CompositeOptions,
  drawCoverage: () => void,
): void {
  const { brushSnapshot: brush, color } = style;
  const paint = getCoveragePaint(context, options.blendMode, {
    ...computeThreshold(style, options.pixelScale),
    // A wet stroke keeps the colors of its vertices.
    tint: isWetBrush(brush) ? null : color,
    opacity: color[3] * brush.opacity,
  });
  beginBoundedLayer(context, canvas, paint, options.bounds);
  drawCoverage();
  multiplyByGrain(context, canvas, style, options);
  canvas.restore();
}
