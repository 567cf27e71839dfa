export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export function computeDistance(first: Point, second: Point): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function computeMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the direction from `start` to `end`, clockwise from the positive x axis. */
export function computeDirectionRad(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function offsetPoint({ x, y }: Point, directionRad: number, distance: number): Point {
  return { x: x + distance * Math.cos(directionRad), y: y + distance * Math.sin(directionRad) };
}
