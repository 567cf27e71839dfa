import type { SkCanvas, SkVertices } from "@shopify/react-native-skia";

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
  readonly batches: readonly SkVertices[];
}

function wrapBatches(batches: readonly SkVertices[], vertexCount: number): StrokeVertices {
  return { batches, vertexCount, dispose: () => batches.forEach((batch) => batch.dispose()) };
}

export function createStrokeVertices(
  context: RenderContext,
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
  return wrapBatches(
    batches,
    meshes.reduce((count, mesh) => count + mesh.positions.length, 0),
  );
}

/** Takes ownership of `parts`. */
export function joinStrokeVertices(parts: readonly StrokeVertices[]): StrokeVertices {
  return wrapBatches(
    parts.flatMap((part) => part.batches),
    parts.reduce((count, part) => count + part.vertexCount, 0),
  );
}

/** Accumulates coverage, which is white unless `brush` is wet. */
export function drawStrokeVertices(
  context: RenderContext,
  canvas: SkCanvas,
  brush: Brush,
  { batches }: StrokeVertices,
): void {
  const paint = getTipPaint(context, brush);
  batches.forEach((batch) => canvas.drawVertices(batch, SkiaBlendMode.Modulate, paint));
}
