import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { createDeviceScheduler } from "./device-scheduler";

let idleCallbacks;
let timerCallbacks;
let startedJobCount;

async function runCallbacks(callbacks) {
  for (const callback of callbacks.splice(0)) {
    callback();
    await flushMicrotasks();
  }
}

async function drainIdleCallbacks() {
  while (idleCallbacks.length > 0) await runCallbacks(idleCallbacks);
}

beforeEach(() => {
  idleCallbacks = [];
  timerCallbacks = [];
  startedJobCount = 0;
  globalThis.requestIdleCallback = (callback) => idleCallbacks.push(callback);
  jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback) => timerCallbacks.push(callback));
  const scheduler = createDeviceScheduler();
  function* countStart() {
    startedJobCount++;
  }
  for (let index = 0; index < 10; index++) void scheduler.runJob(countStart());
});

afterEach(() => jest.restoreAllMocks());

test("the first slice does not wait for a frame", async () => {
  await drainIdleCallbacks();

  expect(startedJobCount).toBe(1);
});

test("each later frame runs two slices", async () => {
  await drainIdleCallbacks();

  await runCallbacks(timerCallbacks);
  await drainIdleCallbacks();

  expect(startedJobCount).toBe(3);
});
