import { deflateSync } from "node:zlib";

import { buf as computeCrc32 } from "crc-32";
import { PNG } from "pngjs";

import type { ColorProfile } from "@/engine/color/color";
import { RGB_TO_XYZ } from "@/engine/formats/icc/plan-color-conversion";
import { createImageFromPixels } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import type { ImageFormat } from "@/engine/render/skia-api";

const PNG_HEADER_BYTE_COUNT = 33;
const SRGB_CURVE_PARAMETERS = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

export const RED_PIXEL = [255, 0, 0, 255];
export const BLUE_PIXEL = [0, 0, 255, 255];
export const CLEAR_PIXEL = [0, 0, 0, 0];

/** A string is encoded as Latin-1. */
export function joinBytes(...parts: (string | ArrayLike<number>)[]) {
  const buffers = parts.map((part) =>
    typeof part === "string" ? Buffer.from(part, "latin1") : Uint8Array.from(part),
  );
  return new Uint8Array(Buffer.concat(buffers));
}

/** Big-endian. */
export function encodeUint32(value: number) {
  return [24, 16, 8, 0].map((shift) => (value >> shift) & 0xff);
}

export function repeatPixel(pixel: number[], pixelCount: number) {
  return new Uint8Array(pixelCount * pixel.length).map((_, index) => pixel[index % pixel.length]);
}

/** Without `gamma`, the profile has the sRGB curve. */
export function createIccProfile(primaries: ColorProfile, gamma?: number) {
  const encodeNumbers = (values: number[]) =>
    values.flatMap((value) => encodeUint32(value * 0x10000));
  const encodePrimary = (column: number) =>
    joinBytes(
      "XYZ \0\0\0\0",
      encodeNumbers([0, 3, 6].map((row) => RGB_TO_XYZ[primaries][row + column])),
    );
  const curve = joinBytes(
    "para\0\0\0\0",
    [0, gamma ? 0 : 3, 0, 0],
    encodeNumbers(gamma ? [gamma] : SRGB_CURVE_PARAMETERS),
  );
  const tags = [encodePrimary(0), encodePrimary(1), encodePrimary(2), curve];
  const header = joinBytes(
    new Uint8Array(16),
    "RGB ",
    new Uint8Array(108),
    encodeUint32(tags.length),
  );
  const dataOffset = header.length + tags.length * 12;
  const entries = ["rXYZ", "gXYZ", "bXYZ", "gTRC"].map((signature, index) =>
    joinBytes(
      signature,
      encodeUint32(dataOffset + index * tags[0].length),
      encodeUint32(tags[index].length),
    ),
  );
  return joinBytes(header, ...entries, ...tags);
}

export function createPngChunk(type: string, ...data: Parameters<typeof joinBytes>) {
  const body = joinBytes(type, ...data);
  return joinBytes(encodeUint32(body.length - type.length), body, encodeUint32(computeCrc32(body)));
}

export function createProfileChunk(iccProfile: Uint8Array) {
  return createPngChunk("iCCP", "Profile\0\0", deflateSync(iccProfile));
}

export function createPngFile(
  width: number,
  height: number,
  pixel = RED_PIXEL,
  ...chunks: Uint8Array[]
) {
  const png = new PNG({ width, height });
  png.data.set(repeatPixel(pixel, width * height));
  const bytes = PNG.sync.write(png);
  return joinBytes(
    bytes.subarray(0, PNG_HEADER_BYTE_COUNT),
    ...chunks,
    bytes.subarray(PNG_HEADER_BYTE_COUNT),
  );
}

export function insertJpegSegment(jpeg: Uint8Array, marker: number, data: Uint8Array) {
  return joinBytes(
    jpeg.subarray(0, 2),
    [0xff, marker],
    encodeUint32(data.length + 2).slice(2),
    data,
    jpeg.subarray(2),
  );
}

/** One red pixel. */
export const GIF_FILE = joinBytes(
  "GIF89a\x01\0\x01\0\x80\0\0",
  [255, 0, 0, 0, 0, 0],
  ",\0\0\0\0\x01\0\x01\0\0",
  "\x02\x02\x44\x01\0;",
);

export function encodeWithSkia({ skia }: RenderContext, format: ImageFormat, pixel = RED_PIXEL) {
  const image = createImageFromPixels(skia, {
    width: 16,
    height: 8,
    pixels: repeatPixel(pixel, 16 * 8),
  });
  const bytes = image.encodeToBytes(format, 100);
  image.dispose();
  return bytes;
}
