import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { CompactSlider } from "@/components/compact-slider";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import { ColorSwatch } from "@/features/color";
import { useOpacitySlider } from "@/features/selection/hooks/use-opacity-slider";
import { getSelectedStyle } from "@/features/selection/services/selected-style";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";
import { useColorFormatter } from "@/store/color-store";
import { useEditorUi } from "@/store/editor-store";

import { RestyleBrushPanel, RestyleColorPanel } from "./restyle-panels";

/** The exponent puts 100% at the center of the track. */
const WIDTH_RANGE = { min: 0.1, max: 4, step: 0.05, exponent: 2.1 };

function BrushButton({ brushName }: { readonly brushName: string }): ReactElement {
  const theme = useTheme();
  const togglePanel = useEditorUi((state) => state.togglePanel);
  return (
    <AppPressable
      aria-label={`Change Brush, ${brushName}`}
      onPress={() => togglePanel(RestyleBrushPanel)}
      style={[styles.field, styles.brushButton, { backgroundColor: theme.controlBackground }]}
    >
      <Icon name="material:brush" size={18} />
      <AppText
        variant="itemName"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.brushName}
      >
        {brushName}
      </AppText>
      <Icon name="chevron-down" size={14} />
    </AppPressable>
  );
}

/** 100% is the width that the strokes had when they were selected. */
function WidthSlider({ diameterPx }: { readonly diameterPx: number }): ReactElement {
  const theme = useTheme();
  const { previewStyle, commitStyle } = useSelectionModel();
  const initialStyle = useSelectionState((state) => getSelectedStyle(state.initialSelection));
  const relativeWidth = diameterPx / (initialStyle.diameterPx ?? diameterPx);
  return (
    <CompactSlider
      label="Width"
      {...WIDTH_RANGE}
      value={relativeWidth}
      onChange={(value) => previewStyle({ widthFactor: value / relativeWidth })}
      onCommit={(value) => commitStyle({ widthFactor: value / relativeWidth })}
      style={[styles.field, { backgroundColor: theme.controlBackground }]}
    />
  );
}

export function RestyleRow(): ReactElement {
  const theme = useTheme();
  const formatColor = useColorFormatter();
  const togglePanel = useEditorUi((state) => state.togglePanel);
  const opacitySliderProps = useOpacitySlider();
  const { color, brush, hasMixedBrushes, diameterPx } = useSelectionState((state) =>
    getSelectedStyle(state.selection),
  );

  return (
    <View style={styles.row}>
      {color && (
        <IconButton
          variant="plain"
          size={MIN_TOUCH_TARGET_SIZE}
          icon={<ColorSwatch hexColor={formatColor(color)} size={36} />}
          accessibilityLabel="Change Color"
          onPress={() => togglePanel(RestyleColorPanel)}
        />
      )}
      {brush && <BrushButton brushName={hasMixedBrushes ? "Mixed" : brush.name} />}
      {diameterPx === null ? (
        <CompactSlider
          {...opacitySliderProps}
          style={[styles.field, { backgroundColor: theme.controlBackground }]}
        />
      ) : (
        <WidthSlider diameterPx={diameterPx} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  field: { flex: 1, boxShadow: "none" },
  brushButton: {
    flex: 1.2,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: 15,
  },
  brushName: { flex: 1 },
});
