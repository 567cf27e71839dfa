import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
  type VideoCodec,
} from "mediabunny";

import { MIX_CHANNEL_COUNT, MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { SeekableByteSink } from "@/engine/formats/export/byte-sink";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

const AUDIO_CONFIG = {
  codec: "pcm-s16",
  sampleRate: MIX_SAMPLE_RATE_HZ,
  numberOfChannels: MIX_CHANNEL_COUNT,
} as const;
const COLOR_SPACE = {
  primaries: "bt709",
  transfer: "bt709",
  matrix: "bt709",
  fullRange: false,
} as const;

/** A codec in which every frame is a key frame. */
interface IntraCodec {
  readonly container: "mov" | "mp4";
  readonly codec: VideoCodec;
  readonly codecString: string;
  readonly description?: Uint8Array;
  encodeFrame(image: PixelImage): Job<Uint8Array>;
}

/** The muxer writes from promises and the sink is written from a job, so a queue stands between them. */
function createSinkTarget(sink: SeekableByteSink): { target: StreamTarget; flush(): Job } {
  const pendingChunks: StreamTargetChunk[] = [];
  let byteCount = 0;
  return {
    target: new StreamTarget(
      new WritableStream({ write: (chunk) => void pendingChunks.push(chunk) }),
    ),
    *flush() {
      for (const { position, data } of pendingChunks.splice(0)) {
        const overlapCount = Math.min(data.length, byteCount - position);
        if (overlapCount > 0) yield* sink.overwrite(position, data.subarray(0, overlapCount));
        yield* sink.write(data.subarray(overlapCount));
        byteCount += data.length - overlapCount;
      }
    },
  };
}

/** Muxes video and PCM sound. */
export function createMovieWriter(
  { width, height, fps, hasSound }: ClipFormat,
  sink: SeekableByteSink,
  { container, codec, codecString, description, encodeFrame }: IntraCodec,
): FrameWriter {
  const { target, flush } = createSinkTarget(sink);
  const OutputFormat = container === "mov" ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({ format: new OutputFormat({ fastStart: false }), target });
  const videoConfig = {
    codec: codecString,
    codedWidth: width,
    codedHeight: height,
    colorSpace: COLOR_SPACE,
    description,
  };
  const videoSource = new EncodedVideoPacketSource(codec);
  const audioSource = new EncodedAudioPacketSource(AUDIO_CONFIG.codec);
  output.addVideoTrack(videoSource, { frameRate: fps });
  if (hasSound) output.addAudioTrack(audioSource);
  let encodedFrame: { image: PixelImage; bytes: Uint8Array } | null = null;
  let sampleCount = 0;

  function addSound(samples: Int16Array): Promise<void> {
    const addedCount = samples.length / MIX_CHANNEL_COUNT;
    const packet = new EncodedPacket(
      new Uint8Array(samples.buffer),
      "key",
      sampleCount / MIX_SAMPLE_RATE_HZ,
      addedCount / MIX_SAMPLE_RATE_HZ,
    );
    sampleCount += addedCount;
    return audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
  }

  return {
    *writeFrame(image, frameIndex, soundSamples) {
      if (frameIndex === 0) yield* awaitPromise(output.start());
      if (encodedFrame?.image !== image) encodedFrame = { image, bytes: yield* encodeFrame(image) };
      const packet = new EncodedPacket(encodedFrame.bytes, "key", frameIndex / fps, 1 / fps);
      yield* awaitPromise(videoSource.add(packet, { decoderConfig: videoConfig }));
      if (hasSound) yield* awaitPromise(addSound(soundSamples));
      yield* flush();
    },
    *finish() {
      yield* awaitPromise(output.finalize());
      yield* flush();
    },
  };
}
