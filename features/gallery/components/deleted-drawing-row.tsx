import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { useTheme } from "@/context/theme-context";
import { formatCount } from "@/engine/format-count";
import type { DrawingEntry } from "@/services/library/library-entry";
import { computeDaysLeft } from "@/services/library/recently-deleted";

import { DrawingThumbnail } from "./drawing-thumbnail";
import { CARD_FRAME, PICTURE_FRAME } from "./grid-card";

const URGENT_DAY_COUNT = 3;

interface DeletedDrawingRowProps {
  readonly entry: DrawingEntry;
  readonly nowMs: number;
  readonly onRestore: () => void;
  readonly onPurge: () => void;
}

export function DeletedDrawingRow({
  entry,
  nowMs,
  onRestore,
  onPurge,
}: DeletedDrawingRowProps): ReactElement {
  const theme = useTheme();
  // A drawing that expires while the app runs remains until the purge of the next launch.
  const daysLeft = Math.max(0, computeDaysLeft(entry, nowMs));
  const cardColors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.surfaceShadow };

  return (
    <View style={[CARD_FRAME, styles.card, cardColors]}>
      <View style={[PICTURE_FRAME, styles.picture, { borderColor: theme.dividerColor }]}>
        <DrawingThumbnail entry={entry} />
      </View>
      <View style={styles.details}>
        <AppText variant="actionLabel" numberOfLines={1}>
          {entry.name}
        </AppText>
        <AppText
          variant="detailLabel"
          color={daysLeft <= URGENT_DAY_COUNT ? "labelDestructive" : "labelMuted"}
        >
          {formatCount(daysLeft, "day")} left
        </AppText>
        <View style={styles.buttons}>
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${entry.name}`}
            variant="secondary"
            size="small"
            onPress={onRestore}
            style={styles.button}
          />
          <Button
            label="Delete Now"
            accessibilityLabel={`Delete Now ${entry.name}`}
            variant="destructive"
            size="small"
            onPress={onPurge}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 14 },
  picture: { width: 96, height: 96, borderWidth: StyleSheet.hairlineWidth },
  details: { flex: 1, justifyContent: "center", gap: 2, paddingRight: 6 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 6 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
