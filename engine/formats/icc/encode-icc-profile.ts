import { concatenateBytes } from "@/engine/bytes";
import type { ColorProfile } from "@/engine/color/color";
import {
  encodeText,
  encodeUint16BigEndian,
  encodeUint32BigEndian,
  padBytes,
} from "@/engine/formats/export/binary-fields";

import { RGB_TO_XYZ } from "./plan-color-conversion";

// Section numbers refer to ICC.1:2010, which defines profile version 4.3.

const HEADER_BYTE_COUNT = 128;
const TAG_ENTRY_BYTE_COUNT = 12;
const PROFILE_VERSION = 0x04300000;
const D50_WHITE = [0.9642, 1, 0.8249];
/** The Bradford adaptation from D65 to D50. */
const CHROMATIC_ADAPTATION = [
  1.047882, 0.022919, -0.050201, 0.029587, 0.990479, -0.017059, -0.009232, 0.015076, 0.751678,
];
/** The parameters g, a, b, c and d of IEC 61966-2-1, for function type 3. */
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

const DESCRIPTIONS: Record<ColorProfile, string> = { srgb: "sRGB IEC61966-2.1", p3: "Display P3" };

function encodeFixedPoint(values: readonly number[]): Uint8Array {
  return encodeUint32BigEndian(...values.map((value) => Math.round(value * 0x10000)));
}

function encodeTag(type: string, ...fields: Uint8Array[]): Uint8Array {
  return concatenateBytes([encodeText(type), encodeUint32BigEndian(0), ...fields]);
}

/** Section 10.13: one 12-byte record, whose string starts at offset 28. */
function encodeTextTag(text: string): Uint8Array {
  const characters = encodeUint16BigEndian(
    ...Array.from(text, (character) => character.charCodeAt(0)),
  );
  return encodeTag(
    "mluc",
    encodeUint32BigEndian(1, 12),
    encodeText("enUS"),
    encodeUint32BigEndian(characters.length, 28),
    characters,
  );
}

/** Section 7.2. */
function encodeHeader(profileByteCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  header.set(encodeUint32BigEndian(profileByteCount, 0, PROFILE_VERSION));
  header.set(encodeText("mntrRGB XYZ "), 12);
  header.set(encodeUint16BigEndian(2027, 1, 1), 24);
  header.set(encodeText("acsp"), 36);
  header.set(encodeFixedPoint(D50_WHITE), 68);
  return header;
}

/** Returns a matrix-based display profile (section 8.4.3). */
export function encodeIccProfile(colorProfile: ColorProfile): Uint8Array {
  const [red, green, blue] = [0, 1, 2].map((column) =>
    RGB_TO_XYZ[colorProfile].filter((_, index) => index % 3 === column),
  );
  const curve = encodeTag("para", encodeUint16BigEndian(3, 0), encodeFixedPoint(SRGB_CURVE));
  const tags = Object.entries({
    desc: encodeTextTag(DESCRIPTIONS[colorProfile]),
    cprt: encodeTextTag("No copyright"),
    wtpt: encodeTag("XYZ ", encodeFixedPoint(D50_WHITE)),
    chad: encodeTag("sf32", encodeFixedPoint(CHROMATIC_ADAPTATION)),
    rXYZ: encodeTag("XYZ ", encodeFixedPoint(red)),
    gXYZ: encodeTag("XYZ ", encodeFixedPoint(green)),
    bXYZ: encodeTag("XYZ ", encodeFixedPoint(blue)),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });

  const table = [encodeUint32BigEndian(tags.length)];
  const contents: Uint8Array[] = [];
  let offset = HEADER_BYTE_COUNT + table[0].length + tags.length * TAG_ENTRY_BYTE_COUNT;
  for (const [signature, content] of tags) {
    const paddedContent = padBytes(content, 4);
    table.push(encodeText(signature), encodeUint32BigEndian(offset, content.length));
    contents.push(paddedContent);
    offset += paddedContent.length;
  }
  return concatenateBytes([encodeHeader(offset), ...table, ...contents]);
}
