import type { SkSurface } from "@shopify/react-native-skia";

import type { ColorProfile } from "@/engine/color/color";
import type { Job } from "@/engine/jobs/job";

import type { SkiaApi } from "./skia-api";

export const TILE_SIZE_PX = 512;
export const TILE_BYTE_COUNT = TILE_SIZE_PX * TILE_SIZE_PX * 4;

/** A GPU surface in a color profile, or an sRGB surface that the CPU draws on. */
type SurfaceKind = ColorProfile | "software";

export interface SurfaceLease {
  readonly surface: SkSurface;
  release(): void;
}

/**
 * Reuses tile-sized offscreen surfaces, because each one is expensive to create. Compositing always
 * uses sRGB surfaces, on which Skia converts no colors, so their pixels are in the drawing's profile.
 */
export interface SurfacePool {
  /** Returns a cleared surface for exclusive use. `kind` defaults to "srgb". */
  acquireSurface(kind?: SurfaceKind): SurfaceLease;
  /** Runs the job with a surface that it keeps across its yields. */
  runWithSurface<Result>(
    createJob: (surface: SkSurface) => Job<Result>,
    kind?: SurfaceKind,
  ): Job<Result>;
}

function createSurface(skia: SkiaApi, kind: SurfaceKind): SkSurface {
  const colorSpace = kind === "p3" ? "display-p3" : "srgb";
  const surface =
    kind === "software"
      ? skia.Surface.Make(TILE_SIZE_PX, TILE_SIZE_PX)
      : skia.Surface.MakeOffscreen(TILE_SIZE_PX, TILE_SIZE_PX, { colorSpace });
  if (!surface) throw new Error(`Skia returned no surface for kind "${kind}"`);
  return surface;
}

export function createSurfacePool(skia: SkiaApi): SurfacePool {
  const idleSurfaces: Record<SurfaceKind, SkSurface[]> = { srgb: [], p3: [], software: [] };

  function acquireSurface(kind: SurfaceKind = "srgb"): SurfaceLease {
    const surface = idleSurfaces[kind].pop() ?? createSurface(skia, kind);
    const canvas = surface.getCanvas();
    const saveCount = canvas.save();
    canvas.clear(new Float32Array(4));
    return {
      surface,
      release() {
        canvas.restoreToCount(saveCount);
        idleSurfaces[kind].push(surface);
      },
    };
  }

  return {
    acquireSurface,
    *runWithSurface(createJob, kind) {
      const { surface, release } = acquireSurface(kind);
      try {
        return yield* createJob(surface);
      } finally {
        release();
      }
    },
  };
}
