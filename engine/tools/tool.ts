import type { StrokeSample } from "@/engine/brush/stroke-data";
import type { Drawing } from "@/engine/drawing/drawing";
import type { StepLabel } from "@/engine/drawing/history-step";
import type { DrawingElement } from "@/engine/drawing/element";
import type { ElementLayer, LayerId } from "@/engine/drawing/layer";
import type { Operation } from "@/engine/drawing/operation";
import type { Viewport } from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import type { Scheduler } from "@/engine/jobs/scheduler";
import type { LiveMark } from "@/engine/render/live-mark";
import type { RenderContext } from "@/engine/render/render-context";

import type { GestureQueue } from "./gesture-queue";

export type PointerType = "pen" | "touch" | "mouse";

/** The state of one pointer gesture. It receives exactly one call to `finish` or `cancel`. */
export interface ToolGesture {
  addSamples(samples: readonly StrokeSample[]): void;
  /** The gesture has committed once the work that is then in `gestureQueue` has run. */
  finish(): void;
  /** Discards the gesture and leaves the drawing unchanged. */
  cancel(): void;
}

/** A tool receives samples, and their `azimuthRad`, in the coordinates of the active layer. */
export interface Tool {
  /** Returns null if the tool ignores this gesture. */
  startGesture(sample: StrokeSample, pointerType: PointerType): ToolGesture | null;
}

/** The part of the editor that tools and panels use. */
export interface ToolHost {
  readonly renderContext: RenderContext;
  readonly scheduler: Scheduler;
  readonly gestureQueue: GestureQueue;
  getDrawing(): Drawing;
  /** The still drawing at the playhead, without onion skins. */
  getVisibleDrawing(): Drawing;
  getViewport(): Viewport;
  /** Maps the elements of the active layer to the screen. It differs only on a keyframed track. */
  getLayerViewport(): Viewport;
  /** The id of a layer or of a mask. */
  getActiveLayerId(): LayerId;
  /** Returns the active layer, or null after telling the user why it cannot be painted on. */
  requestPaintTarget(): ElementLayer | null;
  commitOperation(operation: Operation, label: StepLabel): void;
  /** Saves many `elements` in slices, ahead of the operation that uses them. */
  appendElements(elements: readonly DrawingElement[]): Job;
  /** Shows `drawing` instead of the committed one until it is cleared or an operation commits. */
  setPreviewDrawing(drawing: Drawing | null): void;
  /** Call after each change to `liveMark`. Clear it after the commit, so that no frame lacks it. */
  setLiveMark(liveMark: LiveMark | null): void;
}
