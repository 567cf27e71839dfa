import { useEffect } from "react";
import { useWindowDimensions } from "react-native";

import {
  FLOATING_CONTROL_GAP,
  FLOATING_HEADER_HEIGHT,
  useFloatingMargins,
} from "@/components/floating-bars";
import { useHasFullHeightPanels } from "@/components/use-compact-height";
import { BOTTOM_CONTROLS_HEIGHT, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { fitViewport, resizeViewport } from "@/engine/geometry/viewport-navigation";
import { animateViewport } from "@/features/canvas";
import { useEditor } from "@/store/editor-store";

/** The height of the timeline with all its rows, above the bottom margin. */
const TIMELINE_HEIGHT = 404;
const MIN_CANVAS_HEIGHT = 120;

/** Fits the canvas above the timeline, or beside its side panel, while the calling component is mounted. */
export function useCanvasAboveTimeline(): void {
  const editor = useEditor();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom } = useFloatingMargins();
  const isSidePanel = useHasFullHeightPanels();

  useEffect(() => {
    const drawing = editor.getDrawing();
    const initialViewport = editor.getViewport();
    // A tall canvas fits between the buttons of the header.
    const minY =
      !isSidePanel && (drawing.height > drawing.width || width > height)
        ? top
        : top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP;
    const maxX = isSidePanel ? width - right - SIDE_PANEL_WIDTH : width;
    const maxY = height - bottom - (isSidePanel ? BOTTOM_CONTROLS_HEIGHT : TIMELINE_HEIGHT);
    if (maxY - minY < MIN_CANVAS_HEIGHT) return;

    void animateViewport(
      editor,
      fitViewport(initialViewport, createSizeBounds(drawing), { minX: 0, minY, maxX, maxY }),
    );
    return () => {
      const { screenSize, pixelRatio } = editor.getViewport();
      void animateViewport(editor, resizeViewport(initialViewport, screenSize, pixelRatio));
    };
  }, [editor, width, height, top, right, bottom, isSidePanel]);
}
