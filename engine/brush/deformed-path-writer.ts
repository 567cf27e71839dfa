import { computeDistance, computeMidpoint, type Point } from "@/engine/geometry/point";

import type { PathWriter } from "./path-writer";

const TOLERANCE_PX = 0.02;
const MAX_SUBDIVISION_DEPTH = 7;

type Cubic = readonly [Point, Point, Point, Point];

/** Splits `cubic` at its middle (de Casteljau's algorithm). */
function splitCubic([start, control1, control2, end]: Cubic): [Cubic, Cubic] {
  const startHandle = computeMidpoint(start, control1);
  const bridge = computeMidpoint(control1, control2);
  const endHandle = computeMidpoint(control2, end);
  const beforeMiddle = computeMidpoint(startHandle, bridge);
  const afterMiddle = computeMidpoint(bridge, endHandle);
  const middle = computeMidpoint(beforeMiddle, afterMiddle);
  return [
    [start, startHandle, beforeMiddle, middle],
    [middle, afterMiddle, endHandle, end],
  ];
}

/** Returns a writer that passes curves through `deformPoint`, subdivided to stay smooth. */
export function createDeformedPathWriter(
  target: PathWriter,
  deformPoint: (point: Point) => Point,
): PathWriter {
  let current: Point = { x: 0, y: 0 };

  function deformCubic([start, control1, control2, end]: Cubic): Cubic {
    return [deformPoint(start), deformPoint(control1), deformPoint(control2), deformPoint(end)];
  }

  /** Subdivides until deforming and splitting commute, which means that the map is nearly affine. */
  function writeCubic(source: Cubic, deformed: Cubic, depth: number): void {
    const estimatedHalves = splitCubic(deformed);
    splitCubic(source).forEach((sourceHalf, halfIndex) => {
      const half = deformCubic(sourceHalf);
      const isAccurate = half.every(
        (point, index) => computeDistance(point, estimatedHalves[halfIndex][index]) < TOLERANCE_PX,
      );
      if (isAccurate || depth === MAX_SUBDIVISION_DEPTH) {
        target.cubicTo(half[1].x, half[1].y, half[2].x, half[2].y, half[3].x, half[3].y);
      } else {
        writeCubic(sourceHalf, half, depth + 1);
      }
    });
  }

  function cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void {
    const source: Cubic = [current, { x: x1, y: y1 }, { x: x2, y: y2 }, { x, y }];
    writeCubic(source, deformCubic(source), 1);
    current = source[3];
  }

  return {
    moveTo(x, y) {
      current = { x, y };
      const start = deformPoint(current);
      target.moveTo(start.x, start.y);
    },
    lineTo(x, y) {
      const thirdX = (x - current.x) / 3;
      const thirdY = (y - current.y) / 3;
      cubicTo(current.x + thirdX, current.y + thirdY, x - thirdX, y - thirdY, x, y);
    },
    cubicTo,
  };
}
