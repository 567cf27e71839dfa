import { buf as computeCrc32 } from "crc-32";

import { concatenateBytes, createDataView } from "@/engine/bytes";
import { encodeText, encodeUint32BigEndian } from "@/engine/formats/export/binary-fields";
import type { Size } from "@/engine/geometry/point";

// Section numbers refer to the PNG specification, third edition.

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** The length, the type and the CRC. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const BIT_DEPTH = 8;
const COLOR_TYPE_RGBA = 6;

export interface PngChunk {
  readonly type: string;
  readonly data: Uint8Array;
  /** The whole chunk as it is stored. */
  readonly bytes: Uint8Array;
}

/** Section 5.3. */
export function encodePngChunk(type: string, ...dataParts: Uint8Array[]): Uint8Array {
  const body = concatenateBytes([encodeText(type), ...dataParts]);
  return concatenateBytes([
    encodeUint32BigEndian(body.length - type.length),
    body,
    encodeUint32BigEndian(computeCrc32(body)),
  ]);
}

/** Section 11.2.1: 8-bit RGBA without interlacing. */
export function encodeRgbaHeaderChunk({ width, height }: Size): Uint8Array {
  return encodePngChunk(
    "IHDR",
    encodeUint32BigEndian(width, height),
    Uint8Array.of(BIT_DEPTH, COLOR_TYPE_RGBA, 0, 0, 0),
  );
}

/** Splits the output of a trusted encoder into views of its chunks. */
export function splitPngChunks(png: Uint8Array): PngChunk[] {
  const view = createDataView(png);
  const chunks: PngChunk[] = [];
  for (let offset = PNG_SIGNATURE.length; offset < png.length;) {
    const bytes = png.subarray(offset, offset + view.getUint32(offset) + CHUNK_OVERHEAD_BYTE_COUNT);
    chunks.push({
      type: String.fromCharCode(...bytes.subarray(4, 8)),
      data: bytes.subarray(8, -4),
      bytes,
    });
    offset += bytes.length;
  }
  return chunks;
}
