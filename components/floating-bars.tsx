import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { FLOATING_CONTROL_GAP, FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { useHasPanel } from "@/store/editor-store";

import { AppText } from "./app-text";
import { useControlArea } from "./use-floating-margins";
import { useHasFullHeightPanels } from "./use-window-layout";

/** From this width, `center` is centered in the header and not just between its two sides. */
const CENTERED_HEADER_MIN_WIDTH = 480;

interface FloatingHeaderProps {
  readonly leading: ReactNode;
  readonly center?: ReactNode;
  readonly trailing?: ReactNode;
}

export function FloatingHeader({ leading, center, trailing }: FloatingHeaderProps): ReactElement {
  const hasPanel = useHasPanel();
  const { top, left, right, width, isTooNarrow } = useControlArea(
    useHasFullHeightPanels() && hasPanel,
  );
  const sideStyle = [styles.side, width >= CENTERED_HEADER_MIN_WIDTH && styles.equalSide];
  return (
    <View style={[styles.header, { top, left, right }]}>
      <View style={sideStyle}>{leading}</View>
      {!isTooNarrow && center}
      <View style={[sideStyle, styles.trailing]}>{trailing ?? <View style={styles.spacer} />}</View>
    </View>
  );
}

/** Returns true if the height is compact and the width lets the footer's two rows share one. */
export function useIsCompactFooter(): boolean {
  const hasPanel = useHasPanel();
  return useHasFullHeightPanels() && !hasPanel;
}

interface FloatingFooterProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** Centers its children above the bottom inset and beside a side panel, or hides them for lack of width. */
export function FloatingFooter({ children, style }: FloatingFooterProps): ReactElement {
  const hasPanel = useHasPanel();
  const { bottom, left, right, isTooNarrow } = useControlArea(hasPanel);
  return (
    <View style={[styles.footer, { bottom, left, right }, isTooNarrow && styles.hidden, style]}>
      {children}
    </View>
  );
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
  equalSide: { flexBasis: 0 },
  trailing: { justifyContent: "flex-end" },
  spacer: { width: FLOATING_HEADER_HEIGHT, pointerEvents: "none" },
  footer: {
    position: "absolute",
    alignItems: "center",
    gap: FLOATING_CONTROL_GAP,
    pointerEvents: "box-none",
  },
  hidden: { display: "none" },
  label: {
    flexShrink: 1,
    height: FLOATING_HEADER_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: FLOATING_HEADER_HEIGHT / 2,
    pointerEvents: "none",
  },
});
