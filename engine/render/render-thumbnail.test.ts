import { PNG } from "pngjs";

import { runJobSync } from "@/engine/jobs/job";
import {
  createDrawingWithElements,
  createRectangleFill,
  createTestDrawing,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, getPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { renderFlatThumbnail, renderGalleryThumbnail, renderThumbnail } from "./render-thumbnail";

test("the gallery thumbnail of a drawing with pages has the shape of one page", async () => {
  const pageLayout = { pageCount: 2, pageSize: { width: 100, height: 200 }, marginPx: 0 };
  const drawing = createTestDrawing({ width: 212, height: 200, pageLayout });

  const pngBytes = runJobSync(renderGalleryThumbnail(await createTestRenderContext(), drawing));

  const { width, height } = PNG.sync.read(Buffer.from(pngBytes));
  expect([width, height]).toEqual([256, 512]);
});

describe("updating a stored thumbnail", () => {
  const LEFT = createRectangleFill(1, { minX: 0, minY: 0, maxX: 50, maxY: 50 }, [1, 0, 0, 0.5]);
  const RIGHT = createRectangleFill(2, { minX: 90, minY: 0, maxX: 140, maxY: 50 }, [0, 0, 1, 1]);
  const OPENED = { ...createDrawingWithElements([LEFT, RIGHT]), backgroundVisible: false };

  let context;

  beforeAll(async () => {
    context = await createTestRenderContext();
  });

  test.each([
    ["an element is removed", { layers: createDrawingWithElements([LEFT]).layers }],
    ["the background is shown", { backgroundVisible: true }],
    ["the canvas is enlarged", { width: 2 * OPENED.width, height: 2 * OPENED.height }],
    [
      "pages are added",
      { pageLayout: { pageCount: 1, pageSize: { width: 60, height: 60 }, marginPx: 0 } },
    ],
  ])("equals a whole render after %s", (_, changes) => {
    const stored = {
      drawing: OPENED,
      pngBytes: runJobSync(renderGalleryThumbnail(context, OPENED)),
    };
    const drawing = { ...OPENED, ...changes };

    const image = runJobSync(renderFlatThumbnail(context, drawing, stored));

    const expected = runJobSync(renderFlatThumbnail(context, drawing, null));
    expect(computeMaxDifference(image.pixels, expected.pixels)).toBeLessThanOrEqual(1);
  });

  test("does not draw the unchanged elements again", () => {
    const blankPng = runJobSync(renderGalleryThumbnail(context, { ...OPENED, layers: [] }));

    const image = runJobSync(
      renderFlatThumbnail(context, OPENED, { drawing: OPENED, pngBytes: blankPng }),
    );

    expect(getPixel(image, 5, 5)).toEqual([0, 0, 0, 0]);
  });

  test("ignores a thumbnail of another size", () => {
    const smallPng = runJobSync(renderThumbnail(context, { ...OPENED, layers: [] }, 64));

    const image = runJobSync(
      renderFlatThumbnail(context, OPENED, { drawing: OPENED, pngBytes: smallPng }),
    );

    expect(getPixel(image, 5, 5)).toEqual([255, 0, 0, 128]);
  });
});
