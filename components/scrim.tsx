import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { CONTROL_FADE_IN, CONTROL_FADE_OUT } from "@/constants/motion";
import { useTheme } from "@/context/theme-context";

interface ScrimProps {
  readonly onPress: () => void;
}

export function Scrim({ onPress }: ScrimProps): ReactElement {
  const theme = useTheme();

  return (
    <Animated.View
      aria-hidden
      entering={CONTROL_FADE_IN}
      exiting={CONTROL_FADE_OUT}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrimBackground }]}
    >
      <Pressable tabIndex={-1} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
