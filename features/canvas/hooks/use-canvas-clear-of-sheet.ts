import { useEffect } from "react";
import { useWindowDimensions } from "react-native";

import { useControlArea } from "@/components/use-floating-margins";
import { useIsWideLayout } from "@/components/use-window-layout";
import { BOTTOM_CONTROLS_HEIGHT } from "@/constants/layout";
import { type Bounds, createSizeBounds } from "@/engine/geometry/bounds";
import { fitViewport, resizeViewport } from "@/engine/geometry/viewport-navigation";
import { animateViewport } from "@/features/canvas/services/animate-viewport";
import { useEditor } from "@/store/editor-store";

const MIN_CANVAS_HEIGHT = 100;

/** Fits the canvas into a screen area while the calling component is mounted, unless the area is too short. */
export function useCanvasInArea({ minX, minY, maxX, maxY }: Bounds): void {
  const editor = useEditor();

  useEffect(() => {
    if (maxY - minY < MIN_CANVAS_HEIGHT) return;
    const initialViewport = editor.getViewport();
    const canvasBounds = createSizeBounds(editor.getDrawing());
    void animateViewport(
      editor,
      fitViewport(initialViewport, canvasBounds, { minX, minY, maxX, maxY }),
      "app",
    );
    return () => {
      const { screenSize, pixelRatio } = editor.getViewport();
      void animateViewport(editor, resizeViewport(initialViewport, screenSize, pixelRatio), "app");
    };
  }, [editor, minX, minY, maxX, maxY]);
}

/**
 * Fits the canvas above a sheet, or beside its side panel, and returns that area of the screen.
 * `sheetHeight` excludes the bottom margin.
 */
export function useCanvasClearOfSheet(sheetHeight: number): Bounds {
  const isWideLayout = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const { contentTop, right, bottom, left, isTooNarrow } = useControlArea(true);
  const footerHeight = isTooNarrow ? 0 : BOTTOM_CONTROLS_HEIGHT;

  const area = {
    minX: isWideLayout ? left : 0,
    minY: contentTop,
    maxX: isWideLayout ? width - right : width,
    maxY: height - bottom - (isWideLayout ? footerHeight : sheetHeight),
  };
  useCanvasInArea(area);
  return area;
}
