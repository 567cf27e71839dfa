import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PILL_RADIUS, SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

import { GradientFill } from "./gradient-fill";

export const FLOATING_BAR_HEIGHT = 58;
/** The space above the bottom inset that the bar and its raised button cover. */
export const FLOATING_BAR_CLEARANCE = 92;

interface FloatingBarProps {
  readonly children: ReactNode;
}

/** The pill at the bottom of a screen, over a fade into the background. */
export function FloatingBar({ children }: FloatingBarProps): ReactElement {
  const { screenBackground, navigationGradient, overlayShadow } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <GradientFill
        colors={[screenBackground, screenBackground, screenBackground]}
        opacities={[0, 0.8, 1]}
        direction="vertical"
      />
      <View style={[styles.pill, { boxShadow: overlayShadow }]}>
        <GradientFill colors={navigationGradient} direction="vertical" radius={PILL_RADIUS} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    paddingTop: 28,
    paddingHorizontal: 20,
    pointerEvents: "box-none",
  },
  pill: {
    width: "100%",
    maxWidth: 440,
    height: FLOATING_BAR_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: PILL_RADIUS,
  },
});
