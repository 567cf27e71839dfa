import type { Color } from "@/engine/color/color";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { DrawingElement, ElementId, Fill } from "@/engine/drawing/element";
import { createElementList, listElements } from "@/engine/drawing/element-list";
import type { StepLabel } from "@/engine/drawing/history-step";
import { createPaintLayer, type LayerId, type PaintLayer } from "@/engine/drawing/layer";
import { getElementLayer } from "@/engine/drawing/layer-tree";
import { type Bounds, getBoundsCorners } from "@/engine/geometry/bounds";

export const RED: Color = [1, 0, 0, 1];
export const GREEN: Color = [0, 1, 0, 1];
export const BLUE: Color = [0, 0, 1, 1];

export const TEST_LABEL: StepLabel = { category: "paint", title: "Stroke", detail: "Layer 1" };

/** Returns a 200×200 drawing whose only layer, unless `fields` replaces it, has the id 1. */
export function createTestDrawing(fields: Partial<Drawing> = {}): Drawing {
  return {
    ...createDrawing({ width: 200, height: 200, dpi: 72, colorProfile: "srgb" }),
    ...fields,
  };
}

export function createTestLayer(
  id: LayerId,
  elements: readonly DrawingElement[] = [],
  fields: Partial<PaintLayer> = {},
): PaintLayer {
  return createPaintLayer({
    id,
    name: `Layer ${id}`,
    elements: createElementList(elements),
    ...fields,
  });
}

/** Returns a test drawing that has `elements` on layer 1. */
export function createDrawingWithElements(elements: readonly DrawingElement[]): Drawing {
  return createTestDrawing({ layers: [createTestLayer(1, elements)] });
}

export function createRectangleFill(
  id: ElementId,
  localBounds: Bounds = { minX: 0, minY: 0, maxX: 10, maxY: 10 },
  color: Color = RED,
): Fill {
  const contour = getBoundsCorners(localBounds).flatMap(({ x, y }) => [x, y]);
  return {
    kind: "fill",
    id,
    color,
    contours: [contour],
    localBounds,
    modifiers: [],
    preservesAlpha: false,
  };
}

export function getLayerElements(drawing: Drawing, layerId: LayerId = 1): DrawingElement[] {
  return listElements(getElementLayer(drawing, layerId).elements);
}

/** Returns equal text for equal drawings, which may divide their elements into different chunks. */
export function serializeWithoutChunks(drawing: Drawing): string {
  return JSON.stringify(drawing, (key, value) => (key === "elements" ? value.flat() : value), 1);
}
