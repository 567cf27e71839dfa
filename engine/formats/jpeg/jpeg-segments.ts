import { concatenateBytes, createDataView } from "@/engine/bytes";
import { encodeText, encodeUint16BigEndian } from "@/engine/formats/export/binary-fields";
import type { PrefixCode } from "@/engine/formats/export/prefix-code";
import { encodeResolutionExif } from "@/engine/formats/tiff/tiff-directory";
import type { Size } from "@/engine/geometry/point";

import { AC_CODE, DC_CODE, MAX_CODE_LENGTH } from "./jpeg-tables";

// The segments are those of ITU-T T.81, annex B.

const MARKERS = {
  baselineFrame: 0xc0,
  huffmanTable: 0xc4,
  scan: 0xda,
  quantizationTable: 0xdb,
  jfif: 0xe0,
  exif: 0xe1,
  iccProfile: 0xe2,
  adobe: 0xee,
};
export const START_OF_IMAGE = Uint8Array.of(0xff, 0xd8);
export const END_OF_IMAGE = Uint8Array.of(0xff, 0xd9);

const ICC_CHUNK_BYTE_COUNT = 65_519;
const ADOBE_VERSION = 100;
const SAMPLE_BIT_COUNT = 8;
const NO_SUBSAMPLING = 0x11;
const DC_TABLE_CLASS = 0x00;
const AC_TABLE_CLASS = 0x10;
const LAST_COEFFICIENT_INDEX = 63;

function encodeSegment(marker: number, ...fields: (Uint8Array | readonly number[])[]): Uint8Array {
  const payload = concatenateBytes(fields.map((field) => new Uint8Array(field)));
  return concatenateBytes([
    Uint8Array.of(0xff, marker),
    encodeUint16BigEndian(payload.length + 2),
    payload,
  ]);
}

/** JFIF 1.01, with the density in inches and no thumbnail. It implies YCbCr samples. */
export function encodeJfifSegment(dpi: number): Uint8Array {
  const density = Math.min(0xffff, Math.ceil(dpi));
  return encodeSegment(
    MARKERS.jfif,
    encodeText("JFIF\0"),
    [1, 1, 1],
    encodeUint16BigEndian(density, density, 0),
  );
}

/** Holds the resolution of a CMYK image, which JFIF does not allow. */
export function encodeExifSegment(dpi: number): Uint8Array {
  return encodeSegment(MARKERS.exif, encodeResolutionExif(dpi));
}

/** With no flags and no color transform, it marks four components as inverted CMYK. */
export function encodeAdobeSegment(): Uint8Array {
  return encodeSegment(
    MARKERS.adobe,
    encodeText("Adobe"),
    encodeUint16BigEndian(ADOBE_VERSION, 0, 0),
    [0],
  );
}

export function encodeIccSegments(iccProfile: Uint8Array): Uint8Array[] {
  const chunkCount = Math.ceil(iccProfile.length / ICC_CHUNK_BYTE_COUNT);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = iccProfile.subarray(
      index * ICC_CHUNK_BYTE_COUNT,
      (index + 1) * ICC_CHUNK_BYTE_COUNT,
    );
    return encodeSegment(
      MARKERS.iccProfile,
      encodeText("ICC_PROFILE\0"),
      [index + 1, chunkCount],
      chunk,
    );
  });
}

function encodeHuffmanTable(tableClass: number, { lengths }: PrefixCode): Uint8Array {
  const symbolsByLength = Array.from({ length: MAX_CODE_LENGTH }, (_, index) =>
    [...lengths.keys()].filter((symbol) => lengths[symbol] === index + 1),
  );
  const symbolCounts = symbolsByLength.map((symbols) => symbols.length);
  return encodeSegment(MARKERS.huffmanTable, [tableClass], symbolCounts, symbolsByLength.flat());
}

/** Returns the tables and the headers of a baseline frame with one interleaved scan. */
export function encodeFrameSegments(
  { width, height }: Size,
  componentCount: number,
  quantizationSteps: readonly number[],
): Uint8Array {
  const componentIds = Array.from({ length: componentCount }, (_, index) => index + 1);
  const frameComponents = componentIds.flatMap((id) => [id, NO_SUBSAMPLING, 0]);
  const scanComponents = componentIds.flatMap((id) => [id, 0]);
  return concatenateBytes([
    encodeSegment(MARKERS.quantizationTable, [0], quantizationSteps),
    encodeSegment(
      MARKERS.baselineFrame,
      [SAMPLE_BIT_COUNT],
      encodeUint16BigEndian(height, width),
      [componentCount],
      frameComponents,
    ),
    encodeHuffmanTable(DC_TABLE_CLASS, DC_CODE),
    encodeHuffmanTable(AC_TABLE_CLASS, AC_CODE),
    encodeSegment(MARKERS.scan, [componentCount], scanComponents, [0, LAST_COEFFICIENT_INDEX, 0]),
  ]);
}

/** Returns what follows the application segments in the output of a trusted encoder. */
export function skipMetadataSegments(jpeg: Uint8Array): Uint8Array {
  const view = createDataView(jpeg);
  let offset = START_OF_IMAGE.length;
  while (jpeg[offset + 1] >= MARKERS.jfif) offset += 2 + view.getUint16(offset + 2);
  return jpeg.subarray(offset);
}
