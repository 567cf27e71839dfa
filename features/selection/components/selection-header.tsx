import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  FLOATING_CONTROL_GAP,
  FLOATING_HEADER_HEIGHT,
  FloatingHeader,
  useFloatingMargins,
} from "@/components/floating-bars";
import { IconButton } from "@/components/icon-button";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import { UndoRedoButtons } from "@/components/undo-redo-buttons";
import { useBackButton } from "@/components/use-back-button";
import { useTheme } from "@/context/theme-context";
import type { LassoMode, SelectionMethod } from "@/engine/tools/selection/selection-model";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";
import { useEditorUi } from "@/store/editor-store";

const METHOD_OPTIONS: readonly SelectOption<SelectionMethod>[] = [
  { value: "lasso", label: "Lasso" },
  { value: "tap", label: "Tap" },
];
const LASSO_MODE_OPTIONS: readonly SelectOption<LassoMode>[] = [
  { value: "replace", label: "New" },
  { value: "add", label: "Add" },
  { value: "remove", label: "Remove" },
];

export function SelectionHeader(): ReactElement {
  const theme = useTheme();
  const { store } = useSelectionModel();
  const { selection, method, lassoMode } = useSelectionState((state) => state);
  const exitMode = useEditorUi((state) => state.exitMode);
  const top = useFloatingMargins().top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP;
  const floatingColors = {
    backgroundColor: theme.surfaceBackground,
    boxShadow: theme.overlayShadow,
  };
  useBackButton(exitMode);

  return (
    <>
      {method === "lasso" && selection.length > 0 && (
        <View style={[styles.lassoModes, { top }]}>
          <SegmentedControl
            accessibilityLabel="Next lasso"
            options={LASSO_MODE_OPTIONS}
            value={lassoMode}
            onChange={(value) => store.setState({ lassoMode: value })}
            style={[styles.track, floatingColors]}
          />
        </View>
      )}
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
          <SegmentedControl
            accessibilityLabel="Selection method"
            options={METHOD_OPTIONS}
            value={method}
            onChange={(value) => store.setState({ method: value })}
            style={[styles.track, styles.methods, floatingColors]}
          />
        }
        trailing={<UndoRedoButtons />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2 },
  methods: { width: 148 },
  lassoModes: { position: "absolute", alignSelf: "center", width: 228 },
});
