import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import type { IconName } from "@/constants/icon-name";
import type { StepLabel } from "@/engine/drawing/history-step";
import { formatInteger } from "@/engine/format-count";

export const CATEGORY_ICONS: Record<StepLabel["category"], IconName> = {
  paint: "material:brush",
  erase: "material:eraser",
  fill: "material:format-color-fill",
  restyle: "color-palette-outline",
  transform: "material:vector-square",
  edit: "copy-outline",
  layer: "layers-outline",
  canvas: "scan-outline",
  animation: "film-outline",
};

/** Returns "undone step" or, for example, "2 undone steps". */
export function describeUndoneSteps(stepCount: number): string {
  return stepCount === 1 ? "undone step" : `${formatInteger(stepCount)} undone steps`;
}

export function formatDay(timeMs: number, currentTimeMs: number): string {
  const dayCount = differenceInCalendarDays(currentTimeMs, timeMs);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(timeMs, isSameYear(timeMs, currentTimeMs) ? "EEEE, MMMM d" : "MMMM d, yyyy");
}

export function formatTime(timeMs: number): string {
  return format(timeMs, "p");
}
