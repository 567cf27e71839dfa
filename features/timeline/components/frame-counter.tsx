import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { isAnimated } from "@/engine/animation/timeline";
import { selectShownFrameCount } from "@/features/timeline/services/timeline-commands";
import { usePlaybackState } from "@/features/timeline/store/playback-store";
import { useDocument, useEditorUi } from "@/store/editor-store";

import { TimelinePanel } from "./timeline-panel";

/** Stands for the timeline of an animation while that is closed. */
export function FrameCounter(): ReactElement | null {
  const theme = useTheme();
  const { Panel, togglePanel } = useEditorUi((state) => state);
  const hasTracks = useDocument((state) => isAnimated(state.drawing));
  const frameNumber = useDocument((state) => state.frameIndex + 1);
  const frameCount = useDocument(selectShownFrameCount);
  const isPlaying = usePlaybackState((state) => state.run !== null);
  if (!hasTracks || Panel === TimelinePanel) return null;

  return (
    <Button
      variant="plain"
      size="small"
      icon="film-outline"
      label={isPlaying ? "Playing" : `${frameNumber} / ${frameCount}`}
      accessibilityLabel={`Timeline, frame ${frameNumber} of ${frameCount}`}
      onPress={() => togglePanel(TimelinePanel)}
      style={[
        styles.counter,
        { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 1, minHeight: FLOATING_HEADER_HEIGHT, gap: 6, paddingHorizontal: 12 },
});
