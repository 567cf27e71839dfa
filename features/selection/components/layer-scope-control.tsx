import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import type { LayerScope } from "@/engine/drawing/selection-queries";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";

const LAYER_SCOPE_OPTIONS: readonly SelectOption<LayerScope>[] = [
  { value: "active", label: "This Layer" },
  { value: "all", label: "All Layers" },
];

export function LayerScopeControl(): ReactElement {
  const { store } = useSelectionModel();
  return (
    <SegmentedControl
      accessibilityLabel="Select from"
      options={LAYER_SCOPE_OPTIONS}
      value={useSelectionState((state) => state.layerScope)}
      onChange={(layerScope) => store.setState({ layerScope })}
    />
  );
}
