import { combineSelections, describeElements, EMPTY_SELECTION } from "@/engine/drawing/selection";
import { selectAll, selectSimilar, type SimilarityTrait } from "@/engine/drawing/selection-queries";
import {
  copySelection,
  deleteSelection,
  duplicateSelection,
  pasteClipboard,
} from "@/engine/tools/selection/selection-commands";
import { startTransformSession } from "@/engine/tools/transform/transform-session";
import {
  getClipboardStore,
  getSelectionModel,
  getTransformStore,
} from "@/features/selection/store/selection-store";
import type { EditorAction, EditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";

import { revealHandles } from "./reveal-handles";

function showNotice({ services }: EditorScope, title: string): void {
  getNoticeStore(services).getState().showNotice({ title });
}

export function commitTransform(scope: EditorScope): void {
  getTransformStore(scope).getState().session?.commit();
}

export function clearSelection(scope: EditorScope): void {
  getSelectionModel(scope).setSelection(EMPTY_SELECTION);
}

function selectAllElements(scope: EditorScope): void {
  const model = getSelectionModel(scope);
  if (model.store.getState().layerScope === "active" && !scope.editor.requestPaintTarget()) return;
  model.setSelection(selectAll(model.listSelectableLayers()));
  if (model.getSelection().length === 0) showNotice(scope, "Nothing here to select yet");
}

function selectSimilarElements(scope: EditorScope, trait: SimilarityTrait): void {
  const model = getSelectionModel(scope);
  const selection = model.getSelection();
  const similar = selectSimilar(model.listSelectableLayers(), selection, trait);
  model.setSelection(combineSelections(selection, similar, "add"));
}

function copyToClipboard(scope: EditorScope): void {
  const content = copySelection(getSelectionModel(scope));
  if (!content) return;
  getClipboardStore(scope.services).setState({ content });
  showNotice(scope, `Copied ${describeElements(content.elements)}`);
}

function cutToClipboard(scope: EditorScope): void {
  const model = getSelectionModel(scope);
  const content = copySelection(model);
  if (!content) return;
  getClipboardStore(scope.services).setState({ content });
  deleteSelection(model, "Cut");
}

function pasteFromClipboard(scope: EditorScope): void {
  const { content } = getClipboardStore(scope.services).getState();
  if (content) void pasteClipboard(getSelectionModel(scope), content);
}

/** With nothing selected, transforms everything that can be selected. */
function startTransform(scope: EditorScope): void {
  const model = getSelectionModel(scope);
  if (model.getSelection().length === 0) selectAllElements(scope);
  if (model.getSelection().length === 0) return;
  const store = getTransformStore(scope);
  const endTransform = (): void => store.setState({ session: null });
  scope.uiStore.getState().closePanel();
  const session = startTransformSession(scope.editor, model.getSelection(), endTransform);
  store.setState({ session });
  revealHandles(session);
}

export const SELECTION_COMMANDS = {
  transform: { label: "Transform", icon: "material:vector-square", run: startTransform },
  selectAll: { label: "Select All", icon: "material:select-all", run: selectAllElements },
  selectSameColor: {
    label: "Same Color",
    icon: "color-palette-outline",
    run: (scope) => selectSimilarElements(scope, "color"),
  },
  selectSameBrush: {
    label: "Same Brush",
    icon: "brush-outline",
    run: (scope) => selectSimilarElements(scope, "brush"),
  },
  deselect: { label: "Deselect", icon: "material:select-off", run: clearSelection },
  cut: { label: "Cut", icon: "cut-outline", run: cutToClipboard },
  copy: { label: "Copy", icon: "documents-outline", run: copyToClipboard },
  paste: { label: "Paste", icon: "clipboard-outline", run: pasteFromClipboard },
  duplicate: {
    label: "Duplicate",
    icon: "copy-outline",
    run: (scope) => duplicateSelection(getSelectionModel(scope)),
  },
  delete: {
    label: "Delete",
    icon: "trash-outline",
    run: (scope) => deleteSelection(getSelectionModel(scope)),
  },
} satisfies Record<string, Pick<EditorAction, "label" | "icon" | "run">>;

export type SelectionCommandId = keyof typeof SELECTION_COMMANDS;
