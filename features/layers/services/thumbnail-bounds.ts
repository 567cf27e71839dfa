import {
  type Bounds,
  createSizeBounds,
  intersectBounds,
  isEmptyBounds,
} from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";

/** The bounds snap to a grid, so that most strokes keep them and can be drawn incrementally. */
const CELLS_PER_SHORTER_SIDE = 12;

/** Returns a square inside the canvas that is centered on `contentBounds`, and contains them if it can. */
export function computeThumbnailBounds(canvasSize: Size, contentBounds: Bounds): Bounds {
  const canvasBounds = createSizeBounds(canvasSize);
  const visibleBounds = intersectBounds(contentBounds, canvasBounds);
  const bounds = isEmptyBounds(visibleBounds) ? canvasBounds : visibleBounds;
  const maxSidePx = Math.min(canvasSize.width, canvasSize.height);
  const cellPx = maxSidePx / CELLS_PER_SHORTER_SIDE;
  const [left, top] = [bounds.minX, bounds.minY].map(
    (value) => Math.floor(value / cellPx) * cellPx,
  );
  const [right, bottom] = [bounds.maxX, bounds.maxY].map(
    (value) => Math.ceil(value / cellPx) * cellPx,
  );
  const sidePx = clamp(Math.max(right - left, bottom - top), cellPx, maxSidePx);
  const minX = clamp((left + right - sidePx) / 2, 0, canvasSize.width - sidePx);
  const minY = clamp((top + bottom - sidePx) / 2, 0, canvasSize.height - sidePx);
  return { minX, minY, maxX: minX + sidePx, maxY: minY + sidePx };
}
