/**
 * Turns the accumulated coverage of a stroke into paint: coverage × grain, then a threshold, then
 * color and opacity. The threshold runs per target pixel, so grain has sharp edges at any zoom.
 */
import type { SkCanvas, SkColorFilter, SkImage, SkPaint } from "@shopify/react-native-skia";

import { type Brush, isWetBrush } from "@/engine/brush/brush";
import { hashToFraction } from "@/engine/brush/random";
import type { StrokeStyle } from "@/engine/brush/stroke-data";
import type { Bounds } from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
} from "@/engine/geometry/matrix";
import type { RenderContext } from "@/engine/render/render-context";
import {
  FilterMode,
  MipmapMode,
  type SkiaApi,
  SkiaBlendMode,
  TileMode,
} from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { drawInLayer, drawWithMatrix, PAINT_BYTE_COUNT } from "./canvas-helpers";
import { getDecodedImage } from "./decoded-image";

/** The coverage that becomes half opaque at high contrast. */
const THRESHOLD = 0.3;
const MAX_GAIN = 25;
/** Limits the gain so that the threshold's ramp spans about one target pixel. */
const GAIN_PER_PIXEL = 3.5;
/** Approximates the mean tone of grain that is too small to resolve. */
const UNRESOLVED_GRAIN_GAIN = 3;
const MAX_GRAIN_SHIFT_TEXELS = 1024;
/** From this many target pixels per texel, bilinear filtering would show as facets. */
const CUBIC_FILTER_MIN_SCALE = 2;

export interface CompositeOptions {
  readonly blendMode: SkiaBlendMode;
  /** Target pixels per local pixel of the stroke. */
  readonly pixelScale: number;
  /** Maps the stroke's local coordinates to the canvas's current ones. */
  readonly grainMatrix: Matrix;
  /** Contains all coverage. Null is the whole clip. */
  readonly bounds: Bounds | null;
}

function createAlphaFilter(
  skia: SkiaApi,
  redWeight: number,
  alphaWeight: number,
  offset: number,
): SkColorFilter {
  const identityRows = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0];
  return skia.ColorFilter.MakeMatrix([...identityRows, redWeight, 0, 0, alphaWeight, offset]);
}

function createThresholdFilter(skia: SkiaApi, brush: Brush, pixelScale: number): SkColorFilter {
  const contrastGain = 1 / (1 - brush.contrast * (1 - 1 / MAX_GAIN));
  const resolutionGain = Math.max(
    UNRESOLVED_GRAIN_GAIN,
    GAIN_PER_PIXEL * pixelScale * brush.grainScale,
  );
  const gain = Math.min(contrastGain, resolutionGain);
  return createAlphaFilter(skia, 0, gain, Math.min(0, 0.5 - THRESHOLD * gain));
}

/** A wet stroke keeps the colors of its vertices. */
function createTintFilter(skia: SkiaApi, { brushSnapshot, color }: StrokeStyle): SkColorFilter {
  const [red, green, blue, alpha] = color;
  const opacity = alpha * brushSnapshot.opacity;
  if (isWetBrush(brushSnapshot)) return createAlphaFilter(skia, 0, opacity, 0);
  const constantRows = [red, green, blue].flatMap((channel) => [0, 0, 0, 0, channel]);
  return skia.ColorFilter.MakeMatrix([...constantRows, 0, 0, 0, opacity, 0]);
}

function createGrainPaint(
  skia: SkiaApi,
  image: SkImage,
  depth: number,
  isMagnified: boolean,
): SkPaint {
  const shader = isMagnified
    ? image.makeShaderCubic(TileMode.Repeat, TileMode.Repeat, 0, 0.5)
    : image.makeShaderOptions(
        TileMode.Repeat,
        TileMode.Repeat,
        FilterMode.Linear,
        MipmapMode.Linear,
      );
  const heightToAlpha = createAlphaFilter(skia, depth, 0, 1 - depth);
  const paint = skia.Paint();
  paint.setShader(shader);
  paint.setColorFilter(heightToAlpha);
  paint.setBlendMode(SkiaBlendMode.DstIn);
  shader.dispose();
  heightToAlpha.dispose();
  return paint;
}

function multiplyByGrain(
  context: RenderContext,
  canvas: SkCanvas,
  style: StrokeStyle,
  options: CompositeOptions,
): void {
  const brush = style.brushSnapshot;
  const image = brush.grainImage && getDecodedImage(context, brush.grainImage);
  if (!image) return;
  const isMagnified = options.pixelScale * brush.grainScale >= CUBIC_FILTER_MIN_SCALE;
  const paint = context.resources.getResource(
    getCacheKey(brush, ["grain", isMagnified]),
    () => createGrainPaint(context.skia, image, brush.grainDepth, isMagnified),
    () => PAINT_BYTE_COUNT,
  );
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
  const threshold = createThresholdFilter(skia, style.brushSnapshot, options.pixelScale);
  const tint = createTintFilter(skia, style);
  const filter = skia.ColorFilter.MakeCompose(tint, threshold);
  const paint = skia.Paint();
  paint.setColorFilter(filter);
  paint.setBlendMode(options.blendMode);
  drawInLayer(context, canvas, paint, options.bounds, () => {
    drawCoverage();
    multiplyByGrain(context, canvas, style, options);
  });
  [paint, filter, tint, threshold].forEach((resource) => resource.dispose());
}
