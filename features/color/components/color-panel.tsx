import { type ReactElement, useEffect, useState } from "react";

import { EYEDROPPER_TOOL } from "@/features/color/services/eyedropper-tool";
import {
  addRecentColor,
  getPaintColor,
  resolveColor,
  setPaintColor,
  useColorState,
} from "@/store/color-store";
import { type PanelProps, useDocument, useEditorScope, useEditorUi } from "@/store/editor-store";

import { ColorPickerSheet } from "./color-picker-sheet";

/** Edits the current color. Changes apply at once, so that one can paint with the panel open. */
export function ColorPanel({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const selectTool = useEditorUi((state) => state.selectTool);
  const colorProfile = useDocument((state) => state.drawing.colorProfile);
  const profiledColor = useColorState((state) => state.currentColor);
  const currentColor = resolveColor(profiledColor, colorProfile);
  const [initialColor] = useState(currentColor);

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
      currentColor={currentColor}
      onChange={(color) => setPaintColor(scope, color)}
      onConfirm={onClose}
      onCancel={onClose}
      onPickFromCanvas={() => selectTool(EYEDROPPER_TOOL)}
    />
  );
}
