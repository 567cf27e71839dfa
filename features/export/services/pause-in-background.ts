import { awaitPromise, type Job } from "@/engine/jobs/job";
import { interceptYields } from "@/engine/jobs/progress";
import type { AppLifecycle } from "@/services/app-lifecycle";

function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === "background") return;
      unsubscribe();
      resolve();
    });
  });
}

/** Suspends `job` while the app is in the background, where iOS forbids GPU work. */
export function pauseInBackground<Result>(job: Job<Result>, lifecycle: AppLifecycle): Job<Result> {
  return interceptYields(job, function* (fraction) {
    yield fraction;
    if (lifecycle.getState() === "background") yield* awaitPromise(waitForForeground(lifecycle));
  });
}
