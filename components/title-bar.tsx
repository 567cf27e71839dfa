import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "@/constants/layout";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";

import { AppText } from "./app-text";

export const TITLE_BAR_HEIGHT = 56;

interface TitleBarProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** A centered title between two optional controls, for sheets and pushed screens. */
export function TitleBar({ title, subtitle, leading, trailing }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading ?? <View style={styles.spacer} />}</View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="panelTitle"
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          align="center"
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="detailLabel"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            color="labelMuted"
            align="center"
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailingSide]}>
        {trailing ?? <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TITLE_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  side: { flexGrow: 1, flexDirection: "row" },
  spacer: { width: 40 },
  trailingSide: { justifyContent: "flex-end" },
  titles: { flexShrink: 1 },
});
