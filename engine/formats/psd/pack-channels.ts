import { encodeUint16BigEndian } from "@/engine/formats/export/binary-fields";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";

const MAX_PACKET_LENGTH = 128;
const MIN_RUN_LENGTH = 3;
const ROW_LENGTH_BYTE_COUNT = 2;

/** The PackBits rows of one channel. */
export interface PackedChannel {
  /** The position of the channel in an RGBA pixel. */
  readonly sampleIndex: number;
  readonly rows: Uint8Array[];
}

export function createPackedChannels(sampleIndexes: readonly number[]): PackedChannel[] {
  return sampleIndexes.map((sampleIndex) => ({ sampleIndex, rows: [] }));
}

/** Packs every fourth of `samples` (TIFF 6.0, section 9). `buffer` is scratch space. */
function packRow(samples: Uint8Array, width: number, buffer: Uint8Array): Uint8Array {
  let byteCount = 0;
  let literalCount = 0;
  for (let x = 0; x < width;) {
    const value = samples[x * 4];
    let runLength = 1;
    while (
      x + runLength < width &&
      runLength < MAX_PACKET_LENGTH &&
      samples[(x + runLength) * 4] === value
    )
      runLength++;

    if (runLength >= MIN_RUN_LENGTH) {
      buffer[byteCount++] = 1 - runLength;
      literalCount = 0;
      x += runLength;
    } else {
      if (literalCount === 0) byteCount++;
      // The header of a literal packet is one less than its length.
      buffer[byteCount - literalCount - 1] = literalCount;
      literalCount = (literalCount + 1) % MAX_PACKET_LENGTH;
      x++;
    }
    buffer[byteCount++] = value;
  }
  return buffer.slice(0, byteCount);
}

/** Appends the rows of `strip` to each of `channels`. */
export function* packStrip(
  { width, height, pixels }: PixelImage,
  channels: readonly PackedChannel[],
): Job {
  const buffer = new Uint8Array(2 * width);
  for (let y = 0; y < height; y++) {
    for (const { sampleIndex, rows } of channels) {
      rows.push(packRow(pixels.subarray(y * width * CHANNEL_COUNT + sampleIndex), width, buffer));
      yield y / height;
    }
  }
}

/** Returns the length of every row of `channels`, followed by the rows. */
export function* joinChannels(channels: readonly PackedChannel[]): Job<Uint8Array> {
  const rows = channels.flatMap((channel) => channel.rows);
  let offset = rows.length * ROW_LENGTH_BYTE_COUNT;
  const bytes = new Uint8Array(rows.reduce((byteCount, row) => byteCount + row.length, offset));
  for (const [index, row] of rows.entries()) {
    bytes.set(encodeUint16BigEndian(row.length), index * ROW_LENGTH_BYTE_COUNT);
    bytes.set(row, offset);
    offset += row.length;
    yield;
  }
  return bytes;
}
