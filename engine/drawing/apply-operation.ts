import type { Drawing } from "./drawing";
import {
  addElements,
  getElement,
  getElementIds,
  removeElements,
  replaceElements,
} from "./element-list";
import type { Layer, MaskLayer } from "./layer";
import {
  findLayer,
  getChildLayers,
  getElementLayer,
  getLayer,
  getLayerPosition,
  replaceChildLayers,
  replaceLayer,
} from "./layer-tree";
import type { Operation } from "./operation";
import {
  validateCanvasSettings,
  validateDrawing,
  validateElement,
  validateLayerFields,
} from "./validation";

export interface OperationResult {
  readonly drawing: Drawing;
  /** Restores the previous drawing when it is applied to `drawing`. */
  readonly inverse: Operation;
}

/** The operation was written by a newer version of the app. */
export class UnknownOperationError extends Error {
  override name = "UnknownOperationError";
}

type OperationHandlers = {
  readonly [Kind in Operation["kind"]]: (
    drawing: Drawing,
    operation: Extract<Operation, { kind: Kind }>,
  ) => OperationResult;
};

/** Returns the values that `target` has for the keys of `changes`. */
function pickPreviousValues<Changes extends object>(target: object, changes: Changes): Changes {
  const entries = Object.keys(changes).map((key) => [key, Reflect.get(target, key)]);
  return Object.fromEntries(entries);
}

const OPERATION_HANDLERS: OperationHandlers = {
  addElements(drawing, { layerId, elements }) {
    elements.forEach(validateElement);
    const layer = getElementLayer(drawing, layerId);
    return {
      drawing: replaceLayer(drawing, { ...layer, elements: addElements(layer.elements, elements) }),
      inverse: { kind: "removeElements", layerId, elementIds: getElementIds(elements) },
    };
  },

  removeElements(drawing, { layerId, elementIds }) {
    const layer = getElementLayer(drawing, layerId);
    const removedElements = elementIds.map((elementId) => getElement(layer.elements, elementId));
    const elements = removeElements(layer.elements, elementIds);
    return {
      drawing: replaceLayer(drawing, { ...layer, elements }),
      inverse: { kind: "addElements", layerId, elements: removedElements },
    };
  },

  replaceElements(drawing, { layerId, elements: replacements }) {
    replacements.forEach(validateElement);
    const layer = getElementLayer(drawing, layerId);
    const previousElements = replacements.map(({ id }) => getElement(layer.elements, id));
    const elements = replaceElements(layer.elements, replacements);
    return {
      drawing: replaceLayer(drawing, { ...layer, elements }),
      inverse: { kind: "replaceElements", layerId, elements: previousElements },
    };
  },

  insertLayer(drawing, { layer, position: { parentId, index } }) {
    const siblings = getChildLayers(drawing, parentId).slice();
    if (!Number.isInteger(index) || index < 0 || index > siblings.length) {
      throw new RangeError(`position.index ${index} is outside the range 0 to ${siblings.length}`);
    }
    siblings.splice(index, 0, layer);
    const nextDrawing = replaceChildLayers(drawing, parentId, siblings);
    validateDrawing(nextDrawing);
    return { drawing: nextDrawing, inverse: { kind: "removeLayer", layerId: layer.id } };
  },

  removeLayer(drawing, { layerId }) {
    const layer = getLayer(drawing, layerId);
    const position = getLayerPosition(drawing, layerId);
    const siblings = getChildLayers(drawing, position.parentId).filter(({ id }) => id !== layerId);
    return {
      drawing: replaceChildLayers(drawing, position.parentId, siblings),
      inverse: { kind: "insertLayer", layer, position },
    };
  },

  moveLayer(drawing, { layerId, position }) {
    const layer = getLayer(drawing, layerId);
    const removal = applyOperation(drawing, { kind: "removeLayer", layerId });
    return {
      drawing: applyOperation(removal.drawing, { kind: "insertLayer", layer, position }).drawing,
      inverse: { kind: "moveLayer", layerId, position: getLayerPosition(drawing, layerId) },
    };
  },

  updateLayer(drawing, { layerId, changes }) {
    const layer = findLayer(drawing, layerId);
    if (!layer) throw new RangeError(`layerId ${layerId} does not exist`);
    const updatedLayer = { ...layer, ...changes } as Layer | MaskLayer;
    validateLayerFields(updatedLayer);
    return {
      drawing: replaceLayer(drawing, updatedLayer),
      inverse: { kind: "updateLayer", layerId, changes: pickPreviousValues(layer, changes) },
    };
  },

  setMask(drawing, { layerId, mask }) {
    const layer = getLayer(drawing, layerId);
    const nextDrawing = replaceLayer(drawing, { ...layer, mask });
    validateDrawing(nextDrawing);
    return { drawing: nextDrawing, inverse: { kind: "setMask", layerId, mask: layer.mask } };
  },

  updateDrawing(drawing, { changes }) {
    const nextDrawing = { ...drawing, ...changes };
    validateCanvasSettings(nextDrawing);
    return {
      drawing: nextDrawing,
      inverse: { kind: "updateDrawing", changes: pickPreviousValues(drawing, changes) },
    };
  },

  replaceDrawing(drawing, { drawing: nextDrawing }) {
    validateDrawing(nextDrawing);
    return { drawing: nextDrawing, inverse: { kind: "replaceDrawing", drawing } };
  },

  batch(drawing, { operations }) {
    let nextDrawing = drawing;
    const inverses: Operation[] = [];
    for (const operation of operations) {
      const result = applyOperation(nextDrawing, operation);
      nextDrawing = result.drawing;
      inverses.push(result.inverse);
    }
    return { drawing: nextDrawing, inverse: { kind: "batch", operations: inverses.reverse() } };
  },
};

const pendingPreviews = new WeakMap<Operation, { drawing: Drawing; result: OperationResult }>();

/** The only way in which a drawing changes. Throws a RangeError if `operation` is invalid for it. */
export function applyOperation(drawing: Drawing, operation: Operation): OperationResult {
  const preview = pendingPreviews.get(operation);
  pendingPreviews.delete(operation);
  if (preview?.drawing === drawing) return preview.result;
  if (!Object.hasOwn(OPERATION_HANDLERS, operation.kind)) {
    throw new UnknownOperationError(`operation.kind "${operation.kind}" is unknown`);
  }
  // TypeScript cannot correlate the handler with the operation that selected it.
  return OPERATION_HANDLERS[operation.kind](drawing, operation as never);
}

/**
 * Returns `drawing` as it would be after `operation`. Committing `operation` then gives that same
 * object, so nothing that was derived from the preview is computed again.
 */
export function previewOperation(drawing: Drawing, operation: Operation): Drawing {
  const result = applyOperation(drawing, operation);
  pendingPreviews.set(operation, { drawing, result });
  return result.drawing;
}
