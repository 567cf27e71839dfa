import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/context/theme-context";

export function LoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading the model"
      color={useTheme().labelMuted}
      style={StyleSheet.absoluteFill}
    />
  );
}
