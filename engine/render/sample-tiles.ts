import type { ColorSampler, PackedColor } from "@/engine/brush/color-sampling";
import { createDataView } from "@/engine/bytes";
import type { Drawing } from "@/engine/drawing/drawing";
import {
  type Bounds,
  createSizeBounds,
  expandBounds,
  getBoundsCenter,
  hasOverlap,
  intersectBounds,
} from "@/engine/geometry/bounds";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { type Job, runJobSync } from "@/engine/jobs/job";
import { memoizeByIdentity } from "@/engine/memoize";

import { CHANNEL_COUNT } from "./pixel-image";
import { ANTIALIAS_MARGIN_PX } from "./raster/raster-pass";
import type { RenderContext } from "./render-context";
import { type RenderedDrawing, updateRegion } from "./render-region";
import type { NativeResource } from "./resource-cache";
import { buildScene } from "./scene/build-scene";
import { getSceneBounds } from "./scene/scene-bounds";
import { diffScenes } from "./scene/scene-diff";

const TILE_TEXEL_COUNT = 128;
const MIN_TEXELS_PER_DIAMETER = 10;
/** More than the columns of any canvas, so that each tile has its own key. */
const TILE_KEY_STRIDE = 2 ** 16;
const TRANSPARENT_PIXELS = new Uint8Array(TILE_TEXEL_COUNT ** 2 * CHANNEL_COUNT);

interface CachedTile extends NativeResource {
  rendered: RenderedDrawing | null;
}

/** A low-resolution copy of a drawing, from which a wet brush picks up color. */
export interface SampleTiles {
  /** The side of a tile, in canvas pixels. */
  readonly tileSizePx: number;
  /** Loads the tiles that touch `bounds`, central ones first. It yields only if it must render. */
  loadTiles(bounds: Bounds): Job;
  /** Blocks to load the tile if `loadTiles` has not. */
  readonly sampleColor: ColorSampler;
}

/** Sharing the scenes lets all tiles share one comparison of them. */
const getScene = memoizeByIdentity((drawing: Drawing) => buildScene(drawing));

function hasEqualPixels(previous: Drawing, next: Drawing, bounds: Bounds): boolean {
  return (
    previous.width === next.width &&
    previous.height === next.height &&
    !hasOverlap(diffScenes(getScene(previous), getScene(next)).dirtyBounds, bounds)
  );
}

/** Draws only what changed since `bounds` was last loaded, so repainting an area stays fast. */
function* loadTilePixels(
  context: RenderContext,
  drawing: Drawing,
  bounds: Bounds,
): Job<Uint8Array> {
  const scale = TILE_TEXEL_COUNT / (bounds.maxX - bounds.minX);
  const paddedBounds = expandBounds(bounds, ANTIALIAS_MARGIN_PX / scale);
  const paintBounds = intersectBounds(getSceneBounds(getScene(drawing)), createSizeBounds(drawing));
  if (!hasOverlap(paintBounds, paddedBounds)) return TRANSPARENT_PIXELS;

  const entry = context.resources.getResource<CachedTile>(
    ["sampleTile", drawing.colorProfile, bounds.minX, bounds.minY, bounds.maxX].join(),
    () => ({ rendered: null, dispose: () => undefined }),
    () => TRANSPARENT_PIXELS.length,
  );
  if (entry.rendered && hasEqualPixels(entry.rendered.drawing, drawing, paddedBounds)) {
    entry.rendered = { ...entry.rendered, drawing };
  } else {
    yield;
    entry.rendered = yield* updateRegion(context, drawing, { bounds, scale }, entry.rendered);
  }
  return entry.rendered.image.pixels;
}

/** `diameterPx` is that of the brush, which sets the resolution. */
export function createSampleTiles(
  context: RenderContext,
  drawing: Drawing,
  diameterPx: number,
): SampleTiles {
  const texelPx = 2 ** Math.max(0, Math.floor(Math.log2(diameterPx / MIN_TEXELS_PER_DIAMETER)));
  const tileSizePx = texelPx * TILE_TEXEL_COUNT;
  const tiles = new Map<number, DataView>();
  const getTileIndex = (coordinate: number): number => Math.floor(coordinate / tileSizePx);
  const getTileKey = (column: number, row: number): number => row * TILE_KEY_STRIDE + column;

  function getTileBounds(column: number, row: number): Bounds {
    const minX = column * tileSizePx;
    const minY = row * tileSizePx;
    return { minX, minY, maxX: minX + tileSizePx, maxY: minY + tileSizePx };
  }

  function* loadTile(column: number, row: number): Job<DataView> {
    const tile = createDataView(
      yield* loadTilePixels(context, drawing, getTileBounds(column, row)),
    );
    tiles.set(getTileKey(column, row), tile);
    return tile;
  }

  function* loadTiles(bounds: Bounds): Job {
    const missingTiles: { column: number; row: number; distancePx: number }[] = [];
    for (let row = getTileIndex(bounds.minY); row * tileSizePx <= bounds.maxY; row++) {
      for (let column = getTileIndex(bounds.minX); column * tileSizePx <= bounds.maxX; column++) {
        if (tiles.has(getTileKey(column, row))) continue;
        const tileCenter = getBoundsCenter(getTileBounds(column, row));
        const distancePx = computeDistance(tileCenter, getBoundsCenter(bounds));
        missingTiles.push({ column, row, distancePx });
      }
    }
    missingTiles.sort((first, second) => first.distancePx - second.distancePx);
    for (const { column, row } of missingTiles) yield* loadTile(column, row);
  }

  function sampleColor({ x, y }: Point): PackedColor {
    const column = getTileIndex(x);
    const row = getTileIndex(y);
    const tile = tiles.get(getTileKey(column, row)) ?? runJobSync(loadTile(column, row));
    const texelX = Math.floor(x / texelPx) - column * TILE_TEXEL_COUNT;
    const texelY = Math.floor(y / texelPx) - row * TILE_TEXEL_COUNT;
    return tile.getUint32((texelY * TILE_TEXEL_COUNT + texelX) * CHANNEL_COUNT);
  }

  return { tileSizePx, loadTiles, sampleColor };
}
