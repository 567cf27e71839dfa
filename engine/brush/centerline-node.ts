import type { Color } from "@/engine/color/color";
import { normalizeAngle } from "@/engine/geometry/scalar";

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
  /** False for a node that subdivides the curve between two knots. */
  readonly isKnot: boolean;
  /** The change of the radius per pixel of centerline. */
  readonly radiusSlope: number;
  /** The unit tangent. */
  readonly directionX: number;
  readonly directionY: number;
  /** The length from the start of the stroke, along the chords between its knots. */
  readonly distancePx: number;
  /** The same length with each part measured in the diameter that the tip had there. */
  readonly distanceDiameters: number;
  /** The colors that a wet brush deposits, from its left edge to its right edge. */
  readonly laneColors?: readonly Color[];
}

/** Evaluates the cubic Hermite curve from `start` to `end`, whose speed is their distance. */
export function interpolateNodes(
  start: CenterlineNode,
  end: CenterlineNode,
  fraction: number,
): CenterlineNode {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const chordPx = end.distancePx - start.distancePx;
  const growthPx = end.radiusPx - start.radiusPx;
  const remainder = 1 - fraction;
  const chordWeight = fraction * fraction * (3 - 2 * fraction);
  const startWeight = chordPx * fraction * remainder * remainder;
  const endWeight = -chordPx * fraction * fraction * remainder;
  const chordRate = 6 * fraction * remainder;
  const startRate = chordPx * remainder * (1 - 3 * fraction);
  const endRate = chordPx * fraction * (3 * fraction - 2);
  const tangentX = chordX * chordRate + start.directionX * startRate + end.directionX * endRate;
  const tangentY = chordY * chordRate + start.directionY * startRate + end.directionY * endRate;
  const tangentLength = Math.sqrt(tangentX * tangentX + tangentY * tangentY);
  return {
    x: start.x + chordX * chordWeight + start.directionX * startWeight + end.directionX * endWeight,
    y: start.y + chordY * chordWeight + start.directionY * startWeight + end.directionY * endWeight,
    radiusPx:
      start.radiusPx +
      growthPx * chordWeight +
      start.radiusSlope * startWeight +
      end.radiusSlope * endWeight,
    radiusSlope:
      (growthPx * chordRate + start.radiusSlope * startRate + end.radiusSlope * endRate) / chordPx,
    flow: start.flow * remainder + end.flow * fraction,
    penAngleRad: start.penAngleRad + normalizeAngle(end.penAngleRad - start.penAngleRad) * fraction,
    pointIndex: start.pointIndex * remainder + end.pointIndex * fraction,
    isKnot: false,
    directionX: tangentX / tangentLength,
    directionY: tangentY / tangentLength,
    distancePx: start.distancePx + chordPx * fraction,
    distanceDiameters: start.distanceDiameters * remainder + end.distanceDiameters * fraction,
    laneColors: start.laneColors,
  };
}
