import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/theme-context";

import { FloatingFooter } from "./floating-bars";

interface ModePanelProps {
  /** Floats above the card. */
  readonly accessory?: ReactNode;
  readonly children: ReactNode;
}

/** The card that replaces the bottom controls of the editor during a mode. */
export function ModePanel({ accessory, children }: ModePanelProps): ReactElement {
  const theme = useTheme();
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };

  return (
    <FloatingFooter>
      {accessory}
      <View style={[styles.panel, colors]}>{children}</View>
    </FloatingFooter>
  );
}

const styles = StyleSheet.create({
  panel: { width: "100%", maxWidth: 420, gap: 4, padding: 8, borderRadius: 24 },
});
