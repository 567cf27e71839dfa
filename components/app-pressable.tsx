import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { PRESSED_OPACITY } from "@/constants/motion";

interface AppPressableProps extends Omit<PressableProps, "style"> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` is set, that dims while it is pressed. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

/** Returns the `hitSlop` that extends a control of `controlSize` to the minimum touch target. */
export function computeHitSlop(controlSize: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET_SIZE - controlSize) / 2);
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
