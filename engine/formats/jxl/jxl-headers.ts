import { concatenateBytes } from "@/engine/bytes";
import { encodeText, encodeUint32BigEndian } from "@/engine/formats/export/binary-fields";
import { type BitWriter, createLittleEndianBitWriter } from "@/engine/formats/export/bit-writer";
import { encodeBox, encodeBoxHeader } from "@/engine/formats/export/iso-box";
import { createResolutionFields, encodeTiffDirectory } from "@/engine/formats/tiff/tiff-directory";
import type { Size } from "@/engine/geometry/point";

// The bundles and their field names are those of ISO/IEC 18181-1.

/** The four ranges between which a U32 field selects. */
type U32Distribution = readonly (readonly [offset: number, bitCount: number])[];

const SIGNATURE = 0x0aff;
const CONTAINER_SIGNATURE = 0x0d0a870a;
const DIMENSION_DISTRIBUTION: U32Distribution = [
  [1, 9],
  [1, 13],
  [1, 18],
  [1, 30],
];
const SECTION_SIZE_DISTRIBUTION: U32Distribution = [
  [0, 10],
  [1024, 14],
  [17_408, 22],
  [4_211_712, 30],
];

export const GROUP_SIDE_PX = 256;

function writeU32({ writeBits }: BitWriter, value: number, distribution: U32Distribution): void {
  const selector = distribution.findIndex(([offset, bitCount]) => value - offset < 2 ** bitCount);
  const [offset, bitCount] = distribution[selector];
  writeBits(selector, 2);
  writeBits(value - offset, bitCount);
}

function writeImageHeader(writer: BitWriter, { width, height }: Size, hasAlpha: boolean): void {
  const { writeBits } = writer;
  writeBits(SIGNATURE, 16);
  writeBits(0, 1); // div8
  writeU32(writer, height, DIMENSION_DISTRIBUTION);
  writeBits(0, 3); // no aspect ratio
  writeU32(writer, width, DIMENSION_DISTRIBUTION);
  writeBits(0, 2); // all_default, extra_fields
  writeBits(0, 3); // 8-bit integer samples
  writeBits(1, 1); // modular_16bit_buffers
  writeBits(hasAlpha ? 1 : 0, 2); // num_extra
  if (hasAlpha) writeBits(1, 1); // the default extra channel is 8-bit unassociated alpha
  writeBits(0, 1); // xyb_encoded
  writeBits(1, 1); // the default color encoding is sRGB
  writeBits(0, 2); // no extensions
  writeBits(1, 1); // default_m
  writer.padToByte();
}

function writeFrameHeader({ writeBits }: BitWriter, hasAlpha: boolean): void {
  const perChannelBitCount = hasAlpha ? 4 : 2;
  writeBits(0, 3); // all_default; a regular frame
  writeBits(1, 1); // modular encoding
  writeBits(0, 3); // no flags; do_YCbCr
  writeBits(0, perChannelBitCount); // no upsampling
  writeBits(Math.log2(GROUP_SIDE_PX / 128), 2); // group_size_shift
  writeBits(0, 3); // one pass; have_crop
  writeBits(0, perChannelBitCount); // the blend mode replaces
  writeBits(1, 1); // is_last
  writeBits(0, 2); // no name
  writeBits(0, 6); // no restoration filters
  writeBits(0, 2); // no extensions
}

/** Returns everything that precedes the sections of a lossless codestream with one frame. */
export function encodeJxlHeaders(
  size: Size,
  hasAlpha: boolean,
  sections: readonly Uint8Array[],
): Uint8Array {
  const writer = createLittleEndianBitWriter();
  writeImageHeader(writer, size, hasAlpha);
  writeFrameHeader(writer, hasAlpha);
  writer.writeBits(0, 1); // permuted_toc
  writer.padToByte();
  for (const section of sections) writeU32(writer, section.length, SECTION_SIZE_DISTRIBUTION);
  writer.padToByte();
  return writer.takeBytes();
}

/** Returns the boxes of ISO/IEC 18181-2 that precede the codestream, which cannot hold a resolution. */
export function encodeJxlContainer(dpi: number, codestreamByteCount: number): Uint8Array {
  return concatenateBytes([
    encodeBox("JXL ", encodeUint32BigEndian(CONTAINER_SIGNATURE)),
    encodeBox("ftyp", encodeText("jxl \0\0\0\0jxl ")),
    encodeBox("Exif", encodeUint32BigEndian(0), encodeTiffDirectory(createResolutionFields(dpi))),
    encodeBoxHeader("jxlc", codestreamByteCount),
  ]);
}
