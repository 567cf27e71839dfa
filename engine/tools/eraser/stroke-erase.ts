import type { IndexRange } from "@/engine/brush/centerline-cuts";
import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Modifier, Stroke } from "@/engine/drawing/element";
import { getElementShape } from "@/engine/drawing/element-shape";
import { hitTestElements } from "@/engine/drawing/hit-test";
import type { ElementLayer, LayerId } from "@/engine/drawing/layer";
import { appendModifier } from "@/engine/drawing/modifiers";
import type { Operation } from "@/engine/drawing/operation";
import { formatCount } from "@/engine/format-count";
import type { Point } from "@/engine/geometry/point";
import { getTargetName } from "@/engine/tools/stroke-gesture";
import type { ToolGesture, ToolHost } from "@/engine/tools/tool";

interface StrokeEraseOptions {
  readonly radiusPx: number;
  /** Returns the part of `stroke` that a touch at `pointIndex` erases. */
  readonly findPart: (stroke: Stroke, pointIndex: number) => IndexRange;
}

/** Removes the strokes of which nothing remains, and replaces the others. */
function createCutOperation(layerId: LayerId, cutStrokes: readonly Stroke[]): Operation {
  const isVisible = (stroke: Stroke): boolean => getElementShape(stroke).length > 0;
  const elementIds = cutStrokes.filter((stroke) => !isVisible(stroke)).map(({ id }) => id);
  return {
    kind: "batch",
    operations: [
      { kind: "removeElements", layerId, elementIds },
      { kind: "replaceElements", layerId, elements: cutStrokes.filter(isVisible) },
    ],
  };
}

function isIndexCut(modifiers: readonly Modifier[], pointIndex: number): boolean {
  return modifiers.some(
    (modifier) =>
      modifier.kind === "cut" &&
      modifier.startIndex <= pointIndex &&
      pointIndex <= modifier.endIndex,
  );
}

/** Cuts out each part of a stroke that the pointer touches. Fills and images are left alone. */
export function startStrokeErase(
  host: ToolHost,
  layer: ElementLayer,
  firstPoint: Point,
  { radiusPx, findPart }: StrokeEraseOptions,
): ToolGesture {
  const cutStrokes = new Map<Stroke, Stroke>();
  const getOperation = (): Operation => createCutOperation(layer.id, [...cutStrokes.values()]);
  let cutCount = 0;
  let previousPoint = firstPoint;

  function erasePart(stroke: Stroke, pointIndex: number): void {
    const cutStroke = cutStrokes.get(stroke) ?? stroke;
    if (isIndexCut(cutStroke.modifiers.slice(stroke.modifiers.length), pointIndex)) return;
    const part = findPart(stroke, pointIndex);
    cutStrokes.set(stroke, appendModifier(cutStroke, { kind: "cut", ...part }));
    cutCount++;
  }

  function addSamples(points: readonly Point[]): void {
    const previousCutCount = cutCount;
    for (const point of points) {
      for (const hit of hitTestElements(layer.elements, {
        start: previousPoint,
        end: point,
        radiusPx,
      })) {
        if (hit.element.kind === "stroke") erasePart(hit.element, hit.pointIndex);
      }
      previousPoint = point;
    }
    if (cutCount === previousCutCount) return;
    host.setPreviewDrawing(applyOperation(host.getDrawing(), getOperation()).drawing);
  }

  addSamples([firstPoint]);

  return {
    addSamples,
    finish() {
      if (cutStrokes.size === 0) return;
      const title = `Erase ${formatCount(cutStrokes.size, "stroke")}`;
      host.commitOperation(getOperation(), {
        category: "erase",
        title,
        detail: getTargetName(host, layer.id),
      });
    },
    cancel: () => host.setPreviewDrawing(null),
  };
}
