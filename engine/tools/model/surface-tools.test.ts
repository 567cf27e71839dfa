import { BoxGeometry } from "three";

import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { BLACK } from "@/engine/color/color";
import { createBuiltInModelDrawing } from "@/engine/drawing/model/built-in-models";
import { decodeMesh } from "@/engine/drawing/model/mesh";
import { createModelDrawing } from "@/engine/drawing/model/model-drawing";
import { createScaling } from "@/engine/geometry/matrix";
import { runJobSync } from "@/engine/jobs/job";
import { renderModelPicture } from "@/engine/render/model/model-picture";
import { createBrushTool } from "@/engine/tools/brush-tool";
import { getLayerElements } from "@/test/support/drawing-builders";
import { getPixel, renderPixel } from "@/test/support/drawing-pixels";
import { dragPen, openHeadlessEditor } from "@/test/support/editing";

import { createModelSurface } from "./model-surface";
import { createSurfacePaintTool } from "./surface-tools";

const PICTURE_SCALE = 1 / 8;
const SETTINGS = { brush: DEFAULT_INK_BRUSH, color: BLACK, diameterPx: 96, toolBehaviorVersion: 1 };
const EXPECTED_WIDTH = SETTINGS.diameterPx * PICTURE_SCALE;
/** Turns the seam of the sphere toward the viewer. */
const BACK_ORBIT = { yawRad: Math.PI, pitchRad: 0 };

async function paintLine(drawing, orbit, y = 1024, settings = SETTINGS) {
  const editor = await openHeadlessEditor(drawing);
  const surface = runJobSync(createModelSurface(decodeMesh(drawing.model.mesh)));
  const source = {
    settings,
    createTool: (host, toolSettings) => createBrushTool(host, () => toolSettings),
  };
  dragPen(createSurfacePaintTool(editor, { surface, orbit }, source), [700, y], [1350, y]);
  return editor;
}

/** Returns the width of the line in each column of the picture. */
function measureWidths(editor, orbit) {
  const drawing = editor.getDrawing();
  const options = {
    orbit,
    outputSize: { width: 256, height: 256 },
    canvasToOutput: createScaling(PICTURE_SCALE),
  };
  const picture = runJobSync(
    renderModelPicture(editor.renderContext, drawing, drawing.model, options),
  );
  const measureWidth = (x) =>
    Array.from({ length: 60 }, (_, row) => getPixel(picture, x, 98 + row)[0]).filter(
      (level) => level < 80,
    ).length;
  return Array.from({ length: 256 }, (_, x) => measureWidth(x));
}

function measureWidthError(editor, orbit) {
  return Math.max(
    ...measureWidths(editor, orbit)
      .slice(96, 160)
      .map((width) => Math.abs(width - EXPECTED_WIDTH)),
  );
}

describe("a stroke across the seam of a sphere", () => {
  let editor;
  beforeAll(async () => {
    editor = await paintLine(runJobSync(createBuiltInModelDrawing("Sphere")), BACK_ORBIT);
  });

  test("is split into two strokes in one history step", () => {
    expect([
      getLayerElements(editor.getDrawing()).length,
      editor.session.getState().stepCount,
    ]).toEqual([2, 1]);
  });

  test("leaves no line across the texture", () => {
    expect(renderPixel(editor.renderContext, editor.getDrawing(), 1024, 1024)).toEqual([
      255, 255, 255, 255,
    ]);
  });

  test("is continuous on the model, at its width on screen", () => {
    expect(measureWidthError(editor, BACK_ORBIT)).toBeLessThanOrEqual(2);
  });
});

test("a stroke tapers at the ends of the gesture and not at a seam", async () => {
  const settings = { ...SETTINGS, brush: { ...DEFAULT_INK_BRUSH, penTaper: 1 } };
  const sphere = runJobSync(createBuiltInModelDrawing("Sphere"));

  const widths = measureWidths(await paintLine(sphere, BACK_ORBIT, 1024, settings), BACK_ORBIT);

  expect(Math.max(widths[88], widths[167])).toBeLessThan(EXPECTED_WIDTH / 2);
  expect(Math.min(...widths.slice(120, 136))).toBeGreaterThanOrEqual(EXPECTED_WIDTH - 2);
});

test("a stroke over an edge between two generated charts is continuous", async () => {
  const orbit = { yawRad: Math.PI / 4, pitchRad: 0 };
  const cube = runJobSync(
    createModelDrawing([{ geometry: new BoxGeometry().toNonIndexed(), texture: null }]),
  );

  expect(measureWidthError(await paintLine(cube, orbit), orbit)).toBeLessThanOrEqual(2);
});

test("a stroke is split only at seams on a model that stores both sides of each face", async () => {
  const orbit = { yawRad: Math.PI / 4, pitchRad: 0 };
  const box = new BoxGeometry();
  box.setIndex([...box.index.array, ...box.index.array.slice().reverse()]);
  const cube = runJobSync(createModelDrawing([{ geometry: box.toNonIndexed(), texture: null }]));
  const editor = await paintLine(cube, orbit);

  expect(
    getLayerElements(editor.getDrawing()).filter(
      ({ localBounds }) => localBounds.maxX - localBounds.minX > 200,
    ),
  ).toHaveLength(2);
});

test("a stroke beside the model adds no step", async () => {
  const editor = await paintLine(runJobSync(createBuiltInModelDrawing("Sphere")), BACK_ORBIT, 5);

  expect(editor.session.getState().stepCount).toBe(0);
});
