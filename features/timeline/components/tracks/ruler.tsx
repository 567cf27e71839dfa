import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { computeHitSlop } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { PILL_RADIUS } from "@/constants/layout";
import {
  CELL_GAP,
  FULL_FRAME_WIDTH,
  getFrameCenterX,
  listRulerIndexes,
  RULER_HEIGHT,
} from "@/features/timeline/services/timeline-layout";
import { usePlayback, usePlaybackState } from "@/features/timeline/store/playback-store";
import { useDocument } from "@/store/editor-store";

import { ScrollingLane, type ScrollProps } from "./scrolling-lane";

const SLOT_WIDTH = FULL_FRAME_WIDTH - CELL_GAP;
const NUMBER_MIN_WIDTH = 30;

/** The frame numbers. A tap or a drag moves the playhead. */
export function Ruler({ timeline, scrollX }: ScrollProps): ReactElement {
  const playback = usePlayback();
  const frameIndex = useDocument((state) => state.frameIndex);
  const isPlaying = usePlaybackState((state) => state.run !== null);
  const seekToTouch = ({ x }: { x: number }): void =>
    playback.seek(Math.floor((x + scrollX.get()) / timeline.frameWidth));

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ top: 2 * computeHitSlop(RULER_HEIGHT) })
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);

  const getCenterX = (index: number): number =>
    Math.max(NUMBER_MIN_WIDTH / 2, getFrameCenterX(index, timeline));
  const isClearOfPlayhead = (index: number): boolean =>
    Math.abs(getCenterX(index) - getCenterX(frameIndex)) > NUMBER_MIN_WIDTH;
  const rulerIndexes = listRulerIndexes(timeline);
  const labeledIndexes = isPlaying
    ? rulerIndexes
    : [...rulerIndexes.filter(isClearOfPlayhead), frameIndex];

  function renderLabel(index: number): ReactElement {
    const isCurrent = index === frameIndex && !isPlaying;
    return (
      <View key={index} style={[styles.slot, { left: getCenterX(index) - SLOT_WIDTH / 2 }]}>
        <View style={styles.number}>
          {isCurrent && <SelectionGradient radius={PILL_RADIUS} />}
          <AppText
            variant={isCurrent ? "valueLabel" : "detailLabel"}
            color={isCurrent ? "labelOnSelection" : "labelMuted"}
            maxFontSizeMultiplier={1}
          >
            {index + 1}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <GestureDetector gesture={scrub}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playhead"
        aria-valuetext={`Frame ${frameIndex + 1}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.stepFrame(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        style={styles.ruler}
      >
        <ScrollingLane timeline={timeline} scrollX={scrollX}>
          {labeledIndexes.map(renderLabel)}
        </ScrollingLane>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { flex: 1, height: RULER_HEIGHT },
  slot: { position: "absolute", top: 4, width: SLOT_WIDTH, alignItems: "center" },
  number: {
    minWidth: NUMBER_MIN_WIDTH,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
  },
});
