import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/theme-context";
import { updateKeyframes } from "@/engine/animation/keyframes";
import { convertIndexToTimeMs, getKeyframeIndex } from "@/engine/animation/timeline";
import { replaceKeyframes } from "@/engine/animation/track-edits";
import type { TrackLayer } from "@/engine/drawing/layer";
import { plotKeyframes } from "@/features/timeline/services/keyframe-plot";
import { commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import {
  CELL_RADIUS,
  ROW_HEIGHT,
  type TimelineWindow,
} from "@/features/timeline/services/timeline-layout";
import { usePlayback } from "@/features/timeline/store/playback-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { DraggableItem } from "./draggable-item";

const DIAMOND_SIZE = 11;

interface KeyframeLaneProps {
  readonly trackLayer: TrackLayer;
  readonly timeline: TimelineWindow;
}

/** A diamond for each frame that has keyframes, on the curves of the keyed properties. */
export function KeyframeLane({ trackLayer, timeline }: KeyframeLaneProps): ReactElement {
  const editor = useEditor();
  const playback = usePlayback();
  const theme = useTheme();
  const playheadIndex = useDocument((state) => state.frameIndex);
  const { keyframes } = trackLayer.track;
  const { fps, frameWidth, startX, endX } = timeline;
  const { curvePath, markers } = useMemo(
    () => plotKeyframes(keyframes, timeline),
    [keyframes, timeline],
  );

  function moveKeyframes(frameIndex: number, translationX: number): void {
    const targetIndex = Math.max(0, frameIndex + Math.round(translationX / frameWidth));
    if (targetIndex === frameIndex) return;
    const targets = keyframes.filter(({ timeMs }) => getKeyframeIndex(timeMs, fps) === frameIndex);
    const timeMs = Math.round(convertIndexToTimeMs(targetIndex, fps));
    commitTimelineEdit(
      editor,
      replaceKeyframes(
        trackLayer,
        updateKeyframes(keyframes, targets, { timeMs }),
        "Move keyframe",
      ),
    );
    playback.seek(targetIndex);
  }

  return (
    <>
      <View
        style={[
          styles.lane,
          {
            left: startX,
            backgroundColor: theme.screenBackground,
            boxShadow: `inset 0 0 0 1px ${theme.dividerColor}`,
          },
        ]}
      >
        <Svg width={endX - startX} height={ROW_HEIGHT}>
          <Path d={curvePath} fill="none" stroke={theme.controlBorder} strokeWidth={1.5} />
        </Svg>
      </View>
      {markers.map(({ frameIndex, x, y }) => (
        <DraggableItem
          key={frameIndex}
          testID="keyframe-marker"
          requiresHold={false}
          onDrop={(translationX) => moveKeyframes(frameIndex, translationX)}
          style={[styles.marker, { left: Math.max(x, DIAMOND_SIZE / Math.SQRT2) - ROW_HEIGHT / 2 }]}
        >
          <View
            style={[
              styles.diamond,
              {
                top: y - DIAMOND_SIZE / 2,
                borderColor: theme.labelStrong,
                backgroundColor:
                  frameIndex === playheadIndex ? theme.labelStrong : theme.surfaceBackground,
              },
            ]}
          />
        </DraggableItem>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { position: "absolute", borderRadius: CELL_RADIUS, pointerEvents: "none" },
  marker: { width: ROW_HEIGHT, alignItems: "center" },
  diamond: {
    width: DIAMOND_SIZE,
    height: DIAMOND_SIZE,
    borderWidth: 2,
    borderRadius: 2,
    transform: [{ rotate: "45deg" }],
  },
});
