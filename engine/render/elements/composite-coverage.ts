/**
 * Turns the accumulated coverage of a stroke into paint: coverage × grain, then a threshold, then
 * color and opacity. The threshold runs per target pixel, so grain has sharp edges at any zoom.
 */
import type { SkCanvas, SkColorFilter } from "@shopify/react-native-skia";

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
import type { SkiaApi, SkiaBlendMode } from "@/engine/render/skia-api";

import { beginBoundedLayer, drawWithMatrix } from "./canvas-helpers";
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

function createAlphaFilter(skia: SkiaApi, alphaWeight: number, offset: number): SkColorFilter {
  const identityRows = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0];
  return skia.ColorFilter.MakeMatrix([...identityRows, 0, 0, 0, alphaWeight, offset]);
}

function createThresholdFilter(
  skia: SkiaApi,
  style: StrokeStyle,
  pixelScale: number,
): SkColorFilter {
  const { brushSnapshot: brush, diameterPx } = style;
  const texelPx = brush.grainImage ? brush.grainScale : diameterPx / TIP_TEXEL_COUNT;
  const contrastGain = 1 / (1 - brush.contrast * (1 - 1 / MAX_GAIN));
  const resolutionGain = Math.max(UNRESOLVED_GRAIN_GAIN, GAIN_PER_PIXEL * pixelScale * texelPx);
  const gain = Math.min(contrastGain, resolutionGain);
  const offset = Math.min(0, 0.5 - THRESHOLD * gain);
  // A hairline covers too little of any pixel to pass a threshold.
  const strength = computeResolvedFraction(style, pixelScale);
  const hairlineGain = Math.min(gain, MAX_HAIRLINE_GAIN);
  return createAlphaFilter(
    skia,
    interpolateLinear(hairlineGain, gain, strength),
    offset * strength,
  );
}

/** A wet stroke keeps the colors of its vertices. */
function createTintFilter(skia: SkiaApi, { brushSnapshot, color }: StrokeStyle): SkColorFilter {
  const [red, green, blue, alpha] = color;
  const opacity = alpha * brushSnapshot.opacity;
  if (isWetBrush(brushSnapshot)) return createAlphaFilter(skia, opacity, 0);
  const constantRows = [red, green, blue].flatMap((channel) => [0, 0, 0, 0, channel]);
  return skia.ColorFilter.MakeMatrix([...constantRows, 0, 0, 0, opacity, 0]);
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
  const { skia } = context;
  const threshold = createThresholdFilter(skia, style, options.pixelScale);
  const tint = createTintFilter(skia, style);
  const filter = skia.ColorFilter.MakeCompose(tint, threshold);
  const paint = skia.Paint();
  paint.setColorFilter(filter);
  paint.setBlendMode(options.blendMode);
  beginBoundedLayer(context, canvas, paint, options.bounds);
  drawCoverage();
  multiplyByGrain(context, canvas, style, options);
  canvas.restore();
  [paint, filter, tint, threshold].forEach((resource) => resource.dispose());
}
