import {
  type BufferGeometry,
  LatheGeometry,
  Matrix3,
  SphereGeometry,
  SplineCurve,
  TorusGeometry,
  Vector2,
  type BufferAttribute,
} from "three";
import { mergeGeometries } from "three/examples/jsm/utils/BufferGeometryUtils.js";

import type { Drawing } from "@/engine/drawing/drawing";
import type { Job } from "@/engine/jobs/job";

import type { BuiltInModelName } from "./model";
import { createModelDrawing } from "./model-drawing";

const RADIAL_SEGMENT_COUNT = 64;
const PROFILE_SEGMENT_COUNT = 56;

/** Alternating radius and height values, in the order that puts the surface on their right. */
function createLathe(profile: readonly number[]): BufferGeometry {
  const points = Array.from({ length: profile.length / 2 }, (_, index) =>
    new Vector2().fromArray([...profile], index * 2),
  );
  // The seam starts at the back.
  return new LatheGeometry(
    new SplineCurve(points).getSpacedPoints(PROFILE_SEGMENT_COUNT),
    RADIAL_SEGMENT_COUNT,
    Math.PI,
  );
}

/** Moves the UVs of `geometry` into the horizontal band from `minV` to `maxV`. */
function placeInBand(geometry: BufferGeometry, minV: number, maxV: number): BufferGeometry {
  (geometry.attributes.uv as BufferAttribute).applyMatrix3(
    new Matrix3().set(1, 0, 0, 0, maxV - minV, minV, 0, 0, 1),
  );
  return geometry;
}

const GEOMETRY_FACTORIES: Record<BuiltInModelName, () => BufferGeometry[]> = {
  Sphere: () => [
    placeInBand(
      new SphereGeometry(1, RADIAL_SEGMENT_COUNT, PROFILE_SEGMENT_COUNT, -Math.PI / 2),
      0.25,
      0.75,
    ),
  ],
  Vase: () => [
    placeInBand(
      createLathe([
        0.3, 0, 0.29, 0.1, 0.4, 0.36, 0.6, 0.75, 0.63, 1.08, 0.46, 1.4, 0.23, 1.62, 0.21, 1.82,
        0.31, 2,
      ]),
      0.14,
      0.8,
    ),
    placeInBand(
      createLathe([0.31, 2, 0.29, 2.02, 0.26, 1.98, 0.18, 1.82, 0.19, 1.62, 0, 1.45]),
      0.82,
      0.99,
    ),
    placeInBand(createLathe([0, 0.02, 0.3, 0]), 0.02, 0.12),
  ],
  Mug: () => [
    placeInBand(
      createLathe([0, 0, 0.4, 0, 0.5, 0.02, 0.55, 0.12, 0.57, 0.4, 0.58, 0.8, 0.58, 1.25]),
      0.51,
      0.99,
    ),
    placeInBand(
      createLathe([
        0.58, 1.25, 0.555, 1.275, 0.53, 1.25, 0.53, 1.1, 0.52, 0.5, 0.48, 0.15, 0.36, 0.08, 0, 0.08,
      ]),
      0.13,
      0.5,
    ),
    placeInBand(
      new TorusGeometry(0.36, 0.07, 20, 40, Math.PI).rotateZ(-Math.PI / 2).translate(0.55, 0.68, 0),
      0.01,
      0.12,
    ),
  ],
};

export function createBuiltInModelDrawing(name: BuiltInModelName): Job<Drawing> {
  const geometry = mergeGeometries(GEOMETRY_FACTORIES[name]()).toNonIndexed();
  geometry.normalizeNormals();
  return createModelDrawing([{ geometry, texture: null }]);
}
