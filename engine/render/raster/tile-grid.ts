import { type Bounds, intersectBounds, isEmptyBounds } from "@/engine/geometry/bounds";
import type { Point, Size } from "@/engine/geometry/point";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

export const MAX_TILE_SIZE: Size = { width: TILE_SIZE_PX, height: TILE_SIZE_PX };

function listTilesFrom(start: Point, bounds: Bounds, { width, height }: Size): Bounds[] {
  if (isEmptyBounds(bounds)) return [];
  const tiles: Bounds[] = [];
  for (let minY = start.y; minY < bounds.maxY; minY += height) {
    for (let minX = start.x; minX < bounds.maxX; minX += width) {
      tiles.push({ minX, minY, maxX: minX + width, maxY: minY + height });
    }
  }
  return tiles;
}

/** Returns the smallest size at which the fewest tiles cover `areaSize`. */
export function computeFittedTileSize(areaSize: Size): Size {
  const divideEvenly = (lengthPx: number): number =>
    Math.ceil(lengthPx / Math.ceil(lengthPx / TILE_SIZE_PX));
  return { width: divideEvenly(areaSize.width), height: divideEvenly(areaSize.height) };
}

/** Returns the tiles that overlap `bounds`, from the grid that starts at the origin. */
export function listGridTiles(bounds: Bounds, tileSize: Size = MAX_TILE_SIZE): Bounds[] {
  const x = Math.floor(bounds.minX / tileSize.width) * tileSize.width;
  const y = Math.floor(bounds.minY / tileSize.height) * tileSize.height;
  return listTilesFrom({ x, y }, bounds, tileSize);
}

/** Splits `bounds` into the fewest parts that each fit a surface, in row-major order. */
export function splitIntoTiles(bounds: Bounds): Bounds[] {
  return listTilesFrom({ x: bounds.minX, y: bounds.minY }, bounds, MAX_TILE_SIZE).map((tile) =>
    intersectBounds(tile, bounds),
  );
}
