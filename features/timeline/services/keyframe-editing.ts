import {
  evaluateKeyframes,
  removeKeyframes,
  setKeyframeValues,
  updateKeyframes,
} from "@/engine/animation/keyframes";
import { convertIndexToTimeMs, getKeyframeIndex } from "@/engine/animation/timeline";
import { replaceKeyframes } from "@/engine/animation/track-edits";
import type { TrackLayer } from "@/engine/drawing/layer";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import type { Easing, TrackValues } from "@/engine/drawing/track";

import { type KeyframeGroup, selectGroupKeyframes } from "./keyframe-groups";

/** The state and the edits of one group of properties on one frame of the timeline. */
export interface KeyframeEditing {
  readonly values: TrackValues;
  readonly hasKeyframe: boolean;
  /** The easing of the move that the frame is part of, or null if there is none. */
  readonly easing: Easing | null;
  /** Keys the whole group, with its current values except for `changes`. */
  setValues(changes: Partial<TrackValues>): LayerEdit;
  setEasing(easing: Easing): LayerEdit;
  deleteKeyframe(): LayerEdit;
}

export function createKeyframeEditing(
  trackLayer: TrackLayer,
  group: KeyframeGroup,
  frameIndex: number,
  fps: number,
): KeyframeEditing {
  const { keyframes } = trackLayer.track;
  const groupKeyframes = selectGroupKeyframes(keyframes, group);
  const currentKeyframes = groupKeyframes.filter(
    (keyframe) => getKeyframeIndex(keyframe.timeMs, fps) === frameIndex,
  );
  const timeMs = currentKeyframes.at(0)?.timeMs ?? convertIndexToTimeMs(frameIndex, fps);
  const values = evaluateKeyframes(keyframes, timeMs);
  const hasKeyframe = currentKeyframes.length > 0;

  // No move starts at the last keyframe, so from there on the easing is that of the move into it.
  const moveStarts = groupKeyframes.filter(
    (keyframe) => keyframe.timeMs !== groupKeyframes.at(-1)?.timeMs,
  );
  const moveStart = moveStarts.findLast((keyframe) => keyframe.timeMs <= timeMs);

  return {
    values,
    hasKeyframe,
    easing: moveStart?.easing ?? null,
    setValues(changes) {
      const groupValues = Object.fromEntries(
        group.properties.map((property) => [property, values[property]]),
      );
      const nextKeyframes = setKeyframeValues(keyframes, timeMs, { ...groupValues, ...changes });
      return replaceKeyframes(
        trackLayer,
        nextKeyframes,
        hasKeyframe ? "Edit keyframe" : "Add keyframe",
      );
    },
    setEasing(easing) {
      const targets = moveStarts.filter((keyframe) => keyframe.timeMs === moveStart?.timeMs);
      return replaceKeyframes(
        trackLayer,
        updateKeyframes(keyframes, targets, { easing }),
        "Keyframe easing",
      );
    },
    deleteKeyframe: () =>
      replaceKeyframes(trackLayer, removeKeyframes(keyframes, currentKeyframes), "Delete keyframe"),
  };
}
