import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { SeekableByteSink } from "@/engine/formats/export/byte-sink";
import { createMovieWriter } from "@/engine/formats/movie/movie-writer";

import { encodeProresFrame } from "./encode-prores-frame";
import type { ProresProfile } from "./encode-slice";

const FOUR_CHARACTER_CODES: Record<ProresProfile, string> = { "422": "apcn", "4444": "ap4h" };

export function createProresWriter(
  profile: ProresProfile,
  format: ClipFormat,
  sink: SeekableByteSink,
): FrameWriter {
  return createMovieWriter(format, sink, {
    container: "mov",
    fourCharacterCode: FOUR_CHARACTER_CODES[profile],
    hasAlphaChannel: profile === "4444",
    encodeFrame: (image) => encodeProresFrame(image, profile),
  });
}
