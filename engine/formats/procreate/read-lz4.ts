/** Reads LZ4 blocks in the frame of Apple's Compression framework. Matches may span blocks. */
import { createLz77Decoder, type Lz77Decoder } from "./lz77-decoder";

/** "bv41", "bv4-" and "bv4$" as little-endian integers. */
const COMPRESSED_BLOCK = 0x31347662;
const STORED_BLOCK = 0x2d347662;
const END_OF_STREAM = 0x24347662;
const MIN_MATCH_LENGTH = 4;

function readUint32(decoder: Lz77Decoder): number {
  return decoder.readUint16() + decoder.readUint16() * 0x10000;
}

function readLength(decoder: Lz77Decoder, tokenField: number): number {
  if (tokenField < 0xf) return tokenField;
  let length = tokenField;
  for (;;) {
    const byte = decoder.readByte();
    length += byte;
    if (byte < 0xff) return length;
  }
}

function decodeBlock(decoder: Lz77Decoder, encodedByteCount: number): void {
  const endOffset = decoder.getInputOffset() + encodedByteCount;
  while (decoder.getInputOffset() < endOffset) {
    const token = decoder.readByte();
    decoder.copyLiterals(readLength(decoder, token >> 4));
    if (decoder.getInputOffset() >= endOffset) return;
    const distance = decoder.readUint16();
    decoder.copyMatch(distance, readLength(decoder, token & 0xf) + MIN_MATCH_LENGTH);
  }
}

export function readLz4(input: Uint8Array, maxByteCount: number): Uint8Array {
  const decoder = createLz77Decoder(input, maxByteCount);
  for (;;) {
    const blockType = readUint32(decoder);
    if (blockType === END_OF_STREAM) return decoder.getOutput();
    const decodedByteCount = readUint32(decoder);
    if (blockType === STORED_BLOCK) decoder.copyLiterals(decodedByteCount);
    else if (blockType === COMPRESSED_BLOCK) decodeBlock(decoder, readUint32(decoder));
    else throw new RangeError(`blockType ${blockType} is unknown`);
  }
}
