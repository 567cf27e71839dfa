import { BLACK, WHITE } from "@/engine/color/color";
import { createContentBlob } from "@/engine/content-blob";
import { createAdjustmentLayer, createFilterLayer } from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { runJobSync } from "@/engine/jobs/job";
import { encodePng } from "@/engine/render/pixel-image";
import { renderRegion16Bit } from "@/engine/render/render-region";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import {
  computeMaxDifference,
  computeMeanDifference,
  getPixel,
  renderDrawing,
  renderPixel,
} from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

const { curves, levels, hueSaturation } = DEFAULT_EFFECT_PARAMS;
const RAISED_CURVE = [
  { x: 0, y: 0 },
  { x: 0.4, y: 0.6 },
  { x: 1, y: 1 },
];

let context;
beforeAll(async () => {
  context = await createTestRenderContext();
});

const setChannel = (params, channel, value) => ({
  ...params,
  channels: { ...params.channels, [channel]: value },
});

/** Light gray, with dark gray to the left of x = 504. */
function createFilteredEdge(params) {
  const fill = createRectangleFill(
    1,
    { minX: 0, minY: 0, maxX: 504, maxY: 64 },
    [0.3, 0.3, 0.3, 1],
  );
  const layers = [createTestLayer(1, [fill]), createFilterLayer({ id: 2, name: "Filter", params })];
  return createTestDrawing({
    width: 1024,
    height: 64,
    backgroundColor: [0.7, 0.7, 0.7, 1],
    layers,
  });
}

/** Returns the mean red level of each 4×4 block of canvas pixels in a row across the edge. */
function renderBlockMeans(drawing, scale) {
  const image = renderDrawing(context, drawing, {
    scale,
    bounds: { minX: 480, minY: 32, maxX: 528, maxY: 36 },
  });
  const sums = Array(12).fill(0);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++)
      sums[Math.floor(x / image.height)] += getPixel(image, x, y)[0];
  }
  return sums.map((sum) => sum / image.height ** 2);
}

test.each([
  ["a curve on the green channel", setChannel(curves, "green", RAISED_CURVE), [204, 153, 51]],
  [
    "levels on all channels",
    setChannel(levels, "composite", { ...levels.channels.red, inputBlack: 0.2, inputWhite: 0.8 }),
    [255, 85, 0],
  ],
  [
    "a gamma on the blue channel",
    setChannel(levels, "blue", { ...levels.channels.red, gamma: 2 }),
    [204, 102, 114],
  ],
  ["a hue shift of 120°", { ...hueSaturation, hueDeg: 120 }, [51, 204, 102]],
  ["full desaturation", { ...hueSaturation, saturation: -1 }, [128, 128, 128]],
  ["a lightness of 50%", { ...hueSaturation, lightness: 0.5 }, [230, 179, 153]],
])("%s maps (204, 102, 51) as expected", (_description, params, expected) => {
  const drawing = createTestDrawing({
    backgroundColor: [0.8, 0.4, 0.2, 1],
    layers: [createAdjustmentLayer({ id: 1, name: "Adjustment", params })],
  });

  expect(computeMaxDifference(expected, renderPixel(context, drawing))).toBeLessThanOrEqual(1);
});

test("a gradient rendered at 16 bits through a curves layer keeps more than 1,024 levels", () => {
  const pixels = Uint8Array.from([...BLACK, ...WHITE], (channel) => channel * 255);
  const image = createContentBlob(encodePng(context.skia, { width: 2, height: 1, pixels }));
  const localBounds = { minX: -2048, minY: -8, maxX: 6144, maxY: 8 };
  const gradient = {
    kind: "image",
    id: 1,
    image,
    opacity: 1,
    localBounds,
    modifiers: [],
    preservesAlpha: false,
  } as const;
  const layers = [
    createTestLayer(1, [gradient]),
    createAdjustmentLayer({
      id: 2,
      name: "Curves",
      params: setChannel(curves, "composite", RAISED_CURVE),
    }),
  ];

  const output = runJobSync(
    renderRegion16Bit(context, createTestDrawing({ width: 4096, height: 1, layers })),
  );

  expect(new Set(output.pixels.filter((_, index) => index % 4 === 0)).size).toBeGreaterThan(1024);
});

test.each([6, 60])("a blur of radius %d has no seam at a tile border", (radiusPx) => {
  const drawing = createFilteredEdge({ kind: "blur", radiusPx });
  const row = { minY: 30, maxY: 31, maxX: 640 };

  const tiled = renderDrawing(context, drawing, { bounds: { ...row, minX: 0 } });

  const untiled = renderDrawing(context, drawing, { bounds: { ...row, minX: 384 } });
  expect(computeMaxDifference(untiled.pixels, tiled.pixels.subarray(384 * 4))).toBeLessThanOrEqual(
    1,
  );
});

test("a blur does not fade the edge of the canvas", () => {
  const cornerPixel = renderPixel(
    context,
    createFilteredEdge({ kind: "blur", radiusPx: 10 }),
    0,
    0,
  );

  expect(computeMaxDifference(cornerPixel, [77, 77, 77, 255])).toBeLessThanOrEqual(3);
});

test("a blur far wider than the canvas leaves it opaque", () => {
  const drawing = { ...createFilteredEdge({ kind: "blur", radiusPx: 100 }), height: 1 };

  expect(renderPixel(context, drawing, 200, 0)[3]).toBe(255);
});

describe.each([
  { kind: "blur", radiusPx: 12 },
  { kind: "sharpen", radiusPx: 12, amount: 1 },
  { kind: "noise", sizePx: 2, amount: 0.4 },
])("$kind", (params) => {
  test.each([0.25, 8])("has the same effect at scale %d as at full size", (scale) => {
    const drawing = createFilteredEdge(params);
    const fullSize = renderBlockMeans(drawing, 1);
    const unfiltered = renderBlockMeans({ ...drawing, layers: drawing.layers.slice(0, 1) }, 1);

    const scaled = renderBlockMeans(drawing, scale);

    expect(computeMeanDifference(scaled, fullSize)).toBeLessThan(
      computeMeanDifference(unfiltered, fullSize) / 2,
    );
  });
});
