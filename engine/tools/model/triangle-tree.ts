import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  type Intersection,
  type Ray,
  type Side,
  type Sphere,
  type Triangle,
  Vector3,
} from "three";
import { MeshBVH } from "three-mesh-bvh";

import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";

/** Building a `MeshBVH` cannot be sliced. One of this size takes about 10 ms without a JIT. */
const MAX_LEAF_TRIANGLE_COUNT = 1024;
const SPLIT_SAMPLE_COUNT = 64;

interface TriangleLeaf {
  readonly box: Box3;
  readonly bvh: MeshBVH;
  /** The index in the whole mesh of each triangle of `bvh`. */
  readonly triangles: readonly number[];
}

interface TriangleBranch {
  readonly box: Box3;
  readonly axis: number;
  readonly lower: TriangleTree;
  readonly upper: TriangleTree;
}

/** A bounding volume hierarchy that is built in slices. Its leaves are small `MeshBVH`s. */
export type TriangleTree = TriangleLeaf | TriangleBranch;

function createLeaf(
  positions: Float32Array,
  indexes: Uint32Array,
  triangles: readonly number[],
): TriangleLeaf {
  const leafIndexes = new Uint32Array(triangles.length * 3).map(
    (_, corner) => indexes[triangles[Math.floor(corner / 3)] * 3 + (corner % 3)],
  );
  const geometry = new BufferGeometry()
    .setAttribute("position", new BufferAttribute(positions, 3))
    .setIndex(new BufferAttribute(leafIndexes, 1));
  // An indirect hierarchy leaves the order of the triangles unchanged.
  const bvh = new MeshBVH(geometry, { indirect: true });
  return { box: bvh.getBoundingBox(new Box3()), bvh, triangles };
}

/** Returns the longest axis of `points`, and their median along it. */
function chooseSplit(points: Vector3[]): { axis: number; position: number } {
  const extents = new Box3().setFromPoints(points).getSize(new Vector3()).toArray();
  const axis = extents.indexOf(Math.max(...extents));
  const values = points.map((point) => point.getComponent(axis));
  return { axis, position: values.sort((first, second) => first - second)[values.length >> 1] };
}

export function* buildTriangleTree(
  positions: Float32Array,
  indexes: Uint32Array,
): Job<TriangleTree> {
  /** A triangle is assigned to a side by its first vertex. */
  const getPositionOffset = (triangle: number): number => indexes[triangle * 3] * 3;

  function* buildNode(triangles: readonly number[]): Job<TriangleTree> {
    yield;
    if (triangles.length <= MAX_LEAF_TRIANGLE_COUNT)
      return createLeaf(positions, indexes, triangles);
    const { axis, position } = chooseSplit(
      Array.from({ length: SPLIT_SAMPLE_COUNT }, (_, index) => {
        const triangle = triangles[Math.floor((index * triangles.length) / SPLIT_SAMPLE_COUNT)];
        return new Vector3().fromArray(positions, getPositionOffset(triangle));
      }),
    );
    const lowerTriangles: number[] = [];
    const upperTriangles: number[] = [];
    yield* iterateRange(triangles.length, (index) => {
      const offset = positions[getPositionOffset(triangles[index]) + axis] - position;
      (offset < 0 ? lowerTriangles : upperTriangles).push(triangles[index]);
    });
    // The median is also the minimum if most triangles share a vertex.
    const halfCount = lowerTriangles.length === 0 ? triangles.length >> 1 : 0;
    const lower = yield* buildNode(lowerTriangles.concat(upperTriangles.splice(0, halfCount)));
    const upper = yield* buildNode(upperTriangles);
    return { box: lower.box.clone().union(upper.box), axis, lower, upper };
  }

  const allTriangles: number[] = [];
  yield* iterateRange(indexes.length / 3, (triangle) => allTriangles.push(triangle));
  return yield* buildNode(allTriangles);
}

export function findFirstIntersection(
  tree: TriangleTree,
  ray: Ray,
  side: Side,
  maxDistance: number = Infinity,
): Intersection | null {
  if (!ray.intersectsBox(tree.box) || tree.box.distanceToPoint(ray.origin) > maxDistance)
    return null;
  if ("bvh" in tree) {
    const hit = tree.bvh.raycastFirst(ray, side, 0, maxDistance);
    return typeof hit?.faceIndex === "number"
      ? { ...hit, faceIndex: tree.triangles[hit.faceIndex] }
      : null;
  }
  const isLowerNear = ray.direction.getComponent(tree.axis) >= 0;
  const nearTree = isLowerNear ? tree.lower : tree.upper;
  const farTree = isLowerNear ? tree.upper : tree.lower;
  const nearHit = findFirstIntersection(nearTree, ray, side, maxDistance);
  return findFirstIntersection(farTree, ray, side, nearHit?.distance ?? maxDistance) ?? nearHit;
}

/** Visits at least the triangles that touch `sphere`. `visitTriangle` must not keep `triangle`. */
export function visitTrianglesNear(
  tree: TriangleTree,
  sphere: Sphere,
  visitTriangle: (triangle: Triangle, triangleIndex: number) => void,
): void {
  if (!tree.box.intersectsSphere(sphere)) return;
  if ("bvh" in tree) {
    tree.bvh.shapecast({
      intersectsBounds: (box) => box.intersectsSphere(sphere),
      intersectsTriangle: (triangle, index) => visitTriangle(triangle, tree.triangles[index]),
    });
  } else {
    visitTrianglesNear(tree.lower, sphere, visitTriangle);
    visitTrianglesNear(tree.upper, sphere, visitTriangle);
  }
}
