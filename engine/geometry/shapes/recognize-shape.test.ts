import { computePointBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { resamplePolyline } from "@/engine/geometry/polyline";

import { recognizeShape } from "./recognize-shape";
import type { ShapeKind } from "./shape";

const WOBBLE_PHASES_RAD = [0, 1, 2, 3, 4, 5];

function traceCorners(...coordinates: number[]): Point[] {
  const corners = Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
  return resamplePolyline(corners, 4);
}

function traceEllipse(radiusX: number, radiusY: number, turnCount: number): Point[] {
  return Array.from({ length: 150 }, (_, index) => {
    const angleRad = (2 * Math.PI * turnCount * index) / 149;
    return { x: 300 + radiusX * Math.cos(angleRad), y: 200 + radiusY * Math.sin(angleRad) };
  });
}

function addWobble(points: Point[], phaseRad = 0): Point[] {
  return points.map(({ x, y }, index) => ({
    x: x + 2.5 * Math.sin(index / 6 + phaseRad),
    y: y + 2.5 * Math.cos(index / 8 + 2 * phaseRad),
  }));
}

test.each<[string, ShapeKind, Point[]]>([
  ["line", "line", traceCorners(0, 0, 200, 80)],
  ["clockwise bow", "arc", traceEllipse(120, 120, 0.3)],
  ["counterclockwise C", "arc", traceEllipse(100, 100, -0.7)],
  ["zigzag", "polyline", traceCorners(0, 0, 60, 150, 120, 0, 180, 150)],
  ["loop that overshoots", "circle", traceEllipse(100, 95, 1.15)],
  ["loop that stops short", "circle", traceEllipse(100, 100, -0.96)],
  ["oval", "ellipse", traceEllipse(150, 70, 1)],
  ["triangle", "triangle", traceCorners(100, 0, 200, 170, 0, 170, 100, 0)],
  [
    "box started on an edge",
    "rectangle",
    traceCorners(120, 0, 250, 5, 245, 130, 0, 125, 0, 0, 115, 0),
  ],
  ["box with equal sides", "square", traceCorners(0, 0, 0, 150, 155, 150, 155, 0, 5, 0)],
  ["trapezoid", "polygon", traceCorners(70, 0, 170, 0, 240, 120, 0, 120, 70, 0)],
  ["pentagon", "polygon", traceCorners(100, 0, 195, 69, 159, 181, 41, 181, 5, 69, 100, 0)],
])("a wobbly %s is recognized as %s", (_, expectedKind, points) => {
  const kinds = WOBBLE_PHASES_RAD.map(
    (phaseRad) => recognizeShape(addWobble(points, phaseRad))?.kind,
  );

  expect(new Set(kinds)).toEqual(new Set([expectedKind]));
});

test("an ellipse keeps the position and size of the stroke", () => {
  const shape = recognizeShape(traceEllipse(150, 70, 1));

  expect(Object.values(computePointBounds(shape?.points ?? [])).map(Math.round)).toEqual([
    150, 130, 450, 270,
  ]);
});

test("a nearly level rectangle becomes level", () => {
  const points = recognizeShape(traceCorners(0, 0, 250, 10, 245, 130, -5, 120, 0, 0))?.points ?? [];

  expect(new Set(points.map(({ y }) => y.toFixed(3))).size).toBe(2);
});

test("a dot is no shape", () => {
  expect(recognizeShape([{ x: 5, y: 5 }])).toBeNull();
});

test("a spiral is no shape", () => {
  const spiral = traceEllipse(1, 1, 3).map(({ x, y }, index) => ({
    x: (x - 300) * index,
    y: (y - 200) * index,
  }));

  expect(recognizeShape(spiral)).toBeNull();
});
