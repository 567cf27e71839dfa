import type { FrameSource } from "@/engine/animation/frame-source";
import { convertIndexToTimeMs } from "@/engine/animation/timeline";
import { WHITE } from "@/engine/color/color";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import type { JobOptions, Scheduler } from "@/engine/jobs/scheduler";
import { clearKeyedResources } from "@/engine/render/elements/cache-key";
import type { RenderContext } from "@/engine/render/render-context";

import { type CachedFrame, compressFrame, renderFrame } from "./cached-frame";
import { createFrameRenderer } from "./frame-renderer";
import { createFrameStore, type FrameKey, type StoredFrame } from "./frame-store";
import {
  getPreloadFrameCount,
  getRawByteCount,
  getReservedByteCount,
  PLAYBACK_BUDGET_BYTE_COUNT,
} from "./playback-budget";
import { countPrerollFrames } from "./preroll";

/** After this many frames, the shared resources are mostly geometry that is not drawn again. */
const LONG_FILL_FRAME_COUNT = 60;

export interface FrameCacheOptions {
  readonly context: RenderContext;
  readonly scheduler: Scheduler;
  readonly source: FrameSource;
  readonly frameSize: Size;
  readonly getTimeMs: () => number;
  /** Of the cached frames. The default is all that the playback budget allows. */
  readonly maxByteCount?: number;
  /** Rendering stops after an error, until the playhead is next set. */
  readonly onError: (error: unknown) => void;
}

/** Renders the frames that follow the playhead, wrapping around at the end. */
export interface FrameCache {
  readonly frameSize: Size;
  getSource(): FrameSource;
  /** Stops rendering. The frames whose keys also occur in `source` stay cached. */
  setSource(source: FrameSource): void;
  /** Renders from `frameIndex` as a background job. */
  prepareFrames(frameIndex: number): void;
  /** Renders as an interactive job. `skipsLateFrames` leaves out those that would finish too late. */
  setPlayhead(frameIndex: number, skipsLateFrames: boolean): void;
  stopRendering(): void;
  /** Returns the last cached frame at or before the playhead. */
  findFrame(): StoredFrame | null;
  /** Returns the cached frames among the few that follow the playhead. */
  listNextFrames(): CachedFrame[];
  /** Estimates how many more frames must be cached for playback from the playhead not to stall. */
  countFramesToPrepare(): number;
  /** `listener` is called after each rendered frame. */
  subscribe(listener: () => void): () => void;
  getByteCount(): number;
  dispose(): void;
}

