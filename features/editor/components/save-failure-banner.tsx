import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { useTheme } from "@/context/theme-context";
import { useDocument, useEditor } from "@/store/editor-store";

/** Stays on screen, and cannot be dismissed, until a write succeeds. */
export function SaveFailureBanner(): ReactElement | null {
  const { session } = useEditor();
  const theme = useTheme();
  const { contentTop, left, right } = useFloatingMargins();
  const hasFailed = useDocument((state) => state.saveStatus === "failed");
  if (!hasFailed) return null;

  return (
    <View style={[styles.container, { top: contentTop, left, right }]}>
      <View
        role="alert"
        style={[
          styles.banner,
          { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow },
        ]}
      >
        <Icon name="alert-circle" size={24} color="labelDestructive" />
        <View style={styles.texts}>
          <AppText variant="itemName">Not saved</AppText>
          <AppText variant="detailLabel" color="labelMuted">
            Storage may be full. Your work is still here, and Filbert keeps trying.
          </AppText>
        </View>
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          onPress={() => void session.flush()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", alignItems: "center", pointerEvents: "box-none" },
  banner: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderRadius: 18,
  },
  texts: { flexShrink: 1 },
});
