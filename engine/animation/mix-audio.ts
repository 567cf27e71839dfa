import type { MediaClip } from "@/engine/drawing/track";
import { awaitPromise, type Job } from "@/engine/jobs/job";

import type { MediaDecoder } from "./media-decoder";
import type { PcmAudio } from "./pcm-audio";
import { convertIndexToTimeMs, countFramesBefore, getClipEndMs, getSourceTimeMs } from "./timeline";

export const MIX_SAMPLE_RATE_HZ = 48_000;
export const MIX_CHANNEL_COUNT = 2;

const MAX_SAMPLE_VALUE = 32_767;
const SAMPLES_PER_YIELD = 4096;
/** Covers the source samples that interpolation reads past the end of a block. */
const DECODE_MARGIN_MS = 2;

/** Adds `audio` to the stereo `output`, resampling linearly. Mono goes to both channels. */
function* addResampled(
  output: Int16Array,
  { samples, sampleRateHz, channelCount }: PcmAudio,
  volume: number,
): Job {
  const step = sampleRateHz / MIX_SAMPLE_RATE_HZ;
  const sampleCount = Math.min(
    output.length / MIX_CHANNEL_COUNT,
    Math.floor((samples.length / channelCount - 1) / step),
  );
  for (let channel = 0; channel < MIX_CHANNEL_COUNT; channel++) {
    const sourceChannel = Math.min(channel, channelCount - 1);
    for (let index = 0; index < sampleCount; index++) {
      const position = index * step;
      const sourceIndex = Math.floor(position);
      const sourceOffset = sourceIndex * channelCount + sourceChannel;
      const slope = samples[sourceOffset + channelCount] - samples[sourceOffset];
      const offset = index * MIX_CHANNEL_COUNT + channel;
      const sum =
        output[offset] + (samples[sourceOffset] + slope * (position - sourceIndex)) * volume;
      output[offset] = Math.max(-MAX_SAMPLE_VALUE, Math.min(MAX_SAMPLE_VALUE, sum));
      if (index % SAMPLES_PER_YIELD === 0) yield;
    }
  }
}

/**
 * Returns the interleaved stereo mix of `clips` between two timeline times. Both times snap to one
 * sample grid, so consecutive blocks neither drift nor overlap.
 */
export function* mixAudio(
  decoder: MediaDecoder,
  clips: readonly MediaClip[],
  startMs: number,
  endMs: number,
): Job<Int16Array> {
  const getSampleIndex = (timeMs: number): number => countFramesBefore(timeMs, MIX_SAMPLE_RATE_HZ);
  const getOffset = (timeMs: number): number =>
    (getSampleIndex(timeMs) - getSampleIndex(startMs)) * MIX_CHANNEL_COUNT;
  const output = new Int16Array(getOffset(endMs));

  for (const clip of clips) {
    const overlapStartMs = Math.max(startMs, clip.offsetMs);
    const overlapEndMs = Math.min(endMs, getClipEndMs(clip));
    if (overlapStartMs >= overlapEndMs) continue;
    const firstSampleMs = convertIndexToTimeMs(getSampleIndex(overlapStartMs), MIX_SAMPLE_RATE_HZ);
    const audio = yield* awaitPromise(
      decoder.decodeAudio(
        clip.source,
        getSourceTimeMs(clip, firstSampleMs),
        overlapEndMs - overlapStartMs + DECODE_MARGIN_MS,
      ),
    );
    yield* addResampled(
      output.subarray(getOffset(overlapStartMs), getOffset(overlapEndMs)),
      audio,
      clip.volume,
    );
  }
  return output;
}
