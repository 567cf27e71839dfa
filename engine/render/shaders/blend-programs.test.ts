import { BLEND_MODES } from "@/engine/drawing/blend-mode";
import { computeExpectedBlend } from "@/test/support/blend-formulas";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

const COLORS = [
  [0, 0, 0],
  [255, 255, 255],
  [255, 0, 0],
  [130, 130, 130],
  [200, 60, 30],
  [20, 170, 240],
  [90, 220, 110],
  [240, 210, 75],
  [45, 25, 100],
].map((color) => color.map((channel) => channel / 255));

let context;
beforeAll(async () => {
  context = await createTestRenderContext();
});

/** Renders each backdrop color as a column and each source color as a row. Returns premultiplied RGBA. */
function renderColorGrid(backdropAlpha, sourceFields) {
  const size = COLORS.length;
  const columns = COLORS.map((color, index) =>
    createRectangleFill(index + 1, { minX: index, minY: 0, maxX: index + 1, maxY: size }, [
      ...color,
      backdropAlpha,
    ]),
  );
  const rows = COLORS.map((color, index) =>
    createRectangleFill(index + 101, { minX: 0, minY: index, maxX: size, maxY: index + 1 }, [
      ...color,
      1,
    ]),
  );
  const layers = [createTestLayer(1, columns), createTestLayer(2, rows, sourceFields)];
  const { pixels } = renderDrawing(
    context,
    createTestDrawing({ width: size, height: size, backgroundVisible: false, layers }),
  );
  return [...pixels].map((value, index) =>
    index % 4 === 3 ? value : (value * pixels[index | 3]) / 255,
  );
}

function computeExpectedGrid(blendMode, backdropAlpha, sourceAlpha) {
  return COLORS.flatMap((source) =>
    COLORS.flatMap((backdrop) =>
      computeExpectedBlend(blendMode, [...backdrop, backdropAlpha], [...source, sourceAlpha]),
    ),
  );
}

describe.each(BLEND_MODES)("%s", (blendMode) => {
  test.each([
    [1, 1],
    [1, 0.4],
    [0.6, 0.8],
  ])(
    "is within 2/255 of its formula at backdrop alpha %d and source alpha %d",
    (backdropAlpha, opacity) => {
      const actual = renderColorGrid(backdropAlpha, { blendMode, opacity });

      const expected = computeExpectedGrid(blendMode, backdropAlpha, opacity);
      expect(computeMaxDifference(actual, expected)).toBeLessThanOrEqual(2);
    },
  );

  test("when clipped, blends as over an opaque base and keeps the alpha of the base", () => {
    const actual = renderColorGrid(0.6, { blendMode, opacity: 0.8, clipped: true });

    const expected = computeExpectedGrid(blendMode, 1, 0.8).map((value) => value * 0.6);
    expect(computeMaxDifference(actual, expected)).toBeLessThanOrEqual(2);
  });
});
