import type { LayerMaskData, Layer as PsdLayer } from "ag-psd";

import { BLACK, replaceAlpha, WHITE } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createMaskLayer, type MaskLayer } from "@/engine/drawing/layer";
import { createSizeBounds, getBoundsCorners, uniteBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";

import { computeHiddenPolygons, createFill, type Polygon } from "./import-vectors";
import { readChannels } from "./read-pixels";
import type { PsdImport } from "./read-psd";

const MASK_CHANNEL_ID = -2;
const REAL_MASK_CHANNEL_ID = -3;
const GRAYSCALE_COLOR_MODE = 1;

/** Where `layer.mask` is rendered from the vector mask, `realMask` holds the painted one. */
function getPaintedMask({ mask, realMask }: PsdLayer): LayerMaskData | undefined {
  return realMask ?? (mask?.fromVectorData ? undefined : mask);
}

/** Returns the rectangle that contains the canvas and the pixels of `layer`. */
function getMaskedArea({ psd }: PsdImport, layer: PsdLayer): Polygon {
  const { left: minX = 0, top: minY = 0, right: maxX = 0, bottom: maxY = 0 } = layer;
  return getBoundsCorners(uniteBounds(createSizeBounds(psd), { minX, minY, maxX, maxY }));
}

function* readPaintedMask(
  state: PsdImport,
  layer: PsdLayer,
  mask: LayerMaskData,
): Job<DrawingElement[]> {
  if (!layer.rawData) return [];
  const channelId = mask === layer.realMask ? REAL_MASK_CHANNEL_ID : MASK_CHANNEL_ID;
  const channels = layer.rawData.channels
    .filter(({ id }) => id === channelId)
    .map((channel) => ({ ...channel, id: 0 }));
  const grayscaleData = { ...layer.rawData, colorMode: GRAYSCALE_COLOR_MODE, channels };
  const tiles = yield* readChannels({ ...state, conversion: null }, grayscaleData, mask);
  const density = layer.mask?.userMaskDensity ?? 1;
  if (density === 1) return tiles;
  const area = getMaskedArea(state, layer);
  return [...tiles, createFill(tiles.length + 1, replaceAlpha(WHITE, 1 - density), [area])];
}

/** Merges the painted mask and the vector mask. If only one of two is enabled, keeps that one. */
export function* convertMask(state: PsdImport, layer: PsdLayer): Job<MaskLayer | null> {
  // The stored pixels of a shape are already cut to its path, and include its outline.
  const isRenderedShape = layer.vectorFill && layer.right !== layer.left;
  const vectorMask = isRenderedShape ? undefined : layer.vectorMask;
  const paintedMask = getPaintedMask(layer);
  if (!paintedMask && !vectorMask) return null;

  const isPaintedEnabled = paintedMask !== undefined && !paintedMask.disabled;
  const isVectorEnabled = vectorMask !== undefined && !vectorMask.disable;
  const enabled = isPaintedEnabled || isVectorEnabled;
  const keepsPainted = paintedMask !== undefined && isPaintedEnabled === enabled;
  const elements = keepsPainted ? yield* readPaintedMask(state, layer, paintedMask) : [];
  if (vectorMask && isVectorEnabled === enabled) {
    const area = getMaskedArea(state, layer);
    const polygons = computeHiddenPolygons(state.renderContext.skia, vectorMask, area);
    const color = replaceAlpha(BLACK, layer.mask?.vectorMaskDensity ?? 1);
    if (polygons.length > 0) elements.push(createFill(elements.length + 1, color, polygons));
  }
  return createMaskLayer({
    id: state.createLayerId(),
    enabled,
    baseLuminance: keepsPainted ? (paintedMask.defaultColor ?? 0) / 0xff : 1,
    elements: createElementList(elements),
  });
}
