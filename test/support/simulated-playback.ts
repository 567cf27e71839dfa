import type { SkPicture } from "@shopify/react-native-skia";

import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import type { FrameSource } from "@/engine/animation/frame-source";
import type { Size } from "@/engine/geometry/point";
import { createScheduler, type Scheduler } from "@/engine/jobs/scheduler";
import { readImagePixels } from "@/engine/render/pixel-image";
import {
  createFrameCache,
  type FrameCache,
  type FrameCacheOptions,
} from "@/engine/render/playback/frame-cache";
import { createPlayer, type PlayerOptions } from "@/engine/render/playback/player";
import type { RenderContext } from "@/engine/render/render-context";

const REFRESH_INTERVAL_MS = 1000 / 60;

/** A 60 Hz screen on simulated time. Rendering takes no time on it. */
export function createSimulatedScreen(context: RenderContext) {
  const baseScheduler = createScheduler(setImmediate);
  // Every job is interactive, so that a refresh can wait for all of them.
  const scheduler: Scheduler = {
    ...baseScheduler,
    runJob: (job, options) => baseScheduler.runJob(job, { ...options, priority: "interactive" }),
  };
  const callbacks: ((nowMs: number) => void)[] = [];
  let nowMs = 0;

  async function refresh() {
    await waitForInteractiveJobs({ scheduler: baseScheduler });
    nowMs += REFRESH_INTERVAL_MS;
    callbacks.splice(0).forEach((callback) => callback(nowMs));
  }

  return {
    getTimeMs: () => nowMs,

    async waitForDuration(durationMs: number) {
      for (const endMs = nowMs + durationMs; nowMs < endMs;) {
        await new Promise((resolve) => callbacks.push(resolve));
      }
    },

    /** Calls `onRefresh` after each screen refresh within `durationMs`. */
    async advanceTime(durationMs: number, onRefresh?: () => void) {
      for (const endMs = nowMs + durationMs; nowMs < endMs;) {
        await refresh();
        onRefresh?.();
      }
    },

    createCache: (source: FrameSource, options: Partial<FrameCacheOptions> = {}) =>
      createFrameCache({
        context,
        scheduler,
        source,
        frameSize: { width: 20, height: 20 },
        getTimeMs: () => nowMs,
        onError(error) {
          throw error;
        },
        ...options,
      }),

    createPlayer: (cache: FrameCache, options: Partial<PlayerOptions> = {}) =>
      createPlayer({
        skia: context.skia,
        scheduler,
        cache,
        clipPlayers: [],
        lateFramePolicy: "wait",
        requestFrame: (callback) => callbacks.push(callback),
        isLooping: () => false,
        presentPicture: (picture) => picture.dispose(),
        onFrameIndexChange: () => {},
        onEnd: () => {},
        ...options,
      }),
  };
}

/** Disposes of `picture`, which must fit one tile. */
export function readPicturePixels(
  { skia, surfaces }: RenderContext,
  picture: SkPicture,
  { width, height }: Size,
) {
  const { surface, release } = surfaces.acquireSurface();
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot(skia.XYWHRect(0, 0, width, height));
  const pixelImage = readImagePixels(image);
  [image, picture].forEach((resource) => resource.dispose());
  release();
  return pixelImage;
}
