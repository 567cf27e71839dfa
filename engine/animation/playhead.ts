// The active layer always shows at the playhead: moving either one moves the other.
import type { Drawing } from "@/engine/drawing/drawing";
import type { LayerId } from "@/engine/drawing/layer";
import { findLayer, flattenLayers, getLayerPath } from "@/engine/drawing/layer-tree";
import type { Operation } from "@/engine/drawing/operation";

import {
  convertIndexToTimeMs,
  countFramesBefore,
  findChildIndexAt,
  findEnclosingTrack,
  getLayerStartMs,
  getTimelineFps,
} from "./timeline";

export interface Playhead {
  readonly drawing: Drawing;
  readonly activeLayerId: LayerId;
  readonly frameIndex: number;
}

export function getPlayheadTimeMs({
  drawing,
  frameIndex,
}: Omit<Playhead, "activeLayerId">): number {
  return convertIndexToTimeMs(frameIndex, getTimelineFps(drawing));
}

/** Returns the top paint layer of the frame that the track of the active layer shows. */
export function findFrameLayerId(playhead: Playhead): LayerId | null {
  const trackLayer = findEnclosingTrack(playhead.drawing, playhead.activeLayerId);
  const frame = trackLayer?.children[findChildIndexAt(trackLayer, getPlayheadTimeMs(playhead))];
  return frame
    ? (flattenLayers([frame]).findLast(({ kind }) => kind === "paint") ?? frame).id
    : null;
}

function isActiveLayerShown(playhead: Playhead): boolean {
  const path = getLayerPath(playhead.drawing, playhead.activeLayerId);
  const trackLayer = findEnclosingTrack(playhead.drawing, playhead.activeLayerId);
  if (!trackLayer || trackLayer === path.at(-1)) return true;
  return path.includes(
    trackLayer.children[findChildIndexAt(trackLayer, getPlayheadTimeMs(playhead))],
  );
}

/** Keeps `frameIndex`, and changes the active layer if that does not show. */
export function activateShownFrame(playhead: Playhead): Playhead {
  if (isActiveLayerShown(playhead)) return playhead;
  return { ...playhead, activeLayerId: findFrameLayerId(playhead) ?? playhead.activeLayerId };
}

/** Keeps the active layer, and changes `frameIndex` if that layer does not show. */
export function revealActiveLayer(playhead: Playhead): Playhead {
  if (isActiveLayerShown(playhead)) return playhead;
  const { drawing, activeLayerId } = playhead;
  return {
    ...playhead,
    frameIndex: countFramesBefore(getLayerStartMs(drawing, activeLayerId), getTimelineFps(drawing)),
  };
}

/** Returns the layer whose elements `operation` changed, if it is in a track of `drawing`. */
export function findEditedFrameLayerId(drawing: Drawing, operation: Operation): LayerId | null {
  switch (operation.kind) {
    case "batch":
      return operation.operations.length > 0
        ? findEditedFrameLayerId(drawing, operation.operations[0])
        : null;
    case "addElements":
    case "removeElements":
    case "replaceElements": {
      const { layerId } = operation;
      return findLayer(drawing, layerId) && findEnclosingTrack(drawing, layerId) ? layerId : null;
    }
    default:
      return null;
  }
}
