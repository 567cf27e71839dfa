import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { useTheme } from "@/context/theme-context";
import type { ToolBehaviorUpdate } from "@/services/tool-behavior";

interface ToolComparisonProps {
  readonly update: ToolBehaviorUpdate;
}

export function ToolComparison({ update }: ToolComparisonProps): ReactElement {
  const theme = useTheme();
  const cardColors = { backgroundColor: theme.screenBackground, borderColor: theme.dividerColor };
  const samples = [
    { label: "Current", path: update.currentSamplePath },
    { label: "Updated", path: update.updatedSamplePath },
  ];

  return (
    <View style={styles.row}>
      {samples.map(({ label, path }) => (
        <View key={label} style={[styles.card, cardColors]}>
          <Svg width="100%" height={64} viewBox="0 0 120 60">
            <Path d={path} fill={theme.labelStrong} />
          </Svg>
          <AppText variant="valueLabel">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8, marginBottom: 10 },
  card: { flex: 1, alignItems: "center", gap: 4, padding: 10, borderWidth: 1, borderRadius: 18 },
});
