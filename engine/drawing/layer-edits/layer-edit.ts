import type { Drawing } from "@/engine/drawing/drawing";
import type { Layer, LayerId } from "@/engine/drawing/layer";
import { flattenLayers, getChildLayers, getLayerPosition } from "@/engine/drawing/layer-tree";
import type { LayerChanges, LayerPosition, Operation } from "@/engine/drawing/operation";

/** One history step on the layer tree. */
export interface LayerEdit {
  /** User-facing text for the History panel. */
  readonly title: string;
  readonly operations: readonly Operation[];
  /** The layer or mask to activate afterwards. */
  readonly activeLayerId?: LayerId;
}

export interface LayerLocation extends LayerPosition {
  readonly layer: Layer;
  /** Bottom first, `layer` included. */
  readonly siblings: readonly Layer[];
}

/** A mask resolves to its owner. */
export function locateLayer(drawing: Drawing, layerId: LayerId): LayerLocation {
  const position = getLayerPosition(drawing, layerId);
  const siblings = getChildLayers(drawing, position.parentId);
  return { ...position, siblings, layer: siblings[position.index] };
}

/** Returns the run of clipped siblings directly above the layer, bottom first. */
export function getClippedLayersAbove({ siblings, index }: LayerLocation): Layer[] {
  const layersAbove = siblings.slice(index + 1);
  const endIndex = layersAbove.findIndex((layer) => !layer.clipped);
  return endIndex < 0 ? layersAbove : layersAbove.slice(0, endIndex);
}

/** Returns the index of the sibling that the layer is clipped to, or its own if it is not clipped. */
export function findClippingBaseIndex({ siblings, index }: LayerLocation): number {
  let baseIndex = index;
  while (baseIndex > 0 && siblings[baseIndex].clipped) baseIndex--;
  return baseIndex;
}

/** Returns `prefix` with the lowest number that no layer name has yet. */
export function createLayerName(drawing: Drawing, prefix: string, minNumber: number = 1): string {
  const names = new Set(flattenLayers(drawing.layers).map((layer) => layer.name));
  let number = minNumber;
  while (names.has(`${prefix} ${number}`)) number++;
  return `${prefix} ${number}`;
}

export function updateLayer(layerId: LayerId, changes: LayerChanges, title: string): LayerEdit {
  return { title, operations: [{ kind: "updateLayer", layerId, changes }] };
}
