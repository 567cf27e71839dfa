import { Zlib } from "fflate";

import { concatenateBytes } from "@/engine/bytes";
import { encodeUint32BigEndian } from "@/engine/formats/export/binary-fields";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type ExportSource,
  fitsNativeEncoder,
  getOutputDpi,
  getOutputSize,
} from "@/engine/formats/export/export-source";
import { processStrips, renderPixels } from "@/engine/formats/export/render-strips";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, encodePng, type PixelImage } from "@/engine/render/pixel-image";

import { encodePngChunk, encodeRgbaHeaderChunk, PNG_SIGNATURE, splitPngChunks } from "./png-chunks";

const METERS_PER_INCH = 0.0254;
const UNIT_METER = 1;
const INTENT_PERCEPTUAL = 0;
const FILTER_UP = 2;
const DEFLATE_INPUT_BYTE_COUNT = 8192;

function encodeMetadataChunks(dpi: number): Uint8Array {
  const pixelsPerMeter = Math.round(dpi / METERS_PER_INCH);
  return concatenateBytes([
    encodePngChunk("sRGB", Uint8Array.of(INTENT_PERCEPTUAL)),
    encodePngChunk(
      "pHYs",
      encodeUint32BigEndian(pixelsPerMeter, pixelsPerMeter),
      Uint8Array.of(UNIT_METER),
    ),
  ]);
}

function* writeSkiaChunks(source: ExportSource, sink: ByteSink): Job {
  const image = yield* renderPixels(source);
  for (const { type, bytes } of splitPngChunks(encodePng(source.context.skia, image))) {
    if (type === "IHDR" || type === "IDAT") yield* sink.write(bytes);
    if (type === "IHDR") yield* sink.write(encodeMetadataChunks(getOutputDpi(source)));
  }
}

function* writeStreamedChunks(source: ExportSource, sink: ByteSink): Job {
  const size = getOutputSize(source);
  const rowLength = size.width * CHANNEL_COUNT;
  const pendingChunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1 }, (data) =>
    pendingChunks.push(encodePngChunk("IDAT", data)),
  );
  let previousRow = new Uint8Array(rowLength);

  function* compressRow(row: Uint8Array): Job {
    compressor.push(Uint8Array.of(FILTER_UP));
    for (let offset = 0; offset < rowLength; offset += DEFLATE_INPUT_BYTE_COUNT) {
      const filtered = row.slice(offset, offset + DEFLATE_INPUT_BYTE_COUNT);
      for (let index = 0; index < filtered.length; index++)
        filtered[index] -= previousRow[offset + index];
      compressor.push(filtered);
      yield;
    }
    previousRow = row.slice();
  }

  function* encodeStrip({ height, pixels }: PixelImage): Job {
    for (let y = 0; y < height; y++) {
      yield* compressRow(pixels.subarray(y * rowLength, (y + 1) * rowLength));
      yield* sink.write(concatenateBytes(pendingChunks.splice(0)));
      yield y / height;
    }
  }

  yield* sink.write(encodeRgbaHeaderChunk(size));
  yield* sink.write(encodeMetadataChunks(getOutputDpi(source)));
  yield* processStrips(source, renderPixels, encodeStrip);
  compressor.push(new Uint8Array(0), true);
  yield* sink.write(concatenateBytes(pendingChunks));
}

export function* exportPng(source: ExportSource, sink: ByteSink): Job {
  yield* sink.write(PNG_SIGNATURE);
  yield* fitsNativeEncoder(source)
    ? writeSkiaChunks(source, sink)
    : writeStreamedChunks(source, sink);
  yield* sink.write(encodePngChunk("IEND"));
}
