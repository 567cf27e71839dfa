import { type Bounds, intersectBounds, isEmptyBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

function listTilesFrom(start: Point, bounds: Bounds): Bounds[] {
  if (isEmptyBounds(bounds)) return [];
  const tiles: Bounds[] = [];
  for (let minY = start.y; minY < bounds.maxY; minY += TILE_SIZE_PX) {
    for (let minX = start.x; minX < bounds.maxX; minX += TILE_SIZE_PX) {
      tiles.push({ minX, minY, maxX: minX + TILE_SIZE_PX, maxY: minY + TILE_SIZE_PX });
    }
  }
  return tiles;
}

/** Returns the tiles that overlap `bounds`, from the grid that starts at the origin. */
export function listGridTiles(bounds: Bounds): Bounds[] {
  const alignToGrid = (value: number): number => Math.floor(value / TILE_SIZE_PX) * TILE_SIZE_PX;
  return listTilesFrom({ x: alignToGrid(bounds.minX), y: alignToGrid(bounds.minY) }, bounds);
}

/** Splits `bounds` into the fewest parts that each fit a surface, in row-major order. */
export function splitIntoTiles(bounds: Bounds): Bounds[] {
  return listTilesFrom({ x: bounds.minX, y: bounds.minY }, bounds).map((tile) =>
    intersectBounds(tile, bounds),
  );
}
