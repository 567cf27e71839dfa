import type { ImageElement } from "@/engine/drawing/element";
import { paintPixels } from "@/engine/render/paint-pixels";
import {
  createTileElements,
  encodeTiles,
  expandGrayLevels,
  type ImageTile,
} from "@/engine/formats/import/image-tiles";
import type { ExpansionCounter } from "@/engine/formats/import/import-error";
import type { ZipArchive } from "@/engine/formats/zip/read-zip";
import {
  type Bounds,
  createSizeBounds,
  getBoundsSize,
  intersectBounds,
  uniteBounds,
} from "@/engine/geometry/bounds";
import { transformBounds } from "@/engine/geometry/matrix";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { drawWithMatrix } from "@/engine/render/elements/canvas-helpers";
import { CHANNEL_COUNT, createImageFromPixels, type PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import type { ShaderProgram } from "@/engine/render/shaders/shader-program";
import { AlphaType } from "@/engine/render/skia-api";
import { TILE_SIZE_PX } from "@/engine/render/surface-pool";

import type { ProcreateDocument } from "./read-document";
import { readLz4 } from "./read-lz4";
import { readLzo } from "./read-lzo";

const TILE_PATH_PATTERN = /\/(\d+)~(\d+)\.(?:chunk|lz4)$/;

export interface BitmapSource {
  readonly renderContext: RenderContext;
  readonly archive: ZipArchive;
  readonly metadata: ProcreateDocument;
  readonly addExpandedBytes: ExpansionCounter;
}

interface StoredTile {
  readonly path: string;
  /** In stored coordinates. */
  readonly bounds: Bounds;
}

/** Returns the tiles of a bitmap, in square groups that each fit one surface. */
function listTileGroups({ archive, metadata }: BitmapSource, uuid: string): StoredTile[][] {
  const { tileSize, size } = metadata;
  const groupSide = Math.floor(TILE_SIZE_PX / tileSize);
  const groups = new Map<string, StoredTile[]>();
  for (const path of archive.paths.filter((candidate) => candidate.startsWith(`${uuid}/`))) {
    const match = TILE_PATH_PATTERN.exec(path);
    if (!match) continue;
    const [column, row] = match.slice(1).map(Number);
    const minX = column * tileSize;
    const minY = row * tileSize;
    if (minX >= size.width || minY >= size.height) continue;
    const fullBounds = { minX, minY, maxX: minX + tileSize, maxY: minY + tileSize };
    const tile = { path, bounds: intersectBounds(fullBounds, createSizeBounds(size)) };
    const key = `${Math.floor(column / groupSide)}~${Math.floor(row / groupSide)}`;
    groups.set(key, [...(groups.get(key) ?? []), tile]);
  }
  return [...groups.values()];
}

/** Returns premultiplied pixels. The tile of a mask holds one byte per pixel. */
function* readTile(archive: ZipArchive, { path, bounds }: StoredTile): Job<PixelImage> {
  const { width, height } = getBoundsSize(bounds);
  const byteCount = width * height * CHANNEL_COUNT;
  const decompress = path.endsWith(".lz4") ? readLz4 : readLzo;
  const samples = decompress(yield* archive.readEntry(path), byteCount);
  const pixels = samples.length === width * height ? expandGrayLevels(samples) : samples;
  if (pixels.length !== byteCount) {
    throw new RangeError(`tile "${path}" has ${pixels.length} bytes, expected ${byteCount}`);
  }
  return { width, height, pixels };
}

function* convertTileGroup(
  { renderContext, archive, addExpandedBytes, metadata: { storedToDisplay } }: BitmapSource,
  tiles: readonly StoredTile[],
  conversion: ShaderProgram | null,
): Job<ImageTile[]> {
  const storedBounds = tiles.map((tile) => tile.bounds).reduce(uniteBounds);
  const bounds = transformBounds(storedToDisplay, storedBounds);
  const upright = yield* paintPixels(renderContext, bounds, function* (canvas) {
    for (const tile of tiles) {
      const pixels = yield* readTile(archive, tile);
      addExpandedBytes(pixels.pixels.length);
      const image = createImageFromPixels(renderContext.skia, pixels, AlphaType.Premul);
      drawWithMatrix(canvas, storedToDisplay, () =>
        canvas.drawImage(image, tile.bounds.minX, tile.bounds.minY),
      );
      image.dispose();
    }
  });
  return yield* encodeTiles(renderContext, upright, { x: bounds.minX, y: bounds.minY }, conversion);
}

/** Reads the pixels of the layer or mask with `uuid`, in display orientation. */
export function* readBitmap(
  source: BitmapSource,
  uuid: string,
  conversion: ShaderProgram | null,
): Job<ImageElement[]> {
  const tiles = yield* mapJob(listTileGroups(source, uuid), (group) =>
    convertTileGroup(source, group, conversion),
  );
  return createTileElements(tiles.flat());
}
