import { FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import type { Bounds } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";

/** The mode panel and the row of chips above it. */
const FOOTER_HEIGHT = 156;
const HANDLE_CLEARANCE = 14;

/** Returns the area in which a handle is clear of the window's edges and of the controls of the mode. */
export function computeFreeScreenArea(
  { width, height }: Size,
  margins: Record<"top" | "right" | "bottom" | "left", number>,
): Bounds {
  return {
    minX: margins.left + HANDLE_CLEARANCE,
    minY: margins.top + FLOATING_HEADER_HEIGHT + 2 * HANDLE_CLEARANCE,
    maxX: width - margins.right - HANDLE_CLEARANCE,
    maxY: height - margins.bottom - FOOTER_HEIGHT - 2 * HANDLE_CLEARANCE,
  };
}
