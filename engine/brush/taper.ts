import { clamp } from "@/engine/geometry/scalar";

import type { CenterlineNode } from "./centerline-node";
import { getScreenPointPx, type QuantizedPoints } from "./quantized-points";
import type { StrokeStyle } from "./stroke-data";

const FULL_TAPER_DIAMETERS = 10;
const MIN_FULL_TAPER_PT = 30;
const MAX_FULL_TAPER_PT = 110;
/** The fraction of the radius that is removed at the very end. */
const MAX_NARROWING = 0.9;
/** Brushes whose size ignores pressure still narrow by this fraction. */
const MIN_NARROWING = 0.35;
/** A stroke shorter than this tapers less, down to not at all for a dot. */
const FULLY_TAPERED_LENGTH_DIAMETERS = 4;

type TaperStyle = Pick<StrokeStyle, "brushSnapshot" | "diameterPx" | "isGeometric">;

export function computeTaperLengthPx(style: TaperStyle, points: QuantizedPoints): number {
  return computePointerTaperLengthPx(style, getScreenPointPx(points), points.isFinger);
}

export function computePointerTaperLengthPx(
  style: TaperStyle,
  screenPointPx: number,
  isFinger: boolean,
): number {
  if (style.isGeometric) return 0;
  const { fingerTaper, penTaper } = style.brushSnapshot;
  const fullLengthPx = clamp(
    style.diameterPx * FULL_TAPER_DIAMETERS,
    MIN_FULL_TAPER_PT * screenPointPx,
    MAX_FULL_TAPER_PT * screenPointPx,
  );
  return fullLengthPx * (isFinger ? fingerTaper : penTaper);
}

function computeStrength(
  diameterPx: number,
  taperLengthPx: number,
  strokeLengthPx: number,
): number {
  const fullStrengthPx = Math.min(2 * taperLengthPx, FULLY_TAPERED_LENGTH_DIAMETERS * diameterPx);
  return Math.min(1, strokeLengthPx / fullStrengthPx);
}

function getNarrowing({ pressureSize }: StrokeStyle["brushSnapshot"]): number {
  return Math.min(MAX_NARROWING, MIN_NARROWING + pressureSize);
}

/** Returns the factor by which `applyTaper` scales the radius at `distancePx` along a stroke. */
export function computeTaperScale(
  { brushSnapshot, diameterPx }: TaperStyle,
  taperLengthPx: number,
  strokeLengthPx: number,
  distancePx: number,
): number {
  const lengthPx = Math.min(taperLengthPx, strokeLengthPx / 2);
  const endDistancePx = Math.min(distancePx, strokeLengthPx - distancePx);
  if (endDistancePx >= lengthPx) return 1;
  const strength = computeStrength(diameterPx, taperLengthPx, strokeLengthPx);
  return 1 - getNarrowing(brushSnapshot) * strength * (1 - endDistancePx / lengthPx) ** 2;
}

/** Narrows and lightens the nodes near either end of a stroke, as easing the pressure would. */
export function applyTaper(
  nodes: readonly CenterlineNode[],
  { brushSnapshot, diameterPx }: StrokeStyle,
  taperLengthPx: number,
  strokeLengthPx: number,
): readonly CenterlineNode[] {
  const lengthPx = Math.min(taperLengthPx, strokeLengthPx / 2);
  if (lengthPx === 0) return nodes;
  const strength = computeStrength(diameterPx, taperLengthPx, strokeLengthPx);
  const narrowing = getNarrowing(brushSnapshot);

  return nodes.map((node) => {
    const endDistancePx = Math.min(node.distancePx, strokeLengthPx - node.distancePx);
    if (endDistancePx >= lengthPx) return node;
    const depth = 1 - endDistancePx / lengthPx;
    const easing = strength * depth * depth;
    const easingSlope =
      ((endDistancePx === node.distancePx ? -2 : 2) * strength * depth) / lengthPx;
    const scale = 1 - narrowing * easing;
    return {
      ...node,
      radiusPx: node.radiusPx * scale,
      radiusSlope: node.radiusSlope * scale - node.radiusPx * narrowing * easingSlope,
      flow: node.flow * (1 - brushSnapshot.pressureFlow * easing),
    };
  });
}
