import { useWindowDimensions } from "react-native";

import {
  COMPACT_WINDOW_MAX_HEIGHT,
  COMPACT_WINDOW_WIDE_LAYOUT_MIN_WIDTH,
  SCREEN_MARGIN,
  SHORT_WINDOW_MAX_HEIGHT,
  SIDE_PANEL_WIDTH,
  WIDE_LAYOUT_MIN_WIDTH,
} from "@/constants/layout";
import { MAX_FONT_SCALE } from "@/constants/typography";

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Large text leaves as little room for illustrations as a short window does. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() <= SHORT_WINDOW_MAX_HEIGHT;
}

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= COMPACT_WINDOW_MAX_HEIGHT;
}

/** In the wide layout, side panels replace bottom sheets. */
export function useIsWideLayout(): boolean {
  const minWidth = useIsCompactHeight()
    ? COMPACT_WINDOW_WIDE_LAYOUT_MIN_WIDTH
    : WIDE_LAYOUT_MIN_WIDTH;
  return useWindowDimensions().width >= minWidth;
}

/** In a wide window of compact height, every panel is a side panel that reaches the top margin. */
export function useHasFullHeightPanels(): boolean {
  const isWideLayout = useIsWideLayout();
  return useIsCompactHeight() && isWideLayout;
}

/** Returns the width that an open panel takes from the window, which is 0 for a bottom sheet. */
export function useSidePanelInset(): number {
  return useIsWideLayout() ? SIDE_PANEL_WIDTH + SCREEN_MARGIN : 0;
}
