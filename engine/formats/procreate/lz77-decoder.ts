/** The bounds-checked steps that LZ4 and LZO decoding share. */
export interface Lz77Decoder {
  getInputOffset(): number;
  readByte(): number;
  /** Little-endian. */
  readUint16(): number;
  copyLiterals(length: number): void;
  /** Repeats the output that starts `distance` bytes back. */
  copyMatch(distance: number, length: number): void;
  /** Returns the bytes decoded so far, in a buffer of their own. */
  getOutput(): Uint8Array;
}

export function createLz77Decoder(input: Uint8Array, maxByteCount: number): Lz77Decoder {
  const output = new Uint8Array(maxByteCount);
  let inputOffset = 0;
  let outputOffset = 0;

  function readByte(): number {
    if (inputOffset >= input.length) throw new RangeError(`input ends at offset ${input.length}`);
    return input[inputOffset++];
  }

  return {
    getInputOffset: () => inputOffset,
    readByte,
    readUint16: () => readByte() | (readByte() << 8),
    copyLiterals(length) {
      if (inputOffset + length > input.length || outputOffset + length > maxByteCount) {
        throw new RangeError(`literal length ${length} at offset ${inputOffset} is out of bounds`);
      }
      output.set(input.subarray(inputOffset, inputOffset + length), outputOffset);
      inputOffset += length;
      outputOffset += length;
    },
    copyMatch(distance, length) {
      const sourceOffset = outputOffset - distance;
      const endOffset = outputOffset + length;
      if (distance < 1 || sourceOffset < 0 || endOffset > maxByteCount) {
        throw new RangeError(`match with distance ${distance}, length ${length} is out of bounds`);
      }
      // A match that overlaps itself is periodic, so each pass can copy twice as much as the last.
      while (outputOffset < endOffset) {
        const count = Math.min(outputOffset - sourceOffset, endOffset - outputOffset);
        output.copyWithin(outputOffset, sourceOffset, sourceOffset + count);
        outputOffset += count;
      }
    },
    getOutput: () => (outputOffset === maxByteCount ? output : output.slice(0, outputOffset)),
  };
}
