import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { memo, type ReactElement, useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { composeMatrices, createScaling } from "@/engine/geometry/matrix";
import { getCanvasToScreenMatrix } from "@/engine/geometry/viewport";
import { useAnimationLifecycle } from "@/features/timeline/hooks/use-animation-lifecycle";
import { getLiveRecordStore } from "@/features/timeline/services/live-record";
import {
  type PlaybackRun,
  usePlayback,
  usePlaybackState,
} from "@/features/timeline/store/playback-store";
import { useDocument, useEditor, useEditorScope } from "@/store/editor-store";

import { LiveRecordSurface } from "./live-record-surface";
import { PrerollBadge } from "./preroll-badge";

function PlaybackSurface({ frameSize, pictureSlot }: PlaybackRun): ReactElement {
  const { stop } = usePlayback();
  const viewport = useStore(useEditor().viewStore, (state) => state.viewport);
  const { width, height } = useDocument((state) => state.drawing);
  const frameToScreen = composeMatrices(
    createScaling(width / frameSize.width, height / frameSize.height),
    getCanvasToScreenMatrix(viewport),
  );
  useEffect(() => pictureSlot.disposePictures, [pictureSlot]);

  return (
    <Pressable
      role="button"
      aria-label="Stop playback"
      onPress={stop}
      style={StyleSheet.absoluteFill}
    >
      <Canvas style={styles.canvas}>
        <Group matrix={frameToScreen}>
          <Picture picture={pictureSlot.picture} />
        </Group>
      </Canvas>
    </Pressable>
  );
}

/** Covers the canvas during playback and Live Record. Mount it for as long as the drawing is open. */
export const PlaybackOverlay = memo(function PlaybackOverlay(): ReactElement {
  const run = usePlaybackState((state) => state.run);
  const isArmed = useStore(getLiveRecordStore(useEditorScope()), (state) => state.isArmed);
  useAnimationLifecycle();

  return (
    <>
      {run && <PlaybackSurface {...run} />}
      <PrerollBadge />
      {isArmed && <LiveRecordSurface />}
    </>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: "none" },
});
