import type { Drawing } from "@/engine/drawing/drawing";
import { createPaintLayer, type Layer, type TrackLayer } from "@/engine/drawing/layer";
import { copyLayer } from "@/engine/drawing/layer-edits/content-edits";
import {
  createLayerName,
  type LayerEdit,
  updateLayer,
} from "@/engine/drawing/layer-edits/layer-edit";
import { getNextLayerId } from "@/engine/drawing/layer-tree";
import type { Operation } from "@/engine/drawing/operation";

import { convertTimeToIndex, findChildIndexAt, getFrameStartMs, getHoldCount } from "./timeline";

function createEmptyFrame(drawing: Drawing, { children }: TrackLayer): Layer {
  return createPaintLayer({
    id: getNextLayerId(drawing),
    name: createLayerName({ ...drawing, layers: children }, "Frame", children.length + 1),
  });
}

function createInsertion(trackLayer: TrackLayer, layer: Layer, index: number): Operation {
  return { kind: "insertLayer", layer, position: { parentId: trackLayer.id, index } };
}

export function holdFrame(frame: Layer, holdCount: number): LayerEdit {
  return updateLayer(frame.id, { holdCount }, "Hold frame");
}

/** Lengthens the last frame so that it ends at `timeMs`, unless it already reaches that far. */
function extendLastFrame(trackLayer: TrackLayer, timeMs: number): readonly Operation[] {
  const { children, track } = trackLayer;
  const lastFrame = children.at(-1);
  const gapCount = convertTimeToIndex(
    timeMs - getFrameStartMs(trackLayer, children.length),
    track.fps,
  );
  return lastFrame && gapCount > 0 && !track.repeats
    ? holdFrame(lastFrame, getHoldCount(lastFrame) + gapCount).operations
    : [];
}

/** Adds an empty frame after the one at `timeMs`. Past the end of the track, it starts at `timeMs`. */
export function addFrame(drawing: Drawing, trackLayer: TrackLayer, timeMs: number): LayerEdit {
  const frame = createEmptyFrame(drawing, trackLayer);
  return {
    title: "Add frame",
    operations: [
      ...extendLastFrame(trackLayer, timeMs),
      createInsertion(trackLayer, frame, findChildIndexAt(trackLayer, timeMs) + 1),
    ],
    activeLayerId: frame.id,
  };
}

export function duplicateFrame(
  drawing: Drawing,
  trackLayer: TrackLayer,
  childIndex: number,
): LayerEdit {
  const { name } = createEmptyFrame(drawing, trackLayer);
  const frame = { ...copyLayer(drawing, trackLayer.children[childIndex]), name };
  return {
    title: "Duplicate frame",
    operations: [createInsertion(trackLayer, frame, childIndex + 1)],
    activeLayerId: frame.id,
  };
}

/** The only frame of a track is replaced by an empty one. */
export function deleteFrame(
  drawing: Drawing,
  trackLayer: TrackLayer,
  childIndex: number,
): LayerEdit {
  const { children } = trackLayer;
  const neighbor: Layer | undefined = children[childIndex + 1] ?? children[childIndex - 1];
  const nextFrame = neighbor ?? createEmptyFrame(drawing, trackLayer);
  return {
    title: "Delete frame",
    operations: [
      ...(neighbor ? [] : [createInsertion(trackLayer, nextFrame, 0)]),
      { kind: "removeLayer", layerId: children[childIndex].id },
    ],
    activeLayerId: nextFrame.id,
  };
}

/** `targetIndex` is the index of the frame after the move. */
export function moveFrame(
  trackLayer: TrackLayer,
  childIndex: number,
  targetIndex: number,
): LayerEdit {
  const layerId = trackLayer.children[childIndex].id;
  return {
    title: "Move frame",
    operations: [
      { kind: "moveLayer", layerId, position: { parentId: trackLayer.id, index: targetIndex } },
    ],
    activeLayerId: layerId,
  };
}
