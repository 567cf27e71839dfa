import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS } from "@/constants/layout";
import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";

import { AppText } from "./app-text";
import { ProgressTrack } from "./progress-track";
import { useSlider, type SliderProps } from "./use-slider";

const THUMB_SIZE = 14;
/** The full range takes a drag that extends this far past each side, for finer control. */
const DRAG_EXTENSION = 50;

interface CompactSliderProps extends SliderProps {
  /** Shown in an 80-point card above the slider during a drag. */
  readonly preview?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** A slider that floats over artwork. A drag changes the value relative to where it started. */
export function CompactSlider({
  preview,
  style,
  ...sliderProps
}: CompactSliderProps): ReactElement {
  const theme = useTheme();
  const slider = useSlider(sliderProps, { isRelative: true, trackInset: -DRAG_EXTENSION });
  const surfaceStyle = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };
  const thumbColors = { backgroundColor: theme.labelStrong, borderColor: theme.surfaceBackground };
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE };

  return (
    <GestureDetector gesture={slider.gesture}>
      <View {...slider.viewProps} style={[styles.field, surfaceStyle, style]}>
        <View style={styles.labelRow}>
          <AppText variant="detailLabel" color="labelMuted" style={styles.label} {...textProps}>
            {sliderProps.label}
          </AppText>
          <AppText variant="valueLabel" {...textProps}>
            {slider.valueText}
          </AppText>
        </View>
        <View style={styles.track}>
          <ProgressTrack filledWidth={slider.thumbPosition} />
          <View style={[styles.thumb, thumbColors, { left: slider.thumbPosition }]} />
        </View>
        {slider.isDragging && preview !== undefined && (
          <Animated.View
            entering={CONTROL_FADE_IN}
            exiting={CONTROL_FADE_OUT}
            style={[styles.preview, surfaceStyle]}
          >
            {preview}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: "center",
    gap: 2,
    paddingTop: 3,
    paddingHorizontal: 8,
    borderRadius: 15,
  },
  labelRow: { flexDirection: "row", gap: 2 },
  label: { flex: 1 },
  track: { height: THUMB_SIZE, justifyContent: "center" },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
  },
  preview: {
    position: "absolute",
    bottom: "100%",
    alignSelf: "center",
    width: 80,
    height: 80,
    marginBottom: 8,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 24,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
