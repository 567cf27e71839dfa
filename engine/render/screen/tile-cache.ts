import type { SkCanvas } from "@shopify/react-native-skia";
import { dequal as isDeepEqual } from "dequal/lite";
import memoizeOne from "memoize-one";

import {
  type Bounds,
  createSizeBounds,
  getBoundsSize,
  hasOverlap,
  roundBoundsOutward,
} from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
  transformBounds,
} from "@/engine/geometry/matrix";
import { getCanvasToScreenMatrix, type Viewport } from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import type { Scheduler } from "@/engine/jobs/scheduler";
import { computeFittedTileSize, MAX_TILE_SIZE } from "@/engine/render/raster/tile-grid";
import { computeOutputSize } from "@/engine/render/render-region";
import type { SceneNode } from "@/engine/render/scene/scene-node";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

import { createTileLevel, type TileLevel } from "./tile-level";
import type { TileRenderer } from "./tile-renderer";

/** An incomplete level is presented at most this often, so a fast one appears at once, not tile by tile. */
const PROGRESS_INTERVAL_MS = 400;

export interface TileRequest {
  readonly scene: SceneNode;
  readonly canvasBounds: Bounds;
  readonly viewport: Viewport;
  /** While true, a changed zoom or rotation scales the existing tiles instead of rendering. */
  readonly isNavigating: boolean;
  /** While true, the overview is not rendered, because `scene` is about to be replaced. */
  readonly hasLiveMark: boolean;
  /** Tiles that overlap these canvas bounds are rendered first. */
  readonly priorityBounds: Bounds;
}

/** Keeps the tiles of the viewport up to date. A stale tile stays until it is replaced. */
export interface TileCache {
  requestTiles(request: TileRequest): void;
  /** True if every visible tile shows the requested scene at the requested viewport. */
  isSettled(): boolean;
  /** True if tiles, sharp or not, cover all of the canvas that is on screen. */
  coversViewport(): boolean;
  drawTiles(canvas: SkCanvas, canvasToScreen: Matrix): void;
  /** Frees everything that is not on screen. */
  releaseMemory(): void;
  dispose(): void;
}

/** The grid starts at the visible corner of the canvas and divides the screen, so that few pixels are off screen. */
function createViewportLevel({ viewport, canvasBounds }: TileRequest): TileLevel {
  const canvasToPixel = composeMatrices(
    getCanvasToScreenMatrix(viewport),
    createScaling(viewport.pixelRatio),
  );
  const { minX, minY } = roundBoundsOutward(transformBounds(canvasToPixel, canvasBounds));
  return createTileLevel(
    composeMatrices(canvasToPixel, createTranslation(-Math.max(0, minX), -Math.max(0, minY))),
    computeFittedTileSize(computeOutputSize(viewport.screenSize, viewport.pixelRatio)),
  );
}

function isSameExceptPan(first: Viewport, second: Viewport): boolean {
  return (
    first.zoom === second.zoom &&
    first.rotationRad === second.rotationRad &&
    first.flipped === second.flipped
  );
}

function getOverviewMatrix(canvasBounds: Bounds): Matrix {
  const { width, height } = getBoundsSize(canvasBounds);
  return createScaling(TILE_SIZE_PX / Math.max(width, height));
}

