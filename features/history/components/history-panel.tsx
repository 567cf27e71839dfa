import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { PanelSheet } from "@/components/panel-sheet";
import { formatInteger } from "@/engine/format-count";
import { describeUndoneSteps } from "@/features/history/services/history-labels";
import { type PanelProps, useDocument } from "@/store/editor-store";

import { CompactionOffer } from "./compaction-offer";
import { HistoryEntry } from "./history-entry";
import { SnapshotStrip } from "./snapshot-strip";

/** With more undone steps than this, the list opens scrolled to the current one. */
const MAX_LEADING_ROW_COUNT = 3;

function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <CompactionOffer />
      <SnapshotStrip />
    </View>
  );
}

export function HistoryPanel({ onClose }: PanelProps): ReactElement {
  const stepCount = useDocument((state) => state.stepCount);
  const historyCursor = useDocument((state) => state.historyCursor);
  const undoneStepCount = stepCount - historyCursor;
  const [initialScrollIndex] = useState(
    undoneStepCount > MAX_LEADING_ROW_COUNT ? undoneStepCount - MAX_LEADING_ROW_COUNT : undefined,
  );
  const cursors = useMemo(
    () => Array.from({ length: stepCount + 1 }, (_, index) => stepCount - index),
    [stepCount],
  );

  return (
    <PanelSheet
      title="History"
      subtitle={
        stepCount === 0
          ? "No steps yet"
          : `Step ${formatInteger(historyCursor)} of ${formatInteger(stepCount)}`
      }
      size="tall"
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: onClose }}
      footer={
        <AppText variant="detailLabel" color="labelMuted" align="center">
          {undoneStepCount > 0
            ? `Drawing now replaces the ${describeUndoneSteps(undoneStepCount)}.`
            : "Tap any step to return to it."}
        </AppText>
      }
    >
      <FlashList
        data={cursors}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={ListHeader}
        renderItem={({ item }) => <HistoryEntry entryCursor={item} />}
      />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
