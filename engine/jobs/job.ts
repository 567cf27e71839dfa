/**
 * Long synchronous work, written as a generator so that the scheduler can slice it. A job yields
 * every few milliseconds: nothing, its progress from 0 to 1, or (through `awaitPromise`) a promise.
 * Cancellation returns from the generator, so cleanup belongs in `finally`.
 */
export type Job<Result = void> = Generator<number | Promise<unknown> | undefined, Result, unknown>;

/** Suspends the job until `promise` settles: `const bytes = yield* awaitPromise(readFile())`. */
export function* awaitPromise<Value>(promise: Promise<Value>): Job<Value> {
  return (yield promise) as Value;
}

/** Runs `job` to its end without slicing. The job must not await a promise. */
export function runJobSync<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    if (step.value instanceof Promise) {
      throw new Error("job awaited a promise; pass it to Scheduler.runJob, not runJobSync");
    }
  }
}
