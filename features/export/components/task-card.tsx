import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { ProgressTrack } from "@/components/progress-track";
import { useTheme } from "@/context/theme-context";
import type { ExportTask } from "@/features/export/store/export-queue-store";

const STATUS_VERBS = { queued: "Waiting to export", running: "Exporting", saving: "Saving" };

interface TaskCardProps {
  readonly task: ExportTask;
  /** A floating card covers the screen, so it is shorter and has a stronger shadow. */
  readonly isFloating?: boolean;
  readonly thumbnail?: ReactNode;
}

interface TaskProgressProps extends Omit<TaskCardProps, "thumbnail"> {
  readonly status: keyof typeof STATUS_VERBS;
}

function TaskProgress({ task, status, isFloating }: TaskProgressProps): ReactElement {
  const { formatLabel } = task;
  const progressPercent = useStore(task.progressStore);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${formatLabel} export`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPercent}
      style={styles.progress}
    >
      <View>
        <View style={styles.titleRow}>
          <AppText
            variant="itemName"
            numberOfLines={1}
            style={styles.title}
          >{`${STATUS_VERBS[status]} ${formatLabel}…`}</AppText>
          {status === "running" && <AppText variant="itemName">{`${progressPercent}%`}</AppText>}
        </View>
        {!isFloating && (
          <AppText variant="detailLabel" color="labelMuted">
            You can keep drawing.
          </AppText>
        )}
      </View>
      <ProgressTrack filledWidth={`${progressPercent}%`} />
    </View>
  );
}

export function TaskCard({ task, isFloating = false, thumbnail }: TaskCardProps): ReactElement {
  const { formatLabel, status } = task;
  const theme = useTheme();
  const colors = { backgroundColor: theme.surfaceBackground, borderColor: theme.dividerColor };
  const variantStyle = isFloating
    ? [styles.floatingCard, { boxShadow: theme.overlayShadow }]
    : styles.inlineCard;

  return (
    <View style={[styles.card, colors, variantStyle]}>
      {thumbnail}
      {status === "ready" ? (
        <>
          <AppText
            role="alert"
            variant="itemName"
            style={styles.title}
          >{`${formatLabel} is ready`}</AppText>
          <Button
            label="Share"
            accessibilityLabel={`Share ${formatLabel}`}
            size="small"
            onPress={task.share}
          />
        </>
      ) : (
        <TaskProgress task={task} status={status} isFloating={isFloating} />
      )}
      <IconButton
        icon={status === "ready" ? "close" : "stop"}
        accessibilityLabel={`Cancel ${formatLabel} export`}
        size={isFloating ? 36 : 40}
        iconSize={status === "ready" ? 20 : 14}
        isDisabled={status === "saving"}
        onPress={task.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, borderRadius: 18 },
  inlineCard: { padding: 9, borderWidth: 1 },
  floatingCard: { width: "100%", maxWidth: 300, padding: 8, paddingLeft: 16 },
  progress: { flex: 1, gap: 6 },
  titleRow: { flexDirection: "row", gap: 8 },
  title: { flex: 1 },
});
