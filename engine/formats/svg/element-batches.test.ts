import fc from "fast-check";

import { getElementBounds } from "@/engine/drawing/element-bounds";
import { hasOverlap } from "@/engine/geometry/bounds";
import { runJobSync } from "@/engine/jobs/job";
import { CENTER_ERASURE, createSamples, createStroke, createStyle } from "@/test/support/strokes";

import { batchElements } from "./element-batches";

const CANVAS_SIZE = { width: 1000, height: 1000 };
const INK = "studio-ink";
const PENCIL = "soft-pencil";

/** Returns one dot for each brush and x coordinate, with ids from 1. */
function createDots(...dots: (readonly [string, number])[]) {
  return dots.map(([brushId, x], index) => ({
    ...createStroke(
      createStyle(brushId, { diameterPx: 20 }),
      createSamples(1, () => ({ x, y: 100 })),
    ),
    id: index + 1,
  }));
}

function listBatchIds(elements): number[][] {
  return runJobSync(batchElements(elements, CANVAS_SIZE)).map((batch) =>
    batch.elements.map(({ id }) => id),
  );
}

test("alternating strokes that do not overlap share one image", () => {
  const dots = createDots([PENCIL, 100], [INK, 300], [PENCIL, 500], [INK, 700]);

  expect(listBatchIds(dots)).toEqual([
    [1, 3],
    [2, 4],
  ]);
});

test("a path between two overlapping textured strokes separates their images", () => {
  const dots = createDots([PENCIL, 100], [INK, 100], [PENCIL, 100]);

  expect(listBatchIds(dots)).toEqual([[1], [2], [3]]);
});

test("consecutive strokes that were erased together stay in one image", () => {
  const [pencilDot, inkDot, ...erasedDots] = createDots(
    [PENCIL, 900],
    [INK, 500],
    [PENCIL, 100],
    [PENCIL, 500],
  );
  const erasedElements = erasedDots.map((dot) => ({ ...dot, modifiers: [CENTER_ERASURE] }));

  expect(listBatchIds([pencilDot, inkDot, ...erasedElements])).toEqual([[1], [2], [3, 4]]);
});

test("overlapping elements keep their order", () => {
  const dotArbitrary = fc.tuple(fc.constantFrom(INK, PENCIL), fc.integer({ min: -50, max: 200 }));
  fc.assert(
    fc.property(fc.array(dotArbitrary, { maxLength: 20 }), (dots) => {
      const elements = createDots(...dots);

      const ids = listBatchIds(elements).flat();

      const bounds = ids.map((id) => getElementBounds(elements[id - 1]));
      const reorderedIds = ids.filter((id, index) =>
        ids
          .slice(0, index)
          .some(
            (lowerId, lowerIndex) => lowerId > id && hasOverlap(bounds[lowerIndex], bounds[index]),
          ),
      );
      expect(reorderedIds).toEqual([]);
    }),
    { seed: 1 },
  );
});
