import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

import { Chip } from "./chip";
import type { SelectProps } from "./select-option";

interface SegmentedControlProps<Value> extends SelectProps<Value> {
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const theme = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: theme.controlBackground }, style]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isDense
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 4, borderRadius: PILL_RADIUS },
  segment: { flex: 1, minWidth: 0, paddingHorizontal: 2, backgroundColor: "transparent" },
});
