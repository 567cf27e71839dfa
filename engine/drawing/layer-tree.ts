import type { Drawing } from "./drawing";
import type { ElementId } from "./element";
import {
  type ElementLayer,
  type GroupLayer,
  isElementLayer,
  type Layer,
  type LayerId,
  type MaskLayer,
} from "./layer";
import type { LayerPosition } from "./operation";

/** Returns the layers from the root down to the one that has `layerId` or owns the mask that has it. */
function findLayerPath(layers: readonly Layer[], layerId: LayerId): Layer[] | null {
  for (const layer of layers) {
    if (layer.id === layerId || layer.mask?.id === layerId) return [layer];
    const childPath = layer.kind === "group" ? findLayerPath(layer.children, layerId) : null;
    if (childPath) return [layer, ...childPath];
  }
  return null;
}

/** Returns the enclosing groups, outermost first, and then the layer. A mask resolves to its owner. */
export function getLayerPath(drawing: Drawing, layerId: LayerId): Layer[] {
  const path = findLayerPath(drawing.layers, layerId);
  if (!path) throw new RangeError(`layerId ${layerId} does not exist`);
  return path;
}

export function findLayer(drawing: Drawing, layerId: LayerId): Layer | MaskLayer | null {
  const layer = findLayerPath(drawing.layers, layerId)?.at(-1);
  if (!layer) return null;
  return layer.id === layerId ? layer : layer.mask;
}

/** Throws a RangeError unless `layerId` identifies a layer other than a mask. */
export function getLayer(drawing: Drawing, layerId: LayerId): Layer {
  const layer = findLayer(drawing, layerId);
  if (!layer || layer.kind === "mask") {
    throw new RangeError(`layerId ${layerId} does not exist or identifies a mask`);
  }
  return layer;
}

/** Throws a RangeError unless `layerId` identifies a group. */
export function getGroupLayer(drawing: Drawing, layerId: LayerId): GroupLayer {
  const layer = getLayer(drawing, layerId);
  if (layer.kind !== "group") throw new RangeError(`layerId ${layerId} does not identify a group`);
  return layer;
}

/** Throws a RangeError unless `layerId` identifies a paint layer or a mask. */
export function getElementLayer(drawing: Drawing, layerId: LayerId): ElementLayer {
  const layer = findLayer(drawing, layerId);
  if (!layer || !isElementLayer(layer)) {
    throw new RangeError(`layerId ${layerId} identifies neither a paint layer nor a mask`);
  }
  return layer;
}

/** A mask has the position of its owner. */
export function getLayerPosition(drawing: Drawing, layerId: LayerId): LayerPosition {
  const path = getLayerPath(drawing, layerId);
  const parentId = path.at(-2)?.id ?? null;
  return { parentId, index: getChildLayers(drawing, parentId).indexOf(path[path.length - 1]) };
}

/** Returns the children of a group, or the root layers if `parentId` is null. */
export function getChildLayers(drawing: Drawing, parentId: LayerId | null): readonly Layer[] {
  return parentId === null ? drawing.layers : getGroupLayer(drawing, parentId).children;
}

/** Returns `layers` and their descendants bottom first, each group after its children. */
export function flattenLayers(layers: readonly Layer[]): Layer[] {
  return layers.flatMap((layer) =>
    layer.kind === "group" ? [...flattenLayers(layer.children), layer] : layer,
  );
}

/** Like `flattenLayers`, with each mask after its owner. */
export function flattenLayersAndMasks(layers: readonly Layer[]): (Layer | MaskLayer)[] {
  return flattenLayers(layers).flatMap((layer) => (layer.mask ? [layer, layer.mask] : layer));
}

/** The result and all greater ids are unused. */
export function getNextLayerId(drawing: Drawing): LayerId {
  const layers = flattenLayersAndMasks(drawing.layers);
  return layers.reduce((maxId, layer) => Math.max(maxId, layer.id), 0) + 1;
}

/** The result and all greater ids are unused, and paint above every existing element of a layer. */
export function getNextElementId(drawing: Drawing): ElementId {
  const lastIds = flattenLayersAndMasks(drawing.layers)
    .filter(isElementLayer)
    .map((layer) => layer.elements.at(-1)?.at(-1)?.id ?? 0);
  return Math.floor(lastIds.reduce((maxId, id) => Math.max(maxId, id), 0)) + 1;
}

/** Replaces the layer or mask that has the id of `replacement`, copying only its ancestors. */
export function replaceLayer(drawing: Drawing, replacement: Layer | MaskLayer): Drawing {
  const { parentId, index } = getLayerPosition(drawing, replacement.id);
  const siblings = getChildLayers(drawing, parentId).slice();
  siblings[index] =
    replacement.kind === "mask" ? { ...siblings[index], mask: replacement } : replacement;
  return replaceChildLayers(drawing, parentId, siblings);
}

export function replaceChildLayers(
  drawing: Drawing,
  parentId: LayerId | null,
  children: readonly Layer[],
): Drawing {
  if (parentId === null) return { ...drawing, layers: children };
  return replaceLayer(drawing, { ...getGroupLayer(drawing, parentId), children });
}

/** Returns `layers` up to the end of `path`, which `topLayer` replaces. */
export function selectLayersUpTo(
  layers: readonly Layer[],
  [outermost, ...innerPath]: readonly Layer[],
  topLayer: Layer,
): Layer[] {
  const top =
    outermost.kind === "group" && innerPath.length > 0
      ? { ...outermost, children: selectLayersUpTo(outermost.children, innerPath, topLayer) }
      : topLayer;
  return [...layers.slice(0, layers.indexOf(outermost)), top];
}
