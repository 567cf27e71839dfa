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
import { encodePng } from "@/engine/render/pixel-image";

import { createImageDataEncoder } from "./image-data-encoder";
import { encodePngChunk, encodeRgbaHeaderChunk, PNG_SIGNATURE, splitPngChunks } from "./png-chunks";

const METERS_PER_INCH = 0.0254;
const UNIT_METER = 1;
const INTENT_PERCEPTUAL = 0;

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
  const encoder = createImageDataEncoder(size.width, sink);
  yield* sink.write(encodeRgbaHeaderChunk(size));
  yield* sink.write(encodeMetadataChunks(getOutputDpi(source)));
  yield* processStrips(source, renderPixels, encoder.writeStrip);
  yield* encoder.finishImage();
}

export function* exportPng(source: ExportSource, sink: ByteSink): Job {
  yield* sink.write(PNG_SIGNATURE);
  yield* fitsNativeEncoder(source)
    ? writeSkiaChunks(source, sink)
    : writeStreamedChunks(source, sink);
  yield* sink.write(encodePngChunk("IEND"));
}
