export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function encodeUint16BigEndian(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value >>> 8, value]));
}

export function encodeUint32BigEndian(...values: number[]): Uint8Array {
  return Uint8Array.from(
    values.flatMap((value) => [value >>> 24, value >>> 16, value >>> 8, value]),
  );
}

export function encodeUint16LittleEndian(...values: number[]): Uint8Array {
  return encodeUint16BigEndian(...values.reverse()).reverse();
}

export function encodeUint32LittleEndian(...values: number[]): Uint8Array {
  return encodeUint32BigEndian(...values.reverse()).reverse();
}

/** Appends zeros up to a multiple of `alignment`. */
export function padBytes(bytes: Uint8Array, alignment: number): Uint8Array {
  const paddedBytes = new Uint8Array(Math.ceil(bytes.length / alignment) * alignment);
  paddedBytes.set(bytes);
  return paddedBytes;
}
