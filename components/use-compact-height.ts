import { useWindowDimensions } from "react-native";

import { COMPACT_WINDOW_MAX_HEIGHT } from "@/constants/layout";

import { useIsWideLayout } from "./use-wide-layout";

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= COMPACT_WINDOW_MAX_HEIGHT;
}

/** In a wide window of compact height, every panel is a side panel that reaches the top margin. */
export function useHasFullHeightPanels(): boolean {
  const isWideLayout = useIsWideLayout();
  return useIsCompactHeight() && isWideLayout;
}
