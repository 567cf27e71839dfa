import type { Job } from "./job";
import type { Scheduler } from "./scheduler";

function* createEmptyJob(): Job {}

/** Resolves once background jobs may run: no interactive job or gesture is in progress. */
export function waitForInteractiveJobs(
  { scheduler }: { readonly scheduler: Scheduler },
  signal?: AbortSignal,
): Promise<void> {
  return scheduler.runJob(createEmptyJob(), { signal });
}
