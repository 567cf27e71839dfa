import memoizeOne from "memoize-one";

import { evaluateDrawing } from "@/engine/animation/evaluate-drawing";
import { addOnionSkins } from "@/engine/animation/onion-skins";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { findEnclosingTrack, isAnimated } from "@/engine/animation/timeline";
import type { Drawing } from "@/engine/drawing/drawing";

import type { DocumentState, ViewState } from "./editor";

/** Each result keeps its identity until its inputs change, on which the renderer's caches rely. */
export interface DrawingSelectors {
  selectVisibleDrawing(documentState: DocumentState): Drawing;
  selectCanvasDrawing(documentState: DocumentState, viewState: ViewState): Drawing;
}

export function createDrawingSelectors(): DrawingSelectors {
  const evaluateCommitted = memoizeOne(evaluateDrawing);
  const evaluatePreview = memoizeOne(evaluateDrawing);
  const addSkins = memoizeOne(addOnionSkins);

  return {
    selectVisibleDrawing: (state) =>
      evaluateCommitted(state.drawing, getPlayheadTimeMs(state), state.videoFrames),

    selectCanvasDrawing(state, { previewDrawing, onionSkins }) {
      const drawing = previewDrawing ?? state.drawing;
      if (!isAnimated(drawing)) return drawing;
      const timeMs = getPlayheadTimeMs(state);
      const evaluatedDrawing = evaluatePreview(drawing, timeMs, state.videoFrames);
      const trackLayer = findEnclosingTrack(drawing, state.activeLayerId);
      return onionSkins && trackLayer
        ? addSkins(evaluatedDrawing, trackLayer, timeMs, onionSkins)
        : evaluatedDrawing;
    },
  };
}
