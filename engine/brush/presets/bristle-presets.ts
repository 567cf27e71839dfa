import type { Preset } from "./preset";

const BRISTLE = {
  geometry: "mesh",
  sizeMaxPx: 500,
  pressureSize: 0.35,
  pressureFlow: 0.6,
  penTaper: 0.25,
  fingerTaper: 0.6,
  tip: "dryBristles",
  hardness: 0.85,
  grain: "smoothPaper",
  grainDepth: 0.2,
  contrast: 0.95,
} as const;

/** A flat tip that stays square to the direction of travel. */
export const FLAT_TIP = {
  roundness: 0.3,
  tipRotation: "direction",
  tipAngleRad: Math.PI / 2,
} as const;

export const DRY_BRUSH_PRESETS: readonly Preset[] = [
  { ...BRISTLE, id: "filbert-bristle", name: "Filbert Bristle", sizeDefaultPx: 64 },
  {
    ...BRISTLE,
    ...FLAT_TIP,
    id: "worn-flat",
    name: "Worn Flat",
    sizeDefaultPx: 72,
    flow: 0.9,
    pressureSize: 0,
    pressureFlow: 0.45,
    tipStretch: 4,
    grain: "roughPaper",
    grainScale: 0.7,
    grainDepth: 0.5,
  },
  {
    ...BRISTLE,
    ...FLAT_TIP,
    id: "rake",
    name: "Rake",
    sizeDefaultPx: 64,
    pressureSize: 0.2,
    tip: "rake",
  },
  {
    ...BRISTLE,
    id: "canvas-scumble",
    name: "Canvas Scumble",
    sizeDefaultPx: 80,
    flow: 0.9,
    pressureFlow: 0.45,
    tip: "loadedBristles",
    hardness: 0.5,
    grain: "canvas",
    grainScale: 1.2,
    grainDepth: 0.8,
  },
];
