import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { ActionRow } from "@/components/action-row";
import { IconButton } from "@/components/icon-button";
import { PanelSheet } from "@/components/panel-sheet";
import { TransportControls } from "@/components/transport-controls";
import { getTimelineFps, isAnimated } from "@/engine/animation/timeline";
import { useTimelineActions } from "@/features/timeline/hooks/use-timeline-actions";
import { togglePlayback } from "@/features/timeline/services/live-record";
import {
  selectShownFrameCount,
  selectTargetTrack,
} from "@/features/timeline/services/timeline-commands";
import type { TimelinePage } from "@/features/timeline/services/timeline-page";
import { getMediaImportStore } from "@/features/timeline/store/media-import-store";
import { usePlayback, usePlaybackState } from "@/features/timeline/store/playback-store";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

import { EmptyTimeline } from "./empty-timeline";
import { LiveRecordButton } from "./live-record-button";
import { TrackList } from "./tracks/track-list";

interface TimelineSheetProps extends PanelProps {
  readonly onOpenPage: (page: TimelinePage) => void;
}

function useSubtitle(): string | undefined {
  const isImporting = useStore(
    getMediaImportStore(useEditorScope()),
    (state) => state.controllers.length > 0,
  );
  const isPlaying = usePlaybackState((state) => state.run !== null);
  const isPreparing = usePlaybackState((state) => state.prerollPercent !== null);
  const positionText = useDocument((state) =>
    isAnimated(state.drawing)
      ? `Frame ${state.frameIndex + 1} of ${selectShownFrameCount(state)}`
      : undefined,
  );
  if (isImporting) return "Adding clip…";
  if (isPreparing) return "Preparing…";
  return isPlaying ? "Playing" : positionText;
}

function TimelineTransport({ onOpenPage }: Pick<TimelineSheetProps, "onOpenPage">): ReactElement {
  const scope = useEditorScope();
  const playback = usePlayback();
  const isPlaying = usePlaybackState((state) => state.run !== null);
  const isLooping = usePlaybackState((state) => state.isLooping);
  const trackId = useDocument((state) => selectTargetTrack(state)?.id);
  const fps = useDocument(
    (state) => selectTargetTrack(state)?.track.fps ?? getTimelineFps(state.drawing),
  );

  return (
    <TransportControls
      rateButton={{
        label: `${fps} fps`,
        isDisabled: trackId === undefined,
        onPress: () => trackId !== undefined && onOpenPage({ kind: "track", trackId }),
      }}
      stepName="frame"
      isPlaying={isPlaying}
      isLooping={isLooping}
      onTogglePlaying={() => togglePlayback(scope)}
      onToggleLooping={() => playback.store.setState({ isLooping: !isLooping })}
      onStep={playback.stepFrame}
    />
  );
}

export function TimelineSheet({ onOpenPage, onClose }: TimelineSheetProps): ReactElement {
  const subtitle = useSubtitle();
  const hasTracks = useDocument((state) => isAnimated(state.drawing));
  const { toolbarActions, addActions } = useTimelineActions(onOpenPage);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);

  return (
    <PanelSheet
      title="Timeline"
      subtitle={subtitle}
      spansWindow
      onClose={onClose}
      headerControls={
        <View style={styles.headerControls}>
          <LiveRecordButton />
          <IconButton
            icon="add"
            accessibilityLabel="Add track"
            onPress={() => setIsAddMenuOpen(true)}
          />
        </View>
      }
    >
      {hasTracks ? <TrackList onOpenPage={onOpenPage} /> : <EmptyTimeline />}
      {hasTracks && (
        <View style={styles.controls}>
          <TimelineTransport onOpenPage={onOpenPage} />
          <ActionRow actions={toolbarActions} />
        </View>
      )}
      {isAddMenuOpen && (
        <ActionMenuSheet
          title="Add Track"
          actions={addActions}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  headerControls: { flexDirection: "row", gap: 8 },
  controls: { alignSelf: "center", width: "100%", maxWidth: 480, gap: 2, marginTop: 8 },
});
