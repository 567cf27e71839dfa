import type { StrokeBuilder } from "@/engine/brush/stroke-builder";
import type { StrokeData } from "@/engine/brush/stroke-data";
import type { ElementList } from "@/engine/drawing/element-list";
import { findErasedElements } from "@/engine/drawing/erasures";
import type { ElementLayer } from "@/engine/drawing/layer";
import { findLayer, getElementLayer } from "@/engine/drawing/layer-tree";
import { appendModifierToAll } from "@/engine/drawing/modifiers";
import type { Job } from "@/engine/jobs/job";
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
  /** Returns null if the layer was deleted while the stroke was in the gesture queue. */
  function findElementList(): ElementList | null {
    const drawing = host.getDrawing();
    return findLayer(drawing, layer.id) && getElementLayer(drawing, layer.id).elements;
  }

  function* commitStroke(stroke: StrokeData): Job {
    const list = findElementList();
    if (!list) return;
    const targets = yield* findErasedElements(list, stroke);
    const elements = appendModifierToAll(targets, { kind: "erasure", stroke });
    yield* host.appendElements(elements);
    // A command can change the layer while this job yields.
    if (findElementList() !== list) return yield* commitStroke(stroke);
    if (elements.length === 0) return;
    host.commitOperation(
      { kind: "replaceElements", layerId: layer.id, elements },
      { category: "erase", title: "Erase", detail: getTargetName(host, layer.id) },
    );
  }

  const liveMark = createStrokeMark(host.renderContext, builder, layer.id, SkiaBlendMode.DstOut);
  return startStrokeGesture(host, { builder, liveMark, onLazyStringChange, commitStroke });
}
