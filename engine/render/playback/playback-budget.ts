import type { Size } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";
import { CHANNEL_COUNT } from "@/engine/render/pixel-image";

import { LAYER_CACHE_BYTE_COUNT } from "./frame-renderer";

export const PLAYBACK_BUDGET_BYTE_COUNT = 192_000_000;
const PRELOAD_BYTE_COUNT = 40_000_000;
const MAX_PRELOAD_FRAME_COUNT = 12;
/** The frame being rendered and the frame on screen. */
const IN_FLIGHT_FRAME_COUNT = 2;

export function getRawByteCount({ width, height }: Size): number {
  return width * height * CHANNEL_COUNT;
}

/** Returns how many compressed frames may be held decoded ahead of the playhead. */
export function getPreloadFrameCount(frameSize: Size): number {
  return clamp(
    Math.floor(PRELOAD_BYTE_COUNT / getRawByteCount(frameSize)),
    1,
    MAX_PRELOAD_FRAME_COUNT,
  );
}

/** Returns the part of the budget that is not available for cached frames. */
export function getReservedByteCount(frameSize: Size): number {
  const frameCount = IN_FLIGHT_FRAME_COUNT + getPreloadFrameCount(frameSize);
  return LAYER_CACHE_BYTE_COUNT + frameCount * getRawByteCount(frameSize);
}
