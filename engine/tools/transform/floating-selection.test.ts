import { createHeadlessScreen } from "@/dev/headless-screen";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer, type Layer } from "@/engine/drawing/layer";
import { getElementLayer } from "@/engine/drawing/layer-tree";
import { selectAll } from "@/engine/drawing/selection-queries";
import { appendMatrix } from "@/engine/geometry/box-transform";
import { createTranslation } from "@/engine/geometry/matrix";
import { BLUE, createRectangleFill, createTestDrawing, RED } from "@/test/support/drawing-builders";
import { getPixel } from "@/test/support/drawing-pixels";
import { openHeadlessEditor } from "@/test/support/editing";

import { startTransformSession } from "./transform-session";

let screen;
let session;
afterEach(() => screen.dispose());

function createSquareLayer(id: number, minX: number, color) {
  const square = createRectangleFill(id, { minX, minY: 0, maxX: minX + 20, maxY: 20 }, color);
  return createPaintLayer({ id, name: "Square", elements: createElementList([square]) });
}

async function selectRedSquare(layersAbove: Layer[] = []) {
  const layers = [createSquareLayer(1, 0, RED), ...layersAbove];
  const editor = await openHeadlessEditor(createTestDrawing({ width: 100, height: 20, layers }));
  screen = createHeadlessScreen(editor);
  const selection = selectAll([getElementLayer(editor.getDrawing(), 1)]);
  session = startTransformSession(editor, selection, () => {});
  await screen.waitUntilIdle();
}

async function dragSelection(offsetX: number) {
  const { transform } = session.store.getState();
  session.dragTransform(appendMatrix(transform, createTranslation(offsetX, 0)));
  await screen.waitUntilIdle();
}

test("a dragged selection shows only at its new position", async () => {
  await selectRedSquare();

  await dragSelection(40);

  expect(getPixel(screen.capturePixels(), 10, 10)).toEqual([255, 255, 255, 255]);
  expect(getPixel(screen.capturePixels(), 50, 10)).toEqual([255, 0, 0, 255]);
});

test("moving a floating selection on the top layer starts no rendering job", async () => {
  await selectRedSquare();
  await dragSelection(10);
  const runJob = jest.spyOn(session.editor.scheduler, "runJob");

  await dragSelection(30);

  expect(runJob).not.toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ priority: "interactive" }),
  );
});

test("a dragged selection stays below the layers above it", async () => {
  await selectRedSquare([createSquareLayer(2, 50, BLUE)]);

  await dragSelection(40);

  expect(getPixel(screen.capturePixels(), 45, 10)).toEqual([255, 0, 0, 255]);
  expect(getPixel(screen.capturePixels(), 55, 10)).toEqual([0, 0, 255, 255]);
});
