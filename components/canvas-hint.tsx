import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { useHasPanel } from "@/store/editor-store";

import { FloatingLabel } from "./floating-bars";
import { useControlArea } from "./use-floating-margins";
import { useHasFullHeightPanels } from "./use-window-layout";

interface CanvasHintProps {
  readonly text: string;
}

/** A small label under the editor's header, which fades in when it mounts and out when it unmounts. */
export function CanvasHint({ text }: CanvasHintProps): ReactElement {
  const hasPanel = useHasPanel();
  const { contentTop, left, right } = useControlArea(useHasFullHeightPanels() && hasPanel);
  return (
    <Animated.View
      entering={CONTROL_FADE_IN}
      exiting={CONTROL_FADE_OUT}
      style={[styles.hint, { top: contentTop, left, right }]}
    >
      <FloatingLabel text={text} style={styles.label} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", alignItems: "center", pointerEvents: "none" },
  label: { height: 32 },
});
