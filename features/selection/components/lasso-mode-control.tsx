import type { ReactElement } from "react";

import type { SelectOption } from "@/components/select-option";
import type { LassoMode } from "@/engine/tools/selection/selection-model";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";

import { FloatingSegments } from "./floating-segments";

const LASSO_MODE_OPTIONS: readonly SelectOption<LassoMode>[] = [
  { value: "replace", label: "New" },
  { value: "add", label: "Add" },
  { value: "remove", label: "Remove" },
];

export function LassoModeControl(): ReactElement | null {
  const { store } = useSelectionModel();
  const method = useSelectionState((state) => state.method);
  const lassoMode = useSelectionState((state) => state.lassoMode);
  if (method !== "lasso") return null;

  return (
    <FloatingSegments
      accessibilityLabel="Next lasso"
      options={LASSO_MODE_OPTIONS}
      value={lassoMode}
      onChange={(value) => store.setState({ lassoMode: value })}
    />
  );
}
