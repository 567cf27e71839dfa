import { convertColorProfile } from "@/engine/color/color-conversion";
import type { Drawing } from "@/engine/drawing/drawing";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { getBoundsCenter } from "@/engine/geometry/bounds";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  getLayerElements,
  RED,
} from "@/test/support/drawing-builders";
import { getSelectedIds, openWithSelection } from "@/test/support/editing";

import {
  copySelection,
  deleteSelection,
  duplicateSelection,
  moveSelectionToLayer,
  pasteClipboard,
} from "./selection-commands";

const FILL = createRectangleFill(1, { minX: 140, minY: 140, maxX: 160, maxY: 160 });
const DRAWING = createTestDrawing({ layers: [createTestLayer(2), createTestLayer(1, [FILL])] });

async function copyFillInto(drawing: Drawing) {
  const content = copySelection(await openWithSelection(DRAWING));
  const model = await openWithSelection(drawing);
  if (content) await pasteClipboard(model, content);
  return getLayerElements(model.editor.getDrawing())[0];
}

test("deleting removes the elements and empties the selection", async () => {
  const model = await openWithSelection(DRAWING);

  deleteSelection(model);

  expect(getLayerElements(model.editor.getDrawing())).toEqual([]);
  expect(model.getSelection()).toEqual([]);
});

test("duplicating selects a copy beside the original", async () => {
  const model = await openWithSelection(DRAWING);

  duplicateSelection(model);

  const elements = getLayerElements(model.editor.getDrawing());
  expect(elements.map((element) => getElementBounds(element).minX)).toEqual([140, 156]);
  expect(getSelectedIds(model)).toEqual([2]);
});

test("moving to another layer is one step", async () => {
  const model = await openWithSelection(DRAWING);

  moveSelectionToLayer(model, 2);

  const { drawing, stepCount } = model.editor.session.getState();
  expect(getLayerElements(drawing, 1)).toEqual([]);
  expect(getLayerElements(drawing, 2)).toMatchObject([{ contours: FILL.contours }]);
  expect(stepCount).toBe(1);
});

test("pasting into another drawing keeps a position that is in view", async () => {
  expect(getElementBounds(await copyFillInto(createTestDrawing()))).toEqual(FILL.localBounds);
});

test("pasting into a smaller drawing centers what would be outside it", async () => {
  const pastedFill = await copyFillInto(createTestDrawing({ width: 100, height: 100 }));

  expect(getBoundsCenter(getElementBounds(pastedFill))).toEqual({ x: 50, y: 50 });
});

test("pasting converts colors to the profile of the drawing", async () => {
  const pastedFill = await copyFillInto(createTestDrawing({ colorProfile: "p3" }));

  expect(pastedFill).toMatchObject({ color: convertColorProfile(RED, "srgb", "p3") });
});
