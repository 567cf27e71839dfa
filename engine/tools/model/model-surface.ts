import {
  DoubleSide,
  FrontSide,
  type Intersection,
  Line3,
  type Ray,
  Sphere,
  Triangle,
  Vector2,
  Vector3,
} from "three";

import type { Mesh } from "@/engine/drawing/model/mesh";
import {
  findDistinctTriangles,
  findNeighbors,
  findRegions,
  getNextCorner,
  NO_NEIGHBOR,
} from "@/engine/drawing/model/mesh-topology";
import { iterateRange } from "@/engine/jobs/iterate-range";
import type { Job } from "@/engine/jobs/job";
import { memoizeByIdentity } from "@/engine/memoize";

import { getTexturePoint, traceChartOutline } from "./chart-outline";
import {
  buildTriangleTree,
  findFirstIntersection,
  type TriangleTree,
  visitTrianglesNear,
} from "./triangle-tree";

/** Two contacts on one chart are the same if they are within this many brush radii in the texture. */
const SAME_CONTACT_RADII = 3;
const COINCIDENT_DISTANCE = 1e-4;

/** Where a brush is centered in one chart, a connected region of the texture. */
export interface SurfaceContact {
  readonly chartIndex: number;
  /** In canvas pixels. It lies outside the chart if only the rim of the brush reaches over a seam. */
  readonly texturePoint: Vector2;
  /** Canvas pixels per unit of length on the model. */
  readonly density: number;
}

export interface SurfaceHit extends SurfaceContact {
  readonly position: Vector3;
  /** From the origin of the ray. */
  readonly distance: number;
}

export interface ModelSurface {
  castRay(ray: Ray): SurfaceHit | null;
  /** Returns `hit`, and a contact for each other side of a seam within `radius` of it. */
  listContacts(hit: SurfaceHit, radius: number): SurfaceContact[];
  /** Returns the same object for the same chart, so that a file stores it once. */
  getChartOutline(chartIndex: number): number[][];
}

/** A model may have two opposite faces in one place. The view shows the front one. */
function findVisibleIntersection(tree: TriangleTree, ray: Ray): Intersection | null {
  const nearest = findFirstIntersection(tree, ray, DoubleSide);
  if (!nearest?.face || nearest.face.normal.dot(ray.direction) < 0) return nearest;
  return (
    findFirstIntersection(tree, ray, FrontSide, nearest.distance + COINCIDENT_DISTANCE) ?? nearest
  );
}

