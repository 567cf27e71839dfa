import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import type { TrackLayer } from "@/engine/drawing/layer";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";

import { createKeyframes, evaluateKeyframes, mergeKeyframes } from "./keyframes";
import { mergeRecordedMotion, type Motion, type MotionSample } from "./motion-recording";
import { replaceKeyframes } from "./track-edits";

const STEP_TITLE = "Live Record";

/** The moves that the user makes to one track during one run of playback. */
export interface LiveTake {
  /** Call whenever the playhead moves forward. */
  advanceTo(timeMs: number): void;
  /** The first call starts the recording. */
  applyMove(getChanges: (motion: Motion) => Partial<Motion>): void;
  /** Returns the drawing with the track held where the user has moved it. */
  getPreviewDrawing(): Drawing;
  /** Returns null if the track did not move. `endMs` must follow the playhead. */
  finish(endMs: number, tolerancePx: number): LayerEdit | null;
}

export function createLiveTake(
  drawing: Drawing,
  trackLayer: TrackLayer,
  startMs: number,
): LiveTake {
  const { keyframes } = trackLayer.track;
  const samples: MotionSample[] = [];
  let changes: Partial<Motion> = {};
  let playheadMs = startMs;

  function advanceTo(timeMs: number): void {
    if (samples.length > 0 && timeMs > playheadMs)
      samples.push({ ...samples[0], ...changes, timeMs });
    playheadMs = timeMs;
  }

  return {
    advanceTo,

    applyMove(getChanges) {
      if (samples.length === 0) {
        const { x, y, scale, rotation } = evaluateKeyframes(keyframes, playheadMs);
        samples.push({ x, y, scale, rotation, timeMs: playheadMs });
      }
      changes = { ...changes, ...getChanges({ ...samples[0], ...changes }) };
    },

    getPreviewDrawing() {
      const otherKeyframes = keyframes.filter(({ property }) => !(property in changes));
      const heldKeyframes = mergeKeyframes(otherKeyframes, createKeyframes(0, changes, "linear"));
      const { operations } = replaceKeyframes(trackLayer, heldKeyframes, STEP_TITLE);
      return applyOperation(drawing, { kind: "batch", operations }).drawing;
    },

    finish(endMs, tolerancePx) {
      advanceTo(endMs);
      const mergedKeyframes = mergeRecordedMotion(keyframes, samples, tolerancePx);
      return mergedKeyframes && replaceKeyframes(trackLayer, mergedKeyframes, STEP_TITLE);
    },
  };
}
