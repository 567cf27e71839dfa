import {
  composeMatrices,
  IDENTITY_MATRIX,
  type Matrix,
  transformPoint,
} from "@/engine/geometry/matrix";
import type { Point } from "@/engine/geometry/point";
import { warpPoint } from "@/engine/geometry/warp-mesh";

import type { Modifier } from "./element";

/** The geometric part of a modifier list, split into what Skia can and cannot apply. */
export interface Placement {
  /** The transforms and warps up to the last warp. They apply to the geometry itself. */
  readonly deformations: readonly Modifier[];
  /** The product of the transforms after the last warp. */
  readonly matrix: Matrix;
}

const IDENTITY_PLACEMENT: Placement = { deformations: [], matrix: IDENTITY_MATRIX };
const MIN_LOCAL_SCALE = 1e-3;
const PROPORTION_TOLERANCE = 1e-6;

export function isGeometricModifier({ kind }: Modifier): boolean {
  return kind === "transform" || kind === "warp";
}

/** Returns the product of the transforms in `modifiers`, or `IDENTITY_MATRIX` itself for none. */
export function composeTransforms(modifiers: readonly Modifier[]): Matrix {
  const matrices = modifiers.flatMap((modifier) =>
    modifier.kind === "transform" ? [modifier.matrix] : [],
  );
  return composeMatrices(IDENTITY_MATRIX, ...matrices);
}

export function computePlacement(modifiers: readonly Modifier[]): Placement {
  if (modifiers.length === 0) return IDENTITY_PLACEMENT;
  const geometric = modifiers.filter(isGeometricModifier);
  const splitIndex = geometric.map(({ kind }) => kind).lastIndexOf("warp") + 1;
  return {
    deformations: geometric.slice(0, splitIndex),
    matrix: composeTransforms(geometric.slice(splitIndex)),
  };
}

/** Returns where the transforms and warps in `modifiers` move `point`. */
export function applyModifiersToPoint(modifiers: readonly Modifier[], point: Point): Point {
  return modifiers.reduce((current, modifier) => {
    if (modifier.kind === "transform") return transformPoint(modifier.matrix, current);
    return modifier.kind === "warp" ? warpPoint(modifier.mesh, current) : current;
  }, point);
}

/** Returns the factor by which `modifiers` scale lengths near `point`. It is never 0. */
export function computeLocalScale(modifiers: readonly Modifier[], { x, y }: Point): number {
  if (modifiers.length === 0) return 1;
  const origin = applyModifiersToPoint(modifiers, { x, y });
  const right = applyModifiersToPoint(modifiers, { x: x + 1, y });
  const below = applyModifiersToPoint(modifiers, { x, y: y + 1 });
  const area =
    (right.x - origin.x) * (below.y - origin.y) - (right.y - origin.y) * (below.x - origin.x);
  return Math.max(MIN_LOCAL_SCALE, Math.sqrt(Math.abs(area)));
}

/** True if `modifiers` only move, rotate, flip and uniformly scale, so that circles stay circles. */
export function preservesProportions(modifiers: readonly Modifier[]): boolean {
  const { deformations, matrix } = computePlacement(modifiers);
  const [a, b, , c, d, , perspectiveX, perspectiveY] = matrix;
  if (deformations.length > 0 || perspectiveX !== 0 || perspectiveY !== 0) return false;
  const area = Math.abs(a * d - b * c);
  return a * a + b * b + c * c + d * d <= 2 * area * (1 + PROPORTION_TOLERANCE);
}
