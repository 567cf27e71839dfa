import { getWords } from "@/engine/bytes";
import { type BitWriter, createJpegBitWriter } from "@/engine/formats/export/bit-writer";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import type { PrefixCode } from "@/engine/formats/export/prefix-code";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

import { applyForwardDct, BLOCK_SIDE, getDctGain } from "./forward-dct";
import { AC_CODE, DC_CODE, END_OF_BLOCK, SIXTEEN_ZEROS, ZIGZAG_ORDER } from "./jpeg-tables";

/** A component, centered on zero, is a weighted sum of the four samples of a pixel plus an offset. */
type Component = readonly [number, number, number, number, offset: number];

const BLOCK_AREA = BLOCK_SIDE ** 2;
/** How far the encoder advances between two yields. */
const STEP_WIDTH_PX = 16 * BLOCK_SIDE;

export const YCBCR_COMPONENTS: readonly Component[] = [
  [0.299, 0.587, 0.114, 0, -128],
  [-0.168736, -0.331264, 0.5, 0, 0],
  [0.5, -0.418688, -0.081312, 0, 0],
];

export const INVERTED_CMYK_COMPONENTS: readonly Component[] = [
  [-1, 0, 0, 0, 127],
  [0, -1, 0, 0, 127],
  [0, 0, -1, 0, 127],
  [0, 0, 0, -1, 127],
];

export interface ScanEncoder {
  /** The height of every strip but the last must be a multiple of 8. */
  writeStrip(strip: PixelImage): Job;
  finishScan(): Job;
}

/** Repeats the last row and column of `image`. Returns true if all pixels of the block are equal. */
function readBlock(
  { width, height, pixels }: PixelImage,
  left: number,
  top: number,
  block: Int32Array,
): boolean {
  const words = getWords(pixels);
  const firstPixel = words[top * width + left];
  let differingBits = 0;
  for (let y = top, index = 0; y < top + BLOCK_SIDE; y++) {
    const rowStart = (y < height ? y : height - 1) * width;
    for (let x = left; x < left + BLOCK_SIDE; x++, index++) {
      const pixel = words[rowStart + (x < width ? x : width - 1)];
      block[index] = pixel;
      differingBits |= pixel ^ firstPixel;
    }
  }
  return differingBits === 0;
}

function convertPixels(
  block: Int32Array,
  pixelCount: number,
  component: Component,
  samples: Float32Array,
): void {
  const [first, second, third, fourth, offset] = component;
  for (let index = 0; index < pixelCount; index++) {
    const pixel = block[index];
    samples[index] =
      first * (pixel & 0xff) +
      second * ((pixel >> 8) & 0xff) +
      third * ((pixel >> 16) & 0xff) +
      fourth * (pixel >>> 24) +
      offset;
  }
}

function writeSymbol(writer: BitWriter, code: PrefixCode, symbol: number): void {
  writer.writeBits(code.codewords[symbol], code.lengths[symbol]);
}

/** ITU-T T.81, section F.1.2. */
function writeCoefficient(
  writer: BitWriter,
  code: PrefixCode,
  zeroCount: number,
  value: number,
): void {
  const bitCount = 32 - Math.clz32(value < 0 ? -value : value);
  writeSymbol(writer, code, (zeroCount << 4) | bitCount);
  writer.writeBits(value < 0 ? value + (1 << bitCount) - 1 : value, bitCount);
}

function writeAcCoefficients(
  writer: BitWriter,
  coefficients: Float32Array,
  divisors: readonly number[],
): void {
  let zeroCount = 0;
  for (let index = 1; index < BLOCK_AREA; index++) {
    const value = coefficients[ZIGZAG_ORDER[index]] / divisors[index];
    if (value >= -0.5 && value < 0.5) {
      zeroCount++;
      continue;
    }
    for (; zeroCount >= 16; zeroCount -= 16) writeSymbol(writer, AC_CODE, SIXTEEN_ZEROS);
    writeCoefficient(writer, AC_CODE, zeroCount, Math.round(value));
    zeroCount = 0;
  }
  if (zeroCount > 0) writeSymbol(writer, AC_CODE, END_OF_BLOCK);
}

/** Encodes an interleaved baseline scan without subsampling. `quantizationSteps` is in zigzag order. */
export function createScanEncoder(
  components: readonly Component[],
  quantizationSteps: readonly number[],
  sink: ByteSink,
): ScanEncoder {
  const writer = createJpegBitWriter();
  const divisors = quantizationSteps.map((step, index) => step * getDctGain(ZIGZAG_ORDER[index]));
  const block = new Int32Array(BLOCK_AREA);
  const samples = new Float32Array(BLOCK_AREA);
  const previousDcValues = components.map(() => 0);

  /** A flat block, which is common in drawings, needs no transform. */
  function writeComponent(componentIndex: number, isFlat: boolean): void {
    convertPixels(block, isFlat ? 1 : BLOCK_AREA, components[componentIndex], samples);
    if (isFlat) samples[0] *= BLOCK_AREA;
    else applyForwardDct(samples);

    const dcValue = Math.round(samples[0] / divisors[0]);
    writeCoefficient(writer, DC_CODE, 0, dcValue - previousDcValues[componentIndex]);
    previousDcValues[componentIndex] = dcValue;
    if (isFlat) writeSymbol(writer, AC_CODE, END_OF_BLOCK);
    else writeAcCoefficients(writer, samples, divisors);
  }

  return {
    *writeStrip(strip) {
      for (let top = 0; top < strip.height; top += BLOCK_SIDE) {
        for (let left = 0; left < strip.width; left += BLOCK_SIDE) {
          const isFlat = readBlock(strip, left, top, block);
          for (let index = 0; index < components.length; index++) writeComponent(index, isFlat);
          if (left % STEP_WIDTH_PX === 0) yield;
        }
        yield* sink.write(writer.takeBytes());
        yield top / strip.height;
      }
    },
    *finishScan() {
      writer.padToByte();
      yield* sink.write(writer.takeBytes());
    },
  };
}
