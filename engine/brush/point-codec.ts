/**
 * Packed points are a sequence of zigzag LEB128 integers:
 *
 * 1. `quantumExponent` × 2, plus 1 for finger input.
 * 2. `x`, then `y`: the first value, followed by second differences.
 * 3. `timeMs`, then `pressure`: the first value, followed by first differences.
 * 4. `tilt`, `azimuth`, `roll`, then `widthScale`: pairs of a difference and the count of points
 *    that share the resulting value. A channel that the device lacks is therefore one pair.
 */
import { type QuantizedPoints, readSample } from "./quantized-points";
import type { StrokeData, StrokeSample } from "./stroke-data";

const VARINT_BASE = 128;

type PackedPoints = Pick<StrokeData, "points" | "pointCount">;
type DifferenceOrder = 1 | 2;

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

export function encodePoints(points: QuantizedPoints): Uint8Array {
  const { x, y, timeMs, pressure, tilt, azimuth, roll, widthScale } = points;
  const bytes: number[] = [];
  appendVarint(bytes, points.quantumExponent * 2 + Number(points.isFinger));
  [x, y].forEach((values) => appendDifferences(bytes, values, 2));
  [timeMs, pressure].forEach((values) => appendDifferences(bytes, values, 1));
  [tilt, azimuth, roll, widthScale].forEach((values) => appendRuns(bytes, values));
  return Uint8Array.from(bytes);
}

export function decodePoints({ points: bytes, pointCount }: PackedPoints): QuantizedPoints {
  let offset = 0;

  function readVarint(): number {
    let byte = bytes[offset++];
    let zigzag = byte % VARINT_BASE;
    for (let weight = VARINT_BASE; byte >= VARINT_BASE; weight *= VARINT_BASE) {
      byte = bytes[offset++];
      zigzag += (byte % VARINT_BASE) * weight;
    }
    if (offset > bytes.length) {
      throw new RangeError(
        `points has ${bytes.length} bytes, too few for pointCount ${pointCount}`,
      );
    }
    return zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
  }

  function readDifferences(order: DifferenceOrder): number[] {
    const values = new Array<number>(pointCount);
    let value = readVarint();
    let delta = 0;
    values[0] = value;
    for (let index = 1; index < pointCount; index++) {
      // Nearly every residual is one byte, and a call would cost more than decoding it here.
      const byte = bytes[offset];
      const isSingleByte = byte < VARINT_BASE;
      if (isSingleByte) offset++;
      const residual = isSingleByte ? (byte >> 1) ^ -(byte & 1) : readVarint();
      delta = order === 2 ? delta + residual : residual;
      value += delta;
      values[index] = value;
    }
    return values;
  }

  function readRuns(): number[] {
    const values = new Array<number>(pointCount);
    let value = 0;
    for (let startIndex = 0; startIndex < pointCount;) {
      value += readVarint();
      const endIndex = startIndex + readVarint();
      values.fill(value, startIndex, endIndex);
      startIndex = endIndex;
    }
    return values;
  }

  const header = readVarint();
  return {
    quantumExponent: header >> 1,
    isFinger: (header & 1) === 1,
    x: readDifferences(2),
    y: readDifferences(2),
    timeMs: readDifferences(1),
    pressure: readDifferences(1),
    tilt: readRuns(),
    azimuth: readRuns(),
    roll: readRuns(),
    widthScale: readRuns(),
  };
}

/** Returns the stored points of a stroke in local coordinates, with times relative to the first. */
export function decodeSamples(stroke: PackedPoints): StrokeSample[] {
  const points = decodePoints(stroke);
  return points.x.map((_, index) => readSample(points, index));
}
