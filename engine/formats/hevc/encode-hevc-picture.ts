import { createDataView } from "@/engine/bytes";
import type { Point } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

import { BLOCK_SIDE_PX, getChromaStep, type HevcFormat } from "./hevc-configuration";
import { encodeGolomb, encodeNalUnit, NAL_UNIT_TYPES } from "./nal-unit";

// Every block is stored as uncompressed (PCM) samples. A limited-range sample is never zero, so the
// slice data needs no emulation prevention. Section numbers refer to ITU-T H.265.

const SLICE_TYPE_INTRA = 2;
/** Section 7.3.6.1: the first slice of its picture, with PPS 0 and no QP delta. */
const SLICE_HEADER = encodeNalUnit(NAL_UNIT_TYPES.idrSlice, [
  "10",
  encodeGolomb(0, SLICE_TYPE_INTRA, 0),
]);
const LENGTH_BYTE_COUNT = 4;
const CODEWORD_BYTE_COUNT = 2;
const LUMA_BYTE_COUNT = BLOCK_SIDE_PX ** 2;

const INITIAL_RANGE = 510;
const TERMINATION_RANGE = 2;
/** The last column of rangeTabLps (section 9.3.4.3.2), by probability state. */
const LEAST_PROBABLE_RANGES = [
  240, 227, 216, 205, 195, 185, 175, 166, 158, 150, 142, 135, 128, 122, 116, 110, 104, 99, 94, 89,
  85, 80, 76, 72, 69, 65, 62, 59, 56, 53, 50, 48, 45, 43, 41, 39, 37, 35, 33, 31, 30, 28, 27, 25,
  24, 23, 22, 21, 20, 19, 18, 17, 16, 15, 14, 14, 13, 12, 12, 11, 11, 10, 9,
];

/** Returns the 9 bits that select the terminating interval of `range`, padded to two bytes. */
function getTerminationCodeword(range: number): number {
  return ((range - TERMINATION_RANGE) | 1) << 7;
}

/**
 * The arithmetic coder restarts after each PCM block. Before the next one, it codes
 * end_of_slice_segment_flag 0, part_mode 2N×2N (the probable symbol) and pcm_flag 1.
 */
function getBlockCodeword(blockIndex: number): number {
  const range = blockIndex === 0 ? INITIAL_RANGE : INITIAL_RANGE - TERMINATION_RANGE;
  const state = Math.min(blockIndex, LEAST_PROBABLE_RANGES.length - 1);
  return getTerminationCodeword(range - LEAST_PROBABLE_RANGES[state]);
}

/** Copies the RGBA block at (`left`, `top`), repeating the last row and column of `image`. */
function readBlock(
  { width, height, pixels }: PixelImage,
  left: number,
  top: number,
  block: Uint8Array,
): void {
  const words = new Int32Array(block.buffer);
  const startX = Math.min(left, width - 1);
  const columnCount = Math.min(BLOCK_SIDE_PX, width - startX);
  for (let row = 0; row < BLOCK_SIDE_PX; row++) {
    const offset = (Math.min(top + row, height - 1) * width + startX) * CHANNEL_COUNT;
    const rowStart = row * BLOCK_SIDE_PX;
    block.set(
      pixels.subarray(offset, offset + columnCount * CHANNEL_COUNT),
      rowStart * CHANNEL_COUNT,
    );
    words.fill(words[rowStart + columnCount - 1], rowStart + columnCount, rowStart + BLOCK_SIDE_PX);
  }
}

/** The weights are those of ITU-R BT.709. Each added half rounds. */
function writeLuma(block: Uint8Array, output: Uint8Array): void {
  for (let index = 0, offset = 0; index < LUMA_BYTE_COUNT; index++, offset += 4) {
    output[index] =
      16.5 + 0.18259 * block[offset] + 0.61423 * block[offset + 1] + 0.06201 * block[offset + 2];
  }
}

/** Averages four pixels for each sample. They are the same pixel if `step` is 1. */
function writeChroma(block: Uint8Array, step: number, output: Uint8Array): void {
  const side = BLOCK_SIDE_PX / step;
  const right = (step - 1) * CHANNEL_COUNT;
  const below = right * BLOCK_SIDE_PX;
  const columnStride = step * CHANNEL_COUNT;
  const rowStride = columnStride * BLOCK_SIDE_PX;
  const getAverage = (offset: number): number =>
    (block[offset] +
      block[offset + right] +
      block[offset + below] +
      block[offset + below + right]) /
    4;
  for (let y = 0, index = 0; y < side; y++) {
    for (let x = 0; x < side; x++, index++) {
      const offset = y * rowStride + x * columnStride;
      const red = getAverage(offset);
      const green = getAverage(offset + 1);
      const blue = getAverage(offset + 2);
      output[index] = 128.5 - 0.10064 * red - 0.33857 * green + 0.43921 * blue;
      output[side * side + index] = 128.5 + 0.43921 * red - 0.39894 * green - 0.04027 * blue;
    }
  }
}

function getBlockByteCount(format: HevcFormat): number {
  return CODEWORD_BYTE_COUNT + LUMA_BYTE_COUNT + (2 * LUMA_BYTE_COUNT) / getChromaStep(format) ** 2;
}

function getBlockCount({ width, height }: HevcFormat): number {
  return Math.ceil(width / BLOCK_SIDE_PX) * Math.ceil(height / BLOCK_SIDE_PX);
}

/** The length of a picture does not depend on its pixels. */
export function getHevcPictureByteCount(format: HevcFormat): number {
  return (
    LENGTH_BYTE_COUNT +
    SLICE_HEADER.length +
    getBlockCount(format) * getBlockByteCount(format) +
    CODEWORD_BYTE_COUNT
  );
}

/** Returns the part of `image` at `origin` as a key frame: one length-prefixed NAL unit. Alpha is ignored. */
export function* encodeHevcPicture(
  image: PixelImage,
  format: HevcFormat,
  origin: Point = { x: 0, y: 0 },
): Job<Uint8Array> {
  const output = new Uint8Array(getHevcPictureByteCount(format));
  const view = createDataView(output);
  const block = new Uint8Array(LUMA_BYTE_COUNT * CHANNEL_COUNT);
  const columnCount = Math.ceil(format.width / BLOCK_SIDE_PX);
  view.setUint32(0, output.length - LENGTH_BYTE_COUNT);
  output.set(SLICE_HEADER, LENGTH_BYTE_COUNT);

  let offset = LENGTH_BYTE_COUNT + SLICE_HEADER.length;
  for (let blockIndex = 0; blockIndex < getBlockCount(format); blockIndex++) {
    const left = origin.x + (blockIndex % columnCount) * BLOCK_SIDE_PX;
    const top = origin.y + Math.floor(blockIndex / columnCount) * BLOCK_SIDE_PX;
    const samples = output.subarray(offset + CODEWORD_BYTE_COUNT);
    view.setUint16(offset, getBlockCodeword(blockIndex));
    readBlock(image, left, top, block);
    writeLuma(block, samples);
    writeChroma(block, getChromaStep(format), samples.subarray(LUMA_BYTE_COUNT));
    offset += getBlockByteCount(format);
    yield;
  }
  // end_of_slice_segment_flag 1.
  view.setUint16(offset, getTerminationCodeword(INITIAL_RANGE));
  return output;
}
