import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/icon-name";
import { PILL_RADIUS } from "@/constants/layout";
import { DISABLED_OPACITY } from "@/constants/motion";
import type { LabelColor, Theme } from "@/constants/theme";
import { useTheme } from "@/context/theme-context";

import { AppPressable, computeHitSlop } from "./app-pressable";
import { SelectionGradient } from "./gradient-fill";
import { Icon } from "./icon";

const FLOATING_RADIUS = 12;

/** "primary" is a circle with the selection gradient. "floating" is a square over artwork. */
type IconButtonVariant = "circle" | "primary" | "floating" | "plain";

interface IconButtonProps {
  /** An icon name, or custom content such as a color swatch. */
  readonly icon: IconName | ReactElement;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly onLongPress?: () => void;
  readonly variant?: IconButtonVariant;
  readonly size?: number;
  readonly iconSize?: number;
  readonly radius?: number;
  readonly color?: LabelColor;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  onLongPress,
  variant = "circle",
  size = 40,
  iconSize = 20,
  radius = variant === "floating" ? FLOATING_RADIUS : PILL_RADIUS,
  color = "labelStrong",
  isSelected,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const hasGradient = variant === "primary" || isSelected;
  const frameStyle = { width: size, height: size, borderRadius: radius };

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={computeHitSlop(size)}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.button, frameStyle, getVariantStyle(variant, theme, isSelected), style]}
    >
      {hasGradient && <SelectionGradient radius={radius} />}
      <View style={isDisabled && styles.disabled}>
        {typeof icon === "string" ? (
          <Icon name={icon} size={iconSize} color={hasGradient ? "labelOnSelection" : color} />
        ) : (
          icon
        )}
      </View>
    </AppPressable>
  );
}

function getVariantStyle(variant: IconButtonVariant, theme: Theme, isSelected = false): ViewStyle {
  if (variant === "circle") return { backgroundColor: theme.controlBackground };
  if (variant !== "floating") return {};
  const selectionRing = isSelected ? `0 0 0 2px ${theme.surfaceBackground}, ` : "";
  return {
    backgroundColor: theme.surfaceBackground,
    boxShadow: selectionRing + theme.overlayShadow,
  };
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: DISABLED_OPACITY },
});
