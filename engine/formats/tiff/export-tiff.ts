import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type ExportSource,
  getOutputDpi,
  getOutputSize,
  hasOpaqueBackground,
} from "@/engine/formats/export/export-source";
import { loadOutputProfile } from "@/engine/formats/export/output-profile";
import {
  processStrips,
  renderPixels,
  renderPixels16Bit,
} from "@/engine/formats/export/render-strips";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

import { createResolutionFields, encodeTiffDirectory } from "./tiff-directory";

type Samples = Uint8Array | Uint16Array;

const ROWS_PER_STRIP = 64;
const COMPRESSION_NONE = 1;
const PHOTOMETRIC_RGB = 2;
const PHOTOMETRIC_SEPARATED = 5;
const UNASSOCIATED_ALPHA = 2;

function hasAlpha({ colorSpace, drawing }: ExportSource): boolean {
  return colorSpace !== "cmyk" && !hasOpaqueBackground(drawing);
}

function getSamplesPerPixel(source: ExportSource): number {
  return source.colorSpace === "cmyk" || hasAlpha(source) ? 4 : 3;
}

/** Without compression every offset is known in advance, so the file is written in one pass. */
function encodeHeader(
  source: ExportSource,
  iccProfile: Uint8Array,
  imageDataOffset: number,
): Uint8Array {
  const { width, height } = getOutputSize(source);
  const samplesPerPixel = getSamplesPerPixel(source);
  const rowByteCount = (width * samplesPerPixel * source.bitDepth) / 8;
  const firstRows = Array.from(
    { length: Math.ceil(height / ROWS_PER_STRIP) },
    (_, index) => index * ROWS_PER_STRIP,
  );
  return encodeTiffDirectory({
    ...createResolutionFields(getOutputDpi(source)),
    imageWidth: [width],
    imageLength: [height],
    bitsPerSample: new Array<number>(samplesPerPixel).fill(source.bitDepth),
    compression: [COMPRESSION_NONE],
    photometricInterpretation: [
      source.colorSpace === "cmyk" ? PHOTOMETRIC_SEPARATED : PHOTOMETRIC_RGB,
    ],
    samplesPerPixel: [samplesPerPixel],
    extraSamples: hasAlpha(source) ? [UNASSOCIATED_ALPHA] : [],
    rowsPerStrip: [ROWS_PER_STRIP],
    stripOffsets: firstRows.map((row) => imageDataOffset + row * rowByteCount),
    stripByteCounts: firstRows.map((row) => Math.min(ROWS_PER_STRIP, height - row) * rowByteCount),
    iccProfile,
  });
}

/** Moves the color samples of `row` to its start. */
function removeAlpha(row: Samples): void {
  for (let source = 0, target = 0; source < row.length; source += 4, target += 3) {
    row[target] = row[source];
    row[target + 1] = row[source + 1];
    row[target + 2] = row[source + 2];
  }
}

/**
 * Overwrites `pixels`, to avoid a copy. 16-bit samples keep the byte order of the processor, which is
 * little-endian on every phone.
 */
export function* writeTiffRows(
  { width, height, pixels }: PixelImage<Samples>,
  samplesPerPixel: number,
  sink: ByteSink,
): Job {
  const rowLength = width * CHANNEL_COUNT;
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * rowLength, (y + 1) * rowLength);
    if (samplesPerPixel < CHANNEL_COUNT) removeAlpha(row);
    yield* sink.write(
      new Uint8Array(row.buffer, row.byteOffset, width * samplesPerPixel * row.BYTES_PER_ELEMENT),
    );
    yield y / height;
  }
}

export function* exportTiff(source: ExportSource, sink: ByteSink): Job {
  const { iccProfile, renderSamples } = yield* loadOutputProfile(source);
  const renderRgba = source.bitDepth === 16 ? renderPixels16Bit : renderPixels;
  const headerByteCount = encodeHeader(source, iccProfile, 0).length;
  yield* sink.write(encodeHeader(source, iccProfile, headerByteCount));
  yield* processStrips<PixelImage<Samples>>(
    source,
    source.colorSpace === "cmyk" ? renderSamples : renderRgba,
    (strip) => writeTiffRows(strip, getSamplesPerPixel(source), sink),
  );
}
