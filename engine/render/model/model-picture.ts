import type { SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia";
import { Color as LinearColor, type PerspectiveCamera, SRGBColorSpace, Vector3 } from "three";

import type { Drawing } from "@/engine/drawing/drawing";
import { decodeMesh, type Mesh } from "@/engine/drawing/model/mesh";
import { iterateRange } from "@/engine/drawing/model/mesh-topology";
import {
  AMBIENT_INTENSITY,
  BACKDROP_COLOR,
  type Light,
  type Model3D,
  type Orbit,
} from "@/engine/drawing/model/model";
import {
  createOrbitCamera,
  getLightDirection,
  getPictureMatrix,
} from "@/engine/drawing/model/model-camera";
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
  transformPoint,
} from "@/engine/geometry/matrix";
import type { Point, Size } from "@/engine/geometry/point";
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

// Skia draws the picture, so that thumbnails and exports need no GL view. Triangles are drawn from
// back to front with the same diffuse lighting as the view.

/** `drawVertices` does not antialias. */
const SUPERSAMPLING_FACTOR = 2;
const TRIANGLES_PER_BATCH = 64;
/** Vertex colors end at 1, so they hold the light divided by this, and a filter multiplies it back. */
const LIGHT_HEADROOM = 1.5;

export interface ModelPictureOptions {
  readonly orbit: Orbit;
  readonly outputSize: Size;
  readonly canvasToOutput: Matrix;
  readonly isTransparent?: boolean;
}

interface ShadedTriangle {
  readonly points: readonly Point[];
  readonly texturePoints: readonly Point[];
  readonly colors: readonly Float32Array[];
  readonly depth: number;
}

function createShading(
  lights: readonly Light[],
  camera: PerspectiveCamera,
): (normal: Vector3) => Float32Array {
  const sources = lights.map((light) => ({
    direction: getLightDirection(light, camera),
    color: new LinearColor()
      .setRGB(light.color[0], light.color[1], light.color[2], SRGBColorSpace)
      .multiplyScalar(light.intensity),
  }));
  return (normal) => {
    const total = new LinearColor().setScalar(AMBIENT_INTENSITY);
    for (const { direction, color } of sources)
      total.add(color.clone().multiplyScalar(Math.max(0, normal.dot(direction))));
    return Float32Array.of(
      ...total
        .convertLinearToSRGB()
        .toArray()
        .map((channel) => Math.min(1, channel / LIGHT_HEADROOM)),
      1,
    );
  };
}

function* shadeTriangles(
  mesh: Mesh,
  lights: readonly Light[],
  camera: PerspectiveCamera,
  cameraToPixel: Matrix,
  textureSize: Size,
): Job<ShadedTriangle[]> {
  const shadeNormal = createShading(lights, camera);
  const triangles: ShadedTriangle[] = [];
  yield* iterateRange(mesh.indexes.length / 3, (triangle) => {
    const corners = [triangle * 3, triangle * 3 + 1, triangle * 3 + 2];
    const vertices = corners.map((corner) => mesh.indexes[corner]);
    const [a, b, c] = vertices.map((vertex) =>
      new Vector3().fromArray(mesh.positions, vertex * 3).project(camera),
    );
    const facingSign = Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
    triangles.push({
      points: [a, b, c].map((point) => transformPoint(cameraToPixel, point)),
      texturePoints: vertices.map((vertex) => ({
        x: mesh.uvs[vertex * 2] * textureSize.width,
        y: mesh.uvs[vertex * 2 + 1] * textureSize.height,
      })),
      colors: corners.map((corner) =>
        shadeNormal(new Vector3().fromArray(mesh.normals, corner * 3).setLength(facingSign)),
      ),
      depth: Math.max(a.z, b.z, c.z),
    });
  });
  return triangles.sort((first, second) => second.depth - first.depth);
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
  triangles: readonly ShadedTriangle[],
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

/** `createPainter` draws one tile of an image that is `SUPERSAMPLING_FACTOR` times `size`. */
function renderSupersampled(
  context: RenderContext,
  size: Size,
  createPainter: (tile: Bounds) => Painter,
): Job<PixelImage> {
  const reduction = createScaling(1 / SUPERSAMPLING_FACTOR);
  return context.surfaces.runWithSurface(function* (surface) {
    const output = { ...size, pixels: new Uint8Array(size.width * size.height * CHANNEL_COUNT) };
    const tiles = splitIntoTiles(
      transformBounds(createScaling(SUPERSAMPLING_FACTOR), createSizeBounds(size)),
    );
    for (const [tileIndex, tile] of tiles.entries()) {
      const large = yield* captureRaster(context, surface, tile, createPainter(tile));
      const paintReduced = createTransformedPainter(reduction, function* (canvas) {
        fillWithShader(context.skia, canvas, tile, large.createShader(FilterMode.Linear));
      });
      const reduced = yield* captureRaster(
        context,
        surface,
        transformBounds(reduction, tile),
        paintReduced,
      );
      copyPixels(readImagePixels(reduced.image), output, {
        x: reduced.bounds.minX,
        y: reduced.bounds.minY,
      });
      large.dispose();
      reduced.dispose();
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
          yield* drawTriangles(
            skia,
            canvas,
            triangles.filter((_, index) => hasOverlap(triangleBounds[index], tile)),
            paint,
          );
        },
    );
  } finally {
    paint.dispose();
  }
}
