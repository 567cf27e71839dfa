import { createFilterLayer } from "@/engine/drawing/layer";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, renderDrawing } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

/** They overlap in pairs, and cross the tile border at x = 512. */
const FILLS = Array.from({ length: 30 }, (_, index) =>
  createRectangleFill(index + 1, { minX: 18 * index, minY: 2, maxX: 18 * index + 30, maxY: 10 }, [
    index / 30,
    0.2,
    0.6,
    0.7,
  ]),
);

test.each([
  ["alone", []],
  [
    "under a blur",
    [createFilterLayer({ id: 99, name: "Blur", params: { kind: "blur", radiusPx: 2 } })],
  ],
])(
  "dense line art %s looks like the same elements on separate layers",
  async (_name, upperLayers) => {
    const context = await createTestRenderContext();
    const renderLayers = (layers) =>
      renderDrawing(
        context,
        createTestDrawing({ width: 560, height: 12, layers: [...layers, ...upperLayers] }),
      );
    const expected = renderLayers(FILLS.map((fill) => createTestLayer(fill.id, [fill])));

    const { pixels } = renderLayers([createTestLayer(1, FILLS)]);

    expect(computeMaxDifference(pixels, expected.pixels)).toBeLessThanOrEqual(3);
  },
);
