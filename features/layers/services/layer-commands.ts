import { applyOperation } from "@/engine/drawing/apply-operation";
import type { StepLabel } from "@/engine/drawing/history-step";
import { createAdjustmentLayer, createFilterLayer, type Layer } from "@/engine/drawing/layer";
import { addPaintLayer, insertLayerAbove } from "@/engine/drawing/layer-edits/content-edits";
import { type LayerEdit, locateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import type { EffectParams } from "@/engine/drawing/layer-effect";
import { getNextLayerId } from "@/engine/drawing/layer-tree";
import type { DocumentState, Editor } from "@/engine/tools/editor";

import { EFFECT_DESCRIPTIONS } from "./layer-labels";

/** Returns the active layer, or the owner of the active mask. */
export function selectActiveLayer({ drawing, activeLayerId }: DocumentState): Layer {
  return locateLayer(drawing, activeLayerId).layer;
}

function getEditedLayerName(editor: Editor, { operations }: LayerEdit): string {
  const operation = operations[operations.length - 1];
  if (operation.kind === "insertLayer") return operation.layer.name;
  return "layerId" in operation
    ? locateLayer(editor.getDrawing(), operation.layerId).layer.name
    : "Background";
}

export function commitLayerEdit(
  editor: Editor,
  edit: LayerEdit,
  category: StepLabel["category"] = "layer",
): void {
  const { title, operations, activeLayerId } = edit;
  editor.commitOperation(
    { kind: "batch", operations },
    { category, title, detail: getEditedLayerName(editor, edit) },
  );
  if (activeLayerId !== undefined) editor.setActiveLayer(activeLayerId);
}

export function previewLayerEdit(editor: Editor, { operations }: LayerEdit): void {
  editor.setPreviewDrawing(
    applyOperation(editor.getDrawing(), { kind: "batch", operations }).drawing,
  );
}

export function addLayerAboveActive(editor: Editor): void {
  commitLayerEdit(editor, addPaintLayer(editor.getDrawing(), editor.getActiveLayerId()));
}

export function addEffectAboveActive(editor: Editor, params: EffectParams): void {
  const drawing = editor.getDrawing();
  const fields = { id: getNextLayerId(drawing), name: EFFECT_DESCRIPTIONS[params.kind].label };
  const isFilter = params.kind === "blur" || params.kind === "sharpen" || params.kind === "noise";
  const layer = isFilter
    ? createFilterLayer({ ...fields, params })
    : createAdjustmentLayer({ ...fields, params });
  commitLayerEdit(editor, insertLayerAbove(drawing, editor.getActiveLayerId(), layer));
}
