import type { ReactElement } from "react";

import type { IconName } from "@/constants/icon-name";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { getFrameStartMs, getKeyframeIndex, hasPicture } from "@/engine/animation/timeline";
import type { TrackLayer } from "@/engine/drawing/layer";
import { listKeyedGroups } from "@/features/timeline/services/keyframe-groups";
import { activateTrack, selectActiveTrack } from "@/features/timeline/services/timeline-commands";
import { findTappedIndex, isFullyZoomedIn } from "@/features/timeline/services/timeline-layout";
import type { TimelinePage } from "@/features/timeline/services/timeline-page";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { ClipStrip } from "./clip-strip";
import { FrameStrip } from "./frame-strip";
import { KeyframeLane } from "./keyframe-lane";
import type { ScrollProps } from "./scrolling-lane";
import { TimelineRow } from "./timeline-row";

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
  const { timeline } = scrollProps;
  const stripProps = { trackLayer, timeline };

  function handleLanePress(x: number, kind: "track" | "frame" | "keyframe"): void {
    const playheadIndex = editor.documentStore.getState().frameIndex;
    const snapIndexes =
      kind === "keyframe"
        ? track.keyframes.map(({ timeMs }) => getKeyframeIndex(timeMs, timeline.fps))
        : [playheadIndex];
    const frameIndex = findTappedIndex(x, snapIndexes, timeline);
    const isRepeated = frameIndex === playheadIndex && (isActive || kind !== "frame");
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
        hidesPlayhead={isActive && isWithinFrames && isFullyZoomedIn(timeline)}
        onLabelPress={() => onOpenPage({ kind: "track", trackId })}
        onLanePress={(x) => handleLanePress(x, track.clip ? "track" : "frame")}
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
          onLanePress={(x) => handleLanePress(x, "keyframe")}
        >
          <KeyframeLane {...stripProps} />
        </TimelineRow>
      )}
    </>
  );
}
