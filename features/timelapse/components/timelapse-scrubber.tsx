import { Image } from "expo-image";
import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { useJobResult } from "@/components/use-job-result";
import { useServices } from "@/context/services-context";
import { useTheme } from "@/context/theme-context";
import {
  createTimelapseSource,
  getTimelapseDurationMs,
  type Timelapse,
} from "@/engine/animation/timelapse";
import type { Job } from "@/engine/jobs/job";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import type { RenderedDrawing } from "@/engine/render/render-region";
import { updateThumbnail } from "@/engine/render/render-thumbnail";

export const SCRUBBER_SECTION_COUNT = 8;
const THUMBNAIL_SIDE_PX = 192;
const HANDLE_WIDTH = 6;

/** Returns a PNG data URI for the middle of each section. */
function* renderSections(context: RenderContext, timelapse: Timelapse): Job<string[]> {
  const source = createTimelapseSource(timelapse, getTimelapseDurationMs(timelapse));
  const uris: string[] = [];
  let rendered: RenderedDrawing | null = null;
  for (let index = 0; index < SCRUBBER_SECTION_COUNT; index++) {
    const frameIndex = Math.floor(((index + 0.5) * source.frameCount) / SCRUBBER_SECTION_COUNT);
    const drawing = yield* source.getFrame(frameIndex, THUMBNAIL_SIDE_PX);
    rendered = yield* updateThumbnail(context, drawing, THUMBNAIL_SIDE_PX, rendered);
    uris.push(encodePngDataUri(context.skia, rendered.image));
  }
  return uris;
}

interface TimelapseScrubberProps {
  readonly timelapse: Timelapse;
  readonly progress: SharedValue<number>;
  readonly valueText: string;
  readonly onSeek: (fraction: number) => void;
}

export function TimelapseScrubber({
  timelapse,
  progress,
  valueText,
  onSeek,
}: TimelapseScrubberProps): ReactElement {
  const { renderContext } = useServices();
  const theme = useTheme();
  const [width, setWidth] = useState(1);
  const uris = useJobResult(
    useCallback(() => renderSections(renderContext, timelapse), [renderContext, timelapse]),
    // A background job would wait for as long as playback renders ahead.
    "interactive",
  );
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * width }],
  }));
  const handleColors = {
    backgroundColor: theme.labelStrong,
    boxShadow: `0 0 0 2px ${theme.screenBackground}`,
  };
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .onBegin(({ x }) => onSeek(x / width))
    .onUpdate(({ x }) => onSeek(x / width));

  return (
    <GestureDetector gesture={scrub}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            progress.get() +
              (nativeEvent.actionName === "increment" ? 1 : -1) / SCRUBBER_SECTION_COUNT,
          )
        }
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        style={styles.scrubber}
      >
        <View
          style={[
            styles.strip,
            { backgroundColor: theme.controlBackground, boxShadow: theme.surfaceShadow },
          ]}
        >
          {uris?.map((uri, index) => (
            <Image key={index} source={uri} alt="" cachePolicy="none" style={styles.thumbnail} />
          ))}
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: theme.scrimBackground },
              progressStyle,
            ]}
          />
        </View>
        <Animated.View style={[styles.handle, handleColors, progressStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingVertical: 5 },
  strip: {
    height: 48,
    flexDirection: "row",
    gap: 1,
    borderRadius: 14,
    overflow: "hidden",
    pointerEvents: "none",
  },
  thumbnail: { flex: 1 },
  handle: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -HANDLE_WIDTH / 2,
    width: HANDLE_WIDTH,
    borderRadius: HANDLE_WIDTH / 2,
  },
});
