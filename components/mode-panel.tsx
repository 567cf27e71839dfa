import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/theme-context";

import { useIsCompactFooter } from "./floating-bars";

interface ModePanelProps {
  /** Two rows of controls, which sit side by side at a compact height. */
  readonly children: ReactNode;
}

/** The card that replaces the editor's toolbar during a mode. Render it in a `FloatingFooter`. */
export function ModePanel({ children }: ModePanelProps): ReactElement {
  const theme = useTheme();
  const isSingleRow = useIsCompactFooter();
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };

  return (
    <View style={[styles.panel, isSingleRow && styles.singleRow, colors]}>
      {Children.map(children, (row) => (
        <View style={isSingleRow && styles.half}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: "100%", maxWidth: 420, gap: 4, padding: 8, borderRadius: 24 },
  singleRow: { maxWidth: 720, flexDirection: "row", alignItems: "center", paddingVertical: 6 },
  half: { flex: 1 },
});
