import { createStore, useStore } from "zustand";

import { DEFAULT_ORBIT, type Orbit } from "@/engine/drawing/model/model";
import { memoizeByIdentity } from "@/engine/memoize";
import type { Editor } from "@/engine/tools/editor";
import type { Tool } from "@/engine/tools/tool";
import { type ToolDefinition, useDocument, useEditor, useEditorUi } from "@/store/editor-store";

interface ModelViewState {
  readonly orbit: Orbit;
  /** If true, a drag turns the model instead of painting it. */
  readonly isOrbiting: boolean;
  readonly showsTexture: boolean;
  readonly selectedLightIndex: number;
  /** Set while the model is on screen and ready for painting. */
  readonly createSurfaceTool: ((tool: ToolDefinition) => Tool) | null;
}

export const getModelViewStore = memoizeByIdentity((_editor: Editor) =>
  createStore<ModelViewState>(() => ({
    orbit: DEFAULT_ORBIT,
    isOrbiting: false,
    showsTexture: false,
    selectedLightIndex: 0,
    createSurfaceTool: null,
  })),
);

export function useModelView<Selection>(selector: (state: ModelViewState) => Selection): Selection {
  return useStore(getModelViewStore(useEditor()), selector);
}

/** Modes such as Select work on the flat texture. */
export function useShowsModel(): boolean {
  const hasModel = useDocument((state) => state.drawing.model !== null);
  const isInMode = useEditorUi((state) => state.tool.ModeControls !== undefined);
  return !useModelView((state) => state.showsTexture) && hasModel && !isInMode;
}
