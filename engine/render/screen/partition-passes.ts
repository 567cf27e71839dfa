import { isPlainOutlineBrush } from "@/engine/brush/brush";
import type { Drawing } from "@/engine/drawing/drawing";
import type { DrawingElement, Stroke } from "@/engine/drawing/element";
import { getElementIds, removeElements } from "@/engine/drawing/element-list";
import type { Layer, LayerId, PaintLayer } from "@/engine/drawing/layer";
import { getElementLayer, replaceLayer } from "@/engine/drawing/layer-tree";

/** react-native-svg redraws a whole root in software, so it gets only what it can draw in a frame. */
export const MAX_VECTOR_POINT_COUNT = 6000;
/** The least cost of a stroke, because each one is a native view however few points it has. */
const MIN_POINT_COST = 30;
/** React computes the path of a stroke in one step, whereas the raster pass slices that work. */
export const MAX_VECTOR_STROKE_POINT_COUNT = 600;

export interface VectorStroke {
  readonly layerId: LayerId;
  readonly stroke: Stroke;
}

export interface PassPartition {
  /** In paint order. Drawn over `rasterDrawing`, they give the whole drawing. */
  readonly vectorStrokes: readonly VectorStroke[];
  readonly rasterDrawing: Drawing;
}

function isVectorStroke(element: DrawingElement): element is Stroke {
  return (
    element.kind === "stroke" &&
    element.pointCount <= MAX_VECTOR_STROKE_POINT_COUNT &&
    element.color[3] === 1 &&
    element.modifiers.length === 0 &&
    element.sampledColors === null &&
    !element.preservesAlpha &&
    !element.clipPath &&
    isPlainOutlineBrush(element.brushSnapshot)
  );
}

/** Yields the visible paint layers top first, and null for each layer that needs the compositor. */
function* iterateFromTop(layers: readonly Layer[]): Generator<PaintLayer | null> {
  for (const layer of layers.filter(({ visible }) => visible).reverse()) {
    const isPlain =
      layer.blendMode === "normal" && layer.opacity === 1 && !layer.clipped && !layer.mask?.enabled;
    if (isPlain && layer.kind === "group" && !layer.appearance)
      yield* iterateFromTop(layer.children);
    else yield isPlain && layer.kind === "paint" ? layer : null;
  }
}

/** Yields, top first, the layers that have no compositing applied to or above them. */
function* iteratePlainTopLayers(drawing: Drawing): Generator<PaintLayer> {
  if (drawing.colorProfile !== "srgb") return;
  for (const layer of iterateFromTop(drawing.layers)) {
    if (!layer) return;
    yield layer;
  }
}

/** True if an opaque stroke added to `layerId` can be drawn over everything else. */
export function isTopmostVectorLayer(drawing: Drawing, layerId: LayerId): boolean {
  for (const layer of iteratePlainTopLayers(drawing)) {
    if (layer.id === layerId) return true;
    if (layer.elements.length > 0) return false;
  }
  return false;
}

function* iterateVectorStrokes(
  drawing: Drawing,
  rasterLayerId: LayerId | null,
): Generator<VectorStroke> {
  let pointCount = 0;
  for (const layer of iteratePlainTopLayers(drawing)) {
    if (layer.id === rasterLayerId) return;
    for (const chunk of [...layer.elements].reverse()) {
      for (const element of [...chunk].reverse()) {
        if (!isVectorStroke(element)) return;
        pointCount += Math.max(element.pointCount, MIN_POINT_COST);
        if (pointCount > MAX_VECTOR_POINT_COUNT) return;
        yield { layerId: layer.id, stroke: element };
      }
    }
  }
}

/**
 * Gives the topmost strokes to the vector pass, down to the first element that it cannot draw.
 * `rasterLayerId` names a layer whose live mark is in the raster pass, which must draw all below it.
 */
export function partitionPasses(
  drawing: Drawing,
  rasterLayerId: LayerId | null = null,
): PassPartition {
  const vectorStrokes = [...iterateVectorStrokes(drawing, rasterLayerId)].reverse();
  let rasterDrawing = drawing;
  for (const layerId of new Set(vectorStrokes.map((entry) => entry.layerId))) {
    const layer = getElementLayer(drawing, layerId);
    const strokes = vectorStrokes
      .filter((entry) => entry.layerId === layerId)
      .map((entry) => entry.stroke);
    rasterDrawing = replaceLayer(rasterDrawing, {
      ...layer,
      elements: removeElements(layer.elements, getElementIds(strokes)),
    });
  }
  return { vectorStrokes, rasterDrawing };
}
