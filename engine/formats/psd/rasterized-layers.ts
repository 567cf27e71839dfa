import type { Layer } from "@/engine/drawing/layer";

/** PSD has no live filters, and no groups that keyframes move, blur or tint. */
export function isRasterizedInPsd(layer: Layer): boolean {
  return layer.kind === "filter" || (layer.kind === "group" && layer.appearance !== undefined);
}
