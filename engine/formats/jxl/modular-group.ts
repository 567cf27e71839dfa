import type { BitWriter } from "@/engine/formats/export/bit-writer";
import type { PrefixCode } from "@/engine/formats/export/prefix-code";
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

import {
  countSymbols,
  createHistogram,
  createRunToken,
  createValueToken,
  MIN_RUN_LENGTH,
  writeDistributions,
  writeTokens,
} from "./entropy-coder";

type SampleReader = (pixels: Uint8Array, offset: number) => number;

const readOrangeChroma: SampleReader = (pixels, offset) => pixels[offset] - pixels[offset + 2];
const readGreenChroma: SampleReader = (pixels, offset) =>
  pixels[offset + 1] - ((pixels[offset] + pixels[offset + 2]) >> 1);
const readLuma: SampleReader = (pixels, offset) =>
  (pixels[offset + 1] + ((pixels[offset] + pixels[offset + 2]) >> 1)) >> 1;
const readAlpha: SampleReader = (pixels, offset) => pixels[offset + 3];
/** The channels after the reversible YCoCg transform. */
const SAMPLE_READERS = [readLuma, readOrangeChroma, readGreenChroma, readAlpha];

const PREDICTOR_GRADIENT = 5;
/** A leaf: no property, the predictor, no offset and a multiplier of 1. */
const LEAF = [0, PREDICTOR_GRADIENT, 0, 0, 0];
/** Breadth first, it tests whether the channel index exceeds 1, 2 and 0. */
const CONTEXT_TREE = [
  ...[1, 2, 0].map((threshold) => [1, packSigned(threshold)]),
  LEAF,
  LEAF,
  LEAF,
  LEAF,
].flat();
const LEAF_CHANNEL_INDEXES = [3, 2, 1, 0];
/** The six contexts in which a tree is coded share one histogram. */
const TREE_CONTEXT_MAP = [0, 0, 0, 0, 0, 0];

export interface ChannelTokens {
  /** The tokens that each row of the group completed. */
  readonly rows: readonly (readonly number[])[];
  readonly histogram: readonly number[];
}

function packSigned(value: number): number {
  return (value << 1) ^ (value >> 31);
}

/** Returns left + top − topLeft, clamped to the range from `left` to `top`. */
function predictGradient(left: number, top: number, topLeft: number): number {
  const lower = left < top ? left : top;
  const upper = left + top - lower;
  if (topLeft >= upper) return lower;
  return topLeft <= lower ? upper : left + top - topLeft;
}

function appendRepeats(tokens: number[], value: number, repeatCount: number): void {
  if (repeatCount >= MIN_RUN_LENGTH) tokens.push(createRunToken(repeatCount));
  else for (let index = 0; index < repeatCount; index++) tokens.push(createValueToken(value));
}

function* tokenizeChannel(
  image: PixelImage,
  bounds: Bounds,
  readSample: SampleReader,
): Job<ChannelTokens> {
  const { width, height } = getBoundsSize(bounds);
  const { pixels } = image;
  const rowAbove = new Int16Array(width);
  const rows: number[][] = [];
  const histogram = createHistogram();
  let previousResidual = -1;
  let repeatCount = 0;

  for (let y = 0; y < height; y++) {
    const tokens: number[] = [];
    let offset = ((bounds.minY + y) * image.width + bounds.minX) * CHANNEL_COUNT;
    let left = rowAbove[0];
    let topLeft = left;
    for (let x = 0; x < width; x++, offset += 4) {
      const sample = readSample(pixels, offset);
      const top = rowAbove[x];
      const residual = packSigned(sample - predictGradient(left, top, topLeft));
      rowAbove[x] = left = sample;
      topLeft = top;
      if (residual === previousResidual) {
        repeatCount++;
        continue;
      }
      appendRepeats(tokens, previousResidual, repeatCount);
      tokens.push(createValueToken(residual));
      previousResidual = residual;
      repeatCount = 0;
    }
    if (y === height - 1) appendRepeats(tokens, previousResidual, repeatCount);
    countSymbols(histogram, tokens);
    rows.push(tokens);
    yield;
  }
  return { rows, histogram };
}

export function* tokenizeGroup(
  image: PixelImage,
  bounds: Bounds,
  hasAlpha: boolean,
): Job<ChannelTokens[]> {
  const channels: ChannelTokens[] = [];
  for (const readSample of hasAlpha ? SAMPLE_READERS : SAMPLE_READERS.slice(0, -1)) {
    channels.push(yield* tokenizeChannel(image, bounds, readSample));
  }
  return channels;
}

/** Writes the context tree and the distributions of its leaves. Returns the code of each channel. */
export function writeContextTree(
  writer: BitWriter,
  channels: readonly ChannelTokens[],
): PrefixCode[] {
  const treeTokens = CONTEXT_TREE.map(createValueToken);
  const treeHistogram = createHistogram();
  countSymbols(treeHistogram, treeTokens);
  const [treeCode] = writeDistributions(writer, [treeHistogram], TREE_CONTEXT_MAP);
  writeTokens(writer, treeTokens, treeCode);

  const histograms = SAMPLE_READERS.map(
    (_, index) => channels.at(index)?.histogram ?? createHistogram(),
  );
  return writeDistributions(writer, histograms, LEAF_CHANNEL_INDEXES);
}

export function* writeChannels(
  writer: BitWriter,
  channels: readonly ChannelTokens[],
  codes: readonly PrefixCode[],
): Job {
  for (const [channelIndex, { rows }] of channels.entries()) {
    for (const tokens of rows) {
      writeTokens(writer, tokens, codes[channelIndex]);
      yield;
    }
  }
}
