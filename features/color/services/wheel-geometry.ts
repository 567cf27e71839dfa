import type { HsbColor } from "@/engine/color/color-conversion";
import type { Point } from "@/engine/geometry/point";
import { clamp, RADIANS_PER_DEGREE } from "@/engine/geometry/scalar";

// Points are relative to the top left corner of the wheel. Hue 0 is at the top and grows clockwise.

export const WHEEL_SIZE = 264;
export const RING_WIDTH = 28;
export const RING_RADIUS = (WHEEL_SIZE - RING_WIDTH) / 2;
export const SQUARE_SIZE = 144;
export const SQUARE_OFFSET = (WHEEL_SIZE - SQUARE_SIZE) / 2;

const CENTER = WHEEL_SIZE / 2;

export type WheelPart = "ring" | "square";

export function getHuePoint(hueDeg: number): Point {
  const angleRad = hueDeg * RADIANS_PER_DEGREE;
  return {
    x: CENTER + RING_RADIUS * Math.sin(angleRad),
    y: CENTER - RING_RADIUS * Math.cos(angleRad),
  };
}

export function getSquarePoint({ saturation, brightness }: HsbColor): Point {
  return {
    x: SQUARE_OFFSET + saturation * SQUARE_SIZE,
    y: SQUARE_OFFSET + (1 - brightness) * SQUARE_SIZE,
  };
}

export function findWheelPart({ x, y }: Point): WheelPart {
  return Math.hypot(x - CENTER, y - CENTER) >= CENTER - RING_WIDTH ? "ring" : "square";
}

/** Returns the components that a drag which started on `part` selects at `point`. */
export function getWheelSelection(part: WheelPart, { x, y }: Point): Partial<HsbColor> {
  if (part === "ring")
    return { hueDeg: (Math.atan2(x - CENTER, CENTER - y) / RADIANS_PER_DEGREE + 360) % 360 };
  return {
    saturation: clamp((x - SQUARE_OFFSET) / SQUARE_SIZE, 0, 1),
    brightness: clamp(1 - (y - SQUARE_OFFSET) / SQUARE_SIZE, 0, 1),
  };
}
