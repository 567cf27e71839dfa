import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { createScheduler } from "@/engine/jobs/scheduler";
import { createSamples } from "@/test/support/strokes";

import { createGestureQueue } from "./gesture-queue";
import { startQueuedGesture } from "./queued-gesture";

const scheduler = createScheduler(setImmediate);

/** Adds samples at x = 0 to 3, of which the one at `slowX` needs preparation. */
function startDrag(slowX: number | null) {
  const [firstSample, ...samples] = createSamples(4, (_, index) => ({ x: index, y: 0 }));
  const events: (string | number)[] = [];
  const gesture = startQueuedGesture(createGestureQueue(scheduler), {
    firstSample,
    *prepareSample({ x }) {
      if (x === slowX) yield;
    },
    startGesture() {
      events.push("start");
      return {
        addSamples: (batch) => events.push(...batch.map(({ x }) => x)),
        finish: () => events.push("finish"),
        cancel: () => events.push("cancel"),
      };
    },
  });
  samples.forEach((sample) => gesture.addSamples([sample]));
  return { gesture, events };
}

test("samples that need no preparation are delivered at once", () => {
  expect(startDrag(null).events).toEqual(["start", 1, 2, 3]);
});

test("a sample that needs preparation holds back the later ones", () => {
  expect(startDrag(2).events).toEqual(["start", 1]);
});

test("held samples are delivered in order once they are prepared", async () => {
  const { events } = startDrag(0);

  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["start", 1, 2, 3]);
});

test("finishing does not block on the held samples", () => {
  const { gesture, events } = startDrag(0);

  gesture.finish();

  expect(events).toEqual([]);
});

test("finishing delivers the held samples first", async () => {
  const { gesture, events } = startDrag(0);

  gesture.finish();
  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["start", 1, 2, 3, "finish"]);
});

test("cancelling discards the held samples", async () => {
  const { gesture, events } = startDrag(2);

  gesture.cancel();
  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["start", 1, "cancel"]);
});
