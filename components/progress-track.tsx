import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

interface ProgressTrackProps {
  readonly filledWidth: `${number}%`;
}

export function ProgressTrack({ filledWidth }: ProgressTrackProps): ReactElement {
  const theme = useTheme();

  return (
    <View style={[styles.track, { backgroundColor: theme.dividerColor }]}>
      <View style={[styles.track, { width: filledWidth, backgroundColor: theme.labelStrong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: PILL_RADIUS },
});
