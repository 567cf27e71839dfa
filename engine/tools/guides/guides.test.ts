import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { BLACK } from "@/engine/color/color";
import { EMPTY_WORKSPACE } from "@/engine/drawing/workspace";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { createEraserTool } from "@/engine/tools/eraser/eraser-tool";
import { createDrawingWithElements, createRectangleFill } from "@/test/support/drawing-builders";
import { renderPixel } from "@/test/support/drawing-pixels";
import { dragPen, openHeadlessEditor } from "@/test/support/editing";

import { addGuideSnapping } from "./guide-snapping";
import { createSymmetricTool } from "./symmetry";

const INK_SETTINGS = {
  brush: DEFAULT_INK_BRUSH,
  color: BLACK,
  diameterPx: 8,
  toolBehaviorVersion: 1,
};

let editor;
beforeEach(async () => {
  editor = await openHeadlessEditor(createDrawingWithElements([]));
});

const createInkTool = (host) => createBrushTool(host, () => INK_SETTINGS);
const createSymmetry = (kind) => ({ kind, center: { x: 100, y: 100 }, segmentCount: 4 });
const listInked = (positions) =>
  positions.filter(
    ([x, y]) => renderPixel(editor.renderContext, editor.getDrawing(), x, y)[0] === 0,
  );
const PROBES = [
  [40, 20],
  [160, 20],
  [40, 180],
  [180, 40],
  [160, 180],
  [20, 160],
];

test.each([
  ["vertical", [0, 1]],
  ["horizontal", [0, 2]],
  ["radial", [0, 3, 4, 5]],
])("%s symmetry repeats a stroke", (kind, probeIndexes) => {
  dragPen(createSymmetricTool(editor, createSymmetry(kind), createInkTool), [10, 20], [70, 20]);

  expect(listInked(PROBES)).toEqual(probeIndexes.map((index) => PROBES[index]));
});

test("all copies of a stroke are one history step", () => {
  dragPen(createSymmetricTool(editor, createSymmetry("radial"), createInkTool), [10, 20], [70, 20]);

  expect(editor.session.getState().stepCount).toBe(1);
});

test("symmetric erasures of one element all apply", async () => {
  editor = await openHeadlessEditor(
    createDrawingWithElements([
      createRectangleFill(1, { minX: 0, minY: 0, maxX: 200, maxY: 200 }, BLACK),
    ]),
  );
  const createEraser = (host) => createEraserTool(host, () => ({ ...INK_SETTINGS, mode: "area" }));

  dragPen(
    createSymmetricTool(editor, createSymmetry("vertical"), createEraser),
    [10, 20],
    [70, 20],
  );

  expect(listInked(PROBES)).toEqual(PROBES.slice(2));
});

test.each([
  ["the vanishing point", { vanishingPoints: [{ x: 200, y: 200 }] }, [80, 80]],
  ["the grid", { gridSpacingPx: 10 }, [80, 20]],
])("a snapped stroke follows %s", (_description, changes, expectedPosition) => {
  const guides = { ...EMPTY_WORKSPACE.guides, snapsStrokes: true, ...changes };

  dragPen(addGuideSnapping(editor, guides, createInkTool(editor)), [20, 20], [140, 100]);

  expect(
    listInked([
      [80, 20],
      [80, 60],
      [80, 80],
    ]),
  ).toEqual([expectedPosition]);
});