export function createFrameCache(options: FrameCacheOptions): FrameCache {
  const { frameSize, getTimeMs } = options;
  const { maxByteCount = PLAYBACK_BUDGET_BYTE_COUNT - getReservedByteCount(frameSize) } = options;
  const renderer = createFrameRenderer(options.context, frameSize, WHITE);
  const store = createFrameStore();
  const fillJob = createRestartableJob(options.scheduler);
  const listeners = new Set<() => void>();
  let { source } = options;
  /** Filled in order by the job, and only for a source that has keys. */
  let keys: FrameKey[] = [];
  const indexesByKey = new Map<FrameKey, number>();
  let isSourceIndexed = false;
  let fillPriority: JobOptions["priority"] | null = null;
  let renderDurationMs: number | null = null;
  let renderedCount = 0;
  let playheadIndex = 0;
  let playedCount = 0;
  /** How far the playhead moved while the last frame was rendered. */
  let leadCount = 0;

  const getIndexAt = (distance: number): number => (playheadIndex + distance) % source.frameCount;
  const getKeyAt = (distance: number): FrameKey =>
    keys[getIndexAt(distance)] ?? getIndexAt(distance);
  const getReadAheadCount = (): number => (source.isLive ? 1 : source.frameCount);
  const isComplete = (): boolean =>
    isSourceIndexed && keys.length > 0 && store.entries.size === indexesByKey.size;
  const needsCompression = (): boolean =>
    indexesByKey.size * getRawByteCount(frameSize) > maxByteCount;

  function* compressEntry(entry: StoredFrame): Job {
    if (needsCompression()) store.setEntry({ ...entry, frame: yield* compressFrame(entry.frame) });
  }

  /** Computes the keys of the source, and removes the frames that it does not show. */
  function* indexSource(): Job {
    while (source.getFrameKey && keys.length < source.frameCount) {
      const key = source.getFrameKey(keys.length);
      indexesByKey.set(key, keys.length);
      keys.push(key);
      yield;
    }
    for (const entry of store.entries.values()) {
      const frameIndex = indexesByKey.get(entry.key);
      if (frameIndex === undefined) store.removeEntry(entry);
      else store.setEntry({ ...entry, frameIndex });
    }
    for (const entry of store.entries.values()) yield* compressEntry(entry);
    isSourceIndexed = true;
  }

  /** Yields the distance from the playhead at which each uncached frame first shows. */
  function* listMissingDistances(startDistance: number): Generator<number> {
    const missingKeys = new Set<FrameKey>();
    for (let distance = startDistance; distance < getReadAheadCount(); distance++) {
      const key = getKeyAt(distance);
      if (store.entries.has(key) || missingKeys.has(key)) continue;
      missingKeys.add(key);
      yield distance;
    }
  }

  /** Evicts frames that show later than `distance`. Returns false if the cache remains full. */
  function evictFrames(distance: number): boolean {
    if (source.isLive) store.entries.forEach(store.removeEntry);
    if (store.getByteCount() <= maxByteCount) return true;
    const earlierKeys = new Set(Array.from({ length: distance }, (_, index) => getKeyAt(index)));
    const getDistance = ({ frameIndex }: StoredFrame): number =>
      (frameIndex - playheadIndex + source.frameCount) % source.frameCount;
    const laterEntries = [...store.entries.values()].filter(({ key }) => !earlierKeys.has(key));
    for (const entry of laterEntries.sort(
      (first, second) => getDistance(second) - getDistance(first),
    )) {
      if (store.getByteCount() > maxByteCount) store.removeEntry(entry);
    }
    return store.getByteCount() <= Math.max(0, maxByteCount);
  }

  function* addFrame(frameIndex: number, key: FrameKey): Job {
    const startMs = getTimeMs();
    playedCount = 0;
    const drawing = yield* source.getFrame(frameIndex, Math.max(frameSize.width, frameSize.height));
    const entry = { key, frameIndex, frame: yield* renderFrame(renderer, drawing) };
    store.setEntry(entry);
    renderedCount++;
    if (renderedCount >= LONG_FILL_FRAME_COUNT && isComplete()) {
      clearKeyedResources(options.context.resources);
      renderedCount = 0;
    }
    yield* compressEntry(entry);
    leadCount = Math.min(playedCount, getReadAheadCount() - 1);
    const durationMs = getTimeMs() - startMs;
    renderDurationMs = (durationMs + (renderDurationMs ?? durationMs)) / 2;
    listeners.forEach((listener) => listener());
  }

  function* fillCache(): Job {
    try {
      if (!isSourceIndexed) yield* indexSource();
      for (;;) {
        const [distance] = listMissingDistances(leadCount);
        if (distance === undefined || !evictFrames(distance)) break;
        yield* addFrame(getIndexAt(distance), getKeyAt(distance));
      }
    } catch (error) {
      // The handler may dispose of the cache, which is impossible while this generator runs.
      void Promise.resolve(error).then(options.onError);
    }
    fillPriority = null;
  }

  function renderFrom(frameIndex: number, priority: JobOptions["priority"]): void {
    playheadIndex = frameIndex;
    if (fillPriority === priority || (fillPriority === null && isComplete())) return;
    fillJob.start(fillCache(), priority);
    fillPriority = priority;
  }

  function stopRendering(): void {
    fillJob.cancel();
    fillPriority = null;
    leadCount = 0;
  }

  return {
    frameSize,
    getSource: () => source,
    setSource(nextSource) {
      if (nextSource === source) return;
      stopRendering();
      if (!source.getFrameKey) store.entries.forEach(store.removeEntry);
      source = nextSource;
      keys = [];
      indexesByKey.clear();
      isSourceIndexed = false;
    },
    prepareFrames: (frameIndex) => renderFrom(frameIndex, "background"),
    setPlayhead(frameIndex, skipsLateFrames) {
      if (skipsLateFrames) playedCount += Math.max(0, frameIndex - playheadIndex);
      else playedCount = leadCount = 0;
      renderFrom(frameIndex, "interactive");
    },
    stopRendering,
    findFrame() {
      const entry = store.entries.get(getKeyAt(0));
      if (entry) return { ...entry, frameIndex: playheadIndex };
      if (!isSourceIndexed) return null;
      const earlierEntries = [...store.entries.values()].filter(
        ({ frameIndex }) => frameIndex < playheadIndex,
      );
      return (
        earlierEntries.sort((first, second) => second.frameIndex - first.frameIndex)[0] ?? null
      );
    },
    listNextFrames: () =>
      Array.from(
        { length: getPreloadFrameCount(frameSize) },
        (_, index) => store.entries.get(getKeyAt(index + 1))?.frame,
      ).filter((frame) => frame !== undefined),
    countFramesToPrepare() {
      if (!isSourceIndexed) return Infinity;
      if (fillPriority === null) return 0;
      const averageByteCount = store.getByteCount() / store.entries.size || 1;
      const freeFrameCount = Math.max(1, (maxByteCount - store.getByteCount()) / averageByteCount);
      const prerollCount = countPrerollFrames(
        [...listMissingDistances(0)],
        (renderDurationMs ?? Infinity) / convertIndexToTimeMs(1, source.fps),
      );
      return Math.min(prerollCount, Math.ceil(freeFrameCount));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getByteCount: store.getByteCount,
    dispose() {
      stopRendering();
      store.entries.forEach(store.removeEntry);
      renderer.dispose();
    },
  };
}
