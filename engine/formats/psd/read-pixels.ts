import {
  getCompositeImageData,
  getLayerImageData,
  type LayerMaskData,
  type LayerRawData,
  type LayerRawDataChannel,
  type PixelData,
  type Psd,
} from "ag-psd";

import { concatenateBytes, createDataView } from "@/engine/bytes";
import type { ImageElement } from "@/engine/drawing/element";
import { createTileElements, encodeTiles } from "@/engine/formats/import/image-tiles";
import { checkBitmapSize } from "@/engine/formats/import/import-error";
import type { LayerImport } from "@/engine/formats/import/layer-import";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

import type { PsdImport } from "./read-psd";

const UNCOMPRESSED = 0;
const RUN_LENGTH_ENCODED = 1;
const COMPRESSION_FIELD_BYTE_COUNT = 2;
/** Color channels have greater ids, and masks have lesser ones. */
const ALPHA_CHANNEL_ID = -1;

type PsdRectangle = Pick<LayerMaskData, "left" | "top" | "right" | "bottom">;

interface ChannelLayout extends Size, Pick<LayerRawData, "bitsPerChannel" | "large"> {}

type ChannelData = Pick<LayerRawDataChannel, "compression" | "data">;

/**
 * Returns the parts of a channel that encode the rows from `startRow` up to `endRow`. A run-length
 * encoded channel starts with the byte count of each row. A deflated channel is returned whole.
 */
function sliceRows(
  { compression, data }: ChannelData,
  layout: ChannelLayout,
  startRow: number,
  endRow: number,
): Uint8Array[] {
  if (!data) return [];
  if (compression > RUN_LENGTH_ENCODED) return [data];
  const view = createDataView(data);
  const rowByteCount = Math.ceil((layout.width * layout.bitsPerChannel) / 8);
  const countSize = layout.large ? 4 : 2;

  function getRowOffset(row: number): number {
    if (compression === UNCOMPRESSED) return row * rowByteCount;
    let offset = layout.height * countSize;
    for (let index = 0; index < row; index++) {
      offset += layout.large
        ? view.getUint32(index * countSize)
        : view.getUint16(index * countSize);
    }
    return offset;
  }

  const endOffset = getRowOffset(endRow);
  if (endOffset > data.length) {
    throw new RangeError(`endRow ${endRow} needs ${endOffset} bytes, data has ${data.length}`);
  }
  const rows = data.subarray(getRowOffset(startRow), endOffset);
  if (compression === UNCOMPRESSED) return [rows];
  return [data.subarray(startRow * countSize, endRow * countSize), rows];
}

/** True if PackBits `packets` are all runs of zero. A run is a header above 128 and a value. */
function hasOnlyZeroRuns(packets: Uint8Array): boolean {
  for (let offset = 0; offset < packets.length; offset += 2) {
    if (packets[offset] <= 128 || packets[offset + 1] !== 0) return false;
  }
  return true;
}

function encodeSrgbGamma(linear: number): number {
  return linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** The color samples of a 32-bit document are linear. */
function* convertTo8Bit({ width, height, data }: PixelData): Job<PixelImage> {
  if (data.BYTES_PER_ELEMENT === 1) return { width, height, pixels: new Uint8Array(data.buffer) };
  const samples = new Uint8ClampedArray(data.length);
  const isFloat = data instanceof Float32Array;
  const scale = isFloat ? 0xff : 0xff / 0xffff;
  const rowLength = width * CHANNEL_COUNT;
  for (let rowOffset = 0; rowOffset < data.length; rowOffset += rowLength) {
    for (let offset = rowOffset; offset < rowOffset + rowLength; offset++) {
      const isLinear = isFloat && offset % CHANNEL_COUNT < 3;
      samples[offset] = scale * (isLinear ? encodeSrgbGamma(data[offset]) : data[offset]);
    }
    yield;
  }
  return { width, height, pixels: new Uint8Array(samples.buffer) };
}

/** Decodes one row of tiles at a time, which bounds memory and the time between yields. */
export function* readChannels(
  { renderContext, conversion, addExpandedBytes }: LayerImport,
  rawData: LayerRawData,
  { left = 0, top = 0, right = 0, bottom = 0 }: PsdRectangle,
): Job<ImageElement[]> {
  const layout = { ...rawData, width: right - left, height: bottom - top };
  const channels = rawData.channels.filter(({ id, data }) => data && id >= ALPHA_CHANNEL_ID);
  if (layout.width <= 0 || layout.height <= 0 || channels.length === 0) return [];
  const isDeflated = channels.some(({ compression }) => compression > RUN_LENGTH_ENCODED);
  const bandHeight = isDeflated ? layout.height : TILE_SIZE_PX;
  checkBitmapSize({ width: layout.width, height: bandHeight });
  const alphaChannel = channels.find(({ id }) => id === ALPHA_CHANNEL_ID);
  const bandCount = Math.ceil(layout.height / bandHeight);
  const startRows = Array.from({ length: bandCount }, (_, index) => index * bandHeight);

  const tiles = yield* mapJob(startRows, function* (startRow) {
    const endRow = Math.min(layout.height, startRow + bandHeight);
    // Many programs save every layer at the size of the canvas, so most bands are empty.
    if (alphaChannel?.compression === RUN_LENGTH_ENCODED) {
      const [, packets] = sliceRows(alphaChannel, layout, startRow, endRow);
      if (hasOnlyZeroRuns(packets)) return [];
    }
    addExpandedBytes(layout.width * (endRow - startRow) * CHANNEL_COUNT);
    const bandChannels = channels.map((channel) => ({
      ...channel,
      data: concatenateBytes(sliceRows(channel, layout, startRow, endRow)),
    }));
    const band = getLayerImageData({
      right: layout.width,
      bottom: endRow - startRow,
      rawData: { ...rawData, channels: bandChannels },
    });
    if (!band) return [];
    const position = { x: left, y: top + startRow };
    return yield* encodeTiles(renderContext, yield* convertTo8Bit(band), position, conversion);
  });
  return createTileElements(tiles.flat());
}

/** ag-psd pads a truncated composite with black. Its channels are stored as one tall channel. */
function checkCompositeLength(psd: Psd, bytes: Uint8Array): void {
  const layout = {
    width: psd.width,
    height: psd.height * (psd.channels ?? 1),
    bitsPerChannel: psd.bitsPerChannel ?? 8,
    large: psd.rawCompositeDataInfo?.large ?? false,
  };
  const compression = createDataView(bytes).getUint16(0);
  const data = bytes.subarray(COMPRESSION_FIELD_BYTE_COUNT);
  sliceRows({ compression, data }, layout, 0, layout.height);
}

export function* readComposite({ psd, renderContext, conversion }: PsdImport): Job<ImageElement[]> {
  checkBitmapSize(psd);
  checkCompositeLength(psd, psd.rawCompositeData ?? new Uint8Array());
  const composite = getCompositeImageData(psd);
  if (!composite) return [];
  const image = yield* convertTo8Bit(composite);
  return createTileElements(yield* encodeTiles(renderContext, image, { x: 0, y: 0 }, conversion));
}
