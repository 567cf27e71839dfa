import type { SkCanvas } from "@shopify/react-native-skia";

import { BLACK } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { listErasures, type PlacedErasure } from "@/engine/drawing/erasures";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { beginBoundedLayer } from "./canvas-helpers";
import { drawFill } from "./draw-fill";
import { drawImage } from "./draw-image";
import { drawStroke } from "./draw-stroke";
import { getSolidPaint } from "./shared-paint";

export function* drawUnerasedElement(
  context: RenderContext,
  canvas: SkCanvas,
  element: DrawingElement,
  blendMode: SkiaBlendMode,
): Job {
  if (element.kind === "fill") return drawFill(context, canvas, element, blendMode);
  if (element.kind === "image") return drawImage(context, canvas, element, blendMode);
  const { modifiers } = element;
  const cuts = modifiers.filter((modifier) => modifier.kind === "cut");
  yield* drawStroke(context, canvas, { stroke: element, cuts, modifiers }, blendMode);
}

export function* drawErasure(
  context: RenderContext,
  canvas: SkCanvas,
  { stroke, modifiers }: PlacedErasure,
): Job {
  yield* drawStroke(context, canvas, { stroke, modifiers, cuts: [] }, SkiaBlendMode.DstOut);
}

/** Paints `element`, with its modifiers, over the content of `canvas`, in canvas coordinates. */
export function* drawElement(
  context: RenderContext,
  canvas: SkCanvas,
  element: DrawingElement,
): Job {
  const erasures = listErasures(element);
  const blendMode = element.preservesAlpha ? SkiaBlendMode.SrcATop : SkiaBlendMode.SrcOver;
  if (erasures.length === 0) {
    return yield* drawUnerasedElement(context, canvas, element, blendMode);
  }

  const layerPaint = getSolidPaint(context, BLACK, blendMode);
  beginBoundedLayer(context, canvas, layerPaint, getElementBounds(element));
  yield* drawUnerasedElement(context, canvas, element, SkiaBlendMode.SrcOver);
  for (const erasure of erasures) yield* drawErasure(context, canvas, erasure);
  canvas.restore();
}
