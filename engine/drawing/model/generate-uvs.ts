import packBoxes from "potpack";
import { Box2, Triangle, Vector2, Vector3 } from "three";

import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

import {
  findDistinctTriangles,
  NO_NEIGHBOR,
  findNeighbors,
  findRegions,
  weldCorners,
} from "./mesh-topology";

/** The gap around each chart, as a fraction of the side of a square with the area of all charts. */
const PADDING_FRACTION = 0.004;

/** Returns 0 to 5 for the nearest of +x, +y, +z, −x, −y and −z. */
function getDominantDirection(normal: Vector3): number {
  const components = [...normal.toArray(), ...normal.clone().negate().toArray()];
  return components.indexOf(Math.max(...components));
}

/**
 * Returns two UV values for each corner of the unindexed `positions`. Connected triangles that face
 * the same way form a chart, which is projected flat, and the charts are packed without overlap.
 */
export function* generateUvs(positions: Float32Array): Job<Float32Array> {
  const cornerCount = positions.length / 3;
  const getPosition = (corner: number): Vector3 => new Vector3().fromArray(positions, corner * 3);
  const { indexes } = yield* weldCorners(cornerCount, (corner) => getPosition(corner).toArray());
  const vertexPositions: Vector3[] = [];
  yield* iterateRange(
    cornerCount,
    (corner) => (vertexPositions[indexes[corner]] ??= getPosition(corner)),
  );
  const { distinctIndexes, distinctTriangles } = yield* findDistinctTriangles(indexes);
  const directions = new Uint8Array(distinctIndexes.length / 3);
  yield* iterateRange(directions.length, (triangle) => {
    const [a, b, c] = [0, 1, 2].map(
      (offset) => vertexPositions[distinctIndexes[triangle * 3 + offset]],
    );
    directions[triangle] = getDominantDirection(Triangle.getNormal(a, b, c, new Vector3()));
  });
  const neighbors = (yield* findNeighbors(distinctIndexes)).map((neighbor, corner) =>
    directions[neighbor] === directions[Math.floor(corner / 3)] ? neighbor : NO_NEIGHBOR,
  );
  const regions = yield* findRegions(neighbors);
  const getTriangle = (corner: number): number => distinctTriangles[Math.floor(corner / 3)];

  function projectCorner(corner: number): Vector2 {
    const axis = directions[getTriangle(corner)] % 3;
    return new Vector2(
      positions[corner * 3 + (axis === 0 ? 2 : 0)],
      -positions[corner * 3 + (axis === 1 ? 2 : 1)],
    );
  }

  const chartIndexes = new Uint32Array(directions.length);
  regions.forEach((region, chartIndex) =>
    region.forEach((triangle) => (chartIndexes[triangle] = chartIndex)),
  );
  const getChartIndex = (corner: number): number => chartIndexes[getTriangle(corner)];
  const chartBounds = regions.map(() => new Box2());
  yield* iterateRange(cornerCount, (corner) =>
    chartBounds[getChartIndex(corner)].expandByPoint(projectCorner(corner)),
  );

  const sizes = chartBounds.map((bounds) => bounds.getSize(new Vector2()));
  const padding =
    PADDING_FRACTION * Math.sqrt(sizes.reduce((area, size) => area + size.x * size.y, 0)) || 1;
  const boxes = sizes.map((size) => ({
    w: size.x + 2 * padding,
    h: size.y + 2 * padding,
    x: 0,
    y: 0,
  }));
  const packedSize = packBoxes([...boxes]);
  const uvs = new Float32Array(cornerCount * 2);
  yield* iterateRange(cornerCount, (corner) => {
    const chartIndex = getChartIndex(corner);
    projectCorner(corner)
      .sub(chartBounds[chartIndex].min)
      .add(boxes[chartIndex])
      .addScalar(padding)
      .divideScalar(Math.max(packedSize.w, packedSize.h))
      .toArray(uvs, corner * 2);
  });
  return uvs;
}
