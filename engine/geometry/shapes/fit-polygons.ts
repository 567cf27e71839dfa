import simplify from "simplify-js";

import {
  computeDirectionRad,
  computeDistance,
  computeMidpoint,
  offsetPoint,
  type Point,
} from "@/engine/geometry/point";
import { computeDistanceToPolyline } from "@/engine/geometry/polyline";

import { EQUAL_SIDES_RATIO, type Shape, snapToAxis } from "./shape";

/** The cosine of the corner angle that is furthest from 90° in a rectangle, about 73°. */
const MAX_RIGHT_ANGLE_COSINE = 0.3;

function getAdjacentCorners(corners: readonly Point[], index: number): [Point, Point] {
  return [
    corners[(index + corners.length - 1) % corners.length],
    corners[(index + 1) % corners.length],
  ];
}

/** Removes the corners that lie on an edge, such as the ends of a stroke that started there. */
function removeFlatCorners(corners: readonly Point[], tolerance: number): readonly Point[] {
  const deviations = corners.map((corner, index) =>
    computeDistanceToPolyline(getAdjacentCorners(corners, index), corner),
  );
  const minDeviation = Math.min(...deviations);
  if (corners.length <= 3 || minDeviation > tolerance) return corners;
  const flattestIndex = deviations.indexOf(minDeviation);
  return removeFlatCorners(
    corners.filter((_, index) => index !== flattestIndex),
    tolerance,
  );
}

function hasRightAngles(corners: readonly Point[]): boolean {
  return corners.every((corner, index) => {
    const [previous, next] = getAdjacentCorners(corners, index);
    const angleRad = computeDirectionRad(corner, next) - computeDirectionRad(corner, previous);
    return Math.abs(Math.cos(angleRad)) < MAX_RIGHT_ANGLE_COSINE;
  });
}

function fitRectangle(corners: readonly Point[]): Shape {
  const [top, right, bottom, left] = corners.map((corner, index) =>
    computeMidpoint(corner, corners[(index + 1) % corners.length]),
  );
  const center = computeMidpoint(left, right);
  const sides = [computeDistance(left, right), computeDistance(top, bottom)];
  const isSquare = Math.max(...sides) < Math.min(...sides) * EQUAL_SIDES_RATIO;
  const [width, height] = isSquare ? sides.fill((sides[0] + sides[1]) / 2) : sides;
  const directionRad = snapToAxis(computeDirectionRad(left, right));
  const points = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) =>
    offsetPoint(
      offsetPoint(center, directionRad, (signX * width) / 2),
      directionRad + Math.PI / 2,
      (signY * height) / 2,
    ),
  );
  return { kind: isSquare ? "square" : "rectangle", points: [...points, points[0]] };
}

export function fitPolyline(points: readonly Point[], tolerance: number): Shape {
  const corners = simplify([...points], tolerance, true);
  return { kind: corners.length === 2 ? "line" : "polyline", points: corners };
}

export function fitPolygon(points: readonly Point[], tolerance: number): Shape {
  const corners = removeFlatCorners(fitPolyline(points, tolerance / 2).points, tolerance);
  if (corners.length === 4 && hasRightAngles(corners)) return fitRectangle(corners);
  return { kind: corners.length === 3 ? "triangle" : "polygon", points: [...corners, corners[0]] };
}
