import { createContentBlob } from "@/engine/content-blob";
import { runJobSync } from "@/engine/jobs/job";
import { encodePng } from "@/engine/render/pixel-image";
import { createDrawingWithElements } from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";
import { createLineSamples, createStroke, createStyle } from "@/test/support/strokes";

import { convertElementProfile } from "./convert-element-profile";

const SRGB_RED = Uint8Array.of(255, 0, 0, 255);
const SAME_RED_IN_P3 = [234, 51, 35, 255];

test("the colors that a wet stroke picked up are converted", async () => {
  const stroke = {
    ...createStroke(createStyle("mixer"), createLineSamples()),
    sampledColors: SRGB_RED,
  };

  const converted = runJobSync(
    convertElementProfile(await createTestRenderContext(), stroke, "srgb", "p3"),
  );

  expect([...converted.sampledColors]).toEqual(SAME_RED_IN_P3);
});

test("the pixels of an image are converted", async () => {
  const context = await createTestRenderContext();
  const image = createContentBlob(
    encodePng(context.skia, { width: 1, height: 1, pixels: SRGB_RED }),
  );
  const element = {
    kind: "image",
    id: 1,
    image,
    opacity: 1,
    localBounds: { minX: 0, minY: 0, maxX: 8, maxY: 8 },
    modifiers: [],
  };

  const converted = runJobSync(convertElementProfile(context, element, "srgb", "p3"));

  expect(renderPixel(context, createDrawingWithElements([converted]), 4, 4)).toEqual(
    SAME_RED_IN_P3,
  );
});
