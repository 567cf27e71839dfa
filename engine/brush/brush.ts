import type { ContentBlob } from "@/engine/content-blob";

export interface Stabilization {
  /** In screen points. */
  readonly lazyRadiusPx: number;
  /** 0 to 1. */
  readonly smoothing: number;
  /** 0 to 1. */
  readonly motionFilter: number;
}

/** Immutable plain data. Editing a brush creates a new object, so a stroke's snapshot never changes. */
export interface Brush {
  readonly id: string;
  readonly name: string;
  readonly category: string;
  readonly custom: boolean;
  readonly geometry: "outline" | "mesh" | "stamps";
  readonly tipImage: ContentBlob | null;
  readonly grainImage: ContentBlob | null;
  /** The distance between stamps, as a fraction of the diameter. */
  readonly spacing: number;
  readonly sizeMinPx: number;
  readonly sizeMaxPx: number;
  readonly pressureCurve: readonly number[];
  readonly tiltCurve: readonly number[];
  /** 0 to 1. */
  readonly wetness: number;
  /** 0 to 1. */
  readonly mixing: number;
  readonly sampleBelow: boolean;
  readonly stabilization: Stabilization;
}
