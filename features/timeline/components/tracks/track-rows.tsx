import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import type { IconName } from "@/constants/icon-name";
import { DISABLED_OPACITY } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { getFrameStartMs, hasPicture } from "@/engine/animation/timeline";
import type { TrackLayer } from "@/engine/drawing/layer";
import { listKeyedGroups } from "@/features/timeline/services/keyframe-groups";
import { activateTrack, selectActiveTrack } from "@/features/timeline/services/timeline-commands";
import {
  LABEL_GAP,
  LABEL_WIDTH,
  ROW_GAP,
  ROW_HEIGHT,
} from "@/features/timeline/services/timeline-layout";
import type { TimelinePage } from "@/features/timeline/services/timeline-page";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { ClipStrip } from "./clip-strip";
import { FrameStrip } from "./frame-strip";
import { KeyframeLane } from "./keyframe-lane";
import { Playhead } from "./playhead";
import { ScrollingLane, type ScrollProps } from "./scrolling-lane";

const LABEL_RADIUS = 12;
const MAX_TAP_DISTANCE = 8;

interface TimelineRowProps extends ScrollProps {
  readonly label: string;
  readonly accessibilityLabel: string;
  readonly icon: IconName;
  readonly isSelected?: boolean;
  readonly isMuted: boolean;
  readonly hidesPlayhead?: boolean;
  readonly onLabelPress: () => void;
  readonly onLanePress: (frameIndex: number) => void;
  readonly children: ReactNode;
}

function TimelineRow({
  timeline,
  scrollX,
  isSelected,
  hidesPlayhead = false,
  ...props
}: TimelineRowProps): ReactElement {
  const theme = useTheme();
  const color = isSelected ? "labelOnSelection" : "labelStrong";
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x }) => props.onLanePress(Math.floor((x + scrollX.get()) / timeline.frameWidth)));

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={props.accessibilityLabel}
        aria-selected={isSelected}
        onPress={props.onLabelPress}
        style={[styles.label, { backgroundColor: theme.controlBackground }]}
      >
        {isSelected && <SelectionGradient radius={LABEL_RADIUS} />}
        <Icon name={props.icon} size={15} color={color} />
        <AppText variant="iconCaption" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
          {props.label}
        </AppText>
      </AppPressable>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View style={styles.lane}>
          <ScrollingLane timeline={timeline} scrollX={scrollX}>
            <View style={[styles.content, props.isMuted && styles.muted]}>{props.children}</View>
            <Playhead frameWidth={timeline.frameWidth} isHiddenAtRest={hidesPlayhead} />
          </ScrollingLane>
        </View>
      </GestureDetector>
    </View>
  );
}

function getTrackIcon(trackLayer: TrackLayer): IconName {
  if (!hasPicture(trackLayer))
    return trackLayer.visible ? "volume-medium-outline" : "volume-mute-outline";
  if (!trackLayer.visible) return "eye-off-outline";
  return trackLayer.track.clip ? "videocam-outline" : "film-outline";
}

interface TrackRowsProps extends ScrollProps {
  readonly trackLayer: TrackLayer;
  readonly onOpenPage: (page: TimelinePage) => void;
}

/** The frames or the clip of a track, and its keyframes. A tap moves the playhead, and a second one edits. */
export function TrackRows({
  trackLayer,
  onOpenPage,
  ...scrollProps
}: TrackRowsProps): ReactElement {
  const editor = useEditor();
  const playback = usePlayback();
  const { id: trackId, name, visible, children, track } = trackLayer;
  const isActive = useDocument((state) => selectActiveTrack(state)?.id === trackId);
  const isWithinFrames = useDocument(
    (state) => getPlayheadTimeMs(state) < getFrameStartMs(trackLayer, children.length),
  );
  const keyedGroups = listKeyedGroups(track.keyframes);
  const stripProps = { trackLayer, timeline: scrollProps.timeline };

  function handleLanePress(frameIndex: number, kind: "track" | "frame" | "keyframe"): void {
    const isRepeated =
      frameIndex === editor.documentStore.getState().frameIndex && (isActive || kind !== "frame");
    playback.seek(frameIndex);
    activateTrack(editor, trackLayer);
    if (isRepeated) onOpenPage({ kind, trackId });
  }

  return (
    <>
      <TimelineRow
        {...scrollProps}
        label={name}
        accessibilityLabel={`${name} options`}
        icon={getTrackIcon(trackLayer)}
        isSelected={isActive}
        isMuted={!visible}
        hidesPlayhead={isActive && isWithinFrames}
        onLabelPress={() => onOpenPage({ kind: "track", trackId })}
        onLanePress={(frameIndex) => handleLanePress(frameIndex, track.clip ? "track" : "frame")}
      >
        {track.clip ? (
          <ClipStrip {...stripProps} clip={track.clip} />
        ) : (
          <FrameStrip {...stripProps} isActive={isActive} />
        )}
      </TimelineRow>
      {keyedGroups.length > 0 && (
        <TimelineRow
          {...scrollProps}
          label={keyedGroups.length === 1 ? keyedGroups[0].label : "Keys"}
          accessibilityLabel={`${name} keyframes`}
          icon="material:rhombus-outline"
          isMuted={!visible}
          onLabelPress={() => onOpenPage({ kind: "keyframe", trackId })}
          onLanePress={(frameIndex) => handleLanePress(frameIndex, "keyframe")}
        >
          <KeyframeLane {...stripProps} />
        </TimelineRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT + ROW_GAP, flexDirection: "row", gap: LABEL_GAP },
  label: {
    width: LABEL_WIDTH,
    height: ROW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: LABEL_RADIUS,
  },
  lane: { flex: 1 },
  content: { height: ROW_HEIGHT },
  muted: { opacity: DISABLED_OPACITY },
});
