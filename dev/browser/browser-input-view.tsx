import { type ReactElement, useEffect, useRef } from "react";

import type { StrokeSample } from "@/engine/brush/stroke-data";
import type { Point } from "@/engine/geometry/point";
import type { HardwareInputViewProps, WheelInput } from "@/services/hardware-input";

const PHASES_BY_EVENT_TYPE = [
  ["pointerdown", "down"],
  ["pointermove", "move"],
  ["pointerup", "up"],
  ["pointercancel", "cancel"],
] as const;

/** A mouse wheel reports vertical steps of at least this size. A trackpad reports finer ones. */
const MIN_WHEEL_STEP = 50;
const WHEEL_DISTANCE_PER_DOUBLING = 400;
/** A trackpad pinch arrives as a wheel event with `ctrlKey` and a small delta. */
const PINCH_DISTANCE_PER_DOUBLING = 70;

function getLocalPoint(element: HTMLElement, event: MouseEvent): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function createStylusSample(element: HTMLElement, event: PointerEvent): StrokeSample {
  return {
    ...getLocalPoint(element, event),
    timeMs: event.timeStamp,
    pressure: event.pressure,
    tiltRad: Math.PI / 2 - event.altitudeAngle,
    azimuthRad: event.azimuthAngle,
    rollRad: (event.twist * Math.PI) / 180,
  };
}

function createWheelInput(element: HTMLElement, event: WheelEvent): WheelInput {
  const { deltaX, deltaY, ctrlKey } = event;
  const point = getLocalPoint(element, event);
  const isMouseWheel = deltaX === 0 && Math.abs(deltaY) >= MIN_WHEEL_STEP;
  if (!isMouseWheel && !ctrlKey)
    return { ...point, offsetX: -deltaX, offsetY: -deltaY, zoomFactor: 1 };
  const distancePerDoubling = isMouseWheel
    ? WHEEL_DISTANCE_PER_DOUBLING
    : PINCH_DISTANCE_PER_DOUBLING;
  return { ...point, offsetX: 0, offsetY: 0, zoomFactor: 2 ** (-deltaY / distancePerDoubling) };
}

export function BrowserInputView({
  onStylusInput,
  onWheelInput,
  onSecondaryClick,
}: HardwareInputViewProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const controller = new AbortController();
    const addListener = <Type extends keyof HTMLElementEventMap>(
      type: Type,
      listener: (event: HTMLElementEventMap[Type]) => void,
    ): void =>
      element.addEventListener(type, listener, { signal: controller.signal, passive: false });

    for (const [type, phase] of PHASES_BY_EVENT_TYPE) {
      addListener(type, (event) => {
        const isHovering = phase === "move" && event.buttons === 0;
        if (event.pointerType !== "pen" || isHovering) return;
        const coalescedEvents = event.getCoalescedEvents();
        const events = coalescedEvents.length > 0 ? coalescedEvents : [event];
        onStylusInput({
          phase,
          samples: events.map((sampleEvent) => createStylusSample(element, sampleEvent)),
        });
      });
    }
    addListener("wheel", (event) => {
      event.preventDefault();
      onWheelInput(createWheelInput(element, event));
    });
    addListener("contextmenu", (event) => {
      event.preventDefault();
      if (event.pointerType === "mouse") onSecondaryClick(getLocalPoint(element, event));
    });
    return () => controller.abort();
  }, [onStylusInput, onWheelInput, onSecondaryClick]);

  return (
    <div
      ref={elementRef}
      style={{ position: "absolute", inset: 0, cursor: "crosshair", touchAction: "none" }}
    />
  );
}
