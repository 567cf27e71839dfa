import { createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import {
  createSquareFrame,
  createTestAnimation,
  createTestClip,
  createTestSource,
  createTestTrack,
  getTrack,
  TRACK_ID,
} from "@/test/support/animation";
import { BLUE, createTestDrawing } from "@/test/support/drawing-builders";

import { computeFrameKey } from "./frame-key";

const DRAWING = createTestAnimation({ fps: 10 });
const TRACK = getTrack(DRAWING);
const FRAME_TIMES_MS = [0, 100, 200];

function listChangedTimes(fields: Partial<Drawing>): number[] {
  return FRAME_TIMES_MS.filter(
    (timeMs) =>
      computeFrameKey({ ...DRAWING, ...fields }, timeMs) !== computeFrameKey(DRAWING, timeMs),
  );
}

test("painting on a frame changes only its key", () => {
  const children = [TRACK.children[0], createSquareFrame(2, 0, BLUE), TRACK.children[2]];

  expect(listChangedTimes({ layers: [{ ...TRACK, children }] })).toEqual([100]);
});

test("renaming a track changes no key", () => {
  expect(listChangedTimes({ layers: [{ ...TRACK, name: "Walk" }] })).toEqual([]);
});

test.each<[string, Partial<Drawing>]>([
  ["the background color", { backgroundColor: BLUE }],
  ["a layer outside the tracks", { layers: [createSquareFrame(9, 0, BLUE), TRACK] }],
  ["the opacity of the track", { layers: [{ ...TRACK, opacity: 0.5 }] }],
])("%s changes every key", (_, fields) => {
  expect(listChangedTimes(fields)).toEqual(FRAME_TIMES_MS);
});

test("each frame of a video has its own key", () => {
  const video = { width: 16, height: 9, poster: createContentBlob(new Uint8Array(1)) };
  const clip = createTestClip({ source: createTestSource({ video }) });
  const drawing = createTestDrawing({ layers: [createTestTrack(TRACK_ID, [], { clip })] });

  expect(computeFrameKey(drawing, 0)).not.toBe(computeFrameKey(drawing, 100));
});
