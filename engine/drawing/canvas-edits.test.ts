import { LimitExceededError } from "@/engine/limits";
import {
  createDrawingWithElements,
  createRectangleFill,
  getLayerElements,
} from "@/test/support/drawing-builders";

import { applyOperation } from "./apply-operation";
import { arrangePages, resizePages } from "./canvas-edits";
import { getElementBounds } from "./element-bounds";

/** One 200×200 page with a fill at its top left corner. The gutter is 24. */
const SINGLE_PAGE = createDrawingWithElements([createRectangleFill(1)]);
const RESIZE = { width: 400, height: 400, dpi: 300, anchor: { x: 1, y: 0.5 }, scalesArt: false };

const applyArrangement = (drawing, sourceIndexes) =>
  applyOperation(drawing, arrangePages(drawing, sourceIndexes)).drawing;
const applyResize = (drawing, changes = {}) =>
  applyOperation(drawing, resizePages(drawing, { ...RESIZE, ...changes })).drawing;
const getArtBounds = (drawing) => getLayerElements(drawing).map(getElementBounds);

test("adding pages grows the canvas", () => {
  expect(applyArrangement(SINGLE_PAGE, [0, null, null])).toMatchObject({ width: 424, height: 424 });
});

test("one inverse restores the canvas and the art", () => {
  const { drawing, inverse } = applyOperation(SINGLE_PAGE, arrangePages(SINGLE_PAGE, [null, 0]));

  expect(applyOperation(drawing, inverse).drawing).toEqual(SINGLE_PAGE);
});

test("the art of a page moves with it", () => {
  const threePages = applyArrangement(SINGLE_PAGE, [0, null, null]);

  expect(getArtBounds(applyArrangement(threePages, [1, 2, 0]))).toMatchObject([
    { minX: 0, minY: 224 },
  ]);
});

test("deleting a page deletes its art", () => {
  expect(getArtBounds(applyArrangement(applyArrangement(SINGLE_PAGE, [0, null]), [1]))).toEqual([]);
});

test("resizing keeps the art at the anchor", () => {
  expect(getArtBounds(applyResize(SINGLE_PAGE))).toEqual([
    { minX: 200, minY: 100, maxX: 210, maxY: 110 },
  ]);
});

test("resizing can scale the art of every page", () => {
  const resized = applyResize(applyArrangement(SINGLE_PAGE, [null, 0]), { scalesArt: true });

  expect(getArtBounds(resized)).toEqual([{ minX: 448, minY: 0, maxX: 468, maxY: 20 }]);
});

test("pages that exceed the largest canvas are refused", () => {
  expect(() => applyResize(applyArrangement(SINGLE_PAGE, [0, null]), { width: 20_000 })).toThrow(
    LimitExceededError,
  );
});
