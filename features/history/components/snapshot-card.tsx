import { fromByteArray } from "base64-js";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import { DISABLED_OPACITY } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";
import type { ContentBlob } from "@/engine/content-blob";
import type { Snapshot } from "@/engine/drawing/history-step";
import { memoizeByIdentity } from "@/engine/memoize";

const CARD_SIZE = 83;
const CARD_RADIUS = 16;

const getThumbnailUri = memoizeByIdentity(
  ({ bytes }: ContentBlob) => `data:image/png;base64,${fromByteArray(bytes)}`,
);

interface SnapshotCardProps {
  readonly snapshot: Snapshot;
  readonly isCurrent: boolean;
  readonly onJump: () => void;
  readonly onOpenMenu: () => void;
}

/** A press jumps to the snapshot, or opens its menu if it is already current. */
export function SnapshotCard({
  snapshot,
  isCurrent,
  onJump,
  onOpenMenu,
}: SnapshotCardProps): ReactElement {
  const theme = useTheme();
  const outline = isCurrent
    ? { borderWidth: 2, borderColor: theme.labelStrong }
    : { borderWidth: 1, borderColor: theme.dividerColor };

  return (
    <AppPressable
      aria-label={`${snapshot.name} snapshot`}
      aria-selected={isCurrent}
      onPress={isCurrent ? onOpenMenu : onJump}
      onLongPress={onOpenMenu}
      style={styles.card}
    >
      <View style={[styles.picture, { backgroundColor: theme.previewBackground }]}>
        <Image
          source={snapshot.thumbnail && getThumbnailUri(snapshot.thumbnail)}
          alt=""
          cachePolicy="none"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
        <View style={[StyleSheet.absoluteFill, styles.outline, outline]} />
        <View style={styles.badge}>
          <SelectionGradient radius={PILL_RADIUS} />
          <Icon
            name={isCurrent ? "ellipsis-horizontal" : "bookmark"}
            size={12}
            color="labelOnSelection"
          />
        </View>
      </View>
      <AppText variant="valueLabel" align="center" numberOfLines={1}>
        {snapshot.name}
      </AppText>
    </AppPressable>
  );
}

interface NewSnapshotCardProps {
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function NewSnapshotCard({ isDisabled, onPress }: NewSnapshotCardProps): ReactElement {
  const theme = useTheme();
  return (
    <AppPressable
      aria-label="New Snapshot"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isDisabled && styles.disabled]}
    >
      <View style={[styles.picture, { backgroundColor: theme.controlBackground }]}>
        <Icon name="add" size={26} />
      </View>
      <AppText variant="valueLabel" align="center">
        New
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_SIZE, gap: 6 },
  picture: {
    height: CARD_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
  },
  outline: { borderRadius: CARD_RADIUS },
  badge: {
    position: "absolute",
    top: 6,
    left: 6,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
