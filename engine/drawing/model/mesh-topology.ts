import { iterateRange, ITERATIONS_PER_YIELD } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

// A corner is one entry of a mesh's index list. It also stands for the edge to the next corner.

export const NO_NEIGHBOR = -1;

const WELD_PRECISION = 1e5;

export function getNextCorner(corner: number): number {
  return corner % 3 === 2 ? corner - 2 : corner + 1;
}

/** Returns a vertex index for each corner. Corners with equal `getValues` share one. */
export function* weldCorners(
  cornerCount: number,
  getValues: (corner: number) => number[],
): Job<{ indexes: Uint32Array; vertexCount: number }> {
  const indexes = new Uint32Array(cornerCount);
  const indexesByKey = new Map<string, number>();
  yield* iterateRange(cornerCount, (corner) => {
    const key = getValues(corner)
      .map((value) => Math.round(value * WELD_PRECISION))
      .join();
    indexes[corner] = indexesByKey.get(key) ?? indexesByKey.size;
    indexesByKey.set(key, indexes[corner]);
  });
  return { indexes, vertexCount: indexesByKey.size };
}

/**
 * Some programs store each triangle twice, once for each side. Returns the vertex indexes of the
 * distinct triangles, and the index among them of each triangle of `indexes`.
 */
export function* findDistinctTriangles(
  indexes: Uint32Array,
): Job<{ distinctIndexes: Uint32Array; distinctTriangles: Uint32Array }> {
  const distinctIndexes = new Uint32Array(indexes.length);
  const distinctTriangles = new Uint32Array(indexes.length / 3);
  const trianglesByKey = new Map<string, number>();
  yield* iterateRange(distinctTriangles.length, (triangle) => {
    const first = indexes[triangle * 3];
    const second = indexes[triangle * 3 + 1];
    const third = indexes[triangle * 3 + 2];
    const key = `${Math.min(first, second, third)} ${Math.max(first, second, third)} ${first + second + third}`;
    const knownTriangle = trianglesByKey.get(key);
    distinctTriangles[triangle] = knownTriangle ?? trianglesByKey.size;
    if (knownTriangle !== undefined) return;
    distinctIndexes.set([first, second, third], trianglesByKey.size * 3);
    trianglesByKey.set(key, trianglesByKey.size);
  });
  return { distinctIndexes: distinctIndexes.slice(0, trianglesByKey.size * 3), distinctTriangles };
}

/** Returns, for the edge of each corner, the triangle on its other side or `NO_NEIGHBOR`. */
export function* findNeighbors(indexes: Uint32Array): Job<Int32Array> {
  const neighbors = new Int32Array(indexes.length).fill(NO_NEIGHBOR);
  const unpairedCorners = new Map<number, number>();
  yield* iterateRange(indexes.length, (corner) => {
    const start = indexes[corner];
    const end = indexes[getNextCorner(corner)];
    const edgeKey = Math.min(start, end) * indexes.length + Math.max(start, end);
    const otherCorner = unpairedCorners.get(edgeKey);
    if (otherCorner === undefined) return void unpairedCorners.set(edgeKey, corner);
    unpairedCorners.delete(edgeKey);
    neighbors[corner] = Math.floor(otherCorner / 3);
    neighbors[otherCorner] = Math.floor(corner / 3);
  });
  return neighbors;
}

/** Returns the triangles of each connected region. */
export function* findRegions(neighbors: Int32Array): Job<number[][]> {
  const isVisited = new Uint8Array(neighbors.length / 3);
  const regions: number[][] = [];
  for (let seed = 0; seed < isVisited.length; seed++) {
    if (isVisited[seed]) continue;
    const region = [seed];
    isVisited[seed] = 1;
    for (let index = 0; index < region.length; index++) {
      for (let corner = region[index] * 3; corner < region[index] * 3 + 3; corner++) {
        const neighbor = neighbors[corner];
        if (neighbor === NO_NEIGHBOR || isVisited[neighbor]) continue;
        isVisited[neighbor] = 1;
        region.push(neighbor);
      }
      if (index % ITERATIONS_PER_YIELD === 0) yield;
    }
    regions.push(region);
  }
  return regions;
}
