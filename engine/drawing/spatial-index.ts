import { type Bounds, EMPTY_BOUNDS, hasOverlap, uniteBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement } from "./element";
import { getElementBounds } from "./element-bounds";
import type { ElementChunk, ElementList } from "./element-list";

interface ChunkIndex {
  readonly bounds: Bounds;
  /** Parallel to the elements of the chunk. */
  readonly elementBounds: readonly Bounds[];
}

const getChunkIndex = memoizeByIdentity((chunk: ElementChunk): ChunkIndex => {
  const elementBounds = chunk.map(getElementBounds);
  return { bounds: elementBounds.reduce(uniteBounds, EMPTY_BOUNDS), elementBounds };
});

/** Returns the union of the canvas bounds of all elements, or `EMPTY_BOUNDS` if there are none. */
export const getElementListBounds = memoizeByIdentity((list: ElementList): Bounds =>
  list.map((chunk) => getChunkIndex(chunk).bounds).reduce(uniteBounds, EMPTY_BOUNDS),
);

/** Returns the elements whose canvas bounds overlap `bounds`, in paint order. */
export function queryElements(list: ElementList, bounds: Bounds): DrawingElement[] {
  const elements: DrawingElement[] = [];
  for (const chunk of list) {
    const chunkIndex = getChunkIndex(chunk);
    if (!hasOverlap(chunkIndex.bounds, bounds)) continue;
    for (let index = 0; index < chunk.length; index++) {
      if (hasOverlap(chunkIndex.elementBounds[index], bounds)) elements.push(chunk[index]);
    }
  }
  return elements;
}
