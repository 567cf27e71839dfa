import type { Brush } from "@/engine/brush/brush";
import { createRandomSeed } from "@/engine/brush/random";
import type { StrokeBuilder, StrokeOptions } from "@/engine/brush/stroke-builder";
import type { StrokeData, StrokeStyle } from "@/engine/brush/stroke-data";
import type { Color } from "@/engine/color/color";
import type { LayerId } from "@/engine/drawing/layer";
import { getLayerPath } from "@/engine/drawing/layer-tree";
import type { Point } from "@/engine/geometry/point";
import { getScreenScale } from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import type { LiveMark } from "@/engine/render/live-mark";

import type { PointerType, Tool, ToolGesture, ToolHost } from "./tool";

export interface BrushToolSettings {
  readonly brush: Brush;
  /** In the drawing's color profile. Alpha is the opacity of the stroke. */
  readonly color: Color;
  readonly diameterPx: number;
  readonly toolBehaviorVersion: number;
  readonly isGeometric?: boolean;
  readonly clipPath?: StrokeStyle["clipPath"];
}

/** The string between the pointer and the tip that it pulls, in canvas coordinates. */
export interface LazyString {
  readonly tip: Point;
  readonly pointer: Point;
  /** In screen points. */
  readonly radiusPx: number;
}

/** Receives null when the gesture ends. */
export type LazyStringListener = (lazyString: LazyString | null) => void;

/** The settings of a painting tool, and a way to make that tool with other settings. */
export interface StrokeSource {
  readonly settings: BrushToolSettings;
  createTool(
    host: ToolHost,
    settings: BrushToolSettings,
    onLazyStringChange?: LazyStringListener,
  ): Tool;
}

interface StrokeGestureParts {
  readonly builder: StrokeBuilder;
  readonly liveMark: LiveMark;
  readonly onLazyStringChange?: LazyStringListener;
  /** Runs in the gesture queue. The live mark stays until it ends. */
  commitStroke(stroke: StrokeData): Job;
}

export function createStrokeStyle(settings: BrushToolSettings): StrokeStyle {
  const { brush, color, diameterPx, toolBehaviorVersion } = settings;
  return {
    brushSnapshot: brush,
    color,
    diameterPx,
    toolBehaviorVersion,
    randomSeed: createRandomSeed(),
    isGeometric: settings.isGeometric,
    clipPath: settings.clipPath,
  };
}

export function getStrokeOptions(
  host: ToolHost,
  brush: Brush,
  pointerType: PointerType,
): StrokeOptions {
  return {
    screenScale: getScreenScale(host.getLayerViewport()),
    isFinger: pointerType !== "pen",
    stabilization: brush.stabilization,
  };
}

/** Returns the name of the layer, or of the layer that owns the mask, with `layerId`. */
export function getTargetName(host: ToolHost, layerId: LayerId): string {
  return getLayerPath(host.getDrawing(), layerId).at(-1)?.name ?? "";
}

/** Shows `liveMark` while samples extend `builder`, and commits the stroke when the pointer lifts. */
export function startStrokeGesture(
  host: ToolHost,
  { builder, liveMark, onLazyStringChange, commitStroke }: StrokeGestureParts,
): ToolGesture {
  const radiusPx = builder.style.brushSnapshot.stabilization.lazyRadiusPx;
  host.setLiveMark(liveMark);

  function clearFeedback(): void {
    host.setLiveMark(null);
    onLazyStringChange?.(null);
  }

  function* finishStroke(): Job {
    try {
      yield* commitStroke(builder.finish());
    } finally {
      clearFeedback();
    }
  }

  return {
    addSamples(samples) {
      samples.forEach(builder.addSample);
      host.setLiveMark(liveMark);
      const pointer = samples.at(-1);
      if (pointer && radiusPx > 0)
        onLazyStringChange?.({ tip: builder.getTipPoint(), pointer, radiusPx });
    },
    finish: () => host.gestureQueue.addJob(finishStroke()),
    cancel: clearFeedback,
  };
}
