import type { Job } from "./job";

export const SLICE_DURATION_MS = 6;

export class JobCancelledError extends Error {
  override name = "JobCancelledError";
}

/** A rejection handler that rethrows every `error` but a cancellation. */
export function ignoreCancellation(error: unknown): void {
  if (!(error instanceof JobCancelledError)) throw error;
}

export interface JobOptions {
  /** A "background" job, the default, runs only while no "interactive" job is runnable. */
  readonly priority?: "interactive" | "background";
  readonly signal?: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
}

export interface Scheduler {
  /** Rejects with `JobCancelledError` when `options.signal` aborts. */
  runJob<Result>(job: Job<Result>, options?: JobOptions): Promise<Result>;
  /** Suspends background jobs, such as during a stroke, until the returned function is called. */
  suspendBackgroundJobs(): () => void;
}

/** `requestSlice` must let the host handle input before it calls back, and must not starve its frames. */
export function createScheduler(requestSlice: (runSlice: () => void) => void): Scheduler {
  const queues = { interactive: [] as (() => void)[], background: [] as (() => void)[] };
  const suspensions = new Set<symbol>();
  let isSliceRequested = false;

  function getRunnableQueue(): (() => void)[] {
    const isBackgroundRunnable = queues.interactive.length === 0 && suspensions.size === 0;
    return isBackgroundRunnable ? queues.background : queues.interactive;
  }

  function scheduleSlice(): void {
    if (isSliceRequested || getRunnableQueue().length === 0) return;
    isSliceRequested = true;
    requestSlice(() => {
      isSliceRequested = false;
      getRunnableQueue().shift()?.();
      scheduleSlice();
    });
  }

  /** Resolves with the deadline of the slice, or at once when `signal` aborts. */
  async function waitForSlice({ priority = "background", signal }: JobOptions): Promise<number> {
    await new Promise<void>((resolve) => {
      if (signal?.aborted) return resolve();
      const startSlice = (): void => {
        signal?.removeEventListener("abort", startSlice);
        resolve();
      };
      signal?.addEventListener("abort", startSlice);
      queues[priority].push(startSlice);
      scheduleSlice();
    });
    return performance.now() + SLICE_DURATION_MS;
  }

  async function runJob<Result>(job: Job<Result>, options: JobOptions = {}): Promise<Result> {
    let deadlineMs = -Infinity;
    let awaited: PromiseSettledResult<unknown> | undefined;
    try {
      for (;;) {
        // A suspension can begin within a slice, while the job awaits a promise.
        const isSuspended = options.priority !== "interactive" && suspensions.size > 0;
        if (isSuspended || performance.now() >= deadlineMs)
          deadlineMs = await waitForSlice(options);
        if (options.signal?.aborted) throw new JobCancelledError("options.signal was aborted");
        const step =
          awaited?.status === "rejected" ? job.throw(awaited.reason) : job.next(awaited?.value);
        awaited = undefined;
        if (step.done) return step.value;
        if (typeof step.value === "number") options.onProgress?.(step.value);
        else if (step.value) [awaited] = await Promise.allSettled([step.value]);
      }
    } finally {
      job.return(undefined as Result);
    }
  }

  function suspendBackgroundJobs(): () => void {
    const suspension = Symbol("suspension");
    suspensions.add(suspension);
    return () => {
      suspensions.delete(suspension);
      scheduleSlice();
    };
  }

  return { runJob, suspendBackgroundJobs };
}
