import type { StrokeBuilder } from "@/engine/brush/stroke-builder";
import type { StrokeData } from "@/engine/brush/stroke-data";
import { findErasedElements } from "@/engine/drawing/erasures";
import type { ElementLayer } from "@/engine/drawing/layer";
import { getElementLayer } from "@/engine/drawing/layer-tree";
import { appendModifierToAll } from "@/engine/drawing/modifiers";
import { createStrokeMark } from "@/engine/render/elements/stroke-mark";
import { SkiaBlendMode } from "@/engine/render/skia-api";
import {
  getTargetName,
  type LazyStringListener,
  startStrokeGesture,
} from "@/engine/tools/stroke-gesture";
import type { ToolGesture, ToolHost } from "@/engine/tools/tool";

/** Adds the stroke of `builder` as an erasure to each element of `layer` that it reaches. */
export function startAreaErase(
  host: ToolHost,
  layer: ElementLayer,
  builder: StrokeBuilder,
  onLazyStringChange?: LazyStringListener,
): ToolGesture {
  function commitStroke(stroke: StrokeData): void {
    const targets = findErasedElements(
      getElementLayer(host.getDrawing(), layer.id).elements,
      stroke,
    );
    if (targets.length === 0) return;
    const elements = appendModifierToAll(targets, { kind: "erasure", stroke });
    host.commitOperation(
      { kind: "replaceElements", layerId: layer.id, elements },
      { category: "erase", title: "Erase", detail: getTargetName(host, layer.id) },
    );
  }

  const liveMark = createStrokeMark(host.renderContext, builder, layer.id, SkiaBlendMode.DstOut);
  return startStrokeGesture(host, { builder, liveMark, onLazyStringChange, commitStroke });
}
