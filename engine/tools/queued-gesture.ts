import type { StrokeSample } from "@/engine/brush/stroke-data";
import { type Job, runJobSync } from "@/engine/jobs/job";
import { createJobQueue } from "@/engine/jobs/job-queue";
import type { Scheduler } from "@/engine/jobs/scheduler";
import { memoizeByIdentity } from "@/engine/memoize";

import type { ToolGesture } from "./tool";

interface DeferredGestureOptions {
  readonly firstSample: StrokeSample;
  /** Does the work that `sample` would otherwise block on. It must not yield if there is none. */
  prepareSample(sample: StrokeSample): Job;
  startGesture(): ToolGesture;
}

/** The symmetric copies of a stroke take turns, so that they share one surface. */
const getJobQueue = memoizeByIdentity(createJobQueue);

/** Holds each sample back until it is prepared in slices. `finish` prepares the rest at once. */
export function startDeferredGesture(
  scheduler: Scheduler,
  { firstSample, prepareSample, startGesture }: DeferredGestureOptions,
): ToolGesture {
  const pendingBatches: (readonly StrokeSample[])[] = [];
  let gesture: ToolGesture | null = null;
  let isDelivering = false;
  let deliveryJob = startDelivery();

  function* deliverSamples(): Job {
    isDelivering = true;
    if (!gesture) {
      yield* prepareSample(firstSample);
      gesture = startGesture();
    }
    for (let samples = pendingBatches.shift(); samples; samples = pendingBatches.shift()) {
      for (const sample of samples) yield* prepareSample(sample);
      gesture.addSamples(samples);
    }
    isDelivering = false;
  }

  /** The first step runs at once, so samples that need no preparation have no latency. */
  function startDelivery(): Job {
    const job = deliverSamples();
    if (!job.next().done) void getJobQueue(scheduler).runJob(job, { priority: "interactive" });
    return job;
  }

  return {
    addSamples(samples) {
      pendingBatches.push(samples);
      if (!isDelivering) deliveryJob = startDelivery();
    },
    finish() {
      runJobSync(deliveryJob);
      gesture?.finish();
    },
    cancel() {
      deliveryJob.return();
      gesture?.cancel();
    },
  };
}
