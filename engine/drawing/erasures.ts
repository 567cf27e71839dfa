import type { StrokeData } from "@/engine/brush/stroke-data";
import {
  type Bounds,
  computePointBounds,
  expandBounds,
  hasOverlap,
  uniteBounds,
} from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement, Modifier } from "./element";
import type { ElementList } from "./element-list";
import { computeStrokeShape, CURVE_TOLERANCE_RADII, type Polyline } from "./element-shape";
import { isGeometricModifier } from "./placement";
import { queryElements } from "./spatial-index";

/** An erasure where it now appears. Elements that were erased and moved together share one. */
export interface PlacedErasure {
  readonly stroke: StrokeData;
  /** The transforms and warps that follow the erasure. */
  readonly modifiers: readonly Modifier[];
  readonly shape: Polyline;
  /** Together they contain all of the erasure, far more tightly than `bounds`. */
  readonly spanBounds: readonly Bounds[];
  readonly bounds: Bounds;
}

function createPlacedErasure(stroke: StrokeData, modifiers: readonly Modifier[]): PlacedErasure {
  const [shape] = computeStrokeShape(stroke, [], modifiers);
  const spanBounds = shape.slice(1).map((end, index) => {
    const reachPx = Math.max(shape[index].radiusPx, end.radiusPx) * (1 + CURVE_TOLERANCE_RADII);
    return expandBounds(computePointBounds([shape[index], end]), reachPx);
  });
  return { stroke, modifiers, shape, spanBounds, bounds: spanBounds.reduce(uniteBounds) };
}

const getUnmovedErasure = memoizeByIdentity((stroke: StrokeData) =>
  createPlacedErasure(stroke, []),
);

const getMoveFunction = memoizeByIdentity(({ stroke, modifiers }: PlacedErasure) =>
  memoizeByIdentity((modifier: Modifier) => createPlacedErasure(stroke, [...modifiers, modifier])),
);

const getModifierErasures = memoizeByIdentity((modifiers: readonly Modifier[]) =>
  modifiers.reduce<PlacedErasure[]>((erasures, modifier) => {
    if (modifier.kind === "erasure") return [...erasures, getUnmovedErasure(modifier.stroke)];
    return isGeometricModifier(modifier)
      ? erasures.map((erasure) => getMoveFunction(erasure)(modifier))
      : erasures;
  }, []),
);

export function listErasures({ modifiers }: DrawingElement): readonly PlacedErasure[] {
  return modifiers.length === 0 ? [] : getModifierErasures(modifiers);
}

export function isReachedByErasure(bounds: Bounds, erasure: PlacedErasure): boolean {
  return (
    hasOverlap(bounds, erasure.bounds) &&
    erasure.spanBounds.some((span) => hasOverlap(bounds, span))
  );
}

/** Returns the elements of `list` whose bounds an erasure along `stroke` reaches, bottom first. */
export function findErasedElements(list: ElementList, stroke: StrokeData): DrawingElement[] {
  const erasure = getUnmovedErasure(stroke);
  const elements = new Set(erasure.spanBounds.flatMap((span) => queryElements(list, span)));
  return [...elements].sort((first, second) => first.id - second.id);
}
