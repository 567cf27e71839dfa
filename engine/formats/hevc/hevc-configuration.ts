import { concatenateBytes } from "@/engine/bytes";
import type { ColorProfile } from "@/engine/color/color";
import { encodeUint16BigEndian } from "@/engine/formats/export/binary-fields";
import type { Size } from "@/engine/geometry/point";

import { encodeFixed, encodeGolomb, encodeNalUnit, NAL_UNIT_TYPES, packBits } from "./nal-unit";

// Section numbers refer to ITU-T H.265.

const LOG2_BLOCK_SIDE = 5;
export const BLOCK_SIDE_PX = 1 << LOG2_BLOCK_SIDE;

const PROFILE_MAIN = 1;
const PROFILE_RANGE_EXTENSIONS = 4;
/** Table A.2. */
const MAIN_444_CONSTRAINT_FLAGS = "111000001";
const LEVEL_5_1 = 153;
const LEVEL_6_2 = 186;
const LEVEL_5_MAX_PIXEL_COUNT = 8_912_896;

// Code points of ITU-T H.273.
const COLOR_PRIMARIES: Record<ColorProfile, number> = { srgb: 1, p3: 12 };
const TRANSFER_SRGB = 13;
const MATRIX_BT709 = 1;

/** 8-bit, limited-range YCbCr. With 4:2:0, `width` and `height` must be even. */
export interface HevcFormat extends Size {
  readonly chromaFormat: "4:2:0" | "4:4:4";
  readonly colorProfile: ColorProfile;
}

/** Returns the number of pixels along each axis that share a chroma sample. */
export function getChromaStep({ chromaFormat }: HevcFormat): number {
  return chromaFormat === "4:2:0" ? 2 : 1;
}

/** Returns the primaries, the transfer characteristics and the matrix coefficients. */
export function getColorCodePoints({ colorProfile }: HevcFormat): number[] {
  return [COLOR_PRIMARIES[colorProfile], TRANSFER_SRGB, MATRIX_BT709];
}

function getChromaFormatIdc({ chromaFormat }: HevcFormat): number {
  return chromaFormat === "4:2:0" ? 1 : 3;
}

/** Section 7.3.3. */
function encodeProfileTierLevel({ width, height, chromaFormat }: HevcFormat): string {
  const isMain = chromaFormat === "4:2:0";
  return [
    "000", // profile space, main tier
    encodeFixed(isMain ? PROFILE_MAIN : PROFILE_RANGE_EXTENSIONS, 5),
    (isMain ? "011" : "00001").padEnd(32, "0"), // compatible profiles
    "1001", // progressive, not interlaced, no packing constraint, frames only
    (isMain ? "" : MAIN_444_CONSTRAINT_FLAGS).padEnd(44, "0"),
    encodeFixed(width * height <= LEVEL_5_MAX_PIXEL_COUNT ? LEVEL_5_1 : LEVEL_6_2, 8),
  ].join("");
}

/** Section 7.3.2.1. */
function encodeVideoParameterSet(format: HevcFormat): Uint8Array {
  return encodeNalUnit(NAL_UNIT_TYPES.vps, [
    "000011", // id 0; the base layer is internal and available
    "0000000001", // one layer, one sub-layer, temporal id nesting
    encodeFixed(0xffff, 16), // reserved
    encodeProfileTierLevel(format),
    `1${encodeGolomb(0, 0, 0)}`, // no buffering, reordering or latency
    encodeFixed(0, 6) + encodeGolomb(0), // one layer set
    "00", // no timing or extension
  ]);
}

/** Section E.2.1. */
function encodeUsabilityInformation(format: HevcFormat): string {
  return [
    "00", // no aspect ratio or overscan
    "110101", // signal type: unspecified format, limited range, with a color description
    ...getColorCodePoints(format).map((codePoint) => encodeFixed(codePoint, 8)),
    format.chromaFormat === "4:2:0" ? `1${encodeGolomb(1, 1)}` : "0", // centered chroma samples
    "000000", // no neutral chroma, fields, display window, timing or restrictions
  ].join("");
}

/** Section 7.3.2.2. The only block size is the PCM size, so no block has a split flag. */
function encodeSequenceParameterSet(format: HevcFormat): Uint8Array {
  const { width, height } = format;
  const [codedWidth, codedHeight] = [width, height].map(
    (side) => Math.ceil(side / BLOCK_SIDE_PX) * BLOCK_SIDE_PX,
  );
  const step = getChromaStep(format);
  return encodeNalUnit(NAL_UNIT_TYPES.sps, [
    "00000001", // VPS 0, one sub-layer, temporal id nesting
    encodeProfileTierLevel(format),
    encodeGolomb(0, getChromaFormatIdc(format)),
    format.chromaFormat === "4:4:4" ? "0" : "", // no separate color planes
    encodeGolomb(codedWidth, codedHeight),
    `1${encodeGolomb(0, (codedWidth - width) / step, 0, (codedHeight - height) / step)}`, // cropping
    encodeGolomb(0, 0, 0), // 8-bit luma and chroma, 4-bit picture order count
    `1${encodeGolomb(0, 0, 0)}`, // no buffering, reordering or latency
    encodeGolomb(LOG2_BLOCK_SIDE - 3, 0), // coding block sizes
    encodeGolomb(0, LOG2_BLOCK_SIDE - 2, 0, 0), // transform block sizes and depths
    "000", // no scaling lists, asymmetric partitions or sample adaptive offset
    `101110111${encodeGolomb(LOG2_BLOCK_SIDE - 3, 0)}1`, // 8-bit PCM without a loop filter
    `${encodeGolomb(0)}000`, // no reference pictures, motion prediction or intra smoothing
    `1${encodeUsabilityInformation(format)}`,
    "0", // no extension
  ]);
}

/** Section 7.3.2.3. Every optional tool is off. */
function encodePictureParameterSet(): Uint8Array {
  return encodeNalUnit(NAL_UNIT_TYPES.pps, [
    `${encodeGolomb(0, 0)}0000000`, // ids; slice header options
    `${encodeGolomb(0, 0, 0)}000`, // reference counts, QP 26; intra and transform options
    `${encodeGolomb(0, 0)}0000000000`, // chroma QP offsets; prediction, tile and filter options
    `${encodeGolomb(0)}00`, // merge level; extensions
  ]);
}

export function encodeParameterSets(format: HevcFormat): Uint8Array[] {
  return [
    encodeVideoParameterSet(format),
    encodeSequenceParameterSet(format),
    encodePictureParameterSet(),
  ];
}

/** Returns the payload of an `hvcC` box (ISO/IEC 14496-15, section 8.3.3.1). */
export function encodeHevcConfiguration(format: HevcFormat): Uint8Array {
  const parameterSets = encodeParameterSets(format);
  return concatenateBytes([
    Uint8Array.of(1), // version
    packBits(encodeProfileTierLevel(format)),
    Uint8Array.of(0xf0, 0, 0xfc), // no spatial segmentation or parallelism
    Uint8Array.of(0xfc | getChromaFormatIdc(format), 0xf8, 0xf8), // 8-bit luma and chroma
    Uint8Array.of(0, 0, 0x0f), // unspecified frame rate, one nested layer, 4-byte NAL unit lengths
    Uint8Array.of(parameterSets.length),
    // Each array is complete and holds one NAL unit.
    ...parameterSets.flatMap((unit) => [
      Uint8Array.of(0x80 | (unit[0] >> 1)),
      encodeUint16BigEndian(1, unit.length),
      unit,
    ]),
  ]);
}
