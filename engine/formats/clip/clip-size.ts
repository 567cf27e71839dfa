import type { Size } from "@/engine/geometry/point";

/** Chroma subsampling needs even dimensions. */
export function roundToEvenSize({ width, height }: Size): Size {
  return { width: width + (width % 2), height: height + (height % 2) };
}
