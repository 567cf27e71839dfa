import type { Color } from "@/engine/color/color";
import type { ContentBlob } from "@/engine/content-blob";
import type { Matrix } from "@/engine/geometry/matrix";
import type { Point, Size } from "@/engine/geometry/point";

export const MIN_FPS = 1;
export const MAX_FPS = 60;

export type Easing = "linear" | "in" | "out" | "inOut";

/** The properties of a track that keyframes animate. */
export interface TrackValues {
  /** An offset in canvas pixels. */
  readonly x: number;
  readonly y: number;
  readonly scale: number;
  /** In radians, clockwise. */
  readonly rotation: number;
  readonly opacity: number;
  /** The standard deviation in canvas pixels. */
  readonly blur: number;
  /** Alpha is the strength of the tint. */
  readonly tint: Color;
}

export type KeyframeProperty = keyof TrackValues;

export interface Keyframe {
  /** An integer. */
  readonly timeMs: number;
  readonly property: KeyframeProperty;
  readonly value: number | Color;
  /** Applies from this keyframe to the next one of the same property. */
  readonly easing: Easing;
}

export interface VideoDescription extends Size {
  /** The first frame. It shows wherever no decoded frame is at hand, as in a thumbnail. */
  readonly poster: ContentBlob;
}

/** An audio or video file that is stored in the drawing. */
export interface MediaSource {
  readonly chunks: readonly ContentBlob[];
  /** Without the dot. The system decoders choose a demuxer by it. */
  readonly fileExtension: string;
  readonly durationMs: number;
  /** The peak level of each waveform bucket, or null if the file has no sound. */
  readonly waveform: Uint8Array | null;
  readonly video: VideoDescription | null;
}

/** Plays `source` from `trimStartMs` to `trimEndMs`, starting at the timeline time `offsetMs`. */
export interface MediaClip {
  readonly source: MediaSource;
  readonly offsetMs: number;
  readonly trimStartMs: number;
  readonly trimEndMs: number;
  /** 0 to 1. */
  readonly volume: number;
}

/** Makes a group a track. Its children are its frames, in order, and hiding the group mutes it. */
export interface Track {
  readonly fps: number;
  /** If false, the last frame stays until the animation ends. */
  readonly repeats: boolean;
  /** The center of scale and rotation, in canvas coordinates. */
  readonly anchor: Point;
  /** In ascending `timeMs` order. */
  readonly keyframes: readonly Keyframe[];
  readonly clip: MediaClip | null;
}

/** The keyframed values of a track at one time. Evaluation adds it, and it is never saved. */
export interface TrackAppearance {
  readonly matrix: Matrix;
  readonly blurSigmaPx: number;
  readonly tint: Color;
}
