import type { SkCanvas } from "@shopify/react-native-skia";

import type { Brush } from "@/engine/brush/brush";
import type { CenterlineNode } from "@/engine/brush/centerline-node";
import { buildRibbonMesh } from "@/engine/brush/ribbon-mesh";
import { buildStampMeshes } from "@/engine/brush/stamp-mesh";
import type { StrokeStyle } from "@/engine/brush/stroke-data";
import type { StrokeSegment } from "@/engine/brush/stroke-segment";
import type { TriangleMesh } from "@/engine/brush/triangle-mesh";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifiersToPoint } from "@/engine/drawing/placement";
import { interpolateLinear } from "@/engine/geometry/scalar";
import type { RenderContext } from "@/engine/render/render-context";
import type { NativeResource } from "@/engine/render/resource-cache";
import { SkiaBlendMode, VertexMode } from "@/engine/render/skia-api";

import { getTipPaint } from "./tip-paint";

export const BYTES_PER_VERTEX = 32;
/** A stroke narrower than this many target pixels has parts that could fall between them. */
const THIN_STROKE_PIXEL_COUNT = 4;
/** The flow below which a brush with full contrast leaves no paint. */
const INVISIBLE_FLOW = 0.25;

export interface StrokeVertices extends NativeResource {
  readonly vertexCount: number;
  /** Accumulates coverage, which is white unless the brush is wet. */
  draw(canvas: SkCanvas): void;
}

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

export function createStrokeVertices(
  context: RenderContext,
  brush: Brush,
  meshes: readonly TriangleMesh[],
  deformations: readonly Modifier[],
): StrokeVertices {
  const batches = meshes.map(({ positions, texturePoints, colors, indices }) => {
    const deformedPositions =
      deformations.length === 0
        ? positions
        : positions.map((point) => applyModifiersToPoint(deformations, point));
    return context.skia.MakeVertices(
      VertexMode.Triangles,
      deformedPositions,
      texturePoints,
      colors,
      indices,
    );
  });

  return {
    vertexCount: meshes.reduce((count, mesh) => count + mesh.positions.length, 0),
    draw(canvas) {
      const paint = getTipPaint(context, brush);
      batches.forEach((batch) => canvas.drawVertices(batch, SkiaBlendMode.Modulate, paint));
    },
    dispose: () => batches.forEach((batch) => batch.dispose()),
  };
}
