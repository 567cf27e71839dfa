import type { ReactElement } from "react";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import {
  pickReferenceImage,
  showReference,
} from "@/features/reference/services/reference-commands";
import { type PanelProps, useEditorScope } from "@/store/editor-store";

import { PosesSheet } from "./poses-sheet";

export function ReferenceSheet({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  return (
    <ActionMenuSheet
      title="Reference"
      subtitle="Tap a reference to pick a color"
      onClose={onClose}
      actions={[
        { label: "Image", icon: "image-outline", onPress: () => void pickReferenceImage(scope) },
        {
          label: "Pose",
          icon: "body-outline",
          onPress: () => scope.uiStore.getState().togglePanel(PosesSheet),
        },
        {
          label: "Whole Canvas",
          icon: "scan-outline",
          onPress: () => showReference(scope.editor, { kind: "canvas" }),
        },
      ]}
    />
  );
}
