import type { Brush } from "@/engine/brush/brush";
import { computeStrokeBounds } from "@/engine/brush/stroke-bounds";
import { type Color, replaceAlpha } from "@/engine/color/color";
import { clamp } from "@/engine/geometry/scalar";

import type { DrawingElement, Stroke } from "./element";

const MIN_DIAMETER_PX = 0.1;
const MAX_DIAMETER_PX = 4000;

/** An absent field is left unchanged, and a field is ignored by the elements that lack it. */
export interface StyleChanges {
  /** Its alpha is ignored. */
  readonly color?: Color;
  /** 0 to 1. */
  readonly opacity?: number;
  readonly brush?: Brush;
  /** Multiplies each diameter, so that strokes keep their relative widths. */
  readonly widthFactor?: number;
}

function restyleGeometry(stroke: Stroke, { brush, widthFactor = 1 }: StyleChanges): Stroke {
  const restyledStroke = {
    ...stroke,
    brushSnapshot: brush ?? stroke.brushSnapshot,
    diameterPx: clamp(stroke.diameterPx * widthFactor, MIN_DIAMETER_PX, MAX_DIAMETER_PX),
    sampledColors: null,
  };
  return { ...restyledStroke, localBounds: computeStrokeBounds(restyledStroke) };
}

/** The points never change. A wet stroke whose brush or width changes must be resampled afterward. */
export function restyleElement(element: DrawingElement, changes: StyleChanges): DrawingElement {
  if (element.kind === "image") return { ...element, opacity: changes.opacity ?? element.opacity };
  const color = replaceAlpha(changes.color ?? element.color, changes.opacity ?? element.color[3]);
  const changesGeometry = changes.brush !== undefined || changes.widthFactor !== undefined;
  return element.kind === "stroke" && changesGeometry
    ? restyleGeometry({ ...element, color }, changes)
    : { ...element, color };
}
