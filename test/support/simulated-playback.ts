import type { SkPicture } from "@shopify/react-native-skia";

import { waitForInteractiveJobs } from "@/dev/wait-for-jobs";
import type { FrameSource } from "@/engine/animation/frame-source";
import type { Size } from "@/engine/geometry/point";
import { createScheduler } from "@/engine/jobs/scheduler";
import { readImagePixels } from "@/engine/render/pixel-image";
import { createPlayer, type PlayerOptions } from "@/engine/render/playback/player";
import type { RenderContext } from "@/engine/render/render-context";

const REFRESH_INTERVAL_MS = 1000 / 60;

/** A 60 Hz screen on simulated time. Rendering takes no time on it. */
export function createSimulatedScreen(context: RenderContext) {
  const scheduler = createScheduler(setImmediate);
  const callbacks: ((nowMs: number) => void)[] = [];
  let nowMs = 0;

  async function refresh() {
    await waitForInteractiveJobs({ scheduler });
    nowMs += REFRESH_INTERVAL_MS;
    callbacks.splice(0).forEach((callback) => callback(nowMs));
  }

  return {
    getTimeMs: () => nowMs,

    /** Calls `onRefresh` after each screen refresh within `durationMs`. */
    async advanceTime(durationMs: number, onRefresh?: () => void) {
      for (const endMs = nowMs + durationMs; nowMs < endMs;) {
        await refresh();
        onRefresh?.();
      }
    },

    createPlayer: (source: FrameSource, options: Partial<PlayerOptions> = {}) =>
      createPlayer({
        context,
        scheduler,
        source,
        frameSize: { width: 20, height: 20 },
        clipPlayers: [],
        prerollTimeoutMs: 0,
        requestFrame: (callback) => callbacks.push(callback),
        isLooping: () => false,
        presentPicture: (picture) => picture.dispose(),
        onFrameIndexChange: () => {},
        onEnd: () => {},
        onError(error) {
          throw error;
        },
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
