import type { Brush } from "./brush";
import type { CenterlineNode, TipState } from "./centerline-node";
import type { Knot } from "./knot-selector";
import {
  ANGLE_QUANTUM_RAD,
  getQuantumPx,
  type QuantizedPoints,
  WIDTH_SCALE_QUANTUM,
} from "./quantized-points";
import { getResponseTable } from "./response-curve";
import type { StrokeStyle } from "./stroke-data";

/** The diameters that full tilt adds when `tiltSize` is 1. */
const MAX_TILT_GROWTH = 6;
const MIN_SIZE_FACTOR = 0.02;

/** Returns the function that applies the brush's pressure and tilt responses to a knot. */
export function createDynamics(
  { brushSnapshot, diameterPx }: StrokeStyle,
  points: QuantizedPoints,
): (knot: Knot) => TipState {
  const { flow, pressureSize, pressureFlow, tiltSize, tiltFlow } = brushSnapshot;
  const pressureTable = getResponseTable(brushSnapshot.pressureCurve);
  const tiltTable = getResponseTable(brushSnapshot.tiltCurve);
  const quantumPx = getQuantumPx(points);

  return ({ x, y, pressure, pointIndex }) => {
    const pressureDeficit = 1 - pressureTable[pressure];
    const tiltResponse = tiltTable[points.tilt[pointIndex]];
    const sizeFactor =
      (1 - pressureSize * pressureDeficit) *
      (1 + tiltSize * tiltResponse * MAX_TILT_GROWTH) *
      (points.widthScale[pointIndex] * WIDTH_SCALE_QUANTUM);
    return {
      x: x * quantumPx,
      y: y * quantumPx,
      radiusPx: (Math.max(MIN_SIZE_FACTOR, sizeFactor) * diameterPx) / 2,
      flow: flow * (1 - pressureFlow * pressureDeficit) * (1 - tiltFlow * tiltResponse),
      penAngleRad: (points.azimuth[pointIndex] + points.roll[pointIndex]) * ANGLE_QUANTUM_RAD,
      pointIndex,
    };
  };
}

/** Returns the direction of the tip's wide axis at `node`. */
export function computeTipAngleRad(brush: Brush, node: CenterlineNode): number {
  switch (brush.tipRotation) {
    case "fixed":
      return brush.tipAngleRad;
    case "direction":
      return brush.tipAngleRad + Math.atan2(node.directionY, node.directionX);
    case "pen":
      return brush.tipAngleRad + node.penAngleRad;
  }
}

/** The reach of an elliptical tip across and along the direction of travel. */
export interface TipExtent {
  readonly acrossPx: number;
  readonly alongPx: number;
}

export function computeTipExtent(brush: Brush, node: CenterlineNode): TipExtent {
  if (brush.roundness === 1) return { acrossPx: node.radiusPx, alongPx: node.radiusPx };
  const angleRad = computeTipAngleRad(brush, node) - Math.atan2(node.directionY, node.directionX);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return {
    acrossPx: node.radiusPx * Math.hypot(sine, brush.roundness * cosine),
    alongPx: node.radiusPx * Math.hypot(cosine, brush.roundness * sine),
  };
}
