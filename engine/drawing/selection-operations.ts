import type { Drawing } from "./drawing";
import { getElementIds } from "./element-list";
import { getNextElementId } from "./layer-tree";
import type { Operation } from "./operation";
import { mapSelection, type Selection } from "./selection";

export function createAddOperation(selection: Selection): Operation {
  return {
    kind: "batch",
    operations: selection.map((entry) => ({ kind: "addElements", ...entry })),
  };
}

export function createReplaceOperation(selection: Selection): Operation {
  return {
    kind: "batch",
    operations: selection.map((entry) => ({ kind: "replaceElements", ...entry })),
  };
}

export function createRemoveOperation(selection: Selection): Operation {
  return {
    kind: "batch",
    operations: selection.map(({ layerId, elements }) => ({
      kind: "removeElements",
      layerId,
      elementIds: getElementIds(elements),
    })),
  };
}

/** Returns copies of the elements that paint above all those of `drawing`, in the same order. */
export function assignNewIds(drawing: Drawing, selection: Selection): Selection {
  let nextId = getNextElementId(drawing);
  return mapSelection(selection, (elements) =>
    elements.map((element) => ({ ...element, id: nextId++ })),
  );
}
