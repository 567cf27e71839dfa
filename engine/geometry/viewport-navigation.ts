import { type Bounds, createSizeBounds, getBoundsCenter, getBoundsSize } from "./bounds";
import {
  computeDirectionRad,
  computeDistance,
  computeMidpoint,
  type Point,
  type Size,
} from "./point";
import { clamp, interpolateLinear, normalizeAngle } from "./scalar";
import { convertCanvasToScreen, convertScreenToCanvas, type Viewport } from "./viewport";

const MIN_ZOOM = 0.05;
const MAX_ZOOM = 64;

const RIGHT_ANGLE_RAD = Math.PI / 2;
const ROTATION_SNAP_RAD = (7 * Math.PI) / 180;
/** This much of the canvas always stays on screen. */
const MIN_VISIBLE_LENGTH = 48;

export type TouchPair = readonly [Point, Point];

function getScreenCenter({ screenSize }: Viewport): Point {
  return getBoundsCenter(createSizeBounds(screenSize));
}

/** Pans so that `canvasPoint` is at `screenPoint`, to the nearest device pixel so that tiles stay sharp. */
function anchorViewport(viewport: Viewport, canvasPoint: Point, screenPoint: Point): Viewport {
  const { origin, pixelRatio } = viewport;
  const currentPoint = convertCanvasToScreen(viewport, canvasPoint);
  const roundToPixel = (value: number): number => Math.round(value * pixelRatio) / pixelRatio;
  return {
    ...viewport,
    origin: {
      x: roundToPixel(origin.x + screenPoint.x - currentPoint.x),
      y: roundToPixel(origin.y + screenPoint.y - currentPoint.y),
    },
  };
}

function changeAround(
  viewport: Viewport,
  screenPoint: Point,
  changes: Partial<Viewport>,
): Viewport {
  return anchorViewport(
    { ...viewport, ...changes },
    convertScreenToCanvas(viewport, screenPoint),
    screenPoint,
  );
}

/** Fit Screen may go below `MIN_ZOOM` for a very large canvas, and zooming must not jump from there. */
function scaleZoom({ zoom }: Viewport, factor: number): number {
  return clamp(zoom * factor, Math.min(MIN_ZOOM, zoom), MAX_ZOOM);
}

function snapRotation(rotationRad: number): number {
  const nearestRad = Math.round(rotationRad / RIGHT_ANGLE_RAD) * RIGHT_ANGLE_RAD;
  return normalizeAngle(
    Math.abs(rotationRad - nearestRad) < ROTATION_SNAP_RAD ? nearestRad : rotationRad,
  );
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { origin } = viewport;
  return anchorViewport(
    viewport,
    { x: 0, y: 0 },
    { x: origin.x + offset.x, y: origin.y + offset.y },
  );
}

export function zoomViewport(
  viewport: Viewport,
  factor: number,
  screenPoint: Point = getScreenCenter(viewport),
): Viewport {
  return changeAround(viewport, screenPoint, { zoom: scaleZoom(viewport, factor) });
}

/** Returns the viewport in which the canvas has followed two touches from `start` to `current`. */
export function pinchViewport(viewport: Viewport, start: TouchPair, current: TouchPair): Viewport {
  const zoom = scaleZoom(
    viewport,
    computeDistance(...current) / Math.max(1, computeDistance(...start)),
  );
  const rotationRad = snapRotation(
    viewport.rotationRad + computeDirectionRad(...current) - computeDirectionRad(...start),
  );
  const canvasPoint = convertScreenToCanvas(viewport, computeMidpoint(...start));
  return anchorViewport(
    { ...viewport, zoom, rotationRad },
    canvasPoint,
    computeMidpoint(...current),
  );
}

/** Mirrors the view about the vertical center line of the screen. */
export function flipViewport(viewport: Viewport): Viewport {
  return changeAround(viewport, getScreenCenter(viewport), {
    flipped: !viewport.flipped,
    rotationRad: -viewport.rotationRad,
  });
}

/** Shows `canvasBounds` upright, centered and as large as fits inside `screenBounds`. */
export function fitViewport(
  viewport: Viewport,
  canvasBounds: Bounds,
  screenBounds: Bounds = createSizeBounds(viewport.screenSize),
): Viewport {
  const canvasSize = getBoundsSize(canvasBounds);
  const screenSize = getBoundsSize(screenBounds);
  const scale = Math.min(
    screenSize.width / canvasSize.width,
    screenSize.height / canvasSize.height,
  );
  const zoom = Math.min(MAX_ZOOM, scale * viewport.pixelRatio);
  return anchorViewport(
    { ...viewport, zoom, rotationRad: 0 },
    getBoundsCenter(canvasBounds),
    getBoundsCenter(screenBounds),
  );
}

export function createFittedViewport(
  canvasSize: Size,
  screenSize: Size,
  pixelRatio: number,
): Viewport {
  const viewport = {
    screenSize,
    pixelRatio,
    zoom: 1,
    rotationRad: 0,
    flipped: false,
    origin: { x: 0, y: 0 },
  };
  return fitViewport(viewport, createSizeBounds(canvasSize));
}

/** Keeps the zoom, and the canvas point at the center of the screen. */
export function resizeViewport(viewport: Viewport, screenSize: Size, pixelRatio: number): Viewport {
  const resized = { ...viewport, screenSize, pixelRatio };
  return anchorViewport(
    resized,
    convertScreenToCanvas(viewport, getScreenCenter(viewport)),
    getScreenCenter(resized),
  );
}

/** Pans, if necessary, so that part of the canvas is on screen. */
export function constrainViewport(viewport: Viewport, canvasSize: Size): Viewport {
  const center = convertScreenToCanvas(viewport, getScreenCenter(viewport));
  const nearestPoint = {
    x: clamp(center.x, 0, canvasSize.width),
    y: clamp(center.y, 0, canvasSize.height),
  };
  const screenPoint = convertCanvasToScreen(viewport, nearestPoint);
  return anchorViewport(viewport, nearestPoint, {
    x: clamp(screenPoint.x, MIN_VISIBLE_LENGTH, viewport.screenSize.width - MIN_VISIBLE_LENGTH),
    y: clamp(screenPoint.y, MIN_VISIBLE_LENGTH, viewport.screenSize.height - MIN_VISIBLE_LENGTH),
  });
}

/** Returns a frame of the transition from `start` to `end`, which must have the same flip. */
export function interpolateViewport(start: Viewport, end: Viewport, fraction: number): Viewport {
  const endPoint = getScreenCenter(end);
  const canvasPoint = convertScreenToCanvas(end, endPoint);
  const startPoint = convertCanvasToScreen(start, canvasPoint);
  const zoom = interpolateLinear(start.zoom, end.zoom, fraction);
  const rotationRad = interpolateLinear(start.rotationRad, end.rotationRad, fraction);
  return anchorViewport({ ...end, zoom, rotationRad }, canvasPoint, {
    x: interpolateLinear(startPoint.x, endPoint.x, fraction),
    y: interpolateLinear(startPoint.y, endPoint.y, fraction),
  });
}
