import type { Job } from "./job";

/** Returns `job` with each progress value that it yields replaced by `mapFraction`. */
function mapProgress<Result>(
  job: Job<Result>,
  mapFraction: (fraction: number) => number,
): Iterable<number | Promise<unknown> | undefined, Result> {
  type Step = ReturnType<typeof job.next>;
  const mapStep = (step: Step): Step =>
    !step.done && typeof step.value === "number" ? { value: mapFraction(step.value) } : step;
  return {
    [Symbol.iterator]: () => ({
      next: (value) => mapStep(job.next(value)),
      throw: (error) => mapStep(job.throw(error)),
      return: (result: Result) => job.return(result),
    }),
  };
}

/** Runs one job for each item in turn, and gives each an equal share of the progress. */
export function* mapJob<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item, index: number) => Job<Result>,
): Job<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const mapFraction = (fraction: number): number => (index + fraction) / items.length;
    results.push(yield* mapProgress(createJob(item, index), mapFraction));
    yield mapFraction(1);
  }
  return results;
}
