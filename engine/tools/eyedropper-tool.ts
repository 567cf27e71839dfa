import type { Color } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import { computePointBounds, expandBounds } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import {
  convertCanvasToScreen,
  convertScreenToCanvas,
  getScreenScale,
} from "@/engine/geometry/viewport";
import type { Job } from "@/engine/jobs/job";
import { CHANNEL_COUNT, type PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";

import type { Tool, ToolHost } from "./tool";

/** Odd, so that one pixel is at the center. */
const MAGNIFIER_SIDE_PX = 161;
/** The width of the magnified area, in screen points. */
const MAGNIFIED_LENGTH = 28;

export interface ColorSample {
  readonly screenPoint: Point;
  /** The area around `screenPoint`, redrawn at a higher scale. */
  readonly magnifiedImage: PixelImage;
  /** Opaque, or null where the drawing is transparent. */
  readonly color: Color | null;
}

export interface EyedropperListener {
  /** Receives null when the gesture ends. */
  onSample(sample: ColorSample | null): void;
  onPick(color: Color): void;
}

function getCenterColor({ width, height, pixels }: PixelImage): Color | null {
  const offset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * CHANNEL_COUNT;
  const [red, green, blue, alpha] = pixels.subarray(offset, offset + CHANNEL_COUNT);
  return alpha === 0 ? null : [red / 255, green / 255, blue / 255, 1];
}

/** Returns the opaque color of `drawing` at a canvas point, or null where it is transparent. */
export function* samplePixelColor(
  context: RenderContext,
  drawing: Drawing,
  point: Point,
): Job<Color | null> {
  return getCenterColor(
    yield* renderRegion(context, drawing, {
      bounds: expandBounds(computePointBounds([point]), 0.5),
    }),
  );
}

function* sampleColor(host: ToolHost, layerPoint: Point): Job<ColorSample> {
  const viewport = host.getViewport();
  const screenPoint = convertCanvasToScreen(host.getLayerViewport(), layerPoint);
  const point = convertScreenToCanvas(viewport, screenPoint);
  const sidePx = MAGNIFIED_LENGTH / getScreenScale(viewport);
  const bounds = expandBounds(computePointBounds([point]), sidePx / 2);
  const magnifiedImage = yield* renderRegion(host.renderContext, host.getVisibleDrawing(), {
    bounds,
    scale: MAGNIFIER_SIDE_PX / sidePx,
  });
  return {
    screenPoint,
    magnifiedImage,
    color: getCenterColor(magnifiedImage),
  };
}

export function createEyedropperTool(host: ToolHost, listener: EyedropperListener): Tool {
  return {
    startGesture(firstSample) {
      let latestPoint: Point | null = null;
      let pendingSample = Promise.resolve<ColorSample | null>(null);

      /** Renders one point at a time, and skips those that a later point has replaced. */
      function requestSample(point: Point): void {
        latestPoint = point;
        pendingSample = pendingSample.then(async () => {
          if (point !== latestPoint) return null;
          const sample = await host.scheduler.runJob(sampleColor(host, point), {
            priority: "interactive",
          });
          listener.onSample(sample);
          return sample;
        });
      }

      async function endGesture(shouldPick: boolean): Promise<void> {
        const sample = await pendingSample;
        listener.onSample(null);
        if (shouldPick && sample?.color) listener.onPick(sample.color);
      }

      requestSample(firstSample);
      return {
        addSamples: (samples) => requestSample(samples[samples.length - 1]),
        finish: () => void endGesture(true),
        cancel: () => void endGesture(false),
      };
    },
  };
}
