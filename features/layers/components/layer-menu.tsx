import { type ReactElement, useEffect, useState } from "react";

import { ActionMenuSheet, type MenuAction } from "@/components/action-menu-sheet";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { PromptDialog } from "@/components/prompt-dialog";
import { type LayerEdit, locateLayer, updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { commitLayerEdit } from "@/features/layers/services/layer-commands";
import {
  type EditProposal,
  listLayerActions,
  listMaskActions,
} from "@/features/layers/services/layer-menu-actions";
import { useDocument, useEditor } from "@/store/editor-store";

interface LayerMenuProps {
  /** The component stays mounted while the menu is closed, because its dialogs follow the menu. */
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** The less frequent actions of the active layer or mask. */
export function LayerMenu({ isOpen, onClose }: LayerMenuProps): ReactElement | null {
  const editor = useEditor();
  const drawing = useDocument((state) => state.drawing);
  const activeLayerId = useDocument((state) => state.activeLayerId);
  const [dialog, setDialog] = useState<"rename" | EditProposal | null>(null);
  const location = locateLayer(drawing, activeLayerId);
  const { id, name, mask } = location.layer;

  useEffect(() => {
    // A merge would otherwise remove the layer of a queued stroke.
    if (isOpen) editor.gestureQueue.flush();
  }, [editor, isOpen]);

  function closeDialog(edit: LayerEdit | null): void {
    setDialog(null);
    if (edit) commitLayerEdit(editor, edit);
  }

  if (dialog === "rename") {
    return (
      <PromptDialog
        title="Rename Layer"
        initialText={name}
        submitLabel="Rename"
        onSubmit={(newName) => closeDialog(updateLayer(id, { name: newName }, "Rename layer"))}
        onCancel={() => closeDialog(null)}
      />
    );
  }
  if (dialog?.question) {
    return (
      <ConfirmDialog
        {...dialog.question}
        onConfirm={() => closeDialog(dialog.edit)}
        onCancel={() => closeDialog(null)}
      />
    );
  }
  if (!isOpen) return null;

  const isMaskActive = mask?.id === activeLayerId;
  const editActions = isMaskActive
    ? listMaskActions(drawing, location, mask)
    : listLayerActions(drawing, location);
  const actions = editActions.map(({ proposeEdit, ...action }): MenuAction => ({
    ...action,
    onPress() {
      const proposal = proposeEdit();
      if (proposal.question) setDialog(proposal);
      else closeDialog(proposal.edit);
    },
  }));
  const renameAction: MenuAction = {
    label: "Rename",
    icon: "pencil-outline",
    onPress: () => setDialog("rename"),
  };

  return (
    <ActionMenuSheet
      title={name}
      subtitle={isMaskActive ? "Black hides, white reveals" : undefined}
      actions={isMaskActive ? actions : [renameAction, ...actions]}
      onClose={onClose}
    />
  );
}
