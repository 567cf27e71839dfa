import type { SkImage } from "@shopify/react-native-skia";

import type { Drawing } from "@/engine/drawing/drawing";
import { type Bounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT } from "@/engine/render/pixel-image";
import { ImageFormat } from "@/engine/render/skia-api";

import type { FrameRenderer } from "./frame-renderer";

const JPEG_QUALITY_PERCENT = 92;

interface FrameTile {
  /** Pixels, or JPEG bytes. */
  readonly content: SkImage | Uint8Array;
  readonly bounds: Bounds;
}

export type CachedFrame = readonly FrameTile[];

function getTileByteCount({ content, bounds }: FrameTile): number {
  const { width, height } = getBoundsSize(bounds);
  return content instanceof Uint8Array ? content.length : width * height * CHANNEL_COUNT;
}

export function getFrameByteCount(frame: CachedFrame): number {
  return frame.reduce((byteCount, tile) => byteCount + getTileByteCount(tile), 0);
}

export function disposeFrame(frame: CachedFrame): void {
  for (const { content } of frame) if (!(content instanceof Uint8Array)) content.dispose();
}

export function* renderFrame(renderer: FrameRenderer, drawing: Drawing): Job<CachedFrame> {
  const tiles: FrameTile[] = [];
  try {
    yield* renderer.renderTiles(drawing, (textureImage, bounds) => {
      // The on-screen canvas draws on another thread, which cannot use this thread's textures.
      const content = textureImage.makeNonTextureImage();
      if (!content) throw new Error("makeNonTextureImage returned null");
      tiles.push({ content, bounds });
    });
    return tiles.splice(0);
  } finally {
    disposeFrame(tiles);
  }
}

/** Returns a JPEG copy of the opaque `frame`, of about a tenth of its size or less. */
export function* compressFrame(frame: CachedFrame): Job<CachedFrame> {
  const tiles: FrameTile[] = [];
  for (const { content, bounds } of frame) {
    const bytes =
      content instanceof Uint8Array
        ? content
        : content.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
    tiles.push({ content: bytes, bounds });
    yield;
  }
  return tiles;
}
