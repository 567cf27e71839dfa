import type { Color } from "@/engine/color/color";
import { interpolateLinear, normalizeAngle } from "@/engine/geometry/scalar";

/** The state of the tip at one position of a stroke, in local canvas pixels. */
export interface TipState {
  readonly x: number;
  readonly y: number;
  readonly radiusPx: number;
  /** 0 to 1. */
  readonly flow: number;
  /** The pen's azimuth plus its barrel roll. */
  readonly penAngleRad: number;
  /** The fractional index of the stored point at this position. */
  readonly pointIndex: number;
}

/** A corner is two nodes at one position with different directions. */
export interface CenterlineNode extends TipState {
  /** The unit tangent. */
  readonly directionX: number;
  readonly directionY: number;
  /** The arc length from the start of the stroke. */
  readonly distancePx: number;
  /** The same length with each part measured in the diameter that the tip had there. */
  readonly distanceDiameters: number;
  /** The colors that a wet brush deposits, from its left edge to its right edge. */
  readonly laneColors?: readonly Color[];
}

export function interpolateNodes(
  start: CenterlineNode,
  end: CenterlineNode,
  fraction: number,
): CenterlineNode {
  const directionX = interpolateLinear(start.directionX, end.directionX, fraction);
  const directionY = interpolateLinear(start.directionY, end.directionY, fraction);
  const directionLength = Math.hypot(directionX, directionY) || 1;
  return {
    x: interpolateLinear(start.x, end.x, fraction),
    y: interpolateLinear(start.y, end.y, fraction),
    radiusPx: interpolateLinear(start.radiusPx, end.radiusPx, fraction),
    flow: interpolateLinear(start.flow, end.flow, fraction),
    penAngleRad: start.penAngleRad + normalizeAngle(end.penAngleRad - start.penAngleRad) * fraction,
    pointIndex: interpolateLinear(start.pointIndex, end.pointIndex, fraction),
    directionX: directionX / directionLength,
    directionY: directionY / directionLength,
    distancePx: interpolateLinear(start.distancePx, end.distancePx, fraction),
    distanceDiameters: interpolateLinear(start.distanceDiameters, end.distanceDiameters, fraction),
    laneColors: start.laneColors,
  };
}
