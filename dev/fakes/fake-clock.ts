import { millisecondsInDay } from "date-fns/constants";

import type { Clock } from "@/services/services";

export interface FakeClock extends Clock {
  advanceDays(dayCount: number): void;
}

/** Runs at the rate of the system clock, at an adjustable offset from it. */
export function createFakeClock(): FakeClock {
  let offsetDays = 0;

  return {
    getTimeMs: () => Date.now() + Math.round(offsetDays * millisecondsInDay),
    advanceDays(dayCount) {
      offsetDays += dayCount;
    },
  };
}
