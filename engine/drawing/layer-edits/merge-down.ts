import type { Drawing } from "@/engine/drawing/drawing";
import { listElements } from "@/engine/drawing/element-list";
import type { Layer, LayerId, PaintLayer } from "@/engine/drawing/layer";
import { getNextElementId } from "@/engine/drawing/layer-tree";

import { getClippedLayersAbove, type LayerEdit, locateLayer } from "./layer-edit";

function hasNeutralSettings(layer: Layer): boolean {
  return layer.blendMode === "normal" && layer.opacity === 1 && layer.mask === null;
}

function preservesPicture(
  upper: PaintLayer,
  lower: PaintLayer,
  hasClippedLayersAbove: boolean,
): boolean {
  // An element painted under alpha lock would spread over the content of the lower layer.
  const isUpperPlain =
    hasNeutralSettings(upper) &&
    !listElements(upper.elements).some((element) => element.preservesAlpha);
  if (!isUpperPlain || upper.visible !== lower.visible) return false;
  // The settings of a clipping base already apply to the layers clipped to it.
  if (upper.clipped) return !lower.clipped || hasNeutralSettings(lower);
  return !lower.clipped && hasNeutralSettings(lower) && !hasClippedLayersAbove;
}

/**
 * Moves the elements of the layer into the one below it, where they stay editable. Returns null if
 * the result would look different.
 */
export function mergeDown(drawing: Drawing, layerId: LayerId): LayerEdit | null {
  const location = locateLayer(drawing, layerId);
  const upper = location.layer;
  const lower: Layer | undefined = location.siblings[location.index - 1];
  if (upper.kind !== "paint" || lower?.kind !== "paint") return null;
  // The bottom layer has nothing to be clipped to, so it is a base whatever its setting.
  const isLowerClipped = lower.clipped && location.index > 1;
  if (
    !preservesPicture(
      upper,
      { ...lower, clipped: isLowerClipped },
      getClippedLayersAbove(location).length > 0,
    )
  )
    return null;

  const firstId = getNextElementId(drawing);
  const preservesAlpha = upper.clipped && !isLowerClipped;
  const elements = listElements(upper.elements).map((element, index) => ({
    ...element,
    id: firstId + index,
    preservesAlpha,
  }));
  return {
    title: "Merge down",
    operations: [
      { kind: "removeLayer", layerId },
      { kind: "addElements", layerId: lower.id, elements },
    ],
    activeLayerId: lower.id,
  };
}
