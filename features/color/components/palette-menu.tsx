import { useState, type ReactElement } from "react";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { IconButton } from "@/components/icon-button";
import { PromptDialog } from "@/components/prompt-dialog";
import { useServices } from "@/context/services-context";
import { deletePalette, type Palette, updatePalette } from "@/features/color/store/palette-store";

interface PaletteMenuProps {
  readonly palette: Palette;
}

export function PaletteMenu({ palette }: PaletteMenuProps): ReactElement {
  const services = useServices();
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function renamePalette(name: string): void {
    updatePalette(services, palette.id, { name });
    closeOverlay();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={`Actions for ${palette.name}`}
        variant="plain"
        size={32}
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && (
        <ActionMenuSheet
          title={palette.name}
          actions={[
            { label: "Rename", icon: "pencil-outline", onPress: () => setOverlay("rename") },
            {
              label: "Delete",
              icon: "trash-outline",
              isDestructive: true,
              onPress: () => setOverlay("delete"),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rename" && (
        <PromptDialog
          title="Rename Palette"
          initialText={palette.name}
          submitLabel="Rename"
          onSubmit={renamePalette}
          onCancel={closeOverlay}
        />
      )}
      {overlay === "delete" && (
        <ConfirmDialog
          title={`Delete “${palette.name}”?`}
          message="Your drawings keep their colors."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deletePalette(services, palette.id)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
