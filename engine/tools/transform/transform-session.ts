import memoizeOne from "memoize-one";
import { createStore, type StoreApi } from "zustand/vanilla";

import { previewOperation } from "@/engine/drawing/apply-operation";
import type { Modifier } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { appendModifierToAll } from "@/engine/drawing/modifiers";
import type { Operation } from "@/engine/drawing/operation";
import {
  createSelectionLabel,
  listSelectedElements,
  mapSelection,
  type Selection,
  sortSelection,
} from "@/engine/drawing/selection";
import { createReplaceOperation } from "@/engine/drawing/selection-operations";
import { computeSelectionBounds } from "@/engine/drawing/selection-outline";
import { expandBounds, uniteBounds } from "@/engine/geometry/bounds";
import {
  type BoxTransform,
  createBoxTransform,
  isValidTransform,
} from "@/engine/geometry/box-transform";
import { IDENTITY_MATRIX } from "@/engine/geometry/matrix";
import { getScreenScale } from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import type { Editor } from "@/engine/tools/editor";

import { createFloatingSelection, type FloatingSelection } from "./floating-selection";
import type { TransformMode } from "./transform-handles";

const BOX_MARGIN_PT = 4;

/** Changes with every pointer sample of a drag. */
export interface TransformState {
  readonly mode: TransformMode;
  readonly transform: BoxTransform;
  /** An index into the result of `listTransformHandles`. */
  readonly heldHandleIndex: number | null;
}

/** An uncommitted transform of a selection. It ends by itself when the drawing changes. */
export interface TransformSession {
  readonly editor: Editor;
  readonly store: StoreApi<TransformState>;
  /** Shows a raster preview, which is fast enough for every frame. Ignores an invalid `transform`. */
  dragTransform(transform: BoxTransform): void;
  /** Shows the exact result. Ignores an invalid `transform`. */
  setTransform(transform: BoxTransform): void;
  /** Commits one history step, unless nothing has changed. */
  commit(): void;
  cancel(): void;
}

function listModifiers({ mesh, matrix }: BoxTransform): Modifier[] {
  const modifiers: Modifier[] = [];
  if (mesh) modifiers.push({ kind: "warp", mesh });
  if (matrix !== IDENTITY_MATRIX) modifiers.push({ kind: "transform", matrix });
  return modifiers;
}

function createTransformOperation(selection: Selection, transform: BoxTransform): Operation {
  const modifiers = listModifiers(transform);
  return createReplaceOperation(
    mapSelection(selection, (elements) => modifiers.reduce(appendModifierToAll, elements)),
  );
}

/** `selection` must not be empty. `onEnd` is called once, after a commit or a cancellation. */
export function startTransformSession(
  editor: Editor,
  selection: Selection,
  onEnd: () => void,
): TransformSession {
  const marginPx = BOX_MARGIN_PT / getScreenScale(editor.getLayerViewport());
  const sourceBounds = expandBounds(computeSelectionBounds(selection), marginPx);
  const contentBounds = listSelectedElements(selection)
    .map(getElementBounds)
    .reduce(uniteBounds, sourceBounds);
  const store = createStore<TransformState>(() => ({
    mode: "uniform",
    transform: createBoxTransform(sourceBounds),
    heldHandleIndex: null,
  }));
  const rasterizeJob = createRestartableJob(editor.scheduler);
  const getOperation = memoizeOne(createTransformOperation);
  let floatingSelection: FloatingSelection | null = null;
  let hasEnded = false;

  const unsubscribe = editor.documentStore.subscribe(({ drawing }, previous) => {
    if (drawing !== previous.drawing) endSession();
  });

  function endSession(): void {
    if (hasEnded) return;
    hasEnded = true;
    unsubscribe();
    rasterizeJob.cancel();
    editor.setPreviewDrawing(null);
    editor.setLiveMark(null);
    onEnd();
  }

  function* rasterizeSelection(): Job {
    const sortedSelection = sortSelection(editor.getDrawing(), selection);
    floatingSelection = yield* createFloatingSelection(editor, sortedSelection, sourceBounds);
  }

  function tryStoreTransform(transform: BoxTransform): boolean {
    const isAccepted = !hasEnded && isValidTransform(transform, contentBounds);
    if (isAccepted) store.setState({ transform });
    return isAccepted;
  }

  rasterizeJob.start(rasterizeSelection(), "interactive");

  return {
    editor,
    store,
    dragTransform(transform) {
      if (!tryStoreTransform(transform) || !floatingSelection) return;
      editor.setPreviewDrawing(floatingSelection.drawingWithoutSelection);
      editor.setLiveMark(floatingSelection.createMark(transform));
    },
    setTransform(transform) {
      if (!tryStoreTransform(transform)) return;
      const operation = getOperation(selection, transform);
      editor.setPreviewDrawing(previewOperation(editor.getDrawing(), operation));
      editor.setLiveMark(null);
    },
    commit() {
      const { transform } = store.getState();
      if (!hasEnded && listModifiers(transform).length > 0) {
        const label = createSelectionLabel(
          editor.getDrawing(),
          selection,
          "transform",
          "Transform",
        );
        editor.commitOperation(getOperation(selection, transform), label);
      }
      endSession();
    },
    cancel: endSession,
  };
}
