import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { PointerType } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTime } from "./launch-app";

/** The values of gesture-handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };
/** Long enough for the renderer to settle and for the step to be saved. */
const SETTLE_DURATION_MS = 200;

/** Positions are [x, y] in screen points. Each one is a finger, identified by its index. */
export function sendTouches(phase, positions) {
  const changedTouches = positions.map(([x, y], id) => ({ id, x, y }));
  act(() => {
    DeviceEventEmitter.emit("onGestureHandlerEvent", {
      handlerTag: getByGestureTestId("pointer-surface").handlerTag,
      eventType: TOUCH_EVENT_TYPES[phase],
      pointerType: PointerType.TOUCH,
      changedTouches,
    });
  });
}

export function sendPenSample(phase, [x, y]) {
  const sample = {
    x,
    y,
    timeMs: performance.now(),
    pressure: 1,
    tiltRad: 0,
    azimuthRad: 0,
    rollRad: 0,
  };
  fireEvent(
    screen.getAllByTestId("input-view", { includeHiddenElements: true }).at(-1),
    "stylusInput",
    { phase, samples: [sample] },
  );
}

async function sendGesture(sendInput, steps) {
  sendInput("down", steps[0]);
  for (const step of steps.slice(1)) {
    await advanceTime(8);
    sendInput("move", step);
  }
  sendInput("up", steps.at(-1));
  await advanceTime(SETTLE_DURATION_MS);
}

export function drawWithPen(positions) {
  return sendGesture(sendPenSample, positions);
}

export function drawWithFinger(positions) {
  return sendGesture(
    sendTouches,
    positions.map((position) => [position]),
  );
}

/** Spreads two fingers around `[x, y]` so that the zoom is multiplied by `factor`. */
export function pinchCanvas([x, y], factor) {
  return sendGesture(
    sendTouches,
    [20, 20 * factor].map((radius) => [
      [x - radius, y],
      [x + radius, y],
    ]),
  );
}
