import type { SkCanvas, SkImage, SkPaint, SkSurface } from "@shopify/react-native-skia";

import type { Drawing } from "@/engine/drawing/drawing";
import { decodeMesh } from "@/engine/drawing/model/mesh";
import { BACKDROP_COLOR, type Model3D, type Orbit } from "@/engine/drawing/model/model";
import { createOrbitCamera, getPictureMatrix } from "@/engine/drawing/model/model-camera";
import {
  type Bounds,
  computePointBounds,
  createSizeBounds,
  hasOverlap,
} from "@/engine/geometry/bounds";
import {
  composeMatrices,
  createScaling,
  type Matrix,
  transformBounds,
} from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import {
  CHANNEL_COUNT,
  copyPixels,
  createImageFromPixels,
  type PixelImage,
  readImagePixels,
} from "@/engine/render/pixel-image";
import { createTransformedPainter } from "@/engine/render/raster/node-painters";
import {
  captureRaster,
  createGainMatrix,
  fillWithShader,
  type Painter,
} from "@/engine/render/raster/raster";
import { splitIntoTiles } from "@/engine/render/raster/tile-grid";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";
import {
  FilterMode,
  MipmapMode,
  type SkiaApi,
  SkiaBlendMode,
  TileMode,
  VertexMode,
} from "@/engine/render/skia-api";

import { listDepthCorrections } from "./depth-correction";
import { LIGHT_HEADROOM, type ShadedVertices, shadeTriangles } from "./shade-triangles";

// Skia draws the picture, so that thumbnails and exports need no GL view. Triangles are drawn from
// back to front with the same diffuse lighting as the view.

/** `drawVertices` does not antialias. */
const SUPERSAMPLING_FACTOR = 2;
const TRIANGLES_PER_BATCH = 64;

export interface ModelPictureOptions {
  readonly orbit: Orbit;
  readonly outputSize: Size;
  readonly canvasToOutput: Matrix;
  readonly isTransparent?: boolean;
}

function createTexturePaint(skia: SkiaApi, texture: SkImage): SkPaint {
  const paint = skia.Paint();
  const shader = texture.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  const colorFilter = skia.ColorFilter.MakeMatrix(createGainMatrix(LIGHT_HEADROOM));
  paint.setShader(shader);
  paint.setColorFilter(colorFilter);
  for (const resource of [shader, colorFilter, texture]) resource.dispose();
  return paint;
}

function* drawTriangles(
  skia: SkiaApi,
  canvas: SkCanvas,
  triangles: readonly ShadedVertices[],
  paint: SkPaint,
): Job {
  for (let index = 0; index < triangles.length; index += TRIANGLES_PER_BATCH) {
    const batch = triangles.slice(index, index + TRIANGLES_PER_BATCH);
    const vertices = skia.MakeVertices(
      VertexMode.Triangles,
      batch.flatMap(({ points }) => points),
      batch.flatMap(({ texturePoints }) => texturePoints),
      batch.flatMap(({ colors }) => colors),
    );
    canvas.drawVertices(vertices, SkiaBlendMode.Modulate, paint);
    vertices.dispose();
    yield;
  }
}

function* renderReducedTile(
  context: RenderContext,
  surface: SkSurface,
  tile: Bounds,
  painter: Painter,
): Job<PixelImage> {
  const reduction = createScaling(1 / SUPERSAMPLING_FACTOR);
  const large = yield* captureRaster(context, surface, tile, painter);
  const paintReduced = createTransformedPainter(reduction, function* (canvas) {
    fillWithShader(context.skia, canvas, tile, large.createShader(FilterMode.Linear));
  });
  try {
    const reduced = yield* captureRaster(
      context,
      surface,
      transformBounds(reduction, tile),
      paintReduced,
    );
    const pixels = readImagePixels(reduced.image);
    reduced.dispose();
    return pixels;
  } finally {
    large.dispose();
  }
}

/** `createPainter` draws one tile of an image that is `SUPERSAMPLING_FACTOR` times `size`. */
function renderSupersampled(
  context: RenderContext,
  size: Size,
  createPainter: (tile: Bounds) => Painter,
): Job<PixelImage> {
  return context.surfaces.runWithSurface(function* (surface) {
    const output = { ...size, pixels: new Uint8Array(size.width * size.height * CHANNEL_COUNT) };
    const tiles = splitIntoTiles(
      transformBounds(createScaling(SUPERSAMPLING_FACTOR), createSizeBounds(size)),
    );
    for (const [tileIndex, tile] of tiles.entries()) {
      const pixels = yield* renderReducedTile(context, surface, tile, createPainter(tile));
      copyPixels(pixels, output, {
        x: tile.minX / SUPERSAMPLING_FACTOR,
        y: tile.minY / SUPERSAMPLING_FACTOR,
      });
      yield (tileIndex + 1) / tiles.length;
    }
    return output;
  });
}

/** Renders the lit model with `drawing` as its texture. */
export function* renderModelPicture(
  context: RenderContext,
  drawing: Drawing,
  model: Model3D,
  { orbit, outputSize, canvasToOutput, isTransparent }: ModelPictureOptions,
): Job<PixelImage> {
  const { skia } = context;
  const textureScale = Math.min(
    1,
    (SUPERSAMPLING_FACTOR * Math.max(outputSize.width, outputSize.height)) / drawing.width,
  );
  const texture = yield* renderRegion(context, drawing, {
    scale: textureScale,
    colorProfile: "srgb",
  });
  const cameraToPixel = composeMatrices(
    getPictureMatrix(drawing),
    canvasToOutput,
    createScaling(SUPERSAMPLING_FACTOR),
  );
  const triangles = yield* shadeTriangles(
    decodeMesh(model.mesh),
    model.lights,
    createOrbitCamera(orbit),
    cameraToPixel,
    texture,
  );
  const triangleBounds = triangles.map(({ points }) => computePointBounds(points));
  const paint = createTexturePaint(skia, createImageFromPixels(skia, texture));
  try {
    return yield* renderSupersampled(
      context,
      outputSize,
      (tile) =>
        function* (canvas) {
          if (!isTransparent)
            canvas.drawColor(Float32Array.from(BACKDROP_COLOR), SkiaBlendMode.SrcOver);
          const tileTriangles = triangles.filter((_, index) =>
            hasOverlap(triangleBounds[index], tile),
          );
          const corrections = yield* listDepthCorrections(tileTriangles, tile);
          yield* drawTriangles(skia, canvas, [...tileTriangles, ...corrections], paint);
        },
    );
  } finally {
    paint.dispose();
  }
}
