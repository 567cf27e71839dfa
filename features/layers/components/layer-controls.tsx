import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow, type IconAction } from "@/components/action-row";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { LabeledSlider } from "@/components/labeled-slider";
import { useTheme } from "@/context/theme-context";
import {
  addMask,
  deleteLayer,
  deleteMask,
  duplicateLayer,
} from "@/engine/drawing/layer-edits/content-edits";
import { type LayerEdit, locateLayer, updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { groupLayers } from "@/engine/drawing/layer-edits/structure-edits";
import { isLayerLocked } from "@/engine/drawing/paint-target";
import {
  commitLayerEdit,
  previewLayerEdit,
  selectActiveLayer,
} from "@/features/layers/services/layer-commands";
import { formatBlendChoice, getBlendChoice } from "@/features/layers/services/layer-labels";
import { useDocument, useEditor } from "@/store/editor-store";

function useLayerActions(): IconAction[] {
  const editor = useEditor();
  const drawing = useDocument((state) => state.drawing);
  const activeLayerId = useDocument((state) => state.activeLayerId);
  const { layer, index } = locateLayer(drawing, activeLayerId);
  const { id, clipped, mask } = layer;
  const isMaskActive = activeLayerId !== id;
  const groupEdit = groupLayers(drawing, id);
  const commitEdit = (edit: LayerEdit): void => commitLayerEdit(editor, edit);

  return [
    {
      label: "Clip",
      icon: "material:arrow-down-left",
      isSelected: clipped,
      isDisabled: index === 0 && !clipped,
      onPress: () =>
        commitEdit(updateLayer(id, { clipped: !clipped }, clipped ? "Release clip" : "Clip layer")),
    },
    {
      label: "Mask",
      icon: "material:circle-box",
      isSelected: isMaskActive,
      onPress: () =>
        mask
          ? editor.setActiveLayer(isMaskActive ? id : mask.id)
          : commitEdit(addMask(drawing, id)),
    },
    {
      label: "Group",
      icon: "folder-outline",
      isDisabled: !groupEdit,
      onPress: () => groupEdit && commitEdit(groupEdit),
    },
    {
      label: "Duplicate",
      icon: "copy-outline",
      onPress: () => commitEdit(duplicateLayer(drawing, id)),
    },
    {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      isDisabled: isLayerLocked(drawing, id),
      onPress: () => commitEdit(isMaskActive ? deleteMask(id) : deleteLayer(drawing, id)),
    },
  ];
}

interface LayerControlsProps {
  readonly onPressBlendMode: () => void;
  readonly onPressOptions: () => void;
}

/** The settings and actions of the active layer. */
export function LayerControls({
  onPressBlendMode,
  onPressOptions,
}: LayerControlsProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const layer = useDocument(selectActiveLayer);
  const actions = useLayerActions();
  const blendLabel = formatBlendChoice(getBlendChoice(layer));
  const createOpacityEdit = (opacity: number): LayerEdit =>
    updateLayer(layer.id, { opacity }, "Layer opacity");

  return (
    <View style={[styles.controls, { borderColor: theme.dividerColor }]}>
      <View style={styles.settingsRow}>
        <Button
          label={blendLabel}
          accessibilityLabel={`Blend mode: ${blendLabel}`}
          variant="secondary"
          size="small"
          trailingIcon="chevron-down"
          onPress={onPressBlendMode}
        />
        <LabeledSlider
          label="Layer opacity"
          isLabelHidden
          min={0}
          max={1}
          step={0.01}
          value={layer.opacity}
          onChange={(opacity) => previewLayerEdit(editor, createOpacityEdit(opacity))}
          onCommit={(opacity) => commitLayerEdit(editor, createOpacityEdit(opacity))}
          style={styles.slider}
        />
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="Layer options"
          size={36}
          onPress={onPressOptions}
        />
      </View>
      <ActionRow actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingTop: 8, borderTopWidth: 1 },
  settingsRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  slider: { flex: 1 },
});
