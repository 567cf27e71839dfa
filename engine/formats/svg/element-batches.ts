import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { listErasures } from "@/engine/drawing/erasures";
import type { Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";
import { isFaintElement } from "@/engine/render/elements/draw-elements";

import { isPathElement } from "./element-paths";

/** Elements that share a cell of a grid with this many columns and rows count as overlapping. */
const GRID_SIDE_CELL_COUNT = 64;

export interface ElementBatch {
  /** True if the elements are written as paths, and false if they are one image. */
  readonly isVector: boolean;
  readonly elements: DrawingElement[];
}

/** True if the pixels of `element` depend on its being drawn in one picture with its neighbors. */
function dependsOnNeighbors(element: DrawingElement): boolean {
  return element.preservesAlpha || listErasures(element).length > 0 || isFaintElement(element);
}

/** Splits `elements`, in order, into the smallest batches that can be drawn apart. */
function splitIntoUnits(elements: readonly DrawingElement[]): ElementBatch[] {
  // Paint under alpha lock depends on every element below it.
  const lastAlphaLockedIndex = elements.findLastIndex(({ preservesAlpha }) => preservesAlpha);
  const runs: ElementBatch[] = [];
  elements.forEach((element, index) => {
    const isVector = index > lastAlphaLockedIndex && isPathElement(element);
    if (runs.at(-1)?.isVector !== isVector) runs.push({ isVector, elements: [] });
    runs[runs.length - 1].elements.push(element);
  });
  return runs.flatMap((run) =>
    !run.isVector && run.elements.some(dependsOnNeighbors)
      ? [run]
      : run.elements.map((element) => ({ ...run, elements: [element] })),
  );
}

function listCellIndexes(element: DrawingElement, { width, height }: Size): number[] {
  const { minX, minY, maxX, maxY } = getElementBounds(element);
  const getCell = (fraction: number): number =>
    clamp(Math.floor(fraction * GRID_SIDE_CELL_COUNT), 0, GRID_SIDE_CELL_COUNT - 1);
  const [firstColumn, lastColumn] = [getCell(minX / width), getCell(maxX / width)];
  const cellIndexes: number[] = [];
  for (let row = getCell(minY / height); row <= getCell(maxY / height); row++) {
    for (let column = firstColumn; column <= lastColumn; column++)
      cellIndexes.push(row * GRID_SIDE_CELL_COUNT + column);
  }
  return cellIndexes;
}

/**
 * Sorts `elements` into few batches, bottom first, because each image costs a render and an encoding.
 * An element joins the lowest batch of its type that keeps it above every earlier element it overlaps.
 */
export function* batchElements(
  elements: readonly DrawingElement[],
  canvasSize: Size,
): Job<ElementBatch[]> {
  const batches: ElementBatch[] = [];
  const topBatchIndexByCell = new Uint32Array(GRID_SIDE_CELL_COUNT ** 2);
  for (const unit of splitIntoUnits(elements)) {
    let batchIndex = 0;
    for (const element of unit.elements) {
      for (const cellIndex of listCellIndexes(element, canvasSize))
        batchIndex = Math.max(batchIndex, topBatchIndexByCell[cellIndex]);
      yield;
    }
    // Batches alternate between the two types.
    if (batches[batchIndex]?.isVector === !unit.isVector) batchIndex++;
    batches[batchIndex] ??= { isVector: unit.isVector, elements: [] };
    for (const element of unit.elements) {
      batches[batchIndex].elements.push(element);
      for (const cellIndex of listCellIndexes(element, canvasSize))
        topBatchIndexByCell[cellIndex] = batchIndex;
      yield;
    }
  }
  return batches;
}
