import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_CONTROL_GAP, FLOATING_HEADER_HEIGHT, SCREEN_MARGIN } from "@/constants/layout";

import { useSidePanelInset } from "./use-window-layout";

/** The narrowest area that holds the editor's toolbar or a notice. */
const MIN_CONTROL_AREA_WIDTH = 320;

/** The distance from each edge of the window to the controls that float over the canvas. */
interface FloatingMargins {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
  /** The top margin of the content below the header. */
  readonly contentTop: number;
}

export function useFloatingMargins(): FloatingMargins {
  const insets = useSafeAreaInsets();
  const top = Math.max(insets.top + 4, 12);
  return {
    top,
    right: insets.right + SCREEN_MARGIN,
    bottom: Math.max(insets.bottom, SCREEN_MARGIN),
    left: insets.left + SCREEN_MARGIN,
    contentTop: top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP,
  };
}

interface ControlArea extends FloatingMargins {
  readonly width: number;
  /** True if a side panel leaves too little width for the controls. */
  readonly isTooNarrow: boolean;
}

/** Returns the part of the window for floating controls, which excludes an open side panel. */
export function useControlArea(isPanelOpen: boolean): ControlArea {
  const margins = useFloatingMargins();
  const sidePanelInset = useSidePanelInset();
  const hasSidePanel = isPanelOpen && sidePanelInset > 0;
  const right = margins.right + (hasSidePanel ? sidePanelInset : 0);
  const width = useWindowDimensions().width - margins.left - right;
  return { ...margins, right, width, isTooNarrow: hasSidePanel && width < MIN_CONTROL_AREA_WIDTH };
}
