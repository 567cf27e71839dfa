import simplify from "simplify-js";

import type { Point } from "@/engine/geometry/point";
import { computeSignedArea } from "@/engine/geometry/polyline";
import type { Job } from "@/engine/jobs/job";

import { CELLS_PER_YIELD, getSideOffsets, LABELS, type WallGrid } from "./wall-grid";

const SIMPLIFY_TOLERANCE_PX = 0.6;
/** A smaller hole is a speck of grain rather than an enclosed area. */
const MIN_HOLE_AREA_PX = 12;

/** In the order of `getSideOffsets`. */
const SIDE_MIDPOINTS: readonly Point[] = [
  { x: 0.5, y: 0 },
  { x: 1, y: 0.5 },
  { x: 0.5, y: 1 },
  { x: 0, y: 0.5 },
];
const SIDE_COUNT = SIDE_MIDPOINTS.length;
const LEFT_SIDE = 3;

/** Follows the boundary from the left side of `startCell`, keeping the inside on the right. */
function* traceContour(grid: WallGrid, startCell: number, tracedCells: Set<number>): Job<Point[]> {
  const { labels, stride } = grid;
  const offsets = getSideOffsets(grid);
  const contour: Point[] = [];
  let cell = startCell;
  let side = LEFT_SIDE;
  do {
    if (side === LEFT_SIDE) tracedCells.add(cell);
    const midpoint = SIDE_MIDPOINTS[side];
    contour.push({
      x: (cell % stride) - 1 + midpoint.x,
      y: Math.floor(cell / stride) - 1 + midpoint.y,
    });
    const nextSide = (side + 1) % SIDE_COUNT;
    const aheadCell = cell + offsets[nextSide];
    const diagonalCell = aheadCell + offsets[side];
    if (labels[aheadCell] !== LABELS.inside) {
      side = nextSide;
    } else if (labels[diagonalCell] === LABELS.inside) {
      cell = diagonalCell;
      side = (side + SIDE_COUNT - 1) % SIDE_COUNT;
    } else {
      cell = aheadCell;
    }
    if (contour.length % CELLS_PER_YIELD === 0) yield;
  } while (cell !== startCell || side !== LEFT_SIDE);
  return contour;
}

/** Simplifies a long `contour` in parts that share their end points. */
function* simplifyContour(contour: readonly Point[]): Job<Point[]> {
  const simplified = [contour[0]];
  for (let index = 0; index < contour.length - 1; index += CELLS_PER_YIELD) {
    const part = contour.slice(index, index + CELLS_PER_YIELD + 1);
    simplified.push(...simplify(part, SIMPLIFY_TOLERANCE_PX, true).slice(1));
    yield;
  }
  return simplified;
}

/** Returns the outline and the holes of the inside cells, in pixel coordinates. */
export function* traceContours(grid: WallGrid): Job<Point[][]> {
  const { labels } = grid;
  const { inside } = LABELS;
  const tracedCells = new Set<number>();
  const contours: Point[][] = [];
  for (let cell = labels.indexOf(inside); cell >= 0; cell = labels.indexOf(inside, cell)) {
    if (!tracedCells.has(cell)) {
      const contour = yield* simplifyContour(yield* traceContour(grid, cell, tracedCells));
      const area = computeSignedArea(contour);
      if (area > 0 || -area >= MIN_HOLE_AREA_PX) contours.push(contour);
    }
    while (labels[cell] === inside) cell++;
    yield;
  }
  return contours;
}
