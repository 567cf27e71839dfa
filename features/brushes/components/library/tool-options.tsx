import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import type { EraserMode } from "@/engine/tools/eraser/eraser-tool";
import {
  type PaintToolId,
  usePaintTools,
  usePaintToolStore,
} from "@/features/brushes/store/paint-tool-store";

const ERASER_MODE_OPTIONS: readonly SelectOption<EraserMode>[] = [
  { value: "area", label: "Area" },
  { value: "stroke", label: "Stroke" },
  { value: "intersection", label: "To Crossing" },
];

interface ToolOptionsProps {
  readonly toolId: PaintToolId;
}

/** The settings that a tool has besides its brush. */
export function ToolOptions({ toolId }: ToolOptionsProps): ReactElement | null {
  const { setState } = usePaintToolStore();
  const eraserMode = usePaintTools((state) => state.eraserMode);
  const blendSamplesBelow = usePaintTools((state) => state.blendSamplesBelow);
  if (toolId === "brush") return null;

  return (
    <View style={styles.options}>
      {toolId === "eraser" ? (
        <SegmentedControl
          accessibilityLabel="Eraser mode"
          options={ERASER_MODE_OPTIONS}
          value={eraserMode}
          onChange={(value) => setState({ eraserMode: value })}
        />
      ) : (
        <ListSection variant="outlined">
          <SwitchRow
            label="Pick up from layers below"
            icon="layers-outline"
            value={blendSamplesBelow}
            onChange={(value) => setState({ blendSamplesBelow: value })}
          />
        </ListSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { paddingTop: 4, paddingBottom: 8 },
});
