import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { formatDuration } from "@/components/format-text";
import { TransportControls } from "@/components/transport-controls";
import { useIsCompactHeight } from "@/components/use-window-layout";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SIDE_PANEL_WIDTH } from "@/constants/layout";
import { useServices } from "@/context/services-context";
import { getTimelapseDurationMs, type Timelapse } from "@/engine/animation/timelapse";
import { createTimelapsePlayback } from "@/features/timelapse/services/timelapse-playback";

import { TimelapseFailure } from "./timelapse-failure";
import { SCRUBBER_SECTION_COUNT, TimelapseScrubber } from "./timelapse-scrubber";
import { TimelapseStage } from "./timelapse-stage";

interface TimelapsePlayerProps {
  /** Must not change while the component is mounted. */
  readonly timelapse: Timelapse;
  readonly onExport: () => void;
}

export function TimelapsePlayer({ timelapse, onExport }: TimelapsePlayerProps): ReactElement {
  const services = useServices();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 4, SCREEN_MARGIN);
  const isCompactHeight = useIsCompactHeight();
  const [playback] = useState(() => createTimelapsePlayback(services, timelapse));
  const { isPlaying, isLooping, speed, elapsedMs, hasFailed } = useStore(
    playback.store,
    useShallow((state) => state),
  );
  useEffect(() => playback.disposePictures, [playback]);

  function pauseAndExport(): void {
    if (isPlaying) playback.togglePlaying();
    onExport();
  }

  if (hasFailed) return <TimelapseFailure />;

  return (
    <View style={[styles.content, isCompactHeight && styles.row, { paddingBottom }]}>
      <TimelapseStage playback={playback} canvasSize={timelapse.finalDrawing} speed={speed} />
      <View style={[styles.controls, isCompactHeight && styles.sideControls]}>
        <TimelapseScrubber
          timelapse={timelapse}
          progress={playback.progress}
          valueText={formatDuration(elapsedMs)}
          onSeek={playback.seek}
        />
        <View style={styles.times}>
          <AppText variant="valueLabel">{formatDuration(elapsedMs)}</AppText>
          <AppText variant="detailLabel" color="labelMuted">
            {formatDuration(getTimelapseDurationMs(timelapse, speed))}
          </AppText>
        </View>
        <TransportControls
          rateButton={{
            label: `${speed}×`,
            accessibilityLabel: `Speed, ${speed}×`,
            onPress: playback.selectNextSpeed,
          }}
          stepName="section"
          isPlaying={isPlaying}
          isLooping={isLooping}
          onTogglePlaying={playback.togglePlaying}
          onToggleLooping={() => playback.store.setState({ isLooping: !isLooping })}
          onStep={(direction) =>
            playback.seek(playback.progress.get() + direction / SCRUBBER_SECTION_COUNT)
          }
        />
        <Button
          label="Export Video"
          icon="share-outline"
          onPress={pauseAndExport}
          style={styles.exportButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 22, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  controls: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH, gap: 6 },
  row: { flexDirection: "row" },
  sideControls: { width: SIDE_PANEL_WIDTH },
  exportButton: { marginTop: 14 },
  times: { flexDirection: "row", justifyContent: "space-between" },
});
