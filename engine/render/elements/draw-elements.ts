import type { SkCanvas } from "@shopify/react-native-skia";

import { BLACK } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { isReachedByErasure, listErasures, type PlacedErasure } from "@/engine/drawing/erasures";
import { type Bounds, hasOverlap } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import { SaveLayerFlag, SkiaBlendMode } from "@/engine/render/skia-api";

import { drawElement, drawErasure, drawUnerasedElement } from "./draw-element";
import { getSolidPaint } from "./shared-paint";

const MAX_FAINT_OPACITY = 0.05;

/**
 * Consecutive elements that are erased as one picture. Erasing each one separately would let
 * stacked paint add up again under a soft or translucent eraser.
 */
interface ErasedGroup {
  readonly elements: DrawingElement[];
  /** Each erasure is applied after the last element that has it. */
  readonly lastIndexes: Map<PlacedErasure, number>;
}

/** True for paint so thin that blending many coats of it in 8 bits would shift its hue. */
export function isFaintElement(element: DrawingElement): boolean {
  if (element.kind !== "stroke" || element.preservesAlpha) return false;
  const { opacity, flow } = element.brushSnapshot;
  return element.color[3] * opacity * flow < MAX_FAINT_OPACITY;
}

/** False if an erasure of `element` would reach a member of `group` that does not have it. */
function canJoinGroup({ elements, lastIndexes }: ErasedGroup, element: DrawingElement): boolean {
  if (element.preservesAlpha) return false;
  return listErasures(element).every((erasure) => {
    const otherElements = elements.slice((lastIndexes.get(erasure) ?? -1) + 1);
    return !otherElements.some((other) => isReachedByErasure(getElementBounds(other), erasure));
  });
}

function* collectErasedGroup(
  elements: readonly DrawingElement[],
  startIndex: number,
): Job<ErasedGroup> {
  const group: ErasedGroup = { elements: [], lastIndexes: new Map() };
  for (
    let index = startIndex;
    index < elements.length && canJoinGroup(group, elements[index]);
    index++
  ) {
    listErasures(elements[index]).forEach((erasure) =>
      group.lastIndexes.set(erasure, group.elements.length),
    );
    group.elements.push(elements[index]);
    yield;
  }
  return group;
}

/** Accumulates each run of faint elements in half floats. */
function* drawUnerasedElements(
  context: RenderContext,
  canvas: SkCanvas,
  elements: readonly DrawingElement[],
): Job {
  let isInFaintRun = false;
  for (const element of elements) {
    const isFaint = isFaintElement(element);
    if (isInFaintRun && !isFaint) canvas.restore();
    if (isFaint && !isInFaintRun) {
      const paint = getSolidPaint(context, BLACK, SkiaBlendMode.SrcOver);
      canvas.saveLayer(paint, null, null, SaveLayerFlag.SaveLayerF16ColorType);
    }
    isInFaintRun = isFaint;
    yield* drawUnerasedElement(context, canvas, element, SkiaBlendMode.SrcOver);
    context.resources.trim();
    yield;
  }
  if (isInFaintRun) canvas.restore();
}

function* drawErasedGroup(
  context: RenderContext,
  canvas: SkCanvas,
  { elements, lastIndexes }: ErasedGroup,
  visibleBounds: Bounds | undefined,
): Job {
  const entries = [...lastIndexes]
    .filter(([erasure]) => !visibleBounds || hasOverlap(erasure.bounds, visibleBounds))
    .sort((first, second) => first[1] - second[1]);
  let startIndex = 0;
  canvas.saveLayer();
  for (const [erasure, lastIndex] of entries) {
    yield* drawUnerasedElements(context, canvas, elements.slice(startIndex, lastIndex + 1));
    yield* drawErasure(context, canvas, erasure);
    startIndex = lastIndex + 1;
    yield;
  }
  canvas.restore();
  yield* drawUnerasedElements(context, canvas, elements.slice(startIndex));
}

function isPlainElement(element: DrawingElement): boolean {
  return !element.preservesAlpha && listErasures(element).length === 0;
}

/**
 * Paints consecutive elements of one layer, bottom first, and trims the resource cache as it goes.
 * It skips the erasures outside `visibleBounds`, of which a large element can have thousands.
 */
export function* drawElements(
  context: RenderContext,
  canvas: SkCanvas,
  elements: readonly DrawingElement[],
  visibleBounds?: Bounds,
): Job {
  let index = 0;
  while (index < elements.length) {
    if (isPlainElement(elements[index])) {
      const startIndex = index;
      while (index < elements.length && isPlainElement(elements[index])) index++;
      yield* drawUnerasedElements(context, canvas, elements.slice(startIndex, index));
    } else if (elements[index].preservesAlpha) {
      yield* drawElement(context, canvas, elements[index++]);
      context.resources.trim();
      yield;
    } else {
      const group = yield* collectErasedGroup(elements, index);
      yield* drawErasedGroup(context, canvas, group, visibleBounds);
      index += group.elements.length;
    }
  }
}
