import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { useEditorUi } from "@/store/editor-store";

import { FloatingFooter, useFloatingMargins } from "./floating-bars";
import { useIsWideLayout } from "./use-wide-layout";

interface ModePanelProps {
  /** Floats above the card. */
  readonly accessory?: ReactNode;
  readonly children: ReactNode;
}

/** The card that replaces the bottom controls of the editor during a mode. */
export function ModePanel({ accessory, children }: ModePanelProps): ReactElement {
  const theme = useTheme();
  const hasPanel = useEditorUi((state) => state.Panel !== null);
  const sidePanelWidth = useIsWideLayout() && hasPanel ? SIDE_PANEL_WIDTH + SCREEN_MARGIN : 0;
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };

  return (
    <FloatingFooter style={{ right: useFloatingMargins().right + sidePanelWidth }}>
      {accessory}
      <View style={[styles.panel, colors]}>{children}</View>
    </FloatingFooter>
  );
}

const styles = StyleSheet.create({
  panel: { width: "100%", maxWidth: 420, gap: 4, padding: 8, borderRadius: 24 },
});
