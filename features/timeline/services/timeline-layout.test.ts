import { findTappedIndex, FULL_FRAME_WIDTH, listRulerIndexes } from "./timeline-layout";

const ZOOMED_IN = { fps: 12, frameWidth: FULL_FRAME_WIDTH, startX: 0, endX: 200 };
const ZOOMED_OUT = { ...ZOOMED_IN, frameWidth: 3 };

test("a zoomed-in ruler numbers every frame", () => {
  expect(listRulerIndexes(ZOOMED_IN)).toEqual([0, 1, 2, 3]);
});

test("a zoomed-out ruler shows round frame numbers", () => {
  expect(listRulerIndexes(ZOOMED_OUT).map((index) => index + 1)).toEqual([20, 40, 60]);
});

test("a tap on narrow frames snaps to the nearest target", () => {
  expect(findTappedIndex(100, [30, 35], ZOOMED_OUT)).toBe(35);
});

test("a tap on a full-width frame ignores a target beside it", () => {
  expect(findTappedIndex(FULL_FRAME_WIDTH + 1, [0], ZOOMED_IN)).toBe(1);
});
