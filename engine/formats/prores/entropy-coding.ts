import { type BitWriter, createBigEndianBitWriter } from "@/engine/formats/export/bit-writer";

/**
 * A Rice code for values whose prefix has at most `maxRicePrefix` zeros, and an exponential Golomb
 * code for greater ones.
 */
type Codebook = readonly [maxRicePrefix: number, riceOrder: number, golombOrder: number];

function repeatCodebook(codebook: Codebook, count: number): Codebook[] {
  return new Array<Codebook>(count).fill(codebook);
}

// The previous symbol of the same kind selects the codebook. The last entry serves all greater ones.
const FIRST_DC_CODEBOOK: Codebook = [0, 5, 6];
const DC_CODEBOOKS: Codebook[] = [
  [0, 0, 1],
  ...repeatCodebook([0, 1, 2], 2),
  ...repeatCodebook([1, 2, 3], 2),
  [0, 3, 4],
];
const RUN_CODEBOOKS: Codebook[] = [
  ...repeatCodebook([2, 0, 1], 2),
  ...repeatCodebook([1, 0, 1], 2),
  [0, 0, 1],
  ...repeatCodebook([1, 1, 2], 4),
  ...repeatCodebook([0, 1, 2], 6),
  [0, 2, 3],
];
const LEVEL_CODEBOOKS: Codebook[] = [
  [2, 0, 2],
  [1, 0, 1],
  [2, 0, 1],
  [0, 0, 1],
  ...repeatCodebook([0, 1, 2], 4),
  [0, 2, 3],
];
const INITIAL_DC_SYMBOL = 5;
const INITIAL_RUN = 4;
const INITIAL_LEVEL_SYMBOL = 1;

const ALPHA_BIT_COUNT = 8;
const MAX_ALPHA = 255;
const MAX_SHORT_ALPHA_REPEAT_COUNT = 15;

function writeSymbol({ writeBits }: BitWriter, symbol: number, codebook: Codebook): void {
  // Indexing is several times faster than destructuring without a JIT.
  const maxRicePrefix = codebook[0];
  const riceOrder = codebook[1];
  const golombOrder = codebook[2];
  const riceSymbolCount = (maxRicePrefix + 1) << riceOrder;
  if (symbol < riceSymbolCount) {
    const stopBit = 1 << riceOrder;
    return writeBits(stopBit | (symbol & (stopBit - 1)), (symbol >> riceOrder) + 1 + riceOrder);
  }
  const code = symbol - riceSymbolCount + (1 << golombOrder);
  const codeBitCount = 32 - Math.clz32(code);
  writeBits(0, codeBitCount - golombOrder + maxRicePrefix);
  writeBits(code, codeBitCount);
}

function selectCodebook(codebooks: readonly Codebook[], previousSymbol: number): Codebook {
  return codebooks[Math.min(previousSymbol, codebooks.length - 1)];
}

/** Maps 0, -1, 1, -2, 2 and so on to 0, 1, 2, 3, 4. */
function convertToSymbol(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

/** The sign of each difference is relative to that of the one before. */
function writeDcCoefficients(
  writer: BitWriter,
  coefficients: Int16Array,
  blockCount: number,
): void {
  writeSymbol(writer, convertToSymbol(coefficients[0]), FIRST_DC_CODEBOOK);
  let previousSymbol = INITIAL_DC_SYMBOL;
  let previousDifference = 0;
  for (let index = 1; index < blockCount; index++) {
    const difference = coefficients[index] - coefficients[index - 1];
    const symbol = convertToSymbol(previousDifference < 0 ? -difference : difference);
    writeSymbol(writer, symbol, selectCodebook(DC_CODEBOOKS, previousSymbol));
    previousSymbol = symbol;
    previousDifference = difference;
  }
}

/** Writes a run of zeros, a level and a sign for each coefficient that is not zero. */
function writeAcCoefficients(
  writer: BitWriter,
  coefficients: Int16Array,
  blockCount: number,
): void {
  let previousRun = INITIAL_RUN;
  let previousLevelSymbol = INITIAL_LEVEL_SYMBOL;
  let previousIndex = blockCount - 1;
  for (let index = blockCount; index < coefficients.length; index++) {
    const coefficient = coefficients[index];
    if (coefficient === 0) continue;
    const run = index - previousIndex - 1;
    const levelSymbol = Math.abs(coefficient) - 1;
    writeSymbol(writer, run, selectCodebook(RUN_CODEBOOKS, previousRun));
    writeSymbol(writer, levelSymbol, selectCodebook(LEVEL_CODEBOOKS, previousLevelSymbol));
    writer.writeBits(coefficient < 0 ? 1 : 0, 1);
    previousRun = run;
    previousLevelSymbol = levelSymbol;
    previousIndex = index;
  }
}

/** `coefficients` is ordered by scan position, and within each position by block. */
export function encodeCoefficients(coefficients: Int16Array, blockCount: number): Uint8Array {
  const writer = createBigEndianBitWriter();
  writeDcCoefficients(writer, coefficients, blockCount);
  writeAcCoefficients(writer, coefficients, blockCount);
  writer.padToByte();
  return writer.takeBytes();
}

/** Codes alpha losslessly, as runs of equal values that each start with a full-size difference. */
export function encodeAlpha(values: Uint8Array): Uint8Array {
  const { writeBits, padToByte, takeBytes } = createBigEndianBitWriter();
  let previousValue = MAX_ALPHA;
  for (let index = 0; index < values.length;) {
    const value = values[index];
    let repeatCount = 0;
    while (values[++index] === value) repeatCount++;

    writeBits(1, 1); // a full-size difference follows
    writeBits((value - previousValue) & MAX_ALPHA, ALPHA_BIT_COUNT);
    if (repeatCount === 0) writeBits(1, 1);
    else writeBits(repeatCount, repeatCount <= MAX_SHORT_ALPHA_REPEAT_COUNT ? 5 : 16);
    previousValue = value;
  }
  padToByte();
  return takeBytes();
}
