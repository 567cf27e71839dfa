import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { CanvasHint } from "@/components/canvas-hint";
import { MAX_TRACK_SCALE, MIN_TRACK_SCALE } from "@/engine/animation/keyframes";
import type { LiveTake } from "@/engine/animation/live-take";
import { clamp } from "@/engine/geometry/scalar";
import { convertScreenToCanvas } from "@/engine/geometry/viewport";
import { getLiveRecordStore, startTake } from "@/features/timeline/services/live-record";
import { selectTargetTrack } from "@/features/timeline/services/timeline-commands";
import { usePlayback, usePlaybackState } from "@/features/timeline/store/playback-store";
import { useDocument, useEditorScope } from "@/store/editor-store";

/** Turns a drag, pinch or twist into moves of the target track. Lifting the fingers ends the take. */
export function LiveRecordSurface(): ReactElement {
  const scope = useEditorScope();
  const playback = usePlayback();
  const isPlaying = usePlaybackState((state) => state.run !== null);
  const trackName = useDocument((state) => selectTargetTrack(state)?.name);
  const applyMove: LiveTake["applyMove"] = (getChanges) =>
    getLiveRecordStore(scope).getState().take?.applyMove(getChanges);

  const pan = Gesture.Pan()
    .withTestId("live-record-pan")
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(0)
    .onBegin(() => startTake(scope))
    .onChange(({ changeX, changeY }) => {
      const viewport = { ...scope.editor.getViewport(), origin: { x: 0, y: 0 } };
      const offset = convertScreenToCanvas(viewport, { x: changeX, y: changeY });
      applyMove(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
    })
    .onFinalize(() => playback.stop());
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      applyMove(({ scale }) => ({
        scale: clamp(scale * scaleChange, MIN_TRACK_SCALE, MAX_TRACK_SCALE),
      })),
    );
  const twist = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ rotationChange }) => {
      const direction = scope.editor.getViewport().flipped ? -1 : 1;
      applyMove(({ rotation }) => ({ rotation: rotation + direction * rotationChange }));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, twist)}>
      <View aria-label="Live Record area" style={StyleSheet.absoluteFill}>
        {!isPlaying && trackName !== undefined && (
          <CanvasHint text={`Drag, pinch or twist “${trackName}”`} />
        )}
      </View>
    </GestureDetector>
  );
}
