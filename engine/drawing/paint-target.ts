import type { Drawing } from "./drawing";
import { isElementLayer, type LayerId } from "./layer";
import { findLayer, getLayerPath } from "./layer-tree";

export interface PaintRefusal {
  readonly reason: "hidden" | "locked" | "notPaintable" | "maskDisabled";
  /** The layer that causes the refusal, which may be an enclosing group. */
  readonly layerName: string;
}

/** Returns why the layer or mask `layerId` cannot be painted on, or null if it can. */
export function findPaintRefusal(drawing: Drawing, layerId: LayerId): PaintRefusal | null {
  const path = getLayerPath(drawing, layerId);
  const blockingLayer = path.find((layer) => !layer.visible || layer.locked);
  if (blockingLayer)
    return { reason: blockingLayer.visible ? "locked" : "hidden", layerName: blockingLayer.name };

  const target = findLayer(drawing, layerId);
  const layerName = path[path.length - 1].name;
  if (!target || !isElementLayer(target)) return { reason: "notPaintable", layerName };
  return target.kind === "mask" && !target.enabled ? { reason: "maskDisabled", layerName } : null;
}

/** True if the layer or an enclosing group is locked. */
export function isLayerLocked(drawing: Drawing, layerId: LayerId): boolean {
  return getLayerPath(drawing, layerId).some((layer) => layer.locked);
}
