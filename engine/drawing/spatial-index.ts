import { type Bounds, EMPTY_BOUNDS, hasOverlap, uniteBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement } from "./element";
import { getElementBounds } from "./element-bounds";
import type { ElementChunk, ElementList } from "./element-list";

const CELL_COUNT = 32;
const BITS_PER_WORD = 32;

/**
 * Divides one axis of a chunk into cells. For each word of 32 elements and each cell, `masks` has a
 * bit for every element that covers the cell, so that a query tests 32 elements at once.
 */
interface AxisIndex {
  readonly start: number;
  readonly end: number;
  readonly masks: Int32Array;
}

interface ChunkIndex {
  readonly bounds: Bounds;
  readonly columns: AxisIndex;
  readonly rows: AxisIndex;
}

function getCell({ start, end }: AxisIndex, position: number): number {
  if (position <= start) return 0;
  return position < end
    ? Math.floor(((position - start) / (end - start)) * (CELL_COUNT - 1))
    : CELL_COUNT - 1;
}

function addRange(axis: AxisIndex, elementIndex: number, start: number, end: number): void {
  const offset = Math.floor(elementIndex / BITS_PER_WORD) * CELL_COUNT;
  const lastCell = getCell(axis, end);
  for (let cell = getCell(axis, start); cell <= lastCell; cell++)
    axis.masks[offset + cell] |= 1 << (elementIndex % BITS_PER_WORD);
}

function uniteMasks(
  { masks }: AxisIndex,
  wordIndex: number,
  firstCell: number,
  lastCell: number,
): number {
  let mask = 0;
  for (let cell = firstCell; cell <= lastCell; cell++) mask |= masks[wordIndex * CELL_COUNT + cell];
  return mask;
}

const getChunkIndex = memoizeByIdentity((chunk: ElementChunk): ChunkIndex => {
  const elementBounds = chunk.map(getElementBounds);
  const bounds = elementBounds.reduce(uniteBounds, EMPTY_BOUNDS);
  const maskCount = Math.ceil(chunk.length / BITS_PER_WORD) * CELL_COUNT;
  const columns = { start: bounds.minX, end: bounds.maxX, masks: new Int32Array(maskCount) };
  const rows = { start: bounds.minY, end: bounds.maxY, masks: new Int32Array(maskCount) };
  elementBounds.forEach(({ minX, minY, maxX, maxY }, elementIndex) => {
    addRange(columns, elementIndex, minX, maxX);
    addRange(rows, elementIndex, minY, maxY);
  });
  return { bounds, columns, rows };
});

/** Returns the union of the canvas bounds of all elements, or `EMPTY_BOUNDS` if there are none. */
export const getElementListBounds = memoizeByIdentity((list: ElementList): Bounds =>
  list.map((chunk) => getChunkIndex(chunk).bounds).reduce(uniteBounds, EMPTY_BOUNDS),
);

/** Returns the elements whose canvas bounds overlap `bounds`, in paint order. */
export function queryElements(list: ElementList, bounds: Bounds): DrawingElement[] {
  const elements: DrawingElement[] = [];
  for (const chunk of list) {
    const { bounds: chunkBounds, columns, rows } = getChunkIndex(chunk);
    if (!hasOverlap(chunkBounds, bounds)) continue;
    const firstColumn = getCell(columns, bounds.minX);
    const lastColumn = getCell(columns, bounds.maxX);
    const firstRow = getCell(rows, bounds.minY);
    const lastRow = getCell(rows, bounds.maxY);
    for (let wordIndex = 0; wordIndex * BITS_PER_WORD < chunk.length; wordIndex++) {
      let mask =
        uniteMasks(columns, wordIndex, firstColumn, lastColumn) &
        uniteMasks(rows, wordIndex, firstRow, lastRow);
      for (let index = wordIndex * BITS_PER_WORD; mask !== 0; index++, mask >>>= 1) {
        if (mask & 1 && hasOverlap(getElementBounds(chunk[index]), bounds))
          elements.push(chunk[index]);
      }
    }
  }
  return elements;
}

/** Like `queryElements` in reverse. A caller that stops early never searches the lower chunks. */
export function* iterateElementsFromTop(
  list: ElementList,
  bounds: Bounds,
): Generator<DrawingElement> {
  for (const chunk of [...list].reverse()) yield* queryElements([chunk], bounds).reverse();
}
