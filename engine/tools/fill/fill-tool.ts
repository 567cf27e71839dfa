import { convertToLayerSpace } from "@/engine/animation/layer-space";
import type { Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import type { DrawingElement, ElementId, Fill } from "@/engine/drawing/element";
import { findIdAbove } from "@/engine/drawing/element-list";
import { hitTestElements } from "@/engine/drawing/hit-test";
import { createPaintLayer, type ElementLayer, isElementLayer } from "@/engine/drawing/layer";
import { findLayer, getNextElementId } from "@/engine/drawing/layer-tree";
import { findPageFrame } from "@/engine/drawing/pages";
import { queryElements } from "@/engine/drawing/spatial-index";
import { type Bounds, computePointBounds, containsPoint } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";
import { getTargetName } from "@/engine/tools/stroke-gesture";
import type { Tool, ToolHost } from "@/engine/tools/tool";

import { findFillRegion } from "./find-fill-region";

export interface FillSettings {
  /** In the drawing's color profile. Alpha is the opacity of the fill. */
  readonly color: Color;
  /** The widest opening that is treated as closed. */
  readonly gapPx: number;
  /** If false, only the paint of the active layer bounds the fill. */
  readonly samplesAllLayers: boolean;
}

function selectLineArt(drawing: Drawing, layer: ElementLayer, samplesAllLayers: boolean): Drawing {
  const layers = samplesAllLayers
    ? convertToLayerSpace(drawing, layer.id).layers
    : [createPaintLayer({ id: layer.id, name: "", elements: layer.elements })];
  return { ...drawing, layers, backgroundVisible: false };
}

function haveEqualColors(first: DrawingElement, second: DrawingElement): boolean {
  if (first.kind === "image" || second.kind === "image") return false;
  return first.color.every((channel, index) => channel === second.color[index]);
}

/** Returns an id that paints above the color at `seedPoint` but below the lines around it. */
function findFillId(
  { elements }: ElementLayer,
  seedPoint: Point,
  bounds: Bounds,
): ElementId | null {
  if (elements.length === 0) return null;
  const tappedElement = hitTestElements(elements, {
    start: seedPoint,
    end: seedPoint,
    radiusPx: 0,
  }).at(-1)?.element;
  if (!tappedElement) return Math.ceil(elements[0][0].id) - 1;
  const coveredElements = queryElements(elements, bounds).filter((element) =>
    haveEqualColors(element, tappedElement),
  );
  return findIdAbove(elements, (coveredElements.at(-1) ?? tappedElement).id);
}

/** Fills the area around `seedPoint` on the active layer, as one history step. */
export function* fillArea(host: ToolHost, seedPoint: Point, settings: FillSettings): Job {
  const target = host.requestPaintTarget();
  if (!target || !containsPoint(findPageFrame(host.getDrawing(), seedPoint), seedPoint)) return;
  const lineArt = selectLineArt(host.getVisibleDrawing(), target, settings.samplesAllLayers);
  const contours = yield* findFillRegion(host.renderContext, {
    lineArt,
    seedPoint,
    gapPx: settings.gapPx,
  });

  // The layer may have changed, or been removed, while the job was suspended.
  const layer = findLayer(host.getDrawing(), target.id);
  if (!layer || !isElementLayer(layer) || contours.length === 0) return;
  const localBounds = computePointBounds(contours.flat());
  const fill: Fill = {
    kind: "fill",
    id: findFillId(layer, seedPoint, localBounds) ?? getNextElementId(host.getDrawing()),
    color: settings.color,
    contours: contours.map((contour) =>
      contour.flatMap(({ x, y }) => [Math.fround(x), Math.fround(y)]),
    ),
    localBounds,
    modifiers: [],
    preservesAlpha: layer.kind === "paint" && layer.alphaLocked,
  };
  host.commitOperation(
    { kind: "addElements", layerId: layer.id, elements: [fill] },
    { category: "fill", title: "Fill", detail: getTargetName(host, layer.id) },
  );
}

/** Calls `requestFill` with the point at which the pointer lifts. */
export function createFillTool(requestFill: (seedPoint: Point) => void): Tool {
  return {
    startGesture(sample) {
      let seedPoint: Point = sample;
      return {
        addSamples(samples) {
          seedPoint = samples.at(-1) ?? seedPoint;
        },
        finish: () => requestFill(seedPoint),
        cancel() {},
      };
    },
  };
}
