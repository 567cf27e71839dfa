import { EMPTY_BOUNDS } from "@/engine/geometry/bounds";

import { computeThumbnailBounds } from "./thumbnail-bounds";

const TALL_CANVAS = { width: 1200, height: 2400 };

test("a small mark is framed by the grid cells around it", () => {
  const bounds = computeThumbnailBounds(TALL_CANVAS, {
    minX: 610,
    minY: 120,
    maxX: 790,
    maxY: 280,
  });

  expect(bounds).toEqual({ minX: 600, minY: 100, maxX: 800, maxY: 300 });
});

test("content along the bottom edge is framed inside the canvas", () => {
  const bounds = computeThumbnailBounds(TALL_CANVAS, {
    minX: -50,
    minY: 2300,
    maxX: 1250,
    maxY: 2450,
  });

  expect(bounds).toEqual({ minX: 0, minY: 1200, maxX: 1200, maxY: 2400 });
});

test("an empty layer shows the center of the canvas", () => {
  const bounds = computeThumbnailBounds(TALL_CANVAS, EMPTY_BOUNDS);

  expect(bounds).toEqual({ minX: 0, minY: 600, maxX: 1200, maxY: 1800 });
});
