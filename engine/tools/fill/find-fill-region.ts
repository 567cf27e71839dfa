import type { Drawing } from "@/engine/drawing/drawing";
import { findPageFrame } from "@/engine/drawing/pages";
import {
  type Bounds,
  containsBounds,
  computePointBounds,
  expandBounds,
  getBoundsSize,
  intersectBounds,
  roundBoundsOutward,
} from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";

import { labelRegion } from "./label-region";
import { traceContours } from "./trace-contours";
import { createWallGrid } from "./wall-grid";

export const MAX_GAP_PX = 40;
const MAX_SCALE = 2;

/** A small area is found quickly and finely. The search widens only if the area reaches its edge. */
const SEARCH_WINDOWS = [
  { radiusPx: 192, pixelCount: 640 ** 2 },
  { radiusPx: 640, pixelCount: 1152 ** 2 },
  { radiusPx: Infinity, pixelCount: 1792 ** 2 },
];

export interface FillRequest {
  /** The layers whose paint bounds the fill. */
  readonly lineArt: Drawing;
  /** Inside the canvas. */
  readonly seedPoint: Point;
  /** The widest opening that is treated as closed, from 0 to `MAX_GAP_PX`. */
  readonly gapPx: number;
}

/** Moves a coordinate on the edge of the image outside it, so that no antialiased edge shows there. */
function extendPastEdge(coordinate: number, pixelCount: number): number {
  if (coordinate <= 0.5) return -1;
  return coordinate >= pixelCount - 0.5 ? pixelCount + 1 : coordinate;
}

function* findContours(
  context: RenderContext,
  request: FillRequest,
  bounds: Bounds,
  pixelCount: number,
): Job<Point[][]> {
  const { lineArt, seedPoint, gapPx } = request;
  const { width, height } = getBoundsSize(bounds);
  const scale = Math.min(MAX_SCALE, Math.sqrt(pixelCount / (width * height)));
  const image = yield* renderRegion(context, lineArt, { bounds, scale });
  const seedPixel = {
    x: Math.floor(((seedPoint.x - bounds.minX) / width) * image.width),
    y: Math.floor(((seedPoint.y - bounds.minY) / height) * image.height),
  };
  const grid = yield* createWallGrid(image, seedPixel);
  yield* labelRegion(grid, seedPixel, gapPx * scale);
  const contours = yield* traceContours(grid);
  return contours.map((contour) =>
    contour.map(({ x, y }) => ({
      x: bounds.minX + (extendPastEdge(x, image.width) / image.width) * width,
      y: bounds.minY + (extendPastEdge(y, image.height) / image.height) * height,
    })),
  );
}

/** Returns the contours of the area around `request.seedPoint`, in canvas coordinates. */
export function* findFillRegion(context: RenderContext, request: FillRequest): Job<Point[][]> {
  const canvasBounds = findPageFrame(request.lineArt, request.seedPoint);
  const seedBounds = computePointBounds([request.seedPoint]);
  let contours: Point[][] = [];
  for (const { radiusPx, pixelCount } of SEARCH_WINDOWS) {
    const bounds = roundBoundsOutward(
      intersectBounds(canvasBounds, expandBounds(seedBounds, radiusPx)),
    );
    contours = yield* findContours(context, request, bounds, pixelCount);
    if (containsBounds(bounds, intersectBounds(canvasBounds, computePointBounds(contours.flat()))))
      break;
  }
  return contours;
}
