import { millisecondsInSecond, secondsInMinute } from "date-fns/constants";

/** Formats the whole seconds of `durationMs`, such as "1:05". */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / millisecondsInSecond);
  return `${Math.floor(secondCount / secondsInMinute)}:${String(secondCount % secondsInMinute).padStart(2, "0")}`;
}
