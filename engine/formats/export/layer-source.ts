import type { Layer } from "@/engine/drawing/layer";
import {
  type Bounds,
  createSizeBounds,
  expandBounds,
  intersectBounds,
  isEmptyBounds,
  roundBoundsOutward,
} from "@/engine/geometry/bounds";
import { buildScene } from "@/engine/render/scene/build-scene";
import { getSceneBounds } from "@/engine/render/scene/scene-bounds";

import { type ExportSource, getOutputSize } from "./export-source";

const ANTIALIASING_MARGIN_PX = 2;

export interface CroppedSource extends ExportSource {
  readonly bounds: Bounds;
  /** `bounds` in whole pixels of the uncropped output. */
  readonly pixelBounds: Bounds;
}

function scaleBounds({ minX, minY, maxX, maxY }: Bounds, scaleX: number, scaleY: number): Bounds {
  return { minX: minX * scaleX, minY: minY * scaleY, maxX: maxX * scaleX, maxY: maxY * scaleY };
}

/** Returns `layer` without the settings that a layered format stores apart from its pixels. */
export function resetCompositing(layer: Layer): Layer {
  return { ...layer, visible: true, opacity: 1, blendMode: "normal", clipped: false };
}

/** Returns a source that shows only `layers`. */
export function replaceLayers(
  source: ExportSource,
  layers: readonly Layer[],
  backgroundVisible: boolean = false,
): ExportSource {
  return { ...source, drawing: { ...source.drawing, backgroundVisible, layers } };
}

/** By default, crops to the paint. Returns null if `canvasBounds` covers no pixel of the canvas. */
export function cropSource(
  source: ExportSource,
  canvasBounds: Bounds = getSceneBounds(buildScene(source.drawing)),
): CroppedSource | null {
  if (isEmptyBounds(canvasBounds)) return null;
  const size = getOutputSize(source);
  const scaleX = size.width / source.drawing.width;
  const scaleY = size.height / source.drawing.height;
  const paddedBounds = expandBounds(
    scaleBounds(canvasBounds, scaleX, scaleY),
    ANTIALIASING_MARGIN_PX,
  );
  const pixelBounds = roundBoundsOutward(intersectBounds(paddedBounds, createSizeBounds(size)));
  if (pixelBounds.maxX <= pixelBounds.minX || pixelBounds.maxY <= pixelBounds.minY) return null;
  return { ...source, pixelBounds, bounds: scaleBounds(pixelBounds, 1 / scaleX, 1 / scaleY) };
}
