/** Procreate does not document its keys. The scales here are estimated from published brushes. */
import { z } from "zod";

import { type BrushSettings, clampFraction } from "@/engine/formats/import/brush-import";
import { createCubicSpline } from "@/engine/geometry/cubic-spline";
import { clamp, interpolateLinear } from "@/engine/geometry/scalar";

import { flagSchema, nameSchema, pairSchema } from "./field-schemas";

const DIAMETER_AT_SIZE_ZERO_PX = 1.4;
const PIXELS_PER_SIZE_UNIT = 210;
const MAX_DIAMETER_PX = 1000;
const MAX_DEFAULT_DIAMETER_PX = 120;
/** Leaves the size control of a fixed-size brush some range. */
const MIN_SIZE_RANGE_PX = 16;
/** A stroke stays visible at the lightest touch. */
const MAX_PRESSURE_RESPONSE = 0.9;
const MIN_ROUNDNESS = 0.05;
const CURVE_INPUTS = [0, 0.25, 0.5, 0.75, 1];

function createNumberSchema(defaultValue: number): z.ZodType<number> {
  return z.number().catch(defaultValue);
}

function createFractionSchema(defaultValue: number): z.ZodType<number> {
  return createNumberSchema(defaultValue).transform(clampFraction);
}

export const procreateBrushSchema = z.object({
  name: nameSchema,
  bundledShapePath: nameSchema,
  bundledGrainPath: nameSchema,
  minSize: createNumberSchema(0),
  maxSize: z.number(),
  paintSize: createFractionSchema(0.2),
  maxOpacity: createFractionSchema(1),
  plotSpacing: createNumberSchema(0),
  plotJitter: createNumberSchema(0),
  plotSmoothing: createFractionSchema(0),
  plotMovingAverageStabilization: createFractionSchema(0),
  plotFFTSmoothingAmount: createFractionSchema(0),
  shapeInverted: flagSchema,
  shapeAzimuth: flagSchema,
  shapeAngle: createNumberSchema(0),
  shapeRotation: createNumberSchema(0),
  shapeRoundness: createFractionSchema(1),
  /** Random rotation, from 0 to 2. */
  shapeScatter: createNumberSchema(0),
  textureInverted: flagSchema,
  textureScale: createNumberSchema(1),
  grainDepth: createFractionSchema(1),
  taperStartLength: createFractionSchema(0),
  pencilTaperStartLength: createFractionSchema(0),
  dynamicsGlazedFlow: createFractionSchema(1),
  dynamicsJitterSize: createFractionSchema(0),
  dynamicsMix: createFractionSchema(0),
  dynamicsPressureSize: createFractionSchema(0),
  dynamicsPressureOpacity: createFractionSchema(0),
  dynamicsPressureSizeCurve: z
    .object({ points: z.array(pairSchema).min(2) })
    .nullable()
    .catch(null),
  dynamicsTiltSize: createFractionSchema(0),
  dynamicsTiltOpacity: createFractionSchema(0),
});

export type ProcreateBrush = z.infer<typeof procreateBrushSchema>;

function convertSizes({ minSize, maxSize, paintSize }: ProcreateBrush): BrushSettings {
  const convertSize = (size: number): number =>
    clamp(Math.round(DIAMETER_AT_SIZE_ZERO_PX + size * PIXELS_PER_SIZE_UNIT), 1, MAX_DIAMETER_PX);
  const savedDiameterPx = convertSize(
    interpolateLinear(Math.min(minSize, maxSize), maxSize, paintSize),
  );
  return {
    sizeMaxPx: Math.max(MIN_SIZE_RANGE_PX, convertSize(maxSize)),
    sizeDefaultPx: Math.min(MAX_DEFAULT_DIAMETER_PX, savedDiameterPx),
  };
}

function convertPressureCurve({ dynamicsPressureSizeCurve }: ProcreateBrush): number[] {
  const points = (dynamicsPressureSizeCurve?.points ?? []).map(([x, y]) => ({ x, y }));
  const isAscending = points.every(({ x }, index) => index === 0 || x > points[index - 1].x);
  if (points.length === 0 || !isAscending) return CURVE_INPUTS;
  return CURVE_INPUTS.map(createCubicSpline(points)).map(clampFraction);
}

function convertTipRotation({
  shapeAzimuth,
  shapeRotation,
}: ProcreateBrush): BrushSettings["tipRotation"] {
  if (shapeAzimuth) return "pen";
  return Math.abs(shapeRotation) >= 0.5 ? "direction" : "fixed";
}

/** Converts everything but the name, the stamp placement and the images. */
export function convertBrushSettings(brush: ProcreateBrush): BrushSettings {
  return {
    ...convertSizes(brush),
    opacity: brush.maxOpacity || 1,
    flow: brush.dynamicsGlazedFlow || 1,
    pressureCurve: convertPressureCurve(brush),
    pressureSize: Math.min(MAX_PRESSURE_RESPONSE, brush.dynamicsPressureSize),
    pressureFlow: Math.min(MAX_PRESSURE_RESPONSE, brush.dynamicsPressureOpacity),
    tiltSize: brush.dynamicsTiltSize,
    tiltFlow: brush.dynamicsTiltOpacity,
    penTaper: brush.pencilTaperStartLength,
    fingerTaper: brush.taperStartLength,
    roundness: Math.max(MIN_ROUNDNESS, brush.shapeRoundness),
    tipAngleRad: brush.shapeAngle,
    tipRotation: convertTipRotation(brush),
    sizeJitter: brush.dynamicsJitterSize,
    angleJitter: clampFraction(brush.shapeScatter / 2),
    stabilization: {
      lazyRadiusPx: 0,
      smoothing: Math.max(brush.plotSmoothing / 2, brush.plotMovingAverageStabilization),
      motionFilter: brush.plotFFTSmoothingAmount,
    },
  };
}
