import type { StrokeSample } from "@/engine/brush/stroke-data";
import { computeDistance, type Point } from "@/engine/geometry/point";
import type { Editor } from "@/engine/tools/editor";
import type { ToolGesture } from "@/engine/tools/tool";

import { type ContactHandlers, startContactGesture } from "./contact-gesture";
import { startTouchNavigation, type TouchNavigation } from "./touch-navigation";

const UNDO_FINGER_COUNT = 2;
const REDO_FINGER_COUNT = 3;
/** A second finger turns a stroke into a pinch until the stroke is both this old and this long. */
const ESTABLISHED_STROKE_DURATION_MS = 500;
const ESTABLISHED_STROKE_LENGTH = 80;

const FIXED_STYLUS_VALUES = { pressure: 1, tiltRad: 0, azimuthRad: 0, rollRad: 0 };

export type PointerPhase = "down" | "move" | "up" | "cancel";

/** A finger, a palm or a mouse, in screen coordinates. */
export interface TouchInput extends Point {
  readonly pointerId: number;
  readonly pointerType: "touch" | "mouse";
  readonly timeMs: number;
}

export interface PointerHandlers extends ContactHandlers {
  isFingerDrawingEnabled(): boolean;
}

/** Decides which pointer uses the tool, which ones navigate, and which are a resting palm. */
export interface PointerRouter {
  /** `samples` are in screen coordinates, oldest first. */
  handlePenInput(phase: PointerPhase, samples: readonly StrokeSample[]): void;
  handleTouchInput(phase: PointerPhase, touch: TouchInput): void;
  /** Discards the gestures in progress. Pointers that are still down are ignored until they lift. */
  cancelGestures(): void;
}

interface TouchStroke {
  readonly gesture: ToolGesture;
  readonly startTimeMs: number;
  lastTouch: TouchInput;
  length: number;
}

function createTouchSample({ x, y, timeMs }: TouchInput): StrokeSample {
  return { x, y, timeMs, ...FIXED_STYLUS_VALUES };
}

function isEstablished(stroke: TouchStroke, timeMs: number): boolean {
  return (
    timeMs - stroke.startTimeMs > ESTABLISHED_STROKE_DURATION_MS &&
    stroke.length > ESTABLISHED_STROKE_LENGTH
  );
}

export function createPointerRouter(editor: Editor, handlers: PointerHandlers): PointerRouter {
  // At most one of the three is set.
  let penGesture: ToolGesture | null = null;
  let touchStroke: TouchStroke | null = null;
  let navigation: TouchNavigation | null = null;

  function endGestures(method: "finish" | "cancel"): void {
    const gesture = penGesture ?? touchStroke?.gesture;
    penGesture = touchStroke = navigation = null;
    gesture?.[method]();
  }

  function convertStrokeToNavigation({ lastTouch, startTimeMs }: TouchStroke): void {
    endGestures("cancel");
    navigation = startTouchNavigation(editor, startTimeMs);
    navigation.addTouch(lastTouch.pointerId, lastTouch);
  }

  function handleTouchDown(touch: TouchInput): void {
    if (penGesture || (touchStroke && isEstablished(touchStroke, touch.timeMs))) return;
    if (touchStroke) convertStrokeToNavigation(touchStroke);
    if (!navigation && (touch.pointerType === "mouse" || handlers.isFingerDrawingEnabled())) {
      const gesture = startContactGesture(
        editor,
        handlers,
        createTouchSample(touch),
        touch.pointerType,
      );
      touchStroke = { gesture, startTimeMs: touch.timeMs, lastTouch: touch, length: 0 };
      return;
    }
    navigation ??= startTouchNavigation(editor, touch.timeMs);
    navigation.addTouch(touch.pointerId, touch);
  }

  function handleTouchMove(touch: TouchInput): void {
    navigation?.moveTouch(touch.pointerId, touch);
    if (touchStroke?.lastTouch.pointerId !== touch.pointerId) return;
    const distance = computeDistance(touchStroke.lastTouch, touch);
    if (distance === 0) return;
    touchStroke.length += distance;
    touchStroke.lastTouch = touch;
    touchStroke.gesture.addSamples([createTouchSample(touch)]);
  }

  function handleTouchUp(touch: TouchInput): void {
    handleTouchMove(touch);
    if (touchStroke?.lastTouch.pointerId === touch.pointerId) endGestures("finish");
    navigation?.removeTouch(touch.pointerId);
    if (navigation?.getTouchCount() !== 0) return;
    const tapFingerCount = navigation.getTapFingerCount(touch.timeMs);
    navigation = null;
    editor.endNavigation();
    if (tapFingerCount === UNDO_FINGER_COUNT) editor.session.undo();
    if (tapFingerCount === REDO_FINGER_COUNT) editor.session.redo();
  }

  /** The system cancels a touch that it takes for a palm, which must not end another pointer's stroke. */
  function handleTouchCancel(touch: TouchInput): void {
    if (navigation || touchStroke?.lastTouch.pointerId === touch.pointerId) endGestures("cancel");
  }

  const touchHandlers = {
    down: handleTouchDown,
    move: handleTouchMove,
    up: handleTouchUp,
    cancel: handleTouchCancel,
  };

  return {
    handlePenInput(phase, samples) {
      if (phase === "down" || phase === "cancel") endGestures("cancel");
      if (phase === "down") penGesture = startContactGesture(editor, handlers, samples[0], "pen");
      const laterSamples = phase === "down" ? samples.slice(1) : samples;
      if (laterSamples.length > 0) penGesture?.addSamples(laterSamples);
      if (phase === "up" && penGesture) endGestures("finish");
    },
    handleTouchInput: (phase, touch) => touchHandlers[phase](touch),
    cancelGestures: () => endGestures("cancel"),
  };
}
