// Section numbers refer to the PNG specification, third edition.
import { encode } from "upng-js";

import { concatenateBytes, getWords } from "@/engine/bytes";
import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import {
  encodeUint16BigEndian,
  encodeUint32BigEndian,
} from "@/engine/formats/export/binary-fields";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type Bounds,
  createSizeBounds,
  EMPTY_BOUNDS,
  getBoundsSize,
  isEmptyBounds,
  uniteBounds,
} from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { cropPixels, encodePng, type PixelImage } from "@/engine/render/pixel-image";
import type { SkiaApi } from "@/engine/render/skia-api";

import { encodePngChunk, encodeRgbaHeaderChunk, PNG_SIGNATURE, splitPngChunks } from "./png-chunks";

/** upng-js cannot be sliced and is slow without a JIT, so larger rectangles go to Skia. */
const MAX_UPNG_PIXEL_COUNT = 64 * 64;
const UPNG_PADDING_BYTE_COUNT = 1024;
const PLAY_FOREVER = 0;
const PERCEPTUAL_INTENT = 0;
const DISPOSE_OP_NONE = 0;
const BLEND_OP_SOURCE = 0;

/** A frame cannot be empty, so one that changes nothing repeats one pixel. */
function* findChangedBounds(previous: PixelImage | null, image: PixelImage): Job<Bounds> {
  if (!previous) return createSizeBounds(image);
  const [previousWords, words] = [getWords(previous.pixels), getWords(image.pixels)];
  let bounds = EMPTY_BOUNDS;
  for (let y = 0; previous !== image && y < image.height; y++) {
    const rowOffset = y * image.width;
    let [minX, maxX] = [0, image.width];
    while (minX < maxX && words[rowOffset + minX] === previousWords[rowOffset + minX]) minX++;
    while (minX < maxX && words[rowOffset + maxX - 1] === previousWords[rowOffset + maxX - 1])
      maxX--;
    if (minX < maxX) bounds = uniteBounds(bounds, { minX, minY: y, maxX, maxY: y + 1 });
    yield;
  }
  return isEmptyBounds(bounds) ? createSizeBounds({ width: 1, height: 1 }) : bounds;
}

/** upng-js truncates output that outgrows its input, and omits alpha if all is opaque. Padding prevents both. */
function encodeSmallPng({ width, height, pixels }: PixelImage): Uint8Array {
  const paddedPixels = new Uint8Array(2 * pixels.length + UPNG_PADDING_BYTE_COUNT);
  paddedPixels.set(pixels);
  return new Uint8Array(encode([paddedPixels.buffer], width, height, 0, [], true));
}

function compressPixels(skia: SkiaApi, image: PixelImage): Uint8Array[] {
  const png =
    image.width * image.height > MAX_UPNG_PIXEL_COUNT
      ? encodePng(skia, image)
      : encodeSmallPng(image);
  return splitPngChunks(png)
    .filter(({ type }) => type === "IDAT")
    .map(({ data }) => data);
}

/** Section 11.3.6. Each frame replaces the rectangle in which it differs from the one before. */
export function createApngWriter(skia: SkiaApi, format: ClipFormat, sink: ByteSink): FrameWriter {
  const header = concatenateBytes([
    PNG_SIGNATURE,
    encodeRgbaHeaderChunk(format),
    encodePngChunk("sRGB", Uint8Array.of(PERCEPTUAL_INTENT)),
    encodePngChunk("acTL", encodeUint32BigEndian(format.frameCount, PLAY_FOREVER)),
  ]);
  let previousImage: PixelImage | null = null;
  let sequenceNumber = 0;

  function encodeFrameControl(bounds: Bounds): Uint8Array {
    const { width, height } = getBoundsSize(bounds);
    return encodePngChunk(
      "fcTL",
      encodeUint32BigEndian(sequenceNumber++, width, height, bounds.minX, bounds.minY),
      encodeUint16BigEndian(1, format.fps),
      Uint8Array.of(DISPOSE_OP_NONE, BLEND_OP_SOURCE),
    );
  }

  return {
    *writeFrame(image, frameIndex) {
      if (frameIndex === 0) yield* sink.write(header);
      const bounds = yield* findChangedBounds(previousImage, image);
      previousImage = image;
      yield* sink.write(encodeFrameControl(bounds));
      const changedImage = cropPixels(image, bounds);
      yield;
      for (const data of compressPixels(skia, changedImage)) {
        yield* sink.write(
          frameIndex === 0
            ? encodePngChunk("IDAT", data)
            : encodePngChunk("fdAT", encodeUint32BigEndian(sequenceNumber++), data),
        );
        yield;
      }
    },
    finish: () => sink.write(encodePngChunk("IEND")),
  };
}
