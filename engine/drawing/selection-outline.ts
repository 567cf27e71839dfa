import memoizeOne from "memoize-one";

import {
  type Bounds,
  computePointBounds,
  getBoundsCenter,
  getBoundsCorners,
  uniteBounds,
} from "@/engine/geometry/bounds";
import { offsetPoint, type Point } from "@/engine/geometry/point";

import { getElementBounds } from "./element-bounds";
import { getElementShape } from "./element-shape";
import { preservesProportions } from "./placement";
import { listSelectedElements, type Selection } from "./selection";

/** A larger selection is measured by the bounds of its elements, which needs no stroke geometry. */
const MAX_TRACED_ELEMENT_COUNT = 150;
/** A larger selection is outlined by one rectangle. */
const MAX_OUTLINED_ELEMENT_COUNT = 1000;
const OUTLINE_DIRECTION_COUNT = 40;
const AXIS_DIRECTION_COUNT = 4;

interface Circle extends Point {
  readonly radiusPx: number;
}

/** A part of the selected paint. */
interface HullPart {
  readonly bounds: Bounds;
  /** Returns circles, inside `bounds`, whose convex hull contains the part. It may be slow. */
  listCircles(): readonly Circle[];
}

function createBoundsPart(bounds: Bounds): HullPart {
  return {
    bounds,
    listCircles: () => getBoundsCorners(bounds).map(({ x, y }) => ({ x, y, radiusPx: 0 })),
  };
}

function listHullParts(selection: Selection): HullPart[] {
  const elements = listSelectedElements(selection);
  if (elements.length > MAX_OUTLINED_ELEMENT_COUNT) {
    return [createBoundsPart(elements.map(getElementBounds).reduce(uniteBounds))];
  }
  return elements.map((element) => {
    const bounds = getElementBounds(element);
    const isShapeExact = element.kind !== "stroke" || preservesProportions(element.modifiers);
    return isShapeExact && elements.length <= MAX_TRACED_ELEMENT_COUNT
      ? { bounds, listCircles: memoizeOne(() => getElementShape(element).flat()) }
      : createBoundsPart(bounds);
  });
}

/** Returns the point of `parts` that lies farthest toward `directionRad`, moved on by `marginPx`. */
function findFarthestPoint(
  parts: readonly HullPart[],
  directionRad: number,
  marginPx: number,
): Point {
  const directionX = Math.cos(directionRad);
  const directionY = Math.sin(directionRad);
  const limitsPx = parts.map(
    ({ bounds }) =>
      (directionX > 0 ? bounds.maxX : bounds.minX) * directionX +
      (directionY > 0 ? bounds.maxY : bounds.minY) * directionY,
  );
  let farthest: Circle = { ...getBoundsCenter(parts[0].bounds), radiusPx: 0 };
  let maxExtentPx = -Infinity;

  function visitPart(part: HullPart): void {
    for (const circle of part.listCircles()) {
      const extentPx = circle.x * directionX + circle.y * directionY + circle.radiusPx;
      if (extentPx <= maxExtentPx) continue;
      maxExtentPx = extentPx;
      farthest = circle;
    }
  }

  // After the likeliest part, the bounds of most others show that they cannot reach farther.
  visitPart(parts[limitsPx.indexOf(Math.max(...limitsPx))]);
  limitsPx.forEach((limitPx, index) => {
    if (limitPx > maxExtentPx) visitPart(parts[index]);
  });
  return offsetPoint(farthest, directionRad, farthest.radiusPx + marginPx);
}

function computeHullPoints(
  selection: Selection,
  directionCount: number,
  marginPx: number,
): Point[] {
  const parts = listHullParts(selection);
  if (parts.length === 0) return [];
  return Array.from({ length: directionCount }, (_, index) =>
    findFarthestPoint(parts, (2 * Math.PI * index) / directionCount, marginPx),
  );
}

/** Is tighter than the union of `getElementBounds` for elements that were rotated. */
export function computeSelectionBounds(selection: Selection): Bounds {
  return computePointBounds(computeHullPoints(selection, AXIS_DIRECTION_COUNT, 0));
}

/** Returns a convex polygon with rounded corners, about `marginPx` outside the selected paint. */
export function computeSelectionOutline(selection: Selection, marginPx: number): Point[] {
  return computeHullPoints(selection, OUTLINE_DIRECTION_COUNT, marginPx);
}
