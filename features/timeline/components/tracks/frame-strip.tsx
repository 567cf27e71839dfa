import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ThemeProvider, useTheme } from "@/context/theme-context";
import { moveFrame } from "@/engine/animation/frame-edits";
import { getPlayheadTimeMs } from "@/engine/animation/playhead";
import { findChildIndexAt, getFrameCount, getFrameStartMs } from "@/engine/animation/timeline";
import type { TrackLayer } from "@/engine/drawing/layer";
import { LayerThumbnail } from "@/features/layers";
import { commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import {
  CELL_GAP,
  CELL_RADIUS,
  convertTimeToX,
  findDropIndex,
  isFullyZoomedIn,
  listFrameCells,
  ROW_HEIGHT,
  type FrameCell,
  type TimelineWindow,
} from "@/features/timeline/services/timeline-layout";
import { usePlaybackState } from "@/features/timeline/store/playback-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { DraggableItem } from "./draggable-item";

const HOLD_MARK = "· · · · ·";

interface FrameStripProps {
  readonly trackLayer: TrackLayer;
  readonly timeline: TimelineWindow;
  readonly isActive: boolean;
}

/** Fills the time from the last frame of a track to the end of the animation. */
function TrackTail({
  trackLayer,
  timeline,
}: Omit<FrameStripProps, "isActive">): ReactElement | null {
  const theme = useTheme();
  const frameCount = useDocument((state) => getFrameCount(state.drawing));
  const left = Math.max(
    timeline.startX,
    convertTimeToX(getFrameStartMs(trackLayer, trackLayer.children.length), timeline),
  );
  const width = Math.min(timeline.endX, frameCount * timeline.frameWidth) - left - CELL_GAP;
  if (width < ROW_HEIGHT / 2) return null;

  return (
    <View style={[styles.tail, { left, width, borderColor: theme.controlBorder }]}>
      {width > 2 * ROW_HEIGHT && (
        <AppText variant="iconCaption" color="labelMuted" numberOfLines={1}>
          {trackLayer.track.repeats ? "Repeats" : "Last frame stays"}
        </AppText>
      )}
    </View>
  );
}

export function FrameStrip({ trackLayer, timeline, isActive }: FrameStripProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const isPlaying = usePlaybackState((state) => state.run !== null);
  const currentIndex = useDocument((state) =>
    findChildIndexAt(trackLayer, getPlayheadTimeMs(state)),
  );
  const marksPlayhead = isActive && !isPlaying && isFullyZoomedIn(timeline);
  const ringColors = {
    borderColor: theme.labelStrong,
    boxShadow: `inset 0 0 0 1.5px ${theme.surfaceBackground}`,
  };

  function dropFrame({ childIndex, left, width }: FrameCell, translationX: number): void {
    const targetIndex = findDropIndex(trackLayer, left + width / 2 + translationX, timeline);
    if (targetIndex !== childIndex)
      commitTimelineEdit(editor, moveFrame(trackLayer, childIndex, targetIndex));
  }

  function renderCell(cell: FrameCell): ReactElement {
    const { childIndex, left, width } = cell;
    const frame = trackLayer.children[childIndex];
    return (
      <DraggableItem
        key={frame.id}
        testID="frame-cell"
        requiresHold
        isEnabled={isFullyZoomedIn(timeline)}
        onDrop={(translationX) => dropFrame(cell, translationX)}
        style={[
          styles.cell,
          {
            left,
            width: Math.max(CELL_GAP, width - CELL_GAP),
            backgroundColor: theme.previewBackground,
          },
        ]}
      >
        <LayerThumbnail layer={frame} size={ROW_HEIGHT} />
        {width > 2 * ROW_HEIGHT && (
          <ThemeProvider colorScheme="light">
            <AppText aria-hidden variant="valueLabel" color="labelMuted">
              {HOLD_MARK}
            </AppText>
          </ThemeProvider>
        )}
        {marksPlayhead && childIndex === currentIndex && (
          <View style={[StyleSheet.absoluteFill, styles.ring, ringColors]} />
        )}
      </DraggableItem>
    );
  }

  return (
    <>
      <TrackTail trackLayer={trackLayer} timeline={timeline} />
      {listFrameCells(trackLayer, timeline).map(renderCell)}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: CELL_RADIUS,
    overflow: "hidden",
  },
  ring: { borderWidth: 2, borderRadius: CELL_RADIUS },
  tail: {
    position: "absolute",
    height: ROW_HEIGHT,
    justifyContent: "center",
    paddingLeft: 10,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: CELL_RADIUS,
  },
});
