import { isWetBrush } from "@/engine/brush/brush";
import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Stroke } from "@/engine/drawing/element";
import { getElementBounds } from "@/engine/drawing/element-bounds";
import {
  addElements,
  createElementList,
  type ElementChunk,
  findElement,
} from "@/engine/drawing/element-list";
import { isElementLayer } from "@/engine/drawing/layer";
import { flattenLayersAndMasks } from "@/engine/drawing/layer-tree";
import {
  type LayerSelection,
  listSelectedElements,
  type Selection,
} from "@/engine/drawing/selection";
import { queryElements } from "@/engine/drawing/spatial-index";
import type { Job } from "@/engine/jobs/job";
import { memoizeByIdentity } from "@/engine/memoize";
import { resampleStrokeColors } from "@/engine/render/color-sampler";
import type { RenderContext } from "@/engine/render/render-context";

const getWetStrokes = memoizeByIdentity((chunk: ElementChunk) =>
  chunk.filter(
    (element): element is Stroke => element.kind === "stroke" && isWetBrush(element.brushSnapshot),
  ),
);

/**
 * Returns new versions of the wet strokes of `drawing` that are in `changed` or pick up paint from
 * it, directly or through other wet strokes.
 */
export function* remixWetStrokes(
  context: RenderContext,
  drawing: Drawing,
  changed: Selection,
): Job<Selection> {
  const remixed: LayerSelection[] = [];
  let remixedDrawing = drawing;
  let changedBelow: ElementChunk[] = [];

  for (const { id: layerId, elements } of flattenLayersAndMasks(drawing.layers).filter(
    isElementLayer,
  )) {
    let changedInLayer = createElementList(
      listSelectedElements(changed.filter((entry) => entry.layerId === layerId)),
    );
    const remixedStrokes: Stroke[] = [];
    for (const stroke of elements.flatMap(getWetStrokes)) {
      yield;
      const bounds = getElementBounds(stroke);
      const isAffected =
        queryElements(changedInLayer, bounds).some(({ id }) => id <= stroke.id) ||
        (stroke.brushSnapshot.sampleBelow && queryElements(changedBelow, bounds).length > 0);
      if (!isAffected) continue;
      const sampledColors = yield* resampleStrokeColors(context, remixedDrawing, layerId, stroke);
      const remixedStroke = { ...stroke, sampledColors };
      const operation = { kind: "replaceElements", layerId, elements: [remixedStroke] } as const;
      remixedDrawing = applyOperation(remixedDrawing, operation).drawing;
      remixedStrokes.push(remixedStroke);
      if (!findElement(changedInLayer, stroke.id))
        changedInLayer = addElements(changedInLayer, [stroke]);
    }
    if (remixedStrokes.length > 0) remixed.push({ layerId, elements: remixedStrokes });
    changedBelow = changedBelow.concat(changedInLayer);
  }
  return remixed;
}
