import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { useUnlockState } from "@/features/purchase/store/purchase-store";

import { ArtworkFan } from "./artwork-fan";

export function UnlockBanner(): ReactElement {
  const isUnlocked = useUnlockState((state) => state.isUnlocked);
  const title = isUnlocked ? "Filbert is unlocked" : "Unlock Filbert";

  return (
    <AppPressable
      aria-label={title}
      onPress={() => router.navigate("/unlock")}
      style={styles.banner}
    >
      <SelectionGradient radius={24} />
      <ArtworkFan cardWidth={44} offsetX={15} />
      <View style={styles.texts}>
        <AppText variant="itemName" color="labelOnSelection">
          {title}
        </AppText>
        <AppText variant="detailLabel" color="labelOnSelection">
          {isUnlocked ? "Unlimited drawings. Thank you!" : "One purchase. No subscription."}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="labelOnSelection" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", padding: 16, paddingLeft: 28 },
  texts: { flex: 1, marginLeft: 26 },
});