export function createTileCache(
  renderer: TileRenderer,
  scheduler: Scheduler,
  initialRequest: TileRequest,
  onTilesRendered: () => void,
): TileCache {
  let request = initialRequest;
  let currentLevel = createViewportLevel(request);
  let currentLevelViewport = request.viewport;
  /** Shows through until `currentLevel` is complete. */
  let previousLevel: TileLevel | null = null;
  /** One tile of the whole canvas, which fills the areas that a pinch uncovers. */
  let overviewLevel = createTileLevel(getOverviewMatrix(request.canvasBounds), MAX_TILE_SIZE);
  let renderingLevel: TileLevel | null = null;
  const renderJob = createRestartableJob(scheduler);

  const hasStaleTiles = (level: TileLevel): boolean =>
    level.listStaleTiles(request.scene).length > 0;
  const coversViewport = (level: TileLevel): boolean =>
    level.coversViewport(request.viewport, request.canvasBounds);
  const listLevels = (): TileLevel[] =>
    [overviewLevel, previousLevel, currentLevel].filter((level) => level !== null);
  const isLevelCurrent = (): boolean => isSameExceptPan(currentLevelViewport, request.viewport);

  function* renderLevel(level: TileLevel): Job {
    let reportTimeMs = performance.now();
    for (;;) {
      const { scene, priorityBounds } = request;
      const staleTiles = level.listStaleTiles(scene);
      const tile =
        staleTiles.find(({ region }) => hasOverlap(region.canvasBounds, priorityBounds)) ??
        staleTiles.at(0);
      if (!tile) break;
      level.setTileImage(tile, scene, yield* renderer.renderTile(scene, tile.region));
      const isUrgent = level.isComplete() || hasOverlap(tile.region.canvasBounds, priorityBounds);
      if (!isUrgent && performance.now() - reportTimeMs < PROGRESS_INTERVAL_MS) continue;
      reportTimeMs = performance.now();
      onTilesRendered();
    }
    renderingLevel = null;
    if (!request.hasLiveMark) renderer.releaseLiveMark();
  }

  /** Only one level renders at a time, because all share the surface of `renderer`. */
  function setRenderingLevel(level: TileLevel | null): void {
    if (level === renderingLevel) return;
    renderingLevel = level;
    if (level)
      renderJob.start(renderLevel(level), level === overviewLevel ? "background" : "interactive");
    else renderJob.cancel();
  }

  function selectLevelToRender(): TileLevel | null {
    if (!isLevelCurrent()) return null;
    if (hasStaleTiles(currentLevel)) return currentLevel;
    if (request.isNavigating || request.hasLiveMark) return null;
    return hasStaleTiles(overviewLevel) ? overviewLevel : null;
  }

  function replaceCurrentLevel(): void {
    if (previousLevel) currentLevel.dispose();
    else previousLevel = currentLevel;
    currentLevel = createViewportLevel(request);
    currentLevelViewport = request.viewport;
  }

  function updateOverviewCoverage(canvasBounds: Bounds): void {
    const matrix = getOverviewMatrix(canvasBounds);
    if (!isDeepEqual(matrix, overviewLevel.canvasToPixel)) {
      overviewLevel.dispose();
      overviewLevel = createTileLevel(matrix, MAX_TILE_SIZE);
    }
    overviewLevel.setCoverage(createSizeBounds(MAX_TILE_SIZE), canvasBounds);
  }

  const updateCoverage = memoizeOne(
    (level: TileLevel, viewport: Viewport, canvasBounds: Bounds): void => {
      if (isLevelCurrent()) level.setCoverage(level.getScreenPixelBounds(viewport), canvasBounds);
      updateOverviewCoverage(canvasBounds);
    },
  );

  return {
    requestTiles(nextRequest) {
      request = nextRequest;
      if (!isLevelCurrent() && !request.isNavigating) replaceCurrentLevel();
      updateCoverage(currentLevel, request.viewport, request.canvasBounds);
      if (currentLevel.isComplete()) {
        previousLevel?.dispose();
        previousLevel = null;
      }
      setRenderingLevel(selectLevelToRender());
    },

    isSettled: () => isLevelCurrent() && !hasStaleTiles(currentLevel),

    coversViewport: () => listLevels().some(coversViewport),

    drawTiles(canvas, canvasToScreen) {
      const levels = listLevels();
      // Tiles are opaque, so a level that covers the viewport hides those below it.
      const startIndex = Math.max(0, levels.findLastIndex(coversViewport));
      for (const level of levels.slice(startIndex)) level.drawTiles(canvas, canvasToScreen);
    },

    releaseMemory() {
      setRenderingLevel(null);
      renderer.clearCache();
      setRenderingLevel(selectLevelToRender());
    },

    dispose() {
      setRenderingLevel(null);
      for (const level of listLevels()) level.dispose();
      renderer.dispose();
    },
  };
}
