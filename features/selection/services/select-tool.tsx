import { type ReactElement, useEffect } from "react";

import { listElements } from "@/engine/drawing/element-list";
import type { ElementLayer } from "@/engine/drawing/layer";
import { createSelectTool } from "@/engine/tools/selection/select-tool";
import { createTransformTool } from "@/engine/tools/transform/transform-tool";
import { SelectionControls } from "@/features/selection/components/selection-controls";
import { SelectionOverlay } from "@/features/selection/components/selection-overlay";
import { TransformControls } from "@/features/selection/components/transform-controls";
import { TransformOverlay } from "@/features/selection/components/transform-overlay";
import {
  getSelectionModel,
  getTransformStore,
  useTransformSession,
} from "@/features/selection/store/selection-store";
import {
  type EditorAction,
  type EditorScope,
  type ToolDefinition,
  useEditorScope,
} from "@/store/editor-store";

import { clearSelection, commitTransform, SELECTION_COMMANDS } from "./selection-actions";

function Overlay(): ReactElement {
  const session = useTransformSession();
  return session ? <TransformOverlay session={session} /> : <SelectionOverlay />;
}

function ModeControls(): ReactElement {
  const scope = useEditorScope();
  const session = useTransformSession();

  // A shortcut can switch to another tool at any time, which keeps a transform in progress.
  useEffect(
    () =>
      scope.uiStore.subscribe(({ tool }, previous) => {
        if (tool === previous.tool) return;
        commitTransform(scope);
        clearSelection(scope);
      }),
    [scope],
  );

  return session ? <TransformControls session={session} /> : <SelectionControls />;
}

export const SELECT_TOOL: ToolDefinition = {
  label: "Select",
  icon: "material:lasso",
  createTool(scope) {
    const { session } = getTransformStore(scope).getState();
    return session ? createTransformTool(session) : createSelectTool(getSelectionModel(scope));
  },
  Overlay,
  ModeControls,
};

/** Each action first commits any transform, and opens the Select tool if it leaves a selection. */
export const SELECTION_ACTIONS = Object.entries(SELECTION_COMMANDS).map(
  ([id, command]): EditorAction => ({
    ...command,
    id,
    section: "Editing",
    run(scope) {
      commitTransform(scope);
      command.run(scope);
      const hasSelection = getSelectionModel(scope).getSelection().length > 0;
      if (hasSelection) scope.uiStore.getState().selectTool(SELECT_TOOL);
    },
  }),
);

/** Selects everything on `layer` and shows the transform handles. */
export function transformLayer(scope: EditorScope, layer: ElementLayer): void {
  const elements = listElements(layer.elements);
  if (elements.length === 0) return;
  commitTransform(scope);
  getSelectionModel(scope).setSelection([{ layerId: layer.id, elements }]);
  SELECTION_COMMANDS.transform.run(scope);
  scope.uiStore.getState().selectTool(SELECT_TOOL);
}
