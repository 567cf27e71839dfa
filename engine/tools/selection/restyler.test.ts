import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import type { Brush } from "@/engine/brush/brush";
import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { WHITE } from "@/engine/color/color";
import { createBrushTool } from "@/engine/tools/brush-tool";
import {
  BLUE,
  createDrawingWithElements,
  getLayerElements,
  RED,
} from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import { createPathStroke, dragPen, openWithSelection } from "@/test/support/editing";

const RED_STROKE = createPathStroke(
  1,
  [
    [20, 100],
    [180, 100],
  ],
  { color: RED, diameterPx: 60 },
);
const DRAWING = createDrawingWithElements([RED_STROKE]);
const WET_BRUSH: Brush = { ...DEFAULT_INK_BRUSH, id: "wet", geometry: "mesh", mixing: 0.9 };

test("a recolor is one step that undo reverts", async () => {
  const { editor, commitStyle } = await openWithSelection(DRAWING);
  await commitStyle({ color: BLUE });
  expect(getLayerElements(editor.getDrawing())).toEqual([{ ...RED_STROKE, color: BLUE }]);

  editor.session.undo();

  expect(getLayerElements(editor.getDrawing())).toEqual([RED_STROKE]);
});

test("a preview shows the style without changing the drawing", async () => {
  const { editor, previewStyle } = await openWithSelection(DRAWING);

  previewStyle({ color: BLUE });
  await waitForInteractiveJobs(editor);

  expect(editor.viewStore.getState().previewDrawing).toEqual(
    createDrawingWithElements([{ ...RED_STROKE, color: BLUE }]),
  );
  expect(editor.session.getState().stepCount).toBe(0);
});

test("a cancelled preview never appears", async () => {
  const { editor, previewStyle, cancelPreview } = await openWithSelection(DRAWING);
  previewStyle({ color: BLUE });

  cancelPreview();
  await waitForInteractiveJobs(editor);

  expect(editor.viewStore.getState().previewDrawing).toBeNull();
});

test("two restyles started together both apply", async () => {
  const { editor, commitStyle } = await openWithSelection(DRAWING);

  await Promise.all([commitStyle({ opacity: 0.5 }), commitStyle({ color: BLUE })]);

  expect(getLayerElements(editor.getDrawing())).toMatchObject([{ color: [0, 0, 1, 0.5] }]);
});

test("a widened stroke paints outside its old bounds", async () => {
  const { editor, commitStyle } = await openWithSelection(DRAWING);

  await commitStyle({ widthFactor: 2 });

  expect(renderPixel(editor.renderContext, editor.getDrawing(), 100, 150)).toEqual([
    255, 0, 0, 255,
  ]);
});

test("a change of brush replaces the snapshot and keeps the points", async () => {
  const { editor, commitStyle } = await openWithSelection(DRAWING);

  await commitStyle({ brush: WET_BRUSH });

  expect(getLayerElements(editor.getDrawing())).toMatchObject([
    { brushSnapshot: WET_BRUSH, points: RED_STROKE.points },
  ]);
});

test("a wet stroke above a recolored stroke remixes in the same step", async () => {
  const { editor, commitStyle } = await openWithSelection(DRAWING);
  const settings = { brush: WET_BRUSH, color: WHITE, diameterPx: 20, toolBehaviorVersion: 1 };
  dragPen(
    createBrushTool(editor, () => settings),
    [30, 100],
    [170, 100],
  );
  editor.gestureQueue.flush();

  await commitStyle({ color: BLUE });

  const [red, , blue] = renderPixel(editor.renderContext, editor.getDrawing(), 140, 100);
  expect(blue - red).toBeGreaterThan(40);
  expect(editor.session.getState().stepCount).toBe(2);
});
