import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useTheme } from "@/context/theme-context";

export function LoadingScreen(): ReactElement {
  const theme = useTheme();

  return (
    <Screen>
      <ActivityIndicator
        aria-label="Opening"
        size="large"
        color={theme.labelMuted}
        style={StyleSheet.absoluteFill}
      />
      <ScreenHeader title="" />
    </Screen>
  );
}
