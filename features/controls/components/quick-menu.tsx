import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { useBackButton } from "@/components/use-back-button";
import { CONTROL_FADE_IN } from "@/constants/motion";
import type { Point } from "@/engine/geometry/point";
import {
  activateSlot,
  closeQuickMenu,
  useQuickMenu,
} from "@/features/controls/store/quick-menu-store";
import { useEditorScope } from "@/store/editor-store";

import { RadialMenu } from "./radial-menu";
import { SlotActionSheet } from "./slot-action-sheet";

function OpenQuickMenu({ center }: { readonly center: Point }): ReactElement {
  const scope = useEditorScope();
  const targetedSlotIndex = useQuickMenu((state) => state.targetedSlotIndex);
  useBackButton(() => closeQuickMenu(scope));

  return (
    <Animated.View aria-modal entering={CONTROL_FADE_IN} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Close Quick Menu"
        onPressIn={() => closeQuickMenu(scope)}
        style={styles.backdrop}
      />
      <RadialMenu
        actions={scope.actions}
        center={center}
        lineColor="#FFFFFF"
        targetedSlotIndex={targetedSlotIndex}
        onPressSlot={(slotIndex) => activateSlot(scope, slotIndex)}
      />
    </Animated.View>
  );
}

export function QuickMenu(): ReactElement | null {
  const scope = useEditorScope();
  const center = useQuickMenu((state) => state.center);
  const editedSlotIndex = useQuickMenu((state) => state.editedSlotIndex);

  if (editedSlotIndex === null) return center && <OpenQuickMenu center={center} />;
  return (
    <SlotActionSheet
      actions={scope.actions}
      slotIndex={editedSlotIndex}
      onClose={() => closeQuickMenu(scope)}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: "#00000029" },
});
