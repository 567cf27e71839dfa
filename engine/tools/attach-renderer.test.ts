import { createHeadlessScreen } from "@/dev/headless-screen";
import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { BLACK } from "@/engine/color/color";
import { createElementList } from "@/engine/drawing/element-list";
import {
  createAdjustmentLayer,
  createFilterLayer,
  createGroupLayer,
  createMaskLayer,
} from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { computeFittedTileSize } from "@/engine/render/raster/tile-grid";
import {
  BLUE,
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  GREEN,
} from "@/test/support/drawing-builders";
import {
  computeMaxDifference,
  computeMeanDifference,
  getPixel,
  renderDrawing,
} from "@/test/support/drawing-pixels";
import {
  createPathStroke,
  dragPen,
  openHeadlessEditor,
  startPenDrag,
} from "@/test/support/editing";

import { createBrushTool } from "./brush-tool";

const CANVAS_SIZE = { width: 560, height: 40 };
/** The line and the patch cross the border between two tiles. */
const BORDER_X = computeFittedTileSize(CANVAS_SIZE).width;
const LINE = [
  [BORDER_X - 112, 20],
  [BORDER_X + 38, 20],
] as const;
const PATCH_BOUNDS = { minX: BORDER_X - 32, minY: 0, maxX: BORDER_X + 18, maxY: 40 };

let editor;
let screen;
afterEach(() => screen.dispose());

async function showDrawing(fields, onFrame?) {
  editor = await openHeadlessEditor(createTestDrawing({ ...CANVAS_SIZE, ...fields }));
  editor.setActiveLayer(1);
  screen = createHeadlessScreen(editor, onFrame);
  await screen.waitUntilIdle();
}

function createInkTool(color = BLACK) {
  return createBrushTool(editor, () => ({
    brush: DEFAULT_INK_BRUSH,
    color,
    diameterPx: 16,
    toolBehaviorVersion: 1,
  }));
}

async function captureIdleScreen() {
  await screen.waitUntilIdle();
  return screen.capturePixels();
}

const renderExport = () =>
  renderDrawing(editor.renderContext, editor.getDrawing(), { colorProfile: "srgb" }).pixels;
const createPatchLayer = (id, color, fields = {}) =>
  createTestLayer(id, [createRectangleFill(id, PATCH_BOUNDS, color)], fields);
const PATCH_MASK = createMaskLayer({
  id: 9,
  elements: createElementList([createRectangleFill(9, PATCH_BOUNDS, BLACK)]),
});

test("the vector pass agrees with the raster pass within a mean of 1/255", async () => {
  await showDrawing({
    layers: [
      createTestLayer(1, [
        createPathStroke(1, [
          [10, 5],
          [300, 35],
          [550, 8],
        ]),
      ]),
    ],
  });

  const { pixels } = await captureIdleScreen();

  expect(screen.state.vectorFrame.strokes).toHaveLength(1);
  expect(computeMeanDifference(pixels, renderExport())).toBeLessThan(1);
});

test("a translucent stroke has no seam between tiles", async () => {
  await showDrawing({});
  dragPen(createInkTool([0, 0, 0, 0.5]), ...LINE);

  const image = await captureIdleScreen();

  expect([-2, -1, 0, 1].map((offset) => getPixel(image, BORDER_X + offset, 20)[0])).toEqual(
    Array(4).fill(getPixel(image, BORDER_X - 32, 20)[0]),
  );
});

