import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import type { ExportFormat, ExportRequest } from "@/features/export/services/export-format";
import { startExport } from "@/features/export/services/export-queue";
import { useExportQueue } from "@/features/export/store/export-queue-store";

import { DestinationButtons } from "./destination-buttons";
import { TaskCard } from "./task-card";
import { TaskThumbnail } from "./task-thumbnail";

/** More cards would leave no room for the options on a phone. */
const MAX_TASK_COUNT = 3;

interface ExportFooterProps {
  readonly format: ExportFormat;
  readonly request: ExportRequest;
  readonly isRefused: boolean;
}

export function ExportFooter({ format, request, isRefused }: ExportFooterProps): ReactElement {
  const tasks = useExportQueue((state) => state.tasks);
  // The press disables the buttons at once. React renders the new card afterward, in slices.
  const shownTasks = useDeferredValue(tasks);
  const isQueued = tasks.some(
    (task) =>
      task.request.settings === request.settings &&
      task.request.stillDrawing === request.stillDrawing,
  );

  return (
    <View style={styles.footer}>
      {shownTasks.map((task) => (
        <TaskCard key={task.id} task={task} thumbnail={<TaskThumbnail request={task.request} />} />
      ))}
      <DestinationButtons
        canSaveToPhotos={format.canSaveToPhotos}
        isDisabled={isRefused || isQueued || tasks.length >= MAX_TASK_COUNT}
        onPress={(destinationKind) => void startExport(format, request, destinationKind)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 4 },
});
