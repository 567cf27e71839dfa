import type { ReactElement } from "react";

import { ActionMenuSheet, type MenuAction } from "@/components/action-menu-sheet";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { PromptDialog } from "@/components/prompt-dialog";
import type { BrushDraft } from "@/features/brushes/hooks/use-brush-draft";

export type BrushDialogKind = "menu" | "saveAs" | "rename" | "delete" | "discard";

interface BrushDialogProps {
  readonly kind: BrushDialogKind;
  readonly brushDraft: BrushDraft;
  /** Shows another dialog, or none. */
  readonly onNavigate: (kind: BrushDialogKind | null) => void;
  readonly onDiscard: () => void;
}

export function BrushDialog({
  kind,
  brushDraft,
  onNavigate,
  onDiscard,
}: BrushDialogProps): ReactElement {
  const { draft, isNew, preset, setDraft, saveDraftAs, deleteBrush } = brushDraft;
  const closeDialog = (): void => onNavigate(null);

  switch (kind) {
    case "menu": {
      const actions: MenuAction[] = [
        { label: "Rename", icon: "pencil-outline", onPress: () => onNavigate("rename") },
        preset
          ? { label: "Reset to Default", icon: "refresh", onPress: () => setDraft(preset) }
          : {
              label: "Delete",
              icon: "trash-outline",
              isDestructive: true,
              onPress: () => onNavigate("delete"),
            },
      ];
      return <ActionMenuSheet title={draft.name} actions={actions} onClose={closeDialog} />;
    }
    case "saveAs":
      return (
        <PromptDialog
          title="Save as New Brush"
          initialText={isNew ? draft.name : `${draft.name} Copy`}
          submitLabel="Save"
          onCancel={closeDialog}
          onSubmit={(name) => {
            closeDialog();
            void saveDraftAs(name);
          }}
        />
      );
    case "rename":
      return (
        <PromptDialog
          title="Rename Brush"
          initialText={draft.name}
          submitLabel="Rename"
          onCancel={closeDialog}
          onSubmit={(name) => {
            closeDialog();
            setDraft({ ...draft, name });
          }}
        />
      );
    case "delete":
      return (
        <ConfirmDialog
          isDestructive
          title={`Delete “${draft.name}”?`}
          message="Your drawings won’t change."
          confirmLabel="Delete Brush"
          onCancel={closeDialog}
          onConfirm={() => {
            closeDialog();
            void deleteBrush();
          }}
        />
      );
    case "discard":
      return (
        <ConfirmDialog
          isDestructive
          title="Discard your changes?"
          message={`Your changes to “${draft.name}” haven’t been saved.`}
          cancelLabel="Keep Editing"
          confirmLabel="Discard"
          onCancel={closeDialog}
          onConfirm={onDiscard}
        />
      );
  }
}
