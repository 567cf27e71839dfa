import type { Size } from "@/engine/geometry/point";
import type { Viewport } from "@/engine/geometry/viewport";
import { CHANNEL_COUNT } from "@/engine/render/pixel-image";
import { computeOutputSize } from "@/engine/render/render-region";

import { FRAME_BUDGET_BYTE_COUNT } from "./frame-cache";

const MIN_REDUCED_SCALE = 0.3;

/** Returns the size of the canvas on screen in pixels, reduced to the pixel count of the screen. */
export function computePlaybackSize(
  canvasSize: Size,
  { zoom, screenSize, pixelRatio }: Viewport,
): Size {
  const areaRatio = (screenSize.width * screenSize.height) / (canvasSize.width * canvasSize.height);
  return computeOutputSize(canvasSize, Math.min(zoom, Math.sqrt(areaRatio) * pixelRatio));
}

/** Returns the size at which all frames fit the cache, or null if they already do or it would be too blurry. */
export function computeReducedSize({ width, height }: Size, frameCount: number): Size | null {
  const scale = Math.sqrt(
    FRAME_BUDGET_BYTE_COUNT / ((frameCount + 1) * width * height * CHANNEL_COUNT),
  );
  if (scale >= 1 || scale < MIN_REDUCED_SCALE) return null;
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}
