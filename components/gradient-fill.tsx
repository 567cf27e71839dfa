import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";

import { useTheme } from "@/context/theme-context";

const GRADIENT_VECTORS = {
  horizontal: { x1: 0, y1: 0, x2: 1, y2: 0 },
  vertical: { x1: 0, y1: 0, x2: 0, y2: 1 },
  diagonal: { x1: 0, y1: 0.2, x2: 1, y2: 0.8 },
};

interface GradientFillProps {
  /** Evenly spaced stops. */
  readonly colors: readonly string[];
  /** One per stop. react-native-svg ignores the alpha of a stop color on the phone. */
  readonly opacities?: readonly number[];
  readonly direction: keyof typeof GRADIENT_VECTORS;
  readonly radius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function GradientFill({
  colors,
  opacities,
  direction,
  radius,
}: GradientFillProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The background of the selected item and of the primary action. */
export function SelectionGradient({ radius }: Pick<GradientFillProps, "radius">): ReactElement {
  const { selectionGradient } = useTheme();
  return <GradientFill colors={selectionGradient} direction="diagonal" radius={radius} />;
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden", pointerEvents: "none" },
});
