import type { ColorProfile } from "@/engine/color/color";
import { convertColorProfile } from "@/engine/color/color-conversion";
import { type ContentBlob, createContentBlob } from "@/engine/content-blob";
import { createDrawing } from "@/engine/drawing/drawing";
import type { DrawingElement } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import { createSizeBounds } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { getDecodedImage } from "@/engine/render/elements/decoded-image";
import { CHANNEL_COUNT, encodePng } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";

function convertSampledColors(
  bytes: Uint8Array,
  source: ColorProfile,
  target: ColorProfile,
): Uint8Array {
  const converted = bytes.slice();
  for (let offset = 0; offset < bytes.length; offset += CHANNEL_COUNT) {
    const [red, green, blue, alpha] = Array.from(
      bytes.subarray(offset, offset + CHANNEL_COUNT),
      (level) => level / 255,
    );
    converted.set(
      convertColorProfile([red, green, blue, alpha], source, target).map((channel) =>
        Math.round(channel * 255),
      ),
      offset,
    );
  }
  return converted;
}

function* convertImage(
  context: RenderContext,
  image: ContentBlob,
  source: ColorProfile,
  target: ColorProfile,
): Job<ContentBlob> {
  const decoded = getDecodedImage(context, image);
  if (!decoded) return image;
  const size = { width: decoded.width(), height: decoded.height() };
  const elements = createElementList([
    {
      kind: "image",
      id: 1,
      image,
      opacity: 1,
      localBounds: createSizeBounds(size),
      modifiers: [],
      preservesAlpha: false,
    },
  ]);
  const drawing = {
    ...createDrawing({ ...size, dpi: 72, colorProfile: source }),
    backgroundVisible: false,
    layers: [createPaintLayer({ id: 1, name: "", elements })],
  };
  return createContentBlob(
    encodePng(context.skia, yield* renderRegion(context, drawing, { colorProfile: target })),
  );
}

/** Returns an element that looks in the `target` profile as `element` does in `source`. */
export function* convertElementProfile(
  context: RenderContext,
  element: DrawingElement,
  source: ColorProfile,
  target: ColorProfile,
): Job<DrawingElement> {
  if (source === target) return element;
  yield;
  if (element.kind === "image")
    return { ...element, image: yield* convertImage(context, element.image, source, target) };
  const color = convertColorProfile(element.color, source, target);
  return element.kind === "stroke" && element.sampledColors
    ? {
        ...element,
        color,
        sampledColors: convertSampledColors(element.sampledColors, source, target),
      }
    : { ...element, color };
}
