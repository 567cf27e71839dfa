import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { PanelScrollView } from "@/components/panel-scroll-view";
import { PanelSheet } from "@/components/panel-sheet";
import { BLACK } from "@/engine/color/color";
import { useBrushLibrary } from "@/features/brushes";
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
      initialColor={currentColor ?? BLACK}
      onChange={(color) => setChanges({ color })}
      onConfirm={commitChanges}
      onCancel={onClose}
    />
  );
}

export function RestyleBrushPanel({ onClose }: PanelProps): ReactElement {
  const { changes, setChanges, commitChanges } = useStylePreview(onClose);
  const brushes = useBrushLibrary((library) => library.brushes);
  const currentBrush = useSelectionState((state) => getSelectedStyle(state.selection).brush);
  return (
    <PanelSheet
      title="Change Brush"
      size="half"
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: commitChanges }}
    >
      <PanelScrollView>
        {brushes.map((brush) => (
          <ListRow
            key={brush.id}
            label={brush.name}
            isSelected={brush.id === (changes?.brush ?? currentBrush)?.id}
            onPress={() => setChanges({ brush })}
          />
        ))}
      </PanelScrollView>
    </PanelSheet>
  );
}
