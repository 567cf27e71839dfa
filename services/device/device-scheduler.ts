import { createScheduler, type Scheduler } from "@/engine/jobs/scheduler";

/**
 * Runs up to two slices a frame. React Native delays every timer to the next frame, so one slice
 * starts from an idle callback, which runs at once. Idle callbacks alone would starve the timers on iOS,
 * which fire only when the task queue is empty.
 */
export function createDeviceScheduler(): Scheduler {
  let hasUsedIdleCallback = false;

  return createScheduler((runSlice) => {
    if (hasUsedIdleCallback) {
      setTimeout(runSlice, 0);
      return;
    }
    hasUsedIdleCallback = true;
    setTimeout(() => (hasUsedIdleCallback = false), 0);
    requestIdleCallback(runSlice);
  });
}
