import { type Bounds, EMPTY_BOUNDS } from "@/engine/geometry/bounds";

import type { Brush } from "./brush";
import { computeCenterline } from "./centerline";
import type { CenterlineNode } from "./centerline-node";
import type { StrokeData } from "./stroke-data";

/** Returns how far paint can lie from the centerline, in tip radii. */
export function computeReachRadii({ geometry, tipImage, scatter }: Brush): number {
  if (geometry !== "stamps") return 1;
  return (tipImage ? Math.SQRT2 : 1) + 2 * scatter;
}

/** Returns bounds that contain all paint that `brush` leaves along `nodes`. */
export function computePaintBounds(brush: Brush, nodes: readonly CenterlineNode[]): Bounds {
  const reachRadii = computeReachRadii(brush);
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  nodes.forEach((node, index) => {
    const bulgePx = Math.max(
      computeMaxBulgePx(node, nodes[index - 1] ?? node),
      computeMaxBulgePx(node, nodes[index + 1] ?? node),
    );
    const reachPx = node.radiusPx * reachRadii + bulgePx;
    minX = Math.min(minX, node.x - reachPx);
    minY = Math.min(minY, node.y - reachPx);
    maxX = Math.max(maxX, node.x + reachPx);
    maxY = Math.max(maxY, node.y + reachPx);
  });
  return { minX, minY, maxX, maxY };
}

/** Returns an upper limit for how far the curved edge to `neighbor` lies outside a straight one. */
export function computeMaxBulgePx(node: CenterlineNode, neighbor: CenterlineNode): number {
  const offsetPx =
    node.directionX * (neighbor.y - node.y) - node.directionY * (neighbor.x - node.x);
  const projectedRadiusPx =
    node.radiusPx + node.radiusSlope * (neighbor.distancePx - node.distancePx);
  return (Math.abs(offsetPx) + Math.max(0, projectedRadiusPx - neighbor.radiusPx)) / 2;
}

/** Returns the `localBounds` that `stroke` needs after a change of its brush or diameter. */
export function computeStrokeBounds(stroke: StrokeData): Bounds {
  return computePaintBounds(stroke.brushSnapshot, computeCenterline(stroke));
}
