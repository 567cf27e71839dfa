import type { Job } from "./job";
import { ignoreCancellation, type JobOptions, type Scheduler } from "./scheduler";

/** Runs at most one job at a time. A cancelled job has finished its cleanup when the call returns. */
export interface RestartableJob {
  /** Cancels the running job and schedules `job`. */
  start(job: Job, priority?: JobOptions["priority"]): void;
  cancel(): void;
}

export function createRestartableJob(scheduler: Scheduler): RestartableJob {
  let running: { job: Job; controller: AbortController } | null = null;

  function cancel(): void {
    running?.controller.abort();
    running?.job.return();
    running = null;
  }

  return {
    cancel,
    start(job, priority) {
      cancel();
      const controller = new AbortController();
      running = { job, controller };
      scheduler.runJob(job, { priority, signal: controller.signal }).then(() => {
        // A live stroke starts a job for each frame, and aborting one allocates an error.
        if (running?.controller === controller) running = null;
      }, ignoreCancellation);
    },
  };
}
