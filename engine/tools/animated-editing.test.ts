import { createKeyframes } from "@/engine/animation/keyframes";
import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { BLACK, type Color } from "@/engine/color/color";
import { selectAll } from "@/engine/drawing/selection-queries";
import { flipViewport } from "@/engine/geometry/viewport-navigation";
import { createLayerSampleTiles } from "@/engine/render/color-sampler";
import { createTestAnimation } from "@/test/support/animation";
import { getLayerElements, GREEN } from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import {
  createPathSamples,
  dragPen,
  getSelectedIds,
  openHeadlessEditor,
  openWithSelection,
  type Position,
} from "@/test/support/editing";

import { createBrushTool } from "./brush-tool";
import type { Editor } from "./editor";
import { createEyedropperTool } from "./eyedropper-tool";
import { startContactGesture } from "./input/contact-gesture";
import { createSelectionModel } from "./selection/selection-model";

const ONION_SKINS = { beforeCount: 1, afterCount: 1, opacity: 1 };
const LINE: Position[] = [
  [80, 120],
  [140, 120],
];

async function openAtSecondFrame() {
  const editor = await openHeadlessEditor(createTestAnimation());
  editor.viewStore.setState({ onionSkins: ONION_SKINS });
  editor.setFrameIndex(1);
  return editor;
}

/** `path` is in screen coordinates. */
function drawOnScreen(editor: Editor, path: Position[]) {
  const settings = {
    brush: DEFAULT_INK_BRUSH,
    color: BLACK,
    diameterPx: 10,
    opacity: 1,
    toolBehaviorVersion: 1,
  };
  const handlers = {
    getTool: () => createBrushTool(editor, () => settings),
    startLongPress: () => null,
  };
  const [firstSample, ...samples] = createPathSamples(path);
  const gesture = startContactGesture(editor, handlers, firstSample, "pen");
  gesture.addSamples(samples);
  gesture.finish();
}

function pickColor(editor: Editor, position: Position) {
  return new Promise<Color>((onPick) =>
    dragPen(createEyedropperTool(editor, { onSample: () => {}, onPick }), position),
  );
}

test("a stroke goes to the frame at the playhead", async () => {
  const editor = await openAtSecondFrame();

  drawOnScreen(editor, LINE);

  expect([1, 2, 3].map((layerId) => getLayerElements(editor.getDrawing(), layerId).length)).toEqual(
    [1, 2, 1],
  );
});

test("activating a frame moves the playhead to it", async () => {
  const editor = await openAtSecondFrame();

  editor.setActiveLayer(3);

  expect(editor.documentStore.getState().frameIndex).toBe(2);
});

test("undoing a stroke on another frame shows that frame", async () => {
  const editor = await openAtSecondFrame();
  drawOnScreen(editor, LINE);
  editor.setFrameIndex(0);

  editor.session.undo();

  expect(editor.documentStore.getState().frameIndex).toBe(1);
});

test.each([false, true])(
  "a stroke on a keyframed track lands under the pen (flipped view: %s)",
  async (isFlipped) => {
    const keyframes = createKeyframes(0, { x: 60, y: -20, scale: 1.5, rotation: 0.6 }, "linear");
    const editor = await openHeadlessEditor(createTestAnimation({ keyframes }));
    if (isFlipped) editor.setViewport(flipViewport(editor.getViewport()));

    drawOnScreen(editor, LINE);

    expect(
      renderPixel(editor.renderContext, editor.getVisibleDrawing(), isFlipped ? 75 : 125, 120),
    ).toEqual([0, 0, 0, 255]);
  },
);

test("the canvas tints the earlier frame red and the later one teal", async () => {
  const editor = await openAtSecondFrame();

  const [earlier, later] = [10, 50].map((x) =>
    renderPixel(editor.renderContext, editor.getCanvasDrawing(), x),
  );

  expect(earlier).toEqual([241, 41, 33, 255]);
  expect(later).toEqual([0, 139, 177, 255]);
});

test("the eyedropper sees the current frame and no onion skin", async () => {
  const editor = await openAtSecondFrame();

  expect([await pickColor(editor, [10, 10]), await pickColor(editor, [30, 10])]).toEqual([
    [1, 1, 1, 1],
    GREEN,
  ]);
});

test("wet paint does not pick up an earlier frame", async () => {
  const editor = await openAtSecondFrame();

  const { sampleColor } = createLayerSampleTiles(
    editor.renderContext,
    editor.getVisibleDrawing(),
    2,
    { diameterPx: 20, sampleBelow: true },
  );

  expect(sampleColor({ x: 10, y: 10 })).toBe(0);
});

test("selecting on all layers leaves out the other frames", async () => {
  const model = createSelectionModel(await openAtSecondFrame());
  model.store.setState({ layerScope: "all" });

  model.setSelection(selectAll(model.listSelectableLayers()));

  expect(getSelectedIds(model)).toEqual([2]);
});

test("leaving a frame deselects its elements", async () => {
  const model = await openWithSelection(createTestAnimation());

  model.editor.setFrameIndex(1);

  expect(getSelectedIds(model)).toEqual([]);
});
