import type { Point } from "@/engine/geometry/point";
import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

import {
  CELLS_PER_YIELD,
  getCellIndex,
  getNeighborOffsets,
  getSideOffsets,
  isSolidCell,
  LABELS,
  measureClearances,
  WALL_CLEARANCE,
  type WallGrid,
} from "./wall-grid";

/** An area beyond a gap is separate only if it is this much wider, and otherwise is a corner. */
const SEPARATE_AREA_EXTRA_CLEARANCE = 3;
/** A narrower enclosed area is a crack between two lines, which the region may cover. */
const MIN_ENCLOSED_CLEARANCE = 2;
/** The region reaches under a wall until it meets solid paint or the other side, or this limit. */
const MAX_UNDERLAP_PX = 8;

function* filterCells(cells: readonly number[], isKept: (cell: number) => boolean): Job<number[]> {
  const keptCells: number[] = [];
  for (let index = 0; index < cells.length; index += CELLS_PER_YIELD) {
    keptCells.push(...cells.slice(index, index + CELLS_PER_YIELD).filter(isKept));
    yield;
  }
  return keptCells;
}

/** Follows rising clearance from `startCell`, away from the walls. */
function findWidestCell(grid: WallGrid, startCell: number): number {
  const { clearances } = grid;
  const offset = getNeighborOffsets(grid).find(
    (candidate) => clearances[startCell + candidate] > clearances[startCell],
  );
  return offset === undefined ? startCell : findWidestCell(grid, startCell + offset);
}

/** Relabels the outside cells that are connected to `startCell` as inside, one row span at a time. */
function* floodInside({ labels, stride }: WallGrid, startCell: number): Job {
  const pendingCells = [startCell];

  function queueSpans(startIndex: number, endIndex: number): void {
    const precedingLabels = labels.subarray(0, endIndex);
    let cell = precedingLabels.indexOf(LABELS.outside, startIndex);
    while (cell >= 0) {
      pendingCells.push(cell);
      const spanEndIndex = precedingLabels.indexOf(LABELS.unassigned, cell);
      cell = spanEndIndex < 0 ? -1 : precedingLabels.indexOf(LABELS.outside, spanEndIndex);
    }
  }

  for (let cell = pendingCells.pop(); cell !== undefined; cell = pendingCells.pop()) {
    if (labels[cell] !== LABELS.outside) continue;
    const rowStartIndex = cell - (cell % stride) + 1;
    const row = labels.subarray(rowStartIndex, rowStartIndex + stride - 2);
    const endColumn = row.indexOf(LABELS.unassigned, cell - rowStartIndex);
    const startIndex = rowStartIndex + row.lastIndexOf(LABELS.unassigned, cell - rowStartIndex) + 1;
    const endIndex = rowStartIndex + (endColumn < 0 ? row.length : endColumn);
    labels.fill(LABELS.inside, startIndex, endIndex);
    queueSpans(startIndex - stride, endIndex - stride);
    queueSpans(startIndex + stride, endIndex + stride);
    yield;
  }
}

/** Copies the label of each of `cells`, which may grow meanwhile, to its unassigned neighbors. */
function* spreadLabels(
  grid: WallGrid,
  cells: readonly number[],
  onLabel: (cell: number) => void,
): Job {
  const { labels } = grid;
  const { unassigned } = LABELS;
  const offsets = getSideOffsets(grid);
  for (let index = 0; index < cells.length; index++) {
    const sourceCell = cells[index];
    for (let offsetIndex = 0; offsetIndex < offsets.length; offsetIndex++) {
      const cell = sourceCell + offsets[offsetIndex];
      if (labels[cell] !== unassigned) continue;
      labels[cell] = labels[sourceCell];
      onLabel(cell);
    }
    if (index % CELLS_PER_YIELD === 0) yield;
  }
}

/** Meyer's watershed: both labels spread to the widest cells first, so they meet in the gaps. */
function* spreadToWalls(grid: WallGrid, cellsByClearance: readonly number[][]): Job<number[]> {
  const { clearances, labels } = grid;
  const queues: number[][] = [];
  for (const cells of cellsByClearance) {
    queues.push(yield* filterCells(cells, (cell) => labels[cell] !== LABELS.unassigned));
  }

  function* spreadLevel(level: number): Job {
    yield* spreadLabels(grid, queues[level], (cell) =>
      queues[Math.min(level, clearances[cell])].push(cell),
    );
    queues[level] = [];
  }

  for (let level = queues.length - 1; level > WALL_CLEARANCE; level--) {
    yield* spreadLevel(level);
    // A much wider cell that is still unreached lies beyond a narrower gap, or is fully enclosed.
    const separateClearance =
      level === 1 ? MIN_ENCLOSED_CLEARANCE : level - 1 + SEPARATE_AREA_EXTRA_CLEARANCE;
    const separateCells = yield* filterCells(
      cellsByClearance[separateClearance] ?? [],
      (cell) => labels[cell] === LABELS.unassigned,
    );
    yield* iterateRange(separateCells.length, (index) => {
      labels[separateCells[index]] = LABELS.outside;
    });
    queues[level] = separateCells;
    yield* spreadLevel(level);
  }
  return queues[WALL_CLEARANCE];
}

/**
 * Labels as inside the area around `seedPixel`, up to gaps of at most `gapPx`. The area includes
 * its narrow corners and reaches under the walls that enclose it.
 */
export function* labelRegion(grid: WallGrid, seedPixel: Point, gapPx: number): Job {
  const { clearances, labels } = grid;
  const gapClearance = Math.ceil(gapPx / 2);
  const cellsByClearance = yield* measureClearances(
    grid,
    gapClearance + SEPARATE_AREA_EXTRA_CLEARANCE,
  );
  const startCell = findWidestCell(grid, getCellIndex(grid, seedPixel));
  // In an area that is itself narrower than `gapPx`, only still narrower gaps can be closed.
  const closedClearance = Math.min(gapClearance, clearances[startCell] - 1);

  function* unassignOutsideCells(minClearance: number, maxClearance: number): Job {
    for (const cells of cellsByClearance.slice(minClearance, maxClearance + 1)) {
      yield* iterateRange(cells.length, (index) => {
        if (labels[cells[index]] === LABELS.outside) labels[cells[index]] = LABELS.unassigned;
      });
    }
  }

  yield* unassignOutsideCells(1, closedClearance);
  yield* floodInside(grid, startCell);
  yield* unassignOutsideCells(
    closedClearance + 1,
    closedClearance + SEPARATE_AREA_EXTRA_CLEARANCE - 1,
  );
  let wallCells = yield* spreadToWalls(grid, cellsByClearance);
  for (let depthPx = 1; depthPx < MAX_UNDERLAP_PX; depthPx++) {
    const deeperCells: number[] = [];
    const edgeCells = yield* filterCells(wallCells, (cell) => !isSolidCell(grid, cell));
    yield* spreadLabels(grid, edgeCells, (cell) => deeperCells.push(cell));
    wallCells = deeperCells;
  }
}
