import simplify from "simplify-js";

import {
  combineSelections,
  completeTileSets,
  listSelectedElements,
} from "@/engine/drawing/selection";
import { selectAlongProbe, selectAtPoint, selectInLasso } from "@/engine/drawing/selection-queries";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { getScreenScale } from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import type { PointerType, Tool, ToolGesture } from "@/engine/tools/tool";

import type { SelectionModel } from "./selection-model";

const TAP_RADII_PT: Record<PointerType, number> = { pen: 8, mouse: 6, touch: 14 };
const LASSO_SPACING_PT = 3;
const LASSO_TOLERANCE_PT = 1;
const SWEEP_RADIUS_PT = 4;

function convertToCanvasPx(model: SelectionModel, lengthPt: number): number {
  return lengthPt / getScreenScale(model.editor.getLayerViewport());
}

function applyTap(model: SelectionModel, point: Point, radiusPx: number): void {
  const { selection, method, lassoMode } = model.store.getState();
  const tapped = completeTileSets(
    model.editor.getDrawing(),
    selectAtPoint(model.listSelectableLayers(), point, radiusPx),
  );
  model.setSelection(combineSelections(selection, tapped, method === "tap" ? "toggle" : lassoMode));
}

function* applyLasso(model: SelectionModel, points: Point[]): Job {
  const drawing = model.editor.getDrawing();
  const lasso = simplify(points, convertToCanvasPx(model, LASSO_TOLERANCE_PT));
  const enclosed = yield* selectInLasso(model.listSelectableLayers(), lasso);
  model.lassoStore.setState({ points: [] });
  if (model.editor.getDrawing() !== drawing) return;
  const { selection, lassoMode } = model.store.getState();
  model.setSelection(combineSelections(selection, completeTileSets(drawing, enclosed), lassoMode));
}

function startLasso(model: SelectionModel, startPoint: Point): ToolGesture {
  const spacingPx = convertToCanvasPx(model, LASSO_SPACING_PT);
  const points = [startPoint];
  return {
    addSamples(samples) {
      for (const sample of samples) {
        if (computeDistance(sample, points[points.length - 1]) >= spacingPx) points.push(sample);
      }
      model.lassoStore.setState({ points: [...points] });
    },
    finish: () =>
      void model.editor.scheduler.runJob(applyLasso(model, points), { priority: "interactive" }),
    cancel: () => model.lassoStore.setState({ points: [] }),
  };
}

/** Adds each element that the pointer crosses. */
function startSweep(model: SelectionModel, startPoint: Point): ToolGesture {
  const initialSelection = model.getSelection();
  const radiusPx = convertToCanvasPx(model, SWEEP_RADIUS_PT);
  const selectedElements = new Set(listSelectedElements(initialSelection));
  let start = startPoint;
  return {
    addSamples(samples) {
      for (const end of samples) {
        const crossed = completeTileSets(
          model.editor.getDrawing(),
          selectAlongProbe(model.listSelectableLayers(), { start, end, radiusPx }),
        );
        const previousCount = selectedElements.size;
        listSelectedElements(crossed).forEach((element) => selectedElements.add(element));
        if (selectedElements.size > previousCount) {
          model.setSelection(combineSelections(model.getSelection(), crossed, "add"));
        }
        start = end;
      }
    },
    finish() {},
    cancel: () => model.setSelection(initialSelection),
  };
}

/** A tap selects one element. A drag is a lasso or a sweep, depending on the selection method. */
export function createSelectTool(model: SelectionModel): Tool {
  return {
    startGesture(startPoint, pointerType) {
      const { method, layerScope } = model.store.getState();
      if (layerScope === "active" && !model.editor.requestPaintTarget()) return null;
      const tapRadiusPx = convertToCanvasPx(model, TAP_RADII_PT[pointerType]);
      const startDrag = method === "lasso" ? startLasso : startSweep;
      let drag: ToolGesture | null = null;
      return {
        addSamples(samples) {
          if (samples.some((sample) => computeDistance(sample, startPoint) > tapRadiusPx)) {
            drag ??= startDrag(model, startPoint);
          }
          drag?.addSamples(samples);
        },
        finish: () => (drag ? drag.finish() : applyTap(model, startPoint, tapRadiusPx)),
        cancel: () => drag?.cancel(),
      };
    },
  };
}
