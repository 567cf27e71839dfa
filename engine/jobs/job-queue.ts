import type { Job } from "./job";
import type { JobOptions, Scheduler } from "./scheduler";

export type JobQueue = Pick<Scheduler, "runJob">;

/** Runs jobs one after another, so that many small renders share one surface. */
export function createJobQueue(scheduler: Scheduler): JobQueue {
  let lastCompletion: Promise<unknown> = Promise.resolve();
  return {
    runJob<Result>(job: Job<Result>, options?: JobOptions): Promise<Result> {
      const result = lastCompletion.then(() => scheduler.runJob(job, options));
      lastCompletion = Promise.allSettled([result]);
      return result;
    },
  };
}
