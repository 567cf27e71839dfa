import type { SkImage } from "@shopify/react-native-skia";

import type { FrameSource } from "@/engine/animation/frame-source";
import { WHITE } from "@/engine/color/color";
import type { Bounds } from "@/engine/geometry/bounds";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { ignoreCancellation, type Scheduler } from "@/engine/jobs/scheduler";
import { CHANNEL_COUNT } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";

import { createFrameRenderer, LAYER_CACHE_BYTE_COUNT } from "./frame-renderer";

/** For the cached frames, the frame being rendered and the renderer's layer cache together. */
const PLAYBACK_BUDGET_BYTE_COUNT = 192_000_000;
export const FRAME_BUDGET_BYTE_COUNT = PLAYBACK_BUDGET_BYTE_COUNT - LAYER_CACHE_BYTE_COUNT;

interface FrameTile {
  readonly image: SkImage;
  readonly bounds: Bounds;
}

export interface CachedFrame {
  readonly frameIndex: number;
  readonly tiles: readonly FrameTile[];
}

export interface FrameCacheOptions {
  readonly context: RenderContext;
  readonly scheduler: Scheduler;
  readonly source: FrameSource;
  readonly frameSize: Size;
  /** Limits the read-ahead below what the budget allows. With 1, only the current frame is rendered. */
  readonly maxFrameCount?: number;
  readonly onError: (error: unknown) => void;
}

/** Renders the frames that follow the playhead, wrapping around at the end. */
export interface FrameCache {
  readonly frameSize: Size;
  /** `isPlaying` makes the cache skip the frames that would be finished too late. */
  setPlayhead(frameIndex: number, isPlaying: boolean): void;
  /** Returns the last cached frame at or before the playhead. */
  findFrame(): CachedFrame | null;
  isFilled(): boolean;
  getByteCount(): number;
  dispose(): void;
}

function disposeTiles(tiles: readonly FrameTile[]): void {
  tiles.forEach(({ image }) => image.dispose());
}

export function createFrameCache(
  { context, scheduler, source, frameSize, maxFrameCount = Infinity, onError }: FrameCacheOptions,
  onFrameRendered: () => void,
): FrameCache {
  const frameByteCount = frameSize.width * frameSize.height * CHANNEL_COUNT;
  const budgetFrameCount = Math.floor(FRAME_BUDGET_BYTE_COUNT / frameByteCount) - 1;
  const capacity = Math.max(1, Math.min(budgetFrameCount, maxFrameCount, source.frameCount));
  const renderer = createFrameRenderer(context, frameSize, WHITE);
  const frames = new Map<number, CachedFrame>();
  const controller = new AbortController();
  let fillJob: Job | null = null;
  let playheadIndex = 0;
  let playedCount = 0;
  /** How far the playhead moved while the last frame was rendered. */
  let leadCount = 0;

  function findMissingIndex(): number | null {
    for (let distance = Math.min(leadCount, capacity - 1); distance < capacity; distance++) {
      const frameIndex = (playheadIndex + distance) % source.frameCount;
      if (!frames.has(frameIndex)) return frameIndex;
    }
    return null;
  }

  /** Evicts the frame whose next use is furthest away. */
  function evictFrame(): void {
    const getDistance = ({ frameIndex }: CachedFrame): number =>
      (frameIndex - playheadIndex + source.frameCount) % source.frameCount;
    const frame = [...frames.values()].reduce((furthest, candidate) =>
      getDistance(candidate) > getDistance(furthest) ? candidate : furthest,
    );
    frames.delete(frame.frameIndex);
    disposeTiles(frame.tiles);
  }

  function* renderFrame(frameIndex: number): Job<CachedFrame> {
    const drawing = yield* source.getFrame(frameIndex, Math.max(frameSize.width, frameSize.height));
    const tiles: FrameTile[] = [];
    try {
      yield* renderer.renderTiles(drawing, (textureImage, bounds) => {
        // The on-screen canvas draws on another thread, which cannot use this thread's textures.
        const image = textureImage.makeNonTextureImage();
        if (!image)
          throw new Error(`makeNonTextureImage returned null for frameIndex ${frameIndex}`);
        tiles.push({ image, bounds });
      });
      return { frameIndex, tiles: tiles.splice(0) };
    } finally {
      disposeTiles(tiles);
    }
  }

  function* fillCache(): Job {
    for (
      let frameIndex = findMissingIndex();
      frameIndex !== null;
      frameIndex = findMissingIndex()
    ) {
      playedCount = 0;
      const frame = yield* renderFrame(frameIndex);
      leadCount = playedCount;
      if (frames.size === capacity) evictFrame();
      frames.set(frameIndex, frame);
      onFrameRendered();
    }
    fillJob = null;
  }

  return {
    frameSize,
    setPlayhead(frameIndex, isPlaying) {
      if (isPlaying) playedCount += Math.max(0, frameIndex - playheadIndex);
      else playedCount = leadCount = 0;
      playheadIndex = frameIndex;
      if (fillJob || findMissingIndex() === null) return;
      fillJob = fillCache();
      scheduler
        .runJob(fillJob, { priority: "interactive", signal: controller.signal })
        .catch(ignoreCancellation)
        .catch(onError);
    },
    findFrame() {
      const earlierIndexes = [...frames.keys()].filter((frameIndex) => frameIndex <= playheadIndex);
      return frames.get(Math.max(...earlierIndexes)) ?? null;
    },
    isFilled: () => fillJob === null,
    getByteCount: () => frames.size * frameByteCount,
    dispose() {
      controller.abort();
      fillJob?.return();
      frames.forEach(({ tiles }) => disposeTiles(tiles));
      frames.clear();
      renderer.dispose();
    },
  };
}
