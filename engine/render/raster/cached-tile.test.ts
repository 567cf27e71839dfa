import { createSizeBounds } from "@/engine/geometry/bounds";
import { IDENTITY_MATRIX } from "@/engine/geometry/matrix";
import { runJobSync } from "@/engine/jobs/job";
import { createResourceCache } from "@/engine/render/resource-cache";
import { createCacheNode, createElementsNode } from "@/engine/render/scene/scene-node";
import { BLUE, createRectangleFill } from "@/test/support/drawing-builders";

import { updateCachedTile } from "./cached-tile";
import { createRegion } from "./raster-pass";

const TILE = createRegion(IDENTITY_MATRIX, createSizeBounds({ width: 512, height: 512 }));
const FILLS = Array.from({ length: 100 }, (_, index) => createRectangleFill(index + 1));

let cache;
let rasters;

beforeEach(() => {
  cache = createResourceCache(Infinity);
  rasters = [];
});

/** Returns a fake raster that records the raster that it was drawn over. */
function showElements(elements) {
  const node = createCacheNode(createElementsNode([elements]), "layer", { keepsCheckpoint: true });
  return runJobSync(
    updateCachedTile(cache, node, TILE, function* (base) {
      rasters.push({ elements, base: base?.raster, dispose: jest.fn() });
      return rasters.at(-1);
    }),
  );
}

const showFills = (fillCount) => showElements(FILLS.slice(0, fillCount));

test("several undos start from the raster before the undone elements", () => {
  const expectedBase = showFills(50);
  [51, 52, 53].forEach(showFills);

  const bases = [52, 51, 50].map((fillCount) => showFills(fillCount).base);

  expect(new Set(bases)).toEqual(new Set([expectedBase]));
});

test("the checkpoint follows a long series of appends", () => {
  for (let fillCount = 1; fillCount <= 100; fillCount++) showFills(fillCount);

  const { base } = showFills(99);

  expect(base.elements).toHaveLength(97);
});

test("undoing a restyle starts from the raster before it", () => {
  const expectedBase = showFills(2);
  showElements([{ ...FILLS[0], color: BLUE }, FILLS[1]]);

  expect(showFills(2).base).toBe(expectedBase);
});

test("every raster is disposed of once", () => {
  [5, 6, 7, 6, 2, 3, 1, 40].forEach(showFills);

  cache.trim(0);

  expect(rasters.map(({ dispose }) => dispose.mock.calls.length)).toEqual(Array(8).fill(1));
});
