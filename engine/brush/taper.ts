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

export function computeTaperLengthPx(style: StrokeStyle, points: QuantizedPoints): number {
  if (style.isGeometric) return 0;
  const { fingerTaper, penTaper } = style.brushSnapshot;
  const screenPointPx = getScreenPointPx(points);
  const fullLengthPx = clamp(
    style.diameterPx * FULL_TAPER_DIAMETERS,
    MIN_FULL_TAPER_PT * screenPointPx,
    MAX_FULL_TAPER_PT * screenPointPx,
  );
  return fullLengthPx * (points.isFinger ? fingerTaper : penTaper);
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
  const fullStrengthPx = Math.min(2 * taperLengthPx, FULLY_TAPERED_LENGTH_DIAMETERS * diameterPx);
  const strength = Math.min(1, strokeLengthPx / fullStrengthPx);
  const narrowing = Math.min(MAX_NARROWING, MIN_NARROWING + brushSnapshot.pressureSize);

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
