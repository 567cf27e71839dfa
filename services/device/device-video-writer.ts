import { Platform } from "react-native";

import { MIX_CHANNEL_COUNT, MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import type { ClipFormat } from "@/engine/formats/clip/frame-writer";
import { clamp } from "@/engine/geometry/scalar";
import { awaitPromise } from "@/engine/jobs/job";
import { NativeMediaCodec } from "@/modules/media-codec";
import { createMutex } from "@/services/library/mutex";
import type { VideoWriter } from "@/services/media-codec";

const BITS_PER_PIXEL = 0.25;
const MIN_BITS_PER_SECOND = 1_000_000;
const MAX_BITS_PER_SECOND = 40_000_000;
const ANDROID_11_API_LEVEL = 30;

/** Neither AVAssetWriter nor MediaCodec may be closed while another thread appends to it. */
const runExclusively = createMutex();

export async function openDeviceVideoWriter(
  uri: string,
  { width, height, fps, frameCount, hasSound }: ClipFormat,
): Promise<VideoWriter> {
  const options = {
    width,
    height,
    fps,
    bitsPerSecond: Math.round(
      clamp(width * height * fps * BITS_PER_PIXEL, MIN_BITS_PER_SECOND, MAX_BITS_PER_SECOND),
    ),
    sampleRateHz: MIX_SAMPLE_RATE_HZ,
    channelCount: hasSound ? MIX_CHANNEL_COUNT : 0,
  };
  const isHevc = await runExclusively(() => NativeMediaCodec.openVideoWriter(uri, options));

  return {
    isHevc,
    writeFrame({ pixels }, _frameIndex, soundSamples) {
      const pcmBytes = hasSound ? new Uint8Array(soundSamples.buffer) : null;
      return awaitPromise(
        runExclusively(async () => {
          await NativeMediaCodec.appendVideoFrame(pixels, pcmBytes);
          if (needsSecondFrame(frameCount)) await NativeMediaCodec.appendVideoFrame(pixels, null);
        }),
      );
    },
    finish: () => awaitPromise(runExclusively(() => NativeMediaCodec.finishVideoWriter())),
    dispose: () => void runExclusively(() => NativeMediaCodec.closeVideoWriter()),
  };
}

/** Before Android 11, the last frame takes the duration of the previous one, so a single frame has none. */
function needsSecondFrame(frameCount: number): boolean {
  return frameCount === 1 && Platform.OS === "android" && Platform.Version < ANDROID_11_API_LEVEL;
}
