import { evaluateDrawing } from "@/engine/animation/evaluate-drawing";
import { convertToLayerSpace } from "@/engine/animation/layer-space";
import { getLayerStartMs } from "@/engine/animation/timeline";
import { createCenterlineTracer } from "@/engine/brush/centerline";
import {
  computeLanePoints,
  encodeSampledColors,
  type PackedColor,
  selectSampledNodes,
} from "@/engine/brush/color-sampling";
import { decodePoints } from "@/engine/brush/point-codec";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ElementId, Stroke } from "@/engine/drawing/element";
import type { ElementList } from "@/engine/drawing/element-list";
import { createPaintLayer, type LayerId } from "@/engine/drawing/layer";
import { getElementLayer, getLayerPath, selectLayersUpTo } from "@/engine/drawing/layer-tree";
import { applyModifiersToPoint, computeLocalScale } from "@/engine/drawing/placement";
import { computePointBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";

import type { RenderContext } from "./render-context";
import { createSampleTiles, type SampleTiles } from "./sample-tiles";

export interface SamplingOptions {
  readonly diameterPx: number;
  readonly sampleBelow: boolean;
}

function selectElementsBefore(list: ElementList, elementId: ElementId): ElementList {
  return list
    .filter((chunk) => chunk[0].id < elementId)
    .map((chunk) =>
      chunk[chunk.length - 1].id < elementId ? chunk : chunk.filter(({ id }) => id < elementId),
    );
}

/** Returns the paint that the element `elementId` can pick up. The paper is not paint. */
function selectPaintBeneath(
  drawing: Drawing,
  layerId: LayerId,
  elementId: ElementId,
  includesLayersBelow: boolean,
): Drawing {
  const layer = getElementLayer(drawing, layerId);
  const elements = selectElementsBefore(layer.elements, elementId);
  const plainLayer = createPaintLayer({ id: layerId, name: "", elements });
  if (layer.kind === "mask") {
    const gray = layer.baseLuminance;
    return {
      ...drawing,
      layers: [plainLayer],
      backgroundVisible: true,
      backgroundColor: [gray, gray, gray, 1],
    };
  }
  const visibleDrawing = convertToLayerSpace(
    evaluateDrawing(drawing, getLayerStartMs(drawing, layerId)),
    layerId,
  );
  const layers = includesLayersBelow
    ? selectLayersUpTo(visibleDrawing.layers, getLayerPath(visibleDrawing, layerId), plainLayer)
    : [plainLayer];
  return { ...drawing, layers, backgroundVisible: false };
}

/** Returns the paint that a new stroke on top of the layer or mask `layerId` can pick up. */
export function createLayerSampleTiles(
  context: RenderContext,
  drawing: Drawing,
  layerId: LayerId,
  { diameterPx, sampleBelow }: SamplingOptions,
): SampleTiles {
  const paint = selectPaintBeneath(drawing, layerId, Infinity, sampleBelow);
  return createSampleTiles(context, paint, diameterPx);
}

/** Returns new `sampledColors` for a wet `stroke`, from what lies beneath it where it now appears. */
export function* resampleStrokeColors(
  context: RenderContext,
  drawing: Drawing,
  layerId: LayerId,
  stroke: Stroke,
): Job<Uint8Array> {
  const { brushSnapshot: brush, modifiers } = stroke;
  const paint = selectPaintBeneath(drawing, layerId, stroke.id, brush.sampleBelow);
  const scale = computeLocalScale(modifiers, getBoundsCenter(stroke.localBounds));
  const tiles = createSampleTiles(context, paint, stroke.diameterPx * scale);
  const nodes = createCenterlineTracer(stroke, decodePoints(stroke)).traceRemainder();
  const colors: PackedColor[] = [];
  for (const node of selectSampledNodes(stroke, nodes, 0)) {
    const points = computeLanePoints(stroke, node).map((point) =>
      applyModifiersToPoint(modifiers, point),
    );
    yield* tiles.loadTiles(computePointBounds(points));
    colors.push(...points.map(tiles.sampleColor));
    yield;
  }
  return encodeSampledColors(colors);
}
