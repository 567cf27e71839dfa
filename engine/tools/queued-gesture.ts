import type { StrokeSample } from "@/engine/brush/stroke-data";
import type { Job } from "@/engine/jobs/job";

import type { GestureQueue } from "./gesture-queue";
import type { ToolGesture } from "./tool";

interface QueuedGestureOptions {
  readonly firstSample: StrokeSample;
  /** Does the work that `sample` would otherwise block on. It must not yield if there is none. */
  prepareSample?(sample: StrokeSample): Job;
  startGesture(): ToolGesture | null;
}

/** Starts, extends and finishes a gesture through `queue`. Cancelling takes effect at once. */
export function startQueuedGesture(
  queue: GestureQueue,
  { firstSample, prepareSample, startGesture }: QueuedGestureOptions,
): ToolGesture {
  let gesture: ToolGesture | null = null;
  let isCancelled = false;

  function* runWhenPrepared(samples: readonly StrokeSample[], runAction: () => void): Job {
    if (isCancelled) return;
    for (const sample of samples) {
      for (const progress of prepareSample?.(sample) ?? []) {
        yield progress;
        if (isCancelled) return;
      }
    }
    runAction();
  }

  queue.addJob(runWhenPrepared([firstSample], () => (gesture = startGesture())));
  return {
    addSamples: (samples) =>
      queue.addJob(runWhenPrepared(samples, () => gesture?.addSamples(samples))),
    finish: () => queue.addAction(() => gesture?.finish()),
    cancel() {
      isCancelled = true;
      gesture?.cancel();
    },
  };
}
