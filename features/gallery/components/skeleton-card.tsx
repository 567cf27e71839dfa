import { memo, useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { GradientFill } from "@/components/gradient-fill";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

import { CARD_FRAME, PICTURE_FRAME } from "./grid-card";

const SHIMMER_PERIOD_MS = 1200;
const SHIMMER_DISTANCE = 220;

export const SkeletonCard = memo(function SkeletonCard(): ReactElement {
  const { surfaceBackground, surfaceShadow, controlBackground } = useTheme();
  const offsetX = useSharedValue(-SHIMMER_DISTANCE);
  const shimmerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const fillStyle = { backgroundColor: controlBackground };

  // Under Reduce Motion, Reanimated skips to the end, where the highlight is outside the picture.
  useEffect(() => {
    offsetX.set(withRepeat(withTiming(SHIMMER_DISTANCE, { duration: SHIMMER_PERIOD_MS }), -1));
  }, [offsetX]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[CARD_FRAME, { backgroundColor: surfaceBackground, boxShadow: surfaceShadow }]}
    >
      <View style={[PICTURE_FRAME, fillStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
          <GradientFill
            colors={[surfaceBackground, surfaceBackground, surfaceBackground]}
            opacities={[0, 0.7, 0]}
            direction="horizontal"
          />
        </Animated.View>
      </View>
      <View style={[styles.line, styles.nameLine, fillStyle]} />
      <View style={[styles.line, styles.detailLine, fillStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { height: 11, marginLeft: 10, marginBottom: 8, borderRadius: PILL_RADIUS },
  nameLine: { width: "64%", marginTop: 12 },
  detailLine: { width: "40%" },
});
