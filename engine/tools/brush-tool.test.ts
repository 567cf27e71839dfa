import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { getPresetBrush, listPresetBrushes } from "@/engine/brush/presets";
import type { Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { createDrawingFileBytes } from "@/engine/file/create-file";
import { decodeDrawingFile } from "@/engine/file/decode-file";
import { runJobSync } from "@/engine/jobs/job";
import { resampleStrokeColors } from "@/engine/render/color-sampler";
import {
  createDrawingWithElements,
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  getLayerElements,
} from "@/test/support/drawing-builders";
import { renderDrawing, renderPixel } from "@/test/support/drawing-pixels";
import { TEST_FILE_OPTIONS } from "@/test/support/drawing-session";
import { dragPen, openHeadlessEditor, startPenDrag } from "@/test/support/editing";

import { createBlendTool } from "./blend-tool";
import { createBrushTool } from "./brush-tool";
import type { Editor } from "./editor";

const YELLOW: Color = [1, 0.87, 0, 1];
const BLUE_BAND = createRectangleFill(
  1,
  { minX: 50, minY: 0, maxX: 110, maxY: 200 },
  [0.04, 0.24, 0.7, 1],
);

function getSettings(brushId: string) {
  return { brush: getPresetBrush(brushId), color: YELLOW, diameterPx: 40, toolBehaviorVersion: 1 };
}

function createTool(editor: Editor, brushId: string) {
  return createBrushTool(editor, () => getSettings(brushId));
}

async function paintAcrossBlue(brushId: string): Promise<Editor> {
  const editor = await openHeadlessEditor(createDrawingWithElements([BLUE_BAND]));
  dragPen(createTool(editor, brushId), [10, 100], [190, 100]);
  await waitForInteractiveJobs(editor);
  return editor;
}

async function blendAcross(drawing: Drawing, sampleBelow: boolean): Promise<Editor> {
  const editor = await openHeadlessEditor({ ...drawing, backgroundVisible: false });
  dragPen(
    createBlendTool(editor, () => ({ ...getSettings("soft-blender"), sampleBelow })),
    [10, 100],
    [190, 100],
  );
  await waitForInteractiveJobs(editor);
  return editor;
}

function readPixel(editor: Editor, x: number): number[] {
  return renderPixel(editor.renderContext, editor.getDrawing(), x, 100);
}

test("a stroke is one history step, named after its brush", async () => {
  const editor = await paintAcrossBlue("studio-ink");

  expect(editor.session.getState().stepCount).toBe(1);
  expect(editor.session.getStep(0).label.title).toBe("Studio Ink stroke");
});

test("a cancelled stroke leaves no element and no live mark", async () => {
  const editor = await openHeadlessEditor(createTestDrawing());

  startPenDrag(createTool(editor, "studio-ink"), [[10, 10]])?.cancel();

  expect(getLayerElements(editor.getDrawing())).toEqual([]);
  expect(editor.viewStore.getState().liveMark).toBeNull();
});

test("a stroke on an alpha-locked layer preserves alpha", async () => {
  const editor = await openHeadlessEditor(
    createTestDrawing({ layers: [createTestLayer(1, [], { alphaLocked: true })] }),
  );

  dragPen(createTool(editor, "studio-ink"), [10, 10]);

  expect(getLayerElements(editor.getDrawing())).toMatchObject([{ preservesAlpha: true }]);
});

test("blue under wet yellow gives green", async () => {
  const editor = await paintAcrossBlue("wet-round");

  const [red, green, blue] = readPixel(editor, 105);

  expect(green - Math.max(red, blue)).toBeGreaterThan(25);
});

test("sampling a wet stroke again over the same paint gives the same colors", async () => {
  const editor = await paintAcrossBlue("wet-round");
  const [stroke] = getLayerElements(editor.getDrawing()).filter(
    (element) => element.kind === "stroke",
  );

  const sampledColors = runJobSync(
    resampleStrokeColors(editor.renderContext, editor.getDrawing(), 1, stroke),
  );

  expect(sampledColors).toEqual(stroke.sampledColors);
});

test("a drawing made with every brush is pixel-identical after a reload", async () => {
  const editor = await openHeadlessEditor(createDrawingWithElements([BLUE_BAND]));
  listPresetBrushes().forEach(({ id }, index) => {
    const [x, y] = [(index % 7) * 28, Math.floor(index / 7) * 25];
    dragPen(createTool(editor, id), [x, y], [x + 25, y + 10]);
    editor.gestureQueue.flush();
  });

  const { drawing } = decodeDrawingFile(
    createDrawingFileBytes(editor.getDrawing(), TEST_FILE_OPTIONS),
  );

  expect(renderDrawing(editor.renderContext, drawing)).toEqual(
    renderDrawing(editor.renderContext, editor.getDrawing()),
  );
}, 60_000);

describe("the Blend tool", () => {
  const twoLayerDrawing = createTestDrawing({
    layers: [createTestLayer(1, [BLUE_BAND]), createTestLayer(2)],
  });

  test("smears color into transparency", async () => {
    const editor = await blendAcross(createDrawingWithElements([BLUE_BAND]), false);

    const [red, , blue, alpha] = readPixel(editor, 125);

    expect(alpha).toBeGreaterThan(100);
    expect(blue - red).toBeGreaterThan(150);
  });

  test("softens an edge that it follows", async () => {
    const editor = await openHeadlessEditor(createDrawingWithElements([BLUE_BAND]));
    const tool = createBlendTool(editor, () => ({
      ...getSettings("soft-blender"),
      sampleBelow: false,
    }));

    dragPen(tool, [110, 10], [110, 190]);
    await waitForInteractiveJobs(editor);

    const [red] = readPixel(editor, 117);
    expect(red).toBeLessThan(200);
  });

  test("adds no color of its own", async () => {
    const editor = await blendAcross(createDrawingWithElements([BLUE_BAND]), false);

    expect(readPixel(editor, 47)).toEqual([0, 0, 0, 0]);
  });

  test("commits nothing on an empty layer", async () => {
    const editor = await blendAcross(twoLayerDrawing, false);

    expect(editor.session.getState().stepCount).toBe(0);
  });

  test("picks up the layers below when asked to", async () => {
    const editor = await blendAcross(twoLayerDrawing, true);

    expect(readPixel(editor, 125)[3]).toBeGreaterThan(100);
  });
});

describe("with no sample tile loaded", () => {
  async function startWetStroke(drawing: Drawing, isGeometric = false): Promise<Editor> {
    const editor = await openHeadlessEditor(drawing);
    editor.renderContext.resources.trim(0);
    const tool = createBrushTool(editor, () => ({ ...getSettings("wet-round"), isGeometric }));
    startPenDrag(tool, [[80, 100]]);
    return editor;
  }

  const hasLiveMark = (editor: Editor) => editor.viewStore.getState().liveMark !== null;

  test("a wet stroke over paint shows only after a job has loaded that paint", async () => {
    const editor = await startWetStroke(createDrawingWithElements([BLUE_BAND]));
    expect(hasLiveMark(editor)).toBe(false);

    await waitForInteractiveJobs(editor);

    expect(hasLiveMark(editor)).toBe(true);
  });

  test("a wet stroke on an empty layer shows at once", async () => {
    expect(hasLiveMark(await startWetStroke(createTestDrawing()))).toBe(true);
  });

  test("a wet shape shows at once", async () => {
    const editor = await startWetStroke(createDrawingWithElements([BLUE_BAND]), true);

    expect(hasLiveMark(editor)).toBe(true);
  });
});
