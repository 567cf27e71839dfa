import { type ReactElement, useCallback } from "react";

import { CanvasOverlay } from "@/components/canvas-overlay";
import { useJobResult } from "@/components/use-job-result";
import { decodeMesh } from "@/engine/drawing/model/mesh";
import {
  findDistinctTriangles,
  findNeighbors,
  getNextCorner,
  NO_NEIGHBOR,
} from "@/engine/drawing/model/mesh-topology";
import { type StoredMesh, TEXTURE_SIDE_PX } from "@/engine/drawing/model/model";
import type { Point } from "@/engine/geometry/point";
import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

/** More edges would hide the texture and slow down a pinch, so none are shown. */
const MAX_EDGE_COUNT = 3000;

function* listSeamEdges(mesh: StoredMesh): Job<Point[][]> {
  const { uvs, indexes } = decodeMesh(mesh);
  const { distinctIndexes } = yield* findDistinctTriangles(indexes);
  const neighbors = yield* findNeighbors(distinctIndexes);
  const getPoint = (corner: number): Point => ({
    x: uvs[distinctIndexes[corner] * 2] * TEXTURE_SIDE_PX,
    y: uvs[distinctIndexes[corner] * 2 + 1] * TEXTURE_SIDE_PX,
  });
  const edges: Point[][] = [];
  yield* iterateRange(neighbors.length, (corner) => {
    if (neighbors[corner] === NO_NEIGHBOR)
      edges.push([corner, getNextCorner(corner)].map(getPoint));
  });
  return edges.length > MAX_EDGE_COUNT ? [] : edges;
}

/** Outlines the parts of the flat texture that the model uses. */
export function SeamOverlay({ mesh }: { readonly mesh: StoredMesh }): ReactElement {
  const edges = useJobResult(useCallback(() => listSeamEdges(mesh), [mesh]));
  const getGraphic = useCallback(() => ({ fineLines: edges ?? [] }), [edges]);
  return <CanvasOverlay space="canvas" getGraphic={getGraphic} />;
}
