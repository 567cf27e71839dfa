import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { getPresetBrush } from "@/engine/brush/presets";
import { BLACK } from "@/engine/color/color";
import {
  createDrawingWithElements,
  createRectangleFill,
  createTestLayer,
  getLayerElements,
} from "@/test/support/drawing-builders";
import { createPathSamples, openHeadlessEditor } from "@/test/support/editing";

import { createBrushTool } from "./brush-tool";
import { createSymmetricTool } from "./guides/symmetry";
import { createPointerRouter } from "./input/pointer-router";

const PAINT = createRectangleFill(1, { minX: 0, minY: 0, maxX: 200, maxY: 200 }, [0, 0, 1, 1]);

let editor;

beforeEach(async () => {
  const drawing = createDrawingWithElements([PAINT]);
  editor = await openHeadlessEditor({
    ...drawing,
    layers: [createTestLayer(2, []), ...drawing.layers],
  });
  editor.renderContext.resources.trim(0);
});

function createTool(brushId: string, host = editor) {
  return createBrushTool(host, () => ({
    brush: getPresetBrush(brushId),
    color: BLACK,
    diameterPx: 20,
    toolBehaviorVersion: 1,
  }));
}

function drawStroke(tool) {
  const router = createPointerRouter(editor, {
    getTool: () => tool,
    isFingerDrawingEnabled: () => true,
    startLongPress: () => null,
  });
  router.handlePenInput(
    "down",
    createPathSamples([
      [10, 50],
      [90, 50],
    ]),
  );
  router.handlePenInput("up", []);
}

function listBrushIds() {
  return getLayerElements(editor.getDrawing(), 1)
    .slice(1)
    .map((stroke) => stroke.brushSnapshot.id);
}

test("lifting the pen does not wait for the paint beneath a wet stroke to load", () => {
  drawStroke(createTool("wet-round"));

  expect(listBrushIds()).toEqual([]);
});

test("strokes commit in the order in which they were drawn", async () => {
  const brushIds = ["wet-round", "studio-ink", "oil-filbert", "soft-pencil"];

  brushIds.forEach((brushId) => drawStroke(createTool(brushId)));
  await waitForInteractiveJobs(editor);

  expect(listBrushIds()).toEqual(brushIds);
});

test("symmetric wet strokes commit together", async () => {
  const symmetry = { kind: "vertical", segmentCount: 2, center: { x: 100, y: 100 } };

  drawStroke(createSymmetricTool(editor, symmetry, (host) => createTool("wet-round", host)));
  await waitForInteractiveJobs(editor);

  expect(editor.session.getStep(0).operation.operations).toHaveLength(2);
});

test("undo removes the queued stroke and not the one before it", async () => {
  drawStroke(createTool("studio-ink"));
  drawStroke(createTool("wet-round"));

  editor.session.undo();
  await waitForInteractiveJobs(editor);

  expect(listBrushIds()).toEqual(["studio-ink"]);
});

test("undo does not wait for the paint beneath a queued stroke to load", () => {
  drawStroke(createTool("wet-round"));

  editor.session.undo();

  expect(editor.session.getState().stepCount).toBe(0);
});

test("saving commits the queued stroke first", () => {
  drawStroke(createTool("wet-round"));

  void editor.session.flush();

  expect(listBrushIds()).toEqual(["wet-round"]);
});

test("queued strokes stay on the layer that was active when they were drawn", async () => {
  drawStroke(createTool("wet-round"));
  drawStroke(createTool("studio-ink"));

  editor.setActiveLayer(2);
  await waitForInteractiveJobs(editor);

  expect(listBrushIds()).toEqual(["wet-round", "studio-ink"]);
});
