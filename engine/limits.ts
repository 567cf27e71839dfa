export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_CANVAS_SIDE_PX = 32_768;
/** Applies to a bitmap that is held in memory whole. Tiled and streamed images may be larger. */
export const MAX_BITMAP_PIXEL_COUNT = 64 * 1024 * 1024;
export const MAX_IMPORT_BYTE_COUNT = 512 * BYTES_PER_MEGABYTE;
export const MAX_EXPANDED_BYTE_COUNT = 2048 * BYTES_PER_MEGABYTE;
/** All sound and video in one drawing. An open drawing holds its whole file in memory. */
export const MAX_MEDIA_MEGABYTE_COUNT = 100;
export const MAX_MEDIA_BYTE_COUNT = MAX_MEDIA_MEGABYTE_COUNT * BYTES_PER_MEGABYTE;
export const MAX_IMPORTED_LAYER_COUNT = 2000;
export const MAX_NESTING_DEPTH = 32;
export const MAX_TRIANGLE_COUNT = 2_000_000;

export class LimitExceededError extends Error {
  override name = "LimitExceededError";
}
