import type { SkSurface } from "@shopify/react-native-skia";

import { BLACK, WHITE } from "@/engine/color/color";
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage, readImagePixels } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { createProgramShader, type ShaderProgram } from "@/engine/render/shaders/shader-program";
import { SaveLayerFlag, type SkiaApi, SkiaBlendMode } from "@/engine/render/skia-api";

import {
  captureRaster,
  createGainMatrix,
  fillWithShader,
  type ImageRaster,
  type Painter,
  type Raster,
} from "./raster";

// Surfaces hold 8 bits a channel, but a saveLayer can hold half floats. A value is therefore captured
// twice: rounded, and as its amplified distance (the residual) from the level below the rounded one.

/** The residual spans two 8-bit levels. */
const RESIDUAL_GAIN = 255 / 2;
const MAX_16_BIT_SAMPLE = 65_535;

const LOWER_LEVEL_SKSL = `
float3 getLowerLevel(float4 rounded) { return max(rounded.rgb - 1.0 / 255.0, 0.0); }`;

const LOWER_LEVEL_PROGRAM: ShaderProgram = {
  skslSource: `
uniform shader rounded;
${LOWER_LEVEL_SKSL}
half4 main(float2 position) { return half4(getLowerLevel(rounded.eval(position)), 1.0); }`,
  uniforms: [],
};

const RECONSTRUCTION_PROGRAM: ShaderProgram = {
  skslSource: `
uniform shader roundedColor;
uniform shader colorResidual;
uniform shader roundedAlpha;
uniform shader alphaResidual;
uniform float gain;
${LOWER_LEVEL_SKSL}
float3 addResidual(float4 rounded, float4 residual) { return getLowerLevel(rounded) + residual.rgb / gain; }
half4 main(float2 position) {
  float3 color = addResidual(roundedColor.eval(position), colorResidual.eval(position));
  float3 alpha = addResidual(roundedAlpha.eval(position), alphaResidual.eval(position));
  return half4(saturate(float4(color, alpha.r)));
}`,
  uniforms: [RESIDUAL_GAIN],
};

export interface PreciseRaster extends Raster {
  readPixels(): Job<PixelImage<Uint16Array>>;
}

function createHalfFloatPainter(skia: SkiaApi, gain: number, painter: Painter): Painter {
  return function* (canvas) {
    const paint = skia.Paint();
    const colorFilter = skia.ColorFilter.MakeMatrix(createGainMatrix(gain));
    paint.setColorFilter(colorFilter);
    canvas.saveLayer(paint, null, null, SaveLayerFlag.SaveLayerF16ColorType);
    colorFilter.dispose();
    paint.dispose();
    yield* painter(canvas);
    canvas.restore();
  };
}

/** Captures the premultiplied color or the alpha as two opaque images: rounded and residual. */
function* capturePlane(
  context: RenderContext,
  surface: SkSurface,
  bounds: Bounds,
  painter: Painter,
  plane: "color" | "alpha",
  captures: ImageRaster[],
): Job {
  const { skia } = context;
  const paintPlane: Painter = function* (canvas) {
    yield* painter(canvas);
    if (plane === "alpha") canvas.drawColor(Float32Array.from(WHITE), SkiaBlendMode.SrcIn);
    canvas.drawColor(Float32Array.from(BLACK), SkiaBlendMode.DstOver);
  };
  const rounded = yield* captureRaster(
    context,
    surface,
    bounds,
    createHalfFloatPainter(skia, 1, paintPlane),
  );
  captures.push(rounded);

  const paintResidual = createHalfFloatPainter(skia, RESIDUAL_GAIN, function* (canvas) {
    yield* paintPlane(canvas);
    const lowerLevel = createProgramShader(context, LOWER_LEVEL_PROGRAM, [rounded.createShader()]);
    fillWithShader(skia, canvas, bounds, lowerLevel, SkiaBlendMode.Difference);
  });
  captures.push(yield* captureRaster(context, surface, bounds, paintResidual));
}

function addResidual(rounded: number, residual: number): number {
  return Math.min(1, (Math.max(rounded - 1, 0) + residual / RESIDUAL_GAIN) / 255);
}

function* combinePlanes(
  captures: readonly ImageRaster[],
  bounds: Bounds,
): Job<PixelImage<Uint16Array>> {
  const [roundedColor, colorResidual, roundedAlpha, alphaResidual] = captures.map(
    ({ image }) => readImagePixels(image).pixels,
  );
  const size = getBoundsSize(bounds);
  const pixels = new Uint16Array(roundedColor.length);
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    if (offset % (size.width * CHANNEL_COUNT) === 0) yield;
    const alpha = addResidual(roundedAlpha[offset], alphaResidual[offset]);
    if (alpha === 0) continue;
    for (let index = offset; index < offset + 3; index++) {
      const channel = addResidual(roundedColor[index], colorResidual[index]) / alpha;
      pixels[index] = Math.round(Math.min(1, channel) * MAX_16_BIT_SAMPLE);
    }
    pixels[offset + 3] = Math.round(alpha * MAX_16_BIT_SAMPLE);
  }
  return { ...size, pixels };
}

/** Like `captureRaster`, with half-float precision. It runs `painter` four times. */
export function* capturePreciseRaster(
  context: RenderContext,
  surface: SkSurface,
  bounds: Bounds,
  painter: Painter,
): Job<PreciseRaster> {
  const captures: ImageRaster[] = [];
  const dispose = (): void => captures.forEach((capture) => capture.dispose());
  let isComplete = false;
  try {
    yield* capturePlane(context, surface, bounds, painter, "color", captures);
    yield* capturePlane(context, surface, bounds, painter, "alpha", captures);
    isComplete = true;
  } finally {
    if (!isComplete) dispose();
  }
  const createShader: Raster["createShader"] = (filterMode) =>
    createProgramShader(
      context,
      RECONSTRUCTION_PROGRAM,
      captures.map((capture) => capture.createShader(filterMode)),
    );
  return {
    bounds,
    createShader,
    draw: (canvas) => fillWithShader(context.skia, canvas, bounds, createShader()),
    readPixels: () => combinePlanes(captures, bounds),
    dispose,
  };
}
