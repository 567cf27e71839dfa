import type { SkImage } from "@shopify/react-native-skia";

import { type Color, TRANSPARENT } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import {
  type Bounds,
  createSizeBounds,
  getBoundsSize,
  isEmptyBounds,
} from "@/engine/geometry/bounds";
import { fitCenteredBounds } from "@/engine/geometry/fit-bounds";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
} from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import {
  CHANNEL_COUNT,
  copyPixels,
  type PixelImage,
  readImagePixels,
} from "@/engine/render/pixel-image";
import { isLineArt } from "@/engine/render/raster/line-art";
import { captureRaster, type ImageRaster } from "@/engine/render/raster/raster";
import { createRegion, type RasterTarget } from "@/engine/render/raster/raster-pass";
import { rasterizeScene } from "@/engine/render/raster/rasterize-scene";
import { splitIntoTiles } from "@/engine/render/raster/tile-grid";
import type { RenderContext } from "@/engine/render/render-context";
import { createResourceCache } from "@/engine/render/resource-cache";
import { buildScene } from "@/engine/render/scene/build-scene";
import { diffScenes } from "@/engine/render/scene/scene-diff";
import {
  createCacheNode,
  createClipNode,
  createColorNode,
  createIsolateNode,
  createSequenceNode,
  createShaderNode,
  isSourceOver,
  type SceneNode,
} from "@/engine/render/scene/scene-node";
import { PROFILE_CONVERSION_PROGRAMS } from "@/engine/render/shaders/color-profile-program";
import { type SurfaceLease, TILE_BYTE_COUNT } from "@/engine/render/surface-pool";

export const LAYER_CACHE_BYTE_COUNT = 40 * TILE_BYTE_COUNT;
const MAX_SIZE_ROUNDING_PX = 2;

/** Renders successive drawings in sRGB at one size, and reuses the layers that stay the same. */
export interface FrameRenderer {
  /** `readTile` must not keep `image`. Only one job may run at a time. */
  renderTiles(drawing: Drawing, readTile: (image: SkImage, bounds: Bounds) => void): Job;
  renderPixels(drawing: Drawing): Job<PixelImage>;
  dispose(): void;
}

/** Caches each run of unchanged nodes, and each changed plain layer, which the cache updates in place. */
function insertCaches(
  nodes: readonly SceneNode[],
  previousNodes: readonly SceneNode[],
): SceneNode[] {
  const result: SceneNode[] = [];
  let run: SceneNode[] = [];

  function endRun(endIndex: number): void {
    if (run.every(({ kind }) => kind === "color")) result.push(...run);
    else
      result.push(
        createCacheNode(createSequenceNode(run), `run${endIndex - run.length}-${endIndex}`),
      );
    run = [];
  }

  nodes.forEach((node, index) => {
    const isUnchanged =
      index < previousNodes.length &&
      isEmptyBounds(diffScenes(previousNodes[index], node).dirtyBounds);
    if (isUnchanged && isSourceOver(node)) return void run.push(node);
    endRun(index);
    result.push(node.kind === "elements" ? createCacheNode(node, `layer${index}`) : node);
  });
  endRun(nodes.length);
  return result;
}

/** A drawing with another aspect ratio, as before a canvas was resized, is centered. */
function computeCanvasToPixel(drawing: Drawing, size: Size): Matrix {
  const aspectError = Math.abs(size.width * drawing.height - size.height * drawing.width);
  const isSameShape = aspectError / Math.max(drawing.width, drawing.height) <= MAX_SIZE_ROUNDING_PX;
  const bounds = isSameShape ? createSizeBounds(size) : fitCenteredBounds(drawing, size);
  const { width, height } = getBoundsSize(bounds);
  return composeMatrices(
    createScaling(width / drawing.width, height / drawing.height),
    createTranslation(bounds.minX, bounds.minY),
  );
}

/** `matteColor` shows where the drawing is transparent. */
export function createFrameRenderer(
  context: RenderContext,
  size: Size,
  matteColor: Color = TRANSPARENT,
): FrameRenderer {
  const tileCache = createResourceCache(LAYER_CACHE_BYTE_COUNT);
  let previousNodes: readonly SceneNode[] = [];
  let lease: SurfaceLease | null = null;
  let wasSoftware = false;

  function chooseTarget(isSoftware: boolean): RasterTarget<ImageRaster> {
    if (isSoftware !== wasSoftware) {
      // A cached raster can be drawn only on the surface that it was captured from.
      releaseSurface();
      wasSoftware = isSoftware;
    }
    const { surface } = (lease ??= context.surfaces.acquireSurface(
      isSoftware ? "software" : "srgb",
    ));
    return {
      context,
      tileCache,
      isSoftware,
      capturePainter: (pixelBounds, painter) =>
        captureRaster(context, surface, pixelBounds, painter),
    };
  }

  function releaseSurface(): void {
    tileCache.trim(0);
    lease?.release();
    lease = null;
  }

  function buildFrameScene(drawing: Drawing): SceneNode {
    const nodes = buildScene(drawing).children;
    const scene = createClipNode(
      createSequenceNode(insertCaches(nodes, previousNodes)),
      createSizeBounds(drawing),
    );
    previousNodes = nodes;
    const isolatedScene = nodes.every(isSourceOver) ? scene : createIsolateNode(scene);
    return createSequenceNode([
      createColorNode(matteColor),
      drawing.colorProfile === "srgb"
        ? isolatedScene
        : createShaderNode(PROFILE_CONVERSION_PROGRAMS.srgb, [scene]),
    ]);
  }

  function* renderTiles(drawing: Drawing, readTile: (image: SkImage, bounds: Bounds) => void): Job {
    const scene = buildFrameScene(drawing);
    const target = chooseTarget(yield* isLineArt(scene));
    const canvasToPixel = computeCanvasToPixel(drawing, size);
    for (const bounds of splitIntoTiles(createSizeBounds(size))) {
      const raster = yield* rasterizeScene(target, scene, createRegion(canvasToPixel, bounds));
      try {
        readTile(raster.image, bounds);
      } finally {
        raster.dispose();
      }
      yield;
    }
  }

  return {
    renderTiles,
    *renderPixels(drawing) {
      const { width, height } = size;
      const output = { width, height, pixels: new Uint8Array(width * height * CHANNEL_COUNT) };
      const isOpaque = matteColor[3] === 1;
      yield* renderTiles(drawing, (image, { minX, minY }) =>
        copyPixels(readImagePixels(image, { isOpaque }), output, { x: minX, y: minY }),
      );
      return output;
    },
    dispose: releaseSurface,
  };
}
