import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";

import type { Size } from "@/engine/geometry/point";
import { RADIANS_PER_DEGREE } from "@/engine/geometry/scalar";

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatPixels(lengthPx: number): string {
  return `${Math.round(lengthPx)} px`;
}

export function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

export function formatDegrees(angleDeg: number): string {
  return `${Math.round(angleDeg)}°`;
}

export function formatRadiansAsDegrees(angleRad: number): string {
  return formatDegrees(angleRad / RADIANS_PER_DEGREE);
}

/** Formats the whole seconds of `durationMs`, such as "1:05". */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / millisecondsInSecond);
  return `${Math.floor(secondCount / secondsInMinute)}:${String(secondCount % secondsInMinute).padStart(2, "0")}`;
}
