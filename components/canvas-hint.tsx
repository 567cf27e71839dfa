import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";

import { FloatingLabel } from "./floating-bars";
import { useFloatingMargins } from "./use-floating-margins";

interface CanvasHintProps {
  readonly text: string;
}

/** A small label under the editor's header, which fades in when it mounts and out when it unmounts. */
export function CanvasHint({ text }: CanvasHintProps): ReactElement {
  const top = useFloatingMargins().contentTop;
  return (
    <Animated.View
      entering={CONTROL_FADE_IN}
      exiting={CONTROL_FADE_OUT}
      style={[styles.hint, { top }]}
    >
      <FloatingLabel text={text} style={styles.label} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", alignSelf: "center", pointerEvents: "none" },
  label: { height: 32 },
});
