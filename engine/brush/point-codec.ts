/**
 * Packed points are a sequence of zigzag LEB128 integers:
 *
 * 1. `quantumExponent` × 2, plus 1 for finger input.
 * 2. `x`, then `y`: the first value, followed by second differences.
 * 3. `pressure`: the first value, followed by first differences.
 * 4. `tilt`, `azimuth`, `roll`, then `widthScale`: pairs of a difference and the count of points
 *    that share the resulting value. A channel that the device lacks is therefore one pair.
 * 5. `timeMs`, like `pressure`. It is last because drawing a stroke does not need it.
 */
import { type QuantizedPoints, readSample, type TimedPoints } from "./quantized-points";
import type { StrokeData, StrokeSample } from "./stroke-data";

const VARINT_BASE = 128;
const SINGLE_BYTE_VALUES = Array.from(
  { length: VARINT_BASE },
  (_, byte) => (byte >> 1) ^ -(byte & 1),
);

type PackedPoints = Pick<StrokeData, "points" | "pointCount">;
type DifferenceOrder = 1 | 2;

interface PointReader {
  readonly bytes: Uint8Array;
  readonly pointCount: number;
  offset: number;
}

function appendVarint(bytes: number[], value: number): void {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  while (remainder >= VARINT_BASE) {
    bytes.push(VARINT_BASE + (remainder % VARINT_BASE));
    remainder = Math.floor(remainder / VARINT_BASE);
  }
  bytes.push(remainder);
}

function appendDifferences(
  bytes: number[],
  values: readonly number[],
  order: DifferenceOrder,
): void {
  appendVarint(bytes, values[0]);
  let predictedDelta = 0;
  for (let index = 1; index < values.length; index++) {
    const delta = values[index] - values[index - 1];
    appendVarint(bytes, delta - predictedDelta);
    if (order === 2) predictedDelta = delta;
  }
}

function appendRuns(bytes: number[], values: readonly number[]): void {
  let runStartIndex = 0;
  for (let index = 1; index <= values.length; index++) {
    if (values[index] === values[runStartIndex]) continue;
    appendVarint(bytes, values[runStartIndex] - (values[runStartIndex - 1] ?? 0));
    appendVarint(bytes, index - runStartIndex);
    runStartIndex = index;
  }
}

export function encodePoints(points: TimedPoints): Uint8Array {
  const { x, y, timeMs, pressure, tilt, azimuth, roll, widthScale } = points;
  const bytes: number[] = [];
  appendVarint(bytes, points.quantumExponent * 2 + Number(points.isFinger));
  [x, y].forEach((values) => appendDifferences(bytes, values, 2));
  appendDifferences(bytes, pressure, 1);
  [tilt, azimuth, roll, widthScale].forEach((values) => appendRuns(bytes, values));
  appendDifferences(bytes, timeMs, 1);
  return Uint8Array.from(bytes);
}

function readVarint(reader: PointReader): number {
  const { bytes } = reader;
  let byte = bytes[reader.offset++];
  let zigzag = byte % VARINT_BASE;
  for (let weight = VARINT_BASE; byte >= VARINT_BASE; weight *= VARINT_BASE) {
    byte = bytes[reader.offset++];
    zigzag += (byte % VARINT_BASE) * weight;
  }
  if (reader.offset > bytes.length) {
    throw new RangeError(
      `points has ${bytes.length} bytes, too few for pointCount ${reader.pointCount}`,
    );
  }
  return zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
}

function readDifferences(reader: PointReader, order: DifferenceOrder): number[] {
  const { bytes, pointCount } = reader;
  const values = new Array<number>(pointCount);
  let value = readVarint(reader);
  let { offset } = reader;
  let delta = 0;
  values[0] = value;
  for (let index = 1; index < pointCount; index++) {
    if (order === 1) delta = 0;
    const byte = bytes[offset];
    if (byte < VARINT_BASE) {
      // Nearly every difference is one byte, and a call would cost more than decoding it here.
      delta += SINGLE_BYTE_VALUES[byte];
      offset++;
    } else {
      reader.offset = offset;
      delta += readVarint(reader);
      offset = reader.offset;
    }
    value += delta;
    values[index] = value;
  }
  reader.offset = offset;
  return values;
}

function readRuns(reader: PointReader): number[] {
  const values = new Array<number>(reader.pointCount);
  let value = 0;
  for (let startIndex = 0; startIndex < reader.pointCount;) {
    value += readVarint(reader);
    const endIndex = startIndex + readVarint(reader);
    values.fill(value, startIndex, endIndex);
    startIndex = endIndex;
  }
  return values;
}

function readPoints(reader: PointReader): QuantizedPoints {
  const header = readVarint(reader);
  return {
    quantumExponent: header >> 1,
    isFinger: (header & 1) === 1,
    x: readDifferences(reader, 2),
    y: readDifferences(reader, 2),
    pressure: readDifferences(reader, 1),
    tilt: readRuns(reader),
    azimuth: readRuns(reader),
    roll: readRuns(reader),
    widthScale: readRuns(reader),
  };
}

export function decodePoints({ points, pointCount }: PackedPoints): QuantizedPoints {
  return readPoints({ bytes: points, pointCount, offset: 0 });
}

/** Returns the stored points of a stroke in local coordinates, with times relative to the first. */
export function decodeSamples({ points, pointCount }: PackedPoints): StrokeSample[] {
  const reader = { bytes: points, pointCount, offset: 0 };
  const timedPoints = { ...readPoints(reader), timeMs: readDifferences(reader, 1) };
  return timedPoints.x.map((_, index) => readSample(timedPoints, index));
}
