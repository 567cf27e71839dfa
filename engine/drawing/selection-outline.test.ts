import { createRotation } from "@/engine/geometry/matrix";
import { isInsidePolygons } from "@/engine/geometry/segment";
import { createRectangleFill } from "@/test/support/drawing-builders";
import { createPathStroke } from "@/test/support/editing";

import { appendModifier } from "./modifiers";
import { computeSelectionBounds, computeSelectionOutline } from "./selection-outline";

const DIAGONAL = createPathStroke(1, [
  [0, 0],
  [100, 100],
]);
/** Lies inside the bounds of `DIAGONAL`, but far from its paint. */
const CORNER_FILL = createRectangleFill(2, { minX: 80, minY: 10, maxX: 90, maxY: 20 });
const OUTLINE = computeSelectionOutline([{ layerId: 1, elements: [DIAGONAL, CORNER_FILL] }], 2);

test("the outline surrounds an element that lies within the bounds of another", () => {
  expect(isInsidePolygons([OUTLINE], { x: 90, y: 10 })).toBe(true);
});

test("the outline follows the paint and not the bounds", () => {
  expect(isInsidePolygons([OUTLINE], { x: 10, y: 90 })).toBe(false);
});

test("the bounds of a rotated stroke fit its paint", () => {
  const matrix = createRotation(-Math.PI / 4);
  const elements = [appendModifier(DIAGONAL, { kind: "transform", matrix })];

  const { minY, maxY } = computeSelectionBounds([{ layerId: 1, elements }]);

  expect(maxY - minY).toBeCloseTo(DIAGONAL.diameterPx, 0);
});