export function* createModelSurface(mesh: Mesh): Job<ModelSurface> {
  const { positions, uvs } = mesh;
  const { distinctIndexes: indexes } = yield* findDistinctTriangles(mesh.indexes);
  const neighbors = yield* findNeighbors(indexes);
  const charts = yield* findRegions(neighbors);
  const chartIndexes = new Uint32Array(indexes.length / 3);
  for (const [chartIndex, triangles] of charts.entries()) {
    yield* iterateRange(triangles.length, (index) => (chartIndexes[triangles[index]] = chartIndex));
  }
  const seamCorners: number[] = [];
  const seamCornersByChart = charts.map((): number[] => []);
  yield* iterateRange(indexes.length, (corner) => {
    if (neighbors[corner] !== NO_NEIGHBOR) return;
    seamCorners.push(corner);
    seamCornersByChart[chartIndexes[Math.floor(corner / 3)]].push(corner);
  });

  const listVertices = (corner: number): number[] => [
    indexes[corner],
    indexes[getNextCorner(corner)],
    indexes[getNextCorner(getNextCorner(corner))],
  ];
  const seamIndexes = new Uint32Array(seamCorners.length * 3);
  yield* iterateRange(seamCorners.length, (index) =>
    seamIndexes.set(listVertices(seamCorners[index]), index * 3),
  );
  const seamTree = yield* buildTriangleTree(positions, seamIndexes);
  const meshTree = yield* buildTriangleTree(positions, indexes);
  const getOutline = memoizeByIdentity((corners: number[]) =>
    traceChartOutline({ ...mesh, indexes }, corners),
  );

  /** Returns the triangle that starts at `corner`, on the model and in the texture. */
  function readTriangle(corner: number): {
    triangle: Triangle;
    texturePoints: Vector2[];
    density: number;
    chartIndex: number;
  } {
    const vertices = listVertices(corner);
    const [a, b, c] = vertices.map((vertex) => new Vector3().fromArray(positions, vertex * 3));
    const texturePoints = vertices.map((vertex) => getTexturePoint(uvs, vertex));
    const triangle = new Triangle(a, b, c);
    const [first, second, third] = texturePoints;
    const textureArea = Math.abs(second.clone().sub(first).cross(third.clone().sub(first))) / 2;
    return {
      triangle,
      texturePoints,
      density: Math.sqrt(textureArea / triangle.getArea()),
      chartIndex: chartIndexes[Math.floor(corner / 3)],
    };
  }

  /** Unfolds `position` over the seam edge of `corner`, into the plane of that edge's chart. */
  function unfoldOverSeam(corner: number, position: Vector3): SurfaceContact {
    const {
      triangle,
      texturePoints: [start, end, opposite],
      density,
      chartIndex,
    } = readTriangle(corner);
    const edge = new Line3(triangle.a, triangle.b);
    const getFoot = (point: Vector3): Vector2 =>
      start.clone().lerp(end, edge.closestPointToPointParameter(point, false));
    const getDistance = (point: Vector3): number =>
      edge.closestPointToPoint(point, false, new Vector3()).distanceTo(point);
    const inward = opposite.sub(getFoot(triangle.c));
    return {
      chartIndex,
      density,
      texturePoint: getFoot(position).addScaledVector(
        inward,
        -getDistance(position) / getDistance(triangle.c),
      ),
    };
  }

  function listSeamEdgesNear(sphere: Sphere): { corner: number; distance: number }[] {
    const edges: { corner: number; distance: number }[] = [];
    const edge = new Line3();
    const closestPoint = new Vector3();
    visitTrianglesNear(seamTree, sphere, ({ a, b }, seamIndex) => {
      const distance = edge
        .set(a, b)
        .closestPointToPoint(sphere.center, true, closestPoint)
        .distanceTo(sphere.center);
      if (distance <= sphere.radius) edges.push({ corner: seamCorners[seamIndex], distance });
    });
    return edges.sort((first, second) => first.distance - second.distance);
  }

  return {
    castRay(ray) {
      const intersection = findVisibleIntersection(meshTree, ray);
      if (typeof intersection?.faceIndex !== "number") return null;
      const { point: position, distance } = intersection;
      const { triangle, texturePoints, density, chartIndex } = readTriangle(
        intersection.faceIndex * 3,
      );
      const weights = triangle.getBarycoord(position, new Vector3());
      if (!weights || !(density > 0)) return null;
      const texturePoint = texturePoints.reduce(
        (sum, point, index) => sum.addScaledVector(point, weights.getComponent(index)),
        new Vector2(),
      );
      return { chartIndex, texturePoint, density, position, distance };
    },

    listContacts(hit, radius) {
      const contacts: SurfaceContact[] = [hit];
      const hasContactNear = (chartIndex: number, point: Vector2): boolean =>
        contacts.some(
          (contact) =>
            contact.chartIndex === chartIndex &&
            contact.texturePoint.distanceTo(point) <= SAME_CONTACT_RADII * radius * contact.density,
        );
      for (const { corner } of listSeamEdgesNear(new Sphere(hit.position, radius))) {
        const chartIndex = chartIndexes[Math.floor(corner / 3)];
        // The start of the edge rules out most edges of a dense mesh before they are unfolded.
        if (hasContactNear(chartIndex, getTexturePoint(uvs, indexes[corner]))) continue;
        const contact = unfoldOverSeam(corner, hit.position);
        const isValid =
          contact.density > 0 && Number.isFinite(contact.density + contact.texturePoint.x);
        if (isValid && !hasContactNear(chartIndex, contact.texturePoint)) contacts.push(contact);
      }
      return contacts;
    },

    getChartOutline: (chartIndex) => getOutline(seamCornersByChart[chartIndex]),
  };
}
