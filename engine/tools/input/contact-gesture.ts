import type { StrokeSample } from "@/engine/brush/stroke-data";
import { invertMatrix } from "@/engine/geometry/matrix";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { getCanvasToScreenMatrix } from "@/engine/geometry/viewport";
import type { PointerType, Tool, ToolGesture, ToolHost } from "@/engine/tools/tool";
import { transformSample } from "@/engine/tools/transform-sample";

const LONG_PRESS_DURATION_MS = 450;
/** After a stall, an overdue timer fires before the queued samples arrive. They get this long to cancel it. */
const QUEUED_INPUT_TIMEOUT_MS = 100;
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
  let gesture = handlers.getTool(pointerType).startGesture(convertSample(firstSample), pointerType);
  const resumeBackgroundJobs = host.scheduler.suspendBackgroundJobs();

  let longPressTimer = setTimeout(() => {
    longPressTimer = setTimeout(startLongPress, QUEUED_INPUT_TIMEOUT_MS);
  }, LONG_PRESS_DURATION_MS);

  function startLongPress(): void {
    const longPressGesture = handlers.startLongPress(firstSample);
    if (!longPressGesture) return;
    gesture?.cancel();
    gesture = longPressGesture;
    convertSample = (sample) => sample;
  }

  function endGesture(method: "finish" | "cancel"): void {
    clearTimeout(longPressTimer);
    resumeBackgroundJobs();
    gesture?.[method]();
  }

  return {
    addSamples(samples) {
      const tolerance = LONG_PRESS_TOLERANCES[pointerType];
      if (samples.some((sample) => computeDistance(sample, firstSample) > tolerance))
        clearTimeout(longPressTimer);
      gesture?.addSamples(samples.map(convertSample));
    },
    finish: () => endGesture("finish"),
    cancel: () => endGesture("cancel"),
  };
}
