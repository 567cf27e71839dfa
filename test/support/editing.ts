import memoizeOne from "memoize-one";

import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import type { StrokeSample, StrokeStyle } from "@/engine/brush/stroke-data";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ElementId, Stroke } from "@/engine/drawing/element";
import { getElementIds } from "@/engine/drawing/element-list";
import { listSelectedElements } from "@/engine/drawing/selection";
import { selectAll } from "@/engine/drawing/selection-queries";
import { resamplePolyline } from "@/engine/geometry/polyline";
import { createScheduler } from "@/engine/jobs/scheduler";
import { createEditor, type Editor } from "@/engine/tools/editor";
import {
  createSelectionModel,
  type SelectionModel,
} from "@/engine/tools/selection/selection-model";
import type { Tool } from "@/engine/tools/tool";

import { createTestFile, openTestSession } from "./drawing-session";
import { createTestRenderContext } from "./render-context";
import { createSamples, createStroke, createStyle } from "./strokes";

/** x and y. */
export type Position = readonly [number, number];

const getRenderContext = memoizeOne(createTestRenderContext);

/** Returns full-pressure pen samples every 3 pixels along the straight segments of `path`. */
export function createPathSamples(path: readonly Position[]): StrokeSample[] {
  const corners = path.map(([x, y]) => ({ x, y }));
  const points = corners.flatMap((_, index) =>
    resamplePolyline(corners.slice(index, index + 2), 3),
  );
  return createSamples(points.length, (_, index) => points[index]);
}

export function createPathStroke(
  id: ElementId,
  path: readonly Position[],
  style: Partial<StrokeStyle> = {},
): Stroke {
  const inkStyle = createStyle(DEFAULT_INK_BRUSH.id, { diameterPx: 6, ...style });
  return { ...createStroke(inkStyle, createPathSamples(path)), id };
}

/** Returns an editor whose screen coordinates equal its canvas coordinates. */
export async function openHeadlessEditor(drawing: Drawing): Promise<Editor> {
  return createEditor({
    session: await openTestSession(createTestFile(drawing)),
    renderContext: await getRenderContext(),
    scheduler: createScheduler(setImmediate),
    viewport: {
      screenSize: drawing,
      pixelRatio: 1,
      zoom: 1,
      rotationRad: 0,
      flipped: false,
      origin: { x: 0, y: 0 },
    },
    onPaintRefused: () => {},
  });
}

/** Returns a selection model in which the whole active layer is selected. */
export async function openWithSelection(drawing: Drawing): Promise<SelectionModel> {
  const model = createSelectionModel(await openHeadlessEditor(drawing));
  model.setSelection(selectAll(model.listSelectableLayers()));
  return model;
}

export function getSelectedIds(model: SelectionModel): ElementId[] {
  return getElementIds(listSelectedElements(model.getSelection()));
}

/** Moves a pen along `path` and returns the gesture before the pen lifts. */
export function startPenDrag(tool: Tool, path: readonly Position[]) {
  const [firstSample, ...samples] = createPathSamples(path);
  const gesture = tool.startGesture(firstSample, "pen");
  samples.forEach((sample) => gesture?.addSamples([sample]));
  return gesture;
}

/** A path of one position is a tap. */
export function dragPen(tool: Tool, ...path: Position[]): void {
  startPenDrag(tool, path)?.finish();
}
