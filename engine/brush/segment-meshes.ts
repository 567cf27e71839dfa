import type { CenterlineNode } from "./centerline-node";
import { buildRibbonMesh, COARSE_DETAIL } from "./ribbon-mesh";
import { buildStampMeshes } from "./stamp-mesh";
import type { StrokeStyle } from "./stroke-data";
import type { StrokeSegment } from "./stroke-segment";
import type { TriangleMesh } from "./triangle-mesh";

/** A stroke narrower than this many target pixels has parts that could fall between them. */
const THIN_STROKE_PIXEL_COUNT = 4;
const MAX_COARSE_RADIUS_PIXEL_COUNT = 3;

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

/** Keeps the ends, the corners, and one node in each `spacingPx` of length. */
function decimateNodes(nodes: readonly CenterlineNode[], spacingPx: number): CenterlineNode[] {
  return nodes.filter(({ distancePx }, index) => {
    if (index === 0 || index === nodes.length - 1) return true;
    const previousPx = nodes[index - 1].distancePx;
    const isCorner = distancePx === previousPx || distancePx === nodes[index + 1].distancePx;
    return isCorner || Math.floor(distancePx / spacingPx) > Math.floor(previousPx / spacingPx);
  });
}

/** A `minRadiusPx` above 0 is about one target pixel, and finer detail of a ribbon is left out. */
export function buildSegmentMeshes(
  style: StrokeStyle,
  segment: StrokeSegment,
  minRadiusPx: number,
): TriangleMesh[] {
  const widenNodes = (nodes: readonly CenterlineNode[]): StrokeSegment => ({
    ...segment,
    nodes: nodes.map((node) => widenNode(node, minRadiusPx)),
  });
  if (style.brushSnapshot.geometry === "stamps")
    return buildStampMeshes(style, widenNodes(segment.nodes));
  // Tilt can make part of a thin stroke wide.
  const isWide = segment.nodes.some(
    ({ radiusPx }) => radiusPx >= MAX_COARSE_RADIUS_PIXEL_COUNT * minRadiusPx,
  );
  if (isWide) return [buildRibbonMesh(style, widenNodes(segment.nodes))];
  return [
    buildRibbonMesh(style, widenNodes(decimateNodes(segment.nodes, minRadiusPx)), COARSE_DETAIL),
  ];
}
