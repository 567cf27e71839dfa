import { awaitPromise, type Job } from "./job";

/** Runs `job`, and runs `replaceYield` in place of each of its yields that is not a promise. */
export function* interceptYields<Result>(
  job: Job<Result>,
  replaceYield: (fraction: number | undefined) => Job,
): Job<Result> {
  try {
    let step = job.next();
    while (!step.done) {
      if (typeof step.value === "object") {
        const [outcome] = yield* awaitPromise(Promise.allSettled([step.value]));
        step = outcome.status === "rejected" ? job.throw(outcome.reason) : job.next(outcome.value);
      } else {
        yield* replaceYield(step.value);
        step = job.next();
      }
    }
    return step.value;
  } finally {
    job.return(undefined as Result);
  }
}

/** Reports the progress of `job` as one of `partCount` equal parts of the calling job. */
export function* runPart<Result>(
  job: Job<Result>,
  partIndex: number,
  partCount: number,
): Job<Result> {
  const result = yield* interceptYields(job, function* (fraction) {
    yield fraction === undefined ? undefined : (partIndex + fraction) / partCount;
  });
  yield (partIndex + 1) / partCount;
  return result;
}

/** Runs `job` without reporting its progress. */
export function hideProgress<Result>(job: Job<Result>): Job<Result> {
  return interceptYields(job, function* () {
    yield;
  });
}
