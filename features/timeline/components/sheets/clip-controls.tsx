import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { MS_PER_SECOND } from "@/engine/animation/timeline";
import { updateTrack } from "@/engine/animation/track-edits";
import type { TrackLayer } from "@/engine/drawing/layer";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import type { MediaClip } from "@/engine/drawing/track";
import { useAsyncResult } from "@/features/timeline/hooks/use-async-result";
import { getClipUri } from "@/features/timeline/services/editor-media";
import { useEditorScope } from "@/store/editor-store";

import { EditSlider } from "./edit-slider";

const TIME_STEP_MS = 10;
const MIN_CLIP_DURATION_MS = 100;
/** How much later than now the slider can start a clip. */
const OFFSET_RANGE_MS = 10_000;

function formatSeconds(timeMs: number): string {
  return `${(timeMs / MS_PER_SECOND).toFixed(2)} s`;
}

export function ClipPreview({ source }: Pick<MediaClip, "source">): ReactElement {
  const scope = useEditorScope();
  const { Preview } = scope.services.video;
  const uri = useAsyncResult(useCallback(() => getClipUri(scope, { source }), [scope, source]));
  return (
    <View style={styles.frame}>{uri !== null && <Preview uri={uri} style={styles.video} />}</View>
  );
}

interface ClipSlidersProps {
  readonly trackLayer: TrackLayer;
  readonly clip: MediaClip;
}

export function ClipSliders({ trackLayer, clip }: ClipSlidersProps): ReactElement {
  const { source, offsetMs, trimStartMs, trimEndMs } = clip;
  const timeRange = {
    min: 0,
    max: source.durationMs,
    step: TIME_STEP_MS,
    formatValue: formatSeconds,
  };
  const updateClip = (changes: Partial<MediaClip>, title: string): LayerEdit =>
    updateTrack(trackLayer, { clip: { ...clip, ...changes } }, title);

  return (
    <>
      <EditSlider
        {...timeRange}
        label="Starts at"
        max={offsetMs + OFFSET_RANGE_MS}
        value={offsetMs}
        createEdit={(timeMs) => updateClip({ offsetMs: timeMs }, "Move clip")}
      />
      <EditSlider
        {...timeRange}
        label="Trim start"
        value={trimStartMs}
        createEdit={(timeMs) =>
          updateClip(
            { trimStartMs: Math.min(timeMs, trimEndMs - MIN_CLIP_DURATION_MS) },
            "Trim clip",
          )
        }
      />
      <EditSlider
        {...timeRange}
        label="Trim end"
        value={trimEndMs}
        createEdit={(timeMs) =>
          updateClip(
            { trimEndMs: Math.max(timeMs, trimStartMs + MIN_CLIP_DURATION_MS) },
            "Trim clip",
          )
        }
      />
      {source.waveform && (
        <EditSlider
          label="Volume"
          min={0}
          max={1}
          step={0.01}
          value={clip.volume}
          createEdit={(volume) => updateClip({ volume }, "Volume")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, borderRadius: 18, backgroundColor: "black", overflow: "hidden" },
  video: { width: "100%", height: "100%" },
});
