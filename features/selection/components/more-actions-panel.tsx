import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/action-row";
import { AppText } from "@/components/app-text";
import { LabeledSlider } from "@/components/labeled-slider";
import { PanelSheet } from "@/components/panel-sheet";
import { describeElements, listSelectedElements } from "@/engine/drawing/selection";
import { useIconAction } from "@/features/selection/hooks/use-icon-action";
import { useOpacitySlider } from "@/features/selection/hooks/use-opacity-slider";
import { useSelectionSheet } from "@/features/selection/hooks/use-selection-sheet";
import { getSelectedStyle } from "@/features/selection/services/selected-style";
import { useClipboard, useSelectionState } from "@/features/selection/store/selection-store";
import type { PanelProps } from "@/store/editor-store";

import { LayerScopeControl } from "./layer-scope-control";
import { MoveToLayerSheet } from "./move-to-layer-sheet";

export function MoreActionsPanel({ onClose }: PanelProps): ReactElement {
  const getIconAction = useIconAction();
  const opacitySliderProps = useOpacitySlider();
  const selection = useSelectionState((state) => state.selection);
  const canPaste = useClipboard((state) => state.content !== null);
  const [isChoosingLayer, setIsChoosingLayer] = useState(false);
  const { color, brush } = getSelectedStyle(selection);
  useSelectionSheet();

  if (isChoosingLayer)
    return <MoveToLayerSheet onBack={() => setIsChoosingLayer(false)} onClose={onClose} />;
  return (
    <PanelSheet
      title="Selection"
      subtitle={describeElements(listSelectedElements(selection))}
      onClose={onClose}
    >
      <View style={styles.content}>
        <LabeledSlider {...opacitySliderProps} />
        <ActionRow
          actions={[
            getIconAction("cut"),
            getIconAction("copy"),
            { ...getIconAction("paste"), isDisabled: !canPaste },
            {
              label: "Move to Layer",
              icon: "layers-outline",
              onPress: () => setIsChoosingLayer(true),
            },
          ]}
        />
        <AppText role="heading" variant="itemName" style={styles.heading}>
          Select more
        </AppText>
        <LayerScopeControl />
        <ActionRow
          actions={[
            { ...getIconAction("selectSameColor"), isDisabled: !color },
            { ...getIconAction("selectSameBrush"), isDisabled: !brush },
            getIconAction("selectAll"),
          ]}
        />
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  heading: { marginTop: 8 },
});
