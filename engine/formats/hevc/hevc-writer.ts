import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { SeekableByteSink } from "@/engine/formats/export/byte-sink";
import { encodeBox } from "@/engine/formats/export/iso-box";
import { createMovieWriter } from "@/engine/formats/movie/movie-writer";

import { encodeHevcPicture } from "./encode-hevc-picture";
import { encodeHevcConfiguration, type HevcFormat } from "./hevc-configuration";

/** Writes uncompressed HEVC, where no hardware encoder exists. The size of `format` must be even. */
export function createHevcWriter(format: ClipFormat, sink: SeekableByteSink): FrameWriter {
  const hevcFormat: HevcFormat = { ...format, chromaFormat: "4:2:0", colorProfile: "srgb" };
  return createMovieWriter(format, sink, {
    // Few players read PCM sound from an MP4 file, while all read it from its QuickTime variant.
    container: format.hasSound ? "mov" : "mp4",
    fourCharacterCode: "hvc1",
    configurationBox: encodeBox("hvcC", encodeHevcConfiguration(hevcFormat)),
    encodeFrame: (image) => encodeHevcPicture(image, hevcFormat),
  });
}
