import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { Color } from "@/engine/color/color";
import { formatHexColor } from "@/engine/color/color-conversion";
import { useColorFormatter } from "@/store/color-store";

import { ColorSwatch } from "./color-swatch";

/** Colors are in the profile of the open drawing. */
interface SwatchButtonProps {
  readonly color: Color;
  readonly selectedColor: Color;
  readonly onSelect: (color: Color) => void;
}

export function SwatchButton({ color, selectedColor, onSelect }: SwatchButtonProps): ReactElement {
  const theme = useTheme();
  const formatColor = useColorFormatter();
  const isSelected = formatHexColor(color) === formatHexColor(selectedColor);

  return (
    <AppPressable
      aria-label={formatHexColor(color)}
      aria-selected={isSelected}
      onPress={() => onSelect(color)}
      style={[styles.swatch, isSelected && { borderColor: theme.labelStrong }]}
    >
      <ColorSwatch hexColor={formatColor(color)} size={36} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: PILL_RADIUS,
  },
});
