import { getWords } from "./bytes";

/** Immutable bytes that a drawing file stores once, however many records refer to them. */
export interface ContentBlob {
  /** Equal for equal `bytes`. */
  readonly hash: string;
  /** Never a subarray, because Skia ignores `byteOffset`. */
  readonly bytes: Uint8Array;
}

const BLOCK_BYTE_COUNT = 16;

/** Mixes each 16-byte block of `bytes` into `state` with the block function of MurmurHash3_x86_128. */
function mixBlocks(state: Int32Array, bytes: Uint8Array): void {
  const words = getWords(bytes);
  const { imul } = Math;
  let [hash1, hash2, hash3, hash4] = state;
  // The rotations are written inline because a call costs more than a round without a JIT.
  for (let index = 0, wordCount = words.length; index < wordCount; index += 4) {
    const key1 = imul(words[index], 0x239b961b);
    const key2 = imul(words[index + 1], 0xab0e9789);
    const key3 = imul(words[index + 2], 0x38b34ae5);
    const key4 = imul(words[index + 3], 0xa1e38b93);
    hash1 ^= imul((key1 << 15) | (key1 >>> 17), 0xab0e9789);
    hash1 = ((((hash1 << 19) | (hash1 >>> 13)) + hash2) * 5 + 0x561ccd1b) | 0;
    hash2 ^= imul((key2 << 16) | (key2 >>> 16), 0x38b34ae5);
    hash2 = ((((hash2 << 17) | (hash2 >>> 15)) + hash3) * 5 + 0x0bcaa747) | 0;
    hash3 ^= imul((key3 << 17) | (key3 >>> 15), 0xa1e38b93);
    hash3 = ((((hash3 << 15) | (hash3 >>> 17)) + hash4) * 5 + 0x96cd1c35) | 0;
    hash4 ^= imul((key4 << 18) | (key4 >>> 14), 0x239b961b);
    hash4 = ((((hash4 << 13) | (hash4 >>> 19)) + hash1) * 5 + 0x32ac3b17) | 0;
  }
  state.set([hash1, hash2, hash3, hash4]);
}

/** Returns 128 hash bits and the byte count, which distinguishes inputs with equal zero padding. */
function computeContentHash(bytes: Uint8Array): string {
  const tailOffset = bytes.length - (bytes.length % BLOCK_BYTE_COUNT);
  const paddedTail = new Uint8Array(BLOCK_BYTE_COUNT);
  paddedTail.set(bytes.subarray(tailOffset));
  const state = new Int32Array(4);
  mixBlocks(state, bytes.subarray(0, tailOffset));
  mixBlocks(state, paddedTail);
  const digits = Array.from(state, (word) => (word >>> 0).toString(16).padStart(8, "0"));
  return `${digits.join("")}-${bytes.length}`;
}

/** The caller must not modify `bytes` afterward. */
export function createContentBlob(bytes: Uint8Array): ContentBlob {
  const spansBuffer = bytes.length === bytes.buffer.byteLength;
  return { hash: computeContentHash(bytes), bytes: spansBuffer ? bytes : new Uint8Array(bytes) };
}

export function isContentBlob(value: object): value is ContentBlob {
  return "hash" in value && "bytes" in value && Object.keys(value).length === 2;
}
