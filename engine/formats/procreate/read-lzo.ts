/**
 * Reads a headerless LZO1X stream. In the bit patterns below, L is the match length, D and H are the
 * low and high bits of its distance, and S is the count of literals that follow it.
 */
import { createLz77Decoder, type Lz77Decoder } from "./lz77-decoder";

/** A first byte above this value encodes a run of literals. */
const FIRST_LITERAL_BIAS = 17;
const MIN_LONG_RUN_LENGTH = 4;
/** A far match at exactly this distance ends the stream. */
const FAR_DISTANCE = 16384;

interface Match {
  readonly distance: number;
  readonly length: number;
  readonly literalCount: number;
}

/** A zero `field` is extended by 255 for each zero byte that follows, and then by one more byte. */
function readLength(decoder: Lz77Decoder, instruction: number, fieldMask: number): number {
  const field = instruction & fieldMask;
  if (field > 0) return field;
  for (let length = fieldMask; ; length += 0xff) {
    const byte = decoder.readByte();
    if (byte > 0) return length + byte;
  }
}

/** Returns null at the end of the stream. */
function readMatch(
  decoder: Lz77Decoder,
  instruction: number,
  followsLongRun: boolean,
): Match | null {
  if (instruction >= 64) {
    // LLLDDDSS HHHHHHHH
    const distance = (decoder.readByte() << 3) + ((instruction >> 2) & 7) + 1;
    return { distance, length: (instruction >> 5) + 1, literalCount: instruction & 3 };
  }
  if (instruction >= 32) {
    // 001LLLLL DDDDDDSS DDDDDDDD
    const length = readLength(decoder, instruction, 31) + 2;
    const operand = decoder.readUint16();
    return { distance: (operand >> 2) + 1, length, literalCount: operand & 3 };
  }
  if (instruction >= 16) {
    // 0001HLLL DDDDDDSS DDDDDDDD
    const length = readLength(decoder, instruction, 7) + 2;
    const operand = decoder.readUint16();
    const distance = FAR_DISTANCE + ((instruction & 8) << 11) + (operand >> 2);
    return distance === FAR_DISTANCE ? null : { distance, length, literalCount: operand & 3 };
  }
  // 0000DDSS HHHHHHHH
  const distance = (decoder.readByte() << 2) + (instruction >> 2) + (followsLongRun ? 2049 : 1);
  return { distance, length: followsLongRun ? 3 : 2, literalCount: instruction & 3 };
}

export function readLzo(input: Uint8Array, maxByteCount: number): Uint8Array {
  const decoder = createLz77Decoder(input, maxByteCount);
  let literalCount = input[0] > FIRST_LITERAL_BIAS ? decoder.readByte() - FIRST_LITERAL_BIAS : 0;
  for (;;) {
    if (literalCount > 0) decoder.copyLiterals(literalCount);
    const instruction = decoder.readByte();
    if (instruction < 16 && literalCount === 0) {
      // 0000LLLL is a run of literals when none precede it.
      literalCount = readLength(decoder, instruction, 15) + 3;
      continue;
    }
    const match = readMatch(decoder, instruction, literalCount >= MIN_LONG_RUN_LENGTH);
    if (!match) return decoder.getOutput();
    decoder.copyMatch(match.distance, match.length);
    literalCount = match.literalCount;
  }
}
