// Section numbers refer to ITU-T H.265. Headers are short, so their fields are strings of bits.

export const NAL_UNIT_TYPES = { idrSlice: 20, vps: 32, sps: 33, pps: 34 };

const TEMPORAL_ID_PLUS_1 = 1;
const EMULATION_PREVENTION_BYTE = 3;

/** The descriptor u(n). */
export function encodeFixed(value: number, bitCount: number): string {
  return value.toString(2).padStart(bitCount, "0");
}

/** The descriptor ue(v) of section 9.2. It encodes zero as se(v) does. */
export function encodeGolomb(...values: number[]): string {
  return values
    .map((value) => (value + 1).toString(2))
    .map((bits) => "0".repeat(bits.length - 1) + bits)
    .join("");
}

/** Pads the last byte with zeros. */
export function packBits(bits: string): Uint8Array {
  return Uint8Array.from(bits.match(/.{1,8}/g) ?? [], (byte) => parseInt(byte.padEnd(8, "0"), 2));
}

/** Section 7.3.1: the header, then `fields` and a stop bit, with emulation prevention. */
export function encodeNalUnit(type: number, fields: readonly string[]): Uint8Array {
  const bytes = [type << 1, TEMPORAL_ID_PLUS_1];
  for (const byte of packBits(`${fields.join("")}1`)) {
    const followsTwoZeros = bytes.at(-1) === 0 && bytes.at(-2) === 0;
    if (followsTwoZeros && byte <= EMULATION_PREVENTION_BYTE) bytes.push(EMULATION_PREVENTION_BYTE);
    bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}
