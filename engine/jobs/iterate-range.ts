import type { Job } from "./job";

export const ITERATIONS_PER_YIELD = 1024;

/** Runs `visitIndex` for 0 to `count` − 1 as a job. */
export function* iterateRange(count: number, visitIndex: (index: number) => void): Job {
  for (let index = 0; index < count; index++) {
    visitIndex(index);
    if (index % ITERATIONS_PER_YIELD === 0) yield;
  }
}
