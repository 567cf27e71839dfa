import { awaitPromise } from "./job";
import { createScheduler, JobCancelledError } from "./scheduler";

let scheduler;
let log;
beforeEach(() => {
  scheduler = createScheduler(setImmediate);
  log = [];
});

function* appendToLog(entry) {
  log.push(entry);
}

test("an interactive job runs before an earlier background job", async () => {
  await Promise.all([
    scheduler.runJob(appendToLog("background")),
    scheduler.runJob(appendToLog("interactive"), { priority: "interactive" }),
  ]);

  expect(log).toEqual(["interactive", "background"]);
});

test("a suspended background job runs only after it is resumed", async () => {
  const resumeJobs = scheduler.suspendBackgroundJobs();
  const completion = scheduler.runJob(appendToLog("job"));
  await new Promise(setImmediate);

  log.push("resumed");
  resumeJobs();
  await completion;

  expect(log).toEqual(["resumed", "job"]);
});

test("cancellation runs the job's finally block and rejects", async () => {
  const controller = new AbortController();
  function* loopForever() {
    try {
      for (;;) yield 0.5;
    } finally {
      log.push("cleanup");
    }
  }

  const completion = scheduler.runJob(loopForever(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(completion).rejects.toThrow(JobCancelledError);
  expect(log).toEqual(["cleanup"]);
});

test("a job receives the value of an awaited promise", async () => {
  await expect(scheduler.runJob(awaitPromise(Promise.resolve(7)))).resolves.toBe(7);
});

test("the rejection of an awaited promise is thrown inside the job", async () => {
  function* catchRejection() {
    try {
      yield* awaitPromise(Promise.reject(new Error("write failed")));
    } catch (error) {
      return error;
    }
  }

  await expect(scheduler.runJob(catchRejection())).resolves.toEqual(new Error("write failed"));
});
