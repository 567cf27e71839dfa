import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useTheme } from "@/context/theme-context";
import type { EditorAction } from "@/store/editor-store";

import { RadialMenu } from "./radial-menu";
import { SlotActionSheet } from "./slot-action-sheet";

const MENU_SIZE = 320;
const MENU_CENTER = { x: MENU_SIZE / 2, y: MENU_SIZE / 2 };

interface QuickMenuEditorProps {
  readonly actions: readonly EditorAction[];
}

export function QuickMenuEditor({ actions }: QuickMenuEditorProps): ReactElement {
  const theme = useTheme();
  const [editedSlotIndex, setEditedSlotIndex] = useState<number | null>(null);

  return (
    <>
      <View style={styles.menu}>
        <RadialMenu
          actions={actions}
          center={MENU_CENTER}
          lineColor={theme.controlBorder}
          targetedSlotIndex={editedSlotIndex}
          onPressSlot={setEditedSlotIndex}
        />
      </View>
      <AppText variant="controlLabel" color="labelMuted" align="center">
        Tap a slot to choose what it does. To open the menu, touch and hold the canvas, or
        right-click it.
      </AppText>
      {editedSlotIndex !== null && (
        <SlotActionSheet
          actions={actions}
          slotIndex={editedSlotIndex}
          onClose={() => setEditedSlotIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { width: MENU_SIZE, height: MENU_SIZE, alignSelf: "center" },
});
