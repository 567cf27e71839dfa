import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { PILL_RADIUS } from "@/constants/layout";
import { SELECTION_TIMING } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";

import { SelectionGradient } from "./gradient-fill";

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 24;
const OFF_THUMB_SCALE = 0.75;

interface SwitchIndicatorProps {
  readonly value: boolean;
}

/** The track and thumb alone, for a row that handles the press. */
export function SwitchIndicator({ value }: SwitchIndicatorProps): ReactElement {
  const theme = useTheme();
  const offColors = { backgroundColor: theme.controlBackground, borderColor: theme.controlBorder };
  const thumbColor = value ? theme.labelOnSelection : theme.controlBorder;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, SELECTION_TIMING) },
      { scale: withTiming(value ? 1 : OFF_THUMB_SCALE, SELECTION_TIMING) },
    ],
  }));

  return (
    <View style={styles.track}>
      {value ? (
        <SelectionGradient radius={PILL_RADIUS} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.outline, offColors]} />
      )}
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: (TRACK_HEIGHT - THUMB_SIZE) / 2 },
  outline: { borderWidth: 1.5, borderRadius: PILL_RADIUS },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: PILL_RADIUS },
});
