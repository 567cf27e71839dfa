import type { Point } from "./point";

/** `directionRad` is clockwise from the positive x axis. */
export function movePoint({ x, y }: Point, directionRad: number, distance: number): Point {
  return { x: x + Math.cos(directionRad) * distance, y: y + Math.sin(directionRad) * distance };
}

/** Returns the nearest multiple of `stepRad` if it is within `toleranceRad`, or else `angleRad`. */
export function snapAngle(angleRad: number, stepRad: number, toleranceRad: number): number {
  const snappedRad = Math.round(angleRad / stepRad) * stepRad;
  return Math.abs(snappedRad - angleRad) <= toleranceRad ? snappedRad : angleRad;
}
