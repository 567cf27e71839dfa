import { computeDeterminant, type Matrix } from "@/engine/geometry/matrix";
import { MAX_CANVAS_SIDE_PX, MAX_NESTING_DEPTH } from "@/engine/limits";

import type { CanvasSettings, Drawing } from "./drawing";
import type { DrawingElement } from "./element";
import type { Layer, LayerId, MaskLayer } from "./layer";
import { flattenLayersAndMasks } from "./layer-tree";
import { MAX_LIGHT_COUNT } from "./model/model";
import { MAX_FPS, MIN_FPS } from "./track";

function validateRange(name: string, value: number, minValue: number, maxValue: number): void {
  if (!(value >= minValue && value <= maxValue)) {
    throw new RangeError(`${name} ${value} is outside the range ${minValue} to ${maxValue}`);
  }
}

function validateInteger(name: string, value: number): void {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${name} ${value} is not an integer`);
}

function isInvertible(matrix: Matrix): boolean {
  const determinant = computeDeterminant(matrix);
  return Number.isFinite(determinant) && determinant !== 0;
}

/** Returns the greatest count of nested groups in `layers`. */
export function computeNestingDepth(layers: readonly Layer[]): number {
  return layers.reduce(
    (depth, layer) =>
      layer.kind === "group" ? Math.max(depth, 1 + computeNestingDepth(layer.children)) : depth,
    0,
  );
}

export function validateCanvasSettings(settings: CanvasSettings): void {
  for (const side of ["width", "height"] as const) {
    validateInteger(side, settings[side]);
    validateRange(side, settings[side], 1, MAX_CANVAS_SIDE_PX);
  }
  validateRange("dpi", settings.dpi, 1, Number.MAX_SAFE_INTEGER);
}

export function validateElement({ id, localBounds, modifiers }: DrawingElement): void {
  validateRange("elementId", id, Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
  if (!Number.isFinite(localBounds.minX + localBounds.minY + localBounds.maxX + localBounds.maxY)) {
    throw new RangeError(`localBounds of elementId ${id} are not finite`);
  }
  for (const modifier of modifiers) {
    if (modifier.kind === "transform" && !isInvertible(modifier.matrix)) {
      throw new RangeError(`matrix [${modifier.matrix}] of elementId ${id} is not invertible`);
    }
  }
}

export function validateLayerFields(layer: Layer | MaskLayer): void {
  validateInteger("layerId", layer.id);
  if (layer.kind === "mask") return validateRange("baseLuminance", layer.baseLuminance, 0, 1);
  validateRange("opacity", layer.opacity, 0, 1);
  validateRange("holdCount", layer.holdCount ?? 1, 1, Number.MAX_SAFE_INTEGER);
  if (layer.kind === "group" && layer.track)
    validateRange("fps", layer.track.fps, MIN_FPS, MAX_FPS);
}

/** Checks the canvas settings and the layer tree. Its cost is independent of the element count. */
export function validateDrawing(drawing: Drawing): void {
  validateCanvasSettings(drawing);
  validateRange("nestingDepth", computeNestingDepth(drawing.layers), 0, MAX_NESTING_DEPTH);
  if (drawing.model) validateRange("lightCount", drawing.model.lights.length, 1, MAX_LIGHT_COUNT);
  const layerIds = new Set<LayerId>();
  for (const layer of flattenLayersAndMasks(drawing.layers)) {
    validateLayerFields(layer);
    if (layerIds.has(layer.id)) throw new RangeError(`layerId ${layer.id} already exists`);
    layerIds.add(layer.id);
  }
}
