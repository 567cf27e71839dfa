import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { ImageElement } from "@/engine/drawing/element";
import { createPaintLayer } from "@/engine/drawing/layer";
import { createPoseDrawing } from "@/engine/drawing/poses/pose-drawing";
import { getPose } from "@/engine/drawing/poses/poses";
import type { ReferenceContent } from "@/engine/drawing/workspace";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { memoizeByIdentity } from "@/engine/memoize";

/** Returns `content` as a drawing, so that it is rendered and sampled as the canvas is. */
export const getReferenceDrawing = memoizeByIdentity(
  (content: Exclude<ReferenceContent, { kind: "canvas" }>): Drawing => {
    if (content.kind === "pose")
      return createPoseDrawing(getPose(content.poseName), content.mirrored);
    const { image, width, height } = content;
    const element: ImageElement = {
      kind: "image",
      id: 1,
      image,
      opacity: 1,
      localBounds: createSizeBounds(content),
      modifiers: [],
      preservesAlpha: false,
    };
    const layers = [createPaintLayer({ id: 1, name: "Image", elements: [[element]] })];
    return {
      ...createDrawing({ width, height, dpi: 72, colorProfile: "srgb" }),
      backgroundVisible: false,
      layers,
    };
  },
);
