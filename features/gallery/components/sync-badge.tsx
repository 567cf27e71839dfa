import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import type { IconName } from "@/constants/icon-name";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { SyncStatus } from "@/services/library/sync/mirror";

const BADGES: Partial<Record<SyncStatus, { icon: IconName; text: string }>> = {
  offline: { icon: "cloud-offline-outline", text: "Offline — changes will sync later" },
  failed: { icon: "alert-circle-outline", text: "Couldn’t sync — changes are saved here" },
};

interface SyncBadgeProps {
  readonly syncStatus: SyncStatus;
}

export function SyncBadge({ syncStatus }: SyncBadgeProps): ReactElement | null {
  const theme = useTheme();
  const badge = BADGES[syncStatus];
  if (!badge) return null;

  return (
    <View role="status" style={[styles.badge, { borderColor: theme.dividerColor }]}>
      <Icon name={badge.icon} size={16} />
      <AppText variant="valueLabel" style={styles.text}>
        {badge.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    marginTop: 6,
    marginBottom: 4,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
  text: { flexShrink: 1 },
});
