import { type ReactElement, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS, SCREEN_MARGIN } from "@/constants/layout";
import { MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";

import { AppPressable, computeHitSlop } from "./app-pressable";
import { AppText } from "./app-text";
import { SelectionGradient } from "./gradient-fill";
import type { SelectProps } from "./select-option";

const CHIP_HEIGHT = 36;
const NARROW_ROW_MAX_WIDTH = 389;
const CHIP_HIT_SLOP = computeHitSlop(CHIP_HEIGHT);

interface ChipProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  /** Limits the text scale, for a chip in a row that cannot scroll. */
  readonly isDense?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  isDisabled,
  isDense,
  style,
}: ChipProps): ReactElement {
  const theme = useTheme();
  const restingColor = isDisabled ? "labelMuted" : "labelStrong";

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: theme.controlBackground }, style]}
    >
      {isSelected && <SelectionGradient radius={PILL_RADIUS} />}
      <AppText
        variant={isSelected ? "itemName" : "controlLabel"}
        color={isSelected ? "labelOnSelection" : restingColor}
        numberOfLines={1}
        maxFontSizeMultiplier={isDense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

/** Scrolls edge to edge. Its parent must have a horizontal padding of `SCREEN_MARGIN`. */
export function ChipRow<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const [rowWidth, setRowWidth] = useState(useWindowDimensions().width);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={rowWidth <= NARROW_ROW_MAX_WIDTH && styles.narrowChip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: CHIP_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: PILL_RADIUS,
  },
  narrowChip: { paddingHorizontal: 11 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: CHIP_HIT_SLOP },
});
