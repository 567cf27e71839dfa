import type { Size } from "@/engine/geometry/point";

export const PAGE_GAP = 16;
const MIN_COLUMN_COUNT = 2;
/** Two rows fit above the sheet on a phone. */
const PHONE_CELL_SIZE = { width: 150, height: 178 };
const LARGE_CELL_SIZE = { width: 248, height: 300 };
const LARGE_CELLS_MIN_AREA_WIDTH = 600;

interface PageGrid {
  readonly cellSize: Size;
  readonly columnCount: number;
}

export function computePageGrid(areaWidth: number): PageGrid {
  const { width, height } =
    areaWidth >= LARGE_CELLS_MIN_AREA_WIDTH ? LARGE_CELL_SIZE : PHONE_CELL_SIZE;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((areaWidth + PAGE_GAP) / (width + PAGE_GAP)),
  );
  const maxCellWidth = (areaWidth + PAGE_GAP) / columnCount - PAGE_GAP;
  return { cellSize: { width: Math.min(width, maxCellWidth), height }, columnCount };
}
