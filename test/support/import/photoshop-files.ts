import { type Layer, type Psd, type WriteOptions, writePsd } from "ag-psd";

import { encodeUint32, joinBytes, RED_PIXEL, repeatPixel } from "./image-files";

const SIDE_PX = 8;

export function createPsdImage(pixel: number[], width = SIDE_PX, height = SIDE_PX) {
  return { width, height, data: new Uint8ClampedArray(repeatPixel(pixel, width * height)) };
}

/** By default the layer is red and covers the canvas. */
export function createPsdLayer(fields: Layer = {}): Layer {
  return { name: "Paint", imageData: createPsdImage(RED_PIXEL), ...fields };
}

export function createPsdFile(
  children: Layer[],
  fields: Partial<Psd> = {},
  options: WriteOptions = {},
) {
  return new Uint8Array(
    writePsd({ width: SIDE_PX, height: SIDE_PX, children, ...fields }, options),
  );
}

/** Returns a file without layers. `channels` holds the uncompressed bytes of each channel. */
export function createFlatPsdFile({
  colorMode = 3,
  bitsPerChannel = 8,
  sidePx = 1,
  channels = [[0], [0], [0]],
  palette = [] as number[],
}) {
  const size = [...encodeUint32(sidePx), ...encodeUint32(sidePx)];
  const header = joinBytes("8BPS\0\x01", new Uint8Array(7), [channels.length], size, [
    0,
    bitsPerChannel,
    0,
    colorMode,
  ]);
  const emptySection = encodeUint32(0);
  return joinBytes(
    header,
    encodeUint32(palette.length),
    palette,
    emptySection,
    emptySection,
    [0, 0],
    ...channels,
  );
}

/** Returns a version 2 file with one sampled 4×2 tip whose spacing is 40%. */
export function createAbrFile(brushName: string) {
  const name = joinBytes(
    encodeUint32(brushName.length),
    Buffer.from(brushName, "utf16le").swap16(),
  );
  const bounds = [0, 0, 2, 4].flatMap(encodeUint32);
  const brush = joinBytes(
    encodeUint32(0),
    [0, 40],
    name,
    new Uint8Array(9),
    bounds,
    [0, 8, 0],
    repeatPixel([255], 8),
  );
  return joinBytes([0, 2, 0, 1, 0, 2], encodeUint32(brush.length), brush);
}
