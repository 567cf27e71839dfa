// The ProRes bitstream is specified in SMPTE RDD 36.
import memoizeOne from "memoize-one";

import { concatenateBytes, getWords } from "@/engine/bytes";
import {
  encodeText,
  encodeUint16BigEndian,
  encodeUint32BigEndian,
} from "@/engine/formats/export/binary-fields";
import type { Point, Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

import { encodeSlice, MACROBLOCK_SIDE_PX, type ProresProfile } from "./encode-slice";

const LOG2_SLICE_MACROBLOCK_COUNT = 3;
const FRAME_PREFIX_BYTE_COUNT = 8;
const FRAME_HEADER_BYTE_COUNT = 20;
const PICTURE_HEADER_BYTE_COUNT = 8;
const CODE_POINT_BT709 = 1;

const PROFILE_FIELDS = {
  "422": { bitstreamVersion: 0, chromaFormat: 2, alphaChannelType: 0 },
  "4444": { bitstreamVersion: 1, chromaFormat: 3, alphaChannelType: 1 },
};

/** A row is split into full slices, and its remainder into slices of decreasing powers of two. */
function listSliceWidthsPx(width: number): number[] {
  const widthsPx: number[] = [];
  let remainingCount = Math.ceil(width / MACROBLOCK_SIDE_PX);
  for (
    let macroblockCount = 1 << LOG2_SLICE_MACROBLOCK_COUNT;
    macroblockCount > 0;
    macroblockCount >>= 1
  ) {
    for (; remainingCount >= macroblockCount; remainingCount -= macroblockCount)
      widthsPx.push(macroblockCount * MACROBLOCK_SIDE_PX);
  }
  return widthsPx;
}

/** Pixels past the right and bottom edges repeat the edge. */
function readSlicePixels(
  { width, height, pixels }: PixelImage,
  origin: Point,
  sliceWidthPx: number,
): Int32Array {
  const imageWords = getWords(pixels);
  const words = new Int32Array(sliceWidthPx * MACROBLOCK_SIDE_PX);
  const copiedCount = Math.min(sliceWidthPx, width - origin.x);
  for (let row = 0; row < MACROBLOCK_SIDE_PX; row++) {
    const offset = Math.min(origin.y + row, height - 1) * width + origin.x;
    words.set(imageWords.subarray(offset, offset + copiedCount), row * sliceWidthPx);
    words.fill(
      imageWords[offset + copiedCount - 1],
      row * sliceWidthPx + copiedCount,
      (row + 1) * sliceWidthPx,
    );
  }
  return words;
}

function isUniform(words: Int32Array): boolean {
  const [firstWord] = words;
  let index = 1;
  while (words[index] === firstWord) index++;
  return index === words.length;
}

function encodeFrameHeader({ width, height }: Size, profile: ProresProfile): Uint8Array {
  const { bitstreamVersion, chromaFormat, alphaChannelType } = PROFILE_FIELDS[profile];
  return concatenateBytes([
    encodeUint16BigEndian(FRAME_HEADER_BYTE_COUNT, bitstreamVersion),
    encodeText("flbt"),
    encodeUint16BigEndian(width, height),
    Uint8Array.of(chromaFormat << 6, 0), // progressive, with no aspect ratio or frame rate
    Uint8Array.of(CODE_POINT_BT709, CODE_POINT_BT709, CODE_POINT_BT709),
    Uint8Array.of(alphaChannelType, 0, 0), // the default quantization matrices
  ]);
}

/** Encodes at a constant quality. Only the 4444 profile keeps alpha. */
export function* encodeProresFrame(image: PixelImage, profile: ProresProfile): Job<Uint8Array> {
  // Most slices of a drawing are blank paper.
  const encodeUniformSlice = memoizeOne((word: number, pixelCount: number) =>
    encodeSlice(new Int32Array(pixelCount).fill(word), profile),
  );
  const slices: Uint8Array[] = [];
  const sizeFields: Uint8Array[] = [];
  for (let y = 0; y < image.height; y += MACROBLOCK_SIDE_PX) {
    let x = 0;
    for (const sliceWidthPx of listSliceWidthsPx(image.width)) {
      const words = readSlicePixels(image, { x, y }, sliceWidthPx);
      const slice = isUniform(words)
        ? encodeUniformSlice(words[0], words.length)
        : encodeSlice(words, profile);
      slices.push(slice);
      sizeFields.push(encodeUint16BigEndian(slice.length));
      x += sliceWidthPx;
      yield;
    }
  }

  const pictureParts = [...sizeFields, ...slices];
  const pictureByteCount = pictureParts.reduce(
    (sum, { length }) => sum + length,
    PICTURE_HEADER_BYTE_COUNT,
  );
  return concatenateBytes([
    encodeUint32BigEndian(FRAME_PREFIX_BYTE_COUNT + FRAME_HEADER_BYTE_COUNT + pictureByteCount),
    encodeText("icpf"),
    encodeFrameHeader(image, profile),
    Uint8Array.of(PICTURE_HEADER_BYTE_COUNT << 3),
    encodeUint32BigEndian(pictureByteCount),
    encodeUint16BigEndian(slices.length),
    Uint8Array.of(LOG2_SLICE_MACROBLOCK_COUNT << 4),
    ...pictureParts,
  ]);
}
