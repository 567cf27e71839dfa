import { BLACK } from "@/engine/color/color";
import { createElementList } from "@/engine/drawing/element-list";
import { createAdjustmentLayer, createGroupLayer, createMaskLayer } from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import {
  BLUE,
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  GREEN,
  RED,
} from "@/test/support/drawing-builders";
import { renderDrawing } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

const LEFT_PIXEL = { minX: 0, minY: 0, maxX: 1, maxY: 1 };
const BOTH_PIXELS = { ...LEFT_PIXEL, maxX: 2 };

let context;
beforeAll(async () => {
  context = await createTestRenderContext();
});

const createFillLayer = (id, bounds, color, fields = {}) =>
  createTestLayer(id, [createRectangleFill(id, bounds, color)], fields);
const createGroup = (children, fields = {}) =>
  createGroupLayer({ id: 8, name: "Group", children, passThrough: true, ...fields });
const createLeftMask = (fields = {}) =>
  createMaskLayer({
    id: 9,
    elements: createElementList([createRectangleFill(9, LEFT_PIXEL, BLACK)]),
    ...fields,
  });
const createBlackout = (fields = {}) =>
  createAdjustmentLayer({
    id: 7,
    name: "Blackout",
    params: { ...DEFAULT_EFFECT_PARAMS.hueSaturation, lightness: -1 },
    ...fields,
  });

/** Returns the hex colors of a 2×1 drawing on white. */
function renderColors(...layers) {
  const { pixels } = renderDrawing(context, createTestDrawing({ width: 2, height: 1, layers }));
  return [0, 4].map((offset) => Buffer.from(pixels.subarray(offset, offset + 3)).toString("hex"));
}

describe("a group", () => {
  const createLayers = (fields) => [
    createFillLayer(1, BOTH_PIXELS, RED),
    createGroup([createFillLayer(2, BOTH_PIXELS, BLUE, { blendMode: "screen" })], fields),
  ];

  test("with pass-through blends its children with the layers below", () => {
    expect(renderColors(...createLayers({}))).toEqual(["ff00ff", "ff00ff"]);
  });

  test("without pass-through isolates its children", () => {
    expect(renderColors(...createLayers({ passThrough: false }))).toEqual(["0000ff", "0000ff"]);
  });

  test("with pass-through applies its opacity and mask to the blended result", () => {
    expect(renderColors(...createLayers({ opacity: 0.4, mask: createLeftMask() }))).toEqual([
      "ff0000",
      "ff0066",
    ]);
  });

  test("that is hidden hides its children", () => {
    expect(renderColors(...createLayers({ visible: false }))).toEqual(["ff0000", "ff0000"]);
  });
});

describe("clipping", () => {
  const base = createFillLayer(1, LEFT_PIXEL, RED);
  const clipped = createFillLayer(2, BOTH_PIXELS, BLUE, { clipped: true });

  test.each([
    ["a layer to a layer", base, clipped],
    ["a layer to a group", createGroup([base]), clipped],
    ["a group to a layer", base, createGroup([{ ...clipped, clipped: false }], { clipped: true })],
  ])("restricts %s", (_description, lower, upper) => {
    expect(renderColors(lower, upper)).toEqual(["0000ff", "ffffff"]);
  });

  test("to a hidden base hides the clipped layer", () => {
    expect(renderColors({ ...base, visible: false }, clipped)).toEqual(["ffffff", "ffffff"]);
  });

  test("applies the opacity of the base to the clipped layer", () => {
    expect(renderColors({ ...base, opacity: 0.4 }, clipped)).toEqual(["9999ff", "ffffff"]);
  });
});

test.each([
  ["hides where it is black", {}, ["ffffff", "00ff00"]],
  ["that is inverted hides where it is white", { inverted: true }, ["00ff00", "ffffff"]],
  ["that is disabled hides nothing", { enabled: false }, ["00ff00", "00ff00"]],
])("a mask %s", (_description, fields, expected) => {
  expect(
    renderColors(createFillLayer(1, BOTH_PIXELS, GREEN, { mask: createLeftMask(fields) })),
  ).toEqual(expected);
});

test.each([
  ["changes everything below it", {}, ["000000", "000000"]],
  ["that is clipped changes only its base", { clipped: true }, ["000000", "ffffff"]],
  [
    "that is masked changes only the revealed area",
    { mask: createLeftMask() },
    ["ff0000", "000000"],
  ],
  ["is weakened by its opacity", { opacity: 0.4 }, ["990000", "999999"]],
])("an adjustment %s", (_description, fields, expected) => {
  expect(renderColors(createFillLayer(1, LEFT_PIXEL, RED), createBlackout(fields))).toEqual(
    expected,
  );
});

test("an element painted under alpha lock does not cover the layers below", () => {
  const elements = [
    createRectangleFill(1, LEFT_PIXEL, RED),
    { ...createRectangleFill(2, BOTH_PIXELS, BLUE), preservesAlpha: true },
  ];

  expect(renderColors(createTestLayer(1, elements))).toEqual(["0000ff", "ffffff"]);
});
