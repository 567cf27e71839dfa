import { millisecondsInSecond } from "date-fns/constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { formatDuration } from "@/components/format-duration";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import { ThemeProvider } from "@/context/theme-context";

interface DurationBadgeProps {
  readonly durationMs: number;
}

/** Marks the picture of an animation. */
export function DurationBadge({ durationMs }: DurationBadgeProps): ReactElement {
  return (
    <ThemeProvider colorScheme="dark">
      <View style={styles.badge}>
        <Icon name="play" size={11} />
        <AppText variant="iconCaption">
          {formatDuration(Math.max(durationMs, millisecondsInSecond))}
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
