export const WORD_BYTE_COUNT = 4;
export const CHECKSUM_WORD_COUNT = 2;
export const CHECKSUM_BYTE_COUNT = CHECKSUM_WORD_COUNT * WORD_BYTE_COUNT;

/** Two signed 32-bit words. */
export type Checksum = readonly [number, number];

export const ZERO_CHECKSUM: Checksum = [0, 0];

/**
 * Computes the checksum of SQLite's write-ahead log over an even count of words. Without a JIT it is
 * five times as fast as CRC-32, which lets opening verify the whole file.
 */
export function computeChecksum(words: Int32Array, startIndex: number, endIndex: number): Checksum {
  let firstSum = 0;
  let secondSum = 0;
  for (let index = startIndex; index < endIndex; index++) {
    firstSum = (firstSum + (secondSum + words[index])) | 0;
    secondSum = (secondSum + (firstSum + words[++index])) | 0;
  }
  return [firstSum, secondSum];
}

export function readChecksum(words: Int32Array, index: number): Checksum {
  return [words[index], words[index + 1]];
}

export function areChecksumsEqual(first: Checksum, second: Checksum): boolean {
  return first[0] === second[0] && first[1] === second[1];
}
