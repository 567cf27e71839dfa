import { formatCount } from "@/engine/format-count";

import type { Drawing } from "./drawing";
import type { DrawingElement } from "./element";
import { findElement, listElements } from "./element-list";
import type { StepLabel } from "./history-step";
import type { LayerId } from "./layer";
import { findLayer, flattenLayersAndMasks, getElementLayer, getLayerPath } from "./layer-tree";
import { findPaintRefusal } from "./paint-target";
import { getTileSetKey } from "./tile-sets";

export interface LayerSelection {
  readonly layerId: LayerId;
  /** At least one, in paint order. */
  readonly elements: readonly DrawingElement[];
}

/** The selected elements of one drawing, with at most one entry for each layer or mask. */
export type Selection = readonly LayerSelection[];

export type CombineMode = "replace" | "add" | "remove" | "toggle";

export const EMPTY_SELECTION: Selection = [];

export function listSelectedElements(selection: Selection): DrawingElement[] {
  return selection.flatMap(({ elements }) => elements);
}

/** Replaces the elements of each layer, and omits the layers that have none left. */
export function mapSelection(
  selection: Selection,
  mapElements: (elements: readonly DrawingElement[], layerId: LayerId) => readonly DrawingElement[],
): Selection {
  return selection
    .map(({ layerId, elements }) => ({ layerId, elements: mapElements(elements, layerId) }))
    .filter(({ elements }) => elements.length > 0);
}

/** Adds the other tiles of each selected tile's bitmap, so that a bitmap is edited as a whole. */
export function completeTileSets(drawing: Drawing, selection: Selection): Selection {
  return mapSelection(selection, (elements, layerId) => {
    if (!elements.some(({ kind }) => kind === "image")) return elements;
    const keys = new Set(elements.map(getTileSetKey));
    const layerElements = listElements(getElementLayer(drawing, layerId).elements);
    return layerElements.filter((element) => keys.has(getTileSetKey(element)));
  });
}

export function combineSelections(
  current: Selection,
  operand: Selection,
  mode: CombineMode,
): Selection {
  if (mode === "replace") return operand;
  const elementsByLayer = new Map(
    current.map(({ layerId, elements }) => [layerId, new Set(elements)]),
  );
  for (const { layerId, elements } of operand) {
    const selectedElements = elementsByLayer.get(layerId) ?? new Set();
    elementsByLayer.set(layerId, selectedElements);
    for (const element of elements) {
      const isRemoved = mode === "remove" || (mode === "toggle" && selectedElements.has(element));
      if (isRemoved) selectedElements.delete(element);
      else selectedElements.add(element);
    }
  }
  return [...elementsByLayer]
    .filter(([, elements]) => elements.size > 0)
    .map(([layerId, elements]) => ({
      layerId,
      elements: [...elements].sort((first, second) => first.id - second.id),
    }));
}

/** Returns the elements of `drawing` that have the selected ids and can still be edited. */
export function refreshSelection(drawing: Drawing, selection: Selection): Selection {
  return mapSelection(selection, (elements, layerId) => {
    if (!findLayer(drawing, layerId) || findPaintRefusal(drawing, layerId)) return [];
    const list = getElementLayer(drawing, layerId).elements;
    return elements.map(({ id }) => findElement(list, id)).filter((element) => element !== null);
  });
}

/** Returns `selection` with its layers in paint order. */
export function sortSelection(drawing: Drawing, selection: Selection): Selection {
  return flattenLayersAndMasks(drawing.layers).flatMap(({ id }) =>
    selection.filter(({ layerId }) => layerId === id),
  );
}

/** Returns user-facing text, such as "42 strokes". */
export function describeElements(elements: readonly DrawingElement[]): string {
  const noun = elements.every(({ kind }) => kind === elements[0].kind)
    ? elements[0]?.kind
    : undefined;
  const count = new Set(elements.map(getTileSetKey)).size;
  return formatCount(count, noun ?? "item");
}

/** `verb` is user-facing text, such as "Recolor". */
export function createSelectionLabel(
  drawing: Drawing,
  selection: Selection,
  category: StepLabel["category"],
  verb: string,
): StepLabel {
  const layerNames = selection.map(({ layerId }) => getLayerPath(drawing, layerId).at(-1)?.name);
  return {
    category,
    title: `${verb} ${describeElements(listSelectedElements(selection))}`,
    detail: layerNames.length > 2 ? `${layerNames.length} layers` : layerNames.join(", "),
  };
}
