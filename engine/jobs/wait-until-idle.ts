import type { Job } from "./job";
import type { Scheduler } from "./scheduler";

function* createEmptyJob(): Job {}

/** Resolves once background jobs may run: no gesture, startup or interactive job is in progress. */
export function waitUntilIdle(scheduler: Scheduler, signal?: AbortSignal): Promise<void> {
  return scheduler.runJob(createEmptyJob(), { signal });
}
