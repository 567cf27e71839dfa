import type { ReactElement } from "react";

import { useDocument, useEditor } from "@/store/editor-store";

import { IconButton } from "./icon-button";

export function UndoRedoButtons(): ReactElement {
  const { session } = useEditor();
  const canUndo = useDocument((state) => state.historyCursor > 0);
  const canRedo = useDocument((state) => state.historyCursor < state.stepCount);

  return (
    <>
      <IconButton
        variant="floating"
        icon="arrow-undo-outline"
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={session.undo}
      />
      <IconButton
        variant="floating"
        icon="arrow-redo-outline"
        accessibilityLabel="Redo"
        isDisabled={!canRedo}
        onPress={session.redo}
      />
    </>
  );
}
