import { applyOperation } from "@/engine/drawing/apply-operation";
import { createTestAnimation, getTrack } from "@/test/support/animation";

import { evaluateKeyframes, listKeyedProperties, setKeyframeValues } from "./keyframes";
import { createLiveTake } from "./live-take";
import type { Motion } from "./motion-recording";

const TOLERANCE_PX = 4;
const SAMPLE_TIMES_MS = Array.from({ length: 101 }, (_, index) => index * 40);

function recordKeyframes(
  getMotion: (timeMs: number) => Partial<Motion>,
  drawing = createTestAnimation(),
) {
  const take = createLiveTake(drawing, getTrack(drawing), 0);
  for (const timeMs of SAMPLE_TIMES_MS) {
    take.applyMove(() => getMotion(timeMs));
    take.advanceTo(timeMs);
  }
  const operations = take.finish(4000, TOLERANCE_PX)?.operations ?? [];
  return getTrack(applyOperation(drawing, { kind: "batch", operations }).drawing).track.keyframes;
}

const getArc = (timeMs: number) => ({ x: timeMs / 20, y: 100 * Math.sin(timeMs / 1000) });

test("a steady drag becomes one move", () => {
  const keyframes = recordKeyframes((timeMs) => ({ x: timeMs / 10 }));

  expect(keyframes.filter(({ property }) => property === "x")).toMatchObject([
    { timeMs: 0, value: 0 },
    { timeMs: 4000, value: 400 },
  ]);
});

test("a curved drag becomes a few keyframes", () => {
  const keyedTimesMs = new Set(recordKeyframes(getArc).map(({ timeMs }) => timeMs));

  expect(keyedTimesMs.size).toBeLessThanOrEqual(10);
});

test("the keyframes follow a curved drag within the tolerance", () => {
  const keyframes = recordKeyframes(getArc);

  const errorsPx = SAMPLE_TIMES_MS.map((timeMs) =>
    Math.abs(evaluateKeyframes(keyframes, timeMs).y - getArc(timeMs).y),
  );
  expect(Math.max(...errorsPx)).toBeLessThanOrEqual(TOLERANCE_PX);
});

test("a pinch keys only the scale", () => {
  expect(listKeyedProperties(recordKeyframes((timeMs) => ({ scale: 1 + timeMs / 4000 })))).toEqual([
    "scale",
  ]);
});

test("a drag keeps the keyframes of other properties", () => {
  const scaleKeyframes = setKeyframeValues([], 1000, { scale: 3 });

  const keyframes = recordKeyframes(getArc, createTestAnimation({ keyframes: scaleKeyframes }));

  expect(keyframes.filter(({ property }) => property === "scale")).toEqual(scaleKeyframes);
});

test("a take without a move changes nothing", () => {
  const drawing = createTestAnimation();

  expect(createLiveTake(drawing, getTrack(drawing), 0).finish(1000, TOLERANCE_PX)).toBeNull();
});
