import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { useEditorUi } from "@/store/editor-store";

import { AppText } from "./app-text";
import { useHasFullHeightPanels } from "./use-compact-height";

export const FLOATING_CONTROL_GAP = 8;
export const FLOATING_HEADER_HEIGHT = 40;

/** Returns the distance from each edge of the window to the controls that float over the canvas. */
export function useFloatingMargins(): Record<"top" | "right" | "bottom" | "left", number> {
  const insets = useSafeAreaInsets();
  return {
    top: Math.max(insets.top + 4, 12),
    right: insets.right + SCREEN_MARGIN,
    bottom: Math.max(insets.bottom, SCREEN_MARGIN),
    left: insets.left + SCREEN_MARGIN,
  };
}

interface FloatingHeaderProps {
  readonly leading: ReactNode;
  readonly center?: ReactNode;
  readonly trailing?: ReactNode;
}

export function FloatingHeader({ leading, center, trailing }: FloatingHeaderProps): ReactElement {
  const { top, left, right } = useFloatingMargins();
  const hasPanel = useEditorUi((state) => state.Panel !== null);
  const panelWidth = useHasFullHeightPanels() && hasPanel ? SIDE_PANEL_WIDTH + SCREEN_MARGIN : 0;
  return (
    <View style={[styles.header, { top, left, right: right + panelWidth }]}>
      <View style={styles.side}>{leading}</View>
      {center}
      <View style={[styles.side, styles.trailing]}>
        {trailing ?? <View style={styles.spacer} />}
      </View>
    </View>
  );
}

interface FloatingFooterProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** Centers its children above the bottom inset. */
export function FloatingFooter({ children, style }: FloatingFooterProps): ReactElement {
  const { bottom, left, right } = useFloatingMargins();
  return <View style={[styles.footer, { bottom, left, right }, style]}>{children}</View>;
}

interface FloatingLabelProps {
  readonly text: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function FloatingLabel({ text, style }: FloatingLabelProps): ReactElement {
  const theme = useTheme();
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };
  return (
    <View style={[styles.label, colors, style]}>
      <AppText variant="itemName" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    height: FLOATING_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: FLOATING_CONTROL_GAP,
    pointerEvents: "box-none",
  },
  side: {
    flexGrow: 1,

    flexDirection: "row",
    gap: FLOATING_CONTROL_GAP,
    pointerEvents: "box-none",
  },
  trailing: { justifyContent: "flex-end" },
  spacer: { width: FLOATING_HEADER_HEIGHT, pointerEvents: "none" },
  footer: {
    position: "absolute",
    alignItems: "center",
    gap: FLOATING_CONTROL_GAP,
    pointerEvents: "box-none",
  },
  label: {
    flexShrink: 1,
    height: FLOATING_HEADER_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: FLOATING_HEADER_HEIGHT / 2,
    pointerEvents: "none",
  },
});
