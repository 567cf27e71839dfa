import { getWords } from "@/engine/bytes";
import type { Point, Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

/** A pixel is a wall if a premultiplied 8-bit channel differs from the seed's by more than this. */
const COLOR_TOLERANCE = 32;
export const CELLS_PER_YIELD = 1024;

export const WALL_CLEARANCE = 0;
const UNMEASURED_CLEARANCE = 255;

export const LABELS = { frame: 0, unassigned: 1, inside: 2, outside: 3 } as const;

/** One cell for each pixel of an image, inside a one-cell frame that makes bounds checks unnecessary. */
export interface WallGrid extends Size {
  /** The pixels of the image, without the frame. */
  readonly colors: Int32Array;
  /** The distance between two vertically adjacent cells. */
  readonly stride: number;
  /** The distance from each cell to the nearest wall, in pixels. */
  readonly clearances: Uint8Array;
  /** A value of `LABELS` for each cell. Walls start unassigned, and open cells outside. */
  readonly labels: Uint8Array;
}

export function getCellIndex({ stride }: WallGrid, pixel: Point): number {
  return (pixel.y + 1) * stride + pixel.x + 1;
}

/** Returns the index offsets of the cells above, right, below and left. */
export function getSideOffsets({ stride }: WallGrid): number[] {
  return [-stride, 1, stride, -1];
}

export function getNeighborOffsets(grid: WallGrid): number[] {
  const { stride } = grid;
  return [...getSideOffsets(grid), -stride - 1, -stride + 1, stride - 1, stride + 1];
}

/** Returns true if the pixel of `cell` has the same color as the four beside it. */
export function isSolidCell({ colors, width, stride }: WallGrid, cell: number): boolean {
  const index = (Math.floor(cell / stride) - 1) * width + (cell % stride) - 1;
  const color = colors[index];
  return (
    color === colors[index - 1] &&
    color === colors[index + 1] &&
    color === colors[index - width] &&
    color === colors[index + width]
  );
}

/** Each word holds unpremultiplied RGBA with red in its lowest byte. */
function areColorsDifferent(first: number, second: number): boolean {
  const firstAlpha = first >>> 24;
  const secondAlpha = second >>> 24;
  if (Math.abs(firstAlpha - secondAlpha) > COLOR_TOLERANCE) return true;
  for (let shift = 0; shift < 24; shift += 8) {
    const difference =
      ((first >> shift) & 255) * firstAlpha - ((second >> shift) & 255) * secondAlpha;
    if (Math.abs(difference) > COLOR_TOLERANCE * 255) return true;
  }
  return false;
}

/** Marks the pixels whose color differs from that at `seedPixel` as walls. */
export function* createWallGrid(
  { width, height, pixels }: PixelImage,
  seedPixel: Point,
): Job<WallGrid> {
  const stride = width + 2;
  const clearances = new Uint8Array(stride * (height + 2));
  const labels = new Uint8Array(clearances.length);
  const colors = getWords(pixels);
  const grid = { width, height, colors, stride, clearances, labels };
  const seedColor = colors[seedPixel.y * width + seedPixel.x];

  function classifyRow(y: number): void {
    const rowColors = colors.subarray(y * width);
    const startIndex = getCellIndex(grid, { x: 0, y });
    clearances.fill(UNMEASURED_CLEARANCE, startIndex, startIndex + width);
    labels.fill(LABELS.outside, startIndex, startIndex + width);
    for (let x = 0; x < width; x++) {
      if (rowColors[x] === seedColor || !areColorsDifferent(rowColors[x], seedColor)) continue;
      clearances[startIndex + x] = WALL_CLEARANCE;
      labels[startIndex + x] = LABELS.unassigned;
    }
  }

  for (let y = 0; y < height; y++) {
    classifyRow(y);
    yield;
  }
  return grid;
}

function* listWallCells({ labels }: WallGrid): Job<number[]> {
  const cells: number[] = [];
  for (
    let cell = labels.indexOf(LABELS.unassigned);
    cell >= 0;
    cell = labels.indexOf(LABELS.unassigned, cell + 1)
  ) {
    if (cells.push(cell) % CELLS_PER_YIELD === 0) yield;
  }
  return cells;
}

/** Measures the clearances up to `maxClearance`, and returns the cells that have each of them. */
export function* measureClearances(grid: WallGrid, maxClearance: number): Job<number[][]> {
  const { clearances } = grid;
  const cellsByClearance = [yield* listWallCells(grid)];
  for (let clearance = 1; clearance <= maxClearance; clearance++) {
    // Alternating the neighborhoods approximates Euclidean distance by an octagon.
    const offsets = clearance % 2 === 0 ? getNeighborOffsets(grid) : getSideOffsets(grid);
    const sourceCells = cellsByClearance[clearance - 1];
    const cells: number[] = [];
    for (let index = 0; index < sourceCells.length; index++) {
      for (let offsetIndex = 0; offsetIndex < offsets.length; offsetIndex++) {
        const cell = sourceCells[index] + offsets[offsetIndex];
        if (clearances[cell] !== UNMEASURED_CLEARANCE) continue;
        clearances[cell] = clearance;
        cells.push(cell);
      }
      if (index % CELLS_PER_YIELD === 0) yield;
    }
    cellsByClearance.push(cells);
  }
  return cellsByClearance;
}
