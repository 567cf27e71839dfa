import { dequal as isDeepEqual } from "dequal/lite";

import type { ContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import {
  createPaintLayer,
  type GroupLayer,
  isTrackLayer,
  type Layer,
  type LayerId,
  type TrackLayer,
} from "@/engine/drawing/layer";
import type { TrackAppearance, TrackValues } from "@/engine/drawing/track";
import { fitCenteredBounds } from "@/engine/geometry/fit-bounds";
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
} from "@/engine/geometry/matrix";
import type { Point, Size } from "@/engine/geometry/point";

import { evaluateKeyframes, NEUTRAL_VALUES } from "./keyframes";
import { findChildIndexAt, isAnimated, isClipActive } from "./timeline";

/** The encoded image that each video track shows at one time. */
export type VideoFrames = ReadonlyMap<LayerId, ContentBlob>;

export const NO_VIDEO_FRAMES: VideoFrames = new Map();

export function createAppearance(
  { x, y, scale, rotation, blur, tint }: TrackValues,
  anchor: Point,
): TrackAppearance {
  const matrix = composeMatrices(
    createTranslation(-anchor.x, -anchor.y),
    createScaling(scale),
    createRotation(rotation),
    createTranslation(anchor.x + x, anchor.y + y),
  );
  return { matrix, blurSigmaPx: blur, tint };
}

function createVideoLayers(
  { id, name, track: { clip } }: TrackLayer,
  canvasSize: Size,
  timeMs: number,
  videoFrames: VideoFrames,
): Layer[] {
  const video = clip?.source.video;
  if (!video || !isClipActive(clip, timeMs)) return [];
  const element: ImageElement = {
    kind: "image",
    id: 1,
    image: videoFrames.get(id) ?? video.poster,
    opacity: 1,
    localBounds: fitCenteredBounds(video, canvasSize),
    modifiers: [],
    preservesAlpha: false,
  };
  // No stored layer has a negative id.
  return [createPaintLayer({ id: -id, name, locked: true, elements: [[element]] })];
}

function evaluateTrack(
  layer: TrackLayer,
  canvasSize: Size,
  timeMs: number,
  videoFrames: VideoFrames,
): GroupLayer {
  const { track, ...group } = layer;
  const values = evaluateKeyframes(track.keyframes, timeMs);
  const isNeutral = isDeepEqual({ ...values, opacity: 1 }, NEUTRAL_VALUES);
  const childIndex = findChildIndexAt(layer, timeMs);
  return {
    ...group,
    opacity: group.opacity * values.opacity,
    passThrough: group.passThrough && track.keyframes.length === 0,
    appearance: isNeutral ? undefined : createAppearance(values, track.anchor),
    children: [
      ...createVideoLayers(layer, canvasSize, timeMs, videoFrames),
      ...group.children.slice(childIndex, childIndex + 1),
    ],
  };
}

/**
 * Returns the still drawing that shows at `timeMs`, in which each track is a plain group that holds
 * one frame. The canvas, playback and every export render its result. A still drawing is returned as is.
 */
export function evaluateDrawing(
  drawing: Drawing,
  timeMs: number,
  videoFrames: VideoFrames = NO_VIDEO_FRAMES,
): Drawing {
  function evaluateLayer(layer: Layer): Layer {
    if (isTrackLayer(layer)) return evaluateTrack(layer, drawing, timeMs, videoFrames);
    return layer.kind === "group" && isAnimated({ layers: layer.children })
      ? { ...layer, children: layer.children.map(evaluateLayer) }
      : layer;
  }

  return isAnimated(drawing) ? { ...drawing, layers: drawing.layers.map(evaluateLayer) } : drawing;
}
