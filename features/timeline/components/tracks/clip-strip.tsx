import { Image } from "expo-image";
import { memo, type ReactElement, useCallback } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/context/theme-context";
import { getClipEndMs, getSourceTimeMs } from "@/engine/animation/timeline";
import { updateTrack } from "@/engine/animation/track-edits";
import { getWaveformLevel } from "@/engine/animation/waveform";
import type { TrackLayer } from "@/engine/drawing/layer";
import type { MediaClip, MediaSource } from "@/engine/drawing/track";
import { LEVEL_BAR_SPACING, LevelBars } from "@/features/timeline/components/level-bars";
import { useAsyncResult } from "@/features/timeline/hooks/use-async-result";
import { getMediaCache } from "@/features/timeline/services/editor-media";
import { commitTimelineEdit } from "@/features/timeline/services/timeline-commands";
import {
  CELL_RADIUS,
  convertTimeToX,
  convertXToTimeMs,
  FULL_FRAME_WIDTH,
  ROW_HEIGHT,
  type TimelineWindow,
} from "@/features/timeline/services/timeline-layout";
import { useEditor, useEditorScope } from "@/store/editor-store";

import { DraggableItem } from "./draggable-item";

const THUMBNAIL_WIDTH = 2 * FULL_FRAME_WIDTH;

/** A part of a media file, `width` points wide. */
interface ClipContentProps {
  readonly source: MediaSource;
  readonly startMs: number;
  readonly msPerPoint: number;
  readonly width: number;
}

function Filmstrip({ source, startMs, msPerPoint, width }: ClipContentProps): ReactElement {
  const scope = useEditorScope();
  const thumbnails = useAsyncResult(
    useCallback(async () => {
      const timesMs = Array.from(
        { length: Math.ceil(width / THUMBNAIL_WIDTH) },
        (_, index) => startMs + index * THUMBNAIL_WIDTH * msPerPoint,
      );
      return scope.services.video.createThumbnails(
        await getMediaCache(scope).getPath(source),
        timesMs,
      );
    }, [scope, source, startMs, msPerPoint, width]),
  );

  return (
    <>
      {thumbnails?.map((thumbnail, index) => (
        <Image key={index} source={thumbnail} alt="" cachePolicy="none" style={styles.thumbnail} />
      ))}
    </>
  );
}

function Waveform({
  source: { waveform },
  startMs,
  msPerPoint,
  width,
}: ClipContentProps): ReactElement | null {
  if (!waveform) return null;
  const barMs = LEVEL_BAR_SPACING * msPerPoint;
  const levels = Array.from({ length: Math.floor(width / LEVEL_BAR_SPACING) }, (_, index) =>
    getWaveformLevel(waveform, startMs + index * barMs, startMs + (index + 1) * barMs),
  );
  return <LevelBars levels={levels} height={ROW_HEIGHT} color="labelStrong" />;
}

interface ClipStripProps {
  readonly trackLayer: TrackLayer;
  readonly clip: MediaClip;
  readonly timeline: TimelineWindow;
}

export const ClipStrip = memo(function ClipStrip({
  trackLayer,
  clip,
  timeline,
}: ClipStripProps): ReactElement | null {
  const editor = useEditor();
  const theme = useTheme();
  const left = Math.max(timeline.startX, convertTimeToX(clip.offsetMs, timeline));
  const width = Math.min(timeline.endX, convertTimeToX(getClipEndMs(clip), timeline)) - left;
  const Content = clip.source.video ? Filmstrip : Waveform;
  if (width <= 0) return null;

  function moveClip(translationX: number): void {
    const offsetMs = Math.max(0, clip.offsetMs + convertXToTimeMs(translationX, timeline));
    if (offsetMs !== clip.offsetMs)
      commitTimelineEdit(
        editor,
        updateTrack(trackLayer, { clip: { ...clip, offsetMs } }, "Move clip"),
      );
  }

  return (
    <DraggableItem
      testID="clip"
      requiresHold
      onDrop={moveClip}
      style={[styles.clip, { left, width, backgroundColor: theme.controlBackground }]}
    >
      <Content
        source={clip.source}
        startMs={Math.max(0, getSourceTimeMs(clip, convertXToTimeMs(left, timeline)))}
        msPerPoint={convertXToTimeMs(1, timeline)}
        width={width}
      />
    </DraggableItem>
  );
});

const styles = StyleSheet.create({
  clip: { flexDirection: "row", borderRadius: CELL_RADIUS, overflow: "hidden" },
  thumbnail: { width: THUMBNAIL_WIDTH, height: ROW_HEIGHT, pointerEvents: "none" },
});
