import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useTheme } from "@/context/theme-context";
import { CELL_GAP } from "@/features/timeline/services/timeline-layout";
import { usePlayback, usePlaybackState } from "@/features/timeline/store/playback-store";
import { useDocument } from "@/store/editor-store";

const LINE_WIDTH = 2;

interface PlayheadProps {
  readonly frameWidth: number;
  /** Hides the line while paused, where the outline of the active frame marks the playhead. */
  readonly isHiddenAtRest: boolean;
}

/** The part of the playhead line that crosses one row. */
export function Playhead({ frameWidth, isHiddenAtRest }: PlayheadProps): ReactElement | null {
  const theme = useTheme();
  const { position } = usePlayback();
  const isPlaying = usePlaybackState((state) => state.run !== null);
  const frameIndex = useDocument((state) => state.frameIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((isPlaying ? position.get() : frameIndex) + 0.5) * frameWidth }],
  }));
  const colors = {
    backgroundColor: theme.labelStrong,
    boxShadow: `0 0 0 0.5px ${theme.surfaceBackground}`,
  };

  return isHiddenAtRest && !isPlaying ? null : (
    <Animated.View style={[styles.line, colors, positionStyle]} />
  );
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -(LINE_WIDTH + CELL_GAP) / 2,
    width: LINE_WIDTH,
    pointerEvents: "none",
  },
});
