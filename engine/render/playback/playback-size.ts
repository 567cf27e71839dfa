import type { Size } from "@/engine/geometry/point";
import type { Viewport } from "@/engine/geometry/viewport";
import { computeOutputSize } from "@/engine/render/render-region";

const MIN_REUSED_SCALE = 0.9;
const MAX_REUSED_SCALE = 2;
const MAX_ASPECT_ERROR = 0.02;

/** Returns the size of the canvas on screen in pixels, reduced to the pixel count of the screen. */
export function computePlaybackSize(
  canvasSize: Size,
  { zoom, screenSize, pixelRatio }: Viewport,
): Size {
  const areaRatio = (screenSize.width * screenSize.height) / (canvasSize.width * canvasSize.height);
  return computeOutputSize(canvasSize, Math.min(zoom, Math.sqrt(areaRatio) * pixelRatio));
}

/** True if frames of `cachedSize` look right when they are scaled to `size`. */
export function canReplaceSize(cachedSize: Size, size: Size): boolean {
  const scale = cachedSize.width / size.width;
  const isSameShape = Math.abs(cachedSize.height / size.height - scale) <= MAX_ASPECT_ERROR;
  return isSameShape && scale >= MIN_REUSED_SCALE && scale <= MAX_REUSED_SCALE;
}
