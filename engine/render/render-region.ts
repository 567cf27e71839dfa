import type { SkSurface } from "@shopify/react-native-skia";

import type { ColorProfile } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { type Bounds, createSizeBounds, getBoundsSize } from "@/engine/geometry/bounds";
import { composeMatrices, createScaling, createTranslation } from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { LimitExceededError, MAX_BITMAP_PIXEL_COUNT } from "@/engine/limits";

import {
  CHANNEL_COUNT,
  copyPixels,
  createImageFromPixels,
  type PixelImage,
  readImagePixels,
} from "./pixel-image";
import type { RenderedScene } from "./raster/cached-tile";
import { capturePreciseRaster, type PreciseRaster } from "./raster/precise-raster";
import {
  captureRaster,
  createImageRaster,
  type ImageRaster,
  type Painter,
  type Raster,
} from "./raster/raster";
import { createRegion, type RasterTarget } from "./raster/raster-pass";
import { rasterizeScene } from "./raster/rasterize-scene";
import { splitIntoTiles } from "./raster/tile-grid";
import type { RenderContext } from "./render-context";
import { buildScene } from "./scene/build-scene";
import { createClipNode, createShaderNode, type SceneNode } from "./scene/scene-node";
import { PROFILE_CONVERSION_PROGRAMS } from "./shaders/color-profile-program";

export interface RegionOptions {
  /** In canvas coordinates. The default is the whole canvas. Pixels outside it are transparent. */
  readonly bounds?: Bounds;
  /** Output pixels per canvas pixel. The default is 1. */
  readonly scale?: number;
  /** The default is the profile of the drawing. */
  readonly colorProfile?: ColorProfile;
  /** Receives the pixels if it has exactly their size, which saves an allocation. */
  readonly buffer?: ArrayBufferLike;
}

export interface RenderedDrawing {
  readonly drawing: Drawing;
  readonly image: PixelImage;
}

/** The steps of rendering that depend on the bit depth. */
interface SampleFormat<Output extends Raster, Samples extends Uint8Array | Uint16Array> {
  readonly isPrecise: boolean;
  readonly bytesPerSample: number;
  createSamples(buffer: ArrayBufferLike): Samples;
  captureTile(
    context: RenderContext,
    surface: SkSurface,
    bounds: Bounds,
    painter: Painter,
  ): Job<Output>;
  readTile(raster: Output): Job<PixelImage<Samples>>;
}

const FORMAT_8_BIT: SampleFormat<ImageRaster, Uint8Array> = {
  isPrecise: false,
  bytesPerSample: 1,
  createSamples: (buffer) => new Uint8Array(buffer),
  captureTile: captureRaster,
  *readTile(raster) {
    const image = readImagePixels(raster.image);
    yield;
    return image;
  },
};

const FORMAT_16_BIT: SampleFormat<PreciseRaster, Uint16Array> = {
  isPrecise: true,
  bytesPerSample: 2,
  createSamples: (buffer) => new Uint16Array(buffer),
  captureTile: capturePreciseRaster,
  readTile: (raster) => raster.readPixels(),
};

export function computeOutputSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function buildOutputScene(drawing: Drawing, colorProfile: ColorProfile): SceneNode {
  const scene = createClipNode(buildScene(drawing), createSizeBounds(drawing));
  return colorProfile === drawing.colorProfile
    ? scene
    : createShaderNode(PROFILE_CONVERSION_PROGRAMS[colorProfile], [scene]);
}

function renderTiles<Output extends Raster, Samples extends Uint8Array | Uint16Array>(
  context: RenderContext,
  drawing: Drawing,
  {
    bounds = createSizeBounds(drawing),
    scale = 1,
    colorProfile = drawing.colorProfile,
    buffer,
  }: RegionOptions,
  format: SampleFormat<Output, Samples>,
  previous: RenderedScene | null = null,
): Job<PixelImage<Samples>> {
  return context.surfaces.runWithSurface(function* (surface) {
    const canvasSize = getBoundsSize(bounds);
    const { width, height } = computeOutputSize(canvasSize, scale);
    if (width * height > MAX_BITMAP_PIXEL_COUNT) {
      throw new LimitExceededError(
        `width ${width} × height ${height} exceeds MAX_BITMAP_PIXEL_COUNT ${MAX_BITMAP_PIXEL_COUNT}`,
      );
    }
    const canvasToPixel = composeMatrices(
      createTranslation(-bounds.minX, -bounds.minY),
      createScaling(width / canvasSize.width, height / canvasSize.height),
    );
    const scene = buildOutputScene(drawing, colorProfile);
    const target: RasterTarget<Output> = {
      context,
      tileCache: null,
      isPrecise: format.isPrecise,
      capturePainter: (pixelBounds, painter) =>
        format.captureTile(context, surface, pixelBounds, painter),
    };
    const byteCount = width * height * CHANNEL_COUNT * format.bytesPerSample;
    const outputBuffer = buffer?.byteLength === byteCount ? buffer : new ArrayBuffer(byteCount);
    const output = { width, height, pixels: format.createSamples(outputBuffer) };
    const tiles = splitIntoTiles(createSizeBounds(output));
    for (const [tileIndex, tile] of tiles.entries()) {
      const raster = yield* rasterizeScene(
        target,
        scene,
        createRegion(canvasToPixel, tile),
        previous,
      );
      try {
        copyPixels(yield* format.readTile(raster), output, { x: tile.minX, y: tile.minY });
      } finally {
        raster.dispose();
      }
      yield (tileIndex + 1) / tiles.length;
    }
    return output;
  });
}

/** Renders part of `drawing` from its points, through the same compositor as the canvas. */
export function renderRegion(
  context: RenderContext,
  drawing: Drawing,
  options: RegionOptions = {},
): Job<PixelImage> {
  return renderTiles(context, drawing, options, FORMAT_8_BIT);
}

/** Like `renderRegion`, compositing in half floats. It is about four times slower. */
export function renderRegion16Bit(
  context: RenderContext,
  drawing: Drawing,
  options: RegionOptions = {},
): Job<PixelImage<Uint16Array>> {
  return renderTiles(context, drawing, options, FORMAT_16_BIT);
}

/** Like `renderRegion`, drawing only what differs from `previous`, which used the same `options`. */
export function* updateRegion(
  context: RenderContext,
  drawing: Drawing,
  options: RegionOptions,
  previous: RenderedDrawing | null,
): Job<RenderedDrawing> {
  if (previous?.drawing.width !== drawing.width || previous.drawing.height !== drawing.height) {
    return { drawing, image: yield* renderRegion(context, drawing, options) };
  }
  const { skia } = context;
  const scene = buildOutputScene(previous.drawing, options.colorProfile ?? drawing.colorProfile);
  const raster = createImageRaster(
    skia,
    createImageFromPixels(skia, previous.image),
    createSizeBounds(previous.image),
  );
  try {
    return {
      drawing,
      image: yield* renderTiles(context, drawing, options, FORMAT_8_BIT, { scene, raster }),
    };
  } finally {
    raster.dispose();
  }
}
