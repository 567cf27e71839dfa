import { Vector2 } from "three";

import type { Mesh } from "@/engine/drawing/model/mesh";
import { getNextCorner } from "@/engine/drawing/model/mesh-topology";
import { TEXTURE_SIDE_PX } from "@/engine/drawing/model/model";

/** Paint must reach past the edge of a chart, or texture filtering would show a line at the seam. */
const OUTLINE_MARGIN_PX = 2.5;

export function getTexturePoint(uvs: Float32Array, vertex: number): Vector2 {
  return new Vector2().fromArray(uvs, vertex * 2).multiplyScalar(TEXTURE_SIDE_PX);
}

/** Returns the contours, in canvas pixels, that the boundary edges `corners` of one chart form. */
export function traceChartOutline({ indexes, uvs }: Mesh, corners: readonly number[]): number[][] {
  const getPoint = (vertex: number): Vector2 => getTexturePoint(uvs, vertex);
  const getEndVertices = (corner: number): number[] => [
    indexes[corner],
    indexes[getNextCorner(corner)],
  ];
  const remainingCorners = new Set(corners);
  const cornersByVertex = new Map<number, number[]>();
  for (const corner of corners) {
    for (const vertex of getEndVertices(corner))
      cornersByVertex.set(vertex, [...(cornersByVertex.get(vertex) ?? []), corner]);
  }

  function traceContour(firstCorner: number): number[] {
    const contour: number[] = [];
    let vertex = indexes[firstCorner];
    let corner: number | undefined = firstCorner;
    while (corner !== undefined) {
      remainingCorners.delete(corner);
      const start = getPoint(vertex);
      const [first, second] = getEndVertices(corner);
      vertex = first === vertex ? second : first;
      const end = getPoint(vertex);
      const inward = getPoint(indexes[getNextCorner(getNextCorner(corner))]).sub(start);
      const margin = new Vector2(end.y - start.y, start.x - end.x).setLength(OUTLINE_MARGIN_PX);
      if (margin.dot(inward) > 0) margin.negate();
      contour.push(...start.add(margin), ...end.add(margin));
      corner = cornersByVertex.get(vertex)?.find((candidate) => remainingCorners.has(candidate));
    }
    return contour;
  }

  return Array.from(remainingCorners.values(), traceContour);
}
