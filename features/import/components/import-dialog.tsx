import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { ProgressTrack } from "@/components/progress-track";
import { type ImportTask, useImportState } from "@/features/import/store/import-store";

import { ChangeReview } from "./change-review";

function ImportProgress({ fileIndex, fileCount, cancel }: ImportTask): ReactElement {
  const progressPercent = useImportState((state) => state.progressPercent);
  const isSaving = useImportState((state) => state.isSaving);
  const stageText = isSaving ? "Saving" : "Reading";

  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progressPercent}
        style={styles.progress}
      >
        <ProgressTrack filledWidth={`${progressPercent}%`} />
        <View style={styles.captions}>
          <AppText variant="detailLabel" color="labelMuted">
            {fileCount > 1 ? `${stageText} ${fileIndex + 1} of ${fileCount}` : stageText}
          </AppText>
          <AppText variant="valueLabel">{progressPercent}%</AppText>
        </View>
      </View>
      <Button label="Cancel" variant="secondary" isDisabled={isSaving} onPress={cancel} />
    </>
  );
}

/** Both stages share one dialog, because iOS cannot present a modal while another is closing. */
export function ImportDialog(): ReactElement | null {
  const task = useImportState((state) => state.task);
  const review = useImportState((state) => state.review);

  if (!task) return null;
  return review ? (
    <Dialog
      title="Some things will change"
      message={`The rest of “${task.fileName}” imports as it is. The original file stays untouched.`}
      onCancel={() => review.choose("cancel")}
    >
      <ChangeReview {...review} />
    </Dialog>
  ) : (
    <Dialog title="Importing" message={task.fileName} onCancel={task.cancel}>
      <ImportProgress {...task} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingHorizontal: 4, paddingBottom: 8 },
  captions: { flexDirection: "row", justifyContent: "space-between" },
});
