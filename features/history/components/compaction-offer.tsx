import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import {
  COMPACTION_THRESHOLD_STEP_COUNT,
  countCompactedSteps,
  RETAINED_STEP_COUNT,
} from "@/engine/file/compaction";
import { formatInteger } from "@/engine/format-count";
import { useDocument, useEditor } from "@/store/editor-store";
import { useShowNotice } from "@/store/notice-store";

/** Shows nothing until the history is long enough to compact. */
export function CompactionOffer(): ReactElement | null {
  const { session, scheduler } = useEditor();
  const showNotice = useShowNotice();
  const isHistoryLong = useDocument((state) => state.stepCount > COMPACTION_THRESHOLD_STEP_COUNT);
  const removedStepCount = useDocument((state) => countCompactedSteps(state.historyCursor));
  const [status, setStatus] = useState<"offered" | "confirming" | "compacting">("offered");
  if (!isHistoryLong || removedStepCount === 0) return null;

  async function compactHistory(): Promise<void> {
    setStatus("compacting");
    try {
      await scheduler.runJob(session.compactHistory());
      showNotice({ title: "History compacted" });
    } catch {
      showNotice({
        title: "Couldn’t compact the history",
        message: "Nothing was changed. Free up some storage and try again.",
        isError: true,
      });
    }
    setStatus("offered");
  }

  const isCompacting = status === "compacting";
  const closeDialog = (): void => setStatus(isCompacting ? status : "offered");

  return (
    <>
      <ListSection variant="outlined">
        <ListRow
          label="This history is long"
          description="Compact it for a smaller file that opens faster."
          trailing={<Button label="Compact" size="small" onPress={() => setStatus("confirming")} />}
        />
      </ListSection>
      {status !== "offered" && (
        <Dialog
          title="Compact the history?"
          message={`The oldest ${formatInteger(removedStepCount)} steps will be removed for good. The picture, your snapshots and the last ${formatInteger(RETAINED_STEP_COUNT)} steps are kept.`}
          onCancel={closeDialog}
        >
          <Button label="Keep Everything" isDisabled={isCompacting} onPress={closeDialog} />
          <Button
            label={isCompacting ? "Compacting…" : "Remove Old Steps"}
            variant="destructive"
            isBusy={isCompacting}
            onPress={compactHistory}
          />
        </Dialog>
      )}
    </>
  );
}
