import type { SkSurface } from "@shopify/react-native-skia";

import type { ColorProfile } from "@/engine/color/color";
import type { Job } from "@/engine/jobs/job";

import type { SkiaApi } from "./skia-api";

export const TILE_SIZE_PX = 512;
export const TILE_BYTE_COUNT = TILE_SIZE_PX * TILE_SIZE_PX * 4;

export interface SurfaceLease {
  readonly surface: SkSurface;
  release(): void;
}

/**
 * Reuses tile-sized offscreen surfaces, because each one is expensive to create. Compositing always
 * uses sRGB surfaces, on which Skia converts no colors, so their pixels are in the drawing's profile.
 */
export interface SurfacePool {
  /** Returns a cleared surface for exclusive use. `colorProfile` defaults to sRGB. */
  acquireSurface(colorProfile?: ColorProfile): SurfaceLease;
  /** Runs the job with a surface that it keeps across its yields. */
  runWithSurface<Result>(createJob: (surface: SkSurface) => Job<Result>): Job<Result>;
}

export function createSurfacePool(skia: SkiaApi): SurfacePool {
  const idleSurfaces: Record<ColorProfile, SkSurface[]> = { srgb: [], p3: [] };

  function acquireSurface(colorProfile: ColorProfile = "srgb"): SurfaceLease {
    const colorSpace = colorProfile === "p3" ? "display-p3" : "srgb";
    const surface =
      idleSurfaces[colorProfile].pop() ??
      skia.Surface.MakeOffscreen(TILE_SIZE_PX, TILE_SIZE_PX, { colorSpace });
    if (!surface) throw new Error(`MakeOffscreen returned null for colorSpace ${colorSpace}`);
    const canvas = surface.getCanvas();
    const saveCount = canvas.save();
    canvas.clear(new Float32Array(4));
    return {
      surface,
      release() {
        canvas.restoreToCount(saveCount);
        idleSurfaces[colorProfile].push(surface);
      },
    };
  }

  return {
    acquireSurface,
    *runWithSurface(createJob) {
      const { surface, release } = acquireSurface();
      try {
        return yield* createJob(surface);
      } finally {
        release();
      }
    },
  };
}
