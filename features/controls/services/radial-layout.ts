import {
  computeDirectionRad,
  computeDistance,
  type Point,
  type Size,
} from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import { QUICK_MENU_SLOT_COUNT } from "@/features/controls/store/bindings-store";

export const SLOT_SIZE = 80;
export const MENU_RADIUS = 104;

const SLOT_ANGLE_RAD = (2 * Math.PI) / QUICK_MENU_SLOT_COUNT;
/** A pointer selects nothing within this distance of the center or of where it was pressed. */
const DEAD_ZONE_RADIUS = 36;
const HORIZONTAL_EXTENT = MENU_RADIUS * Math.sin(SLOT_ANGLE_RAD) + SLOT_SIZE / 2 + 12;
/** Includes room for the status bar and the home indicator. */
const VERTICAL_EXTENT = MENU_RADIUS + SLOT_SIZE / 2 + 56;

/** Returns the center nearest to `pressPoint` at which every slot is on screen. */
export function computeMenuCenter(pressPoint: Point, { width, height }: Size): Point {
  const verticalExtent = Math.min(VERTICAL_EXTENT, height / 2);
  return {
    x: clamp(pressPoint.x, HORIZONTAL_EXTENT, width - HORIZONTAL_EXTENT),
    y: clamp(pressPoint.y, verticalExtent, height - verticalExtent),
  };
}

export function getSlotCenter(center: Point, slotIndex: number): Point {
  const angleRad = slotIndex * SLOT_ANGLE_RAD;
  return {
    x: center.x + MENU_RADIUS * Math.sin(angleRad),
    y: center.y - MENU_RADIUS * Math.cos(angleRad),
  };
}

export function findTargetedSlot(center: Point, pressPoint: Point, pointer: Point): number | null {
  if ([center, pressPoint].some((point) => computeDistance(point, pointer) < DEAD_ZONE_RADIUS))
    return null;
  const angleFromTopRad = computeDirectionRad(center, pointer) + 2.5 * Math.PI;
  return Math.round(angleFromTopRad / SLOT_ANGLE_RAD) % QUICK_MENU_SLOT_COUNT;
}
