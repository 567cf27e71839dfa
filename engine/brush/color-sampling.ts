/**
 * A wet brush has several lanes across its width. `sampledColors` holds one unpremultiplied RGBA
 * pixel for each lane of each sampled node, so a redraw never reads the canvas.
 */
import { createDataView } from "@/engine/bytes";
import type { Point } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";

import type { CenterlineNode } from "./centerline-node";
import { computeTipExtent } from "./dynamics";
import { hashToFraction } from "./random";
import type { StrokeStyle } from "./stroke-data";

const MIN_LANE_COUNT = 3;
const MAX_LANE_COUNT = 12;
const LANE_WIDTH_PX = 6;
const BYTES_PER_COLOR = 4;
const MIN_SAMPLE_SPACING_DIAMETERS = 0.15;
/** The hairs of a textured tip trail by different lengths, so they meet a color one by one. */
const MAX_LAG_RADII = 0.5;
/** The rim of a tip barely touches the paper, so it takes its color from further in. */
const CONTACT_WIDTH_FRACTION = 0.8;

/** An unpremultiplied color as the integer 0xRRGGBBAA. */
export type PackedColor = number;

/** `point` is in the coordinates of the stroke. */
export type ColorSampler = (point: Point) => PackedColor;

export function getLaneCount({ diameterPx }: StrokeStyle): number {
  return clamp(Math.round(diameterPx / LANE_WIDTH_PX), MIN_LANE_COUNT, MAX_LANE_COUNT);
}

/**
 * Returns the nodes at which the brush reads the canvas. They include every knot, so a stroke that
 * is traced knot by knot, each time from `startDistancePx`, selects the same nodes as a whole one.
 */
export function selectSampledNodes(
  { diameterPx }: StrokeStyle,
  nodes: readonly CenterlineNode[],
  startDistancePx: number,
): CenterlineNode[] {
  let sampledDistancePx = startDistancePx;
  return nodes.filter(({ isKnot, distancePx }) => {
    const isSampled =
      isKnot || distancePx - sampledDistancePx >= diameterPx * MIN_SAMPLE_SPACING_DIAMETERS;
    if (isSampled) sampledDistancePx = distancePx;
    return isSampled;
  });
}

/** Returns where each lane touches the canvas, from the left edge to the right edge. */
export function computeLanePoints(style: StrokeStyle, node: CenterlineNode): Point[] {
  const laneCount = getLaneCount(style);
  const { acrossPx } = computeTipExtent(style.brushSnapshot, node);
  const maxLagPx = style.brushSnapshot.tipImage ? node.radiusPx * MAX_LAG_RADII : 0;
  return Array.from({ length: laneCount }, (_, laneIndex) => {
    const offsetPx = acrossPx * CONTACT_WIDTH_FRACTION * ((2 * laneIndex) / (laneCount - 1) - 1);
    const lagPx = maxLagPx * hashToFraction(0, laneIndex);
    return {
      x: node.x - node.directionY * offsetPx - node.directionX * lagPx,
      y: node.y + node.directionX * offsetPx - node.directionY * lagPx,
    };
  });
}

export function encodeSampledColors(colors: readonly PackedColor[]): Uint8Array {
  const bytes = new Uint8Array(colors.length * BYTES_PER_COLOR);
  const view = createDataView(bytes);
  colors.forEach((color, index) => view.setUint32(index * BYTES_PER_COLOR, color));
  return bytes;
}

export function decodeSampledColors(bytes: Uint8Array): PackedColor[] {
  const view = createDataView(bytes);
  return Array.from({ length: bytes.length / BYTES_PER_COLOR }, (_, index) =>
    view.getUint32(index * BYTES_PER_COLOR),
  );
}
