import { applyPalette, GIFEncoder, type Palette, quantize } from "gifenc";

import { getWords } from "@/engine/bytes";
import type { ClipFormat, FrameWriter } from "@/engine/formats/clip/frame-writer";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

const MS_PER_CENTISECOND = 10;
const CENTISECONDS_PER_SECOND = 100;
/** Players replace a shorter delay with 10 centiseconds. */
const MIN_DELAY_CS = 2;
/** Leaves one index for transparency. */
const MAX_COLOR_COUNT = 255;
const MAX_SAMPLE_COUNT = 16_384;
const BAND_PIXEL_COUNT = 65_536;
const ALPHA_PIXELS_PER_YIELD = 16_384;
const MIN_OPAQUE_ALPHA = 128;

interface IndexedImage {
  readonly source: PixelImage;
  /** Its last entry stands for transparent pixels. */
  readonly palette: Palette;
  readonly indexes: Uint8Array;
}

/** Rounding cumulative time keeps the total duration exact. Above 50 fps, some frames get no time. */
export function computeFrameDelayCs(frameIndex: number, fps: number): number {
  const frameDurationCs = CENTISECONDS_PER_SECOND / fps;
  const stepCs = frameDurationCs < MIN_DELAY_CS ? MIN_DELAY_CS : 1;
  const getStartTimeCs = (index: number): number =>
    Math.round((index * frameDurationCs) / stepCs) * stepCs;
  return getStartTimeCs(frameIndex + 1) - getStartTimeCs(frameIndex);
}

/** Takes one pixel from each stretch, at a varying offset, so that no column of the image is missed. */
function* samplePixels({ pixels }: PixelImage): Job<Uint8Array> {
  const words = getWords(pixels);
  const stride = Math.ceil(words.length / MAX_SAMPLE_COUNT);
  const samples = new Int32Array(Math.floor(words.length / stride));
  yield* iterateRange(samples.length, (index) => {
    samples[index] = words[Math.floor((index + ((index * Math.SQRT2) % 1)) * stride)];
  });
  return new Uint8Array(samples.buffer);
}

function* indexColors(source: PixelImage, hasAlpha: boolean): Job<IndexedImage> {
  const palette = quantize(yield* samplePixels(source), MAX_COLOR_COUNT);
  const indexes = new Uint8Array(source.width * source.height);
  for (let startIndex = 0; startIndex < indexes.length; startIndex += BAND_PIXEL_COUNT) {
    yield;
    const band = source.pixels.slice(
      startIndex * CHANNEL_COUNT,
      (startIndex + BAND_PIXEL_COUNT) * CHANNEL_COUNT,
    );
    const bandIndexes = applyPalette(band, palette);
    for (let index = 0; hasAlpha && index < bandIndexes.length; index++) {
      if (band[index * CHANNEL_COUNT + 3] < MIN_OPAQUE_ALPHA) bandIndexes[index] = palette.length;
      if (index % ALPHA_PIXELS_PER_YIELD === 0) yield;
    }
    indexes.set(bandIndexes, startIndex);
  }
  return { source, palette: [...palette, [0, 0, 0]], indexes };
}

/** Each frame has its own palette. The animation loops. */
export function createGifWriter(
  { width, height, fps, hasAlpha }: ClipFormat,
  sink: ByteSink,
): FrameWriter {
  const encoder = GIFEncoder();
  let indexedImage: IndexedImage | null = null;

  function* flush(): Job {
    yield* sink.write(encoder.bytes());
    encoder.stream.reset();
  }

  return {
    *writeFrame(image, frameIndex) {
      const delayCs = computeFrameDelayCs(frameIndex, fps);
      if (delayCs === 0) return;
      if (indexedImage?.source !== image) indexedImage = yield* indexColors(image, hasAlpha);
      const { palette, indexes } = indexedImage;
      yield;
      encoder.writeFrame(indexes, width, height, {
        palette,
        delay: delayCs * MS_PER_CENTISECOND,
        transparent: hasAlpha,
        transparentIndex: palette.length - 1,
      });
      yield* flush();
    },
    *finish() {
      encoder.finish();
      yield* flush();
    },
  };
}
