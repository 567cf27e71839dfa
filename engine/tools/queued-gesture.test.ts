import { waitForInteractiveJobs } from "@/dev/wait-for-jobs";
import { createScheduler } from "@/engine/jobs/scheduler";
import { createSamples } from "@/test/support/strokes";

import { startDeferredGesture } from "./deferred-gesture";

const scheduler = createScheduler(setImmediate);

/** Adds samples at x = 0 to 3, of which the one at `slowX` needs preparation. */
function startDrag(slowX: number | null) {
  const [firstSample, ...samples] = createSamples(4, (_, index) => ({ x: index, y: 0 }));
  const events: (string | number)[] = [];
  const gesture = startDeferredGesture(scheduler, {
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

test("finishing delivers the held samples first", () => {
  const { gesture, events } = startDrag(0);

  gesture.finish();

  expect(events).toEqual(["start", 1, 2, 3, "finish"]);
});

test("cancelling discards the held samples", async () => {
  const { gesture, events } = startDrag(2);

  gesture.cancel();
  await waitForInteractiveJobs({ scheduler });

  expect(events).toEqual(["start", 1, "cancel"]);
});
