import type { BitWriter } from "@/engine/formats/export/bit-writer";
import {
  computeCodeLengths,
  createCanonicalCode,
  type PrefixCode,
} from "@/engine/formats/export/prefix-code";

// The prefix-code variant of the entropy coding of ISO/IEC 18181-1. A token is one integer that
// packs a symbol, a count of extra bits and those bits, from the low end.

/** A value below 2 to this power is its own symbol. A larger one codes its top bit as the symbol. */
const SPLIT_EXPONENT = 4;
const DIRECT_SYMBOL_COUNT = 1 << SPLIT_EXPONENT;
/** The symbols below it cover the values up to 4,095. */
const FIRST_RUN_SYMBOL = 24;
const LOG2_ALPHABET_SIZE = 6;
const ALPHABET_SIZE = 1 << LOG2_ALPHABET_SIZE;
const SYMBOL_MASK = ALPHABET_SIZE - 1;
const EXTRA_BITS_SHIFT = LOG2_ALPHABET_SIZE + 5;
export const MIN_RUN_LENGTH = 7;
/** The LZ77 distance that repeats the previous value. */
const PREVIOUS_VALUE_SYMBOL = 1;

const MAX_CODE_LENGTH = 15;
/** RFC 7932, section 3.5. */
const CODE_LENGTH_ORDER = [1, 2, 3, 4, 0, 5, 17, 6, 16, 7, 8, 9, 10, 11, 12, 13, 14, 15];

export function createValueToken(value: number): number {
  if (value < DIRECT_SYMBOL_COUNT) return value;
  const extraBitCount = 31 - Math.clz32(value);
  const symbol = DIRECT_SYMBOL_COUNT + extraBitCount - SPLIT_EXPONENT;
  return (
    symbol |
    (extraBitCount << LOG2_ALPHABET_SIZE) |
    ((value - (1 << extraBitCount)) << EXTRA_BITS_SHIFT)
  );
}

/** Repeats the previous value `runLength` times. */
export function createRunToken(runLength: number): number {
  return createValueToken(runLength - MIN_RUN_LENGTH) + FIRST_RUN_SYMBOL;
}

export function createHistogram(): number[] {
  return new Array<number>(ALPHABET_SIZE).fill(0);
}

export function countSymbols(histogram: number[], tokens: ArrayLike<number>): void {
  for (let index = 0; index < tokens.length; index++) histogram[tokens[index] & SYMBOL_MASK]++;
}

function reverseBits(value: number, bitCount: number): number {
  let reversed = 0;
  for (let bit = 0; bit < bitCount; bit++) reversed = (reversed << 1) | ((value >> bit) & 1);
  return reversed;
}

/** RFC 7932, sections 3.4 and 3.5. */
function writePrefixCode({ writeBits }: BitWriter, histogram: readonly number[]): PrefixCode {
  const usedSymbols = [...histogram.keys()].filter((symbol) => histogram[symbol] > 0);
  const lastSymbol = usedSymbols.at(-1) ?? 0;
  const { codewords, lengths } = createCanonicalCode(
    computeCodeLengths(histogram, MAX_CODE_LENGTH),
  );
  if (usedSymbols.length <= 1) {
    writeBits(1, 4); // a simple code of one symbol
    writeBits(lastSymbol, LOG2_ALPHABET_SIZE);
  } else {
    writeBits(0, 2); // a complex code, whose lengths take four bits each and are never repeated
    for (const length of CODE_LENGTH_ORDER) writeBits(length <= MAX_CODE_LENGTH ? 1 : 0, 2);
    for (const length of lengths.slice(0, lastSymbol + 1)) writeBits(reverseBits(length, 4), 4);
  }
  return {
    lengths,
    codewords: codewords.map((codeword, symbol) => reverseBits(codeword, lengths[symbol])),
  };
}

/** Writes the header of a stream and returns the code of each of `histograms`, into which `contextMap` indexes. */
export function writeDistributions(
  writer: BitWriter,
  histograms: readonly (readonly number[])[],
  contextMap: readonly number[],
): PrefixCode[] {
  const { writeBits } = writer;
  const distanceHistogram = createHistogram();
  distanceHistogram[PREVIOUS_VALUE_SYMBOL] = 1;
  const clusters = [...histograms, distanceHistogram];
  // The upper six bits are msb_in_token and lsb_in_token, which are 0.
  const writeIntegerConfiguration = (): void => writeBits(SPLIT_EXPONENT, 10);

  writeBits(1, 1); // LZ77 is enabled
  writeBits(3, 2); // min_symbol is 8 + u(15)
  writeBits(FIRST_RUN_SYMBOL - 8, 15);
  writeBits(2, 2); // min_length is 5 + u(2)
  writeBits(MIN_RUN_LENGTH - 5, 2);
  writeIntegerConfiguration();
  writeBits(1, 1); // a simple context map, with three bits an entry
  writeBits(3, 2);
  for (const clusterIndex of [...contextMap, histograms.length]) writeBits(clusterIndex, 3);
  writeBits(1, 1); // use_prefix_code
  clusters.forEach(writeIntegerConfiguration);
  clusters.forEach(() => {
    writeBits(1, 1); // the alphabet size is 1 + 2^n + u(n)
    writeBits(LOG2_ALPHABET_SIZE - 1, 4);
    writeBits(ALPHABET_SIZE / 2 - 1, LOG2_ALPHABET_SIZE - 1);
  });
  return clusters.map((histogram) => writePrefixCode(writer, histogram));
}

/** The distance of a run is the only symbol of its code, so it takes no bits. */
export function writeTokens(
  { writeBits }: BitWriter,
  tokens: ArrayLike<number>,
  { codewords, lengths }: PrefixCode,
): void {
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const symbol = token & SYMBOL_MASK;
    writeBits(codewords[symbol], lengths[symbol]);
    if (token !== symbol)
      writeBits(token >> EXTRA_BITS_SHIFT, (token >> LOG2_ALPHABET_SIZE) & 0x1f);
  }
}
