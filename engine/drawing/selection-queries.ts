import type { Color } from "@/engine/color/color";
import { computePointBounds, hasOverlap } from "@/engine/geometry/bounds";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { isInsidePolygons } from "@/engine/geometry/segment";
import type { Job } from "@/engine/jobs/job";

import type { Drawing } from "./drawing";
import type { DrawingElement } from "./element";
import { getElementBounds } from "./element-bounds";
import { listElements } from "./element-list";
import { getElementShape } from "./element-shape";
import {
  type ElementHit,
  getProbeBounds,
  hitTestElement,
  hitTestElements,
  isPointErased,
  type Probe,
} from "./hit-test";
import type { ElementLayer, Layer, LayerId, PaintLayer } from "./layer";
import { getElementLayer } from "./layer-tree";
import { findPaintRefusal } from "./paint-target";
import {
  EMPTY_SELECTION,
  type LayerSelection,
  listSelectedElements,
  type Selection,
} from "./selection";
import { iterateElementsFromTop, queryElements } from "./spatial-index";

const LASSO_SAMPLE_COUNT = 16;
const MIN_ENCLOSED_FRACTION = 0.6;
/** A tap inside wide paint counts as this far off, so that a thin line on top of it stays reachable. */
const WIDE_PAINT_DISTANCE_FRACTION = 0.6;
/** Paint within this fraction of the tap radius counts as directly under the tap. */
const DIRECT_HIT_FRACTION = 0.1;

export type LayerScope = "active" | "all";
export type SimilarityTrait = "color" | "brush";

/** Returns the visible, unlocked paint layers, bottom first. */
export function listEditablePaintLayers(layers: readonly Layer[]): PaintLayer[] {
  return layers.flatMap((layer) => {
    if (!layer.visible || layer.locked) return [];
    if (layer.kind === "group") return listEditablePaintLayers(layer.children);
    return layer.kind === "paint" ? layer : [];
  });
}

/** Returns the visible, unlocked layers in `layerScope`, bottom first. */
export function listSelectableLayers(
  drawing: Drawing,
  activeLayerId: LayerId,
  layerScope: LayerScope,
): ElementLayer[] {
  if (layerScope === "all") return listEditablePaintLayers(drawing.layers);
  return findPaintRefusal(drawing, activeLayerId) ? [] : [getElementLayer(drawing, activeLayerId)];
}

function selectFromLayers(
  layers: readonly ElementLayer[],
  findElements: (layer: ElementLayer) => DrawingElement[],
): Selection {
  return layers
    .map((layer) => ({ layerId: layer.id, elements: findElements(layer) }))
    .filter(({ elements }) => elements.length > 0);
}

export function selectAll(layers: readonly ElementLayer[]): Selection {
  return selectFromLayers(layers, (layer) => listElements(layer.elements));
}

export function selectAlongProbe(layers: readonly ElementLayer[], probe: Probe): Selection {
  return selectFromLayers(layers, (layer) =>
    hitTestElements(layer.elements, probe).map((hit) => hit.element),
  );
}

function computeTapDistancePx(hit: ElementHit, point: Point, radiusPx: number): number {
  const gapPx = computeDistance(hit.point, point);
  if (gapPx > 0) return gapPx;
  const widePaintDistancePx = radiusPx * WIDE_PAINT_DISTANCE_FRACTION;
  return hit.element.kind === "stroke"
    ? Math.min(hit.distancePx, widePaintDistancePx)
    : widePaintDistancePx;
}

function findNearestElement(
  layers: readonly ElementLayer[],
  point: Point,
  radiusPx: number,
  searchRadiusPx: number,
): Selection {
  let selection = EMPTY_SELECTION;
  // The probe shrinks to the nearest hit so far, so that most elements need no stroke geometry.
  let probe = { start: point, end: point, radiusPx: searchRadiusPx };
  let probeBounds = getProbeBounds(probe);
  for (const layer of [...layers].reverse()) {
    for (const element of iterateElementsFromTop(layer.elements, probeBounds)) {
      if (!hasOverlap(getElementBounds(element), probeBounds)) continue;
      const hit = hitTestElement(element, probe);
      if (!hit) continue;
      const distancePx = computeTapDistancePx(hit, point, radiusPx);
      if (distancePx < probe.radiusPx) {
        selection = [{ layerId: layer.id, elements: [element] }];
        probe = { ...probe, radiusPx: distancePx };
        probeBounds = getProbeBounds(probe);
      }
      if (computeDistance(hit.point, point) <= radiusPx * DIRECT_HIT_FRACTION) return selection;
    }
  }
  return selection;
}

/** Selects the nearest element within `radiusPx` that the paint at `point` does not cover. */
export function selectAtPoint(
  layers: readonly ElementLayer[],
  point: Point,
  radiusPx: number,
): Selection {
  // In a dense drawing the narrow search succeeds, and has far fewer candidates.
  const selection = findNearestElement(layers, point, radiusPx, radiusPx * DIRECT_HIT_FRACTION);
  return selection.length > 0 ? selection : findNearestElement(layers, point, radiusPx, radiusPx);
}

function isMostlyEnclosed(element: DrawingElement, lasso: readonly Point[]): boolean {
  const points = getElementShape(element).flat();
  const stride = Math.ceil(points.length / LASSO_SAMPLE_COUNT);
  const samples = points.filter(
    (point, index) => index % stride === 0 && !isPointErased(element, point),
  );
  const enclosedCount = samples.filter((point) => isInsidePolygons([lasso], point)).length;
  return enclosedCount > samples.length * MIN_ENCLOSED_FRACTION;
}

/** Selects the elements that lie mostly inside the polygon `lasso`. */
export function* selectInLasso(
  layers: readonly ElementLayer[],
  lasso: readonly Point[],
): Job<Selection> {
  const selection: LayerSelection[] = [];
  for (const layer of layers) {
    const elements: DrawingElement[] = [];
    for (const element of queryElements(layer.elements, computePointBounds(lasso))) {
      if (isMostlyEnclosed(element, lasso)) elements.push(element);
      yield;
    }
    if (elements.length > 0) selection.push({ layerId: layer.id, elements });
  }
  return selection;
}

/** Colors match if they are equal at 8 bits, whatever their opacity. */
export function computeColorKey([red, green, blue]: Color): number {
  return (Math.round(red * 255) << 16) | (Math.round(green * 255) << 8) | Math.round(blue * 255);
}

function getTraitKey(element: DrawingElement, trait: SimilarityTrait): string | number | null {
  if (trait === "brush") return element.kind === "stroke" ? element.brushSnapshot.id : null;
  return element.kind === "image" ? null : computeColorKey(element.color);
}

/** Selects the elements that share `trait` with any element of `reference`. */
export function selectSimilar(
  layers: readonly ElementLayer[],
  reference: Selection,
  trait: SimilarityTrait,
): Selection {
  const keys = new Set(
    listSelectedElements(reference).map((element) => getTraitKey(element, trait)),
  );
  keys.delete(null);
  return selectFromLayers(layers, (layer) =>
    listElements(layer.elements).filter((element) => keys.has(getTraitKey(element, trait))),
  );
}
