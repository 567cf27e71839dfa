import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/constants/icon-name";
import { PILL_RADIUS } from "@/constants/layout";
import type { LabelColor, Theme } from "@/constants/theme";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";

import { AppPressable, computeHitSlop } from "./app-pressable";
import { AppText } from "./app-text";
import { SelectionGradient } from "./gradient-fill";
import { Icon } from "./icon";

export type ButtonVariant = "primary" | "secondary" | "destructive" | "plain";

const LABEL_COLORS: Record<ButtonVariant, LabelColor> = {
  primary: "labelOnSelection",
  secondary: "labelStrong",
  destructive: "labelDestructive",
  plain: "labelStrong",
};

const SIZE_METRICS = {
  regular: { minHeight: 50, iconSize: 20, textVariant: "actionLabel" },
  small: { minHeight: 36, iconSize: 16, textVariant: "itemName" },
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Replaces `label` for screen readers. */
  readonly accessibilityLabel?: string;
  readonly variant?: ButtonVariant;
  readonly size?: keyof typeof SIZE_METRICS;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { minHeight, iconSize, textVariant } = SIZE_METRICS[size];
  const color = isDisabled ? "labelMuted" : LABEL_COLORS[variant];

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={computeHitSlop(minHeight)}
      onPress={() => onPress()}
      style={[styles.button, { minHeight }, getVariantStyle(variant, theme), style]}
    >
      {variant === "primary" && !isDisabled && <SelectionGradient radius={PILL_RADIUS} />}
      {isBusy && <ActivityIndicator color={theme[color]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={textVariant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={1 / MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </AppPressable>
  );
}

function getVariantStyle(variant: ButtonVariant, theme: Theme): ViewStyle {
  if (variant === "plain") return {};
  if (variant === "destructive") return { borderWidth: 1, borderColor: theme.dividerColor };
  return { backgroundColor: theme.controlBackground };
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
});
