import type { SkImage } from "@shopify/react-native-skia";

import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Point, Size } from "@/engine/geometry/point";

import { AlphaType, ColorType, ImageFormat, type SkiaApi } from "./skia-api";

export const CHANNEL_COUNT = 4;

/** Unpremultiplied RGBA samples in row-major order, top row first. */
export interface PixelImage<Samples extends Uint8Array | Uint16Array = Uint8Array> extends Size {
  readonly pixels: Samples;
}

/** `pixels` must not be a subarray, because the native Skia binding ignores `byteOffset`. */
export function createImageFromPixels(
  skia: SkiaApi,
  { width, height, pixels }: PixelImage,
  alphaType: AlphaType = AlphaType.Unpremul,
): SkImage {
  const data = skia.Data.fromBytes(pixels);
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType,
  };
  const image = skia.Image.MakeImage(imageInfo, data, width * CHANNEL_COUNT);
  data.dispose();
  if (!image) throw new Error(`MakeImage returned null for width ${width}, height ${height}`);
  return image;
}

/** `isOpaque` promises that `image` has no transparency, and so saves converting every pixel. */
export function readImagePixels(image: SkImage, { isOpaque = false } = {}): PixelImage {
  const width = image.width();
  const height = image.height();
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: isOpaque ? AlphaType.Premul : AlphaType.Unpremul,
  });
  if (!pixels) throw new Error(`readPixels returned null for width ${width}, height ${height}`);
  return { width, height, pixels: pixels as Uint8Array };
}

function encodePixels<Encoded>(
  skia: SkiaApi,
  pixelImage: PixelImage,
  encodeImage: (image: SkImage) => Encoded,
): Encoded {
  const image = createImageFromPixels(skia, pixelImage);
  try {
    return encodeImage(image);
  } finally {
    image.dispose();
  }
}

export function encodePng(skia: SkiaApi, pixelImage: PixelImage): Uint8Array {
  return encodePixels(skia, pixelImage, (image) => image.encodeToBytes(ImageFormat.PNG));
}

export function encodeJpeg(
  skia: SkiaApi,
  pixelImage: PixelImage,
  qualityPercent: number,
): Uint8Array {
  return encodePixels(skia, pixelImage, (image) =>
    image.encodeToBytes(ImageFormat.JPEG, qualityPercent),
  );
}

export function encodePngDataUri(skia: SkiaApi, pixelImage: PixelImage): string {
  return encodePixels(
    skia,
    pixelImage,
    (image) => `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`,
  );
}

/** Copies all of `source` into `target`, with its top left corner at `position`. */
export function copyPixels<Samples extends Uint8Array | Uint16Array>(
  source: PixelImage<Samples>,
  target: PixelImage<Samples>,
  position: Point,
): void {
  const rowLength = source.width * CHANNEL_COUNT;
  for (let row = 0; row < source.height; row++) {
    target.pixels.set(
      source.pixels.subarray(row * rowLength, (row + 1) * rowLength),
      ((position.y + row) * target.width + position.x) * CHANNEL_COUNT,
    );
  }
}

export function cropPixels(source: PixelImage, bounds: Bounds): PixelImage {
  const { width, height } = getBoundsSize(bounds);
  const rowLength = width * CHANNEL_COUNT;
  const pixels = new Uint8Array(height * rowLength);
  for (let row = 0; row < height; row++) {
    const offset = ((bounds.minY + row) * source.width + bounds.minX) * CHANNEL_COUNT;
    pixels.set(source.pixels.subarray(offset, offset + rowLength), row * rowLength);
  }
  return { width, height, pixels };
}
