import type { Guides, Symmetry } from "@/engine/drawing/workspace";
import {
  type Bounds,
  getBoundsCenter,
  getBoundsSize,
  intersectBounds,
} from "@/engine/geometry/bounds";
import { computeDistance, offsetPoint, type Point } from "@/engine/geometry/point";
import { interpolateLinear } from "@/engine/geometry/scalar";
import { convertScreenToCanvas, type Viewport } from "@/engine/geometry/viewport";

import { computeDistanceAlong, getHorizonDirectionRad } from "./guide-snapping";

type Line = readonly [Point, Point];

const LINES_PER_VANISHING_POINT = 18;
const MAX_GRID_LINE_COUNT = 120;

/** By point count, the initial positions as fractions of the free screen area. */
const INITIAL_FRACTIONS: readonly (readonly Point[])[] = [
  [],
  [{ x: 0.5, y: 0.5 }],
  [
    { x: 0, y: 0.5 },
    { x: 1, y: 0.5 },
  ],
  [
    { x: 0, y: 0.7 },
    { x: 1, y: 0.7 },
    { x: 0.5, y: 0 },
  ],
];

/** Returns canvas points that `viewport` shows inside `screenBounds`. */
export function createVanishingPoints(
  pointCount: number,
  viewport: Viewport,
  screenBounds: Bounds,
): Point[] {
  return INITIAL_FRACTIONS[pointCount].map(({ x, y }) =>
    convertScreenToCanvas(viewport, {
      x: interpolateLinear(screenBounds.minX, screenBounds.maxX, x),
      y: interpolateLinear(screenBounds.minY, screenBounds.maxY, y),
    }),
  );
}

/** Returns a part of the line through `point` that spans `bounds`, however far away the point is. */
function createSpanningLine(point: Point, directionRad: number, bounds: Bounds): Line {
  const { width, height } = getBoundsSize(bounds);
  const centerDistance = computeDistanceAlong(point, directionRad, getBoundsCenter(bounds));
  const halfLength = Math.hypot(width, height) / 2;
  return [
    offsetPoint(point, directionRad, centerDistance - halfLength),
    offsetPoint(point, directionRad, centerDistance + halfLength),
  ];
}

function listGridLines(baseSpacingPx: number, bounds: Bounds): Line[] {
  const { minX, minY, maxX, maxY } = bounds;
  let spacingPx = baseSpacingPx;
  while (Math.max(maxX - minX, maxY - minY) / spacingPx > MAX_GRID_LINE_COUNT) spacingPx *= 2;
  const lines: Line[] = [];
  for (let x = Math.ceil(minX / spacingPx) * spacingPx; x <= maxX; x += spacingPx)
    lines.push([
      { x, y: minY },
      { x, y: maxY },
    ]);
  for (let y = Math.ceil(minY / spacingPx) * spacingPx; y <= maxY; y += spacingPx)
    lines.push([
      { x: minX, y },
      { x: maxX, y },
    ]);
  return lines;
}

function listSymmetryAxes({ kind, center, segmentCount }: Symmetry, visibleBounds: Bounds): Line[] {
  if (kind !== "radial")
    return [createSpanningLine(center, kind === "vertical" ? Math.PI / 2 : 0, visibleBounds)];
  const { width, height } = getBoundsSize(visibleBounds);
  const length = computeDistance(center, getBoundsCenter(visibleBounds)) + width + height;
  return Array.from({ length: segmentCount }, (_, index) => [
    center,
    offsetPoint(center, 2 * Math.PI * (index / segmentCount - 0.25), length),
  ]);
}

/** Returns the horizon and the symmetry axes. */
export function listAxisLines(
  { vanishingPoints, symmetry }: Guides,
  visibleBounds: Bounds,
): Line[] {
  const horizon = vanishingPoints
    .slice(0, 1)
    .map((point) =>
      createSpanningLine(point, getHorizonDirectionRad(vanishingPoints), visibleBounds),
    );
  return symmetry ? [...horizon, ...listSymmetryAxes(symmetry, visibleBounds)] : horizon;
}

/** Returns the lines through the vanishing points, and the grid. */
export function listFineLines(
  { vanishingPoints, gridSpacingPx }: Guides,
  visibleBounds: Bounds,
  canvasBounds: Bounds,
): Line[] {
  const rays = vanishingPoints.flatMap((point) =>
    Array.from({ length: LINES_PER_VANISHING_POINT }, (_, index) =>
      createSpanningLine(
        point,
        getHorizonDirectionRad(vanishingPoints) + (Math.PI * index) / LINES_PER_VANISHING_POINT,
        visibleBounds,
      ),
    ),
  );
  return gridSpacingPx === null
    ? rays
    : [...rays, ...listGridLines(gridSpacingPx, intersectBounds(visibleBounds, canvasBounds))];
}

/** Returns the vanishing points, followed by the center of symmetry. */
export function listGuideHandles({ vanishingPoints, symmetry }: Guides): Point[] {
  return symmetry ? [...vanishingPoints, symmetry.center] : [...vanishingPoints];
}

export function moveGuideHandle(guides: Guides, handleIndex: number, target: Point): Guides {
  const { vanishingPoints, symmetry } = guides;
  if (symmetry && handleIndex === vanishingPoints.length)
    return { ...guides, symmetry: { ...symmetry, center: target } };
  return {
    ...guides,
    vanishingPoints: vanishingPoints.map((point, index) =>
      index === handleIndex ? target : point,
    ),
  };
}
