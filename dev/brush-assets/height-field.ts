import { hashToFraction } from "@/engine/brush/random";
import { clamp } from "@/engine/geometry/scalar";

/** A grid of values that wraps around at its edges. */
export interface HeightField {
  readonly width: number;
  readonly height: number;
  readonly values: readonly number[];
}

export type HeightFunction = (x: number, y: number) => number;

export function createField(width: number, height: number, getHeight: HeightFunction): HeightField {
  const values = Array.from({ length: width * height }, (_, index) =>
    getHeight(index % width, Math.floor(index / width)),
  );
  return { width, height, values };
}

function readField({ width, height, values }: HeightField, x: number, y: number): number {
  return values[(((y % height) + height) % height) * width + (((x % width) + width) % width)];
}

function blurField(field: HeightField, sigma: number, stepX: number, stepY: number): HeightField {
  const radius = Math.ceil(3 * sigma);
  return createField(field.width, field.height, (x, y) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum +=
        Math.exp(-0.5 * (offset / sigma) ** 2) *
        readField(field, x + offset * stepX, y + offset * stepY);
    }
    return sum;
  });
}

/** Returns seamless noise with a mean of 0, a variance of 1 and features about 4 sigmas wide. */
export function createNoise(
  width: number,
  height: number,
  randomSeed: number,
  sigmaX: number,
  sigmaY: number = sigmaX,
): HeightFunction {
  const whiteNoise = createField(
    width,
    height,
    (x, y) => hashToFraction(randomSeed, y * width + x) - 0.5,
  );
  const field = blurField(blurField(whiteNoise, sigmaX, 1, 0), sigmaY, 0, 1);
  const variance =
    field.values.reduce((sum, value) => sum + value * value, 0) / field.values.length;
  return (x, y) => readField(field, Math.round(x), Math.round(y)) / Math.sqrt(variance);
}

/** Spreads the values evenly from 0 to 1, so that the painted area grows steadily with pressure. */
export function equalizeField(field: HeightField): HeightField {
  const sortedIndexes = field.values
    .map((_, index) => index)
    .sort((first, second) => field.values[first] - field.values[second]);
  const values = new Array<number>(sortedIndexes.length);
  sortedIndexes.forEach((index, rank) => (values[index] = rank / (values.length - 1)));
  return { ...field, values };
}

/** Rises smoothly from 0 at `startValue` to 1 at `endValue`. */
export function computeSmoothStep(startValue: number, endValue: number, value: number): number {
  const fraction = clamp((value - startValue) / (endValue - startValue), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
