import { createHash } from "node:crypto";

import { PNG } from "pngjs";

import { BLACK } from "@/engine/color/color";
import { createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import {
  createAdjustmentLayer,
  createFilterLayer,
  createGroupLayer,
  createMaskLayer,
  type GroupLayer,
  type Layer,
  type MaskLayer,
  type PaintLayer,
} from "@/engine/drawing/layer";
import { type AdjustmentParams, DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { computePageFrames } from "@/engine/drawing/pages";
import { createSizeBounds, getBoundsSize, uniteBounds } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";

import { createRectangleFill, createTestDrawing, createTestLayer } from "./drawing-builders";
import { createLineSamples, createStroke, createStyle, LOOP_SAMPLES } from "./strokes";

export const SKY_FILL = createRectangleFill(
  1,
  { minX: 10, minY: 10, maxX: 150, maxY: 120 },
  [0.5, 0.7, 0.9, 1],
);
export const INK_STROKE = createStroke(
  createStyle("technical-pen", { color: [0.1, 0.1, 0.2, 1], diameterPx: 6 }),
  LOOP_SAMPLES,
);
export const AIRBRUSH_STROKE = createStroke(
  createStyle("soft-airbrush", { color: [0.9, 0.4, 0.2, 1], diameterPx: 60 }),
  createLineSamples(),
);

/** A fill, a soft stroke and an ink stroke, each on its own layer. */
export function createPainting(fields: Partial<Drawing> = {}): Drawing {
  return createTestDrawing({
    layers: [
      createTestLayer(1, [SKY_FILL], { name: "Sky" }),
      createTestLayer(2, [AIRBRUSH_STROKE], { name: "Glow" }),
      createTestLayer(3, [INK_STROKE], { name: "Ink" }),
    ],
    ...fields,
  });
}

/** Every pixel has an unrelated, reproducible color. */
export function createNoiseDrawing(size: Size): Drawing {
  const png = new PNG({ ...size });
  const noise = createHash("shake128", { outputLength: png.data.length }).digest();
  png.data.set(noise.map((value, index) => (index % 4 === 3 ? 255 : value)));
  const element: ImageElement = {
    kind: "image",
    id: 1,
    image: createContentBlob(new Uint8Array(PNG.sync.write(png))),
    opacity: 1,
    localBounds: createSizeBounds(size),
    modifiers: [],
    preservesAlpha: false,
  };
  return createTestDrawing({ ...size, layers: [createTestLayer(1, [element])] });
}

/** Three A6 pages at 100 DPI. The art of the painting is on the first, and the third has a fill. */
export function createBooklet(): Drawing {
  const pageLayout = { pageCount: 3, pageSize: { width: 413, height: 583 }, marginPx: 0 };
  const frames = computePageFrames(pageLayout);
  const painting = createPainting({
    ...getBoundsSize(frames.reduce(uniteBounds)),
    dpi: 100,
    pageLayout,
  });
  const lastPageLayer = createTestLayer(4, [createRectangleFill(1, frames[2], SKY_FILL.color)]);
  return { ...painting, layers: [...painting.layers, lastPageLayer] };
}

const SKY_LAYER = createTestLayer(1, [SKY_FILL]);
const INK_LAYER = createTestLayer(2, [INK_STROKE]);
const MASK = createMaskLayer({
  id: 9,
  elements: [[createRectangleFill(1, { minX: 60, minY: 0, maxX: 90, maxY: 110 }, BLACK)]],
});
const BLUR_LAYER = createFilterLayer({
  id: 5,
  name: "Blur",
  params: { kind: "blur", radiusPx: 2 },
});

function createGlowLayer(fields: Partial<PaintLayer>): Layer {
  return createTestLayer(3, [AIRBRUSH_STROKE], fields);
}

function createGroup(children: readonly Layer[], fields: Partial<GroupLayer> = {}): Layer {
  return createGroupLayer({ id: 4, name: 'A <group> & "more"', children, ...fields });
}

function createAdjustment(params: AdjustmentParams, mask: MaskLayer | null = null): Layer {
  return createAdjustmentLayer({ id: 6, name: "Adjustment", params, mask });
}

const { curves, levels, hueSaturation } = DEFAULT_EFFECT_PARAMS;
const RAISED_CURVE = [
  { x: 0, y: 0.2 },
  { x: 1, y: 1 },
];

/** Layer stacks that a layered format must reproduce, by description. */
export const LAYER_STACKS: [string, Partial<Drawing>][] = Object.entries({
  "a blend mode with opacity": {
    layers: [SKY_LAYER, createGlowLayer({ blendMode: "multiply", opacity: 0.6 })],
  },
  "a blend mode that CSS lacks": {
    layers: [SKY_LAYER, createGlowLayer({ blendMode: "linearBurn" }), INK_LAYER],
  },
  "a hidden layer": { layers: [SKY_LAYER, createGlowLayer({ visible: false })] },
  "an empty layer": { layers: [createTestLayer(1)] },
  "a clipped layer": { layers: [SKY_LAYER, createGlowLayer({ clipped: true })] },
  "a mask": { layers: [{ ...SKY_LAYER, mask: MASK }] },
  "an inverted mask on a group": {
    layers: [createGroup([SKY_LAYER], { mask: { ...MASK, inverted: true } })],
  },
  "an isolated group": {
    layers: [
      SKY_LAYER,
      createGroup([createGlowLayer({ blendMode: "difference" })], { passThrough: false }),
    ],
  },
  "a translucent pass-through group": {
    layers: [
      SKY_LAYER,
      createGroup([createGlowLayer({ blendMode: "difference" })], { opacity: 0.6 }),
    ],
  },
  "a masked hue shift": {
    layers: [SKY_LAYER, createAdjustment({ ...hueSaturation, hueDeg: -70 }, MASK), INK_LAYER],
  },
  "a colorization": {
    layers: [
      SKY_LAYER,
      createAdjustment({ ...hueSaturation, colorize: true, hueDeg: -70, saturation: 0.5 }),
    ],
  },
  curves: {
    layers: [
      SKY_LAYER,
      createAdjustment({ ...curves, channels: { ...curves.channels, red: RAISED_CURVE } }),
    ],
  },
  levels: {
    layers: [
      SKY_LAYER,
      createAdjustment({
        ...levels,
        channels: { ...levels.channels, green: { ...levels.channels.green, gamma: 2 } },
      }),
    ],
  },
  "a filter in a group": { layers: [SKY_LAYER, createGroup([INK_LAYER, BLUR_LAYER])] },
  "a filter over transparency": { layers: [INK_LAYER, BLUR_LAYER], backgroundVisible: false },
});
