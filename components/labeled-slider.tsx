import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS } from "@/constants/layout";
import { LIGHT_THEME } from "@/constants/theme";
import { useTheme } from "@/context/theme-context";

import { AppText } from "./app-text";
import { GradientFill } from "./gradient-fill";
import { ProgressTrack } from "./progress-track";
import { useSlider, type SliderProps } from "./use-slider";
import { useFontScale } from "./use-window-layout";

const THUMB_SIZE = 24;
const LABEL_WIDTH = 92;

interface LabeledSliderProps extends SliderProps {
  /** Gradient stops that replace the plain track. */
  readonly trackColors?: readonly string[];
  readonly thumbColor?: string;
  readonly isLabelHidden?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function LabeledSlider({
  trackColors,
  thumbColor = LIGHT_THEME.surfaceBackground,
  isLabelHidden = false,
  style,
  ...sliderProps
}: LabeledSliderProps): ReactElement {
  const theme = useTheme();
  const slider = useSlider(sliderProps, { isRelative: false, trackInset: THUMB_SIZE / 2 });
  const labelWidth = LABEL_WIDTH * useFontScale();
  const thumbStyle = { left: slider.thumbPosition, backgroundColor: thumbColor };

  return (
    <View style={[styles.row, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="controlLabel" numberOfLines={2} style={{ width: labelWidth }}>
          {sliderProps.label}
        </AppText>
      )}
      <GestureDetector gesture={slider.gesture} touchAction="pan-y">
        <View {...slider.viewProps} style={styles.touchArea}>
          {trackColors ? (
            <View style={[styles.gradientTrack, { backgroundColor: theme.dividerColor }]}>
              <GradientFill colors={trackColors} direction="horizontal" radius={PILL_RADIUS} />
            </View>
          ) : (
            <ProgressTrack filledWidth={slider.thumbPosition} />
          )}
          <View style={styles.thumbTravel}>
            <View style={[styles.thumb, thumbStyle, slider.isDragging && styles.heldThumb]} />
          </View>
        </View>
      </GestureDetector>
      <AppText aria-hidden variant="itemName" align="right" style={styles.value}>
        {slider.valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  value: { minWidth: 50 },
  touchArea: { flex: 1, height: MIN_TOUCH_TARGET_SIZE, justifyContent: "center" },
  gradientTrack: { height: 12, borderRadius: PILL_RADIUS },
  thumbTravel: { position: "absolute", left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: PILL_RADIUS,
    borderWidth: 3,
    borderColor: LIGHT_THEME.surfaceBackground,
    boxShadow: "0 1px 4px #00000040, 0 0 0 0.5px #00000026",
  },
  heldThumb: { transform: [{ scale: 1.2 }] },
});
