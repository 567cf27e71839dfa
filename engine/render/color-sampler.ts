import { evaluateDrawing } from "@/engine/animation/evaluate-drawing";
import { convertToLayerSpace } from "@/engine/animation/layer-space";
import { getLayerStartMs } from "@/engine/animation/timeline";
import { createCenterlineTracer } from "@/engine/brush/centerline";
import {
  type ColorSampler,
  computeLanePoints,
  encodeSampledColors,
  type PackedColor,
  selectSampledNodes,
} from "@/engine/brush/color-sampling";
import { decodePoints } from "@/engine/brush/point-codec";
import type { StrokeStyle } from "@/engine/brush/stroke-data";
import { createDataView } from "@/engine/bytes";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ElementId, Stroke } from "@/engine/drawing/element";
import type { ElementList } from "@/engine/drawing/element-list";
import { createPaintLayer, type LayerId } from "@/engine/drawing/layer";
import { getElementLayer, getLayerPath, selectLayersUpTo } from "@/engine/drawing/layer-tree";
import { applyModifiersToPoint, computeLocalScale } from "@/engine/drawing/placement";
import { type Bounds, getBoundsCenter } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { type Job, runJobSync } from "@/engine/jobs/job";

import { CHANNEL_COUNT } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { type RenderedDrawing, updateRegion } from "./render-region";
import type { NativeResource } from "./resource-cache";

const TILE_TEXEL_COUNT = 128;
const MIN_TEXELS_PER_DIAMETER = 10;

interface CachedTile extends NativeResource {
  rendered: RenderedDrawing | null;
}

/** A low-resolution copy of a drawing. Each tile is rendered and read back once. */
interface SampleTiles {
  /** Renders the tile that contains `point`, so that `sampleColor` does not block on it. */
  loadTile(point: Point): Job<DataView>;
  readonly sampleColor: ColorSampler;
}

/** Draws only what changed since the last stroke sampled `bounds`, so repainting an area stays fast. */
function* renderTilePixels(
  context: RenderContext,
  drawing: Drawing,
  bounds: Bounds,
): Job<Uint8Array> {
  const entry = context.resources.getResource<CachedTile>(
    ["sampleTile", drawing.colorProfile, bounds.minX, bounds.minY, bounds.maxX].join(),
    () => ({ rendered: null, dispose: () => undefined }),
    () => TILE_TEXEL_COUNT ** 2 * CHANNEL_COUNT,
  );
  const scale = TILE_TEXEL_COUNT / (bounds.maxX - bounds.minX);
  entry.rendered = yield* updateRegion(context, drawing, { bounds, scale }, entry.rendered);
  return entry.rendered.image.pixels;
}

function createSampleTiles(
  context: RenderContext,
  drawing: Drawing,
  diameterPx: number,
): SampleTiles {
  const texelPx = 2 ** Math.max(0, Math.floor(Math.log2(diameterPx / MIN_TEXELS_PER_DIAMETER)));
  const tilePx = texelPx * TILE_TEXEL_COUNT;
  const tiles = new Map<string, DataView>();
  const getTileStart = (coordinate: number): number => Math.floor(coordinate / tilePx) * tilePx;

  function* loadTile(point: Point): Job<DataView> {
    const minX = getTileStart(point.x);
    const minY = getTileStart(point.y);
    let tile = tiles.get(`${minX},${minY}`);
    if (!tile) {
      const bounds = { minX, minY, maxX: minX + tilePx, maxY: minY + tilePx };
      tile = createDataView(yield* renderTilePixels(context, drawing, bounds));
      tiles.set(`${minX},${minY}`, tile);
    }
    return tile;
  }

  function sampleColor({ x, y }: Point): PackedColor {
    const minX = getTileStart(x);
    const minY = getTileStart(y);
    const tile = tiles.get(`${minX},${minY}`) ?? runJobSync(loadTile({ x, y }));
    const column = Math.floor(x / texelPx) - minX / texelPx;
    const row = Math.floor(y / texelPx) - minY / texelPx;
    return tile.getUint32((row * TILE_TEXEL_COUNT + column) * CHANNEL_COUNT);
  }

  return { loadTile, sampleColor };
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

/** Returns the sampler for a new stroke on top of the layer or mask `layerId`. */
export function createColorSampler(
  context: RenderContext,
  drawing: Drawing,
  layerId: LayerId,
  style: StrokeStyle,
): ColorSampler {
  const paint = selectPaintBeneath(drawing, layerId, Infinity, style.brushSnapshot.sampleBelow);
  return createSampleTiles(context, paint, style.diameterPx).sampleColor;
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
    for (const localPoint of computeLanePoints(stroke, node)) {
      const point = applyModifiersToPoint(modifiers, localPoint);
      yield* tiles.loadTile(point);
      colors.push(tiles.sampleColor(point));
    }
    yield;
  }
  return encodeSampledColors(colors);
}
