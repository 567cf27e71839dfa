import { computeDistance, type Point } from "@/engine/geometry/point";
import { panViewport, pinchViewport } from "@/engine/geometry/viewport-navigation";
import type { Editor } from "@/engine/tools/editor";

const MAX_TAP_DURATION_MS = 350;
/** The view does not move until a touch has traveled this far. */
const TAP_TOLERANCE = 10;

/** The state from the first navigating touch until the last one lifts. */
export interface TouchNavigation {
  addTouch(pointerId: number, screenPoint: Point): void;
  moveTouch(pointerId: number, screenPoint: Point): void;
  removeTouch(pointerId: number): void;
  getTouchCount(): number;
  /** Returns the count of fingers if the gesture so far is a tap, or 0. */
  getTapFingerCount(timeMs: number): number;
}

export function startTouchNavigation(
  editor: Pick<Editor, "getViewport" | "setViewport">,
  startTimeMs: number,
): TouchNavigation {
  const touches = new Map<number, { start: Point; current: Point }>();
  let startViewport = editor.getViewport();
  let maxTouchCount = 0;
  let hasMoved = false;

  /** Restarting from the current positions keeps the view still when a finger lands or lifts. */
  function resetStartPositions(): void {
    startViewport = editor.getViewport();
    for (const touch of touches.values()) touch.start = touch.current;
  }

  function updateViewport(): void {
    const [first, second] = touches.values();
    editor.setViewport(
      touches.size > 1
        ? pinchViewport(startViewport, [first.start, second.start], [first.current, second.current])
        : panViewport(startViewport, {
            x: first.current.x - first.start.x,
            y: first.current.y - first.start.y,
          }),
    );
  }

  return {
    addTouch(pointerId, screenPoint) {
      touches.set(pointerId, { start: screenPoint, current: screenPoint });
      maxTouchCount = Math.max(maxTouchCount, touches.size);
      resetStartPositions();
    },
    moveTouch(pointerId, screenPoint) {
      const touch = touches.get(pointerId);
      if (!touch) return;
      touch.current = screenPoint;
      hasMoved ||= computeDistance(touch.start, screenPoint) > TAP_TOLERANCE;
      if (hasMoved) updateViewport();
    },
    removeTouch(pointerId) {
      if (touches.delete(pointerId)) resetStartPositions();
    },
    getTouchCount: () => touches.size,
    getTapFingerCount: (timeMs) =>
      !hasMoved && timeMs - startTimeMs <= MAX_TAP_DURATION_MS ? maxTouchCount : 0,
  };
}
