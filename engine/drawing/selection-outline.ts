import { type Bounds, EMPTY_BOUNDS, getBoundsCorners, uniteBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";

import { getElementBounds } from "./element-bounds";
import { getElementShape } from "./element-shape";
import { preservesProportions } from "./placement";
import { listSelectedElements, type Selection } from "./selection";

/** A larger selection is measured by the bounds of its elements, which needs no stroke geometry. */
const MAX_TRACED_ELEMENT_COUNT = 150;
/** A larger selection is outlined by one rectangle. */
const MAX_OUTLINED_ELEMENT_COUNT = 1000;
const OUTLINE_DIRECTION_COUNT = 40;

interface Circle extends Point {
  readonly radiusPx: number;
}

function getCornerCircles(bounds: Bounds): Circle[] {
  return getBoundsCorners(bounds).map((corner) => ({ ...corner, radiusPx: 0 }));
}

/** Returns circles whose convex hull contains the selected paint. */
function listHullCircles(selection: Selection): Circle[] {
  const elements = listSelectedElements(selection);
  if (elements.length > MAX_OUTLINED_ELEMENT_COUNT) {
    return getCornerCircles(elements.map(getElementBounds).reduce(uniteBounds));
  }
  return elements.flatMap((element): Circle[] => {
    const isShapeExact = element.kind !== "stroke" || preservesProportions(element.modifiers);
    return isShapeExact && elements.length <= MAX_TRACED_ELEMENT_COUNT
      ? getElementShape(element).flat()
      : getCornerCircles(getElementBounds(element));
  });
}

/** Is tighter than the union of `getElementBounds` for elements that were rotated. */
export function computeSelectionBounds(selection: Selection): Bounds {
  return listHullCircles(selection)
    .map(({ x, y, radiusPx }) => ({
      minX: x - radiusPx,
      minY: y - radiusPx,
      maxX: x + radiusPx,
      maxY: y + radiusPx,
    }))
    .reduce(uniteBounds, EMPTY_BOUNDS);
}

/** Returns a convex polygon with rounded corners, about `marginPx` outside the selected paint. */
export function computeSelectionOutline(selection: Selection, marginPx: number): Point[] {
  const circles = listHullCircles(selection);
  if (circles.length === 0) return [];
  return Array.from({ length: OUTLINE_DIRECTION_COUNT }, (_, index) => {
    const directionX = Math.cos((2 * Math.PI * index) / OUTLINE_DIRECTION_COUNT);
    const directionY = Math.sin((2 * Math.PI * index) / OUTLINE_DIRECTION_COUNT);
    let farthest = circles[0];
    let maxExtentPx = -Infinity;
    for (const circle of circles) {
      const extentPx = circle.x * directionX + circle.y * directionY + circle.radiusPx;
      if (extentPx <= maxExtentPx) continue;
      maxExtentPx = extentPx;
      farthest = circle;
    }
    const offsetPx = farthest.radiusPx + marginPx;
    return { x: farthest.x + directionX * offsetPx, y: farthest.y + directionY * offsetPx };
  });
}
