import type { SkPath } from "@shopify/react-native-skia";
import type { BezierPath, BooleanOperation, LayerVectorMask } from "ag-psd";

import type { Color } from "@/engine/color/color";
import type { ElementId, Fill } from "@/engine/drawing/element";
import { computePointBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { PathOp, PathVerb, type SkiaApi } from "@/engine/render/skia-api";

const LINES_PER_CURVE = 24;
const PATH_OPERATIONS: Record<BooleanOperation, PathOp> = {
  combine: PathOp.Union,
  subtract: PathOp.Difference,
  intersect: PathOp.Intersect,
  exclude: PathOp.XOR,
};

export type Polygon = readonly Point[];

export function createFill(id: ElementId, color: Color, polygons: readonly Polygon[]): Fill {
  return {
    kind: "fill",
    id,
    color,
    contours: polygons.map((polygon) => polygon.flatMap(({ x, y }) => [x, y])),
    localBounds: computePointBounds(polygons.flat()),
    modifiers: [],
    preservesAlpha: false,
  };
}

/** A knot holds the coordinates of its incoming control point, its anchor and its outgoing one. */
function flattenPath({ knots }: BezierPath): Polygon {
  return knots.flatMap(({ points: start }, knotIndex) => {
    const end = knots[(knotIndex + 1) % knots.length].points;
    return Array.from({ length: LINES_PER_CURVE }, (_, lineIndex) => {
      const fraction = lineIndex / LINES_PER_CURVE;
      const remainder = 1 - fraction;
      const evaluateAxis = (axis: number): number =>
        remainder ** 3 * start[2 + axis] +
        3 * remainder ** 2 * fraction * start[4 + axis] +
        3 * remainder * fraction ** 2 * end[axis] +
        fraction ** 3 * end[2 + axis];
      return { x: evaluateAxis(0), y: evaluateAxis(1) };
    });
  });
}

function createPolygonPath(skia: SkiaApi, polygon: Polygon): SkPath {
  return skia.Path.Polygon([...polygon], true);
}

/** Disposes of both operands. */
function combinePaths(skia: SkiaApi, first: SkPath, second: SkPath, operation: PathOp): SkPath {
  const result = skia.Path.MakeFromOp(first, second, operation);
  first.dispose();
  second.dispose();
  if (!result) throw new Error(`MakeFromOp returned null for operation ${operation}`);
  return result;
}

function listPolygons(path: SkPath): Polygon[] {
  const polygons: Point[][] = [];
  for (const [verb, x, y] of path.toCmds()) {
    if (verb === PathVerb.Move) polygons.push([{ x, y }]);
    else if (verb === PathVerb.Line) polygons.at(-1)?.push({ x, y });
  }
  return polygons;
}

/** Returns the part of `area` that `mask` hides, as polygons for the even-odd rule. */
export function computeHiddenPolygons(
  skia: SkiaApi,
  mask: LayerVectorMask,
  area: Polygon,
): Polygon[] {
  const startsFull =
    mask.paths.length === 0 ||
    mask.paths[0].operation === "subtract" ||
    mask.paths[0].operation === "intersect";
  const shownPath = mask.paths.reduce(
    (result, path) =>
      combinePaths(
        skia,
        result,
        createPolygonPath(skia, flattenPath(path)),
        // A subpath without an operation is a hole in the one before it.
        PATH_OPERATIONS[path.operation ?? "exclude"],
      ),
    createPolygonPath(skia, startsFull ? area : []),
  );
  const operation = mask.invert ? PathOp.Intersect : PathOp.Difference;
  const hiddenPath = combinePaths(skia, createPolygonPath(skia, area), shownPath, operation);
  const polygons = listPolygons(hiddenPath);
  hiddenPath.dispose();
  return polygons;
}
