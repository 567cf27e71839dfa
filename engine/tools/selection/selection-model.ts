import { createStore, type StoreApi } from "zustand/vanilla";

import type { ElementLayer } from "@/engine/drawing/layer";
import {
  type CombineMode,
  EMPTY_SELECTION,
  refreshSelection,
  type Selection,
} from "@/engine/drawing/selection";
import { type LayerScope, listSelectableLayers } from "@/engine/drawing/selection-queries";
import type { Point } from "@/engine/geometry/point";
import type { Editor } from "@/engine/tools/editor";

import { createRestyler, type Restyler } from "./restyler";

export type SelectionMethod = "lasso" | "tap";
export type LassoMode = Exclude<CombineMode, "toggle">;

export interface SelectionState {
  /** Always holds elements of the editor's current drawing. */
  readonly selection: Selection;
  readonly method: SelectionMethod;
  readonly lassoMode: LassoMode;
  readonly layerScope: LayerScope;
}

/** The selection of one editor. */
export interface SelectionModel extends Restyler {
  readonly editor: Editor;
  readonly store: StoreApi<SelectionState>;
  /** The lasso in progress, in canvas coordinates. It changes with every pointer sample. */
  readonly lassoStore: StoreApi<{ readonly points: readonly Point[] }>;
  getSelection(): Selection;
  setSelection(selection: Selection): void;
  listSelectableLayers(): ElementLayer[];
}

export function createSelectionModel(editor: Editor): SelectionModel {
  const store = createStore<SelectionState>(() => ({
    selection: EMPTY_SELECTION,
    method: "lasso",
    lassoMode: "replace",
    layerScope: "active",
  }));
  const getSelection = (): Selection => store.getState().selection;

  function setSelection(selection: Selection): void {
    // With nothing selected, the "remove" mode would make the lasso seem broken.
    store.setState(
      selection.length > 0 ? { selection } : { selection: EMPTY_SELECTION, lassoMode: "replace" },
    );
  }

  editor.documentStore.subscribe(({ drawing }, previous) => {
    if (drawing !== previous.drawing) setSelection(refreshSelection(drawing, getSelection()));
  });

  return {
    ...createRestyler(editor, getSelection),
    editor,
    store,
    lassoStore: createStore<{ points: readonly Point[] }>(() => ({ points: [] })),
    getSelection,
    setSelection,
    listSelectableLayers: () =>
      listSelectableLayers(
        editor.getDrawing(),
        editor.getActiveLayerId(),
        store.getState().layerScope,
      ),
  };
}
