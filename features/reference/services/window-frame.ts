import type { ReferenceWindow } from "@/engine/drawing/workspace";
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";

export const MIN_WINDOW_SIZE: Size = { width: 136, height: 174 };

export type WindowLayout = Pick<ReferenceWindow, "position" | "size">;

export interface WindowFrame extends Size {
  readonly left: number;
  readonly top: number;
}

/** Returns a frame inside `area`, whatever screen `layout` was saved on. */
export function computeWindowFrame({ position, size }: WindowLayout, area: Bounds): WindowFrame {
  const areaSize = getBoundsSize(area);
  const width = Math.min(size.width, areaSize.width);
  const height = Math.min(size.height, areaSize.height);
  return {
    left: area.minX + position.x * (areaSize.width - width),
    top: area.minY + position.y * (areaSize.height - height),
    width,
    height,
  };
}

function computeLayout({ left, top, width, height }: WindowFrame, area: Bounds): WindowLayout {
  const areaSize = getBoundsSize(area);
  const x = clamp((left - area.minX) / Math.max(1, areaSize.width - width), 0, 1);
  const y = clamp((top - area.minY) / Math.max(1, areaSize.height - height), 0, 1);
  return { position: { x, y }, size: { width, height } };
}

export function moveWindow(
  layout: WindowLayout,
  area: Bounds,
  offsetX: number,
  offsetY: number,
): WindowLayout {
  const frame = computeWindowFrame(layout, area);
  return computeLayout({ ...frame, left: frame.left + offsetX, top: frame.top + offsetY }, area);
}

/** A window that reaches the edge of `area` continues to grow on its other side. */
export function resizeWindow(
  layout: WindowLayout,
  area: Bounds,
  offsetX: number,
  offsetY: number,
): WindowLayout {
  const frame = computeWindowFrame(layout, area);
  const areaSize = getBoundsSize(area);
  const width = clamp(frame.width + offsetX, MIN_WINDOW_SIZE.width, areaSize.width);
  const height = clamp(frame.height + offsetY, MIN_WINDOW_SIZE.height, areaSize.height);
  return computeLayout({ ...frame, width, height }, area);
}
