import fc from "fast-check";

import type { Drawing } from "@/engine/drawing/drawing";
import { getElementIds, listElements } from "@/engine/drawing/element-list";
import { createGroupLayer, createMaskLayer, isElementLayer } from "@/engine/drawing/layer";
import {
  flattenLayers,
  flattenLayersAndMasks,
  getChildLayers,
  getNextElementId,
  getNextLayerId,
} from "@/engine/drawing/layer-tree";
import { appendModifierToAll } from "@/engine/drawing/modifiers";
import type { LayerPosition, Operation } from "@/engine/drawing/operation";
import { createTranslation } from "@/engine/geometry/matrix";

import { createRectangleFill, createTestLayer } from "./drawing-builders";

/** Returns a valid operation for a `drawing` that has a paint layer. `seed` selects its targets. */
type OperationFactory = (drawing: Drawing, seed: number) => Operation;

function pickItem<Item>(items: readonly Item[], seed: number): Item {
  return items[seed % items.length];
}

function pickLayerId(drawing: Drawing, seed: number) {
  return pickItem(flattenLayers(drawing.layers), seed).id;
}

function pickElements(drawing: Drawing, seed: number) {
  const layer = pickItem(flattenLayersAndMasks(drawing.layers).filter(isElementLayer), seed);
  const elements = listElements(layer.elements).filter(({ id }) => (id + seed) % 3 === 0);
  return { layerId: layer.id, elements };
}

function pickPosition(drawing: Drawing, seed: number): LayerPosition {
  const groups = flattenLayers(drawing.layers).filter((layer) => layer.kind === "group");
  const parentId = pickItem([null, ...groups.map((group) => group.id)], seed);
  return { parentId, index: seed % (getChildLayers(drawing, parentId).length + 1) };
}

const insertPaintLayer: OperationFactory = (drawing, seed) => ({
  kind: "insertLayer",
  layer: createTestLayer(getNextLayerId(drawing)),
  position: pickPosition(drawing, seed),
});

const OPERATION_FACTORIES: Record<string, OperationFactory> = {
  insertPaintLayer,
  addElements(drawing, seed) {
    const firstId = getNextElementId(drawing);
    const length = pickItem([1, 1, 2, 300], seed);
    const elements = Array.from({ length }, (_, index) => createRectangleFill(firstId + index));
    return { kind: "addElements", layerId: pickElements(drawing, seed).layerId, elements };
  },
  removeElements(drawing, seed) {
    const { layerId, elements } = pickElements(drawing, seed);
    return { kind: "removeElements", layerId, elementIds: getElementIds(elements) };
  },
  moveElements(drawing, seed) {
    const { layerId, elements } = pickElements(drawing, seed);
    const modifier = { kind: "transform", matrix: createTranslation(seed / 7, 1) } as const;
    return { kind: "replaceElements", layerId, elements: appendModifierToAll(elements, modifier) };
  },
  insertGroup: (drawing, seed) => ({
    kind: "insertLayer",
    layer: createGroupLayer({ id: getNextLayerId(drawing), name: "Grüppe 🎨" }),
    position: pickPosition(drawing, seed),
  }),
  removeLayer: (drawing, seed) => ({ kind: "removeLayer", layerId: pickLayerId(drawing, seed) }),
  moveLayer: (drawing, seed) => ({
    kind: "moveLayer",
    layerId: pickLayerId(drawing, seed),
    position: { parentId: null, index: 0 },
  }),
  setMask: (drawing, seed) => ({
    kind: "setMask",
    layerId: pickLayerId(drawing, seed),
    mask: createMaskLayer({ id: getNextLayerId(drawing) }),
  }),
  resizeAndFade: (drawing, seed) => ({
    kind: "batch",
    operations: [
      { kind: "updateDrawing", changes: { width: 1 + seed } },
      {
        kind: "updateLayer",
        layerId: pickLayerId(drawing, seed),
        changes: { opacity: 1 / (1 + seed) },
      },
    ],
  }),
};

/** Generates the arguments of `createSeededOperation`, which print readably in a failure. */
export const arbitraryOperationSeed = fc.record({
  factoryName: fc.constantFrom(...Object.keys(OPERATION_FACTORIES)),
  seed: fc.nat(1000),
});

export function createSeededOperation(
  drawing: Drawing,
  { factoryName, seed }: { factoryName: string; seed: number },
): Operation {
  const hasPaintLayer = flattenLayers(drawing.layers).some((layer) => layer.kind === "paint");
  return (hasPaintLayer ? OPERATION_FACTORIES[factoryName] : insertPaintLayer)(drawing, seed);
}
