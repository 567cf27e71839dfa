import type { Job } from "./job";
import { runPart } from "./progress";

/** Runs one job for each item in turn, and gives each an equal share of the progress. */
export function* mapJob<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item, index: number) => Job<Result>,
): Job<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* runPart(createJob(item, index), index, items.length));
  }
  return results;
}
