import { useWindowDimensions } from "react-native";

import { useFloatingMargins } from "@/components/use-floating-margins";
import { useHasFullHeightPanels } from "@/components/use-window-layout";
import { BOTTOM_CONTROLS_HEIGHT, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { useCanvasInArea } from "@/features/canvas";
import { useDocument } from "@/store/editor-store";

/** The height of the timeline with all its rows, above the bottom margin. */
const TIMELINE_HEIGHT = 404;

/** Fits the canvas above the timeline, or beside its side panel, while the calling component is mounted. */
export function useCanvasAboveTimeline(): void {
  const isTallCanvas = useDocument(({ drawing }) => drawing.height > drawing.width);
  const { width, height } = useWindowDimensions();
  const { top, contentTop, right, bottom } = useFloatingMargins();
  const isSidePanel = useHasFullHeightPanels();
  const fitsBetweenHeaderButtons = !isSidePanel && (isTallCanvas || width > height);

  useCanvasInArea({
    minX: 0,
    minY: fitsBetweenHeaderButtons ? top : contentTop,
    maxX: isSidePanel ? width - right - SIDE_PANEL_WIDTH : width,
    maxY: height - bottom - (isSidePanel ? BOTTOM_CONTROLS_HEIGHT : TIMELINE_HEIGHT),
  });
}
