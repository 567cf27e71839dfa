import { useEffect } from "react";

import { useIsWideLayout } from "@/components/use-window-layout";
import { computeSelectionBounds } from "@/engine/drawing/selection-outline";
import { getBoundsCenter } from "@/engine/geometry/bounds";
import { convertCanvasToScreen } from "@/engine/geometry/viewport";
import { panViewport } from "@/engine/geometry/viewport-navigation";
import { animateViewport } from "@/features/canvas";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";
import { useEditorUi } from "@/store/editor-store";

// Fractions of the screen height.
const LOWEST_VISIBLE_FRACTION = 0.42;
const REVEALED_FRACTION = 0.3;

/** Pans the selection out from under the calling sheet, and closes it when nothing is selected. */
export function useSelectionSheet(): void {
  const { editor, getSelection } = useSelectionModel();
  const isWideLayout = useIsWideLayout();
  const closePanel = useEditorUi((state) => state.closePanel);
  const hasSelection = useSelectionState((state) => state.selection.length > 0);

  useEffect(() => {
    if (!hasSelection) closePanel();
  }, [closePanel, hasSelection]);

  useEffect(() => {
    const viewport = editor.getViewport();
    const { height } = viewport.screenSize;
    const center = convertCanvasToScreen(
      viewport,
      getBoundsCenter(computeSelectionBounds(getSelection())),
    );
    const isCovered = !isWideLayout && center.y > height * LOWEST_VISIBLE_FRACTION;
    if (!isCovered) return;
    void animateViewport(
      editor,
      panViewport(viewport, { x: 0, y: height * REVEALED_FRACTION - center.y }),
      "app",
    );
    return () => void animateViewport(editor, viewport, "app");
  }, [editor, getSelection, isWideLayout]);
}
