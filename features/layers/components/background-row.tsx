import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { useTheme } from "@/context/theme-context";
import { commitLayerEdit } from "@/features/layers/services/layer-commands";
import { LAYER_ROW_HEIGHT } from "@/features/layers/services/layer-rows";
import { useColorFormatter } from "@/store/color-store";
import { useDocument, useEditor } from "@/store/editor-store";

import { VisibilityToggle } from "./visibility-toggle";

interface BackgroundRowProps {
  readonly onPress: () => void;
}

export function BackgroundRow({ onPress }: BackgroundRowProps): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const formatColor = useColorFormatter();
  const backgroundColor = formatColor(useDocument((state) => state.drawing.backgroundColor));
  const isVisible = useDocument((state) => state.drawing.backgroundVisible);
  const color = isVisible ? "labelStrong" : "labelMuted";

  function toggleVisibility(): void {
    commitLayerEdit(editor, {
      title: isVisible ? "Hide background" : "Show background",
      operations: [{ kind: "updateDrawing", changes: { backgroundVisible: !isVisible } }],
    });
  }

  return (
    <View style={styles.row}>
      <AppPressable
        aria-label="Background color"
        onPress={onPress}
        style={[styles.row, styles.content]}
      >
        <View style={[styles.swatch, { backgroundColor, borderColor: theme.dividerColor }]} />
        <AppText variant="itemName" color={color}>
          Background
        </AppText>
      </AppPressable>
      <VisibilityToggle
        name="Background"
        isVisible={isVisible}
        color={color}
        onPress={toggleVisibility}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: LAYER_ROW_HEIGHT, flexDirection: "row", alignItems: "center" },
  content: { flex: 1, gap: 10, paddingLeft: 6 },
  swatch: { width: 42, height: 42, borderWidth: 1, borderRadius: 10 },
});
