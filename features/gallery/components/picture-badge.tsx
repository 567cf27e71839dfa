import { millisecondsInSecond } from "date-fns/constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { formatDuration } from "@/components/format-text";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import { ThemeProvider } from "@/context/theme-context";
import type { DrawingSummary } from "@/services/library/library-entry";

interface PictureBadgeProps {
  readonly summary: DrawingSummary;
}

/** Marks the picture of an animation or a model. */
export function PictureBadge({
  summary: { durationMs = 0, hasModel },
}: PictureBadgeProps): ReactElement | null {
  if (!hasModel && durationMs === 0) return null;
  return (
    <ThemeProvider colorScheme="dark">
      <View style={styles.badge}>
        <Icon name={hasModel ? "cube-outline" : "play"} size={11} />
        <AppText variant="iconCaption">
          {hasModel ? "3D" : formatDuration(Math.max(durationMs, millisecondsInSecond))}
        </AppText>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    left: 8,
    bottom: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: "#000000B3",
  },
});
