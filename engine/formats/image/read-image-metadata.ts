import { unzlibSync } from "fflate";

import { concatenateBytes, createDataView } from "@/engine/bytes";
import { hasSignature } from "@/engine/formats/import/signature";

import { detectImageFormat } from "./detect-image-format";

const INCHES_PER_METER = 39.3701;
const CENTIMETERS_PER_INCH = 2.54;
/** Matrix profiles are far smaller, and the limit bounds the cost of inflating one. */
const MAX_DEFLATED_PROFILE_BYTE_COUNT = 32 * 1024;
const PNG_SIGNATURE_BYTE_COUNT = 8;
const RIFF_HEADER_BYTE_COUNT = 12;
const JPEG_MARKERS = { fill: 0xff, jfif: 0xe0, icc: 0xe2, startOfScan: 0xda };
/** "ICC_PROFILE\0", a sequence number and a segment count. */
const JPEG_ICC_HEADER_BYTE_COUNT = 14;

export interface ImageMetadata {
  readonly iccProfile?: Uint8Array;
  readonly dpi?: number;
  /** The file without `iccProfile`, from which every platform decodes the stored samples. */
  readonly untaggedBytes: Uint8Array;
}

/** A chunk is a length, a type, data and a CRC. Throws if the file ends before its IEND chunk. */
function readPngMetadata(bytes: Uint8Array): ImageMetadata {
  const view = createDataView(bytes);
  const keptParts = [bytes.subarray(0, PNG_SIGNATURE_BYTE_COUNT)];
  let iccProfile: Uint8Array | undefined;
  let dpi: number | undefined;
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  while (!hasSignature(bytes, "IEND", offset + 4)) {
    const chunk = bytes.subarray(offset, offset + 12 + view.getUint32(offset));
    const data = chunk.subarray(8, -4);
    offset += chunk.length;
    if (hasSignature(chunk, "iCCP", 4) && data.length <= MAX_DEFLATED_PROFILE_BYTE_COUNT) {
      // A null-terminated name and a compression method precede the profile.
      iccProfile = unzlibSync(data.subarray(data.indexOf(0) + 2));
    } else if (!["gAMA", "cHRM", "cICP"].some((type) => hasSignature(chunk, type, 4))) {
      keptParts.push(chunk);
    }
    const isMetricDensity = hasSignature(chunk, "pHYs", 4) && data[8] === 1;
    if (isMetricDensity) dpi = createDataView(data).getUint32(0) / INCHES_PER_METER;
  }
  return {
    iccProfile,
    dpi,
    untaggedBytes: concatenateBytes([...keptParts, bytes.subarray(offset)]),
  };
}

function readJfifDpi(data: Uint8Array): number | undefined {
  const unitsPerInch = [undefined, 1, CENTIMETERS_PER_INCH][data[7]];
  return unitsPerInch && unitsPerInch * createDataView(data).getUint16(8);
}

/** Skia would fill the missing rows of a truncated file with gray. */
function checkJpegEnd(bytes: Uint8Array, scanOffset: number): void {
  let offset = bytes.lastIndexOf(0xd9);
  while (offset > scanOffset && bytes[offset - 1] !== 0xff)
    offset = bytes.lastIndexOf(0xd9, offset - 1);
  if (offset <= scanOffset) throw new RangeError(`no EOI marker follows scanOffset ${scanOffset}`);
}

/** A segment is 0xFF, a marker, a length that includes itself, and data. */
function readJpegMetadata(bytes: Uint8Array): ImageMetadata {
  const view = createDataView(bytes);
  const keptParts = [bytes.subarray(0, 2)];
  const profileParts: Uint8Array[] = [];
  let dpi: number | undefined;
  let offset = 2;
  for (;;) {
    const marker = view.getUint8(offset + 1);
    if (bytes[offset] !== 0xff || marker === JPEG_MARKERS.fill) {
      offset++;
      continue;
    }
    if (marker === JPEG_MARKERS.startOfScan) break;
    const segment = bytes.subarray(offset, offset + 2 + view.getUint16(offset + 2));
    const data = segment.subarray(4);
    offset += segment.length;
    if (marker === JPEG_MARKERS.icc && hasSignature(data, "ICC_PROFILE")) {
      profileParts.push(data.subarray(JPEG_ICC_HEADER_BYTE_COUNT));
    } else {
      keptParts.push(segment);
    }
    if (marker === JPEG_MARKERS.jfif && hasSignature(data, "JFIF")) dpi = readJfifDpi(data);
  }
  checkJpegEnd(bytes, offset);
  const untaggedBytes = concatenateBytes([...keptParts, bytes.subarray(offset)]);
  return { iccProfile: concatenateBytes(profileParts), dpi, untaggedBytes };
}

/** A chunk is a type, a little-endian length, and data that is padded to an even length. */
function readWebpMetadata(bytes: Uint8Array): ImageMetadata {
  const view = createDataView(bytes);
  const untaggedBytes = bytes.slice();
  for (let offset = RIFF_HEADER_BYTE_COUNT; offset + 8 <= bytes.length;) {
    const dataOffset = offset + 8;
    const endOffset = dataOffset + view.getUint32(offset + 4, true);
    if (hasSignature(bytes, "ICCP", offset)) {
      // Decoders ignore an invalid profile, and erasing it leaves every length correct.
      untaggedBytes.fill(0, dataOffset, endOffset);
      return { iccProfile: bytes.subarray(dataOffset, endOffset), untaggedBytes };
    }
    offset = endOffset + (endOffset % 2);
  }
  return { untaggedBytes };
}

export function readImageMetadata(bytes: Uint8Array): ImageMetadata {
  switch (detectImageFormat(bytes)) {
    case "png":
      return readPngMetadata(bytes);
    case "jpeg":
      return readJpegMetadata(bytes);
    case "webp":
      return readWebpMetadata(bytes);
    default:
      return { untaggedBytes: bytes.slice() };
  }
}
