import { interpolateLinear } from "@/engine/geometry/scalar";

import type { Brush } from "./brush";
import type { CenterlineNode } from "./centerline-node";
import { buildRibbonMesh } from "./ribbon-mesh";
import { buildStampMeshes } from "./stamp-mesh";
import type { StrokeStyle } from "./stroke-data";
import type { StrokeSegment } from "./stroke-segment";
import type { TriangleMesh } from "./triangle-mesh";

/** A stroke narrower than this many target pixels has parts that could fall between them. */
const THIN_STROKE_PIXEL_COUNT = 4;
/** The flow below which a brush with full contrast leaves no paint. */
const INVISIBLE_FLOW = 0.25;

/** Returns a power of two, or 0, so that cached triangles serve a whole octave of zoom. */
export function computeMinRadiusPx({ diameterPx }: StrokeStyle, pixelScale: number): number {
  if (diameterPx * pixelScale >= THIN_STROKE_PIXEL_COUNT) return 0;
  return 2 ** Math.round(Math.log2(1 / pixelScale));
}

/** Trades opacity for width, because triangles thinner than a pixel would leave gaps. */
function widenNode(brush: Brush, node: CenterlineNode, minRadiusPx: number): CenterlineNode {
  if (node.radiusPx >= minRadiusPx) return node;
  const invisibleFlow = Math.min(node.flow, INVISIBLE_FLOW * brush.contrast);
  const flow = interpolateLinear(invisibleFlow, node.flow, node.radiusPx / minRadiusPx);
  return { ...node, radiusPx: minRadiusPx, flow };
}

export function buildSegmentMeshes(
  style: StrokeStyle,
  segment: StrokeSegment,
  minRadiusPx: number,
): TriangleMesh[] {
  const brush = style.brushSnapshot;
  const widened = {
    ...segment,
    nodes: segment.nodes.map((node) => widenNode(brush, node, minRadiusPx)),
  };
  return brush.geometry === "stamps"
    ? buildStampMeshes(style, widened)
    : [buildRibbonMesh(style, widened)];
}
