import { concatenateBytes } from "@/engine/bytes";

import type { DrawingFile } from "./drawing-file";

export interface MemoryDrawingFile extends DrawingFile {
  getBytes(): Uint8Array;
}

/** Presents bytes that are already in memory as a file. `initialBytes` is never modified. */
export function createMemoryDrawingFile(initialBytes: Uint8Array): MemoryDrawingFile {
  let parts = [initialBytes];
  let totalByteCount = initialBytes.length;

  function setBytes(bytes: Uint8Array): void {
    parts = [bytes];
    totalByteCount = bytes.length;
  }

  function getBytes(): Uint8Array {
    if (parts.length > 1) setBytes(concatenateBytes(parts));
    return parts[0];
  }

  return {
    getBytes,
    getByteCount: async () => totalByteCount,
    readBytes: async (offset, byteCount) => getBytes().subarray(offset, offset + byteCount),
    async appendBytes(bytes) {
      parts.push(bytes);
      totalByteCount += bytes.length;
    },
    truncate: async (byteCount) => setBytes(getBytes().subarray(0, byteCount)),
    replaceBytes: async (bytes) => setBytes(bytes),
  };
}
