import { hashToFraction } from "@/engine/brush/random";

import {
  computeSmoothStep,
  createField,
  createNoise,
  type HeightField,
  type HeightFunction,
} from "./height-field";

const STAMP_SIZE = 128;
/** Shapes have a ramp this wide, which a brush's contrast turns into a sharp edge at any zoom. */
const EDGE_WIDTH = 0.05;

/** `getHeight` receives coordinates from −1 to 1. */
function createStamp(getHeight: HeightFunction): HeightField {
  return createField(STAMP_SIZE, STAMP_SIZE, (x, y) =>
    getHeight((2 * x + 1) / STAMP_SIZE - 1, (2 * y + 1) / STAMP_SIZE - 1),
  );
}

function createStampNoise(randomSeed: number, sigma: number): HeightFunction {
  const noise = createNoise(STAMP_SIZE, STAMP_SIZE, randomSeed, sigma);
  return (x, y) => noise((x * STAMP_SIZE) / 2, (y * STAMP_SIZE) / 2);
}

function createSponge(): HeightField {
  const pores = createStampNoise(200, 1.8);
  const lobes = createStampNoise(201, 7);
  return createStamp((x, y) => {
    const envelope = computeSmoothStep(1, 0.55, Math.hypot(x, y));
    return envelope * computeSmoothStep(0, 1.8, pores(x, y) + 0.4 * lobes(x, y));
  });
}

function createCloud(): HeightField {
  const billows = createStampNoise(210, 9);
  const wisps = createStampNoise(211, 3);
  return createStamp((x, y) => {
    const envelope = computeSmoothStep(1, 0.1, Math.hypot(x, y));
    return (
      envelope * computeSmoothStep(0.1, 1.3, envelope + 0.25 * billows(x, y) + 0.1 * wisps(x, y))
    );
  });
}

/** A central drop that merges with rays of smaller drops. */
function createSplat(): HeightField {
  const rayCount = 9;
  const drops = Array.from({ length: rayCount }, (_, rayIndex) => {
    const angleRad = (2 * Math.PI * (rayIndex + 1.4 * hashToFraction(220, rayIndex))) / rayCount;
    const reach = 0.3 + 0.6 * hashToFraction(221, rayIndex) ** 1.5;
    const headRadius = 0.15 - 0.13 * reach;
    return [0.3, 0.42, 0.53, 0.63, 0.72, 0.8, 1].map((fraction) => ({
      x: fraction * reach * Math.cos(angleRad),
      y: fraction * reach * Math.sin(angleRad),
      radius: fraction === 1 ? headRadius : 0.085 * (1 - fraction),
    }));
  }).flat();
  drops.push({ x: 0.06, y: -0.03, radius: 0.22 }, { x: -0.14, y: 0.1, radius: 0.17 });
  return createStamp((x, y) => {
    const potential = drops.reduce(
      (sum, drop) => sum + (drop.radius / Math.hypot(x - drop.x, y - drop.y)) ** 4,
      0,
    );
    return computeSmoothStep(0.8, 1.3, potential ** 0.25);
  });
}

function createLeaf(): HeightField {
  return createStamp((x, y) => {
    const halfWidth = 0.42 * (1 - (x / 0.95) ** 2) * (1 - 0.3 * x);
    const vein = computeSmoothStep(0, EDGE_WIDTH, Math.abs(y) + 0.02 * (x + 0.5));
    return vein * computeSmoothStep(0, EDGE_WIDTH, halfWidth - Math.abs(y));
  });
}

function createGrassBlade(): HeightField {
  return createStamp((x, y) => {
    const rise = (1 - y) / 2;
    const halfWidth = 0.085 * (1 - rise ** 2) * computeSmoothStep(0, 0.15, rise);
    return computeSmoothStep(0, EDGE_WIDTH, halfWidth - Math.abs(x + 0.15 - 0.45 * rise ** 2));
  });
}

/** Returns the tips of stamp brushes. */
export function createStampFields(): Record<string, HeightField> {
  return {
    sponge: createSponge(),
    cloud: createCloud(),
    splat: createSplat(),
    leaf: createLeaf(),
    grassBlade: createGrassBlade(),
  };
}
