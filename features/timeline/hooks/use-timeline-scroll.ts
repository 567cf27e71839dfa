import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  clamp,
  type SharedValue,
  useAnimatedReaction,
  withDecay,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getTimelineFps } from "@/engine/animation/timeline";
import { selectShownFrameCount } from "@/features/timeline/services/timeline-commands";
import type { TimelineWindow } from "@/features/timeline/services/timeline-layout";
import { usePlaybackState } from "@/features/timeline/store/playback-store";
import { useDocument } from "@/store/editor-store";

/** Room past the end, for placing later keyframes. */
const TRAILING_SECOND_COUNT = 10;
const ACTIVATION_DISTANCE = 10;

interface TimelineScroll {
  readonly timeline: TimelineWindow;
  readonly scrollGesture: PanGesture;
}

/**
 * Scrolls all rows together and keeps the playhead in view. During playback the whole animation fits
 * `viewWidth`, so that nothing has to scroll or render.
 */
export function useTimelineScroll(
  viewWidth: number,
  scrollX: SharedValue<number>,
  pausedFrameWidth: number,
): TimelineScroll {
  const fps = useDocument((state) => getTimelineFps(state.drawing));
  const frameIndex = useDocument((state) => state.frameIndex);
  const frameCount = useDocument(selectShownFrameCount);
  const playedFrameCount = usePlaybackState((state) => state.run?.frameCount);
  const [pageIndex, setPageIndex] = useState(0);

  const frameWidth = Math.min(pausedFrameWidth, viewWidth / (playedFrameCount ?? 1));
  const maxScrollX = playedFrameCount
    ? 0
    : Math.max(0, (frameCount + TRAILING_SECOND_COUNT * fps) * frameWidth - viewWidth);
  const shownPageIndex = playedFrameCount ? 0 : pageIndex;

  useAnimatedReaction(
    () => Math.round(scrollX.get() / viewWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );

  const revealPlayhead = useEffectEvent(() => {
    const revealingX = clamp(
      scrollX.get(),
      (frameIndex + 2) * frameWidth - viewWidth,
      (frameIndex - 1) * frameWidth,
    );
    scrollX.set(clamp(revealingX, 0, maxScrollX));
  });
  // A zoom keeps its own anchor in view, so `frameWidth` is not a dependency.
  useEffect(() => revealPlayhead(), [frameIndex, frameCount, playedFrameCount, viewWidth]);

  return {
    timeline: useMemo(
      () => ({
        fps,
        frameWidth,
        startX: Math.max(0, shownPageIndex - 1) * viewWidth,
        endX: (shownPageIndex + 2) * viewWidth,
      }),
      [fps, frameWidth, shownPageIndex, viewWidth],
    ),
    scrollGesture: Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .maxPointers(1)
      .enableTrackpadTwoFingerGesture(true)
      .onBegin(() => cancelAnimation(scrollX))
      .onChange(({ changeX }) => scrollX.set(clamp(scrollX.get() - changeX, 0, maxScrollX)))
      .onEnd(({ velocityX }) =>
        scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, maxScrollX] })),
      ),
  };
}
