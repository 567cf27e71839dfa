import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { SeekableByteSink } from "@/engine/formats/export/byte-sink";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

import {
  encodeFileType,
  encodeMediaDataHeader,
  encodeMovieIndex,
  MEDIA_DATA_HEADER_BYTE_COUNT,
  type MediaChunk,
} from "./movie-boxes";
import type { VideoCodec } from "./sample-entries";

/** A codec in which every frame is a key frame. */
interface IntraCodec extends VideoCodec {
  encodeFrame(image: PixelImage): Job<Uint8Array>;
}

/** Writes each frame and its PCM sound as soon as it is encoded, and the index after the last one. */
export function createMovieWriter(
  format: ClipFormat,
  sink: SeekableByteSink,
  codec: IntraCodec,
): FrameWriter {
  const fileType = encodeFileType(codec);
  const mediaOffset = fileType.length + MEDIA_DATA_HEADER_BYTE_COUNT;
  const videoChunks: MediaChunk[] = [];
  const soundChunks: MediaChunk[] = [];
  let mediaByteCount = 0;
  let encodedFrame: { image: PixelImage; bytes: Uint8Array } | null = null;

  function* writeChunk(chunks: MediaChunk[], bytes: Uint8Array): Job {
    chunks.push({ offset: mediaOffset + mediaByteCount, byteCount: bytes.length });
    mediaByteCount += bytes.length;
    yield* sink.write(bytes);
  }

  return {
    *writeFrame(image, frameIndex, soundSamples) {
      if (frameIndex === 0) {
        yield* sink.write(fileType);
        yield* sink.write(encodeMediaDataHeader(0));
      }
      if (encodedFrame?.image !== image)
        encodedFrame = { image, bytes: yield* codec.encodeFrame(image) };
      yield* writeChunk(videoChunks, encodedFrame.bytes);
      if (format.hasSound) yield* writeChunk(soundChunks, new Uint8Array(soundSamples.buffer));
    },
    *finish() {
      yield* sink.write(encodeMovieIndex(format, codec, videoChunks, soundChunks));
      yield* sink.overwrite(fileType.length, encodeMediaDataHeader(mediaByteCount));
    },
  };
}
