/**
 * Packed points are a sequence of zigzag LEB128 integers:
 *
 * 1. `quantumExponent` × 2, plus 1 for finger input.
 * 2. A mask whose bit n is set if channel n of `CHANNEL_NAMES` varies within the stroke.
 * 3. For each channel, its first value, followed by one residual per further point if it varies.
 *    The residual is the second difference for `x` and `y`, and the first difference otherwise.
 */
import { type QuantizedPoints, readSample } from "./quantized-points";
import type { StrokeData, StrokeSample } from "./stroke-data";

const CHANNEL_NAMES = [
  "x",
  "y",
  "timeMs",
  "pressure",
  "tilt",
  "azimuth",
  "roll",
  "widthScale",
] as const;
const POSITION_CHANNEL_COUNT = 2;
const VARINT_BASE = 128;

type PackedPoints = Pick<StrokeData, "points" | "pointCount">;

function appendVarint(bytes: number[], value: number): void {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  while (remainder >= VARINT_BASE) {
    bytes.push(VARINT_BASE + (remainder % VARINT_BASE));
    remainder = Math.floor(remainder / VARINT_BASE);
  }
  bytes.push(remainder);
}

export function encodePoints(points: QuantizedPoints): Uint8Array {
  const channelBytes: number[] = [];
  let varyingMask = 0;
  CHANNEL_NAMES.forEach((channelName, channelIndex) => {
    const values = points[channelName];
    appendVarint(channelBytes, values[0]);
    if (values.every((value) => value === values[0])) return;
    varyingMask |= 1 << channelIndex;
    let predictedDelta = 0;
    for (let index = 1; index < values.length; index++) {
      const delta = values[index] - values[index - 1];
      appendVarint(channelBytes, delta - predictedDelta);
      if (channelIndex < POSITION_CHANNEL_COUNT) predictedDelta = delta;
    }
  });
  const headerBytes: number[] = [];
  appendVarint(headerBytes, points.quantumExponent * 2 + Number(points.isFinger));
  appendVarint(headerBytes, varyingMask);
  return Uint8Array.from(headerBytes.concat(channelBytes));
}

export function decodePoints({ points: bytes, pointCount }: PackedPoints): QuantizedPoints {
  let offset = 0;

  function readVarint(): number {
    let byte = bytes[offset++];
    if (byte < VARINT_BASE) return (byte >> 1) ^ -(byte & 1);
    let zigzag = byte - VARINT_BASE;
    for (let weight = VARINT_BASE; byte >= VARINT_BASE; weight *= VARINT_BASE) {
      byte = bytes[offset++];
      zigzag += (byte % VARINT_BASE) * weight;
    }
    return zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
  }

  const header = readVarint();
  const varyingMask = readVarint();

  function readChannel(channelIndex: number): number[] {
    let value = readVarint();
    const values = new Array<number>(pointCount).fill(value);
    if ((varyingMask & (1 << channelIndex)) === 0) return values;
    const isPosition = channelIndex < POSITION_CHANNEL_COUNT;
    let delta = 0;
    for (let index = 1; index < pointCount; index++) {
      delta = isPosition ? delta + readVarint() : readVarint();
      value += delta;
      values[index] = value;
    }
    return values;
  }

  const [x, y, timeMs, pressure, tilt, azimuth, roll, widthScale] = CHANNEL_NAMES.map(
    (_, channelIndex) => readChannel(channelIndex),
  );
  if (offset !== bytes.length) {
    throw new RangeError(
      `points has ${bytes.length} bytes; pointCount ${pointCount} needs ${offset}`,
    );
  }
  const quantumExponent = header >> 1;
  const isFinger = (header & 1) === 1;
  return { quantumExponent, isFinger, x, y, timeMs, pressure, tilt, azimuth, roll, widthScale };
}

/** Returns the stored points of a stroke in local coordinates, with times relative to the first. */
export function decodeSamples(stroke: PackedPoints): StrokeSample[] {
  const points = decodePoints(stroke);
  return points.x.map((_, index) => readSample(points, index));
}
