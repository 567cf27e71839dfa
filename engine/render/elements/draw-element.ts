import type { SkCanvas } from "@shopify/react-native-skia";

import { BLACK } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import { listErasures, type PlacedErasure } from "@/engine/drawing/erasures";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { drawInLayer, getSolidPaint } from "./canvas-helpers";
import { drawFill } from "./draw-fill";
import { drawImage } from "./draw-image";
import { drawStroke } from "./draw-stroke";

export function drawUnerasedElement(
  context: RenderContext,
  canvas: SkCanvas,
  element: DrawingElement,
  blendMode: SkiaBlendMode,
): void {
  if (element.kind === "fill") return drawFill(context, canvas, element, blendMode);
  if (element.kind === "image") return drawImage(context, canvas, element, blendMode);
  const { modifiers } = element;
  const cuts = modifiers.filter((modifier) => modifier.kind === "cut");
  drawStroke(context, canvas, { stroke: element, cuts, modifiers }, blendMode);
}

export function drawErasure(
  context: RenderContext,
  canvas: SkCanvas,
  { stroke, modifiers }: PlacedErasure,
): void {
  drawStroke(context, canvas, { stroke, modifiers, cuts: [] }, SkiaBlendMode.DstOut);
}

/** Paints `element`, with its modifiers, over the content of `canvas`, in canvas coordinates. */
export function drawElement(
  context: RenderContext,
  canvas: SkCanvas,
  element: DrawingElement,
): void {
  const erasures = listErasures(element);
  const blendMode = element.preservesAlpha ? SkiaBlendMode.SrcATop : SkiaBlendMode.SrcOver;
  if (erasures.length === 0) {
    return drawUnerasedElement(context, canvas, element, blendMode);
  }

  const layerPaint = getSolidPaint(context, BLACK, blendMode);
  drawInLayer(context, canvas, layerPaint, getElementBounds(element), () => {
    drawUnerasedElement(context, canvas, element, SkiaBlendMode.SrcOver);
    erasures.forEach((erasure) => drawErasure(context, canvas, erasure));
  });
}
