import {
  createKeyframes,
  evaluateKeyframes,
  setKeyframeValues,
  updateKeyframes,
} from "./keyframes";

test.each([
  ["linear", 25],
  ["in", 6.25],
  ["out", 43.75],
  ["inOut", 15.625],
] as const)("%s easing reaches %d after a quarter of a move to 100", (easing, expectedX) => {
  const keyframes = [
    ...createKeyframes(0, { x: 0 }, easing),
    ...createKeyframes(1000, { x: 100 }, "linear"),
  ];

  expect(evaluateKeyframes(keyframes, 250).x).toBe(expectedX);
});

test("a value rests before its first keyframe and after its last", () => {
  const keyframes = [
    ...createKeyframes(500, { scale: 2 }, "linear"),
    ...createKeyframes(1000, { scale: 3 }, "linear"),
  ];

  expect([0, 2000].map((timeMs) => evaluateKeyframes(keyframes, timeMs).scale)).toEqual([2, 3]);
});

test("the first keyframe of a property animates from the drawn state", () => {
  const keyframes = setKeyframeValues([], 1000, { opacity: 0 });

  expect([0, 500, 1000].map((timeMs) => evaluateKeyframes(keyframes, timeMs).opacity)).toEqual([
    1, 0.5, 0,
  ]);
});

test("a tint fades in without changing color", () => {
  const keyframes = setKeyframeValues([], 1000, { tint: [1, 0.5, 0, 1] });

  expect(evaluateKeyframes(keyframes, 500).tint).toEqual([1, 0.5, 0, 0.5]);
});

test("changing the value of a keyframe keeps its easing", () => {
  const keyframes = setKeyframeValues(createKeyframes(0, { x: 1 }, "out"), 0, { x: 2 });

  expect(keyframes).toEqual(createKeyframes(0, { x: 2 }, "out"));
});

test("a keyframe moved onto another replaces it", () => {
  const keyframes = setKeyframeValues([], 1000, { x: 50 });

  const moved = updateKeyframes(keyframes, [keyframes[1]], { timeMs: 0 });

  expect(moved).toMatchObject([{ timeMs: 0, value: 50 }]);
});
