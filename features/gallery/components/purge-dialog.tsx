import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import { describeDrawings } from "@/features/gallery/services/gallery-text";
import { purgeDrawing } from "@/services/library/drawing-commands";
import type { DrawingEntry } from "@/services/library/library-entry";

interface PurgeDialogProps {
  readonly entries: readonly DrawingEntry[];
  readonly onClose: () => void;
}

export function PurgeDialog({ entries, onClose }: PurgeDialogProps): ReactElement {
  const library = useLibrary();
  const runCommand = useRunCommand();

  function purgeEntries(): void {
    onClose();
    runCommand(() => Promise.all(entries.map((entry) => purgeDrawing(library, entry))));
  }

  return (
    <ConfirmDialog
      title={`Delete ${describeDrawings(entries)} now?`}
      message="This can’t be undone."
      confirmLabel="Delete Forever"
      isDestructive
      onConfirm={purgeEntries}
      onCancel={onClose}
    />
  );
}
