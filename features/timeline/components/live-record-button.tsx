import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppPressable, computeHitSlop } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { getLiveRecordStore, setLiveRecordArmed } from "@/features/timeline/services/live-record";
import { selectTargetTrack } from "@/features/timeline/services/timeline-commands";
import { useDocument, useEditorScope } from "@/store/editor-store";

const BUTTON_HEIGHT = 40;

export function LiveRecordButton(): ReactElement | null {
  const scope = useEditorScope();
  const theme = useTheme();
  const isArmed = useStore(getLiveRecordStore(scope), (state) => state.isArmed);
  const hasTarget = useDocument((state) => selectTargetTrack(state) !== null);
  if (!hasTarget && !isArmed) return null;

  return (
    <AppPressable
      aria-label="Live Record"
      aria-selected={isArmed}
      hitSlop={computeHitSlop(BUTTON_HEIGHT)}
      onPress={() => setLiveRecordArmed(scope, !isArmed)}
      style={[
        styles.button,
        { backgroundColor: isArmed ? theme.labelDestructive : theme.controlBackground },
      ]}
    >
      <Icon
        name="radio-button-on"
        size={18}
        color={isArmed ? "labelOnSelection" : "labelDestructive"}
      />
      <AppText
        variant="itemName"
        color={isArmed ? "labelOnSelection" : "labelStrong"}
        maxFontSizeMultiplier={1}
      >
        Live Record
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: PILL_RADIUS,
  },
});
