import type { SkSurface } from "@shopify/react-native-skia";

import type { Job } from "@/engine/jobs/job";

import type { SkiaApi } from "./skia-api";

export const TILE_SIZE_PX = 512;

/** Reuses tile-sized offscreen surfaces, because each one is expensive to create. */
export interface SurfacePool {
  /** Runs the job with exclusive use of a cleared surface, which it keeps across its yields. */
  runWithSurface<Result>(createJob: (surface: SkSurface) => Job<Result>): Job<Result>;
}

export function createSurfacePool(skia: SkiaApi): SurfacePool {
  const idleSurfaces: SkSurface[] = [];

  return {
    *runWithSurface(createJob) {
      const surface = idleSurfaces.pop() ?? skia.Surface.MakeOffscreen(TILE_SIZE_PX, TILE_SIZE_PX);
      if (!surface) {
        throw new Error(`MakeOffscreen returned null for TILE_SIZE_PX ${TILE_SIZE_PX}`);
      }
      const canvas = surface.getCanvas();
      const saveCount = canvas.save();
      try {
        canvas.clear(new Float32Array(4));
        return yield* createJob(surface);
      } finally {
        canvas.restoreToCount(saveCount);
        idleSurfaces.push(surface);
      }
    },
  };
}
