import type { Color } from "@/engine/color/color";
import type { ContentBlob } from "@/engine/content-blob";

export const MAX_LIGHT_COUNT = 4;
export const TEXTURE_SIDE_PX = 2048;
/** The light that reaches every surface, in linear units. */
export const AMBIENT_INTENSITY = 0.22;
export const BACKDROP_COLOR: Color = [0.14, 0.14, 0.17, 1];

/** Lights stay fixed relative to the viewer while the model turns. */
export interface Light {
  readonly name: string;
  /** In sRGB. */
  readonly color: Color;
  readonly intensity: number;
  /** Where the light is, clockwise from the top of the view. */
  readonly directionDeg: number;
  /** 90 is at the viewer, 0 beside the model and −90 behind it. */
  readonly heightDeg: number;
}

/** Little-endian arrays. The mesh is centered on the origin and fits the unit sphere, with y up. */
export interface StoredMesh {
  /** Three float32 values a vertex. Triangles share a vertex only if they also share its UV. */
  readonly positions: ContentBlob;
  /** Two float32 values a vertex, from 0 to 1 across the canvas, with v pointing down. */
  readonly uvs: ContentBlob;
  /** Three uint32 vertex indexes a triangle. */
  readonly indexes: ContentBlob;
  /** Three int8 values for each entry of `indexes`. */
  readonly normals: ContentBlob;
}

/** The canvas of a drawing that has a model is its texture. */
export interface Model3D {
  readonly mesh: StoredMesh;
  readonly lights: readonly Light[];
}

export interface Orbit {
  readonly yawRad: number;
  readonly pitchRad: number;
}

export const DEFAULT_ORBIT: Orbit = { yawRad: -0.3, pitchRad: 0.25 };

export const LIGHT_PRESETS: readonly Light[] = [
  { name: "Key", color: [1, 0.96, 0.9, 1], intensity: 0.75, directionDeg: 310, heightDeg: 45 },
  { name: "Fill", color: [0.75, 0.85, 1, 1], intensity: 0.3, directionDeg: 115, heightDeg: 25 },
  { name: "Rim", color: [1, 0.6, 0.78, 1], intensity: 0.6, directionDeg: 50, heightDeg: -10 },
  { name: "Bounce", color: [1, 0.72, 0.4, 1], intensity: 0.25, directionDeg: 220, heightDeg: 10 },
];

export const BUILT_IN_MODEL_NAMES = ["Sphere", "Vase", "Mug"] as const;

export type BuiltInModelName = (typeof BUILT_IN_MODEL_NAMES)[number];
