import type { StrokeData } from "@/engine/brush/stroke-data";
import { type Bounds, hasOverlap } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { memoizeByIdentity } from "@/engine/memoize";

import type { DrawingElement, Modifier } from "./element";
import { applyModifierToBounds, getElementBounds } from "./element-bounds";
import type { ElementList } from "./element-list";
import { computeStrokeShape, type Polyline } from "./element-shape";
import { isGeometricModifier } from "./placement";
import { getSections, hasSpanNear } from "./polyline-sections";
import { queryElements } from "./spatial-index";

const CANDIDATES_PER_YIELD = 64;

/** An erasure where it now appears. Elements that were erased and moved together share one. */
export interface PlacedErasure {
  readonly stroke: StrokeData;
  /** The transforms and warps that follow the erasure. */
  readonly modifiers: readonly Modifier[];
  readonly bounds: Bounds;
}

function createPlacedErasure(stroke: StrokeData, modifiers: readonly Modifier[]): PlacedErasure {
  const bounds = modifiers.reduce(applyModifierToBounds, stroke.localBounds);
  return { stroke, modifiers, bounds };
}

export const getErasureShape = memoizeByIdentity(
  ({ stroke, modifiers }: PlacedErasure): Polyline => computeStrokeShape(stroke, [], modifiers)[0],
);

const getUnmovedErasure = memoizeByIdentity((stroke: StrokeData) =>
  createPlacedErasure(stroke, []),
);

const getMoveFunction = memoizeByIdentity(({ stroke, modifiers }: PlacedErasure) =>
  memoizeByIdentity((modifier: Modifier) => createPlacedErasure(stroke, [...modifiers, modifier])),
);

const getModifierErasures = memoizeByIdentity((modifiers: readonly Modifier[]) =>
  modifiers.reduce<PlacedErasure[]>((erasures, modifier) => {
    if (modifier.kind === "erasure") erasures.push(getUnmovedErasure(modifier.stroke));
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
    getSections(getErasureShape(erasure)).some(
      (section) => hasOverlap(bounds, section.bounds) && hasSpanNear(section, bounds),
    )
  );
}

/** Returns the elements of `list` whose bounds an erasure along `stroke` reaches, bottom first. */
export function* findErasedElements(list: ElementList, stroke: StrokeData): Job<DrawingElement[]> {
  const elements = new Set<DrawingElement>();
  let candidateCount = 0;
  for (const section of getSections(getErasureShape(getUnmovedErasure(stroke)))) {
    for (const element of queryElements(list, section.bounds)) {
      if (!elements.has(element) && hasSpanNear(section, getElementBounds(element)))
        elements.add(element);
      if (++candidateCount % CANDIDATES_PER_YIELD === 0) yield;
    }
  }
  return [...elements].sort((first, second) => first.id - second.id);
}
