import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
  getLayerElements,
} from "@/test/support/drawing-builders";
import { createPathStroke } from "@/test/support/editing";

import {
  MAX_VECTOR_POINT_COUNT,
  MAX_VECTOR_STROKE_POINT_COUNT,
  partitionPasses,
} from "./partition-passes";

const createInk = (id, style = {}) =>
  createPathStroke(
    id,
    [
      [0, 0],
      [300, 0],
    ],
    style,
  );
const getVectorIds = (fields, rasterLayerId?) =>
  partitionPasses(createTestDrawing(fields), rasterLayerId).vectorStrokes.map(
    ({ stroke }) => stroke.id,
  );

test("only the ink above the last raster element goes to the vector pass", () => {
  const layers = [
    createTestLayer(1, [createInk(1), createRectangleFill(2), createInk(3)]),
    createTestLayer(2, [createInk(4)]),
  ];

  expect(getVectorIds({ layers })).toEqual([3, 4]);
});

test("a very long ink stroke stays in the raster pass", () => {
  const stroke = { ...createInk(1), pointCount: MAX_VECTOR_STROKE_POINT_COUNT + 1 };

  expect(getVectorIds({ layers: [createTestLayer(1, [stroke])] })).toEqual([]);
});

test("translucent ink stays in the raster pass", () => {
  expect(
    getVectorIds({ layers: [createTestLayer(1, [createInk(1, { color: [0, 0, 0, 0.5] })])] }),
  ).toEqual([]);
});

test.each([{ opacity: 0.5 }, { blendMode: "multiply" }, { clipped: true }] as const)(
  "ink under a layer with %j stays in the raster pass",
  (fields) => {
    expect(
      getVectorIds({
        layers: [createTestLayer(1, [createInk(1)]), createTestLayer(2, [], fields)],
      }),
    ).toEqual([]);
  },
);

test("ink in a Display P3 drawing stays in the raster pass", () => {
  expect(
    getVectorIds({ colorProfile: "p3", layers: [createTestLayer(1, [createInk(1)])] }),
  ).toEqual([]);
});

test("ink under a raster live mark stays in the raster pass", () => {
  const layers = [createTestLayer(1, [createInk(1)]), createTestLayer(2, [createInk(2)])];

  expect(getVectorIds({ layers }, 1)).toEqual([2]);
});

test("the oldest strokes past the point budget stay in the raster drawing", () => {
  const strokes = Array.from({ length: 100 }, (_, index) => createInk(index + 1));
  const vectorCount = Math.floor(MAX_VECTOR_POINT_COUNT / strokes[0].pointCount);

  const { rasterDrawing } = partitionPasses(
    createTestDrawing({ layers: [createTestLayer(1, strokes)] }),
  );

  expect(getLayerElements(rasterDrawing)).toEqual(strokes.slice(0, -vectorCount));
});
