import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PanelSheet } from "@/components/panel-sheet";
import type { AdjustmentLayer, FilterLayer } from "@/engine/drawing/layer";
import { type LayerEdit, updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { DEFAULT_EFFECT_PARAMS, type EffectParams } from "@/engine/drawing/layer-effect";
import type { LayerChanges } from "@/engine/drawing/operation";
import { usePreviewCleanup } from "@/features/layers/hooks/use-preview-cleanup";
import { commitLayerEdit, previewLayerEdit } from "@/features/layers/services/layer-commands";
import { EFFECT_DESCRIPTIONS } from "@/features/layers/services/layer-labels";
import { type PanelProps, useEditor } from "@/store/editor-store";

import type { EffectListeners } from "./effect-controls-props";
import { FilterControls } from "./filter-controls";
import { HueSaturationControls } from "./hue-saturation-controls";
import { ToneControls } from "./tone-controls";

interface EffectSheetProps extends PanelProps {
  readonly layer: AdjustmentLayer | FilterLayer;
}

function renderControls(
  layer: AdjustmentLayer | FilterLayer,
  listeners: EffectListeners,
): ReactElement {
  if (layer.kind === "filter") return <FilterControls params={layer.params} {...listeners} />;
  if (layer.params.kind === "hueSaturation")
    return <HueSaturationControls params={layer.params} {...listeners} />;
  return (
    <ToneControls
      params={layer.params}
      layerId={layer.id}
      isClipped={layer.clipped}
      {...listeners}
    />
  );
}

export function EffectSheet({ layer, onClose }: EffectSheetProps): ReactElement {
  const editor = useEditor();
  const { params } = layer;
  const { label } = EFFECT_DESCRIPTIONS[params.kind];
  const createEdit = (nextParams: EffectParams): LayerEdit =>
    updateLayer(layer.id, { params: nextParams } as LayerChanges, label);
  const listeners: EffectListeners = {
    onChange: (nextParams) => previewLayerEdit(editor, createEdit(nextParams)),
    onCommit: (nextParams) => commitLayerEdit(editor, createEdit(nextParams)),
  };
  usePreviewCleanup();

  return (
    <PanelSheet
      title={label}
      subtitle={layer.kind === "filter" ? "Filter layer" : "Adjustment layer"}
      onClose={onClose}
      onBack={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: onClose }}
    >
      {renderControls(layer, listeners)}
      <View style={styles.options}>
        <ListSection variant="outlined">
          {params.kind === "hueSaturation" && (
            <SwitchRow
              label="Colorize"
              icon="color-fill-outline"
              value={params.colorize}
              onChange={(colorize) =>
                listeners.onCommit({ ...params, colorize, saturation: colorize ? 0.25 : 0 })
              }
            />
          )}
          <SwitchRow
            label="Only the layer below"
            icon="material:arrow-down-left"
            value={layer.clipped}
            onChange={(clipped) =>
              commitLayerEdit(
                editor,
                updateLayer(layer.id, { clipped }, clipped ? "Clip layer" : "Release clip"),
              )
            }
          />
        </ListSection>
        <Button
          label="Reset"
          variant="secondary"
          onPress={() => listeners.onCommit(DEFAULT_EFFECT_PARAMS[params.kind])}
        />
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 12, marginTop: 8 },
});
