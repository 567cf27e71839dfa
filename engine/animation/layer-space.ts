// The elements of a track are stored as drawn, in "layer space". Its keyframes map them to the canvas.
// Each function here takes the result of `evaluateDrawing`.
import type { Drawing } from "@/engine/drawing/drawing";
import { createGroupLayer, type LayerId } from "@/engine/drawing/layer";
import { findLayer, getLayerPath } from "@/engine/drawing/layer-tree";
import { invertMatrix, type Matrix, transformPoint } from "@/engine/geometry/matrix";
import { convertCanvasToScreen, type Viewport } from "@/engine/geometry/viewport";

import { NEUTRAL_VALUES } from "./keyframes";

/** Returns the matrix from the space of `layerId` to the canvas, or null if the two are the same. */
export function findLayerMatrix(drawing: Drawing, layerId: LayerId): Matrix | null {
  if (!findLayer(drawing, layerId)) return null;
  const groups = getLayerPath(drawing, layerId).filter((layer) => layer.kind === "group");
  return groups.find((group) => group.appearance)?.appearance?.matrix ?? null;
}

/** Returns `drawing` transformed so that it lines up with the elements of `layerId`. */
export function convertToLayerSpace(drawing: Drawing, layerId: LayerId): Drawing {
  const layerToCanvas = findLayerMatrix(drawing, layerId);
  if (!layerToCanvas) return drawing;
  const appearance = {
    matrix: invertMatrix(layerToCanvas),
    blurSigmaPx: 0,
    tint: NEUTRAL_VALUES.tint,
  };
  return {
    ...drawing,
    layers: [
      createGroupLayer({
        id: 0,
        name: "",
        passThrough: false,
        children: drawing.layers,
        appearance,
      }),
    ],
  };
}

/** Returns the viewport that maps layer space to the screen. `layerToCanvas` must be a similarity. */
export function composeViewport(viewport: Viewport, layerToCanvas: Matrix): Viewport {
  const [scaledCosine, , , scaledSine] = layerToCanvas;
  const rotationRad = Math.atan2(scaledSine, scaledCosine);
  return {
    ...viewport,
    zoom: viewport.zoom * Math.hypot(scaledCosine, scaledSine),
    rotationRad: viewport.rotationRad + (viewport.flipped ? -rotationRad : rotationRad),
    origin: convertCanvasToScreen(viewport, transformPoint(layerToCanvas, { x: 0, y: 0 })),
  };
}
