import type { Point } from "@/engine/geometry/point";
import { snapAngle } from "@/engine/geometry/scalar";

export const CURVE_SEGMENT_COUNT = 96;
/** An ellipse or a rectangle whose sides differ by less than this ratio becomes a circle or a square. */
export const EQUAL_SIDES_RATIO = 1.15;

const AXIS_SNAP_TOLERANCE_RAD = Math.PI / 30;

export type ShapeKind =
  | "line"
  | "arc"
  | "polyline"
  | "circle"
  | "ellipse"
  | "triangle"
  | "square"
  | "rectangle"
  | "polygon";

export interface Shape {
  readonly kind: ShapeKind;
  /** A closed shape ends with its first point. */
  readonly points: readonly Point[];
}

/** Makes a nearly horizontal or vertical direction exact. */
export function snapToAxis(directionRad: number): number {
  return snapAngle(directionRad, Math.PI / 2, AXIS_SNAP_TOLERANCE_RAD);
}
