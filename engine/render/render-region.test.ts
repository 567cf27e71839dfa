import { runJobSync } from "@/engine/jobs/job";
import { LimitExceededError } from "@/engine/limits";
import {
  BLUE,
  createDrawingWithElements,
  createRectangleFill,
  createTestDrawing,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing, renderPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { renderRegion, renderRegion16Bit, updateRegion } from "./render-region";

let context;
beforeAll(async () => {
  context = await createTestRenderContext();
});

test("pixels outside the canvas are transparent", () => {
  expect(renderPixel(context, createTestDrawing(), -1, 5)).toEqual([0, 0, 0, 0]);
});

test("an output past the bitmap limit is refused", () => {
  expect(() => renderDrawing(context, createTestDrawing(), { scale: 100 })).toThrow(
    LimitExceededError,
  );
});

test("16-bit samples of a translucent fill are unpremultiplied", () => {
  const color = [0.8, 0.4, 0.2, 0.6] as const;
  const drawing = {
    ...createDrawingWithElements([createRectangleFill(1, undefined, color)]),
    width: 1,
    height: 1,
    backgroundVisible: false,
  };

  const { pixels } = runJobSync(renderRegion16Bit(context, drawing));

  expect([...pixels].map((sample) => sample / 65_535)).toEqual(
    color.map((channel) => expect.closeTo(channel, 2)),
  );
});

test("a reused buffer is overwritten whole", () => {
  const drawing = { ...createTestDrawing(), backgroundVisible: false };
  const previousPixels = new Uint8Array(drawing.width * drawing.height * 4).fill(255);

  runJobSync(renderRegion(context, drawing, { buffer: previousPixels.buffer }));

  expect(new Set(previousPixels)).toEqual(new Set([0]));
});

test("updating a region gives the pixels of a full render", () => {
  const kept = createRectangleFill(1, { minX: 100, minY: 100, maxX: 150, maxY: 150 });
  const previous = runJobSync(
    updateRegion(context, createDrawingWithElements([kept, createRectangleFill(2)]), {}, null),
  );
  const drawing = createDrawingWithElements([
    kept,
    createRectangleFill(3, { minX: 20, minY: 20, maxX: 40, maxY: 40 }, BLUE),
  ]);

  const { image } = runJobSync(updateRegion(context, drawing, {}, previous));

  expect(computeMaxDifference(image.pixels, renderDrawing(context, drawing).pixels)).toBe(0);
});
