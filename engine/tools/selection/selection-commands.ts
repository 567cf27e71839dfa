import type { ColorProfile } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import type { LayerId } from "@/engine/drawing/layer";
import { appendModifierToAll } from "@/engine/drawing/modifiers";
import type { Operation } from "@/engine/drawing/operation";
import {
  createSelectionLabel,
  listSelectedElements,
  mapSelection,
  refreshSelection,
  type Selection,
  sortSelection,
} from "@/engine/drawing/selection";
import {
  assignNewIds,
  createAddOperation,
  createRemoveOperation,
} from "@/engine/drawing/selection-operations";
import {
  containsPoint,
  createSizeBounds,
  getBoundsCenter,
  uniteBounds,
} from "@/engine/geometry/bounds";
import { createTranslation } from "@/engine/geometry/matrix";
import { clamp } from "@/engine/geometry/scalar";
import {
  convertCanvasToScreen,
  convertScreenToCanvas,
  getScreenScale,
} from "@/engine/geometry/viewport";
import { mapJob } from "@/engine/jobs/map-job";
import type { ToolHost } from "@/engine/tools/tool";

import { convertElementProfile } from "./convert-element-profile";
import type { SelectionModel } from "./selection-model";

const DUPLICATE_OFFSET_PT = 16;

/** Copied elements. They hold their own brushes and images, so they paste into any drawing. */
export interface ClipboardContent {
  /** At least one, in paint order. */
  readonly elements: readonly DrawingElement[];
  readonly colorProfile: ColorProfile;
}

function translateElements(
  elements: readonly DrawingElement[],
  offsetX: number,
  offsetY: number,
): DrawingElement[] {
  return appendModifierToAll(elements, {
    kind: "transform",
    matrix: createTranslation(offsetX, offsetY),
  });
}

function listElementsInPaintOrder(model: SelectionModel): DrawingElement[] {
  return listSelectedElements(sortSelection(model.editor.getDrawing(), model.getSelection()));
}

/** Adds copies of `source` on top of their layers as one step, and selects them. */
function commitCopies(
  model: SelectionModel,
  source: Selection,
  verb: string,
  precedingOperations: Operation[] = [],
): void {
  const { editor } = model;
  const copies = assignNewIds(editor.getDrawing(), source);
  editor.commitOperation(
    { kind: "batch", operations: [...precedingOperations, createAddOperation(copies)] },
    createSelectionLabel(editor.getDrawing(), copies, "edit", verb),
  );
  model.setSelection(refreshSelection(editor.getDrawing(), copies));
}

/** `verb` is the user-facing name of the step. */
export function deleteSelection(
  { editor, getSelection }: SelectionModel,
  verb: string = "Delete",
): void {
  const selection = getSelection();
  if (selection.length === 0) return;
  editor.commitOperation(
    createRemoveOperation(selection),
    createSelectionLabel(editor.getDrawing(), selection, "erase", verb),
  );
}

export function duplicateSelection(model: SelectionModel): void {
  const offsetPx = DUPLICATE_OFFSET_PT / getScreenScale(model.editor.getLayerViewport());
  const shifted = mapSelection(model.getSelection(), (elements) =>
    translateElements(elements, offsetPx, offsetPx),
  );
  if (shifted.length > 0) commitCopies(model, shifted, "Duplicate");
}

/** `layerOperations` create the layer, if it is new, in the same history step. */
export function moveSelectionToLayer(
  model: SelectionModel,
  layerId: LayerId,
  layerOperations: readonly Operation[] = [],
): void {
  const elements = listElementsInPaintOrder(model);
  if (elements.length === 0) return;
  commitCopies(model, [{ layerId, elements }], "Move", [
    ...layerOperations,
    createRemoveOperation(model.getSelection()),
  ]);
}

export function copySelection(model: SelectionModel): ClipboardContent | null {
  const elements = listElementsInPaintOrder(model);
  return elements.length > 0
    ? { elements, colorProfile: model.editor.getDrawing().colorProfile }
    : null;
}

/** Leaves `elements` in place if their center is visible, and otherwise centers them in the view. */
function moveIntoView(
  host: ToolHost,
  elements: readonly DrawingElement[],
): readonly DrawingElement[] {
  const viewport = host.getLayerViewport();
  const canvasBounds = createSizeBounds(host.getDrawing());
  const screenBounds = createSizeBounds(viewport.screenSize);
  const center = getBoundsCenter(elements.map(getElementBounds).reduce(uniteBounds));
  if (
    containsPoint(canvasBounds, center) &&
    containsPoint(screenBounds, convertCanvasToScreen(viewport, center))
  ) {
    return elements;
  }
  const viewCenter = convertScreenToCanvas(viewport, getBoundsCenter(screenBounds));
  return translateElements(
    elements,
    clamp(viewCenter.x, 0, canvasBounds.maxX) - center.x,
    clamp(viewCenter.y, 0, canvasBounds.maxY) - center.y,
  );
}

/** Pastes onto the active layer and selects the result. */
export async function pasteClipboard(
  model: SelectionModel,
  content: ClipboardContent,
): Promise<void> {
  const { renderContext, scheduler, getDrawing, requestPaintTarget } = model.editor;
  const conversion = mapJob(content.elements, (element) =>
    convertElementProfile(renderContext, element, content.colorProfile, getDrawing().colorProfile),
  );
  const elements = await scheduler.runJob(conversion, { priority: "interactive" });
  const layer = requestPaintTarget();
  if (!layer) return;
  commitCopies(
    model,
    [{ layerId: layer.id, elements: moveIntoView(model.editor, elements) }],
    "Paste",
  );
}
