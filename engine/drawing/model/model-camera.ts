import { Euler, MathUtils, PerspectiveCamera, Vector3 } from "three";

import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
} from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";

import type { Light, Orbit } from "./model";

// The camera pictures the model inside the bounds of the canvas. The viewport then pans, zooms and
// rotates that picture exactly as it does a flat drawing.

const CAMERA_DISTANCE = 5;
/** Just contains the unit sphere. */
const FIELD_OF_VIEW_DEG = 24;

export function createOrbitCamera({ yawRad, pitchRad }: Orbit): PerspectiveCamera {
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEG,
    1,
    CAMERA_DISTANCE - 1.5,
    CAMERA_DISTANCE + 1.5,
  );
  camera.setRotationFromEuler(new Euler(-pitchRad, -yawRad, 0, "YXZ"));
  camera.translateZ(CAMERA_DISTANCE);
  camera.updateMatrixWorld();
  return camera;
}

/** Maps the camera's normalized device coordinates to canvas coordinates. */
export function getPictureMatrix({ width, height }: Size): Matrix {
  const halfSidePx = Math.min(width, height) / 2;
  return composeMatrices(
    createScaling(halfSidePx, -halfSidePx),
    createTranslation(width / 2, height / 2),
  );
}

/** Returns the length in the model that one canvas pixel covers at `distance` from the camera. */
export function computePixelLength({ width, height }: Size, distance: number): number {
  return (
    (2 * distance * Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEG / 2))) / Math.min(width, height)
  );
}

/** Returns the unit vector from the model toward `light`. */
export function getLightDirection(
  { directionDeg, heightDeg }: Light,
  camera: PerspectiveCamera,
): Vector3 {
  const [directionRad, heightRad] = [directionDeg, heightDeg].map(MathUtils.degToRad);
  const planarLength = Math.cos(heightRad);
  return new Vector3(
    planarLength * Math.sin(directionRad),
    planarLength * Math.cos(directionRad),
    Math.sin(heightRad),
  ).applyQuaternion(camera.quaternion);
}
