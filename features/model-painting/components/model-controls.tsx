import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";

import { useFloatingMargins } from "@/components/use-floating-margins";
import { FLOATING_CONTROL_GAP, FLOATING_HEADER_HEIGHT, PILL_RADIUS } from "@/constants/layout";
import { ThemeProvider, useTheme } from "@/context/theme-context";
import { formatHexColor } from "@/engine/color/color-conversion";
import { selectLight } from "@/features/model-painting/services/light-commands";
import { getModelViewStore, useModelView } from "@/features/model-painting/store/model-view-store";
import { useDocument, useEditor, useEditorScope, useEditorUi } from "@/store/editor-store";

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
      {(showsTexture ? [] : lights).map(({ name, color }, lightIndex) => (
        <IconButton
          key={name}
          variant="floating"
          radius={PILL_RADIUS}
          accessibilityLabel={`${name} light`}
          onPress={() => editLight(lightIndex)}
          icon={
            <View style={[styles.lightSwatch, { backgroundColor: formatHexColor(color) }]}>
              <ThemeProvider colorScheme="light">
                <Icon name="sunny" size={18} />
              </ThemeProvider>
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  orbitToggle: { minHeight: FLOATING_HEADER_HEIGHT, paddingHorizontal: 10 },
  toolbar: { position: "absolute", gap: FLOATING_CONTROL_GAP, pointerEvents: "box-none" },
  lightSwatch: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
});
