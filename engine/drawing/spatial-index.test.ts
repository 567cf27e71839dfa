import fc from "fast-check";

import { computePointBounds, hasOverlap } from "@/engine/geometry/bounds";
import { createTranslation } from "@/engine/geometry/matrix";
import { createRectangleFill } from "@/test/support/drawing-builders";

import { createElementList, getElementIds } from "./element-list";
import { appendModifier } from "./modifiers";
import { getElementListBounds, iterateElementsFromTop, queryElements } from "./spatial-index";

const list = createElementList([
  createRectangleFill(1),
  appendModifier(createRectangleFill(2), { kind: "transform", matrix: createTranslation(100, 0) }),
  createRectangleFill(3),
]);

test("a query returns the overlapping elements in paint order", () => {
  expect(getElementIds(queryElements(list, { minX: 5, minY: 5, maxX: 6, maxY: 6 }))).toEqual([
    1, 3,
  ]);
});

test("a query finds a moved element at its new position", () => {
  expect(getElementIds(queryElements(list, { minX: 105, minY: 5, maxX: 106, maxY: 6 }))).toEqual([
    2,
  ]);
});

test("the bounds of a list contain all its elements", () => {
  expect(getElementListBounds(list)).toEqual({ minX: 0, minY: 0, maxX: 110, maxY: 10 });
});

test("a query agrees with testing every element", () => {
  const arbitraryCoordinate = fc.integer({ min: -300, max: 300 }).map((value) => value / 3);
  const arbitraryPoint = fc.record({ x: arbitraryCoordinate, y: arbitraryCoordinate });
  const arbitraryBounds = fc.tuple(arbitraryPoint, arbitraryPoint).map(computePointBounds);

  fc.assert(
    fc.property(fc.array(arbitraryBounds), arbitraryBounds, (elementBounds, bounds) => {
      const fills = elementBounds.map((localBounds, id) => createRectangleFill(id, localBounds));

      expect(queryElements(createElementList(fills), bounds)).toEqual(
        fills.filter((fill) => hasOverlap(fill.localBounds, bounds)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("iterating from the top reverses the paint order across chunks", () => {
  const fills = Array.from({ length: 300 }, (_, id) => createRectangleFill(id));

  const elements = [...iterateElementsFromTop(createElementList(fills), fills[0].localBounds)];

  expect(getElementIds(elements)).toEqual(getElementIds(fills).reverse());
});
