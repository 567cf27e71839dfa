import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { PanelScrollView } from "@/components/panel-scroll-view";
import { PanelSheet } from "@/components/panel-sheet";
import type { Layer } from "@/engine/drawing/layer";
import { type LayerEdit, updateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import { usePreviewCleanup } from "@/features/layers/hooks/use-preview-cleanup";
import {
  commitLayerEdit,
  previewLayerEdit,
  selectActiveLayer,
} from "@/features/layers/services/layer-commands";
import {
  type BlendChoice,
  formatBlendChoice,
  getBlendChoice,
} from "@/features/layers/services/layer-labels";
import { type PanelProps, useDocument, useEditor } from "@/store/editor-store";

const CHOICES_BY_SECTION: Record<string, readonly BlendChoice[]> = {
  Darken: ["darken", "multiply", "colorBurn", "linearBurn", "darkerColor"],
  Lighten: ["lighten", "screen", "colorDodge", "add", "lighterColor"],
  Contrast: [
    "overlay",
    "softLight",
    "hardLight",
    "vividLight",
    "linearLight",
    "pinLight",
    "hardMix",
  ],
  Compare: ["difference", "exclusion", "subtract", "divide"],
  Color: ["hue", "saturation", "color", "luminosity"],
};

function createBlendEdit(layer: Layer, choice: BlendChoice): LayerEdit {
  const passThrough = choice === "passThrough";
  const blendMode = passThrough ? "normal" : choice;
  return updateLayer(
    layer.id,
    layer.kind === "group" ? { blendMode, passThrough } : { blendMode },
    "Blend mode",
  );
}

/** Previews each choice on the canvas, and commits only the confirmed one. */
export function BlendModeSheet({ onClose }: PanelProps): ReactElement {
  const editor = useEditor();
  const layer = useDocument(selectActiveLayer);
  const [selectedChoice, setSelectedChoice] = useState(getBlendChoice(layer));
  usePreviewCleanup();

  function previewChoice(choice: BlendChoice): void {
    setSelectedChoice(choice);
    previewLayerEdit(editor, createBlendEdit(layer, choice));
  }

  function confirmChoice(): void {
    if (selectedChoice !== getBlendChoice(layer))
      commitLayerEdit(editor, createBlendEdit(layer, selectedChoice));
    onClose();
  }

  const renderChoices = (choices: readonly BlendChoice[]): ReactElement => (
    <View style={styles.choices}>
      {choices.map((choice) => (
        <Chip
          key={choice}
          label={formatBlendChoice(choice)}
          isSelected={choice === selectedChoice}
          onPress={() => previewChoice(choice)}
        />
      ))}
    </View>
  );

  return (
    <PanelSheet
      title="Blend Mode"
      subtitle={layer.name}
      size="half"
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: confirmChoice }}
    >
      <PanelScrollView>
        {renderChoices(layer.kind === "group" ? ["passThrough", "normal"] : ["normal"])}
        {Object.entries(CHOICES_BY_SECTION).map(([title, choices]) => (
          <View key={title}>
            <AppText role="heading" variant="valueLabel" color="labelMuted" style={styles.heading}>
              {title}
            </AppText>
            {renderChoices(choices)}
          </View>
        ))}
      </PanelScrollView>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  heading: { marginTop: 14, marginBottom: 8 },
});
