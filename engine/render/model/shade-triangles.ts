import {
  Color as LinearColor,
  type PerspectiveCamera,
  SRGBColorSpace,
  Vector2,
  Vector3,
} from "three";

import { type Mesh } from "@/engine/drawing/model/mesh";
import { AMBIENT_INTENSITY, type Light } from "@/engine/drawing/model/model";
import { getLightDirection } from "@/engine/drawing/model/model-camera";
import { type Matrix, transformPoint } from "@/engine/geometry/matrix";
import type { Point, Size } from "@/engine/geometry/point";
import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

/** Vertex colors end at 1, so they hold the light divided by this, and a filter multiplies it back. */
export const LIGHT_HEADROOM = 1.5;
/** Triangles are sorted by depth, so deeper ones are split. The model spans about 1.3. */
const MAX_DEPTH_RANGE = 0.02;
/** Splitting stops before it makes more triangles than this. */
const MAX_SPLIT_TRIANGLE_COUNT = 200_000;

interface Corner {
  readonly position: Vector3;
  readonly normal: Vector3;
  readonly uv: Vector2;
}

/** Every three entries form a triangle. */
export interface ShadedVertices {
  readonly points: readonly Point[];
  readonly texturePoints: readonly Point[];
  readonly colors: readonly Float32Array[];
}

export interface ShadedTriangle extends ShadedVertices {
  /** The depth of each corner. */
  readonly depths: readonly number[];
  readonly sortDepth: number;
}

function createShading(
  lights: readonly Light[],
  camera: PerspectiveCamera,
): (normal: Vector3) => Float32Array {
  const sources = lights.map((light) => ({
    direction: getLightDirection(light, camera),
    color: new LinearColor()
      .setRGB(light.color[0], light.color[1], light.color[2], SRGBColorSpace)
      .multiplyScalar(light.intensity),
  }));
  return (normal) => {
    const total = new LinearColor().setScalar(AMBIENT_INTENSITY);
    for (const { direction, color } of sources)
      total.add(color.clone().multiplyScalar(Math.max(0, normal.dot(direction))));
    return Float32Array.of(
      ...total
        .convertLinearToSRGB()
        .toArray()
        .map((channel) => Math.min(1, channel / LIGHT_HEADROOM)),
      1,
    );
  };
}

function computeMidCorner(first: Corner, second: Corner): Corner {
  return {
    position: first.position.clone().lerp(second.position, 0.5),
    normal: first.normal.clone().lerp(second.normal, 0.5),
    uv: first.uv.clone().lerp(second.uv, 0.5),
  };
}

function readCorner({ positions, normals, uvs, indexes }: Mesh, cornerIndex: number): Corner {
  return {
    position: new Vector3().fromArray(positions, indexes[cornerIndex] * 3),
    normal: new Vector3().fromArray(normals, cornerIndex * 3),
    uv: new Vector2().fromArray(uvs, indexes[cornerIndex] * 2),
  };
}

/** Returns the lit triangles of `mesh` from back to front. */
export function* shadeTriangles(
  mesh: Mesh,
  lights: readonly Light[],
  camera: PerspectiveCamera,
  cameraToPixel: Matrix,
  textureSize: Size,
): Job<ShadedTriangle[]> {
  const shadeNormal = createShading(lights, camera);
  const triangleCount = mesh.indexes.length / 3;
  const triangles: ShadedTriangle[] = [];

  function addTriangle(corners: readonly Corner[], maxPieceCount: number): void {
    const [a, b, c] = corners.map(({ position }) => position.clone().project(camera));
    const depths = [a.z, b.z, c.z];
    const nearIndex = depths.indexOf(Math.min(...depths));
    const farIndex = depths.indexOf(Math.max(...depths));
    if (maxPieceCount >= 2 && depths[farIndex] - depths[nearIndex] > MAX_DEPTH_RANGE) {
      const midCorner = computeMidCorner(corners[nearIndex], corners[farIndex]);
      for (const replacedIndex of [nearIndex, farIndex]) {
        addTriangle(
          corners.map((corner, index) => (index === replacedIndex ? midCorner : corner)),
          maxPieceCount / 2,
        );
      }
      return;
    }
    const facingSign = Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
    // Along a silhouette, the front face must cover the back face that it joins.
    const depthBias = facingSign < 0 ? 3 * MAX_DEPTH_RANGE : 0;
    triangles.push({
      points: [a, b, c].map((point) => transformPoint(cameraToPixel, point)),
      texturePoints: corners.map(({ uv }) => ({
        x: uv.x * textureSize.width,
        y: uv.y * textureSize.height,
      })),
      colors: corners.map(({ normal }) => shadeNormal(normal.clone().setLength(facingSign))),
      depths,
      sortDepth: (a.z + b.z + c.z) / 3 + depthBias,
    });
  }

  yield* iterateRange(triangleCount, (triangle) => {
    addTriangle(
      [0, 1, 2].map((offset) => readCorner(mesh, triangle * 3 + offset)),
      MAX_SPLIT_TRIANGLE_COUNT / triangleCount,
    );
  });
  return triangles.sort((first, second) => second.sortDepth - first.sortDepth);
}
