import { hasOverlap } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import type { ResourceCache } from "@/engine/render/resource-cache";
import { diffScenes } from "@/engine/render/scene/scene-diff";
import type { SceneNode, SceneNodeOfKind } from "@/engine/render/scene/scene-node";
import { TILE_BYTE_COUNT } from "@/engine/render/surface-pool";

import type { Raster } from "./raster";
import type { Region } from "./raster-pass";

/** An undo from a checkpoint redraws at most this many strokes. */
const CHECKPOINT_INTERVAL_APPEND_COUNT = 24;

/** A raster and the scene that it shows. */
export interface RenderedScene {
  readonly scene: SceneNode;
  readonly raster: Raster;
}

interface TileSlot {
  rendered: RenderedScene | null;
  /** For a checkpoint, how many more appends it is kept for. */
  remainingAppendCount: number;
  dispose(): void;
}

function getSlot(cache: ResourceCache, name: string, tile: Region): TileSlot {
  const { minX, minY, maxX, maxY } = tile.pixelBounds;
  const key = [name, minX, minY, maxX, maxY, ...tile.canvasToPixel].join();
  const createSlot = (): TileSlot => ({
    rendered: null,
    remainingAppendCount: 0,
    dispose() {
      this.rendered?.raster.dispose();
    },
  });
  return cache.getResource(key, createSlot, () => TILE_BYTE_COUNT);
}

/** Disposes of every tile of the cache node with `cacheKey`. */
export function evictCachedTiles(cache: ResourceCache, cacheKey: string): void {
  cache.evictResources((key) => String(key).startsWith(`${cacheKey},`));
}

/** True if `previous` differs from `scene` inside `region`. */
export function isStale(previous: SceneNode, scene: SceneNode, region: Region): boolean {
  return hasOverlap(diffScenes(previous, scene).dirtyBounds, region.canvasBounds);
}

/** True if `scene` can be drawn over `base` without redrawing any of it. */
function canExtend(base: RenderedScene | null, scene: SceneNode, tile: Region): boolean {
  if (!base) return false;
  return diffScenes(base.scene, scene).appendedNode !== null || !isStale(base.scene, scene, tile);
}

/** Decides what to draw `scene` over, and whether `previous` becomes the next checkpoint. */
function planUpdate(
  previous: RenderedScene,
  checkpoint: TileSlot,
  scene: SceneNode,
  tile: Region,
): { base: RenderedScene | null; replacesCheckpoint: boolean; remainingAppendCount: number } {
  const { remainingAppendCount } = checkpoint;
  if (canExtend(previous, scene, tile)) {
    return {
      base: previous,
      replacesCheckpoint: remainingAppendCount === 0,
      remainingAppendCount: (remainingAppendCount || CHECKPOINT_INTERVAL_APPEND_COUNT) - 1,
    };
  }
  return canExtend(checkpoint.rendered, scene, tile)
    ? { base: checkpoint.rendered, replacesCheckpoint: false, remainingAppendCount }
    : { base: previous, replacesCheckpoint: true, remainingAppendCount: 0 };
}

/**
 * Returns the raster of `node` in `tile`, which `cache` owns. A checkpoint is an earlier raster, from
 * which an undo starts instead of redrawing all the strokes beneath the removed one.
 */
export function* updateCachedTile(
  cache: ResourceCache,
  node: SceneNodeOfKind<"cache">,
  tile: Region,
  renderOverBase: (base: RenderedScene | null) => Job<Raster>,
): Job<Raster> {
  const [scene] = node.children;
  const slot = getSlot(cache, node.cacheKey, tile);
  const previous = slot.rendered;
  if (previous && !isStale(previous.scene, scene, tile)) return previous.raster;

  if (!previous || !node.keepsCheckpoint) {
    slot.rendered = { scene, raster: yield* renderOverBase(previous) };
    previous?.raster.dispose();
    return slot.rendered.raster;
  }

  const checkpoint = getSlot(cache, `${node.cacheKey}Checkpoint`, tile);
  const plan = planUpdate(previous, checkpoint, scene, tile);
  slot.rendered = { scene, raster: yield* renderOverBase(plan.base) };
  checkpoint.remainingAppendCount = plan.remainingAppendCount;
  if (plan.replacesCheckpoint) {
    checkpoint.dispose();
    checkpoint.rendered = previous;
  } else {
    previous.raster.dispose();
  }
  return slot.rendered.raster;
}
