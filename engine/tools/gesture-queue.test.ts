import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { createScheduler } from "@/engine/jobs/scheduler";

import { createGestureQueue } from "./gesture-queue";

const scheduler = createScheduler(setImmediate);
const queue = createGestureQueue(scheduler);
let events: string[];

function* runAfterYield(runAction: () => void) {
  yield;
  runAction();
}

beforeEach(() => {
  queue.flush();
  events = [];
});

test("an action runs at once if nothing is queued", () => {
  queue.addAction(() => events.push("action"));

  expect(events).toEqual(["action"]);
});

test("an action waits for an earlier job", async () => {
  queue.addJob(runAfterYield(() => events.push("job")));

  queue.addAction(() => events.push("action"));
  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["job", "action"]);
});

test("work that a job adds runs before later input", async () => {
  queue.addJob(runAfterYield(() => queue.addJob(runAfterYield(() => events.push("nested")))));

  queue.addAction(() => events.push("later"));
  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["nested", "later"]);
});

test("flush completes the queued work", () => {
  queue.addJob(runAfterYield(() => events.push("job")));

  queue.flush();

  expect(events).toEqual(["job"]);
});

test("flush from a running job keeps the order", () => {
  queue.addJob(
    runAfterYield(() => {
      queue.flush();
      events.push("job");
    }),
  );
  queue.addAction(() => events.push("later"));

  queue.flush();

  expect(events).toEqual(["job", "later"]);
});

test("work after a job that throws still runs", async () => {
  queue.addJob(runAfterYield(() => JSON.parse("{")));
  queue.addAction(() => events.push("later"));

  expect(queue.flush).toThrow();
  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["later"]);
});
