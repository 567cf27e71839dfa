import type { Point } from "@/engine/geometry/point";

/** Indexed triangles, in the form that Skia's `MakeVertices` takes. */
export interface TriangleMesh {
  readonly positions: Point[];
  readonly texturePoints: Point[];
  /** Unpremultiplied RGBA from 0 to 1. */
  readonly colors: Float32Array[];
  readonly indices: number[];
}

export function createTriangleMesh(): TriangleMesh {
  return { positions: [], texturePoints: [], colors: [], indices: [] };
}

/** Appends two triangles for each cell of a row-major grid of vertices. */
export function appendGridIndices(
  indices: number[],
  firstVertexIndex: number,
  rowCount: number,
  columnCount: number,
): void {
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      const top = firstVertexIndex + row * columnCount + column;
      const bottom = top + columnCount;
      indices.push(top, top + 1, bottom, top + 1, bottom + 1, bottom);
    }
  }
}

const COVERAGE_COLORS = Array.from({ length: 256 }, (_, level) =>
  Float32Array.of(1, 1, 1, level / 255),
);

/** Returns white with an alpha of `coverage`. Skia keeps 8 bits of it, so the colors are shared. */
export function getCoverageColor(coverage: number): Float32Array {
  return COVERAGE_COLORS[Math.round(coverage * 255)];
}
