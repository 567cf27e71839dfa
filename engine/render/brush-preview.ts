import { type Brush, isWetBrush } from "@/engine/brush/brush";
import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { getPresetBrush } from "@/engine/brush/presets";
import { computeStrokeBounds } from "@/engine/brush/stroke-bounds";
import { buildStroke } from "@/engine/brush/stroke-builder";
import type { StrokeSample, StrokeStyle } from "@/engine/brush/stroke-data";
import { BLACK, type Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import type { ElementId, Stroke } from "@/engine/drawing/element";
import { createElementList, listElements } from "@/engine/drawing/element-list";
import { getElementLayer, replaceLayer } from "@/engine/drawing/layer-tree";
import type { Point, Size } from "@/engine/geometry/point";
import type { Job } from "@/engine/jobs/job";

import { resampleStrokeColors } from "./color-sampler";
import type { RenderContext } from "./render-context";

const SAMPLE_COUNT = 60;
const SAMPLE_INTERVAL_MS = 8;
/** Mixes to green with the yellow dab. */
export const WET_PREVIEW_COLOR: Color = [0.13, 0.4, 0.8, 1];
const YELLOW_DAB: Dab = { position: 0.54, color: [1, 0.8, 0.1, 1] };
const BLUE_DAB: Dab = { position: 0.4, color: WET_PREVIEW_COLOR };
const MIN_PRESSURE = 0.12;
const SAMPLE_STROKE_ID = 1;
const INK_STYLE: StrokeStyle = {
  brushSnapshot: DEFAULT_INK_BRUSH,
  color: BLACK,
  diameterPx: 1,
  randomSeed: 1,
  toolBehaviorVersion: 1,
};

/** Paint for a wet brush to cross. */
interface Dab {
  /** A fraction of the width. */
  readonly position: number;
  readonly color: Color;
}

export type PreviewStyle = Pick<StrokeStyle, "brushSnapshot" | "color" | "diameterPx">;

/** Returns a stroke along `getPoint`, from 0 to 1, whose pressure rises and falls. */
function createSwellingStroke(
  id: ElementId,
  style: StrokeStyle,
  getPoint: (fraction: number) => Point,
): Stroke {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index): StrokeSample => {
    const fraction = index / (SAMPLE_COUNT - 1);
    const pressure = MIN_PRESSURE + (1 - MIN_PRESSURE) * Math.sin(fraction * Math.PI);
    return {
      ...getPoint(fraction),
      timeMs: index * SAMPLE_INTERVAL_MS,
      pressure,
      tiltRad: 0,
      azimuthRad: 0,
      rollRad: 0,
    };
  });
  return {
    ...buildStroke(style, samples),
    kind: "stroke",
    id,
    modifiers: [],
    preservesAlpha: false,
  };
}

function createSampleStroke({ width, height }: Size): Stroke {
  return createSwellingStroke(SAMPLE_STROKE_ID, INK_STYLE, (fraction) => ({
    x: width * (0.08 + 0.84 * fraction),
    y: height * (0.5 - 0.17 * Math.sin(2 * Math.PI * fraction)),
  }));
}

/** A position is less than 1, so as an id it puts the dab beneath every stroke. */
function createDabs({ width, height }: Size, brush: Brush): Stroke[] {
  if (!isWetBrush(brush)) return [];
  const dabs = brush.paintLoad > 0 ? [YELLOW_DAB] : [BLUE_DAB, YELLOW_DAB];
  return dabs.map(({ position, color }) =>
    createSwellingStroke(
      position,
      {
        ...INK_STYLE,
        brushSnapshot: getPresetBrush("solid-round"),
        color,
        diameterPx: 0.34 * height,
      },
      (fraction) => ({
        x: width * position + 0.16 * height * (0.5 - fraction),
        y: height * (0.24 + 0.52 * fraction),
      }),
    ),
  );
}

function replaceStrokes(drawing: Drawing, strokes: readonly Stroke[]): Drawing {
  const layer = getElementLayer(drawing, drawing.layers[0].id);
  return replaceLayer(drawing, { ...layer, elements: createElementList(strokes) });
}

/** Returns `drawing` with only the paint that a preview puts beneath the strokes of `brush`. */
export function createUnderpainting(drawing: Drawing, brush: Brush): Drawing {
  return replaceStrokes(drawing, createDabs(drawing, brush));
}

/**
 * Returns `drawing`, which has one layer, with its strokes redrawn in `style`. An empty drawing
 * gets a sample stroke, and a wet brush gets paint beneath it to mix with.
 */
export function* createBrushPreview(
  context: RenderContext,
  drawing: Drawing,
  style: PreviewStyle,
): Job<Drawing> {
  const layer = getElementLayer(drawing, drawing.layers[0].id);
  const drawnStrokes = listElements(layer.elements).filter((element) => element.kind === "stroke");
  const isWet = isWetBrush(style.brushSnapshot);
  const strokes = createDabs(drawing, style.brushSnapshot);

  for (const original of drawnStrokes.length > 0 ? drawnStrokes : [createSampleStroke(drawing)]) {
    const stroke = { ...original, ...style };
    const sampledColors = isWet
      ? yield* resampleStrokeColors(context, replaceStrokes(drawing, strokes), layer.id, stroke)
      : null;
    strokes.push({ ...stroke, sampledColors, localBounds: computeStrokeBounds(stroke) });
    yield;
  }
  return replaceStrokes(drawing, strokes);
}
