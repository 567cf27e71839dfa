/**
 * A wet brush has `LANE_COUNT` lanes across its width. `sampledColors` holds one unpremultiplied
 * RGBA pixel for each lane of each centerline node, so a redraw never reads the canvas.
 */
import { createDataView } from "@/engine/bytes";
import type { Point } from "@/engine/geometry/point";

import type { Brush } from "./brush";
import type { CenterlineNode } from "./centerline-node";
import { computeTipExtent } from "./dynamics";

export const LANE_COUNT = 12;
const BYTES_PER_SAMPLE = 4;
/** From −1 at the left edge to 1 at the right edge. */
const LANE_OFFSETS = Array.from(
  { length: LANE_COUNT },
  (_, index) => (2 * index) / (LANE_COUNT - 1) - 1,
);

/** Returns the unpremultiplied color at a position in the stroke's coordinates, as 0xRRGGBBAA. */
export type ColorSampler = (point: Point) => number;

export function computeLanePoints(brush: Brush, node: CenterlineNode): Point[] {
  const { acrossPx } = computeTipExtent(brush, node);
  return LANE_OFFSETS.map((offset) => ({
    x: node.x - node.directionY * acrossPx * offset,
    y: node.y + node.directionX * acrossPx * offset,
  }));
}

export function packSampledColors(colors: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(colors.length * BYTES_PER_SAMPLE);
  const view = createDataView(bytes);
  colors.forEach((color, index) => view.setUint32(index * BYTES_PER_SAMPLE, color));
  return bytes;
}

export function sampleLaneColors(
  brush: Brush,
  nodes: readonly CenterlineNode[],
  sampleColor: ColorSampler,
): Uint8Array {
  return packSampledColors(
    nodes.flatMap((node) => computeLanePoints(brush, node).map(sampleColor)),
  );
}

/** Returns transparent past the end, which a restyled stroke reaches until it is sampled again. */
export function readLaneColor(
  sampledColors: DataView,
  nodeIndex: number,
  laneIndex: number,
): number {
  const offset = (nodeIndex * LANE_COUNT + laneIndex) * BYTES_PER_SAMPLE;
  return offset + BYTES_PER_SAMPLE <= sampledColors.byteLength
    ? sampledColors.getUint32(offset)
    : 0;
}
