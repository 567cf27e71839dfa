import type { SkCanvas } from "@shopify/react-native-skia";

import type { Brush } from "@/engine/brush/brush";
import type { TriangleMesh } from "@/engine/brush/triangle-mesh";
import type { Modifier } from "@/engine/drawing/element";
import { applyModifiersToPoint } from "@/engine/drawing/placement";
import type { RenderContext } from "@/engine/render/render-context";
import type { NativeResource } from "@/engine/render/resource-cache";
import { SkiaBlendMode, VertexMode } from "@/engine/render/skia-api";

import { getTipPaint } from "./tip-paint";

export const BYTES_PER_VERTEX = 32;

export interface StrokeVertices extends NativeResource {
  readonly vertexCount: number;
  /** Accumulates coverage, which is white unless the brush is wet. */
  draw(canvas: SkCanvas): void;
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
