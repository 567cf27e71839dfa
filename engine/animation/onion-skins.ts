import type { Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { createGroupLayer, type Layer, type TrackLayer } from "@/engine/drawing/layer";
import { locateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { replaceChildLayers } from "@/engine/drawing/layer-tree";

import { createAppearance } from "./evaluate-drawing";
import { evaluateKeyframes } from "./keyframes";
import { findChildIndexAt, getFrameStartMs } from "./timeline";

export const MAX_ONION_SKIN_COUNT = 5;

const EARLIER_TINT: Color = [0.93, 0.2, 0.16, 0.8];
const LATER_TINT: Color = [0, 0.68, 0.62, 0.8];
/** Each skin has this fraction of the opacity of the next nearer one. */
const OPACITY_FALLOFF = 0.65;

export interface OnionSkinSettings {
  readonly beforeCount: number;
  readonly afterCount: number;
  /** The opacity of the nearest skins, from 0 to 1. */
  readonly opacity: number;
}

function createSkins(trackLayer: TrackLayer, timeMs: number, settings: OnionSkinSettings): Layer[] {
  const { keyframes, anchor } = trackLayer.track;
  const currentIndex = findChildIndexAt(trackLayer, timeMs);

  return trackLayer.children.flatMap((frame, childIndex) => {
    const offset = childIndex - currentIndex;
    if (offset === 0 || offset < -settings.beforeCount || offset > settings.afterCount) return [];
    const values = evaluateKeyframes(keyframes, getFrameStartMs(trackLayer, childIndex));
    return createGroupLayer({
      id: -frame.id,
      name: frame.name,
      clipped: trackLayer.clipped,
      passThrough: false,
      opacity: settings.opacity * OPACITY_FALLOFF ** (Math.abs(offset) - 1),
      appearance: createAppearance(
        { ...values, blur: 0, tint: offset < 0 ? EARLIER_TINT : LATER_TINT },
        anchor,
      ),
      children: [frame],
    });
  });
}

/** Adds the neighbors of the frame of `trackLayer` at `timeMs` beneath that track. */
export function addOnionSkins(
  evaluatedDrawing: Drawing,
  trackLayer: TrackLayer,
  timeMs: number,
  settings: OnionSkinSettings,
): Drawing {
  if (!trackLayer.visible) return evaluatedDrawing;
  const { parentId, siblings, index } = locateLayer(evaluatedDrawing, trackLayer.id);
  return replaceChildLayers(evaluatedDrawing, parentId, [
    ...siblings.slice(0, index),
    ...createSkins(trackLayer, timeMs, settings),
    ...siblings.slice(index),
  ]);
}
