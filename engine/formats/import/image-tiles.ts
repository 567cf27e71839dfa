/** An imported bitmap becomes tile-sized PNG elements, so that rendering decodes only what it shows. */
import { getWords } from "@/engine/bytes";
import { createContentBlob, type ContentBlob } from "@/engine/content-blob";
import type { ImageElement } from "@/engine/drawing/element";
import { applyShader } from "@/engine/render/paint-pixels";
import { type Bounds, createSizeBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, cropPixels, encodePng, type PixelImage } from "@/engine/render/pixel-image";
import { splitIntoTiles } from "@/engine/render/raster/tile-grid";
import type { RenderContext } from "@/engine/render/render-context";
import { createProgramShader, type ShaderProgram } from "@/engine/render/shaders/shader-program";

export interface ImageTile {
  readonly localBounds: Bounds;
  readonly image: ContentBlob;
}

/** Converts one gray level per pixel to opaque RGBA. */
export function expandGrayLevels(levels: Uint8Array): Uint8Array {
  const pixels = new Uint8Array(levels.length * CHANNEL_COUNT);
  const words = getWords(pixels);
  for (let index = 0; index < levels.length; index++) {
    words[index] = 0xff000000 | (levels[index] * 0x010101);
  }
  return pixels;
}

function isTransparent({ pixels }: PixelImage): boolean {
  for (let offset = 3, length = pixels.length; offset < length; offset += CHANNEL_COUNT) {
    if (pixels[offset] !== 0) return false;
  }
  return true;
}

/** Encodes the tiles of `image` that are not transparent. `position` is its corner on the canvas. */
export function* encodeTiles(
  context: RenderContext,
  image: PixelImage,
  position: Point,
  conversion: ShaderProgram | null,
): Job<ImageTile[]> {
  const tiles: ImageTile[] = [];
  const tileBounds = splitIntoTiles(createSizeBounds(image));
  for (const [index, bounds] of tileBounds.entries()) {
    yield index / tileBounds.length;
    const cropped = cropPixels(image, bounds);
    if (isTransparent(cropped)) continue;
    const converted = conversion
      ? yield* applyShader(context, cropped, (input) =>
          createProgramShader(context, conversion, [input]),
        )
      : cropped;
    tiles.push({
      image: createContentBlob(encodePng(context.skia, converted)),
      localBounds: {
        minX: position.x + bounds.minX,
        minY: position.y + bounds.minY,
        maxX: position.x + bounds.maxX,
        maxY: position.y + bounds.maxY,
      },
    });
  }
  return tiles;
}

/** Numbers the elements from 1. */
export function createTileElements(tiles: readonly ImageTile[]): ImageElement[] {
  return tiles.map((tile, index) => ({
    ...tile,
    ...(tiles.length > 1 && { tileSetId: tiles[0].image.hash }),
    kind: "image",
    id: index + 1,
    opacity: 1,
    modifiers: [],
    preservesAlpha: false,
  }));
}
