import type { ReactElement } from "react";

import { useIsWideLayout } from "@/components/use-window-layout";
import { BLACK } from "@/engine/color/color";
import { BrushLibrarySheet } from "@/features/brushes";
import { ColorPickerSheet } from "@/features/color";
import { useStylePreview } from "@/features/selection/hooks/use-style-preview";
import { getSelectedStyle } from "@/features/selection/services/selected-style";
import { useSelectionState } from "@/features/selection/store/selection-store";
import type { PanelProps } from "@/store/editor-store";

export function RestyleColorPanel({ onClose }: PanelProps): ReactElement {
  const { setChanges, commitChanges } = useStylePreview(onClose);
  const currentColor = useSelectionState((state) => getSelectedStyle(state.selection).color);
  return (
    <ColorPickerSheet
      title="Recolor"
      hasWheel={useIsWideLayout()}
      initialColor={currentColor ?? BLACK}
      onChange={(color) => setChanges({ color })}
      onConfirm={commitChanges}
      onCancel={onClose}
    />
  );
}

export function RestyleBrushPanel({ onClose }: PanelProps): ReactElement {
  const { changes, setChanges, commitChanges } = useStylePreview(onClose);
  const currentBrush = useSelectionState((state) => getSelectedStyle(state.selection).brush);
  return (
    <BrushLibrarySheet
      title="Change Brush"
      size="half"
      selectedBrushId={(changes?.brush ?? currentBrush)?.id ?? null}
      onSelect={(brush) => setChanges({ brush })}
      onConfirm={commitChanges}
      onClose={onClose}
    />
  );
}
