import { type ReactElement, useCallback, useMemo } from "react";

import { CanvasOverlay, type OverlayGraphic } from "@/components/canvas-overlay";
import { getElementShape } from "@/engine/drawing/element-shape";
import { describeElements, listSelectedElements } from "@/engine/drawing/selection";
import { computeSelectionOutline } from "@/engine/drawing/selection-outline";
import { getScreenScale } from "@/engine/geometry/viewport";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";

import { SelectionBadge } from "./selection-badge";

const OUTLINE_MARGIN_PT = 10;
const MAX_HIGHLIGHTED_ELEMENT_COUNT = 40;

export function SelectionOverlay(): ReactElement {
  const { editor, lassoStore } = useSelectionModel();
  const selection = useSelectionState((state) => state.selection);
  const method = useSelectionState((state) => state.method);
  const elements = useMemo(() => listSelectedElements(selection), [selection]);
  const outline = useMemo(
    () =>
      computeSelectionOutline(
        selection,
        OUTLINE_MARGIN_PT / getScreenScale(editor.getLayerViewport()),
      ),
    [editor, selection],
  );

  const getGraphic = useCallback((): OverlayGraphic => {
    // Tapped elements may lie among others, so one outline would not show which are selected.
    const isHighlighted = method === "tap" && elements.length <= MAX_HIGHLIGHTED_ELEMENT_COUNT;
    return {
      lines: isHighlighted ? elements.flatMap(getElementShape) : [],
      dashedLines: [[...outline, ...outline.slice(0, 1)], lassoStore.getState().points],
    };
  }, [elements, lassoStore, method, outline]);

  return (
    <>
      <CanvasOverlay getGraphic={getGraphic} store={lassoStore} />
      {outline.length > 0 && <SelectionBadge text={describeElements(elements)} outline={outline} />}
    </>
  );
}
