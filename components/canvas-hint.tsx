import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";

import {
  FLOATING_CONTROL_GAP,
  FLOATING_HEADER_HEIGHT,
  FloatingLabel,
  useFloatingMargins,
} from "./floating-bars";

interface CanvasHintProps {
  readonly text: string;
}

/** A small label under the editor's header, which fades in when it mounts and out when it unmounts. */
export function CanvasHint({ text }: CanvasHintProps): ReactElement {
  const top = useFloatingMargins().top + FLOATING_HEADER_HEIGHT + FLOATING_CONTROL_GAP;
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
