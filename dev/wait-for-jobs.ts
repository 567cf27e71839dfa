import type { Scheduler } from "@/engine/jobs/scheduler";

/** Runs an empty background job, which starts only after every interactive job has ended. */
export function waitForInteractiveJobs({
  scheduler,
}: {
  readonly scheduler: Scheduler;
}): Promise<void> {
  return scheduler.runJob((function* () {})());
}
