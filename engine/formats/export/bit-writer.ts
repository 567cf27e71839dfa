const INITIAL_CAPACITY_BYTE_COUNT = 4096;

export interface BitWriter {
  /** `bitCount` is at most 24, and `value` must fit in it. */
  writeBits(value: number, bitCount: number): void;
  /** Completes the last byte. */
  padToByte(): void;
  /** Removes and returns the complete bytes. */
  takeBytes(): Uint8Array;
}

function createByteBuffer(): { appendByte(byte: number): void; takeBytes(): Uint8Array } {
  let bytes = new Uint8Array(INITIAL_CAPACITY_BYTE_COUNT);
  let byteCount = 0;
  return {
    appendByte(byte) {
      if (byteCount === bytes.length) {
        const largerBytes = new Uint8Array(2 * byteCount);
        largerBytes.set(bytes);
        bytes = largerBytes;
      }
      bytes[byteCount++] = byte;
    },
    takeBytes() {
      const completeBytes = bytes.slice(0, byteCount);
      byteCount = 0;
      return completeBytes;
    },
  };
}

/** Writes the least significant bit first, and pads with zeros. */
export function createLittleEndianBitWriter(): BitWriter {
  const { appendByte, takeBytes } = createByteBuffer();
  let pendingBits = 0;
  let pendingCount = 0;

  function writeBits(value: number, bitCount: number): void {
    pendingBits |= value << pendingCount;
    for (pendingCount += bitCount; pendingCount >= 8; pendingCount -= 8) {
      appendByte(pendingBits & 0xff);
      pendingBits >>>= 8;
    }
  }

  return { writeBits, takeBytes, padToByte: () => writeBits(0, (8 - pendingCount) % 8) };
}

/** Writes the most significant bit first. JPEG stuffs a zero after each 0xFF, and pads with ones. */
export function createBigEndianBitWriter({ isJpeg = false } = {}): BitWriter {
  const { appendByte, takeBytes } = createByteBuffer();
  let pendingBits = 0;
  let pendingCount = 0;

  function writeBits(value: number, bitCount: number): void {
    pendingBits = ((pendingBits & 0x7f) << bitCount) | value;
    for (pendingCount += bitCount; pendingCount >= 8; pendingCount -= 8) {
      const byte = (pendingBits >>> (pendingCount - 8)) & 0xff;
      appendByte(byte);
      if (isJpeg && byte === 0xff) appendByte(0);
    }
  }

  function padToByte(): void {
    if (pendingCount > 0) writeBits(isJpeg ? 0xff >> pendingCount : 0, 8 - pendingCount);
  }

  return { writeBits, takeBytes, padToByte };
}

export function createJpegBitWriter(): BitWriter {
  return createBigEndianBitWriter({ isJpeg: true });
}
