import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { Color } from "@/engine/color/color";
import { formatHexColor } from "@/engine/color/color-conversion";
import { useColorFormatter } from "@/store/color-store";

import { ColorSwatch } from "./color-swatch";

interface SwatchRowProps {
  readonly colors: readonly Color[];
  readonly selectedColor: Color;
  readonly onSelect: (color: Color) => void;
}

export function SwatchRow({ colors, selectedColor, onSelect }: SwatchRowProps): ReactElement {
  const theme = useTheme();
  const formatColor = useColorFormatter();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {colors.map((color, index) => {
        const isSelected = formatHexColor(color) === formatHexColor(selectedColor);
        return (
          <AppPressable
            key={index}
            aria-label={formatHexColor(color)}
            aria-selected={isSelected}
            onPress={() => onSelect(color)}
            style={[styles.swatch, isSelected && { borderColor: theme.labelStrong }]}
          >
            <ColorSwatch hexColor={formatColor(color)} size={36} />
          </AppPressable>
        );
      })}
    </ScrollView>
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
