import { createField, createNoise, equalizeField, type HeightField } from "./height-field";

const FULL_TURN_RAD = 2 * Math.PI;

type NoiseOctave = readonly [weight: number, sigmaX: number, sigmaY?: number];

function createPaper(
  size: number,
  randomSeed: number,
  octaves: readonly NoiseOctave[],
): HeightField {
  const noises = octaves.map(([, sigmaX, sigmaY], index) =>
    createNoise(size, size, randomSeed + index, sigmaX, sigmaY),
  );
  return equalizeField(
    createField(size, size, (x, y) =>
      octaves.reduce((sum, [weight], index) => sum + weight * noises[index](x, y), 0),
    ),
  );
}

function createLaidPaper(): HeightField {
  const size = 192;
  const fibers = createNoise(size, size, 50, 0.7);
  const clumps = createNoise(size, size, 51, 2);
  const drift = createNoise(size, size, 52, 10);
  return equalizeField(
    createField(size, size, (x, y) => {
      const rib = Math.sin((FULL_TURN_RAD * (x + 0.5 * drift(x, y))) / 6);
      return 0.65 * rib + fibers(x, y) + 0.5 * clumps(x, y);
    }),
  );
}

function createCanvasWeave(): HeightField {
  const size = 128;
  const threadPitch = 4;
  const weftThickness = createNoise(size, size, 60, 8, 1);
  const warpThickness = createNoise(size, size, 61, 1, 8);
  const fibers = createNoise(size, size, 62, 0.7);
  return equalizeField(
    createField(size, size, (x, y) => {
      const waveX = Math.cos((Math.PI * x) / threadPitch);
      const waveY = Math.cos((Math.PI * y) / threadPitch);
      const weft = Math.abs(waveY) + 0.5 * waveX * waveY + 0.22 * weftThickness(x, y);
      const warp = Math.abs(waveX) - 0.5 * waveX * waveY + 0.22 * warpThickness(x, y);
      return Math.max(weft, warp) + 0.12 * fibers(x, y);
    }),
  );
}

function createHalftone(): HeightField {
  const size = 14;
  const half = size / 2;
  return createField(size, size, (x, y) => {
    const offsetX = Math.abs(x - half);
    const offsetY = Math.abs(y - half);
    const dotDistance = Math.min(
      Math.hypot(offsetX, offsetY),
      Math.hypot(half - offsetX, half - offsetY),
    );
    return 1 - dotDistance / half;
  });
}

function createHatching(): HeightField {
  const size = 16;
  return createField(size, size, (x, y) => 0.5 + Math.cos((FULL_TURN_RAD * (x + y)) / size) / 2);
}

/** Returns the seamless height maps of the papers. Paint reaches the highest values first. */
export function createGrainFields(): Record<string, HeightField> {
  return {
    smoothPaper: createPaper(160, 10, [
      [1, 0.6],
      [0.3, 1.6],
    ]),
    roughPaper: createPaper(224, 20, [
      [0.6, 0.7],
      [1, 1.5],
      [0.35, 4],
    ]),
    coldPress: createPaper(256, 30, [
      [0.75, 0.8],
      [0.35, 3],
      [1, 14],
    ]),
    wax: createPaper(160, 40, [
      [1, 0.8, 2],
      [0.45, 0.6],
      [0.3, 4],
    ]),
    laidPaper: createLaidPaper(),
    canvas: createCanvasWeave(),
    halftone: createHalftone(),
    hatching: createHatching(),
  };
}
