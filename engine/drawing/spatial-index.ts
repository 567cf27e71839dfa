import {
  type Bounds,
  EMPTY_BOUNDS,
  hasOverlap,
  roundBoundsOutward,
  uniteBounds,
} from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement } from "./element";
import { getElementBounds } from "./element-bounds";
import type { ElementChunk, ElementList } from "./element-list";

/**
 * The bounds of a chunk, and those of its elements rounded outward. Without a JIT, scanning arrays
 * of small integers is several times as fast as reading bounds objects.
 */
interface ChunkIndex extends Readonly<Record<keyof Bounds, readonly number[]>> {
  readonly bounds: Bounds;
}

const getChunkIndex = memoizeByIdentity((chunk: ElementChunk): ChunkIndex => {
  const elementBounds = chunk.map(getElementBounds);
  return {
    bounds: elementBounds.reduce(uniteBounds, EMPTY_BOUNDS),
    minX: elementBounds.map((bounds) => Math.floor(bounds.minX)),
    minY: elementBounds.map((bounds) => Math.floor(bounds.minY)),
    maxX: elementBounds.map((bounds) => Math.ceil(bounds.maxX)),
    maxY: elementBounds.map((bounds) => Math.ceil(bounds.maxY)),
  };
});

/** Returns the union of the canvas bounds of all elements, or `EMPTY_BOUNDS` if there are none. */
export const getElementListBounds = memoizeByIdentity((list: ElementList): Bounds =>
  list.map((chunk) => getChunkIndex(chunk).bounds).reduce(uniteBounds, EMPTY_BOUNDS),
);

/** Returns the elements whose canvas bounds overlap `bounds`, in paint order. */
export function queryElements(list: ElementList, bounds: Bounds): DrawingElement[] {
  const { minX: left, minY: top, maxX: right, maxY: bottom } = roundBoundsOutward(bounds);
  const elements: DrawingElement[] = [];
  for (const chunk of list) {
    const { bounds: chunkBounds, minX, minY, maxX, maxY } = getChunkIndex(chunk);
    if (!hasOverlap(chunkBounds, bounds)) continue;
    for (let index = 0, length = chunk.length; index < length; index++) {
      if (minX[index] > right || maxX[index] < left || minY[index] > bottom || maxY[index] < top)
        continue;
      if (hasOverlap(getElementBounds(chunk[index]), bounds)) elements.push(chunk[index]);
    }
  }
  return elements;
}
