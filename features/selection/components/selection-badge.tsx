import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { AppText } from "@/components/app-text";
import { useIsCompactFooter } from "@/components/floating-bars";
import { SelectionGradient } from "@/components/gradient-fill";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { computePointBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { convertCanvasToScreen, type Viewport } from "@/engine/geometry/viewport";
import { useEditor } from "@/store/editor-store";

const ANCHOR_WIDTH = 240;
/** Clears the mode panel and the lasso modes above it. */
const FOOTER_CLEARANCE = 196;
const COMPACT_FOOTER_CLEARANCE = 140;

interface SelectionBadgeProps {
  readonly text: string;
  /** In canvas coordinates. */
  readonly outline: readonly Point[];
}

function computeAnchor(outline: readonly Point[], viewport: Viewport): Point {
  const screenBounds = computePointBounds(
    outline.map((point) => convertCanvasToScreen(viewport, point)),
  );
  return { x: getBoundsCenter(screenBounds).x, y: screenBounds.maxY };
}

/** Stays at the bottom of `outline` while the view moves. */
export function SelectionBadge({ text, outline }: SelectionBadgeProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const clearance = useIsCompactFooter() ? COMPACT_FOOTER_CLEARANCE : FOOTER_CLEARANCE;
  const maxY = useWindowDimensions().height - useFloatingMargins().bottom - clearance;
  const anchor = useSharedValue(computeAnchor(outline, editor.getLayerViewport()));
  const anchorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: anchor.get().x }, { translateY: Math.min(anchor.get().y, maxY) }],
  }));
  const boxShadow = `0 0 0 1.5px ${theme.surfaceBackground}, ${theme.overlayShadow}`;

  useEffect(() => {
    const updateAnchor = (): void => anchor.set(computeAnchor(outline, editor.getLayerViewport()));
    updateAnchor();
    return editor.viewStore.subscribe(updateAnchor);
  }, [anchor, editor, outline]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Animated.View style={[styles.anchor, anchorStyle]}>
        <View style={[styles.badge, { boxShadow }]}>
          <SelectionGradient radius={PILL_RADIUS} />
          <AppText variant="valueLabel" color="labelOnSelection" aria-live="polite">
            {text}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden", pointerEvents: "none" },
  anchor: { top: -6, left: -ANCHOR_WIDTH / 2, width: ANCHOR_WIDTH, alignItems: "center" },
  badge: { paddingVertical: 5, paddingHorizontal: 11, borderRadius: PILL_RADIUS },
});
