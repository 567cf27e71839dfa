import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type PanGesture,
  PointerType,
} from "react-native-gesture-handler";

import { useServices } from "@/context/services-context";
import type { PointerPhase, PointerRouter } from "@/engine/tools/input/pointer-router";
import type { HardwareInputViewProps } from "@/services/hardware-input";

export interface PointerListeners extends HardwareInputViewProps {
  /** Receives every pointer, the stylus included, which the router then rejects like a palm. */
  readonly onTouchInput: PointerRouter["handleTouchInput"];
}

interface PointerSurfaceProps extends PointerListeners {
  readonly accessibilityLabel: string;
}

/** The gesture never activates, so it reports raw touches and cancels none of the input view's. */
function createTouchGesture(onTouchInput: PointerListeners["onTouchInput"]): PanGesture {
  const createListener =
    (phase: PointerPhase) =>
    (event: GestureTouchEvent): void => {
      const pointerType = event.pointerType === PointerType.MOUSE ? "mouse" : "touch";
      for (const { id, x, y } of event.changedTouches) {
        onTouchInput(phase, { pointerId: id, pointerType, x, y, timeMs: performance.now() });
      }
    };
  return Gesture.Pan()
    .withTestId("pointer-surface")
    .runOnJS(true)
    .manualActivation(true)
    .onTouchesDown(createListener("down"))
    .onTouchesMove(createListener("move"))
    .onTouchesUp(createListener("up"))
    .onTouchesCancelled(createListener("cancel"));
}

/** A transparent view that fills its parent and reports all pointer input. */
export function PointerSurface({
  accessibilityLabel,
  onTouchInput,
  ...inputViewProps
}: PointerSurfaceProps): ReactElement {
  const { InputView } = useServices().hardwareInput;
  const gesture = useMemo(() => createTouchGesture(onTouchInput), [onTouchInput]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        <InputView {...inputViewProps} />
      </View>
    </GestureDetector>
  );
}
