import type { ReactElement } from "react";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import { describeDrawings } from "@/features/gallery/services/gallery-text";
import type { DrawingEntry } from "@/services/library/library-entry";
import { shareDrawings } from "@/services/library/share-drawings";

interface ShareSheetProps {
  readonly entries: readonly DrawingEntry[];
  readonly onClose: () => void;
}

export function ShareSheet({ entries, onClose }: ShareSheetProps): ReactElement {
  const library = useLibrary();
  const runCommand = useRunCommand();

  return (
    <ActionMenuSheet
      title="Share"
      subtitle={describeDrawings(entries)}
      actions={[
        {
          label: "Drawing Only",
          description: "All layers, without the undo history.",
          icon: "document-outline",
          onPress: () =>
            runCommand(() => shareDrawings(library, entries, { includesHistory: false })),
        },
        {
          label: "Drawing with History",
          description: "Includes everything you undid or deleted.",
          icon: "material:history",
          onPress: () =>
            runCommand(() => shareDrawings(library, entries, { includesHistory: true })),
        },
      ]}
      onClose={onClose}
    />
  );
}
