import type { SkCanvas } from "@shopify/react-native-skia";

import { getPresetBrush } from "@/engine/brush/presets";
import { buildStroke, type StrokeOptions } from "@/engine/brush/stroke-builder";
import type { StrokeSample, StrokeStyle } from "@/engine/brush/stroke-data";
import { BLACK } from "@/engine/color/color";
import type { DrawingElement, Modifier, Stroke } from "@/engine/drawing/element";
import type { Point } from "@/engine/geometry/point";
import { runJobSync } from "@/engine/jobs/job";
import { drawElement } from "@/engine/render/elements/draw-element";
import { type PixelImage, readImagePixels } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";

import { getPixel } from "./drawing-pixels";

const IMAGE_SIDE_PX = 200;

/** `getSample` receives a fraction from 0 to 1. The pen is upright and at full pressure by default. */
export function createSamples(
  count: number,
  getSample: (fraction: number, index: number) => Point & Partial<StrokeSample>,
): StrokeSample[] {
  return Array.from({ length: count }, (_, index) => ({
    timeMs: 8 * index,
    pressure: 1,
    tiltRad: 0,
    azimuthRad: 0,
    rollRad: 0,
    ...getSample(count > 1 ? index / (count - 1) : 0, index),
  }));
}

/** From (20, 100) to (180, 100). */
export function createLineSamples(pen: Partial<StrokeSample> = {}): StrokeSample[] {
  return createSamples(40, (fraction) => ({ x: 20 + 160 * fraction, y: 100, ...pen }));
}

export const LOOP_SAMPLES = createSamples(120, (fraction) => ({
  x: 45 + 110 * fraction + 30 * Math.sin(13 * fraction),
  y: 100 + 50 * Math.cos(13 * fraction),
  pressure: 0.4 + 0.6 * Math.sin(Math.PI * fraction),
}));

export function createStyle(brushId: string, fields: Partial<StrokeStyle> = {}): StrokeStyle {
  return {
    brushSnapshot: getPresetBrush(brushId),
    color: BLACK,
    diameterPx: 20,
    randomSeed: 1,
    toolBehaviorVersion: 1,
    ...fields,
  };
}

export function createStroke(
  style: StrokeStyle,
  samples: readonly StrokeSample[],
  options: StrokeOptions = {},
): Stroke {
  return {
    ...buildStroke(style, samples, options),
    kind: "stroke",
    id: 1,
    modifiers: [],
    preservesAlpha: false,
  };
}

/** Returns what `draw` leaves on a transparent 200×200 surface. */
export function captureCanvas(
  context: RenderContext,
  draw: (canvas: SkCanvas) => void,
): PixelImage {
  const surface = context.skia.Surface.Make(IMAGE_SIDE_PX, IMAGE_SIDE_PX);
  if (!surface) throw new Error(`Surface.Make returned null for IMAGE_SIDE_PX ${IMAGE_SIDE_PX}`);
  draw(surface.getCanvas());
  const snapshot = surface.makeImageSnapshot();
  const image = readImagePixels(snapshot);
  snapshot.dispose();
  surface.dispose();
  return image;
}

/** `origin` is the canvas point at the top left of the image. */
export function captureElements(
  context: RenderContext,
  elements: readonly DrawingElement[],
  scale = 1,
  origin: Point = { x: 0, y: 0 },
): PixelImage {
  return captureCanvas(context, (canvas) => {
    canvas.scale(scale, scale);
    canvas.translate(-origin.x, -origin.y);
    elements.forEach((element) => runJobSync(drawElement(context, canvas, element)));
  });
}

export function getAlpha(image: PixelImage, x: number, y: number): number {
  return getPixel(image, x, y)[3];
}

export function listAlphas({ pixels }: PixelImage): number[] {
  return [...pixels.filter((_, index) => index % 4 === 3)];
}

export function listColumnAlphas(image: PixelImage, x: number): number[] {
  return Array.from({ length: image.height }, (_, y) => getAlpha(image, x, y));
}

/** Returns the paint in `alphas` as a count of opaque pixels. */
export function sumCoverage(alphas: readonly number[]): number {
  return alphas.reduce((sum, alpha) => sum + alpha / 255, 0);
}

/** Erases a circle with a radius of 15 at (100, 100). */
export const CENTER_ERASURE: Modifier = {
  kind: "erasure",
  stroke: buildStroke(
    createStyle("solid-round", { diameterPx: 30 }),
    createSamples(1, () => ({ x: 100, y: 100 })),
  ),
};

/** Raises the middle of a 200×200 canvas by 45 pixels. */
export const ARCH_WARP: Modifier = {
  kind: "warp",
  mesh: {
    sourceBounds: { minX: 0, minY: 0, maxX: 200, maxY: 200 },
    controlPoints: [0, 1, 2, 3].flatMap((row) =>
      [0, 40, 40, 0].map((rise, column) => ({ x: (200 * column) / 3, y: (200 * row) / 3 - rise })),
    ),
  },
};
