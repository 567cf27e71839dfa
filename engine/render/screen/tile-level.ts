import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import {
  type Bounds,
  containsBounds,
  createSizeBounds,
  EMPTY_BOUNDS,
  expandBounds,
  getBoundsCenter,
  hasOverlap,
  intersectBounds,
} from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createTranslation,
  invertMatrix,
  type Matrix,
  transformBounds,
} from "@/engine/geometry/matrix";
import { computeDistance, type Size } from "@/engine/geometry/point";
import { getCanvasToScreenMatrix, type Viewport } from "@/engine/geometry/viewport";
import { isStale } from "@/engine/render/raster/cached-tile";
import { createRegion, type Region } from "@/engine/render/raster/raster-pass";
import { listGridTiles } from "@/engine/render/raster/tile-grid";
import type { SceneNode } from "@/engine/render/scene/scene-node";
import { FilterMode, MipmapMode } from "@/engine/render/skia-api";

const ROUNDING_TOLERANCE_PX = 0.01;

export interface Tile {
  readonly region: Region;
  /** Null until the tile is first rendered. */
  content: { readonly scene: SceneNode; readonly image: SkImage } | null;
}

/** The tiles for one zoom, rotation and flip. Panning moves over the same grid. */
export interface TileLevel {
  readonly canvasToPixel: Matrix;
  getScreenPixelBounds(viewport: Viewport): Bounds;
  /** Keeps only the tiles that overlap both bounds, and adds the missing ones, central ones first. */
  setCoverage(pixelBounds: Bounds, canvasBounds: Bounds): void;
  /** Returns the tiles that do not show `scene`, least recently rendered first. */
  listStaleTiles(scene: SceneNode): Tile[];
  /** Takes ownership of `image`. */
  setTileImage(tile: Tile, scene: SceneNode, image: SkImage): void;
  isComplete(): boolean;
  /** True if rendered tiles cover all that `viewport` shows of `canvasBounds`. */
  coversViewport(viewport: Viewport, canvasBounds: Bounds): boolean;
  drawTiles(canvas: SkCanvas, canvasToScreen: Matrix): void;
  dispose(): void;
}

export function createTileLevel(canvasToPixel: Matrix, tileSize: Size): TileLevel {
  const pixelToCanvas = invertMatrix(canvasToPixel);
  let tiles: Tile[] = [];
  let coveredPixelBounds = EMPTY_BOUNDS;

  const isComplete = (): boolean => tiles.every((tile) => tile.content !== null);

  function getScreenPixelBounds(viewport: Viewport): Bounds {
    const screenToPixel = composeMatrices(
      invertMatrix(getCanvasToScreenMatrix(viewport)),
      canvasToPixel,
    );
    const bounds = transformBounds(screenToPixel, createSizeBounds(viewport.screenSize));
    return expandBounds(bounds, -ROUNDING_TOLERANCE_PX);
  }

  function replaceTiles(nextTiles: Tile[]): void {
    for (const tile of tiles) {
      if (!nextTiles.includes(tile)) tile.content?.image.dispose();
    }
    tiles = nextTiles;
  }

  return {
    canvasToPixel,
    getScreenPixelBounds,

    setCoverage(pixelBounds, canvasBounds) {
      coveredPixelBounds = pixelBounds;
      const center = getBoundsCenter(pixelBounds);
      const getCenterDistance = (bounds: Bounds): number =>
        computeDistance(getBoundsCenter(bounds), center);
      const visibleBounds = intersectBounds(
        pixelBounds,
        expandBounds(transformBounds(canvasToPixel, canvasBounds), -ROUNDING_TOLERANCE_PX),
      );
      const missingTiles = listGridTiles(visibleBounds, tileSize)
        .filter((bounds) => !tiles.some(({ region }) => hasOverlap(region.pixelBounds, bounds)))
        .sort((first, second) => getCenterDistance(first) - getCenterDistance(second))
        .map((bounds): Tile => ({ region: createRegion(canvasToPixel, bounds), content: null }));
      replaceTiles(
        [...tiles, ...missingTiles].filter(
          ({ region }) =>
            hasOverlap(region.pixelBounds, pixelBounds) &&
            hasOverlap(region.canvasBounds, canvasBounds),
        ),
      );
    },

    listStaleTiles(scene) {
      for (const tile of tiles) {
        // Adopting `scene` keeps the next comparison small, and releases the older drawing.
        if (tile.content && !isStale(tile.content.scene, scene, tile.region))
          tile.content = { ...tile.content, scene };
      }
      return tiles.filter((tile) => tile.content?.scene !== scene);
    },

    setTileImage(tile, scene, image) {
      if (!tiles.includes(tile)) return image.dispose();
      replaceTiles([
        ...tiles.filter((other) => other !== tile),
        { region: tile.region, content: { scene, image } },
      ]);
    },

    isComplete,

    coversViewport(viewport, canvasBounds) {
      const visibleBounds = intersectBounds(
        getScreenPixelBounds(viewport),
        transformBounds(canvasToPixel, canvasBounds),
      );
      return isComplete() && containsBounds(coveredPixelBounds, visibleBounds);
    },

    drawTiles(canvas, canvasToScreen) {
      for (const { region, content } of tiles) {
        if (!content) continue;
        // Composing in double precision keeps tiles on the pixel grid far from the origin.
        const tileToPixel = createTranslation(region.pixelBounds.minX, region.pixelBounds.minY);
        canvas.save();
        canvas.concat([...composeMatrices(tileToPixel, pixelToCanvas, canvasToScreen)]);
        canvas.drawImageOptions(content.image, 0, 0, FilterMode.Linear, MipmapMode.None);
        canvas.restore();
      }
    },

    dispose: () => replaceTiles([]),
  };
}
