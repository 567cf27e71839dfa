import { createGroupLayer } from "@/engine/drawing/layer";
import { createTestLayer } from "@/test/support/drawing-builders";

import { findDropTarget, LAYER_ROW_HEIGHT, listLayerRows } from "./layer-rows";

const LAYERS = [
  createGroupLayer({ id: 3, name: "Group", children: [createTestLayer(1), createTestLayer(2)] }),
  createTestLayer(4),
];

test("rows are listed top first, with children after their group", () => {
  expect(listLayerRows(LAYERS, []).map((row) => row.layer.id)).toEqual([4, 3, 2, 1]);
});

test("a collapsed group omits its children", () => {
  expect(listLayerRows(LAYERS, [3]).map((row) => row.layer.id)).toEqual([4, 3]);
});

test.each([
  ["above the first row goes to the top", -1, { parentId: null, index: 2 }],
  ["on a group goes into it", 1.5, { parentId: 3, index: 2 }],
  ["between two children stays in their group", 3.2, { parentId: 3, index: 1 }],
  ["below the last row leaves the group", 4.5, { parentId: null, index: 0 }],
])("a drop %s", (_description, rowPosition, expected) => {
  expect(
    findDropTarget(listLayerRows(LAYERS, []), rowPosition * LAYER_ROW_HEIGHT).position,
  ).toEqual(expected);
});
