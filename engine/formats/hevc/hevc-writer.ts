import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { SeekableByteSink } from "@/engine/formats/export/byte-sink";
import { createMovieWriter } from "@/engine/formats/movie/movie-writer";

import { encodeHevcPicture } from "./encode-hevc-picture";
import { encodeHevcConfiguration, type HevcFormat } from "./hevc-configuration";

/** Main profile, level 5.1. */
const CODEC_STRING = "hvc1.1.6.L153.B0";

/** Writes uncompressed HEVC, where no hardware encoder exists. The size of `format` must be even. */
export function createHevcWriter(format: ClipFormat, sink: SeekableByteSink): FrameWriter {
  const hevcFormat: HevcFormat = { ...format, chromaFormat: "4:2:0", colorProfile: "srgb" };
  return createMovieWriter(format, sink, {
    // Few players read PCM sound from an MP4 file, while all read it from its QuickTime variant.
    container: format.hasSound ? "mov" : "mp4",
    codec: "hevc",
    codecString: CODEC_STRING,
    description: encodeHevcConfiguration(hevcFormat),
    encodeFrame: (image) => encodeHevcPicture(image, hevcFormat),
  });
}
