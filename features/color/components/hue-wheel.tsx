import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { GradientFill } from "@/components/gradient-fill";
import { convertHsbToColor, formatHexColor, type HsbColor } from "@/engine/color/color-conversion";
import type { Point } from "@/engine/geometry/point";
import {
  findWheelPart,
  getHuePoint,
  getSquarePoint,
  getWheelSelection,
  RING_RADIUS,
  RING_WIDTH,
  SQUARE_OFFSET,
  SQUARE_SIZE,
  WHEEL_SIZE,
  type WheelPart,
} from "@/features/color/services/wheel-geometry";

const ARC_ANGLE_DEG = 2;
const SQUARE_RADIUS = 16;

function formatPureHue(hueDeg: number): string {
  return formatHexColor(convertHsbToColor({ hueDeg, saturation: 1, brightness: 1 }));
}

/** SVG has no conic gradient, so the ring consists of arcs, which overlap to hide their seams. */
const HueRing = memo(function HueRing(): ReactElement {
  const arcs = Array.from({ length: 360 / ARC_ANGLE_DEG }, (_, index) => {
    const hueDeg = index * ARC_ANGLE_DEG;
    const start = getHuePoint(hueDeg - ARC_ANGLE_DEG / 2);
    const end = getHuePoint(hueDeg + ARC_ANGLE_DEG);
    const path = `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end.x} ${end.y}`;
    return (
      <Path
        key={hueDeg}
        d={path}
        fill="none"
        stroke={formatPureHue(hueDeg)}
        strokeWidth={RING_WIDTH}
      />
    );
  });
  return (
    <Svg width={WHEEL_SIZE} height={WHEEL_SIZE}>
      {arcs}
    </Svg>
  );
});

interface WheelThumbProps {
  readonly center: Point;
  readonly size: number;
  readonly hexColor: string;
}

function WheelThumb({ center, size, hexColor }: WheelThumbProps): ReactElement {
  const frame = { left: center.x - size / 2, top: center.y - size / 2, width: size, height: size };
  return (
    <View style={[styles.thumb, frame, { borderRadius: size / 2, backgroundColor: hexColor }]} />
  );
}

interface HueWheelProps {
  readonly value: HsbColor;
  readonly onChange: (changes: Partial<HsbColor>) => void;
}

/** Hidden from screen readers, for which the sliders offer the same values. */
export function HueWheel({ value, onChange }: HueWheelProps): ReactElement {
  const draggedPart = useSharedValue<WheelPart>("ring");
  const pureHue = formatPureHue(value.hueDeg);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((point) => {
      draggedPart.set(findWheelPart(point));
      onChange(getWheelSelection(findWheelPart(point), point));
    })
    .onUpdate((point) => onChange(getWheelSelection(draggedPart.get(), point)));

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="hue-wheel" style={styles.wheel}>
        <HueRing />
        <View style={styles.square}>
          <GradientFill
            colors={["#FFFFFF", pureHue]}
            direction="horizontal"
            radius={SQUARE_RADIUS}
          />
          <GradientFill
            colors={["#000000", "#000000"]}
            opacities={[0, 1]}
            direction="vertical"
            radius={SQUARE_RADIUS}
          />
        </View>
        <WheelThumb center={getHuePoint(value.hueDeg)} size={32} hexColor={pureHue} />
        <WheelThumb
          center={getSquarePoint(value)}
          size={24}
          hexColor={formatHexColor(convertHsbToColor(value))}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { width: WHEEL_SIZE, height: WHEEL_SIZE, alignSelf: "center", marginTop: 2 },
  square: {
    position: "absolute",
    left: SQUARE_OFFSET,
    top: SQUARE_OFFSET,
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
  },
  thumb: {
    position: "absolute",
    borderWidth: 3,
    borderColor: "#FFFFFF",
    boxShadow: "0 1px 4px #00000059",
  },
});
