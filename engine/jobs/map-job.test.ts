import { awaitPromise, type Job } from "./job";
import { mapJob } from "./map-job";
import { createScheduler } from "./scheduler";

const { runJob } = createScheduler(setImmediate);

test("each item has an equal share of the progress", () => {
  const job = mapJob(["first", "second"], function* (): Job {
    yield 0.5;
  });

  expect([...job]).toEqual([0.25, 0.5, 0.75, 1]);
});

test("an item's job receives the value that it awaits", async () => {
  const job = mapJob([1, 2], (item) => awaitPromise(Promise.resolve(item * 10)));

  await expect(runJob(job)).resolves.toEqual([10, 20]);
});

test("cancellation runs the cleanup of the current item's job", () => {
  const cleanUp = jest.fn();
  const job = mapJob([1, 2], function* (): Job {
    try {
      yield;
    } finally {
      cleanUp();
    }
  });
  job.next();

  job.return([]);

  expect(cleanUp).toHaveBeenCalledTimes(1);
});
