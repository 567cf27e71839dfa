// Section numbers refer to ISO/IEC 14496-12.
import { MIX_CHANNEL_COUNT, MIX_SAMPLE_RATE_HZ } from "@/engine/animation/mix-audio";
import {
  encodeText,
  encodeUint16BigEndian,
  encodeUint32BigEndian,
} from "@/engine/formats/export/binary-fields";
import { encodeBox } from "@/engine/formats/export/iso-box";
import type { Size } from "@/engine/geometry/point";

const SOUND_BIT_DEPTH = 16;
const RESOLUTION_DPI = 72;
const COMPRESSOR_NAME_BYTE_COUNT = 32;
const NO_COLOR_TABLE = 0xffff;
/** The code of BT.709 for primaries, transfer function and matrix in ITU-T H.273. */
const BT_709 = 1;
const LIMITED_RANGE = 0;
/** Six reserved bytes, then the index of the only data reference. */
const ENTRY_HEADER = encodeUint16BigEndian(0, 0, 0, 1);

/** One sample holds all channels. */
export const SOUND_SAMPLE_BYTE_COUNT = (MIX_CHANNEL_COUNT * SOUND_BIT_DEPTH) / 8;

export interface VideoCodec {
  readonly container: "mov" | "mp4";
  readonly fourCharacterCode: string;
  readonly hasAlphaChannel?: boolean;
  readonly configurationBox?: Uint8Array;
}

/** Section 12.1.5. QuickTime's variant has no range flag. */
function encodeColorBox({ container }: VideoCodec): Uint8Array {
  const codes = encodeUint16BigEndian(BT_709, BT_709, BT_709);
  return container === "mov"
    ? encodeBox("colr", encodeText("nclc"), codes)
    : encodeBox("colr", encodeText("nclx"), codes, Uint8Array.of(LIMITED_RANGE));
}

/** Section 12.1.3. */
export function encodeVideoEntry({ width, height }: Size, codec: VideoCodec): Uint8Array {
  const framesPerSample = 1;
  const bitsPerPixel = codec.hasAlphaChannel ? 32 : 24;
  return encodeBox(
    codec.fourCharacterCode,
    ENTRY_HEADER,
    encodeUint32BigEndian(0, 0, 0, 0),
    encodeUint16BigEndian(width, height, RESOLUTION_DPI, 0, RESOLUTION_DPI, 0),
    encodeUint16BigEndian(0, 0, framesPerSample),
    new Uint8Array(COMPRESSOR_NAME_BYTE_COUNT),
    encodeUint16BigEndian(bitsPerPixel, NO_COLOR_TABLE),
    codec.configurationBox ?? new Uint8Array(),
    encodeColorBox(codec),
  );
}

/** Section 12.2.3, with QuickTime's code for little-endian PCM. */
export function encodeSoundEntry(): Uint8Array {
  return encodeBox(
    "sowt",
    ENTRY_HEADER,
    encodeUint32BigEndian(0, 0),
    encodeUint16BigEndian(MIX_CHANNEL_COUNT, SOUND_BIT_DEPTH, 0, 0, MIX_SAMPLE_RATE_HZ, 0),
  );
}
