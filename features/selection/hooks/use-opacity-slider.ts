import type { SliderProps } from "@/components/use-slider";
import { getSelectedStyle } from "@/features/selection/services/selected-style";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";

/** Returns the props of a slider that changes the opacity of the selection. */
export function useOpacitySlider(): SliderProps {
  const { previewStyle, commitStyle } = useSelectionModel();
  return {
    label: "Opacity",
    min: 0.01,
    max: 1,
    step: 0.01,
    value: useSelectionState((state) => getSelectedStyle(state.selection).opacity),
    onChange: (opacity) => previewStyle({ opacity }),
    onCommit: (opacity) => commitStyle({ opacity }),
  };
}
