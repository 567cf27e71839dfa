import { awaitPromise, type Job } from "@/engine/jobs/job";

import type { PcmAudio } from "./pcm-audio";
import { MS_PER_SECOND } from "./timeline";

const BUCKET_DURATION_MS = 10;
const BUCKETS_PER_BLOCK = 1000;
/** Reading every seventh sample finds the peaks well enough to draw. Being odd, it visits both channels. */
const SAMPLE_STRIDE = 7;
const MAX_LEVEL = 255;
const MAX_AMPLITUDE = 32_768;

function findPeakAmplitude(samples: Int16Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE)
    peak = Math.max(peak, Math.abs(samples[index]));
  return peak;
}

/** Returns the peak level of each bucket. A square root keeps quiet speech visible. */
export function* computeWaveform(
  durationMs: number,
  decodeAudio: (startMs: number, durationMs: number) => Promise<PcmAudio>,
): Job<Uint8Array> {
  const waveform = new Uint8Array(Math.ceil(durationMs / BUCKET_DURATION_MS));
  for (let startIndex = 0; startIndex < waveform.length; startIndex += BUCKETS_PER_BLOCK) {
    const { samples, sampleRateHz, channelCount } = yield* awaitPromise(
      decodeAudio(startIndex * BUCKET_DURATION_MS, BUCKETS_PER_BLOCK * BUCKET_DURATION_MS),
    );
    const bucketLength = (sampleRateHz * channelCount * BUCKET_DURATION_MS) / MS_PER_SECOND;
    const levels = waveform.subarray(startIndex, startIndex + BUCKETS_PER_BLOCK);
    for (let index = 0; index < levels.length; index++) {
      const peak = findPeakAmplitude(
        samples.subarray(index * bucketLength, (index + 1) * bucketLength),
      );
      levels[index] = Math.sqrt(peak / MAX_AMPLITUDE) * MAX_LEVEL;
      yield;
    }
  }
  return waveform;
}

/** Returns the peak level between two source times, from 0 to 1. */
export function getWaveformLevel(waveform: Uint8Array, startMs: number, endMs: number): number {
  const levels = waveform.subarray(
    Math.floor(startMs / BUCKET_DURATION_MS),
    Math.ceil(endMs / BUCKET_DURATION_MS),
  );
  return levels.reduce((peak, level) => Math.max(peak, level), 0) / MAX_LEVEL;
}
