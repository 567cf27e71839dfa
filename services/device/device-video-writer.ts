import { MIX_CHANNEL_COUNT, MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import type { ClipFormat } from "@/engine/formats/clip/frame-writer";
import { clamp } from "@/engine/geometry/scalar";
import { awaitPromise } from "@/engine/jobs/job";
import { NativeMediaCodec } from "@/modules/media-codec";
import type { VideoWriter } from "@/services/media-codec";

const BITS_PER_PIXEL = 0.25;
const MIN_BITS_PER_SECOND = 1_000_000;
const MAX_BITS_PER_SECOND = 40_000_000;

export async function openDeviceVideoWriter(
  uri: string,
  { width, height, fps, hasSound }: ClipFormat,
): Promise<VideoWriter> {
  const isHevc = await NativeMediaCodec.openVideoWriter(uri, {
    width,
    height,
    fps,
    bitsPerSecond: Math.round(
      clamp(width * height * fps * BITS_PER_PIXEL, MIN_BITS_PER_SECOND, MAX_BITS_PER_SECOND),
    ),
    sampleRateHz: MIX_SAMPLE_RATE_HZ,
    channelCount: hasSound ? MIX_CHANNEL_COUNT : 0,
  });

  return {
    isHevc,
    writeFrame: ({ pixels }, _frameIndex, soundSamples) =>
      awaitPromise(
        NativeMediaCodec.appendVideoFrame(
          pixels,
          hasSound ? new Uint8Array(soundSamples.buffer) : null,
        ),
      ),
    finish: () => awaitPromise(NativeMediaCodec.finishVideoWriter()),
    dispose: () => NativeMediaCodec.closeVideoWriter(),
  };
}
