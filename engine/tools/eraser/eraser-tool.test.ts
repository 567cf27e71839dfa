import { getPresetBrush } from "@/engine/brush/presets";
import { BLACK } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { getElementIds } from "@/engine/drawing/element-list";
import { appendModifier } from "@/engine/drawing/modifiers";
import { createTranslation } from "@/engine/geometry/matrix";
import { renderDrawing } from "@/test/support/drawing-pixels";
import {
  createDrawingWithElements,
  createRectangleFill,
  getLayerElements,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import {
  createPathStroke,
  dragPen,
  openHeadlessEditor,
  type Position,
  startPenDrag,
} from "@/test/support/editing";
import { createSamples, getAlpha } from "@/test/support/strokes";

import { createEraserTool, type EraserMode } from "./eraser-tool";

function createLine(id: number, ...path: Position[]) {
  return createPathStroke(id, path, { diameterPx: 3 });
}

const HORIZONTAL = createLine(1, [10, 100], [190, 100]);
const LEFT_POST = createLine(2, [60, 20], [60, 180]);
const RIGHT_POST = createLine(3, [140, 20], [140, 180]);

async function openWithEraser(
  mode: EraserMode,
  elements: readonly DrawingElement[],
  brushId = "solid-round",
) {
  const editor = await openHeadlessEditor(createDrawingWithElements(elements));
  const settings = {
    brush: getPresetBrush(brushId),
    color: BLACK,
    diameterPx: 16,
    toolBehaviorVersion: 1,
    mode,
  };
  const listElements = () => getLayerElements(editor.getDrawing());

  const renderLayer = () =>
    renderDrawing(editor.renderContext, { ...editor.getDrawing(), backgroundVisible: false });

  /** Returns those of `xValues` that have paint on the row y = 100. */
  function filterPainted(xValues: number[]): number[] {
    const image = renderLayer();
    return xValues.filter((x) => getAlpha(image, x, 100) > 128);
  }

  return {
    editor,
    eraser: createEraserTool(editor, () => settings),
    listElements,
    renderLayer,
    filterPainted,
  };
}

describe("the area eraser", () => {
  test("erases across 50 lines from two samples", async () => {
    const xValues = Array.from({ length: 50 }, (_, index) => 2 + 4 * index);
    const { eraser, filterPainted } = await openWithEraser(
      "area",
      xValues.map((x) => createLine(x, [x, 20], [x, 180])),
    );
    const [first, second] = createSamples(2, (fraction) => ({ x: 200 * fraction, y: 100 }));

    const gesture = eraser.startGesture(first, "pen");
    gesture?.addSamples([second]);
    gesture?.finish();

    expect(filterPainted(xValues)).toEqual([]);
  });

  test("a tile draws none of the erasures that lie outside it", async () => {
    const fill = createRectangleFill(1, { minX: 0, minY: 0, maxX: 200, maxY: 200 });
    const { editor, eraser } = await openWithEraser("area", [fill]);
    dragPen(eraser, [20, 20]);
    dragPen(eraser, [180, 180]);
    const loadResource = jest.spyOn(editor.renderContext.resources, "loadResource");

    renderDrawing(editor.renderContext, editor.getDrawing(), {
      bounds: { minX: 0, minY: 0, maxX: 50, maxY: 50 },
    });

    expect(loadResource).toHaveBeenCalledTimes(1);
  });

  test("leaves the space between two touches alone", async () => {
    const { eraser, filterPainted } = await openWithEraser("area", [HORIZONTAL]);

    dragPen(eraser, [50, 100]);
    dragPen(eraser, [150, 100]);

    expect(filterPainted([50, 100, 150])).toEqual([100]);
  });

  test("attaches only to the elements along its path", async () => {
    const { eraser, listElements } = await openWithEraser("area", [
      HORIZONTAL,
      createLine(2, [170, 10], [190, 30]),
    ]);

    dragPen(eraser, [10, 10], [190, 190]);

    expect(listElements().map(({ modifiers }) => modifiers.length)).toEqual([1, 0]);
  });

  test("fades a stack of strokes as much as a single stroke", async () => {
    const stack = [1, 2, 3, 4, 5].map((id) => ({ ...HORIZONTAL, id }));
    const editors = [
      await openWithEraser("area", [HORIZONTAL], "soft-airbrush"),
      await openWithEraser("area", stack, "soft-airbrush"),
    ];

    editors.forEach(({ eraser }) => dragPen(eraser, [100, 50], [100, 150]));

    const [singleAlpha, stackAlpha] = editors.map(({ renderLayer }) =>
      getAlpha(renderLayer(), 100, 100),
    );
    expect(stackAlpha).toBe(singleAlpha);
  });

  test("leaves whole a stroke that is later moved into the erased area", async () => {
    const lowerLine = createLine(0.5, [90, 20], [110, 20]);
    const { editor, eraser, filterPainted } = await openWithEraser("area", [
      { ...HORIZONTAL, id: 0.25 },
      lowerLine,
      HORIZONTAL,
    ]);
    dragPen(eraser, [70, 100], [130, 100]);

    const movedLine = appendModifier(lowerLine, {
      kind: "transform",
      matrix: createTranslation(0, 80),
    });
    editor.commitOperation(
      { kind: "replaceElements", layerId: 1, elements: [movedLine] },
      TEST_LABEL,
    );

    expect(filterPainted([75, 100, 125])).toEqual([100]);
  });

  test("adds no history step where there is no paint", async () => {
    const { editor, eraser } = await openWithEraser("area", [HORIZONTAL]);

    dragPen(eraser, [50, 20], [150, 20]);

    expect(editor.session.getState().stepCount).toBe(0);
  });

  test("erases with a wet brush", async () => {
    const { eraser, filterPainted } = await openWithEraser("area", [HORIZONTAL], "soft-blender");

    dragPen(eraser, [100, 50], [100, 150]);

    expect(filterPainted([50, 100])).toEqual([50]);
  });
});

describe("the area eraser across hundreds of strokes", () => {
  const LINES = Array.from({ length: 400 }, (_, index) =>
    createLine(index + 1, [index / 2, 20], [index / 2, 180]),
  );

  test("does not commit in the task that lifts the pen", async () => {
    const { editor, eraser } = await openWithEraser("area", LINES);

    dragPen(eraser, [0, 100], [200, 100]);

    expect(editor.session.getState().stepCount).toBe(0);
  });

  test("erases all of them once the gesture queue has run", async () => {
    const { editor, eraser, filterPainted } = await openWithEraser("area", LINES);
    dragPen(eraser, [0, 100], [200, 100]);

    editor.gestureQueue.flush();

    expect(filterPainted([10, 100, 190])).toEqual([]);
  });

  test("keeps a change that was made to the layer in the meantime", async () => {
    const { editor, eraser, listElements } = await openWithEraser("area", LINES);
    dragPen(eraser, [0, 100], [200, 100]);

    editor.commitOperation({ kind: "removeElements", layerId: 1, elementIds: [1] }, TEST_LABEL);
    editor.gestureQueue.flush();

    expect(listElements().map(({ modifiers }) => modifiers.length)).toEqual(Array(399).fill(1));
  });
});

describe("the whole-stroke eraser", () => {
  test("removes every stroke that it touches", async () => {
    const { eraser, listElements } = await openWithEraser("stroke", [
      HORIZONTAL,
      LEFT_POST,
      RIGHT_POST,
    ]);

    dragPen(eraser, [10, 40], [190, 40]);

    expect(getElementIds(listElements())).toEqual([HORIZONTAL.id]);
  });

  test("leaves a fill beneath the stroke", async () => {
    const fill = createRectangleFill(1, { minX: 0, minY: 0, maxX: 200, maxY: 200 });
    const { eraser, listElements } = await openWithEraser("stroke", [fill, LEFT_POST]);

    dragPen(eraser, [60, 40]);

    expect(listElements()).toEqual([fill]);
  });

  test("clears its preview when cancelled", async () => {
    const { editor, eraser, listElements } = await openWithEraser("stroke", [HORIZONTAL]);

    startPenDrag(eraser, [[100, 100]])?.cancel();

    expect(editor.viewStore.getState().previewDrawing).toBeNull();
    expect(listElements()).toHaveLength(1);
  });
});

describe("the intersection eraser", () => {
  test("removes the part between the two nearest crossings", async () => {
    const { eraser, filterPainted } = await openWithEraser("intersection", [
      HORIZONTAL,
      LEFT_POST,
      RIGHT_POST,
    ]);

    dragPen(eraser, [100, 100]);

    expect(filterPainted([55, 65, 135, 145])).toEqual([55, 145]);
  });

  test("trims an overshoot back to the crossing", async () => {
    const { eraser, filterPainted } = await openWithEraser("intersection", [
      HORIZONTAL,
      RIGHT_POST,
    ]);

    dragPen(eraser, [160, 100]);

    expect(filterPainted([135, 145, 189])).toEqual([135]);
  });

  test("stops where another stroke ends on the line", async () => {
    const { eraser, filterPainted } = await openWithEraser("intersection", [
      HORIZONTAL,
      createLine(2, [140, 20], [140, 99]),
    ]);

    dragPen(eraser, [160, 100]);

    expect(filterPainted([135, 145])).toEqual([135]);
  });

  test("stops where a stroke crosses itself", async () => {
    const loop = createLine(1, [10, 100], [150, 100], [150, 40], [80, 40], [80, 160]);
    const { eraser, filterPainted } = await openWithEraser("intersection", [loop]);

    dragPen(eraser, [20, 100]);

    expect(filterPainted([20, 75, 85])).toEqual([85]);
  });

  test("finds crossings that lie far along a stroke with many turns", async () => {
    const zigzag = Array.from({ length: 91 }, (_, index) => [10 + 2 * index, index % 2 ? 130 : 70]);
    const { eraser, filterPainted } = await openWithEraser("intersection", [
      createLine(1, ...zigzag),
      createLine(2, [40, 20], [40, 90]),
      createLine(3, [160, 20], [160, 90]),
    ]);

    dragPen(eraser, [100, 100]);

    expect(filterPainted([35, 45, 100, 155, 165])).toEqual([35, 165]);
  });

  test("removes a stroke that nothing crosses", async () => {
    const { eraser, listElements } = await openWithEraser("intersection", [HORIZONTAL]);

    dragPen(eraser, [100, 100]);

    expect(listElements()).toEqual([]);
  });
});
