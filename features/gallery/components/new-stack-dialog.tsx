import type { ReactElement } from "react";

import { PromptDialog } from "@/components/prompt-dialog";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import type { Stack } from "@/services/library/library-entry";
import { createStack } from "@/services/library/stack-commands";
import type { StorageLocation } from "@/services/library/storage-location";

interface NewStackDialogProps {
  readonly location: StorageLocation;
  readonly onCreate?: (stack: Stack) => void;
  readonly onClose: () => void;
}

export function NewStackDialog({ location, onCreate, onClose }: NewStackDialogProps): ReactElement {
  const library = useLibrary();
  const runCommand = useRunCommand();

  function submitName(name: string): void {
    onClose();
    runCommand(() => createStack(library, location, name).then(onCreate));
  }

  return (
    <PromptDialog
      title="New Stack"
      submitLabel="Create Stack"
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