describe.each([
  ["alone", [createTestLayer(1)]],
  ["under an upper layer", [createTestLayer(1), createPatchLayer(2, BLUE)]],
  [
    "with a Skia blend mode",
    [createPatchLayer(2, GREEN), createTestLayer(1, [], { blendMode: "multiply" })],
  ],
  [
    "with a shader blend mode",
    [createPatchLayer(2, GREEN), createTestLayer(1, [], { blendMode: "subtract" })],
  ],
  [
    "under a blended layer",
    [createTestLayer(1), createPatchLayer(2, BLUE, { blendMode: "difference" })],
  ],
  ["clipped", [createPatchLayer(2, GREEN), createTestLayer(1, [], { clipped: true })]],
  ["as a clipping base", [createTestLayer(1), createPatchLayer(2, BLUE, { clipped: true })]],
  ["masked", [createTestLayer(1, [], { mask: PATCH_MASK })]],
  ["on a mask", [createPatchLayer(2, BLUE, { mask: createMaskLayer({ id: 1 }) })]],
  ["under alpha lock", [createPatchLayer(1, BLUE, { alphaLocked: true })]],
  [
    "in a translucent group",
    [
      createGroupLayer({
        id: 3,
        name: "Group",
        opacity: 0.5,
        children: [createPatchLayer(2, BLUE), createTestLayer(1)],
      }),
    ],
  ],
  [
    "under an adjustment",
    [
      createTestLayer(1),
      createAdjustmentLayer({
        id: 2,
        name: "Hue",
        params: { ...DEFAULT_EFFECT_PARAMS.hueSaturation, hueDeg: 90 },
      }),
    ],
  ],
  [
    "under a blur",
    [
      createTestLayer(1),
      createFilterLayer({ id: 2, name: "Blur", params: { kind: "blur", radiusPx: 3 } }),
    ],
  ],
])("a stroke %s", (_description, layers) => {
  test("looks the same live, committed and exported", async () => {
    await showDrawing({ layers });

    const gesture = startPenDrag(createInkTool([0.8, 0.4, 0.2, 1]), LINE);
    const live = await captureIdleScreen();
    gesture?.finish();
    const committed = await captureIdleScreen();

    expect(computeMeanDifference(live.pixels, committed.pixels)).toBeLessThan(0.2);
    expect(computeMeanDifference(committed.pixels, renderExport())).toBeLessThan(0.2);
  });
});

test("undo restores the tiles exactly", async () => {
  await showDrawing({ layers: [createPatchLayer(1, BLUE)] });
  const expected = screen.capturePixels();
  dragPen(createInkTool([1, 0, 0, 0.5]), ...LINE);
  await screen.waitUntilIdle();

  editor.session.undo();

  expect(computeMaxDifference((await captureIdleScreen()).pixels, expected.pixels)).toBe(0);
});

test("the tiles match the drawing after each of a series of strokes, undos and redos", async () => {
  await showDrawing({ layers: [createPatchLayer(1, BLUE)] });
  const { undo, redo } = editor.session;
  const draw = () => dragPen(createInkTool([1, 0, 0, 0.3]), ...LINE);
  const differences: number[] = [];

  for (const runAction of [draw, draw, draw, undo, undo, redo, draw, undo, undo, undo, redo]) {
    runAction();
    differences.push(computeMeanDifference((await captureIdleScreen()).pixels, renderExport()));
  }

  expect(Math.max(...differences)).toBeLessThan(0.2);
});

test("every frame shows a stroke while it is committed and moves between the passes", async () => {
  const levels: number[] = [];
  await showDrawing({}, () => levels.push(getPixel(screen.capturePixels(), BORDER_X, 20)[0]));
  const gesture = startPenDrag(createInkTool(), LINE);
  levels.length = 0;

  gesture?.finish();
  await screen.waitUntilIdle();
  dragPen(createInkTool([1, 0, 0, 0.5]), [10, 10], [60, 10]);
  await screen.waitUntilIdle();
  editor.session.undo();
  await screen.waitUntilIdle();

  expect(new Set(levels)).toEqual(new Set([0]));
});

test("a Display P3 drawing is converted for an sRGB screen", async () => {
  await showDrawing({ colorProfile: "p3", layers: [createPatchLayer(1, [0.8, 0.4, 0.2, 1])] });

  expect(
    computeMaxDifference(getPixel(screen.capturePixels(), BORDER_X, 20), [219, 94, 31, 255]),
  ).toBeLessThanOrEqual(1);
});
