import { useEffect, useState } from "react";

import { useServices } from "@/context/services-context";
import type { Job } from "@/engine/jobs/job";
import { createJobQueue } from "@/engine/jobs/job-queue";
import { ignoreCancellation, type JobOptions } from "@/engine/jobs/scheduler";
import { defineAppSingleton } from "@/services/app-singleton";

const getPreviewQueue = defineAppSingleton(({ scheduler }) => createJobQueue(scheduler));

/**
 * Runs a short background job, such as rendering a preview, whenever the identity of `createJob`
 * changes. Returns the latest result, or null before the first.
 */
export function useJobResult<Result>(
  createJob: () => Job<Result>,
  priority?: JobOptions["priority"],
): Result | null {
  const queue = getPreviewQueue(useServices());
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    queue
      .runJob(createJob(), { signal: controller.signal, priority })
      .then(setResult, ignoreCancellation);
    return () => controller.abort();
  }, [queue, createJob, priority]);

  return result;
}
