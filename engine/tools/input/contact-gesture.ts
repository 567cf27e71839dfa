import type { StrokeSample } from "@/engine/brush/stroke-data";
import { invertMatrix } from "@/engine/geometry/matrix";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { getCanvasToScreenMatrix } from "@/engine/geometry/viewport";
import { startQueuedGesture } from "@/engine/tools/queued-gesture";
import type { PointerType, Tool, ToolGesture, ToolHost } from "@/engine/tools/tool";
import { transformSample } from "@/engine/tools/transform-sample";

/**
 * A long press is counted in timer ticks. After a stall, an overdue timer fires before the queued
 * samples arrive, so the stall must count as one tick and not as its duration.
 */
const LONG_PRESS_TICK_COUNT = 11;
const TICK_INTERVAL_MS = 50;
const LONG_PRESS_TOLERANCES: Record<PointerType, number> = { pen: 2, mouse: 2, touch: 8 };

export interface ContactHandlers {
  getTool(pointerType: PointerType): Tool;
  /** Returns the gesture that replaces the tool's, or null to let the tool continue. It gets screen coordinates. */
  startLongPress(screenPoint: Point): ToolGesture | null;
}

/** Starts the current tool for one pointer. The returned gesture takes screen coordinates. */
export function startContactGesture(
  host: ToolHost,
  handlers: ContactHandlers,
  firstSample: StrokeSample,
  pointerType: PointerType,
): ToolGesture {
  const screenToCanvas = invertMatrix(getCanvasToScreenMatrix(host.getLayerViewport()));
  let convertSample = (sample: StrokeSample): StrokeSample =>
    transformSample(screenToCanvas, sample);
  const tool = handlers.getTool(pointerType);
  const canvasSample = convertSample(firstSample);
  let gesture = startQueuedGesture(host.gestureQueue, {
    firstSample: canvasSample,
    startGesture: () => tool.startGesture(canvasSample, pointerType),
  });
  const resumeBackgroundJobs = host.scheduler.suspendBackgroundJobs();

  let tickCount = 0;
  const longPressTimer = setInterval(() => {
    if (++tickCount === LONG_PRESS_TICK_COUNT) startLongPress();
  }, TICK_INTERVAL_MS);

  function startLongPress(): void {
    clearInterval(longPressTimer);
    const longPressGesture = handlers.startLongPress(firstSample);
    if (!longPressGesture) return;
    gesture.cancel();
    gesture = longPressGesture;
    convertSample = (sample) => sample;
  }

  function endGesture(method: "finish" | "cancel"): void {
    clearInterval(longPressTimer);
    resumeBackgroundJobs();
    gesture[method]();
  }

  return {
    addSamples(samples) {
      const tolerance = LONG_PRESS_TOLERANCES[pointerType];
      if (samples.some((sample) => computeDistance(sample, firstSample) > tolerance))
        clearInterval(longPressTimer);
      gesture.addSamples(samples.map(convertSample));
    },
    finish: () => endGesture("finish"),
    cancel: () => endGesture("cancel"),
  };
}
