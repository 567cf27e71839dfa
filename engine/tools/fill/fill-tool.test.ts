import type { Drawing } from "@/engine/drawing/drawing";
import { selectAtPoint } from "@/engine/drawing/selection-queries";
import { runJobSync } from "@/engine/jobs/job";
import {
  BLUE,
  createDrawingWithElements,
  createTestDrawing,
  createTestLayer,
  getLayerElements,
  RED,
} from "@/test/support/drawing-builders";
import { renderDrawing, renderPixel } from "@/test/support/drawing-pixels";
import { createPathStroke, openWithSelection, type Position } from "@/test/support/editing";

import { fillArea, type FillSettings } from "./fill-tool";

const RED_PIXEL = [255, 0, 0, 255];
const WHITE_PIXEL = [255, 255, 255, 255];
const SETTINGS: FillSettings = { color: RED, gapPx: 6, samplesAllLayers: true };

/** Returns one 4-pixel stroke for each segment of `path`. */
function createOutline(...path: Position[]) {
  return path
    .slice(1)
    .map((end, index) => createPathStroke(index + 1, [path[index], end], { diameterPx: 4 }));
}

/** Has a 20° corner at the right, and a 3-pixel gap between the caps on its left side. */
const WEDGE = createOutline([20, 96.5], [20, 70], [190, 100], [20, 130], [20, 103.5]);

async function fillAt(drawing: Drawing, [x, y]: Position, settings: Partial<FillSettings> = {}) {
  const model = await openWithSelection(drawing);
  const { editor } = model;
  runJobSync(fillArea(editor, { x, y }, { ...SETTINGS, ...settings }));
  const getPixel = (pixelX: number, pixelY: number) =>
    renderPixel(editor.renderContext, editor.getDrawing(), pixelX, pixelY);
  return { model, editor, getPixel };
}

describe("an acute shape with a 3 px gap", () => {
  let result: Awaited<ReturnType<typeof fillAt>>;
  beforeAll(async () => {
    result = await fillAt(createDrawingWithElements(WEDGE), [60, 100]);
  });

  test.each([
    ["to the tip of its corner", { minX: 24, minY: 99.5, maxX: 190, maxY: 100.5 }],
    ["with no fringe beside its lines", { minX: 60, minY: 77, maxX: 62, maxY: 123 }],
  ])("fills %s", (_, bounds) => {
    const { pixels } = renderDrawing(result.editor.renderContext, result.editor.getDrawing(), {
      bounds,
      scale: 4,
    });

    // Only the white background has any green.
    expect(Math.max(...pixels.filter((_, index) => index % 4 === 1))).toBe(0);
  });

  test("does not leak through the gap or past its lines", () => {
    const outsidePixels = [
      result.getPixel(16, 100),
      result.getPixel(100, 80),
      result.getPixel(5, 5),
    ];

    expect(outsidePixels).toEqual([WHITE_PIXEL, WHITE_PIXEL, WHITE_PIXEL]);
  });

  test("keeps its lines on top of the fill", () => {
    expect(result.getPixel(21, 85)).toEqual([0, 0, 0, 255]);
  });

  test("gives a fill that a tap selects", () => {
    const selection = selectAtPoint(result.model.listSelectableLayers(), { x: 60, y: 100 }, 4);

    expect(selection).toMatchObject([{ elements: [{ kind: "fill" }] }]);
  });
});

test("a gap wider than gapPx stays open", async () => {
  const { getPixel } = await fillAt(createDrawingWithElements(WEDGE), [60, 100], { gapPx: 0 });

  expect(getPixel(5, 5)).toEqual(RED_PIXEL);
});

test.each([
  ["enclosed", 40],
  ["behind a much narrower gap", 44],
])("an area narrower than gapPx stays empty if it is %s", async (_, endX) => {
  const slot = createPathStroke(
    1,
    [
      [40, 95],
      [40, 105],
      [160, 105],
      [160, 95],
      [endX, 95],
    ],
    { diameterPx: 1.5, isGeometric: true },
  );

  const { getPixel } = await fillAt(createDrawingWithElements([slot]), [100, 20], { gapPx: 20 });

  expect([getPixel(100, 93), getPixel(100, 96), getPixel(100, 100)]).toEqual([
    RED_PIXEL,
    WHITE_PIXEL,
    WHITE_PIXEL,
  ]);
});

test("a background fill reaches the corners of the canvas and leaves enclosed areas empty", async () => {
  const { getPixel } = await fillAt(createDrawingWithElements(WEDGE), [100, 20]);

  expect([getPixel(0, 0), getPixel(199, 199), getPixel(60, 100)]).toEqual([
    RED_PIXEL,
    RED_PIXEL,
    WHITE_PIXEL,
  ]);
});

test("an area larger than the first search window fills whole", async () => {
  const outline = createOutline([10, 10], [890, 10], [890, 90], [10, 90], [10, 10]);
  const drawing = { ...createDrawingWithElements(outline), width: 900, height: 100 };

  const { getPixel } = await fillAt(drawing, [30, 50]);

  expect([getPixel(880, 50), getPixel(896, 50)]).toEqual([RED_PIXEL, WHITE_PIXEL]);
});

test.each([
  [true, WHITE_PIXEL],
  [false, RED_PIXEL],
])(
  "with samplesAllLayers %s, the outside of line art on another layer is %j",
  async (samplesAllLayers, expectedPixel) => {
    const drawing = createTestDrawing({
      layers: [createTestLayer(1), createTestLayer(2, WEDGE, { locked: true })],
    });

    const { getPixel } = await fillAt(drawing, [60, 100], { samplesAllLayers });

    expect([getPixel(60, 100), getPixel(5, 5)]).toEqual([RED_PIXEL, expectedPixel]);
  },
);

test("filling again paints above the first fill and below the lines", async () => {
  const { editor } = await fillAt(createDrawingWithElements(WEDGE), [60, 100]);

  runJobSync(fillArea(editor, { x: 60, y: 100 }, { ...SETTINGS, color: BLUE }));

  expect(getLayerElements(editor.getDrawing()).slice(0, 3)).toMatchObject([
    { color: RED },
    { color: BLUE },
    { kind: "stroke" },
  ]);
});

test("a tap outside the canvas fills nothing", async () => {
  const { editor } = await fillAt(createTestDrawing(), [-5, 100]);

  expect(editor.session.getState().stepCount).toBe(0);
});
