import type { Size } from "@/engine/geometry/point";
import {
  MAX_BITMAP_PIXEL_COUNT,
  MAX_CANVAS_SIDE_PX,
  MAX_EXPANDED_BYTE_COUNT,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORTED_LAYER_COUNT,
  MAX_NESTING_DEPTH,
  MAX_TRIANGLE_COUNT,
} from "@/engine/limits";

export const IMPORT_LIMITS = {
  fileByteCount: MAX_IMPORT_BYTE_COUNT,
  expandedByteCount: MAX_EXPANDED_BYTE_COUNT,
  sidePx: MAX_CANVAS_SIDE_PX,
  pixelCount: MAX_BITMAP_PIXEL_COUNT,
  layerCount: MAX_IMPORTED_LAYER_COUNT,
  nestingDepth: MAX_NESTING_DEPTH,
  triangleCount: MAX_TRIANGLE_COUNT,
};

export type ImportErrorReason =
  | keyof typeof IMPORT_LIMITS
  | "unknownFormat"
  | "damaged"
  | "newerVersion"
  | "labMode"
  | "duotoneMode"
  | "multichannelMode";

export class ImportError extends Error {
  override name = "ImportError";
  readonly reason: ImportErrorReason;

  constructor(reason: ImportErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function checkLimit(name: keyof typeof IMPORT_LIMITS, value: number): void {
  if (value > IMPORT_LIMITS[name]) {
    throw new ImportError(name, `${name} ${value} exceeds the limit ${IMPORT_LIMITS[name]}`);
  }
}

/** Adds `byteCount` to a total, and throws when that exceeds the limit on expanded data. */
export type ExpansionCounter = (byteCount: number) => void;

export function createExpansionCounter(): ExpansionCounter {
  let totalByteCount = 0;
  return (byteCount) => {
    totalByteCount += byteCount;
    checkLimit("expandedByteCount", totalByteCount);
  };
}

export function checkCanvasSize({ width, height }: Size): void {
  checkLimit("sidePx", Math.max(width, height));
}

/** Call before allocating a bitmap of `size`. */
export function checkBitmapSize(size: Size): void {
  checkCanvasSize(size);
  checkLimit("pixelCount", size.width * size.height);
}
