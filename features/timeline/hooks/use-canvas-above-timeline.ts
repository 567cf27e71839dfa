import { useEffect } from "react";
import { useWindowDimensions } from "react-native";

import {
  FLOATING_CONTROL_GAP,
  FLOATING_HEADER_HEIGHT,
  useFloatingMargins,
} from "@/components/floating-bars";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { fitViewport, resizeViewport } from "@/engine/geometry/viewport-navigation";
import { animateViewport } from "@/features/canvas";
import { useEditor } from "@/store/editor-store";

/** The height of the timeline with all its rows, above the bottom margin. */
const TIMELINE_HEIGHT = 404;
const MIN_CANVAS_HEIGHT = 120;

/** Fits the canvas above the timeline while the calling component is mounted. */
export function useCanvasAboveTimeline(): void {
  const editor = useEditor();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useFloatingMargins();

  useEffect(() => {
    const drawing = editor.getDrawing();
    const initialViewport = editor.getViewport();
    // A tall canvas fits between the buttons of the header.
    const minY =
      drawing.height > drawing.width || width > height
        ? top
        : top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP;
    const maxY = height - bottom - TIMELINE_HEIGHT;
    if (maxY - minY < MIN_CANVAS_HEIGHT) return;

    void animateViewport(
      editor,
      fitViewport(initialViewport, createSizeBounds(drawing), { minX: 0, minY, maxX: width, maxY }),
    );
    return () => {
      const { screenSize, pixelRatio } = editor.getViewport();
      void animateViewport(editor, resizeViewport(initialViewport, screenSize, pixelRatio));
    };
  }, [editor, width, height, top, bottom]);
}
