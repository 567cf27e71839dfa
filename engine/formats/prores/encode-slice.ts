import { concatenateBytes } from "@/engine/bytes";
import { encodeUint16BigEndian } from "@/engine/formats/export/binary-fields";
import { applyForwardDct, BLOCK_SIDE, getDctGain } from "@/engine/formats/jpeg/forward-dct";

import { encodeAlpha, encodeCoefficients } from "./entropy-coding";

export const MACROBLOCK_SIDE_PX = 16;
const BLOCK_LENGTH = BLOCK_SIDE ** 2;

export type ProresProfile = "422" | "4444";

/** With the default quantization matrix, each is also the step in 10-bit levels. */
const QUANTIZATION_INDEXES: Record<ProresProfile, number> = { "422": 6, "4444": 3 };

/** Red, green and blue weights and an offset, from 8 bits to limited-range BT.709 in 10 bits around 0. */
const LUMA_WEIGHTS = [0.73034, 2.45692, 0.24803, -448];
const BLUE_CHROMA_WEIGHTS = [-0.40257, -1.35429, 1.75686, 0];
const RED_CHROMA_WEIGHTS = [1.75686, -1.59577, -0.16109, 0];

/** The row-major index of the coefficient at each position of the progressive scan. */
const SCAN_ORDER = [
  0, 1, 8, 9, 2, 3, 10, 11, 16, 17, 24, 25, 18, 19, 26, 27, 4, 5, 12, 20, 13, 6, 7, 14, 21, 28, 29,
  22, 15, 23, 30, 31, 32, 33, 40, 48, 41, 34, 35, 42, 49, 56, 57, 50, 43, 36, 37, 44, 51, 58, 59,
  52, 45, 38, 39, 46, 53, 60, 61, 54, 47, 55, 62, 63,
];
const SCAN_GAINS = SCAN_ORDER.map(getDctGain);

/** Returns the column and row of a block, counted in blocks. */
type BlockLocator = (blockIndex: number) => readonly [number, number];

/** The luma blocks of a macroblock are in row-major order, and the chroma blocks in column-major order. */
const locateLumaBlock: BlockLocator = (index) => [2 * (index >> 2) + (index & 1), (index >> 1) & 1];
const locateChromaBlock: BlockLocator = (index) => [index >> 1, index & 1];

/** Each sample averages `pixelsPerSample` horizontal neighbors. */
function convertToPlane(
  pixelWords: Int32Array,
  weights: readonly number[],
  pixelsPerSample: number,
): Float32Array {
  const [redWeight, greenWeight, blueWeight, offset] = weights.map(
    (weight) => weight / pixelsPerSample,
  );
  const plane = new Float32Array(pixelWords.length / pixelsPerSample);
  const indexShift = Math.log2(pixelsPerSample);
  for (let index = 0, pixelCount = pixelWords.length; index < pixelCount; index++) {
    const word = pixelWords[index];
    plane[index >> indexShift] +=
      (word & 0xff) * redWeight +
      ((word >> 8) & 0xff) * greenWeight +
      ((word >> 16) & 0xff) * blueWeight +
      offset;
  }
  return plane;
}

function encodePlane(
  plane: Float32Array,
  locateBlock: BlockLocator,
  quantizationStep: number,
): Uint8Array {
  const planeWidth = plane.length / MACROBLOCK_SIDE_PX;
  const blockCount = plane.length / BLOCK_LENGTH;
  const coefficients = new Int16Array(plane.length);
  const block = new Float32Array(BLOCK_LENGTH);

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const [column, row] = locateBlock(blockIndex);
    for (let y = 0; y < BLOCK_SIDE; y++) {
      const offset = (row * BLOCK_SIDE + y) * planeWidth + column * BLOCK_SIDE;
      block.set(plane.subarray(offset, offset + BLOCK_SIDE), y * BLOCK_SIDE);
    }
    applyForwardDct(block);
    for (let position = 0; position < BLOCK_LENGTH; position++) {
      coefficients[position * blockCount + blockIndex] = Math.round(
        block[SCAN_ORDER[position]] / (SCAN_GAINS[position] * quantizationStep),
      );
    }
  }
  return encodeCoefficients(coefficients, blockCount);
}

/** `pixelWords` holds the little-endian RGBA pixels of one row of 1, 2, 4 or 8 macroblocks. */
export function encodeSlice(pixelWords: Int32Array, profile: ProresProfile): Uint8Array {
  const quantizationIndex = QUANTIZATION_INDEXES[profile];
  const components = [
    encodePlane(convertToPlane(pixelWords, LUMA_WEIGHTS, 1), locateLumaBlock, quantizationIndex),
    ...[BLUE_CHROMA_WEIGHTS, RED_CHROMA_WEIGHTS].map((weights) =>
      encodePlane(
        convertToPlane(pixelWords, weights, profile === "422" ? 2 : 1),
        locateChromaBlock,
        quantizationIndex,
      ),
    ),
  ];
  if (profile === "4444")
    components.push(encodeAlpha(new Uint8Array(pixelWords.map((word) => word >>> 24))));

  // The size of the last component follows from the size of the slice.
  const sizeFields = encodeUint16BigEndian(...components.slice(0, -1).map(({ length }) => length));
  const headerByteCount = 2 + sizeFields.length;
  return concatenateBytes([
    Uint8Array.of(headerByteCount << 3, quantizationIndex),
    sizeFields,
    ...components,
  ]);
}
