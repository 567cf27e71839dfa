import type { ReactElement } from "react";

import { FloatingHeader } from "@/components/floating-bars";
import { IconButton } from "@/components/icon-button";
import type { SelectOption } from "@/components/select-option";
import { UndoRedoButtons } from "@/components/undo-redo-buttons";
import { useBackButton } from "@/components/use-back-button";
import type { SelectionMethod } from "@/engine/tools/selection/selection-model";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";
import { useEditorUi } from "@/store/editor-store";

import { FloatingSegments } from "./floating-segments";

const METHOD_OPTIONS: readonly SelectOption<SelectionMethod>[] = [
  { value: "lasso", label: "Lasso" },
  { value: "tap", label: "Tap" },
];

export function SelectionHeader(): ReactElement {
  const { store } = useSelectionModel();
  const method = useSelectionState((state) => state.method);
  const exitMode = useEditorUi((state) => state.exitMode);
  useBackButton(exitMode);

  return (
    <FloatingHeader
      leading={
        <IconButton
          variant="floating"
          icon="close"
          accessibilityLabel="Stop Selecting"
          onPress={exitMode}
        />
      }
      center={
        <FloatingSegments
          accessibilityLabel="Selection method"
          options={METHOD_OPTIONS}
          value={method}
          onChange={(value) => store.setState({ method: value })}
        />
      }
      trailing={<UndoRedoButtons />}
    />
  );
}
