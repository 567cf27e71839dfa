import { createHash } from "node:crypto";

import { PNG } from "pngjs";

import { createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import { createSizeBounds } from "@/engine/geometry/bounds";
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
