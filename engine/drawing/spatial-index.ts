import { type Bounds, EMPTY_BOUNDS, hasOverlap, uniteBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement } from "./element";
import { getElementBounds } from "./element-bounds";
import type { ElementChunk, ElementList } from "./element-list";

const MASK_BIT_COUNT = 30;

/**
 * Divides the bounds of a chunk into a grid, and holds a bit mask of the columns and of the rows that
 * each element covers. Without a JIT, testing masks is several times as fast as testing bounds.
 */
interface ChunkIndex {
  readonly bounds: Bounds;
  readonly columnMasks: readonly number[];
  readonly rowMasks: readonly number[];
}

/** Returns one bit for each cell from `gridStart` to `gridEnd` that `start` to `end` covers. */
function computeCellMask(start: number, end: number, gridStart: number, gridEnd: number): number {
  const scale = (MASK_BIT_COUNT - 1) / (gridEnd - gridStart);
  const firstCell = start > gridStart ? (start - gridStart) * scale : 0;
  const lastCell = end < gridEnd ? (end - gridStart) * scale : MASK_BIT_COUNT - 1;
  return (2 << lastCell) - (1 << firstCell);
}

const getChunkIndex = memoizeByIdentity((chunk: ElementChunk): ChunkIndex => {
  const elementBounds = chunk.map(getElementBounds);
  const grid = elementBounds.reduce(uniteBounds, EMPTY_BOUNDS);
  return {
    bounds: grid,
    columnMasks: elementBounds.map(({ minX, maxX }) =>
      computeCellMask(minX, maxX, grid.minX, grid.maxX),
    ),
    rowMasks: elementBounds.map(({ minY, maxY }) =>
      computeCellMask(minY, maxY, grid.minY, grid.maxY),
    ),
  };
});

/** Returns the union of the canvas bounds of all elements, or `EMPTY_BOUNDS` if there are none. */
export const getElementListBounds = memoizeByIdentity((list: ElementList): Bounds =>
  list.map((chunk) => getChunkIndex(chunk).bounds).reduce(uniteBounds, EMPTY_BOUNDS),
);

/** Returns the elements whose canvas bounds overlap `bounds`, in paint order. */
export function queryElements(list: ElementList, bounds: Bounds): DrawingElement[] {
  const elements: DrawingElement[] = [];
  for (const chunk of list) {
    const { bounds: grid, columnMasks, rowMasks } = getChunkIndex(chunk);
    if (!hasOverlap(grid, bounds)) continue;
    const columns = computeCellMask(bounds.minX, bounds.maxX, grid.minX, grid.maxX);
    const rows = computeCellMask(bounds.minY, bounds.maxY, grid.minY, grid.maxY);
    for (let index = 0, length = chunk.length; index < length; index++) {
      if (!(columnMasks[index] & columns && rowMasks[index] & rows)) continue;
      if (hasOverlap(getElementBounds(chunk[index]), bounds)) elements.push(chunk[index]);
    }
  }
  return elements;
}
