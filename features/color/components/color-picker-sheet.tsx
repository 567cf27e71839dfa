import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { PanelSheet } from "@/components/panel-sheet";
import { SegmentedControl } from "@/components/segmented-control";
import { useIsCompactHeight } from "@/components/use-window-layout";
import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { Color } from "@/engine/color/color";
import {
  convertColorToHsb,
  convertHsbToColor,
  formatHexColor,
  type HsbColor,
} from "@/engine/color/color-conversion";
import { getPaletteStore, usePalettes } from "@/features/color/store/palette-store";
import {
  addRecentColor,
  resolveColor,
  useColorFormatter,
  useColorState,
} from "@/store/color-store";
import { useDocument, useEditorScope } from "@/store/editor-store";

import { HexField } from "./hex-field";
import { HsbSliders } from "./hsb-sliders";
import { HueWheel } from "./hue-wheel";
import { PaletteList } from "./palette-list";
import { SwatchRow } from "./swatch-row";

const TAB_OPTIONS = [
  { value: "picker", label: "Picker" },
  { value: "palettes", label: "Palettes" },
] as const;

/** Colors are in the profile of the open drawing. The callbacks receive opaque colors. */
interface ColorPickerSheetProps {
  readonly title?: string;
  /** Set to false to leave more of the canvas visible. */
  readonly hasWheel?: boolean;
  readonly initialColor: Color;
  /** Pass it if the color can also change outside the sheet. */
  readonly currentColor?: Color;
  readonly onChange: (color: Color) => void;
  readonly onConfirm: (color: Color) => void;
  readonly onCancel: () => void;
  /** If defined, the sheet offers the eyedropper. */
  readonly onPickFromCanvas?: () => void;
}

/** Returns `hsbColor` if it represents `color`, and otherwise converts `color`. */
function matchHsbColor(hsbColor: HsbColor, color: Color): HsbColor {
  const isEqual = formatHexColor(convertHsbToColor(hsbColor)) === formatHexColor(color);
  return isEqual ? hsbColor : convertColorToHsb(color, hsbColor.hueDeg);
}

export function ColorPickerSheet({
  title = "Color",
  hasWheel = true,
  initialColor,
  currentColor,
  onChange,
  onConfirm,
  onCancel,
  onPickFromCanvas,
}: ColorPickerSheetProps): ReactElement {
  const scope = useEditorScope();
  const theme = useTheme();
  const formatColor = useColorFormatter();
  const colorProfile = useDocument((state) => state.drawing.colorProfile);
  const recentColors = useColorState((state) => state.recentColors);
  const tab = usePalettes((state) => state.colorSheetTab);
  const showsWheel = hasWheel && tab === "picker";
  const isCompactHeight = useIsCompactHeight();
  // The state is HSB, because RGB loses the hue of a gray and the saturation of black.
  const [editedHsbColor, setEditedHsbColor] = useState(() => convertColorToHsb(initialColor));
  const hsbColor = currentColor ? matchHsbColor(editedHsbColor, currentColor) : editedHsbColor;
  const color = convertHsbToColor(hsbColor);

  function changeComponents(changes: Partial<HsbColor>): void {
    const nextHsbColor = { ...hsbColor, ...changes };
    setEditedHsbColor(nextHsbColor);
    onChange(convertHsbToColor(nextHsbColor));
  }

  function selectColor(selectedColor: Color): void {
    changeComponents(convertColorToHsb(selectedColor, hsbColor.hueDeg));
  }

  function confirmColor(): void {
    addRecentColor(scope, color);
    onConfirm(color);
  }

  const wheel = showsWheel && <HueWheel value={hsbColor} onChange={changeComponents} />;
  return (
    <PanelSheet
      title={title}
      onClose={onCancel}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: confirmColor }}
    >
      {isCompactHeight && wheel}
      <SegmentedControl
        accessibilityLabel="Color source"
        options={TAB_OPTIONS}
        value={tab}
        onChange={(colorSheetTab) => getPaletteStore(scope.services).setState({ colorSheetTab })}
        style={showsWheel && (isCompactHeight ? styles.tabsBelowWheel : styles.tabsAboveWheel)}
      />
      {!isCompactHeight && wheel}
      <View style={styles.valueRow}>
        <View style={[styles.comparison, { borderColor: theme.controlBorder }]}>
          <AppPressable
            aria-label="Previous color"
            onPress={() => selectColor(initialColor)}
            style={[styles.comparisonHalf, { backgroundColor: formatColor(initialColor) }]}
          />
          <View style={[styles.comparisonHalf, { backgroundColor: formatColor(color) }]} />
        </View>
        <HexField color={color} onChange={selectColor} />
        {onPickFromCanvas && (
          <IconButton
            icon="material:eyedropper-variant"
            accessibilityLabel="Pick Color"
            size={MIN_TOUCH_TARGET_SIZE}
            onPress={onPickFromCanvas}
          />
        )}
      </View>
      {tab === "picker" ? (
        <HsbSliders value={hsbColor} onChange={changeComponents} />
      ) : (
        <PaletteList selectedColor={color} onSelect={selectColor} />
      )}
      <AppText variant="itemName" role="heading" style={styles.heading}>
        Recent
      </AppText>
      <SwatchRow
        colors={recentColors.map((recent) => resolveColor(recent, colorProfile))}
        selectedColor={color}
        onSelect={selectColor}
      />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  tabsAboveWheel: { marginBottom: 12 },
  tabsBelowWheel: { marginTop: 8 },
  valueRow: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 8,
    marginTop: 16,
    marginBottom: 6,
  },
  comparison: {
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
    overflow: "hidden",
  },
  comparisonHalf: { width: MIN_TOUCH_TARGET_SIZE, height: MIN_TOUCH_TARGET_SIZE },
  heading: { marginVertical: 6 },
});
