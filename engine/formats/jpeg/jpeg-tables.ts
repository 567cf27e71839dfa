import { createCanonicalCode } from "@/engine/formats/export/prefix-code";

// Tables and figures are those of ITU-T T.81. Every component uses the luminance tables.

/** Figure A.6: the row-major index of each coefficient, in coding order. */
export const ZIGZAG_ORDER = [
  0, 1, 8, 16, 9, 2, 3, 10, 17, 24, 32, 25, 18, 11, 4, 5, 12, 19, 26, 33, 40, 48, 41, 34, 27, 20,
  13, 6, 7, 14, 21, 28, 35, 42, 49, 56, 57, 50, 43, 36, 29, 22, 15, 23, 30, 37, 44, 51, 58, 59, 52,
  45, 38, 31, 39, 46, 53, 60, 61, 54, 47, 55, 62, 63,
];

/** Table K.1, in row-major order. It corresponds to a quality of 50%. */
const BASE_QUANTIZATION_STEPS = [
  16, 11, 10, 16, 24, 40, 51, 61, 12, 12, 14, 19, 26, 58, 60, 55, 14, 13, 16, 24, 40, 57, 69, 56,
  14, 17, 22, 29, 51, 87, 80, 62, 18, 22, 37, 56, 68, 109, 103, 77, 24, 35, 55, 64, 81, 104, 113,
  92, 49, 64, 78, 87, 103, 121, 120, 101, 72, 92, 95, 98, 112, 100, 103, 99,
];

export const END_OF_BLOCK = 0x00;
export const SIXTEEN_ZEROS = 0xf0;
export const MAX_CODE_LENGTH = 16;
const MAX_AC_MAGNITUDE_BIT_COUNT = 10;

/** Table K.5. Every other valid symbol has `MAX_CODE_LENGTH` bits. */
const AC_SYMBOLS_BY_LENGTH = {
  2: [0x01, 0x02],
  3: [0x03],
  4: [END_OF_BLOCK, 0x04, 0x11],
  5: [0x05, 0x12, 0x21],
  6: [0x31, 0x41],
  7: [0x06, 0x13, 0x51, 0x61],
  8: [0x07, 0x22, 0x71],
  9: [0x14, 0x32, 0x81, 0x91, 0xa1],
  10: [0x08, 0x23, 0x42, 0xb1, 0xc1],
  11: [0x15, 0x52, 0xd1, SIXTEEN_ZEROS],
  12: [0x24, 0x33, 0x62, 0x72],
  15: [0x82],
};

/** A symbol holds a count of zeros and the bit count of the next coefficient, in four bits each. */
function listAcCodeLengths(): number[] {
  const lengths = Array.from({ length: 256 }, (_, symbol): number =>
    symbol % 16 >= 1 && symbol % 16 <= MAX_AC_MAGNITUDE_BIT_COUNT ? MAX_CODE_LENGTH : 0,
  );
  for (const [length, symbols] of Object.entries(AC_SYMBOLS_BY_LENGTH)) {
    for (const symbol of symbols) lengths[symbol] = Number(length);
  }
  return lengths;
}

/** Table K.3. */
export const DC_CODE = createCanonicalCode([2, 3, 3, 3, 3, 3, 4, 5, 6, 7, 8, 9]);
export const AC_CODE = createCanonicalCode(listAcCodeLengths());

/** Returns the steps in zigzag order. `qualityPercent` is from 50 to 100, on libjpeg's scale. */
export function computeQuantizationSteps(qualityPercent: number): number[] {
  const factor = (100 - qualityPercent) / 50;
  return ZIGZAG_ORDER.map((index) =>
    Math.max(1, Math.round(BASE_QUANTIZATION_STEPS[index] * factor)),
  );
}
