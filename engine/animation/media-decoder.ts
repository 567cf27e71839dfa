import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import type { LayerId } from "@/engine/drawing/layer";
import type { MediaSource } from "@/engine/drawing/track";

import type { VideoFrames } from "./evaluate-drawing";
import type { PcmAudio } from "./pcm-audio";
import { convertIndexToTimeMs, convertTimeToIndex, isClipActive, listTracks } from "./timeline";

/** A time on the boundary of two video frames could decode as the earlier one. */
const VIDEO_TIME_BIAS_MS = 1;

export interface MediaDecoder {
  decodeAudio(source: MediaSource, startMs: number, durationMs: number): Promise<PcmAudio>;
  decodeVideoFrame(source: MediaSource, timeMs: number, maxSidePx: number): Promise<Uint8Array>;
}

interface VideoPosition {
  readonly trackId: LayerId;
  readonly source: MediaSource;
  readonly sourceTimeMs: number;
}

/** Returns the position in each video that shows at `timeMs`, sampled at the rate of its track. */
export function listVideoPositions(drawing: Drawing, timeMs: number): VideoPosition[] {
  return listTracks(drawing).flatMap(({ id, visible, opacity, track: { clip, fps } }) => {
    if (!visible || opacity === 0 || !clip?.source.video || !isClipActive(clip, timeMs)) return [];
    const elapsedMs = convertIndexToTimeMs(convertTimeToIndex(timeMs - clip.offsetMs, fps), fps);
    const sourceTimeMs = clip.trimStartMs + elapsedMs + VIDEO_TIME_BIAS_MS;
    return { trackId: id, source: clip.source, sourceTimeMs };
  });
}

export async function loadVideoFrames(
  decoder: MediaDecoder,
  drawing: Drawing,
  timeMs: number,
  maxSidePx: number,
): Promise<VideoFrames> {
  const frames = new Map<LayerId, ContentBlob>();
  for (const { trackId, source, sourceTimeMs } of listVideoPositions(drawing, timeMs)) {
    const bytes = await decoder.decodeVideoFrame(source, sourceTimeMs, maxSidePx);
    frames.set(trackId, createContentBlob(bytes));
  }
  return frames;
}
