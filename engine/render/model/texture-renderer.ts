import memoizeOne from "memoize-one";

import type { Drawing } from "@/engine/drawing/drawing";
import { TEXTURE_SIDE_PX } from "@/engine/drawing/model/model";
import {
  type Bounds,
  createSizeBounds,
  expandBounds,
  intersectBounds,
  isEmptyBounds,
  roundBoundsOutward,
} from "@/engine/geometry/bounds";
import { createScaling, type Matrix, transformBounds } from "@/engine/geometry/matrix";
import type { Point } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import type { Scheduler } from "@/engine/jobs/scheduler";
import { type PixelImage, readImagePixels } from "@/engine/render/pixel-image";
import { ANTIALIAS_MARGIN_PX, createRegion } from "@/engine/render/raster/raster-pass";
import { listGridTiles } from "@/engine/render/raster/tile-grid";
import type { RenderContext } from "@/engine/render/render-context";
import { createEditingSceneBuilder } from "@/engine/render/scene/editing-scene";
import { diffScenes } from "@/engine/render/scene/scene-diff";
import type { SceneNode } from "@/engine/render/scene/scene-node";
import type { CanvasInput } from "@/engine/render/screen/canvas-renderer";
import { createTileRenderer } from "@/engine/render/screen/tile-renderer";

const TEXTURE_BOUNDS = createSizeBounds({ width: TEXTURE_SIDE_PX, height: TEXTURE_SIDE_PX });

export interface TextureOutput {
  uploadRegion(image: PixelImage, position: Point): void;
  /** Called when the texture shows a whole update. */
  presentTexture(): void;
}

export interface TextureRenderer {
  setInput(input: CanvasInput): void;
  dispose(): void;
}

function getCanvasToTexture({ width, height }: Drawing): Matrix {
  return createScaling(TEXTURE_SIDE_PX / width, TEXTURE_SIDE_PX / height);
}

function listChangedRegions(
  previous: SceneNode | null,
  scene: SceneNode,
  drawing: Drawing,
): Bounds[] {
  if (!previous) return listGridTiles(TEXTURE_BOUNDS);
  const canvasBounds = intersectBounds(
    diffScenes(previous, scene).dirtyBounds,
    createSizeBounds(drawing),
  );
  if (isEmptyBounds(canvasBounds)) return [];
  const paddedBounds = expandBounds(
    transformBounds(getCanvasToTexture(drawing), canvasBounds),
    ANTIALIAS_MARGIN_PX,
  );
  const changedBounds = intersectBounds(roundBoundsOutward(paddedBounds), TEXTURE_BOUNDS);
  return listGridTiles(changedBounds).map((tile) => intersectBounds(tile, changedBounds));
}

/** Keeps a model's texture equal to the drawing and its live mark, uploading only what changes. */
export function createTextureRenderer(
  context: RenderContext,
  scheduler: Scheduler,
  output: TextureOutput,
): TextureRenderer {
  const tileRenderer = createTileRenderer(context, {
    drawingProfile: "srgb",
    screenProfile: "srgb",
  });
  const getSceneBuilder = memoizeOne(createEditingSceneBuilder);
  const updateJob = createRestartableJob(scheduler);
  let pendingInput: CanvasInput | null = null;
  let uploadedScene: SceneNode | null = null;
  let isUpdating = false;

  function* updateTexture(): Job {
    while (pendingInput) {
      const { drawing, activeLayerId, liveMark } = pendingInput;
      pendingInput = null;
      const scene = tileRenderer.buildDisplayScene(
        getSceneBuilder(drawing, activeLayerId)(liveMark),
        drawing,
      );
      for (const bounds of listChangedRegions(uploadedScene, scene, drawing)) {
        const image = yield* tileRenderer.renderTile(
          scene,
          createRegion(getCanvasToTexture(drawing), bounds),
        );
        const pixels = readImagePixels(image, { isOpaque: true });
        output.uploadRegion(pixels, { x: bounds.minX, y: bounds.minY });
        image.dispose();
      }
      if (!liveMark) tileRenderer.releaseLiveMark();
      uploadedScene = scene;
      output.presentTexture();
    }
    isUpdating = false;
  }

  return {
    setInput(input) {
      pendingInput = input;
      if (!isUpdating) updateJob.start(updateTexture(), "interactive");
      isUpdating = true;
    },
    dispose() {
      updateJob.cancel();
      tileRenderer.dispose();
    },
  };
}
