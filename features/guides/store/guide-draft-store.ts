import { createStore, useStore } from "zustand";

import type { Guides } from "@/engine/drawing/workspace";
import { memoizeByIdentity } from "@/engine/memoize";
import type { Editor } from "@/engine/tools/editor";
import { useDocument, useEditor } from "@/store/editor-store";

interface GuideDraftState {
  /** The unsaved guides while they are being edited, and null otherwise. */
  readonly draft: Guides | null;
  readonly heldHandleIndex: number | null;
}

export const getGuideDraftStore = memoizeByIdentity((_editor: Editor) =>
  createStore<GuideDraftState>(() => ({ draft: null, heldHandleIndex: null })),
);

export function getVisibleGuides(editor: Editor): Guides {
  return (
    getGuideDraftStore(editor).getState().draft ?? editor.documentStore.getState().workspace.guides
  );
}

export function useVisibleGuides<Selection>(selector: (guides: Guides) => Selection): Selection {
  const savedGuides = useDocument((state) => state.workspace.guides);
  return useStore(getGuideDraftStore(useEditor()), (state) => selector(state.draft ?? savedGuides));
}

export function updateDraft(editor: Editor, changes: Partial<Guides>): void {
  getGuideDraftStore(editor).setState({ draft: { ...getVisibleGuides(editor), ...changes } });
}
