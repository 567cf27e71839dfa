import {
  createTestAnimation,
  createTestClip,
  createTestTrack,
  getTrack,
} from "@/test/support/animation";
import { createTestDrawing, createTestLayer } from "@/test/support/drawing-builders";

import { createKeyframes } from "./keyframes";
import {
  convertIndexToTimeMs,
  convertTimeToIndex,
  findChildIndexAt,
  getFrameCount,
  getTimelineFps,
  listAudibleClips,
} from "./timeline";

function listShownIndexes(trackLayer, stepCount) {
  return Array.from({ length: stepCount }, (_, index) =>
    findChildIndexAt(trackLayer, convertIndexToTimeMs(index, 12)),
  );
}

test("an index survives the conversion to a time at every frame rate", () => {
  const indexes = Array.from({ length: 2000 }, (_, index) => index);

  for (let fps = 1; fps <= 60; fps++) {
    expect(
      indexes.map((index) => convertTimeToIndex(convertIndexToTimeMs(index, fps), fps)),
    ).toEqual(indexes);
  }
});

test("a held frame shows for its hold count", () => {
  const trackLayer = createTestTrack(10, [
    createTestLayer(1, [], { holdCount: 3 }),
    createTestLayer(2),
  ]);

  expect(listShownIndexes(trackLayer, 4)).toEqual([0, 0, 0, 1]);
});

test("the last frame stays after the end of its track", () => {
  expect(listShownIndexes(getTrack(createTestAnimation()), 5)).toEqual([0, 1, 2, 2, 2]);
});

test("a repeating track starts over", () => {
  expect(listShownIndexes(getTrack(createTestAnimation({ repeats: true })), 5)).toEqual([
    0, 1, 2, 0, 1,
  ]);
});

test("a slower track shows each frame for several steps", () => {
  expect(listShownIndexes(getTrack(createTestAnimation({ fps: 6 })), 5)).toEqual([0, 0, 1, 1, 2]);
});

test("the timeline runs at the rate of the fastest track that has a picture", () => {
  const layers = [
    createTestTrack(1, [], { fps: 8 }),
    createTestTrack(2, [], { fps: 24 }),
    createTestTrack(3, [], { fps: 60, clip: createTestClip() }),
  ];

  expect(getTimelineFps(createTestDrawing({ layers }))).toBe(24);
});

test.each([
  ["frame", {}, 3],
  ["keyframe", { keyframes: createKeyframes(917, { x: 1 }, "linear") }, 12],
  ["clip", { clip: createTestClip({ offsetMs: 1500, trimStartMs: 500 }) }, 24],
])("the timeline ends with its last %s", (_, fields, expectedFrameCount) => {
  expect(getFrameCount(createTestAnimation(fields))).toBe(expectedFrameCount);
});

test("a muted track is not audible", () => {
  const trackLayer = createTestTrack(1, [], { clip: createTestClip() });

  expect(listAudibleClips([trackLayer, { ...trackLayer, visible: false }])).toHaveLength(1);
});
