import { type Bounds, expandBounds } from "@/engine/geometry/bounds";
import { invertMatrix, type Matrix, transformBounds } from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import type { ResourceCache } from "@/engine/render/resource-cache";
import type { SceneNode } from "@/engine/render/scene/scene-node";

import type { Painter, Raster } from "./raster";

/** Antialiasing reaches at most this far beyond the geometry. */
export const ANTIALIAS_MARGIN_PX = 2;

/** A rectangle of output pixels and the projection of the canvas onto them. */
export interface Region {
  readonly canvasToPixel: Matrix;
  /** Integer coordinates. */
  readonly pixelBounds: Bounds;
  /** Contains all canvas geometry that can touch `pixelBounds`. */
  readonly canvasBounds: Bounds;
}

export function createRegion(canvasToPixel: Matrix, pixelBounds: Bounds): Region {
  const canvasBounds = transformBounds(
    invertMatrix(canvasToPixel),
    expandBounds(pixelBounds, ANTIALIAS_MARGIN_PX),
  );
  return { canvasToPixel, pixelBounds, canvasBounds };
}

/** The surface, bit depth and cache with which a scene is rasterized. */
export interface RasterTarget<Output extends Raster = Raster> {
  readonly context: RenderContext;
  /** Holds the tiles of "cache" nodes. Without it, those nodes are drawn directly. */
  readonly tileCache: ResourceCache | null;
  /** The size of the cached tiles. The default is that of a surface. */
  readonly tileSize?: Size;
  /** True if captures hold more than 8 bits a channel. */
  readonly isPrecise?: boolean;
  /** True if captures are drawn by the CPU. */
  readonly isSoftware?: boolean;
  capturePainter(pixelBounds: Bounds, painter: Painter): Job<Output>;
}

export interface SharedCapture {
  readonly node: SceneNode;
  readonly region: Region;
  readonly rasters: readonly Raster[];
}

/** The state of rasterizing one tile. */
export interface RasterPass<Output extends Raster = Raster> extends RasterTarget<Output> {
  readonly sharedCaptures: SharedCapture[];
  /** Intermediate rasters, which are disposed of when the capture that needs them ends. */
  readonly temporaryRasters: Raster[];
}
