import type { SkImage } from "@shopify/react-native-skia";

import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import type { Size } from "@/engine/geometry/point";
import { clamp, interpolateLinear } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";

import { decodeImage } from "./elements/decoded-image";
import { CHANNEL_COUNT, encodePng, type PixelImage } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { scaleImage } from "./paint-pixels";

/** Every drawing embeds the images of its brushes, so they stay small. */
const IMAGE_SIDE_PX = 256;
const MAX_LEVEL = 255;
const OUTLIER_FRACTION = 0.005;

export type BrushImageKind = "tip" | "grain";

/** Returns a value from 0 to 1 for each pixel of the output. */
type HeightFunction = (x: number, y: number) => number;

/** A tip is scaled to fit the output; a grain is cropped to fill it. */
function readScaledPixels(
  context: RenderContext,
  image: SkImage,
  kind: BrushImageKind,
): Job<PixelImage> {
  const imageSize = { width: image.width(), height: image.height() };
  const shortSide = Math.min(imageSize.width, imageSize.height);
  const crop: Size = kind === "tip" ? imageSize : { width: shortSide, height: shortSide };
  const source = {
    x: (imageSize.width - crop.width) / 2,
    y: (imageSize.height - crop.height) / 2,
    ...crop,
  };
  return scaleImage(context, image, source, IMAGE_SIDE_PX);
}

/** Returns the alpha of each pixel if the image has transparent areas, and otherwise its brightness. */
function extractLevels({ width, height, pixels }: PixelImage): Uint8Array {
  const alphas = new Uint8Array(width * height).map(
    (_, index) => pixels[index * CHANNEL_COUNT + 3],
  );
  if (alphas.includes(0)) return alphas;
  return alphas.map((_, index) => {
    const offset = index * CHANNEL_COUNT;
    return (pixels[offset] + pixels[offset + 1] + pixels[offset + 2]) / 3;
  });
}

function findLevelRange(levels: Uint8Array): [darkest: number, brightest: number] {
  const sortedLevels = levels.slice().sort();
  const outlierCount = Math.floor(levels.length * OUTLIER_FRACTION);
  return [sortedLevels[outlierCount], sortedLevels[levels.length - 1 - outlierCount]];
}

/** A uniform image has no range, and paints everywhere. */
function normalizeLevel(level: number, emptyLevel: number, fullLevel: number): number {
  return emptyLevel === fullLevel
    ? 1
    : clamp((level - emptyLevel) / (fullLevel - emptyLevel), 0, 1);
}

/** Takes the top row for the background, so that a dark mark on paper works like a light one. */
function createTipHeights(levels: Uint8Array, { width, height }: Size): HeightFunction {
  const [darkest, brightest] = findLevelRange(levels);
  const background = levels.slice(0, width).sort()[Math.floor(width / 2)];
  const foreground = background - darkest > brightest - background ? darkest : brightest;
  return (x, y) => {
    const column = x - Math.floor((IMAGE_SIDE_PX - width) / 2);
    const row = y - Math.floor((IMAGE_SIDE_PX - height) / 2);
    if (column < 0 || column >= width || row < 0 || row >= height) return 0;
    return normalizeLevel(levels[row * width + column], background, foreground);
  };
}

/** Fades toward each edge into a copy that is shifted by half a side, which makes it seamless. */
function createGrainHeights(levels: Uint8Array): HeightFunction {
  const [darkest, brightest] = findLevelRange(levels);
  const fadeWidthPx = IMAGE_SIDE_PX / 8;
  const shiftPosition = (position: number): number =>
    (position + IMAGE_SIDE_PX / 2) % IMAGE_SIDE_PX;
  const getWeight = (position: number): number =>
    Math.min(1, Math.min(position, IMAGE_SIDE_PX - 1 - position) / fadeWidthPx);
  const readRow = (x: number, y: number): number =>
    interpolateLinear(
      levels[y * IMAGE_SIDE_PX + shiftPosition(x)],
      levels[y * IMAGE_SIDE_PX + x],
      getWeight(x),
    );
  return (x, y) =>
    normalizeLevel(
      interpolateLinear(readRow(x, shiftPosition(y)), readRow(x, y), getWeight(y)),
      darkest,
      brightest,
    );
}

function* rasterizeHeights(getHeight: HeightFunction): Job<PixelImage> {
  const pixels = new Uint8Array(IMAGE_SIDE_PX ** 2 * CHANNEL_COUNT).fill(MAX_LEVEL);
  for (let y = 0; y < IMAGE_SIDE_PX; y++) {
    for (let x = 0; x < IMAGE_SIDE_PX; x++) {
      const offset = (y * IMAGE_SIDE_PX + x) * CHANNEL_COUNT;
      pixels.fill(Math.round(getHeight(x, y) * MAX_LEVEL), offset, offset + 3);
    }
    yield;
  }
  return { width: IMAGE_SIDE_PX, height: IMAGE_SIDE_PX, pixels };
}

/** Converts a picture to a tip or grain image. Returns null if `bytes` cannot be decoded. */
export function* createBrushImage(
  context: RenderContext,
  bytes: Uint8Array,
  kind: BrushImageKind,
): Job<ContentBlob | null> {
  const image = decodeImage(context.skia, bytes);
  if (!image) return null;
  try {
    const scaled = yield* readScaledPixels(context, image, kind);
    const levels = extractLevels(scaled);
    const getHeight =
      kind === "tip" ? createTipHeights(levels, scaled) : createGrainHeights(levels);
    return createContentBlob(encodePng(context.skia, yield* rasterizeHeights(getHeight)));
  } finally {
    image.dispose();
  }
}
