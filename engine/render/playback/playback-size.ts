import type { Size } from "@/engine/geometry/point";
import type { Viewport } from "@/engine/geometry/viewport";
import { computeOutputSize } from "@/engine/render/render-region";

/** Returns the size of the canvas on screen in pixels, reduced to the pixel count of the screen. */
export function computePlaybackSize(
  canvasSize: Size,
  { zoom, screenSize, pixelRatio }: Viewport,
): Size {
  const areaRatio = (screenSize.width * screenSize.height) / (canvasSize.width * canvasSize.height);
  return computeOutputSize(canvasSize, Math.min(zoom, Math.sqrt(areaRatio) * pixelRatio));
}
