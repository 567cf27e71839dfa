import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { LabelColor } from "@/constants/theme";
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";

interface AppTextProps extends TextProps {
  readonly variant: TextVariant;
  readonly color?: LabelColor;
  readonly align?: "left" | "center" | "right";
}

export function AppText({
  variant,
  color = "labelStrong",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: theme[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
