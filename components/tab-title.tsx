import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "@/constants/layout";

import { AppText } from "./app-text";
import { TITLE_BAR_HEIGHT } from "./title-bar";

interface TabTitleProps {
  readonly title: string;
  readonly maxWidth?: number;
  readonly children?: ReactNode;
}

/** The script title of a top-level screen, with optional controls at its end. */
export function TabTitle({ title, maxWidth, children }: TabTitleProps): ReactElement {
  return (
    <View style={[styles.row, { maxWidth }]}>
      <AppText
        role="heading"
        variant="displayMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "center",
    width: "100%",
    height: TITLE_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1, paddingLeft: 2 },
});
