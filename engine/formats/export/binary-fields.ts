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
