import { Gesture, type PinchGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { clamp } from "@/engine/geometry/scalar";
import { selectShownFrameCount } from "@/features/timeline/services/timeline-commands";
import { FULL_FRAME_WIDTH, LANE_OFFSET } from "@/features/timeline/services/timeline-layout";
import { getTimelineZoomStore } from "@/features/timeline/store/timeline-zoom-store";
import { useDocument, useEditorScope } from "@/store/editor-store";

/** The ratio of two adjacent levels. Discrete levels limit the renders and thumbnails of a pinch. */
const LEVEL_RATIO = 1.25;
/** The furthest level of an animation that is short enough to fit earlier. */
const MIN_FURTHEST_LEVEL = 6;

interface TimelineZoom {
  readonly frameWidth: number;
  readonly isZoomedOut: boolean;
  /** Switches between the full frame width and the whole animation. */
  readonly toggleZoom: () => void;
  readonly zoomGesture: PinchGesture;
}

function convertScaleToLevel(scale: number): number {
  return -Math.log(scale) / Math.log(LEVEL_RATIO);
}

function getFrameWidth(zoomOutLevel: number): number {
  return FULL_FRAME_WIDTH / LEVEL_RATIO ** zoomOutLevel;
}

export function useTimelineZoom(viewWidth: number, scrollX: SharedValue<number>): TimelineZoom {
  const scope = useEditorScope();
  const store = getTimelineZoomStore(scope);
  const zoomOutLevel = useStore(store, (state) => state.zoomOutLevel);
  const fullWidth = useDocument(selectShownFrameCount) * FULL_FRAME_WIDTH;
  const furthestLevel = Math.max(
    MIN_FURTHEST_LEVEL,
    Math.ceil(convertScaleToLevel(viewWidth / fullWidth)),
  );
  const pinchStartLevel = useSharedValue(0);

  /** Keeps the time at `anchorX`, a position in the visible lane, in place. */
  function setLevel(level: number, anchorX: number): void {
    const scale = getFrameWidth(level) / getFrameWidth(store.getState().zoomOutLevel);
    scrollX.set(Math.max(0, (scrollX.get() + anchorX) * scale - anchorX));
    store.setState({ zoomOutLevel: level });
  }

  function toggleZoom(): void {
    const playheadX = scope.editor.documentStore.getState().frameIndex * FULL_FRAME_WIDTH;
    scrollX.set(zoomOutLevel > 0 ? Math.max(0, playheadX - viewWidth / 2) : 0);
    store.setState({ zoomOutLevel: zoomOutLevel > 0 ? 0 : furthestLevel });
  }

  return {
    frameWidth: getFrameWidth(zoomOutLevel),
    isZoomedOut: zoomOutLevel > 0,
    toggleZoom,
    zoomGesture: Gesture.Pinch()
      .runOnJS(true)
      .withTestId("timeline-pinch")
      .onStart(() => pinchStartLevel.set(store.getState().zoomOutLevel))
      .onUpdate(({ scale, focalX }) => {
        const level = pinchStartLevel.get() + Math.round(convertScaleToLevel(scale));
        setLevel(clamp(level, 0, furthestLevel), focalX - LANE_OFFSET);
      }),
  };
}
