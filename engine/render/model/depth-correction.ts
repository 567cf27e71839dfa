// No order of triangles is correct where surfaces intersect, and Skia has no depth buffer. So the depth
// test runs here, and the few pixels at which the order fails are drawn again.
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";

import type { ShadedTriangle, ShadedVertices } from "./shade-triangles";

/** Of two faces in one place, the later one stays. The model spans a depth of about 1.3. */
const DEPTH_TOLERANCE = 1e-5;
const ROWS_PER_YIELD = 16;

/** The arrays hold the pixels of `tile` in row-major order. */
interface DepthBuffer {
  readonly tile: Bounds;
  readonly depths: Float32Array;
  /** The index of the nearest triangle. */
  readonly triangleIndexes: Int32Array;
  /** 1 if a farther triangle is drawn after the nearest one. */
  readonly overdrawFlags: Uint8Array;
}

/** The function `slopeX` × x + `slopeY` × y + `offset`. */
interface Plane {
  readonly slopeX: number;
  readonly slopeY: number;
  readonly offset: number;
}

/** Returns the plane that has `values` at the corners of a triangle. */
function fitPlane([a, b, c]: readonly Point[], values: readonly number[]): Plane {
  const determinant = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  const riseToB = values[1] - values[0];
  const riseToC = values[2] - values[0];
  const slopeX = (riseToB * (c.y - a.y) - riseToC * (b.y - a.y)) / determinant;
  const slopeY = (riseToC * (b.x - a.x) - riseToB * (c.x - a.x)) / determinant;
  return { slopeX, slopeY, offset: values[0] - slopeX * a.x - slopeY * a.y };
}

function evaluatePlane({ slopeX, slopeY, offset }: Plane, x: number, y: number): number {
  return slopeX * x + slopeY * y + offset;
}

function getEdgeX(start: Point, end: Point, y: number): number {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

/** Applies the depth test to each pixel whose center is inside the triangle. */
function* rasterizeTriangle(
  { tile, depths, triangleIndexes, overdrawFlags }: DepthBuffer,
  triangle: ShadedTriangle,
  triangleIndex: number,
): Job {
  const plane = fitPlane(triangle.points, triangle.depths);
  const { slopeX } = plane;
  const [top, middle, bottom] = [...triangle.points].sort((first, second) => first.y - second.y);
  const { width } = getBoundsSize(tile);
  const endY = Math.min(tile.maxY, Math.round(bottom.y));
  for (let y = Math.max(tile.minY, Math.round(top.y)); y < endY; y++) {
    const centerY = y + 0.5;
    const longEdgeX = getEdgeX(top, bottom, centerY);
    const shortEdgeX = getEdgeX(middle, centerY <= middle.y ? top : bottom, centerY);
    const startX = Math.max(tile.minX, Math.round(Math.min(longEdgeX, shortEdgeX)));
    const endX = Math.min(tile.maxX, Math.round(Math.max(longEdgeX, shortEdgeX)));
    const rowOffset = (y - tile.minY) * width - tile.minX;
    const endOffset = rowOffset + endX;
    let depth = evaluatePlane(plane, startX + 0.5, centerY);
    for (let offset = rowOffset + startX; offset < endOffset; offset++, depth += slopeX) {
      if (depth > depths[offset] + DEPTH_TOLERANCE) {
        overdrawFlags[offset] = 1;
      } else {
        overdrawFlags[offset] = 0;
        depths[offset] = depth;
        triangleIndexes[offset] = triangleIndex;
      }
    }
    if (y % ROWS_PER_YIELD === 0) yield;
  }
}

function interpolateVertex(
  { points, texturePoints, colors }: ShadedTriangle,
  x: number,
  y: number,
): { texturePoint: Point; color: Float32Array } {
  const interpolateValues = (values: readonly number[]): number =>
    evaluatePlane(fitPlane(points, values), x, y);
  return {
    texturePoint: {
      x: interpolateValues(texturePoints.map((point) => point.x)),
      y: interpolateValues(texturePoints.map((point) => point.y)),
    },
    color: colors[0].map((_, channel) =>
      clamp(interpolateValues(colors.map((color) => color[channel])), 0, 1),
    ),
  };
}

/** Returns two triangles that draw `pixelCount` pixels of `triangle`, rightward from `start`. */
function createSpan(triangle: ShadedTriangle, start: Point, pixelCount: number): ShadedVertices {
  const [left, right] = [start.x, start.x + pixelCount].map((x) => ({
    ...interpolateVertex(triangle, x, start.y + 0.5),
    x,
  }));
  const [topLeft, topRight, bottomLeft, bottomRight] = [start.y, start.y + 1].flatMap((y) => [
    { ...left, y },
    { ...right, y },
  ]);
  const vertices = [topLeft, topRight, bottomLeft, topRight, bottomRight, bottomLeft];
  return {
    points: vertices.map(({ x, y }) => ({ x, y })),
    texturePoints: vertices.map(({ texturePoint }) => texturePoint),
    colors: vertices.map(({ color }) => color),
  };
}

function* listOverdrawnSpans(
  { tile, triangleIndexes, overdrawFlags }: DepthBuffer,
  triangles: readonly ShadedTriangle[],
): Job<ShadedVertices[]> {
  const { width } = getBoundsSize(tile);
  const spans: ShadedVertices[] = [];
  for (let offset = overdrawFlags.indexOf(1); offset >= 0;) {
    const triangleIndex = triangleIndexes[offset];
    let endOffset = offset + 1;
    while (
      endOffset % width > 0 &&
      overdrawFlags[endOffset] &&
      triangleIndexes[endOffset] === triangleIndex
    )
      endOffset++;
    const start = { x: tile.minX + (offset % width), y: tile.minY + Math.floor(offset / width) };
    spans.push(createSpan(triangles[triangleIndex], start, endOffset - offset));
    offset = overdrawFlags.indexOf(1, endOffset);
    yield;
  }
  return spans;
}

/** Returns what to draw after `triangles`, so that each pixel of `tile` shows the nearest of them. */
export function* listDepthCorrections(
  triangles: readonly ShadedTriangle[],
  tile: Bounds,
): Job<ShadedVertices[]> {
  if (triangles.length === 0) return [];
  const { width, height } = getBoundsSize(tile);
  const buffer = {
    tile,
    depths: new Float32Array(width * height).fill(Infinity),
    triangleIndexes: new Int32Array(width * height),
    overdrawFlags: new Uint8Array(width * height),
  };
  for (const [triangleIndex, triangle] of triangles.entries()) {
    yield* rasterizeTriangle(buffer, triangle, triangleIndex);
    yield;
  }
  return yield* listOverdrawnSpans(buffer, triangles);
}
