import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { FLOATING_CONTROL_GAP, FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { selectLight } from "@/features/model-painting/services/light-commands";
import { getModelViewStore, useModelView } from "@/features/model-painting/store/model-view-store";
import { useDocument, useEditor, useEditorScope, useEditorUi } from "@/store/editor-store";

import { LightButton } from "./light-button";
import { LightsSheet } from "./lights-sheet";

export function OrbitToggle(): ReactElement {
  const store = getModelViewStore(useEditor());
  const theme = useTheme();
  const isOrbiting = useModelView((state) => state.isOrbiting);
  return (
    <Button
      label="Orbit"
      accessibilityLabel={isOrbiting ? "Stop orbiting" : "Orbit"}
      icon="material:rotate-orbit"
      size="small"
      variant={isOrbiting ? "primary" : "secondary"}
      onPress={() => store.setState({ isOrbiting: !isOrbiting })}
      style={[
        styles.orbitToggle,
        { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow },
      ]}
    />
  );
}

/** The switch between the model and its flat texture, and a button for each light. */
export function ModelToolbar(): ReactElement | null {
  const { editor, uiStore } = useEditorScope();
  const { contentTop, left } = useFloatingMargins();
  const lights = useDocument((state) => state.drawing.model?.lights);
  const showsTexture = useModelView((state) => state.showsTexture);
  const isEditingLights = useEditorUi((state) => state.Panel === LightsSheet);
  if (!lights || isEditingLights) return null;

  function editLight(lightIndex: number): void {
    selectLight(editor, lightIndex);
    uiStore.setState({ Panel: LightsSheet });
  }

  return (
    <View style={[styles.toolbar, { top: contentTop, left }]}>
      <IconButton
        variant="floating"
        icon={showsTexture ? "cube-outline" : "map-outline"}
        accessibilityLabel={showsTexture ? "Show model" : "Show flat texture"}
        onPress={() => getModelViewStore(editor).setState({ showsTexture: !showsTexture })}
      />
      {(showsTexture ? [] : lights).map((light, lightIndex) => (
        <LightButton key={light.name} light={light} onPress={() => editLight(lightIndex)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  orbitToggle: { minHeight: FLOATING_HEADER_HEIGHT, paddingHorizontal: 10 },
  toolbar: { position: "absolute", gap: FLOATING_CONTROL_GAP, pointerEvents: "box-none" },
});
