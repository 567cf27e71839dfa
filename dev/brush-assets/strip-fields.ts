import { computeSmoothStep, createField, createNoise, type HeightField } from "./height-field";

const STRIP_LENGTH = 128;
const STRIP_WIDTH = 128;

/** `getHeight` also receives the distance from the center of the strip, from 0 to 1. */
function createStrip(getHeight: (x: number, y: number, reach: number) => number): HeightField {
  return createField(STRIP_LENGTH, STRIP_WIDTH, (x, y) =>
    getHeight(x, y, Math.abs((2 * y + 1) / STRIP_WIDTH - 1)),
  );
}

const createStripNoise = createNoise.bind(null, STRIP_LENGTH, STRIP_WIDTH);

function createDryBristles(): HeightField {
  const hairs = createStripNoise(100, 9, 0.7);
  const clumps = createStripNoise(101, 14, 2.5);
  return createStrip(
    (x, y, reach) => 0.56 + 0.17 * hairs(x, y) + 0.11 * clumps(x, y) - 0.3 * reach ** 4,
  );
}

function createLoadedBristles(): HeightField {
  const hairs = createStripNoise(110, 8, 0.8);
  const ridges = createStripNoise(111, 13, 2.6);
  return createStrip((x, y, reach) => {
    const variation = 0.05 * hairs(x, y) + 0.1 * ridges(x, y);
    return 0.74 + variation * (1 + reach ** 4) - 0.6 * reach ** 8;
  });
}

function createRake(): HeightField {
  const hairs = createStripNoise(120, 10, 0.9);
  const drift = createStripNoise(121, 16, 8);
  return createStrip((x, y) => {
    const tine = -Math.cos((2 * Math.PI * 7 * (y + 2 * drift(x, y))) / STRIP_WIDTH);
    return 0.28 + 0.42 * tine + 0.1 * hairs(x, y);
  });
}

function createFelt(): HeightField {
  const fibers = createStripNoise(130, 20, 1.6);
  return createStrip((x, y, reach) => 0.82 + 0.05 * fibers(x, y) + 0.15 * reach ** 6);
}

/** Pigment collects along the uneven edge where a wash dries. */
function createWash(): HeightField {
  const shoreline = createStripNoise(140, 5, 12);
  const ripples = createStripNoise(141, 0.9, 6);
  const pools = createStripNoise(142, 7, 14);
  return createStrip((x, y, reach) => {
    const depth = 0.9 + 0.035 * shoreline(x, y) + 0.012 * ripples(x, y) - reach;
    const rim = 0.45 * Math.exp(-depth / 0.06) + 0.22 * Math.exp(-depth / 0.35);
    return computeSmoothStep(0, 0.02, depth) * (0.52 + 0.06 * pools(x, y) + rim);
  });
}

function createKnife(): HeightField {
  const scrapes = createStripNoise(150, 16, 1.2);
  const slabs = createStripNoise(151, 6, 9);
  return createStrip((x, y, reach) => {
    const slab = computeSmoothStep(-0.6, -0.3, slabs(x, y) + 0.25 * scrapes(x, y));
    return 0.52 + 0.28 * slab + 0.025 * scrapes(x, y) + 0.2 * computeSmoothStep(0.8, 0.9, reach);
  });
}

/** Returns the tips of mesh brushes. x runs along the stroke and repeats; y runs across it. */
export function createStripFields(): Record<string, HeightField> {
  return {
    dryBristles: createDryBristles(),
    loadedBristles: createLoadedBristles(),
    rake: createRake(),
    felt: createFelt(),
    wash: createWash(),
    knife: createKnife(),
  };
}
