import type { SkCanvas, SkImage, SkPaint, SkVertices } from "@shopify/react-native-skia";

import { appendGridIndices, createTriangleMesh } from "@/engine/brush/triangle-mesh";
import type { ImageElement, Modifier } from "@/engine/drawing/element";
import { applyModifiersToPoint, computePlacement } from "@/engine/drawing/placement";
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import { interpolateLinear } from "@/engine/geometry/scalar";
import type { RenderContext } from "@/engine/render/render-context";
import {
  FilterMode,
  MipmapMode,
  type SkiaApi,
  SkiaBlendMode,
  TileMode,
  VertexMode,
} from "@/engine/render/skia-api";

import { getCacheKey } from "./cache-key";
import { drawWithMatrix } from "./canvas-helpers";
import { getDecodedImage } from "./decoded-image";
import { BYTES_PER_VERTEX } from "./stroke-vertices";

/** Per side. A tile spans only part of a warp, so it needs fewer. */
const GRID_VERTEX_COUNTS = { image: 49, tile: 17 };

function createWarpedGrid(
  skia: SkiaApi,
  image: SkImage,
  bounds: Bounds,
  deformations: readonly Modifier[],
  sideVertexCount: number,
): SkVertices {
  const { positions, texturePoints, indices } = createTriangleMesh();
  const imageWidth = image.width();
  const imageHeight = image.height();
  for (let row = 0; row < sideVertexCount; row++) {
    for (let column = 0; column < sideVertexCount; column++) {
      const fractionX = column / (sideVertexCount - 1);
      const fractionY = row / (sideVertexCount - 1);
      const x = interpolateLinear(bounds.minX, bounds.maxX, fractionX);
      const y = interpolateLinear(bounds.minY, bounds.maxY, fractionY);
      positions.push(applyModifiersToPoint(deformations, { x, y }));
      texturePoints.push({ x: fractionX * imageWidth, y: fractionY * imageHeight });
    }
  }
  appendGridIndices(indices, 0, sideVertexCount, sideVertexCount);
  return skia.MakeVertices(VertexMode.Triangles, positions, texturePoints, undefined, indices);
}

function drawTexturedGrid(
  canvas: SkCanvas,
  image: SkImage,
  grid: SkVertices,
  paint: SkPaint,
): void {
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  paint.setShader(shader);
  canvas.drawVertices(grid, SkiaBlendMode.Src, paint);
  shader.dispose();
}

function drawStretchedImage(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Bounds,
  paint: SkPaint,
): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const target = { x: bounds.minX, y: bounds.minY, ...getBoundsSize(bounds) };
  canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.Linear, paint);
}

/** Draws nothing if the bitmap is damaged, so that the rest of the drawing still shows. */
export function drawImage(
  context: RenderContext,
  canvas: SkCanvas,
  element: ImageElement,
  blendMode: SkiaBlendMode,
): void {
  const image = getDecodedImage(context, element.image);
  if (!image) return;
  const { deformations, matrix } = computePlacement(element.modifiers);
  const isTile = element.tileSetId !== undefined;
  const sideVertexCount = GRID_VERTEX_COUNTS[isTile ? "tile" : "image"];
  const paint = context.skia.Paint();
  // Antialiased edges would show as seams between tiles.
  paint.setAntiAlias(!isTile);
  paint.setAlphaf(element.opacity);
  paint.setBlendMode(blendMode);
  drawWithMatrix(canvas, matrix, () => {
    if (deformations.length === 0)
      return drawStretchedImage(canvas, image, element.localBounds, paint);
    const grid = context.resources.getResource(
      getCacheKey(element.localBounds, [element.image, ...deformations]),
      () =>
        createWarpedGrid(context.skia, image, element.localBounds, deformations, sideVertexCount),
      () => sideVertexCount ** 2 * BYTES_PER_VERTEX,
    );
    drawTexturedGrid(canvas, image, grid, paint);
  });
  paint.dispose();
}
