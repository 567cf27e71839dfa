/**
 * Outlines the area that a circle of varying radius sweeps. Every contour winds clockwise, so the
 * nonzero rule fills their union, with no hole or spike where the stroke folds over itself.
 */
import { computeDistance } from "@/engine/geometry/point";

import type { CenterlineNode } from "./centerline-node";
import type { PathWriter } from "./path-writer";

/** At a radius change of 1 px per pixel, one circle contains the next and has no envelope. */
const MAX_RADIUS_SLOPE = 0.9;
/** The cosine of the largest angle between the chord of an edge and the centerline. */
const MIN_EDGE_ALIGNMENT = 0.5;
const MAX_CUBIC_SWEEP_RAD = 1.9;

export type SweptCircle = Pick<
  CenterlineNode,
  "x" | "y" | "radiusPx" | "radiusSlope" | "directionX" | "directionY"
>;

/** A point where a circle touches the envelope, and the outward unit normal there. */
interface EdgePoint {
  readonly x: number;
  readonly y: number;
  readonly normalX: number;
  readonly normalY: number;
}

interface CrossSection {
  readonly circle: SweptCircle;
  readonly left: EdgePoint;
  readonly right: EdgePoint;
  /** The change of the radius per pixel of centerline. */
  readonly radiusSlope: number;
}

function createEdgePoint(circle: SweptCircle, normalX: number, normalY: number): EdgePoint {
  const { x, y, radiusPx } = circle;
  return { x: x + normalX * radiusPx, y: y + normalY * radiusPx, normalX, normalY };
}

function createCrossSection(circle: SweptCircle, radiusSlope: number): CrossSection {
  const sideways = Math.sqrt(1 - radiusSlope * radiusSlope);
  const alongX = -radiusSlope * circle.directionX;
  const alongY = -radiusSlope * circle.directionY;
  const acrossX = sideways * circle.directionY;
  const acrossY = -sideways * circle.directionX;
  return {
    circle,
    left: createEdgePoint(circle, alongX + acrossX, alongY + acrossY),
    right: createEdgePoint(circle, alongX - acrossX, alongY - acrossY),
    radiusSlope,
  };
}

/** False where the edge stalls or reverses, on the inside of a turn tighter than the radius. */
function isEdgeRegular(start: EdgePoint, end: EdgePoint): boolean {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const minAdvance = MIN_EDGE_ALIGNMENT * Math.sqrt(chordX * chordX + chordY * chordY);
  return (
    chordY * start.normalX - chordX * start.normalY > minAdvance &&
    chordY * end.normalX - chordX * end.normalY > minAdvance
  );
}

function writeCurve(writer: PathWriter, start: EdgePoint, end: EdgePoint, handlePx: number): void {
  writer.cubicTo(
    start.x - start.normalY * handlePx,
    start.y + start.normalX * handlePx,
    end.x + end.normalY * handlePx,
    end.y - end.normalX * handlePx,
    end.x,
    end.y,
  );
}

function writeEdge(writer: PathWriter, start: EdgePoint, end: EdgePoint): void {
  writeCurve(writer, start, end, computeDistance(start, end) / 3);
}

/** Continues the contour clockwise around `circle` from `start`. */
function writeArc(
  writer: PathWriter,
  circle: SweptCircle,
  start: EdgePoint,
  sweepRad: number,
): void {
  const curveCount = Math.ceil(sweepRad / MAX_CUBIC_SWEEP_RAD);
  const stepRad = sweepRad / curveCount;
  const cosine = Math.cos(stepRad);
  const sine = Math.sin(stepRad);
  const handlePx = (4 / 3) * Math.tan(stepRad / 4) * circle.radiusPx;
  let point = start;
  for (let index = 0; index < curveCount; index++) {
    const { normalX, normalY } = point;
    const next = createEdgePoint(
      circle,
      normalX * cosine - normalY * sine,
      normalX * sine + normalY * cosine,
    );
    writeCurve(writer, point, next, handlePx);
    point = next;
  }
}

/** Writes one contour: the left edge, the end cap, the right edge and the start cap. */
function writeRun(writer: PathWriter, sections: readonly CrossSection[]): void {
  const first = sections[0];
  const last = sections[sections.length - 1];
  writer.moveTo(first.left.x, first.left.y);
  for (let index = 1; index < sections.length; index++) {
    writeEdge(writer, sections[index - 1].left, sections[index].left);
  }
  writeArc(writer, last.circle, last.left, 2 * Math.acos(-last.radiusSlope));
  for (let index = sections.length - 1; index > 0; index--) {
    writeEdge(writer, sections[index].right, sections[index - 1].right);
  }
  writeArc(writer, first.circle, first.right, 2 * Math.acos(first.radiusSlope));
}

/** Writes the convex hull of two circles, whatever their directions. */
export function writeCapsule(writer: PathWriter, start: SweptCircle, end: SweptCircle): void {
  const lengthPx = computeDistance(start, end);
  const growthPx = end.radiusPx - start.radiusPx;
  if (Math.abs(growthPx) >= lengthPx) {
    writeRun(writer, [createCrossSection(growthPx > 0 ? end : start, 0)]);
    return;
  }
  const directionX = (end.x - start.x) / lengthPx;
  const directionY = (end.y - start.y) / lengthPx;
  const sections = [start, end].map((circle) =>
    createCrossSection({ ...circle, directionX, directionY }, growthPx / lengthPx),
  );
  writeRun(writer, sections);
}

export function writeRoundOutline(writer: PathWriter, circles: readonly SweptCircle[]): void {
  const sections = circles.map((circle) =>
    createCrossSection(
      circle,
      Math.abs(circle.radiusSlope) < MAX_RADIUS_SLOPE ? circle.radiusSlope : 0,
    ),
  );
  let runStartIndex = 0;
  for (let index = 1; index < sections.length; index++) {
    const start = sections[index - 1];
    const end = sections[index];
    const isCorner = start.circle.x === end.circle.x && start.circle.y === end.circle.y;
    if (!isCorner && isEdgeRegular(start.left, end.left) && isEdgeRegular(end.right, start.right)) {
      continue;
    }
    if (index - runStartIndex > 1) writeRun(writer, sections.slice(runStartIndex, index));
    if (!isCorner) writeCapsule(writer, start.circle, end.circle);
    runStartIndex = index;
  }
  if (runStartIndex === 0 || sections.length - runStartIndex > 1) {
    writeRun(writer, sections.slice(runStartIndex));
  }
}
