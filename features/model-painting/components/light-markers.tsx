import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useStore } from "zustand";

import { useTheme } from "@/context/theme-context";
import { formatHexColor } from "@/engine/color/color-conversion";
import type { Light } from "@/engine/drawing/model/model";
import { type Bounds, getBoundsCenter, getBoundsSize } from "@/engine/geometry/bounds";
import type { Point } from "@/engine/geometry/point";
import { RADIANS_PER_DEGREE } from "@/engine/geometry/scalar";
import { selectLight } from "@/features/model-painting/services/light-commands";
import { useDocument, useEditor } from "@/store/editor-store";

import { LIGHT_BUTTON_SIZE, LightButton } from "./light-button";

const RING_INSET = 28;
const MAX_RING_ASPECT_RATIO = 1.8;
/** A ray runs from its marker to this fraction of the ring's radius. */
const RAY_END_FRACTION = 0.68;

interface LightMarkersProps {
  readonly selectedIndex: number;
  /** The part of the screen that shows the model. */
  readonly area: Bounds;
}

function getRingPoint(area: Bounds, { directionDeg }: Light, radiusFraction: number = 1): Point {
  const center = getBoundsCenter(area);
  const { width, height } = getBoundsSize(area);
  const radiusX =
    radiusFraction * (Math.min(width, MAX_RING_ASPECT_RATIO * height) / 2 - RING_INSET);
  const radiusY = radiusFraction * (Math.min(width, height) / 2 - RING_INSET);
  const angleRad = directionDeg * RADIANS_PER_DEGREE;
  return { x: center.x + radiusX * Math.sin(angleRad), y: center.y - radiusY * Math.cos(angleRad) };
}

/** Shows each light on a ring around the model, in its direction. */
export function LightMarkers({ selectedIndex, area }: LightMarkersProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const savedLights = useDocument((state) => state.drawing.model?.lights);
  const previewLights = useStore(editor.viewStore, (state) => state.previewDrawing?.model?.lights);
  const lights = previewLights ?? savedLights ?? [];

  function renderRay(light: Light): ReactElement {
    const start = getRingPoint(area, light);
    const end = getRingPoint(area, light, RAY_END_FRACTION);
    const stroke = theme.colorScheme === "dark" ? formatHexColor(light.color) : theme.controlBorder;
    return (
      <Line
        key={light.name}
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={stroke}
        strokeDasharray="3 4"
      />
    );
  }

  function renderButton(light: Light, lightIndex: number): ReactElement {
    const { x, y } = getRingPoint(area, light);
    return (
      <LightButton
        key={light.name}
        light={light}
        isSelected={lightIndex === selectedIndex}
        onPress={() => selectLight(editor, lightIndex)}
        style={[styles.button, { left: x, top: y }]}
      />
    );
  }

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rays]}>
        <Svg width="100%" height="100%">
          {lights.map(renderRay)}
        </Svg>
      </View>
      {lights.map(renderButton)}
    </>
  );
}

const styles = StyleSheet.create({
  rays: { pointerEvents: "none" },
  button: { position: "absolute", margin: -LIGHT_BUTTON_SIZE / 2 },
});
