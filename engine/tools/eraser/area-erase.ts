import type { Brush } from "@/engine/brush/brush";
import { computeMaxBulgePx, computeReachRadii } from "@/engine/brush/stroke-bounds";
import type { StrokeBuilder } from "@/engine/brush/stroke-builder";
import type { StrokeData } from "@/engine/brush/stroke-data";
import type { StrokeSegment } from "@/engine/brush/stroke-segment";
import type { DrawingElement } from "@/engine/drawing/element";
import { findElementContacts, getProbeBounds, type Probe } from "@/engine/drawing/hit-test";
import type { ElementLayer } from "@/engine/drawing/layer";
import { appendModifierToAll } from "@/engine/drawing/modifiers";
import { preservesProportions } from "@/engine/drawing/placement";
import { queryElements } from "@/engine/drawing/spatial-index";
import { createStrokeMark } from "@/engine/render/elements/stroke-mark";
import { SkiaBlendMode } from "@/engine/render/skia-api";
import {
  getTargetName,
  type LazyStringListener,
  startStrokeGesture,
} from "@/engine/tools/stroke-gesture";
import type { ToolGesture, ToolHost } from "@/engine/tools/tool";

function createProbes(brush: Brush, { nodes }: StrokeSegment): Probe[] {
  return nodes.map((end, index) => {
    const start = nodes[index - 1] ?? end;
    const reachPx = Math.max(start.radiusPx, end.radiusPx) * computeReachRadii(brush);
    const bulgePx = Math.max(computeMaxBulgePx(start, end), computeMaxBulgePx(end, start));
    return { start, end, radiusPx: reachPx + bulgePx };
  });
}

/** The shape of a stretched stroke is approximate, so its bounds decide and no paint is missed. */
function isReachedBy(element: DrawingElement, probe: Probe): boolean {
  return !preservesProportions(element.modifiers) || findElementContacts(element, probe).length > 0;
}

/** Adds the stroke of `builder` as an erasure to each element of `layer` that it touches. */
export function startAreaErase(
  host: ToolHost,
  layer: ElementLayer,
  builder: StrokeBuilder,
  onLazyStringChange?: LazyStringListener,
): ToolGesture {
  const touchedElements = new Set<DrawingElement>();
  let testedSegmentCount = 0;

  function collectTouchedElements(segment: StrokeSegment): void {
    for (const probe of createProbes(builder.style.brushSnapshot, segment)) {
      for (const element of queryElements(layer.elements, getProbeBounds(probe))) {
        if (!touchedElements.has(element) && isReachedBy(element, probe))
          touchedElements.add(element);
      }
    }
  }

  function commitStroke(stroke: StrokeData): void {
    collectTouchedElements(builder.getTailSegment());
    if (touchedElements.size === 0) return;
    const targets = [...touchedElements].sort((first, second) => first.id - second.id);
    const elements = appendModifierToAll(targets, { kind: "erasure", stroke });
    host.commitOperation(
      { kind: "replaceElements", layerId: layer.id, elements },
      { category: "erase", title: "Erase", detail: getTargetName(host, layer.id) },
    );
  }

  const liveMark = createStrokeMark(host.renderContext, builder, layer.id, SkiaBlendMode.DstOut);
  const gesture = startStrokeGesture(host, { builder, liveMark, onLazyStringChange, commitStroke });

  return {
    ...gesture,
    // Hit testing during the gesture keeps the commit short.
    addSamples(samples) {
      gesture.addSamples(samples);
      const segments = builder.getFinishedSegments();
      segments.slice(testedSegmentCount).forEach(collectTouchedElements);
      testedSegmentCount = segments.length;
    },
  };
}
