import { type ReactElement, startTransition, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { FADE_IN_TIMING, FADE_OUT_TIMING } from "@/constants/motion";
import { MAX_DENSE_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";
import { ignoreCancellation } from "@/engine/jobs/scheduler";
import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { useEditor } from "@/store/editor-store";
import { useSettings, useSettingsStore } from "@/store/settings-store";

const GESTURES = [
  { icon: "material:gesture-spread", effect: "Zoom and turn", input: "Pinch" },
  { icon: "material:gesture-tap-hold", effect: "Quick Menu", input: "Touch and hold" },
  { icon: "arrow-undo-outline", effect: "Undo", input: "Two-finger tap" },
  { icon: "arrow-redo-outline", effect: "Redo", input: "Three-finger tap" },
] as const;

/**
 * Lists the canvas gestures. Touches pass through it, except on its close button. That button and
 * the start of a stroke both set `hasSeenGestureHint`.
 */
function GestureCard(): ReactElement {
  const editor = useEditor();
  const settingsStore = useSettingsStore();
  const theme = useTheme();
  const { contentTop, left, right } = useFloatingMargins();
  const position = { top: contentTop, left, right };
  const colors = { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow };
  const opacity = useSharedValue(0);

  useEffect(() => opacity.set(withTiming(1, FADE_IN_TIMING)), [opacity]);

  useEffect(() => {
    // Unmounting the card is a React render, which must not interrupt the stroke.
    const markAsSeen = (): Promise<void> =>
      waitForInteractiveJobs(editor).then(() =>
        settingsStore.setState({ hasSeenGestureHint: true }),
      );
    return editor.viewStore.subscribe(({ liveMark }, previous) => {
      if (liveMark && !previous.liveMark)
        opacity.set(withTiming(0, FADE_OUT_TIMING, () => scheduleOnRN(markAsSeen)));
    });
  }, [editor, opacity, settingsStore]);

  return (
    <Animated.View pointerEvents="box-none" style={[styles.container, position, { opacity }]}>
      <View style={styles.frame}>
        <View style={[styles.card, colors]}>
          {GESTURES.map(({ icon, effect, input }) => (
            <View key={effect} accessible style={styles.gesture}>
              <Icon name={icon} size={22} />
              <View style={styles.texts}>
                <AppText variant="valueLabel" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
                  {input}
                </AppText>
                <AppText
                  variant="detailLabel"
                  color="labelMuted"
                  maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
                >
                  {effect}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        <View style={styles.closeButton}>
          <IconButton
            icon="close"
            accessibilityLabel="Dismiss gesture tips"
            variant="plain"
            color="labelMuted"
            size={44}
            onPress={() => settingsStore.setState({ hasSeenGestureHint: true })}
          />
        </View>
      </View>
    </Animated.View>
  );
}

/** Appears after the drawing has been rendered, so that it does not delay opening. */
export function GestureHint(): ReactElement | null {
  const editor = useEditor();
  const hasSeenHint = useSettings((settings) => settings.hasSeenGestureHint);
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    waitForInteractiveJobs(editor, controller.signal).then(
      () => startTransition(() => setIsDue(true)),
      ignoreCancellation,
    );
    return () => controller.abort();
  }, [editor]);

  return isDue && !hasSeenHint ? <GestureCard /> : null;
}

const styles = StyleSheet.create({
  container: { position: "absolute", alignItems: "center" },
  frame: { width: "100%", maxWidth: 358, pointerEvents: "box-none" },
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 10,
    padding: 14,
    paddingRight: 32,
    borderRadius: 18,
    pointerEvents: "none",
  },
  gesture: { width: "50%", flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { flexShrink: 1 },
  closeButton: { position: "absolute", top: 0, right: 0 },
});
