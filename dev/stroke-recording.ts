import { z } from "zod";

import { DEFAULT_INK_BRUSH } from "@/engine/brush/default-brush";
import { buildStroke } from "@/engine/brush/stroke-builder";
import type { StrokeSample } from "@/engine/brush/stroke-data";
import { BLACK } from "@/engine/color/color";
import { parseHexColor } from "@/engine/color/color-conversion";
import { createDrawing, type Drawing } from "@/engine/drawing/drawing";
import type { Stroke } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import { createPaintLayer } from "@/engine/drawing/layer";
import { MAX_CANVAS_SIDE_PX } from "@/engine/limits";

const DEFAULT_DIAMETER_PX = 3;
const RECORDING_DPI = 72;
const UPRIGHT_ALTITUDE_RAD = Math.PI / 2;

const sideSchema = z.int().min(1).max(MAX_CANVAS_SIDE_PX);
const coordinateSchema = z
  .number()
  .min(-MAX_CANVAS_SIDE_PX)
  .max(2 * MAX_CANVAS_SIDE_PX);

const recordedStrokeSchema = z.object({
  color: z
    .string()
    .regex(/^#([\da-f]{6}|[\da-f]{8})$/i, "Expected #rrggbb or #rrggbbaa")
    .nullish(),
  /** The diameter at full pressure. */
  size: z.number().positive().nullish(),
  /** Rows of x, y, timeMs and pressure. */
  points: z.array(
    z.tuple([coordinateSchema, coordinateSchema, z.number(), z.number().min(0).max(1)]),
  ),
  /** In radians, parallel to `points`. */
  altitude: z.array(z.number()).nullish(),
  azimuth: z.array(z.number()).nullish(),
});

export const strokeRecordingSchema = z.object({
  width: sideSchema,
  height: sideSchema,
  strokes: z.array(recordedStrokeSchema),
});

export type RecordedStroke = z.infer<typeof recordedStrokeSchema>;
export type StrokeRecording = z.infer<typeof strokeRecordingSchema>;

export function getRecordedSamples({ points, altitude, azimuth }: RecordedStroke): StrokeSample[] {
  return points.map(([x, y, timeMs, pressure], index) => ({
    x,
    y,
    timeMs,
    pressure,
    tiltRad: UPRIGHT_ALTITUDE_RAD - (altitude?.[index] ?? UPRIGHT_ALTITUDE_RAD),
    azimuthRad: azimuth?.[index] ?? 0,
    rollRad: 0,
  }));
}

function buildRecordedStroke(recordedStroke: RecordedStroke, strokeIndex: number): Stroke {
  const style = {
    brushSnapshot: DEFAULT_INK_BRUSH,
    color: parseHexColor(recordedStroke.color ?? "") ?? BLACK,
    diameterPx: recordedStroke.size ?? DEFAULT_DIAMETER_PX,
    randomSeed: strokeIndex,
    toolBehaviorVersion: 1,
  };
  const strokeData = buildStroke(style, getRecordedSamples(recordedStroke));
  return {
    ...strokeData,
    kind: "stroke",
    id: strokeIndex + 1,
    modifiers: [],
    preservesAlpha: false,
  };
}

/** Draws `recording` on white with the default ink brush, unstabilized. */
export function buildRecordedDrawing({ width, height, strokes }: StrokeRecording): Drawing {
  const elements = strokes.filter(({ points }) => points.length > 0).map(buildRecordedStroke);
  return {
    ...createDrawing({ width, height, dpi: RECORDING_DPI, colorProfile: "srgb" }),
    layers: [createPaintLayer({ id: 1, name: "Layer 1", elements: createElementList(elements) })],
  };
}
