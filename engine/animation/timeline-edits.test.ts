import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import { deleteLayer } from "@/engine/drawing/layer-edits/content-edits";
import { type LayerEdit, updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { moveLayer } from "@/engine/drawing/layer-edits/structure-edits";
import {
  createTestAnimation,
  createTestClip,
  createTestSource,
  createTestTrack,
  getTrack,
  TRACK_ID,
} from "@/test/support/animation";
import { createTestDrawing, createTestLayer } from "@/test/support/drawing-builders";
import { createTestFile, openTestSession } from "@/test/support/drawing-session";

import { addFrame, deleteFrame, duplicateFrame, holdFrame, moveFrame } from "./frame-edits";
import { setKeyframeValues, updateKeyframes } from "./keyframes";
import { getFrameStartMs } from "./timeline";
import {
  addMediaTrack,
  addTrack,
  convertLayerToTrack,
  moveTrack,
  replaceKeyframes,
  updateTrack,
} from "./track-edits";

const KEYFRAMES = setKeyframeValues([], 1000, { x: 50 });
const CLIP = createTestClip();
const TRACK = getTrack(createTestAnimation({ keyframes: KEYFRAMES }));
const SOUND_TRACK = createTestTrack(30, [], { clip: CLIP });
const DRAWING = createTestDrawing({ layers: [createTestLayer(20), SOUND_TRACK, TRACK] });

const EDITS: Record<string, LayerEdit | null> = {
  "add frame": addFrame(DRAWING, TRACK, 2000),
  "duplicate frame": duplicateFrame(DRAWING, TRACK, 1),
  "delete frame": deleteFrame(DRAWING, TRACK, 1),
  "move frame": moveFrame(TRACK, 0, 2),
  "hold frame": holdFrame(TRACK.children[0], 4),
  "add track": addTrack(DRAWING),
  "animate layer": convertLayerToTrack(DRAWING, 20),
  "rename track": updateLayer(TRACK_ID, { name: "Birds" }, ""),
  "mute track": updateLayer(TRACK_ID, { visible: false }, ""),
  "move track": moveTrack(DRAWING, TRACK, -1),
  "delete track": deleteLayer(DRAWING, TRACK_ID),
  "frame rate": updateTrack(TRACK, { fps: 24 }, ""),
  "repeat frames": updateTrack(TRACK, { repeats: true }, ""),
  "add keyframe": replaceKeyframes(
    TRACK,
    setKeyframeValues(KEYFRAMES, 500, { tint: [1, 0, 0, 1] }),
    "",
  ),
  "move keyframe": replaceKeyframes(
    TRACK,
    updateKeyframes(KEYFRAMES, [KEYFRAMES[1]], { timeMs: 250 }),
    "",
  ),
  "delete keyframes": replaceKeyframes(TRACK, [], ""),
  "add media": addMediaTrack(DRAWING, "Wind", createTestSource(), 0),
  "edit clip": updateTrack(
    SOUND_TRACK,
    { clip: { ...CLIP, offsetMs: 5, trimStartMs: 100, volume: 0.5 } },
    "",
  ),
};

function applyEdit(drawing: Drawing, { operations }: LayerEdit) {
  return applyOperation(drawing, { kind: "batch", operations }).drawing;
}

async function commitAndRelaunch(edit: LayerEdit | null) {
  const file = createTestFile(DRAWING);
  const session = await openTestSession(file);
  session.commitOperation(
    { kind: "batch", operations: edit?.operations ?? [] },
    { category: "animation", title: "", detail: "" },
  );
  await session.close();
  return openTestSession(file);
}

test.each(Object.entries(EDITS))("%s undoes after a relaunch", async (_, edit) => {
  const session = await commitAndRelaunch(edit);
  expect(session.getState().drawing).not.toEqual(DRAWING);

  session.undo();

  expect(session.getState().drawing).toEqual(DRAWING);
});

test("a frame added past the end of its track starts at the playhead", () => {
  const drawing = applyEdit(DRAWING, addFrame(DRAWING, TRACK, 2000));

  expect(getFrameStartMs(getTrack(drawing), 3)).toBe(2000);
});

test("deleting the only frame leaves an empty one", () => {
  const trackLayer = createTestTrack(TRACK_ID, TRACK.children.slice(0, 1));
  const drawing = createTestDrawing({ layers: [trackLayer] });

  expect(getTrack(applyEdit(drawing, deleteFrame(drawing, trackLayer, 0))).children).toMatchObject([
    { elements: [] },
  ]);
});

test("a track scales about the center of its artwork", () => {
  const drawing = applyEdit(
    DRAWING,
    replaceKeyframes(TRACK, setKeyframeValues([], 500, { scale: 2 }), ""),
  );

  expect(getTrack(drawing).track.anchor).toEqual({ x: 30, y: 10 });
});

test("a track cannot move into another track", () => {
  expect(moveLayer(DRAWING, SOUND_TRACK.id, { parentId: TRACK_ID, index: 0 })).toBeNull();
});

test.each([0, 61])("a frame rate of %d is refused", (fps) => {
  expect(() => applyEdit(DRAWING, updateTrack(TRACK, { fps }, ""))).toThrow(RangeError);
});
