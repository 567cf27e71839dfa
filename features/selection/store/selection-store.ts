import { createStore, useStore } from "zustand";

import { memoizeByIdentity } from "@/engine/memoize";
import type { ClipboardContent } from "@/engine/tools/selection/selection-commands";
import {
  createSelectionModel,
  type SelectionModel,
  type SelectionState,
} from "@/engine/tools/selection/selection-model";
import type { TransformSession } from "@/engine/tools/transform/transform-session";
import { defineAppStore } from "@/store/define-store";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

export const getSelectionModel = memoizeByIdentity(({ editor }: EditorScope) =>
  createSelectionModel(editor),
);

export function useSelectionModel(): SelectionModel {
  return getSelectionModel(useEditorScope());
}

export function useSelectionState<Value>(selector: (state: SelectionState) => Value): Value {
  return useStore(useSelectionModel().store, selector);
}

/** The session is set while the Select tool shows the transform handles. */
export const getTransformStore = memoizeByIdentity((_scope: EditorScope) =>
  createStore<{ readonly session: TransformSession | null }>(() => ({ session: null })),
);

export function useTransformSession(): TransformSession | null {
  return useStore(getTransformStore(useEditorScope()), (state) => state.session);
}

/** Belongs to the app rather than to one drawing, so that it pastes between drawings. */
export const { getStore: getClipboardStore, useSelector: useClipboard } = defineAppStore(() =>
  createStore<{ readonly content: ClipboardContent | null }>(() => ({ content: null })),
);
