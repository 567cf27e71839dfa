import { type Bounds, createSizeBounds } from "./bounds";
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  invertMatrix,
  type Matrix,
  transformBounds,
  transformPoint,
} from "./matrix";
import type { Point, Size } from "./point";

/** Maps canvas coordinates (drawing pixels) to screen coordinates (points). */
export interface Viewport {
  readonly screenSize: Size;
  /** Device pixels per screen point. */
  readonly pixelRatio: number;
  /** Device pixels per canvas pixel: 1 is 100%. */
  readonly zoom: number;
  readonly rotationRad: number;
  readonly flipped: boolean;
  /** The screen position of the canvas origin. */
  readonly origin: Point;
}

/** Returns screen points per canvas pixel. */
export function getScreenScale(viewport: Viewport): number {
  return viewport.zoom / viewport.pixelRatio;
}

export function getCanvasToScreenMatrix(viewport: Viewport): Matrix {
  const scale = getScreenScale(viewport);
  return composeMatrices(
    createScaling(viewport.flipped ? -scale : scale, scale),
    createRotation(viewport.rotationRad),
    createTranslation(viewport.origin.x, viewport.origin.y),
  );
}

export function convertScreenToCanvas(viewport: Viewport, screenPoint: Point): Point {
  return transformPoint(invertMatrix(getCanvasToScreenMatrix(viewport)), screenPoint);
}

export function convertCanvasToScreen(viewport: Viewport, canvasPoint: Point): Point {
  return transformPoint(getCanvasToScreenMatrix(viewport), canvasPoint);
}

export function getVisibleCanvasBounds(viewport: Viewport): Bounds {
  return transformBounds(
    invertMatrix(getCanvasToScreenMatrix(viewport)),
    createSizeBounds(viewport.screenSize),
  );
}
