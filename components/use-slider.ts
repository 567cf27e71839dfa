import { useState } from "react";
import type { LayoutChangeEvent, ViewProps } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { formatPercent } from "./format-text";
import {
  adjustValue,
  convertFractionToValue,
  convertValueToFraction,
  type SliderRange,
} from "./slider-range";

const ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far vertically belongs to the enclosing scroll view. */
const SCROLL_DISTANCE = 12;

export interface SliderProps extends SliderRange {
  readonly label: string;
  readonly value: number;
  /** The default formats a value from 0 to 1 as a percentage. */
  readonly formatValue?: (value: number) => string;
  /** Called with each intermediate value, and with the final value before `onCommit`. */
  readonly onChange?: (value: number) => void;
  /** Called once per gesture. */
  readonly onCommit?: (value: number) => void;
}

interface SliderBehavior {
  /** If true, a drag offsets the current value. If false, the value follows the touch position. */
  readonly isRelative: boolean;
  /** The distance from each side of the gesture's view to the end of the thumb's travel. */
  readonly trackInset: number;
}

interface Slider {
  readonly gesture: ComposedGesture;
  /** Layout and accessibility props of the view that receives `gesture`. */
  readonly viewProps: ViewProps;
  readonly thumbPosition: `${number}%`;
  readonly valueText: string;
  readonly isDragging: boolean;
}

export function useSlider(props: SliderProps, { isRelative, trackInset }: SliderBehavior): Slider {
  const { label, value, formatValue = formatPercent, onChange, onCommit } = props;
  const [dragValue, setDragValue] = useState<number | null>(null);
  const trackWidth = useSharedValue(1);
  const startFraction = useSharedValue(0);
  const valueText = formatValue(dragValue ?? value);

  function computeValue(x: number, translationX: number): number {
    const fraction = isRelative
      ? startFraction.get() + translationX / trackWidth.get()
      : (x - trackInset) / trackWidth.get();
    return convertFractionToValue(fraction, props);
  }

  function previewValue(nextValue: number): void {
    setDragValue(nextValue);
    if (nextValue !== dragValue) onChange?.(nextValue);
  }

  function commitValue(nextValue: number): void {
    setDragValue(null);
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(() => startFraction.set(convertValueToFraction(value, props)))
    .onUpdate(({ x, translationX }) => previewValue(computeValue(x, translationX)))
    .onEnd(({ x, translationX }) => commitValue(computeValue(x, translationX)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isRelative)
    .maxDistance(SCROLL_DISTANCE)
    .onEnd(({ x }) => commitValue(computeValue(x, 0)));

  return {
    gesture: Gesture.Race(pan, tap),
    thumbPosition: `${convertValueToFraction(dragValue ?? value, props) * 100}%`,
    valueText,
    isDragging: dragValue !== null,
    viewProps: {
      accessible: true,
      accessibilityRole: "adjustable",
      "aria-label": label,
      "aria-valuetext": valueText,
      accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
      onAccessibilityAction: ({ nativeEvent }) =>
        commitValue(adjustValue(value, nativeEvent.actionName === "increment" ? 1 : -1, props)),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        trackWidth.set(Math.max(1, nativeEvent.layout.width - 2 * trackInset)),
    },
  };
}
