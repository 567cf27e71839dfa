import { dequal as isDeepEqual } from "dequal/lite";
import { createStore, type StoreApi } from "zustand/vanilla";

import { findLayerMatrix } from "@/engine/animation/layer-space";
import type { ElementLayer, LayerId } from "@/engine/drawing/layer";
import { findLayer } from "@/engine/drawing/layer-tree";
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
  /** The selection as it was when the user made it, before any later edit. */
  readonly initialSelection: Selection;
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

/** False for a layer on another frame, or on a track that keyframes have moved differently. */
function isAlignedWithActiveLayer(editor: Editor, layerId: LayerId): boolean {
  const drawing = editor.getVisibleDrawing();
  return (
    findLayer(drawing, layerId) !== null &&
    isDeepEqual(
      findLayerMatrix(drawing, layerId),
      findLayerMatrix(drawing, editor.getActiveLayerId()),
    )
  );
}

export function createSelectionModel(editor: Editor): SelectionModel {
  const store = createStore<SelectionState>(() => ({
    selection: EMPTY_SELECTION,
    initialSelection: EMPTY_SELECTION,
    method: "lasso",
    lassoMode: "replace",
    layerScope: "active",
  }));
  const getSelection = (): Selection => store.getState().selection;

  function updateSelection(selection: Selection, initialSelection: Selection): void {
    // With nothing selected, the "remove" mode would make the lasso seem broken.
    const lassoMode = selection.length > 0 ? store.getState().lassoMode : "replace";
    store.setState({ selection, initialSelection, lassoMode });
  }

  editor.documentStore.subscribe(({ drawing, frameIndex }, previous) => {
    const { selection, initialSelection } = store.getState();
    const isUnchanged = drawing === previous.drawing && frameIndex === previous.frameIndex;
    if (isUnchanged || selection.length === 0) return;
    const alignedSelection = selection.filter(({ layerId }) =>
      isAlignedWithActiveLayer(editor, layerId),
    );
    updateSelection(refreshSelection(drawing, alignedSelection), initialSelection);
  });

  return {
    ...createRestyler(editor, getSelection),
    editor,
    store,
    lassoStore: createStore<{ points: readonly Point[] }>(() => ({ points: [] })),
    getSelection,
    setSelection: (selection) => updateSelection(selection, selection),
    listSelectableLayers: () =>
      listSelectableLayers(
        editor.getVisibleDrawing(),
        editor.getActiveLayerId(),
        store.getState().layerScope,
      ).filter(({ id }) => isAlignedWithActiveLayer(editor, id)),
  };
}
