import { runJobSync } from "@/engine/jobs/job";
import { createTestRenderContext } from "@/test/support/render-context";
import { getPixel } from "@/test/support/drawing-pixels";

import { type BrushImageKind, createBrushImage } from "./brush-image";
import { getDecodedImage } from "./elements/decoded-image";
import { encodePng, readImagePixels } from "./pixel-image";
import type { RenderContext } from "./render-context";

const SIDE_PX = 32;

let context: RenderContext;

beforeAll(async () => {
  context = await createTestRenderContext();
});

/** Returns the gray level of the result at its left edge, its center and its right edge. */
function convertPicture(kind: BrushImageKind, getColor: (x: number, y: number) => number[]) {
  const colors = Array.from({ length: SIDE_PX ** 2 }, (_, index) =>
    getColor(index % SIDE_PX, Math.floor(index / SIDE_PX)),
  );
  const bytes = encodePng(context.skia, {
    width: SIDE_PX,
    height: SIDE_PX,
    pixels: Uint8Array.from(colors.flat()),
  });
  const blob = runJobSync(createBrushImage(context, bytes, kind));
  const image = blob && getDecodedImage(context, blob);
  if (!image) throw new Error(`createBrushImage returned no image for kind ${kind}`);
  return [0, 128, 255].map((x) => getPixel(readImagePixels(image), x, 128)[0]);
}

test.each([
  { name: "a dark mark on gray paper", mark: [30, 30, 30, 255], background: [200, 200, 200, 255] },
  { name: "a light mark on black", mark: [255, 255, 255, 255], background: [0, 0, 0, 255] },
  { name: "a black mark on transparency", mark: [0, 0, 0, 255], background: [0, 0, 0, 0] },
])("$name becomes a white tip on black", ({ mark, background }) => {
  const levels = convertPicture("tip", (x, y) =>
    Math.hypot(x - 16, y - 16) < 8 ? mark : background,
  );

  expect(levels).toEqual([0, 255, 0]);
});

test("a grain repeats without a seam", () => {
  const [left, , right] = convertPicture("grain", (x) => [8 * x, 8 * x, 8 * x, 255]);

  expect(Math.abs(left - right)).toBeLessThan(4);
});
