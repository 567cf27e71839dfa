import type { Drawing } from "@/engine/drawing/drawing";
import {
  createGroupLayer,
  createPaintLayer,
  type Layer,
  type LayerId,
  type TrackLayer,
} from "@/engine/drawing/layer";
import {
  createLayerName,
  type LayerEdit,
  locateLayer,
  updateLayer,
} from "@/engine/drawing/layer-edits/layer-edit";
import { moveLayer } from "@/engine/drawing/layer-edits/structure-edits";
import { flattenLayers, getNextLayerId } from "@/engine/drawing/layer-tree";
import { getElementListBounds } from "@/engine/drawing/spatial-index";
import type { Keyframe, MediaClip, MediaSource, Track } from "@/engine/drawing/track";
import {
  createSizeBounds,
  EMPTY_BOUNDS,
  getBoundsCenter,
  isEmptyBounds,
  uniteBounds,
} from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";

import { getTimelineFps, listTracks } from "./timeline";

function createTrackLayer(
  drawing: Drawing,
  name: string,
  clip: MediaClip | null = null,
): TrackLayer {
  const anchor = getBoundsCenter(createSizeBounds(drawing));
  return {
    ...createGroupLayer({ id: getNextLayerId(drawing), name }),
    track: { fps: getTimelineFps(drawing), repeats: false, anchor, keyframes: [], clip },
  };
}

function insertRootLayer(layer: Layer, index: number, title: string): LayerEdit {
  return {
    title,
    operations: [{ kind: "insertLayer", layer, position: { parentId: null, index } }],
  };
}

/** Adds a track with one empty frame above all layers. */
export function addTrack(drawing: Drawing): LayerEdit {
  const trackLayer = createTrackLayer(drawing, createLayerName(drawing, "Track"));
  const frame = createPaintLayer({ id: trackLayer.id + 1, name: "Frame 1" });
  return {
    ...insertRootLayer({ ...trackLayer, children: [frame] }, drawing.layers.length, "Add track"),
    activeLayerId: frame.id,
  };
}

/** Makes the layer the first frame of a new track. */
export function convertLayerToTrack(drawing: Drawing, layerId: LayerId): LayerEdit {
  const { layer, parentId, index } = locateLayer(drawing, layerId);
  const trackLayer = {
    ...createTrackLayer(drawing, createLayerName(drawing, "Track")),
    clipped: layer.clipped,
  };
  return {
    title: "Animate layer",
    operations: [
      { kind: "insertLayer", layer: trackLayer, position: { parentId, index } },
      { kind: "moveLayer", layerId: layer.id, position: { parentId: trackLayer.id, index: 0 } },
    ],
  };
}

/** The track goes beneath the other tracks, so that their frames draw over a video. */
export function addMediaTrack(
  drawing: Drawing,
  name: string,
  source: MediaSource,
  offsetMs: number,
): LayerEdit {
  const clip = { source, offsetMs, trimStartMs: 0, trimEndMs: source.durationMs, volume: 1 };
  const lowestTrackIndex = drawing.layers.findIndex((layer) => layer === listTracks(drawing)[0]);
  return insertRootLayer(
    createTrackLayer(drawing, name, clip),
    Math.max(0, lowestTrackIndex),
    source.video ? "Add video" : "Add sound",
  );
}

/** Moves the track past the next one above (1) or below (-1). Returns null if there is none. */
export function moveTrack(
  drawing: Drawing,
  trackLayer: TrackLayer,
  direction: 1 | -1,
): LayerEdit | null {
  const tracks = listTracks(drawing);
  const neighbor: TrackLayer | undefined = tracks[tracks.indexOf(trackLayer) + direction];
  if (!neighbor) return null;
  const { parentId, index } = locateLayer(drawing, neighbor.id);
  const edit = moveLayer(drawing, trackLayer.id, {
    parentId,
    index: direction > 0 ? index + 1 : index,
  });
  return edit && { title: "Move track", operations: edit.operations };
}

export function updateTrack(
  { id, track }: TrackLayer,
  changes: Partial<Track>,
  title: string,
): LayerEdit {
  return updateLayer(id, { track: { ...track, ...changes } }, title);
}

/** The anchor follows the center of the artwork until a scale or rotation keyframe depends on it. */
function chooseAnchor({ children, track }: TrackLayer): Point {
  if (track.keyframes.some(({ property }) => property === "scale" || property === "rotation"))
    return track.anchor;
  const bounds = flattenLayers(children)
    .filter((layer) => layer.kind === "paint")
    .map((layer) => getElementListBounds(layer.elements))
    .reduce(uniteBounds, EMPTY_BOUNDS);
  return isEmptyBounds(bounds) ? track.anchor : getBoundsCenter(bounds);
}

export function replaceKeyframes(
  trackLayer: TrackLayer,
  keyframes: readonly Keyframe[],
  title: string,
): LayerEdit {
  return updateTrack(trackLayer, { keyframes, anchor: chooseAnchor(trackLayer) }, title);
}
