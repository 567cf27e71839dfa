import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { useServices } from "@/context/services-context";
import { useTheme } from "@/context/theme-context";
import type { Color } from "@/engine/color/color";
import { formatHexColor } from "@/engine/color/color-conversion";
import { type Palette, updatePalette } from "@/features/color/store/palette-store";
import { resolveColor } from "@/store/color-store";
import { useDocument } from "@/store/editor-store";

import { PaletteMenu } from "./palette-menu";
import { SwatchButton } from "./swatch-button";

interface PaletteCardProps {
  readonly palette: Palette;
  readonly selectedColor: Color;
  readonly onSelect: (color: Color) => void;
}

export function PaletteCard({ palette, selectedColor, onSelect }: PaletteCardProps): ReactElement {
  const services = useServices();
  const { dividerColor: borderColor, screenBackground: backgroundColor } = useTheme();
  const colorProfile = useDocument((state) => state.drawing.colorProfile);
  const colors = palette.colors.map((color) => resolveColor(color, colorProfile));
  const selectedIndex = colors.map(formatHexColor).indexOf(formatHexColor(selectedColor));
  const hasSelectedColor = selectedIndex >= 0;

  function toggleSelectedColor(): void {
    updatePalette(services, palette.id, {
      colors: hasSelectedColor
        ? palette.colors.filter((_, index) => index !== selectedIndex)
        : [...palette.colors, { color: selectedColor, colorProfile }],
    });
  }

  return (
    <View style={[styles.card, { borderColor, backgroundColor }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="itemName" numberOfLines={1} style={styles.name}>
          {palette.name}
        </AppText>
        <PaletteMenu palette={palette} />
      </View>
      <View style={styles.swatches}>
        {colors.map((color, index) => (
          <SwatchButton
            key={index}
            color={color}
            selectedColor={selectedColor}
            onSelect={onSelect}
          />
        ))}
        <IconButton
          icon={hasSelectedColor ? "remove" : "add"}
          accessibilityLabel={`${hasSelectedColor ? "Remove color from" : "Add color to"} ${palette.name}`}
          size={36}
          onPress={toggleSelectedColor}
          style={styles.toggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, borderWidth: 1, borderRadius: 18 },
  header: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 6 },
  name: { flex: 1 },
  swatches: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 },
  toggle: { margin: 4 },
});
