import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { ListSection } from "@/components/list-section";
import { useIsCompactHeight } from "@/components/use-window-layout";
import type { IconName } from "@/constants/icon-name";
import { useTheme } from "@/context/theme-context";
import { FREE_DRAWING_COUNT } from "@/features/purchase/services/drawing-limit";

const BENEFITS: readonly { icon: IconName; title: string; detail: string }[] = [
  {
    icon: "infinite-outline",
    title: "Unlimited drawings",
    detail: `Lifts the limit of ${FREE_DRAWING_COUNT} drawings.`,
  },
  {
    icon: "material:devices",
    title: "Phone, tablet and desktop",
    detail: "One purchase covers all three.",
  },
  {
    icon: "shield-checkmark-outline",
    title: "No subscription, no account",
    detail: "Your drawings are never sent to us.",
  },
];

export function BenefitList(): ReactElement {
  const theme = useTheme();
  const paddingVertical = useIsCompactHeight() ? 9 : 14;

  return (
    <ListSection>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} style={[styles.row, { paddingVertical }]}>
          <View style={[styles.iconFrame, { backgroundColor: theme.controlBackground }]}>
            <Icon name={icon} size={22} />
          </View>
          <View style={styles.texts}>
            <AppText variant="actionLabel">{title}</AppText>
            <AppText variant="controlLabel" color="labelMuted">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 16,
  },
  iconFrame: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
  },
  texts: { flex: 1 },
});
