import { createStore, useStore } from "zustand";

import { getPageLayout } from "@/engine/drawing/pages";
import { memoizeByIdentity } from "@/engine/memoize";
import type { Editor } from "@/engine/tools/editor";
import { useDocument, useEditor } from "@/store/editor-store";

const getSelectedPageStore = memoizeByIdentity((_editor: Editor) => createStore(() => 0));

export function selectPage(editor: Editor, pageIndex: number): void {
  getSelectedPageStore(editor).setState(pageIndex);
}

export function useSelectedPageIndex(): number {
  const pageCount = useDocument((state) => getPageLayout(state.drawing).pageCount);
  return Math.min(useStore(getSelectedPageStore(useEditor())), pageCount - 1);
}
