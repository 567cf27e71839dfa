import type { Drawing } from "@/engine/drawing/drawing";
import type { Layer } from "@/engine/drawing/layer";
import { memoizeByIdentity } from "@/engine/memoize";

import { evaluateDrawing } from "./evaluate-drawing";
import { listVideoPositions } from "./media-decoder";

let nextObjectId = 0;
const getObjectId = memoizeByIdentity((_value: object) => nextObjectId++);

/** Replaces the content of `layer` by its identity, and clears the fields that change no pixel. */
function describeLayer(layer: Layer): object {
  if (!layer.visible) return { clipped: layer.clipped };
  // A negative id marks the layer of a video, whose position is a separate part of the key.
  if (layer.id < 0) return { id: layer.id };
  return {
    ...layer,
    id: undefined,
    name: undefined,
    locked: undefined,
    alphaLocked: undefined,
    holdCount: undefined,
    mask: layer.mask && getObjectId(layer.mask),
    elements: layer.kind === "paint" ? layer.elements.map(getObjectId) : undefined,
    children: layer.kind === "group" ? layer.children.map(describeLayer) : undefined,
  };
}

/** Equal keys mean equal pictures, also at different times and in different versions of a drawing. */
export function computeFrameKey(drawing: Drawing, timeMs: number): string {
  const { layers, model: _model, ...settings } = evaluateDrawing(drawing, timeMs);
  const videoPositions = listVideoPositions(drawing, timeMs).map((position) => ({
    ...position,
    source: getObjectId(position.source),
  }));
  return JSON.stringify([settings, layers.map(describeLayer), videoPositions]);
}
