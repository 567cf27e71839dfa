import { createLittleEndianBitWriter } from "@/engine/formats/export/bit-writer";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type ExportSource,
  getOutputDpi,
  getOutputSize,
  hasOpaqueBackground,
} from "@/engine/formats/export/export-source";
import { processStrips, renderPixels } from "@/engine/formats/export/render-strips";
import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import type { PixelImage } from "@/engine/render/pixel-image";

import { encodeJxlContainer, encodeJxlHeaders, GROUP_SIDE_PX } from "./jxl-headers";
import {
  type ChannelTokens,
  tokenizeGroup,
  writeChannels,
  writeContextTree,
} from "./modular-group";

const LOW_FREQUENCY_GROUP_SIDE_PX = 8 * GROUP_SIDE_PX;

/** The LfGlobal section. It holds `channels` only if the whole image is one group. */
function* encodeGlobalSection(channels: readonly ChannelTokens[]): Job<Uint8Array> {
  const writer = createLittleEndianBitWriter();
  writer.writeBits(0b11, 2); // default dequantization; a global tree follows
  const codes = writeContextTree(writer, channels);
  writer.writeBits(0b11, 2); // use_global_tree; default weighted predictor
  writer.writeBits(1, 2); // one transform
  writer.writeBits(0, 9); // a reversible color transform, from channel 0, of type YCoCg
  yield* writeChannels(writer, channels, codes);
  writer.padToByte();
  return writer.takeBytes();
}

/** Each group has its own codes, so the image is read only once. */
function* encodeGroupSection(channels: readonly ChannelTokens[]): Job<Uint8Array> {
  const writer = createLittleEndianBitWriter();
  writer.writeBits(0b10, 2); // a local tree; default weighted predictor
  writer.writeBits(0, 2); // no transforms
  yield* writeChannels(writer, channels, writeContextTree(writer, channels));
  writer.padToByte();
  return writer.takeBytes();
}

/** Returns the sections of the groups of `strip`, in row-major order. */
export function* encodeJxlGroups(strip: PixelImage, hasAlpha: boolean): Job<Uint8Array[]> {
  const { width, height } = strip;
  const groupCount = Math.ceil(width / GROUP_SIDE_PX) * Math.ceil(height / GROUP_SIDE_PX);
  const sections: Uint8Array[] = [];
  for (let minY = 0; minY < height; minY += GROUP_SIDE_PX) {
    for (let minX = 0; minX < width; minX += GROUP_SIDE_PX) {
      const maxX = Math.min(width, minX + GROUP_SIDE_PX);
      const maxY = Math.min(height, minY + GROUP_SIDE_PX);
      const channels = yield* tokenizeGroup(strip, { minX, minY, maxX, maxY }, hasAlpha);
      sections.push(yield* encodeGroupSection(channels));
      yield sections.length / groupCount;
    }
  }
  return sections;
}

function* encodeSections(source: ExportSource, hasAlpha: boolean): Job<Uint8Array[]> {
  const { width, height } = getOutputSize(source);
  if (Math.max(width, height) <= GROUP_SIDE_PX) {
    const image = yield* renderPixels(source);
    const channels = yield* tokenizeGroup(image, createSizeBounds(image), hasAlpha);
    return [yield* encodeGlobalSection(channels)];
  }
  // The LfGroup sections and the HfGlobal section of a lossless frame are empty.
  const emptySectionCount =
    Math.ceil(width / LOW_FREQUENCY_GROUP_SIDE_PX) *
      Math.ceil(height / LOW_FREQUENCY_GROUP_SIDE_PX) +
    1;
  const sections = [
    yield* encodeGlobalSection([]),
    ...new Array<Uint8Array>(emptySectionCount).fill(new Uint8Array(0)),
  ];
  yield* processStrips(source, renderPixels, function* (strip) {
    sections.push(...(yield* encodeJxlGroups(strip, hasAlpha)));
  });
  return sections;
}

/** The size of every section precedes the first, so the compressed image is held in memory. */
export function* exportJxl(source: ExportSource, sink: ByteSink): Job {
  const hasAlpha = !hasOpaqueBackground(source.drawing);
  const sections = yield* encodeSections(source, hasAlpha);
  const codestreamParts = [
    encodeJxlHeaders(getOutputSize(source), hasAlpha, sections),
    ...sections,
  ];
  const codestreamByteCount = codestreamParts.reduce((sum, part) => sum + part.length, 0);
  yield* sink.write(encodeJxlContainer(getOutputDpi(source), codestreamByteCount));
  for (const part of codestreamParts) yield* sink.write(part);
}
