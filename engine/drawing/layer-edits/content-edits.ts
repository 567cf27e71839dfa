import type { Drawing } from "@/engine/drawing/drawing";
import {
  createElementList,
  type ElementList,
  getElementIds,
  listElements,
} from "@/engine/drawing/element-list";
import {
  createMaskLayer,
  createPaintLayer,
  type Layer,
  type LayerId,
} from "@/engine/drawing/layer";
import { getElementLayer, getNextElementId, getNextLayerId } from "@/engine/drawing/layer-tree";
import type { Operation } from "@/engine/drawing/operation";

import { createLayerName, getClippedLayersAbove, type LayerEdit, locateLayer } from "./layer-edit";

/** Inside a clipping group the new layer is clipped too, so that the layers above keep their base. */
export function insertLayerAbove(drawing: Drawing, layerId: LayerId, newLayer: Layer): LayerEdit {
  const location = locateLayer(drawing, layerId);
  const layer = { ...newLayer, clipped: getClippedLayersAbove(location).length > 0 };
  const position = { parentId: location.parentId, index: location.index + 1 };
  return {
    title: "Add layer",
    operations: [{ kind: "insertLayer", layer, position }],
    activeLayerId: layer.id,
  };
}

function createEmptyLayer(drawing: Drawing): Layer {
  return createPaintLayer({ id: getNextLayerId(drawing), name: createLayerName(drawing, "Layer") });
}

export function addPaintLayer(drawing: Drawing, layerId: LayerId): LayerEdit {
  return insertLayerAbove(drawing, layerId, createEmptyLayer(drawing));
}

/** Returns a deep copy of `source` in which every layer, mask and element has an unused id. */
export function copyLayer(drawing: Drawing, source: Layer): Layer {
  let nextLayerId = getNextLayerId(drawing);
  let nextElementId = getNextElementId(drawing);
  const copyElements = (list: ElementList): ElementList =>
    createElementList(listElements(list).map((element) => ({ ...element, id: nextElementId++ })));

  function copyTree(layer: Layer): Layer {
    const mask = layer.mask && {
      ...layer.mask,
      id: nextLayerId++,
      elements: copyElements(layer.mask.elements),
    };
    const copy = { ...layer, id: nextLayerId++, mask };
    if (copy.kind === "paint") return { ...copy, elements: copyElements(copy.elements) };
    return copy.kind === "group" ? { ...copy, children: copy.children.map(copyTree) } : copy;
  }
  return copyTree(source);
}

/** The copy of a clipping base goes above its clipping group. */
export function duplicateLayer(drawing: Drawing, layerId: LayerId): LayerEdit {
  const location = locateLayer(drawing, layerId);
  const layer = { ...copyLayer(drawing, location.layer), name: `${location.layer.name} copy` };
  const skippedCount = layer.clipped ? 0 : getClippedLayersAbove(location).length;
  const position = { parentId: location.parentId, index: location.index + 1 + skippedCount };
  return {
    title: "Duplicate layer",
    operations: [{ kind: "insertLayer", layer, position }],
    activeLayerId: layer.id,
  };
}

/** Releases the layers that were clipped to it. The only layer of a drawing is replaced by an empty one. */
export function deleteLayer(drawing: Drawing, layerId: LayerId): LayerEdit {
  const location = locateLayer(drawing, layerId);
  const releasedLayers = location.layer.clipped ? [] : getClippedLayersAbove(location);
  const operations = releasedLayers.map(({ id }): Operation => ({
    kind: "updateLayer",
    layerId: id,
    changes: { clipped: false },
  }));
  if (location.parentId === null && location.siblings.length === 1) {
    operations.push({
      kind: "insertLayer",
      layer: createEmptyLayer(drawing),
      position: { parentId: null, index: 0 },
    });
  }
  return { title: "Delete layer", operations: [...operations, { kind: "removeLayer", layerId }] };
}

export function clearLayer(drawing: Drawing, layerId: LayerId): LayerEdit {
  const layer = getElementLayer(drawing, layerId);
  const elementIds = getElementIds(listElements(layer.elements));
  return {
    title: layer.kind === "mask" ? "Clear mask" : "Clear layer",
    operations: [{ kind: "removeElements", layerId, elementIds }],
  };
}

export function addMask(drawing: Drawing, layerId: LayerId): LayerEdit {
  const mask = createMaskLayer({ id: getNextLayerId(drawing) });
  return {
    title: "Add mask",
    operations: [{ kind: "setMask", layerId, mask }],
    activeLayerId: mask.id,
  };
}

export function deleteMask(layerId: LayerId): LayerEdit {
  return { title: "Delete mask", operations: [{ kind: "setMask", layerId, mask: null }] };
}
