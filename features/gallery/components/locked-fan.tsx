import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { CardFan, type CardFanLayout } from "@/components/card-fan";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import { LIGHT_THEME } from "@/constants/theme";
import { ThemeProvider } from "@/context/theme-context";

const WAVE_COUNT = 22;
const WAVE_PATH = Array.from(
  { length: WAVE_COUNT },
  (_, index) => `M0 ${index * 6 - 10}c30 ${index - 18} 55 ${28 - index} 100 -8`,
).join("");
const BADGE_SIZE_PER_CARD_WIDTH = 0.4;

interface LockedFanProps extends CardFanLayout {
  readonly isUnlocked?: boolean;
}

/** The cover of a locked stack. It is charcoal in both themes and reveals nothing of the content. */
export function LockedFan({ isUnlocked = false, ...layout }: LockedFanProps): ReactElement {
  const badgeSize = layout.cardWidth * BADGE_SIZE_PER_CARD_WIDTH;
  const cover = (
    <ThemeProvider colorScheme="light">
      <View style={styles.cover}>
        <SelectionGradient />
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d={WAVE_PATH} fill="none" stroke="#FFFFFF" strokeOpacity={0.2} strokeWidth={0.8} />
        </Svg>
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <Icon name={isUnlocked ? "lock-open" : "lock-closed"} size={badgeSize / 2} />
        </View>
      </View>
    </ThemeProvider>
  );

  return (
    <CardFan
      {...layout}
      front={cover}
      left={<View style={styles.leftCard} />}
      right={<View style={styles.rightCard} />}
    />
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: "center", justifyContent: "center" },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
    backgroundColor: LIGHT_THEME.surfaceBackground,
  },
  leftCard: { flex: 1, backgroundColor: LIGHT_THEME.controlBorder, opacity: 0.6 },
  rightCard: { flex: 1, backgroundColor: LIGHT_THEME.controlBorder },
});
