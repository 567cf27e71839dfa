import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStore, useStore } from "zustand";

import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { insertControlPoint, moveControlPoint } from "@/engine/geometry/control-points";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { clamp } from "@/engine/geometry/scalar";

import { CurvePlot, PLOT_INSET } from "./curve-plot";

const HANDLE_SIZE = 13;
/** Dragging an inner point this far above or below the plot removes it, as a fraction of the height. */
const REMOVAL_DISTANCE = 0.15;

/** All coordinates run from 0 to 1, with y pointing up. */
interface CurveEditorProps {
  readonly accessibilityLabel: string;
  readonly points: readonly Point[];
  /** Returns the function that the owner computes from the control points. */
  readonly createCurve: (points: readonly Point[]) => (x: number) => number;
  readonly height: number;
  /** If true, points move only vertically and none can be added or removed. */
  readonly isPointCountFixed?: boolean;
  /** Evenly spaced heights, drawn in place of the area under the curve. */
  readonly histogram?: readonly number[];
  readonly onChange?: (points: readonly Point[]) => void;
  readonly onCommit: (points: readonly Point[]) => void;
}

interface Drag {
  readonly startPoints: readonly Point[];
  readonly pointIndex: number;
  readonly points: readonly Point[];
}

export function CurveEditor(props: CurveEditorProps): ReactElement {
  const { createCurve, height, isPointCountFixed = false, histogram, onChange, onCommit } = props;
  const theme = useTheme();
  const [width, setWidth] = useState(height);
  // A store, because gesture events can arrive faster than the component renders.
  const [dragStore] = useState(() => createStore<Drag | null>(() => null));
  const points = useStore(dragStore)?.points ?? props.points;
  const plotWidth = width - 2 * PLOT_INSET;
  const plotHeight = height - 2 * PLOT_INSET;
  const convertToView = ({ x, y }: Point): Point => ({
    x: PLOT_INSET + x * plotWidth,
    y: PLOT_INSET + (1 - y) * plotHeight,
  });
  const handleColors = { backgroundColor: theme.surfaceBackground, borderColor: theme.labelStrong };

  function startDrag(touch: Point): void {
    const distances = points
      .map(convertToView)
      .map((point) =>
        isPointCountFixed ? Math.abs(point.x - touch.x) : computeDistance(point, touch),
      );
    const minDistance = Math.min(...distances);
    const newPoint = {
      x: clamp((touch.x - PLOT_INSET) / plotWidth, 0, 1),
      y: clamp(1 - (touch.y - PLOT_INSET) / plotHeight, 0, 1),
    };
    const canInsert = !isPointCountFixed && minDistance > MIN_TOUCH_TARGET_SIZE / 2;
    const extendedPoints = canInsert ? insertControlPoint(points, newPoint) : null;
    const startPoints = extendedPoints ?? points;
    const pointIndex = extendedPoints?.indexOf(newPoint) ?? distances.indexOf(minDistance);
    dragStore.setState({ startPoints, pointIndex, points: startPoints });
  }

  function updateDrag(offsetX: number, offsetY: number): void {
    const drag = dragStore.getState();
    if (!drag) return;
    const { startPoints, pointIndex } = drag;
    const { x, y } = startPoints[pointIndex];
    const target = {
      x: isPointCountFixed ? x : x + offsetX / plotWidth,
      y: y - offsetY / plotHeight,
    };
    const isRemovable = !isPointCountFixed && pointIndex > 0 && pointIndex < startPoints.length - 1;
    const nextPoints =
      isRemovable && Math.abs(target.y - 0.5) > 0.5 + REMOVAL_DISTANCE
        ? startPoints.filter((_, index) => index !== pointIndex)
        : moveControlPoint(startPoints, pointIndex, target);
    dragStore.setState({ points: nextPoints });
    onChange?.(nextPoints);
  }

  function finishDrag(): void {
    const drag = dragStore.getState();
    if (drag && drag.points !== props.points) onCommit(drag.points);
    dragStore.setState(null);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(startDrag)
    .onUpdate(({ translationX, translationY }) => updateDrag(translationX, translationY))
    .onFinalize(finishDrag);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={props.accessibilityLabel}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        <CurvePlot height={height} histogram={histogram} evaluateCurve={createCurve(points)} />
        {points.map(convertToView).map(({ x, y }, index) => (
          <View key={index} style={[styles.handle, handleColors, { left: x, top: y }]} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderWidth: 2,
    borderRadius: HANDLE_SIZE / 2,
    pointerEvents: "none",
  },
});
