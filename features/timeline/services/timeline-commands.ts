import { addFrame } from "@/engine/animation/frame-edits";
import { findFrameLayerId, getPlayheadTimeMs } from "@/engine/animation/playhead";
import {
  findEnclosingTrack,
  getFrameCount,
  isAnimated,
  listTracks,
} from "@/engine/animation/timeline";
import { addTrack } from "@/engine/animation/track-edits";
import { isEffectLayer, type Layer, type TrackLayer } from "@/engine/drawing/layer";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import { getLayerPath } from "@/engine/drawing/layer-tree";
import { computeNestingDepth } from "@/engine/drawing/validation";
import { MAX_NESTING_DEPTH } from "@/engine/limits";
import type { DocumentState, Editor } from "@/engine/tools/editor";
import { commitLayerEdit } from "@/features/layers";

export function commitTimelineEdit(editor: Editor, edit: LayerEdit): void {
  commitLayerEdit(editor, edit, "animation");
}

export function selectActiveTrack({ drawing, activeLayerId }: DocumentState): TrackLayer | null {
  return findEnclosingTrack(drawing, activeLayerId);
}

/** Returns the drawn track that frame commands apply to: the active one, or else the top one. */
export function selectTargetTrack(state: DocumentState): TrackLayer | null {
  const drawnTracks = listTracks(state.drawing).filter(({ track }) => !track.clip);
  const activeTrack = selectActiveTrack(state);
  return drawnTracks.find((trackLayer) => trackLayer === activeTrack) ?? drawnTracks.at(-1) ?? null;
}

/** The count of frames to show, which includes the playhead when that is past the end. */
export function selectShownFrameCount({ drawing, frameIndex }: DocumentState): number {
  return Math.max(getFrameCount(drawing), frameIndex + 1);
}

/** Activates the frame that `trackLayer` shows at the playhead, if it has frames. */
export function activateTrack(editor: Editor, trackLayer: TrackLayer): void {
  const state = editor.documentStore.getState();
  const layerId = findFrameLayerId({ ...state, activeLayerId: trackLayer.id });
  if (layerId !== null) editor.setActiveLayer(layerId);
}

export function addFrameAtPlayhead(editor: Editor): void {
  const state = editor.documentStore.getState();
  const trackLayer = selectTargetTrack(state);
  commitTimelineEdit(
    editor,
    trackLayer
      ? addFrame(state.drawing, trackLayer, getPlayheadTimeMs(state))
      : addTrack(state.drawing),
  );
}

/** Returns the active layer if it can become the first frame of a new track. */
export function selectAnimatableLayer(state: DocumentState): Layer | null {
  const path = getLayerPath(state.drawing, state.activeLayerId);
  const layers = path.slice(-1);
  const fitsNestingLimit = path.length + computeNestingDepth(layers) <= MAX_NESTING_DEPTH;
  const isTrackContent = selectActiveTrack(state) !== null || isAnimated({ layers });
  return fitsNestingLimit && !isTrackContent && !isEffectLayer(layers[0]) ? layers[0] : null;
}
