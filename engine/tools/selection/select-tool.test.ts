import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import type { Layer } from "@/engine/drawing/layer";
import { selectSimilar } from "@/engine/drawing/selection-queries";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  RED,
} from "@/test/support/drawing-builders";
import {
  createPathStroke,
  dragPen,
  getSelectedIds,
  openHeadlessEditor,
  startPenDrag,
} from "@/test/support/editing";

import { createSelectTool } from "./select-tool";
import { createSelectionModel, type SelectionModel, type SelectionState } from "./selection-model";

const LINES = [
  createPathStroke(
    1,
    [
      [20, 40],
      [180, 40],
    ],
    { color: RED },
  ),
  createPathStroke(2, [
    [20, 100],
    [180, 100],
  ]),
  createPathStroke(
    3,
    [
      [20, 160],
      [180, 160],
    ],
    { color: RED },
  ),
];

async function openSelectTool(
  state: Partial<SelectionState> = {},
  layers: Layer[] = [createTestLayer(1, LINES)],
) {
  const model = createSelectionModel(await openHeadlessEditor(createTestDrawing({ layers })));
  model.store.setState(state);
  return { model, tool: createSelectTool(model) };
}

async function lassoRectangle(model: SelectionModel, minY: number, maxY: number, maxX = 190) {
  dragPen(createSelectTool(model), [10, minY], [maxX, minY], [maxX, maxY], [10, maxY]);
  await waitForInteractiveJobs(model.editor);
}

test("a tap near a stroke selects it", async () => {
  const { model, tool } = await openSelectTool();

  dragPen(tool, [100, 108]);

  expect(getSelectedIds(model)).toEqual([2]);
});

test("a tap on empty canvas clears the selection", async () => {
  const { model, tool } = await openSelectTool();
  dragPen(tool, [100, 100]);

  dragPen(tool, [100, 70]);

  expect(getSelectedIds(model)).toEqual([]);
});

test("a tap just beside a line selects it rather than the fill beneath", async () => {
  const fill = createRectangleFill(0, { minX: 0, minY: 0, maxX: 200, maxY: 200 });
  const { model, tool } = await openSelectTool({}, [createTestLayer(1, [fill, ...LINES])]);

  dragPen(tool, [100, 105]);

  expect(getSelectedIds(model)).toEqual([2]);
});

test("with the tap method, each tap adds or removes one stroke", async () => {
  const { model, tool } = await openSelectTool({ method: "tap" });

  for (const y of [40, 100, 160, 100]) dragPen(tool, [100, y]);

  expect(getSelectedIds(model)).toEqual([1, 3]);
});

test("with the tap method, a drag adds the strokes that it crosses", async () => {
  const { model, tool } = await openSelectTool({ method: "tap" });

  dragPen(tool, [100, 10], [100, 120]);

  expect(getSelectedIds(model)).toEqual([1, 2]);
});

test("a cancelled drag restores the selection", async () => {
  const { model, tool } = await openSelectTool({ method: "tap" });

  startPenDrag(tool, [
    [100, 10],
    [100, 120],
  ])?.cancel();

  expect(getSelectedIds(model)).toEqual([]);
});

test("a lasso ignores a stroke that is mostly outside it", async () => {
  const { model } = await openSelectTool();

  await lassoRectangle(model, 20, 60, 60);

  expect(getSelectedIds(model)).toEqual([]);
});

test.each([
  ["replace", [2, 3]],
  ["add", [1, 2, 3]],
  ["remove", [1]],
] as const)("a second lasso in %s mode selects %j", async (lassoMode, expectedIds) => {
  const { model } = await openSelectTool();
  await lassoRectangle(model, 20, 120);
  model.store.setState({ lassoMode });

  await lassoRectangle(model, 80, 180);

  expect(getSelectedIds(model)).toEqual(expectedIds);
});

test.each([
  ["active", [3]],
  ["all", [1, 3]],
] as const)(
  "the %s layer scope selects %j and never a locked layer",
  async (layerScope, expectedIds) => {
    const layers = LINES.map((line) => createTestLayer(line.id, [line], { locked: line.id === 2 }));
    const { model } = await openSelectTool({ layerScope }, layers);

    await lassoRectangle(model, 20, 180);

    expect(getSelectedIds(model)).toEqual(expectedIds);
  },
);

test("the selection extends to all strokes of the same color", async () => {
  const { model, tool } = await openSelectTool();
  dragPen(tool, [100, 40]);

  model.setSelection(selectSimilar(model.listSelectableLayers(), model.getSelection(), "color"));

  expect(getSelectedIds(model)).toEqual([1, 3]);
});

test("the selection extends to all strokes of the same brush", async () => {
  const otherBrushLine = {
    ...LINES[2],
    brushSnapshot: { ...LINES[2].brushSnapshot, id: "marker" },
  };
  const { model, tool } = await openSelectTool({}, [
    createTestLayer(1, [LINES[0], LINES[1], otherBrushLine]),
  ]);
  dragPen(tool, [100, 40]);

  model.setSelection(selectSimilar(model.listSelectableLayers(), model.getSelection(), "brush"));

  expect(getSelectedIds(model)).toEqual([1, 2]);
});
