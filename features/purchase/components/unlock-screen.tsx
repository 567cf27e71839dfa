import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { navigateBack } from "@/components/navigate-back";
import { Screen, ScreenScrollView } from "@/components/screen";
import { useIsCompactHeight, useIsShortWindow } from "@/components/use-window-layout";
import { SCREEN_MARGIN } from "@/constants/layout";
import { FREE_DRAWING_COUNT } from "@/features/purchase/services/drawing-limit";
import { useUnlockState } from "@/features/purchase/store/purchase-store";

import { ArtworkFan } from "./artwork-fan";
import { BenefitList } from "./benefit-list";
import { PurchaseActions } from "./purchase-actions";

const COLUMN_MAX_WIDTH = 480;
const SIDE_BY_SIDE_MAX_WIDTH = 760;

export function UnlockScreen(): ReactElement {
  const { reason } = useLocalSearchParams();
  const isUnlocked = useUnlockState((state) => state.isUnlocked);
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isCompactHeight = useIsCompactHeight();
  const cardWidth = isShortWindow ? 84 : 168;
  const offerText =
    reason === "limit"
      ? `The free version holds ${FREE_DRAWING_COUNT} drawings.`
      : "Unlock Filbert with one purchase.";

  return (
    <Screen>
      <ScreenScrollView maxWidth={isCompactHeight ? SIDE_BY_SIDE_MAX_WIDTH : COLUMN_MAX_WIDTH}>
        <View style={[styles.content, isCompactHeight && styles.sideBySide]}>
          <View
            style={[
              styles.headline,
              isCompactHeight && styles.half,
              { paddingTop: isShortWindow ? 24 : 64 },
            ]}
          >
            <ArtworkFan cardWidth={cardWidth} offsetX={cardWidth / 2} />
            <AppText
              role="heading"
              variant="displayLarge"
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.title}
            >
              Yours to keep
            </AppText>
            <AppText variant="rowLabel" color="labelMuted" align="center">
              {isUnlocked ? "Filbert is unlocked. Thank you!" : offerText}
            </AppText>
          </View>
          <View style={[styles.offer, isCompactHeight && [styles.half, styles.compactOffer]]}>
            <BenefitList />
            <View style={styles.actions}>
              {isUnlocked ? <Button label="Done" onPress={navigateBack} /> : <PurchaseActions />}
            </View>
          </View>
        </View>
      </ScreenScrollView>
      <IconButton
        icon="close"
        accessibilityLabel="Close"
        onPress={navigateBack}
        style={[styles.closeButton, { top: insets.top + 8, left: insets.left + SCREEN_MARGIN }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16 },
  sideBySide: { flexDirection: "row", alignItems: "center", paddingTop: 8 },
  half: { flexGrow: 1, flexBasis: 0 },
  offer: { gap: 24 },
  compactOffer: { flexGrow: 1.2, gap: 12 },
  headline: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  title: { alignSelf: "stretch", marginTop: 16 },
  actions: { gap: 10 },
  closeButton: { position: "absolute" },
});
