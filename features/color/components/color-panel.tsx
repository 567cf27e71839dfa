import { type ReactElement, useEffect, useState } from "react";

import { EYEDROPPER_TOOL } from "@/features/color/services/eyedropper-tool";
import { addRecentColor, getPaintColor, setPaintColor } from "@/store/color-store";
import { type PanelProps, useEditorScope, useEditorUi } from "@/store/editor-store";

import { ColorPickerSheet } from "./color-picker-sheet";

/** Edits the current color. Changes apply at once, so that one can paint with the panel open. */
export function ColorPanel({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const selectTool = useEditorUi((state) => state.selectTool);
  const [initialColor] = useState(() => getPaintColor(scope));

  useEffect(() => {
    const recordColor = (): void => addRecentColor(scope, getPaintColor(scope));
    const unsubscribe = scope.editor.documentStore.subscribe((state, previous) => {
      if (state.historyCursor > previous.historyCursor) recordColor();
    });
    return () => {
      unsubscribe();
      recordColor();
    };
  }, [scope]);

  return (
    <ColorPickerSheet
      initialColor={initialColor}
      onChange={(color) => setPaintColor(scope, color)}
      onConfirm={onClose}
      onCancel={onClose}
      onPickFromCanvas={() => selectTool(EYEDROPPER_TOOL)}
    />
  );
}
