import { useWindowDimensions } from "react-native";

import { useControlArea } from "@/components/use-floating-margins";
import { useHasFullHeightPanels } from "@/components/use-window-layout";
import { BOTTOM_CONTROLS_HEIGHT } from "@/constants/layout";
import { useCanvasInArea } from "@/features/canvas";
import { useDocument } from "@/store/editor-store";

/** The height of the timeline with all its rows, above the bottom margin. */
const TIMELINE_HEIGHT = 404;

/** Fits the canvas above the timeline, or beside its side panel, while the calling component is mounted. */
export function useCanvasAboveTimeline(): void {
  const isTallCanvas = useDocument(({ drawing }) => drawing.height > drawing.width);
  const { width, height } = useWindowDimensions();
  const { top, contentTop, right, bottom, left, isTooNarrow } = useControlArea(true);
  const footerHeight = isTooNarrow ? 0 : BOTTOM_CONTROLS_HEIGHT;
  const isSidePanel = useHasFullHeightPanels();
  const fitsBetweenHeaderButtons = !isSidePanel && (isTallCanvas || width > height);

  useCanvasInArea({
    minX: isSidePanel ? left : 0,
    minY: fitsBetweenHeaderButtons ? top : contentTop,
    maxX: isSidePanel ? width - right : width,
    maxY: height - bottom - (isSidePanel ? footerHeight : TIMELINE_HEIGHT),
  });
}
