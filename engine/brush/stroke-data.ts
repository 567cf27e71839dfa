import type { Color } from "@/engine/color/color";
import type { Bounds } from "@/engine/geometry/bounds";

import type { Brush } from "./brush";

export interface StrokeSample {
  readonly x: number;
  readonly y: number;
  readonly timeMs: number;
  /** 0 to 1. */
  readonly pressure: number;
  /** 0 for an upright pen, π/2 for one parallel to the surface. */
  readonly tiltRad: number;
  /** The direction in which the pen leans, clockwise from the positive x axis. */
  readonly azimuthRad: number;
  /** The rotation of the pen about its own axis, clockwise. */
  readonly rollRad: number;
  /** Multiplies the diameter. The default is 1. */
  readonly widthScale?: number;
}

export interface StrokeStyle {
  readonly brushSnapshot: Brush;
  /** Alpha is the opacity of the whole stroke. */
  readonly color: Color;
  /** The diameter at full pressure. */
  readonly diameterPx: number;
  /** An unsigned 32-bit integer. */
  readonly randomSeed: number;
  readonly toolBehaviorVersion: number;
  /** True for a snapped shape, which passes exactly through its points and does not taper. */
  readonly isGeometric?: boolean;
  /** Even-odd polygons, as in a fill, outside which the stroke paints nothing. */
  readonly clipPath?: readonly (readonly number[])[];
}

/** Everything that determines the geometry and color of a stroke. */
export interface StrokeData extends StrokeStyle {
  /** Quantized deltas, the same bytes in memory and in the file. They are decoded on use. */
  readonly points: Uint8Array;
  readonly pointCount: number;
  /** The packed colors that a wet or blending stroke sampled, or null for a dry stroke. */
  readonly sampledColors: Uint8Array | null;
  /** Contains all paint of the stroke, before any modifier. */
  readonly localBounds: Bounds;
}
