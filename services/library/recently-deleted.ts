import { differenceInHours } from "date-fns/differenceInHours";

import type { Catalog } from "./catalog";
import { purgeEntry } from "./drawing-commands";
import type { DrawingEntry } from "./library-entry";

export const RETENTION_DAY_COUNT = 30;
const HOURS_PER_DAY = 24;

/** Counts 24-hour periods, so that neither a time zone nor daylight saving shortens the retention. */
export function computeDaysLeft({ summary }: DrawingEntry, nowMs: number): number {
  const elapsedHours = Math.max(0, differenceInHours(nowMs, summary?.deletedAtMs ?? nowMs));
  return RETENTION_DAY_COUNT - Math.floor(elapsedHours / HOURS_PER_DAY);
}

/** Also purges in locked stacks. */
export function purgeExpiredDrawings(catalog: Catalog, nowMs: number): Promise<void> {
  return catalog.runExclusively(async () => {
    for (const entry of catalog.listEntries()) {
      if (entry.isDeleted && computeDaysLeft(entry, nowMs) <= 0) await purgeEntry(catalog, entry);
    }
  });
}
