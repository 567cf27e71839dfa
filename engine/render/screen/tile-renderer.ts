import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import type { ColorProfile } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { evictCachedTiles } from "@/engine/render/raster/cached-tile";
import { isLineArt } from "@/engine/render/raster/line-art";
import {
  captureRaster,
  createImageRaster,
  fillWithShader,
  type ImageRaster,
} from "@/engine/render/raster/raster";
import type { Region } from "@/engine/render/raster/raster-pass";
import { rasterizeScene } from "@/engine/render/raster/rasterize-scene";
import type { RenderContext } from "@/engine/render/render-context";
import { createResourceCache } from "@/engine/render/resource-cache";
import { LIVE_MARK_CACHE_KEY } from "@/engine/render/scene/editing-scene";
import {
  createCacheNode,
  createColorNode,
  createSequenceNode,
  createShaderNode,
  type SceneNode,
} from "@/engine/render/scene/scene-node";
import { PROFILE_CONVERSION_PROGRAMS } from "@/engine/render/shaders/color-profile-program";
import { createColorMapSource, createProgramShader } from "@/engine/render/shaders/shader-program";
import { type SurfaceLease, TILE_BYTE_COUNT } from "@/engine/render/surface-pool";

/** For the tiles of "cache" nodes. The tiles on screen are additional. */
const CACHE_BUDGET_BYTE_COUNT = 104 * TILE_BYTE_COUNT;

const CHECKERBOARD_SKSL = createColorMapSource(`
const float CELL_SIZE_PX = 24.0;
float3 mapColor(float3 color, float2 position) {
  float2 cell = floor(position / CELL_SIZE_PX);
  return color - 0.12 * mod(cell.x + cell.y, 2.0);
}`);
const CHECKERBOARD_NODE = createShaderNode({ skslSource: CHECKERBOARD_SKSL, uniforms: [] }, [
  createColorNode([1, 1, 1, 1]),
]);

export interface DisplayProfiles {
  readonly drawingProfile: ColorProfile;
  /** The widest profile that the on-screen canvas shows correctly. */
  readonly screenProfile: ColorProfile;
}

/** Renders tiles as images that the on-screen canvas can draw from its own thread. */
export interface TileRenderer {
  /** Returns `scene` as the screen shows it: opaque, and in a profile that the screen supports. */
  buildDisplayScene(scene: SceneNode, drawing: Drawing): SceneNode;
  renderTile(displayScene: SceneNode, region: Region): Job<SkImage>;
  /** Frees the buffer and the segments of the last live mark. No tile may be rendering. */
  releaseLiveMark(): void;
  clearCache(): void;
  dispose(): void;
}

function detachImage(raster: ImageRaster): SkImage {
  const image = raster.image.makeNonTextureImage();
  raster.dispose();
  if (!image)
    throw new Error(
      `makeNonTextureImage returned null for bounds ${JSON.stringify(raster.bounds)}`,
    );
  return image;
}

/**
 * Returns the same samples tagged as Display P3, which Skia offers only for surfaces. Sampling on a
 * P3 surface converts from sRGB, and the program converts back.
 */
function* tagImageAsP3(context: RenderContext, source: ImageRaster): Job<SkImage> {
  const { surface, release } = context.surfaces.acquireSurface("p3");
  try {
    const raster = yield* captureRaster(context, surface, source.bounds, function* (canvas) {
      const shader = createProgramShader(context, PROFILE_CONVERSION_PROGRAMS.srgb, [
        source.createShader(),
      ]);
      fillWithShader(context.skia, canvas, source.bounds, shader);
    });
    return detachImage(raster);
  } finally {
    source.dispose();
    release();
  }
}

export function createTileRenderer(
  context: RenderContext,
  { drawingProfile, screenProfile }: DisplayProfiles,
): TileRenderer {
  /** Cached GPU rasters belong to one surface, so it is held from its first use until `dispose`. */
  let lease: SurfaceLease | null = null;
  const tileCache = createResourceCache(CACHE_BUDGET_BYTE_COUNT);
  /** The matrices at which `tileCache` may hold GPU rasters, which the CPU cannot draw. */
  const gpuMatrixKeys = new Set<string>();
  const tileProfile = drawingProfile === "p3" ? screenProfile : "srgb";

  function* renderImage(scene: SceneNode, region: Region): Job<SkImage> {
    const rasterizeRegion = (surface: SkSurface, isSoftware: boolean): Job<ImageRaster> =>
      rasterizeScene(
        {
          context,
          tileCache,
          isSoftware,
          tileSize: getBoundsSize(region.pixelBounds),
          capturePainter: (pixelBounds, painter) =>
            captureRaster(context, surface, pixelBounds, painter),
        },
        scene,
        region,
      );

    const matrixKey = region.canvasToPixel.join();
    if (!gpuMatrixKeys.has(matrixKey) && (yield* isLineArt(scene))) {
      const raster = yield* context.surfaces.runWithSurface(
        (surface) => rasterizeRegion(surface, true),
        "software",
      );
      return raster.image;
    }
    gpuMatrixKeys.add(matrixKey);
    lease ??= context.surfaces.acquireSurface();
    return detachImage(yield* rasterizeRegion(lease.surface, false));
  }

  return {
    buildDisplayScene(scene, drawing) {
      const converted =
        tileProfile === drawingProfile
          ? scene
          : createShaderNode(PROFILE_CONVERSION_PROGRAMS[tileProfile], [scene]);
      const composite = createCacheNode(converted, "composite");
      return createSequenceNode(
        drawing.backgroundVisible ? [composite] : [CHECKERBOARD_NODE, composite],
      );
    },
    *renderTile(displayScene, region) {
      const image = yield* renderImage(displayScene, region);
      return tileProfile === "p3"
        ? yield* tagImageAsP3(context, createImageRaster(context.skia, image, region.pixelBounds))
        : image;
    },
    releaseLiveMark: () => evictCachedTiles(tileCache, LIVE_MARK_CACHE_KEY),
    clearCache: () => tileCache.trim(0),
    dispose() {
      tileCache.trim(0);
      lease?.release();
    },
  };
}
