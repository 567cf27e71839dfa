import { computeCenterline } from "@/engine/brush/centerline";
import { cutCenterline, type IndexRange } from "@/engine/brush/centerline-cuts";
import { type CenterlineNode, interpolateNodes } from "@/engine/brush/centerline-node";
import { computeMaxBulgePx, computeReachRadii } from "@/engine/brush/stroke-bounds";
import type { StrokeData } from "@/engine/brush/stroke-data";
import { getBoundsCorners } from "@/engine/geometry/bounds";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { interpolatePoints } from "@/engine/geometry/segment";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement, Modifier } from "./element";
import { applyModifiersToPoint, computeLocalScale } from "./placement";

/** The largest distance between a centerline and its polyline. */
export const CURVE_TOLERANCE_RADII = 0.25;
const MAX_WARPED_EDGE_PX = 32;

export interface ShapePoint extends Point {
  /** How far the paint reaches from this point. It is 0 on the boundary of a fill or an image. */
  readonly radiusPx: number;
  /** The fractional index of the stroke's stored point. */
  readonly pointIndex: number;
}

/** Has at least two points. */
export type Polyline = readonly ShapePoint[];

function flattenCenterline(nodes: readonly CenterlineNode[]): CenterlineNode[] {
  if (nodes.length === 1) return [nodes[0], nodes[0]];
  const flattened = [nodes[0]];
  for (let index = 1; index < nodes.length; index++) {
    const start = nodes[index - 1];
    const end = nodes[index];
    const bulgePx = Math.max(computeMaxBulgePx(start, end), computeMaxBulgePx(end, start));
    const stepCount = Math.ceil(Math.sqrt(bulgePx / (CURVE_TOLERANCE_RADII * start.radiusPx)));
    for (let step = 1; step < stepCount; step++)
      flattened.push(interpolateNodes(start, end, step / stepCount));
    flattened.push(end);
  }
  return flattened;
}

/** Returns the centerlines that remain of `stroke` after `cuts`, moved by `modifiers`. */
export function computeStrokeShape(
  stroke: StrokeData,
  cuts: readonly IndexRange[],
  modifiers: readonly Modifier[],
): Polyline[] {
  const reachRadii = computeReachRadii(stroke.brushSnapshot);
  return cutCenterline(computeCenterline(stroke), cuts).map((nodes) =>
    flattenCenterline(nodes).map((node) => {
      const { x, y } = applyModifiersToPoint(modifiers, node);
      const radiusPx = node.radiusPx * reachRadii * computeLocalScale(modifiers, node);
      return { x, y, radiusPx, pointIndex: node.pointIndex };
    }),
  );
}

function computeBoundaryShape(corners: readonly Point[], modifiers: readonly Modifier[]): Polyline {
  const maxEdgePx = modifiers.some(({ kind }) => kind === "warp") ? MAX_WARPED_EDGE_PX : Infinity;
  const points = corners.flatMap((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    const stepCount = Math.max(1, Math.ceil(computeDistance(corner, next) / maxEdgePx));
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoints(corner, next, step / stepCount),
    );
  });
  return [...points, points[0]].map((point) => ({
    ...applyModifiersToPoint(modifiers, point),
    radiusPx: 0,
    pointIndex: 0,
  }));
}

function pairCoordinates(coordinates: readonly number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}

/**
 * Returns where `element` now appears, in canvas coordinates: the centerlines of a stroke, or the
 * closed boundaries of a fill or an image. Erasures are not subtracted.
 */
export const getElementShape = memoizeByIdentity((element: DrawingElement): readonly Polyline[] => {
  const { modifiers } = element;
  switch (element.kind) {
    case "stroke":
      return computeStrokeShape(
        element,
        modifiers.filter((modifier) => modifier.kind === "cut"),
        modifiers,
      );
    case "fill":
      return element.contours
        .filter((contour) => contour.length > 0)
        .map((contour) => computeBoundaryShape(pairCoordinates(contour), modifiers));
    case "image":
      return [computeBoundaryShape(getBoundsCorners(element.localBounds), modifiers)];
  }
});
