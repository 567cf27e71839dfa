import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { CoverImage } from "@/components/cover-image";
import { SelectionGradient } from "@/components/gradient-fill";
import { LIGHT_THEME } from "@/constants/theme";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import type { CanvasPreset } from "@/features/gallery/services/canvas-presets";

const TILE_RADIUS = 18;
const MAX_PICTURE_WIDTH = 60;
const MAX_PICTURE_HEIGHT = 48;

interface PresetTileProps {
  readonly preset: CanvasPreset;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function PresetTile({ preset, isSelected, onPress }: PresetTileProps): ReactElement {
  const { name, width, height, artwork } = preset;
  const theme = useTheme();
  const scale = Math.min(MAX_PICTURE_WIDTH / width, MAX_PICTURE_HEIGHT / height);

  return (
    <AppPressable
      role="radio"
      aria-label={`${name}, ${width} by ${height}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: theme.controlBackground }]}
    >
      {isSelected && <SelectionGradient radius={TILE_RADIUS} />}
      <View style={styles.pictureArea}>
        <View style={[styles.picture, { width: width * scale, height: height * scale }]}>
          <CoverImage source={artwork} />
        </View>
      </View>
      <AppText variant="itemName" color={isSelected ? "labelOnSelection" : "labelStrong"}>
        {name}
      </AppText>
      <AppText
        variant="detailLabel"
        color={isSelected ? "labelOnSelection" : "labelMuted"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {width} × {height}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    paddingVertical: 10,
    borderRadius: TILE_RADIUS,
  },
  pictureArea: {
    height: MAX_PICTURE_HEIGHT,
    justifyContent: "center",
    marginTop: 2,
    marginBottom: 6,
  },
  picture: {
    borderWidth: 2,
    borderRadius: 8,
    borderColor: LIGHT_THEME.surfaceBackground,
    overflow: "hidden",
    boxShadow: "0 1px 3px #00000026",
  },
});
