import type { SkCanvas } from "@shopify/react-native-skia";

import { BLACK } from "@/engine/color/color";
import type { DrawingElement } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import type { RenderContext } from "@/engine/render/render-context";
import { SkiaBlendMode } from "@/engine/render/skia-api";

import { drawInLayer, getSolidPaint } from "./canvas-helpers";
import { drawFill } from "./draw-fill";
import { drawImage } from "./draw-image";
import { drawStroke } from "./draw-stroke";

function drawUnerased(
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

/** Paints `element`, with its modifiers, over the content of `canvas`, in canvas coordinates. */
export function drawElement(
  context: RenderContext,
  canvas: SkCanvas,
  element: DrawingElement,
): void {
  const { modifiers } = element;
  const blendMode = element.preservesAlpha ? SkiaBlendMode.SrcATop : SkiaBlendMode.SrcOver;
  if (!modifiers.some(({ kind }) => kind === "erasure")) {
    return drawUnerased(context, canvas, element, blendMode);
  }

  const layerPaint = getSolidPaint(context, BLACK, blendMode);
  drawInLayer(context, canvas, layerPaint, getElementBounds(element), () => {
    drawUnerased(context, canvas, element, SkiaBlendMode.SrcOver);
    modifiers.forEach((modifier, index) => {
      if (modifier.kind !== "erasure") return;
      const erasure = { stroke: modifier.stroke, cuts: [], modifiers: modifiers.slice(index + 1) };
      drawStroke(context, canvas, erasure, SkiaBlendMode.DstOut);
    });
  });
}
