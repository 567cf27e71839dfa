import type { ReactElement } from "react";

import { ModeHeader } from "@/components/mode-header";
import type { SelectOption } from "@/components/select-option";
import { UndoRedoButtons } from "@/components/undo-redo-buttons";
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

  return (
    <ModeHeader
      closeLabel="Stop Selecting"
      onClose={exitMode}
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
