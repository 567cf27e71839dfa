import { concatenateBytes } from "@/engine/bytes";
import {
  encodeText,
  encodeUint16LittleEndian,
  encodeUint32LittleEndian,
  padBytes,
} from "@/engine/formats/export/binary-fields";

// The structure is that of TIFF 6.0, section 2.

const HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const INLINE_VALUE_BYTE_COUNT = 4;
const RESOLUTION_DENOMINATOR = 100;
const UNIT_INCH = 2;

const SHORT = { code: 3, byteCount: 2, encodeValues: encodeUint16LittleEndian };
const LONG = { code: 4, byteCount: 4, encodeValues: encodeUint32LittleEndian };
const RATIONAL = { code: 5, byteCount: 8, encodeValues: encodeUint32LittleEndian };
const UNDEFINED = {
  code: 7,
  byteCount: 1,
  encodeValues: (...values: number[]) => Uint8Array.from(values),
};

/** In ascending order of `tag`, as a directory must be. */
const FIELDS = {
  imageWidth: { tag: 256, type: LONG },
  imageLength: { tag: 257, type: LONG },
  bitsPerSample: { tag: 258, type: SHORT },
  compression: { tag: 259, type: SHORT },
  photometricInterpretation: { tag: 262, type: SHORT },
  stripOffsets: { tag: 273, type: LONG },
  samplesPerPixel: { tag: 277, type: SHORT },
  rowsPerStrip: { tag: 278, type: LONG },
  stripByteCounts: { tag: 279, type: LONG },
  xResolution: { tag: 282, type: RATIONAL },
  yResolution: { tag: 283, type: RATIONAL },
  resolutionUnit: { tag: 296, type: SHORT },
  extraSamples: { tag: 338, type: SHORT },
  iccProfile: { tag: 34675, type: UNDEFINED },
};

/** A rational is two numbers. A field without values is left out. */
export type TiffFields = Partial<Record<keyof typeof FIELDS, number[] | Uint8Array>>;

export function createResolutionFields(dpi: number): TiffFields {
  const resolution = [Math.round(dpi * RESOLUTION_DENOMINATOR), RESOLUTION_DENOMINATOR];
  return { xResolution: resolution, yResolution: resolution, resolutionUnit: [UNIT_INCH] };
}

/** Returns a little-endian header and one directory, followed by the values that do not fit in it. */
export function encodeTiffDirectory(fields: TiffFields): Uint8Array {
  const entries = Object.entries(FIELDS).flatMap(([name, { tag, type }]) => {
    const values = fields[name as keyof TiffFields] ?? [];
    const bytes = Array.isArray(values) ? type.encodeValues(...values) : values;
    return bytes.length > 0 ? [{ tag, type, bytes }] : [];
  });
  const entryCount = encodeUint16LittleEndian(entries.length);
  const nextDirectoryOffset = encodeUint32LittleEndian(0);
  const parts = [encodeText("II*\0"), encodeUint32LittleEndian(HEADER_BYTE_COUNT), entryCount];
  const longValues: Uint8Array[] = [];
  let valueOffset =
    HEADER_BYTE_COUNT +
    entryCount.length +
    entries.length * ENTRY_BYTE_COUNT +
    nextDirectoryOffset.length;

  for (const { tag, type, bytes } of entries) {
    const paddedBytes = padBytes(bytes, INLINE_VALUE_BYTE_COUNT);
    parts.push(
      encodeUint16LittleEndian(tag, type.code),
      encodeUint32LittleEndian(bytes.length / type.byteCount),
    );
    if (paddedBytes.length === INLINE_VALUE_BYTE_COUNT) {
      parts.push(paddedBytes);
    } else {
      parts.push(encodeUint32LittleEndian(valueOffset));
      longValues.push(paddedBytes);
      valueOffset += paddedBytes.length;
    }
  }
  return concatenateBytes([...parts, nextDirectoryOffset, ...longValues]);
}

/** Returns Exif data, with its identifier, that holds only the resolution. */
export function encodeResolutionExif(dpi: number): Uint8Array {
  return concatenateBytes([
    encodeText("Exif\0\0"),
    encodeTiffDirectory(createResolutionFields(dpi)),
  ]);
}
