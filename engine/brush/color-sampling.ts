/**
 * A wet brush has `LANE_COUNT` lanes across its width. `sampledColors` holds one unpremultiplied
 * RGBA pixel for each lane of each centerline node, so a redraw never reads the canvas.
 */
import { createDataView } from "@/engine/bytes";

import type { Brush } from "./brush";
import type { CenterlineNode } from "./centerline-node";
import { computeTipExtent } from "./dynamics";

export const LANE_COUNT = 12;
const BYTES_PER_SAMPLE = 4;
export const SAMPLED_BYTES_PER_NODE = LANE_COUNT * BYTES_PER_SAMPLE;

/** Returns the unpremultiplied color at a position in the stroke's coordinates, as 0xRRGGBBAA. */
export type ColorSampler = (x: number, y: number) => number;

export function sampleLaneColors(
  brush: Brush,
  nodes: readonly CenterlineNode[],
  sampleColor: ColorSampler,
): Uint8Array {
  const bytes = new Uint8Array(nodes.length * SAMPLED_BYTES_PER_NODE);
  const view = createDataView(bytes);
  nodes.forEach((node, nodeIndex) => {
    const { acrossPx } = computeTipExtent(brush, node);
    for (let laneIndex = 0; laneIndex < LANE_COUNT; laneIndex++) {
      const offsetPx = acrossPx * ((2 * laneIndex) / (LANE_COUNT - 1) - 1);
      const color = sampleColor(
        node.x - node.directionY * offsetPx,
        node.y + node.directionX * offsetPx,
      );
      view.setUint32(nodeIndex * SAMPLED_BYTES_PER_NODE + laneIndex * BYTES_PER_SAMPLE, color);
    }
  });
  return bytes;
}

/** Returns transparent past the end, which a restyled stroke reaches until it is sampled again. */
export function readLaneColor(
  sampledColors: DataView,
  nodeIndex: number,
  laneIndex: number,
): number {
  const offset = nodeIndex * SAMPLED_BYTES_PER_NODE + laneIndex * BYTES_PER_SAMPLE;
  return offset + BYTES_PER_SAMPLE <= sampledColors.byteLength
    ? sampledColors.getUint32(offset)
    : 0;
}
