import { z } from "zod";

const fractionSchema = z.number().min(0).max(1);
const diameterSchema = z.number().positive();

/** Outputs at evenly spaced inputs from 0 to 1. */
const responseCurveSchema = z.array(fractionSchema).min(2).readonly();

/** A grayscale image in which white paints. */
const imageSchema = z
  .object({
    hash: z.string(),
    bytes: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
  })
  .readonly();

const stabilizationSchema = z
  .object({
    /** In screen points. */
    lazyRadiusPx: z.number().min(0),
    smoothing: fractionSchema,
    motionFilter: fractionSchema,
  })
  .readonly();

export const brushSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  custom: z.boolean(),
  geometry: z.enum(["outline", "mesh", "stamps"]),
  stabilization: stabilizationSchema,

  /** The range and the initial value of the size control. */
  sizeMinPx: diameterSchema,
  sizeMaxPx: diameterSchema,
  sizeDefaultPx: diameterSchema,
  /** Multiplies the opacity of the whole stroke. */
  opacity: fractionSchema,
  /** The coverage that one stamp, or one pass of a mesh, deposits. */
  flow: fractionSchema,

  pressureCurve: responseCurveSchema,
  /** The fractions of the diameter and of the flow that depend on `pressureCurve`. */
  pressureSize: fractionSchema,
  pressureFlow: fractionSchema,
  tiltCurve: responseCurveSchema,
  /** How strongly `tiltCurve` increases the diameter and decreases the flow. */
  tiltSize: fractionSchema,
  tiltFlow: fractionSchema,
  /** The relative length over which both ends narrow, with and without pressure input. */
  penTaper: fractionSchema,
  fingerTaper: fractionSchema,

  /** One stamp, or for a mesh a strip that repeats along the stroke. Null is a plain round tip. */
  tipImage: imageSchema.nullable(),
  /** The length of one repeat of a mesh's `tipImage`, in diameters. */
  tipStretch: z.number().positive(),
  /** The fraction of the radius that has full coverage. */
  hardness: fractionSchema,
  /** The thickness of the tip divided by its width. */
  roundness: z.number().positive().max(1),
  tipAngleRad: z.number(),
  /** Adds nothing, the stroke direction, or the pen's azimuth and roll to `tipAngleRad`. */
  tipRotation: z.enum(["fixed", "direction", "pen"]),

  /** The distance between stamps, as a fraction of the diameter. */
  spacing: z.number().positive(),
  /** The maximum random offset of a stamp, in diameters. */
  scatter: z.number().min(0),
  sizeJitter: fractionSchema,
  angleJitter: fractionSchema,

  /** A repeating height map of the paper. */
  grainImage: imageSchema.nullable(),
  /** Canvas pixels per pixel of `grainImage`. */
  grainScale: z.number().positive(),
  grainDepth: fractionSchema,
  /** The strength of the finer grain that appears under magnification. 0 suits a pattern. */
  grainDetail: fractionSchema,
  /** True if each stroke offsets the grain at random, so that repeated strokes fill it in. */
  grainShifts: z.boolean(),
  /** 0 keeps partial coverage translucent; 1 thresholds it into paint and bare paper. */
  contrast: fractionSchema,
  /** The strength of the light and shadow on the ridges of a mesh's `tipImage`. */
  relief: fractionSchema,

  /** How far the brush carries the color that it picks up. */
  wetness: fractionSchema,
  /** How much color the brush picks up. 0 is a dry brush. */
  mixing: fractionSchema,
  /** The supply of the stroke's own color. At 0 the brush only moves existing color. */
  paintLoad: fractionSchema,
  sampleBelow: z.boolean(),
});

export type Stabilization = z.infer<typeof stabilizationSchema>;

/** Immutable plain data. Editing a brush creates a new object, so a stroke's snapshot never changes. */
export type Brush = Readonly<z.infer<typeof brushSchema>>;

/** True if the outline of a stroke, filled with its color, is its whole appearance. */
export function isPlainOutlineBrush(brush: Brush): boolean {
  return brush.geometry === "outline" && brush.grainImage === null && brush.opacity === 1;
}

/** True if strokes pick up the color beneath them, and so carry `sampledColors`. */
export function isWetBrush(brush: Brush): boolean {
  return brush.geometry === "mesh" && brush.mixing > 0;
}

/** Only a mesh can be wet. A stamp image makes a poor strip, so it is dropped. */
export function convertToMeshBrush(brush: Brush): Brush {
  return brush.geometry === "mesh" ? brush : { ...brush, geometry: "mesh", tipImage: null };
}
