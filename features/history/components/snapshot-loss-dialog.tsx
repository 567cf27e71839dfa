import { type ReactElement, useEffect } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { describeUndoneSteps } from "@/features/history/services/history-labels";
import { useSnapshotLossRequest } from "@/features/history/store/snapshot-loss-store";
import { useDocument } from "@/store/editor-store";

export function SnapshotLossDialog(): ReactElement | null {
  const request = useSnapshotLossRequest();
  const undoneStepCount = useDocument((state) => state.stepCount - state.historyCursor);
  // If the editor closes with the question unanswered, the snapshots are kept.
  useEffect(() => () => request?.respond(false), [request]);
  if (!request) return null;

  const { snapshots, respond } = request;
  const isSingle = snapshots.length === 1;
  return (
    <ConfirmDialog
      title={
        isSingle ? `Give up “${snapshots[0].name}”?` : `Give up ${snapshots.length} snapshots?`
      }
      message={`This change replaces the ${describeUndoneSteps(undoneStepCount)}, including ${isSingle ? "that snapshot" : "those snapshots"}.`}
      cancelLabel={isSingle ? "Keep Snapshot" : "Keep Snapshots"}
      confirmLabel="Continue From Here"
      isDestructive
      onCancel={() => respond(false)}
      onConfirm={() => respond(true)}
    />
  );
}
