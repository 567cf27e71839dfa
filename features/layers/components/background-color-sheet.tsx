import type { ReactElement } from "react";

import type { Color } from "@/engine/color/color";
import type { LayerEdit } from "@/engine/drawing/layer-edits/layer-edit";
import { ColorPickerSheet } from "@/features/color";
import { usePreviewCleanup } from "@/features/layers/hooks/use-preview-cleanup";
import { commitLayerEdit, previewLayerEdit } from "@/features/layers/services/layer-commands";
import { type PanelProps, useDocument, useEditor } from "@/store/editor-store";

function createBackgroundEdit(backgroundColor: Color): LayerEdit {
  return {
    title: "Background color",
    operations: [{ kind: "updateDrawing", changes: { backgroundColor, backgroundVisible: true } }],
  };
}

export function BackgroundColorSheet({ onClose }: PanelProps): ReactElement {
  const editor = useEditor();
  const backgroundColor = useDocument((state) => state.drawing.backgroundColor);
  usePreviewCleanup();

  return (
    <ColorPickerSheet
      title="Background"
      initialColor={backgroundColor}
      onChange={(color) => previewLayerEdit(editor, createBackgroundEdit(color))}
      onConfirm={(color) => {
        commitLayerEdit(editor, createBackgroundEdit(color));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
