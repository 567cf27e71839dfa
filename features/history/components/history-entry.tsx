import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import type { StepLabel } from "@/engine/drawing/history-step";
import { CATEGORY_ICONS, formatDay, formatTime } from "@/features/history/services/history-labels";
import { useDocument, useEditorScope } from "@/store/editor-store";

import { HistoryRow } from "./history-row";

const START_LABEL: StepLabel = {
  category: "canvas",
  title: "Start",
  detail: "Before the first step",
};

interface HistoryEntryProps {
  /** The history cursor after the step of this entry, or 0 for the start. */
  readonly entryCursor: number;
}

/** One row of the history, under the heading of its day if it is that day's last step. */
export function HistoryEntry({ entryCursor }: HistoryEntryProps): ReactElement | null {
  const { editor, services } = useEditorScope();
  const { historyCursor, stepCount, snapshots } = useDocument((state) => state);
  // The list keeps a replaced step for one more render.
  if (entryCursor > stepCount) return null;

  const { session } = editor;
  const step = entryCursor > 0 ? session.getStep(entryCursor - 1) : null;
  const nextStep = entryCursor < stepCount ? session.getStep(entryCursor) : null;
  const currentTimeMs = services.clock.getTimeMs();
  const timeMs = (step ?? nextStep)?.createdAtMs ?? currentTimeMs;
  const label = step?.label ?? START_LABEL;
  const snapshot = snapshots.find((candidate) => candidate.historyCursor === entryCursor);

  return (
    <>
      {!(nextStep && isSameDay(nextStep.createdAtMs, timeMs)) && (
        <AppText role="heading" variant="itemName" style={styles.heading}>
          {formatDay(timeMs, currentTimeMs)}
        </AppText>
      )}
      <HistoryRow
        icon={snapshot ? "bookmark" : CATEGORY_ICONS[label.category]}
        title={snapshot?.name ?? label.title}
        detail={snapshot ? `Snapshot · ${label.title}` : label.detail}
        timeText={step ? formatTime(timeMs) : ""}
        isCurrent={entryCursor === historyCursor}
        isUndone={entryCursor > historyCursor}
        onPress={() => session.jumpToStep(entryCursor)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 4 },
});
