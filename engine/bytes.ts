export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns the whole 32-bit words of `bytes`: a view if `bytes` is aligned, and otherwise a copy. */
export function getWords(bytes: Uint8Array): Int32Array {
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, Math.floor(bytes.length / 4));
}
