import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/app-text";
import { ProgressTrack } from "@/components/progress-track";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { FLOATING_CONTROL_GAP, FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import { usePlaybackState } from "@/features/timeline/store/playback-store";

/** Shows the progress under the editor's header while playback waits for its frames. */
export function PrerollBadge(): ReactElement | null {
  const { surfaceBackground, overlayShadow } = useTheme();
  const top = useFloatingMargins().top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP;
  const percent = usePlaybackState((state) => state.prerollPercent);
  if (percent === null) return null;

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Preparing playback"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      entering={CONTROL_FADE_IN}
      exiting={CONTROL_FADE_OUT}
      style={[styles.badge, { top, backgroundColor: surfaceBackground, boxShadow: overlayShadow }]}
    >
      <AppText
        variant="valueLabel"
        style={styles.label}
      >{`Preparing playback… ${percent}%`}</AppText>
      <ProgressTrack filledWidth={`${percent}%`} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    alignSelf: "center",
    minWidth: 200,
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 18,
    pointerEvents: "none",
  },
  label: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
