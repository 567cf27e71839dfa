import type { CenterlineNode } from "./centerline-node";
import { buildRibbonMesh } from "./ribbon-mesh";
import { buildStampMeshes } from "./stamp-mesh";
import type { StrokeStyle } from "./stroke-data";
import type { StrokeSegment } from "./stroke-segment";
import type { TriangleMesh } from "./triangle-mesh";

/** A stroke narrower than this many target pixels has parts that could fall between them. */
const THIN_STROKE_PIXEL_COUNT = 4;

/** Returns 1 for a stroke that is wide enough to show its texture, falling to 0 for a hairline. */
export function computeResolvedFraction({ diameterPx }: StrokeStyle, pixelScale: number): number {
  return Math.min(1, (diameterPx * pixelScale) / THIN_STROKE_PIXEL_COUNT);
}

/** Returns a power of two, or 0, so that cached triangles serve a whole octave of zoom. */
export function computeMinRadiusPx(style: StrokeStyle, pixelScale: number): number {
  if (computeResolvedFraction(style, pixelScale) === 1) return 0;
  return 2 ** Math.round(Math.log2(1 / pixelScale));
}

/** Trades opacity for width, because triangles thinner than a pixel would leave gaps. */
function widenNode(node: CenterlineNode, minRadiusPx: number): CenterlineNode {
  if (node.radiusPx >= minRadiusPx) return node;
  return { ...node, radiusPx: minRadiusPx, flow: (node.flow * node.radiusPx) / minRadiusPx };
}

export function buildSegmentMeshes(
  style: StrokeStyle,
  segment: StrokeSegment,
  minRadiusPx: number,
): TriangleMesh[] {
  const brush = style.brushSnapshot;
  const widened = {
    ...segment,
    nodes: segment.nodes.map((node) => widenNode(node, minRadiusPx)),
  };
  return brush.geometry === "stamps"
    ? buildStampMeshes(style, widened)
    : [buildRibbonMesh(style, widened)];
}
