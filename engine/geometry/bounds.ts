import type { Point, Size } from "./point";

/** An axis-aligned rectangle. */
export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

/** The identity of `uniteBounds`. It intersects nothing. */
export const EMPTY_BOUNDS: Bounds = {
  minX: Infinity,
  minY: Infinity,
  maxX: -Infinity,
  maxY: -Infinity,
};

export function isEmptyBounds(bounds: Bounds): boolean {
  return !(bounds.minX < bounds.maxX && bounds.minY < bounds.maxY);
}

export function createSizeBounds({ width, height }: Size): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

export function computePointBounds(points: readonly Point[]): Bounds {
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { minX, minY, maxX, maxY };
}

export function getBoundsSize(bounds: Bounds): Size {
  return { width: bounds.maxX - bounds.minX, height: bounds.maxY - bounds.minY };
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

/** Returns the corners clockwise, starting at the top left. */
export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds): [Point, Point, Point, Point] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function uniteBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return x >= bounds.minX && x < bounds.maxX && y >= bounds.minY && y < bounds.maxY;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.minX <= inner.minX &&
    outer.minY <= inner.minY &&
    outer.maxX >= inner.maxX &&
    outer.maxY >= inner.maxY
  );
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

/** Returns the smallest bounds with integer coordinates that contain `bounds`. */
export function roundBoundsOutward(bounds: Bounds): Bounds {
  return {
    minX: Math.floor(bounds.minX),
    minY: Math.floor(bounds.minY),
    maxX: Math.ceil(bounds.maxX),
    maxY: Math.ceil(bounds.maxY),
  };
}
