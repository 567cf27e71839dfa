import type { Drawing } from "@/engine/drawing/drawing";
import type { Job } from "@/engine/jobs/job";

import { encodePng } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { renderRegion } from "./render-region";

/** Returns an sRGB PNG of the whole drawing whose longer side is `sidePx`. */
export function* renderThumbnail(
  context: RenderContext,
  drawing: Drawing,
  sidePx: number,
): Job<Uint8Array> {
  const scale = sidePx / Math.max(drawing.width, drawing.height);
  return encodePng(
    context.skia,
    yield* renderRegion(context, drawing, { scale, colorProfile: "srgb" }),
  );
}
