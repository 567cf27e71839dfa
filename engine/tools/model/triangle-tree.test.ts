import { FrontSide, Mesh, Ray, Raycaster, Sphere, TorusKnotGeometry, Vector3 } from "three";

import { runJobSync } from "@/engine/jobs/job";

import { buildTriangleTree, findFirstIntersection, visitTrianglesNear } from "./triangle-tree";

const geometry = new TorusKnotGeometry(0.5, 0.2, 200, 20);
const positions = new Float32Array(geometry.attributes.position.array);
const indexes = new Uint32Array(geometry.index?.array ?? []);
const tree = runJobSync(buildTriangleTree(positions, indexes));

test("a ray hits the same triangle as a search of the whole mesh", () => {
  const raycasters = Array.from({ length: 40 }, (_, index) => {
    const origin = new Vector3().setFromSphericalCoords(3, index + 0.5, 2 * index + 0.3);
    return new Raycaster(origin, new Vector3(0.4, 0.1, 0.1).sub(origin).normalize());
  });

  const faceIndexes = raycasters.map(
    ({ ray }) => findFirstIntersection(tree, ray, FrontSide)?.faceIndex,
  );

  expect(faceIndexes).toEqual(
    raycasters.map((raycaster) => raycaster.intersectObject(new Mesh(geometry))[0]?.faceIndex),
  );
});

test("a triangle near a point is visited under its index in the whole mesh", () => {
  const sphere = new Sphere(new Vector3().fromArray(positions, indexes[7000 * 3] * 3), 0.001);
  const visitTriangle = jest.fn();

  visitTrianglesNear(tree, sphere, visitTriangle);

  expect(visitTriangle).toHaveBeenCalledWith(expect.anything(), 7000);
});

test("a mesh whose triangles all share their first vertex is divided", () => {
  const fanIndexes = Uint32Array.from({ length: 9000 }, (_, corner) => corner % 3);
  const fanTree = runJobSync(
    buildTriangleTree(Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0), fanIndexes),
  );

  const hit = findFirstIntersection(fanTree, new Ray(new Vector3(0.2, 0.2, 1)), FrontSide);

  expect(hit?.distance).toBe(1);
});
