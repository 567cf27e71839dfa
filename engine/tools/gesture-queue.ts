import type { Job } from "@/engine/jobs/job";
import type { Scheduler } from "@/engine/jobs/scheduler";

/**
 * Runs the work of pointer gestures in the order of the input, so that a gesture can outlast its
 * pointer without blocking. Work starts at once if nothing is queued, and is sliced from its first
 * yield. Work that a running job adds follows that job, ahead of later input.
 */
export interface GestureQueue {
  /** `job` must not await a promise. */
  addJob(job: Job): void;
  addAction(runAction: () => void): void;
  /** Blocks until the queue is empty. It has no effect when a queued job calls it. */
  flush(): void;
}

export function createGestureQueue(scheduler: Scheduler): GestureQueue {
  const jobs: Job[] = [];
  /** The jobs that the running step has added, or null between steps. */
  let nestedJobs: Job[] | null = null;

  /** Returns true if the step completed a job. */
  function runStep(): boolean {
    const job = jobs.shift();
    if (!job) return false;
    nestedJobs = [];
    try {
      const { done = false } = job.next();
      if (!done) nestedJobs.unshift(job);
      return done;
    } finally {
      jobs.unshift(...nestedJobs);
      nestedJobs = null;
    }
  }

  function* runSteps(): Job {
    while (jobs.length > 0) {
      runStep();
      yield;
    }
  }

  /** Schedules again when it ends, so that a job that throws does not strand the later ones. */
  function scheduleSteps(): void {
    if (jobs.length === 0) return;
    void scheduler.runJob(runSteps(), { priority: "interactive" }).finally(scheduleSteps);
  }

  function addJob(job: Job): void {
    (nestedJobs ?? jobs).push(job);
    if (nestedJobs || jobs.length > 1) return;
    try {
      while (runStep());
    } finally {
      scheduleSteps();
    }
  }

  function* createActionJob(runAction: () => void): Job {
    runAction();
  }

  return {
    addJob,
    addAction: (runAction) => addJob(createActionJob(runAction)),
    flush() {
      while (!nestedJobs && jobs.length > 0) runStep();
    },
  };
}
