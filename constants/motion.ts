import { Easing, FadeIn, FadeOut, ReduceMotion } from "react-native-reanimated";

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.35;

export const SELECTION_TIMING = { duration: 200, easing: Easing.bezier(0.25, 0.1, 0.25, 1) };
export const SHEET_SPRING = { damping: 42, stiffness: 330, mass: 0.5 };

// Fades contain no movement, so they also run under Reduce Motion.
export const FADE_IN_TIMING = { duration: 160, reduceMotion: ReduceMotion.Never };
export const FADE_OUT_TIMING = { duration: 140, reduceMotion: ReduceMotion.Never };
export const CONTROL_FADE_IN = FadeIn.duration(FADE_IN_TIMING.duration).reduceMotion(
  ReduceMotion.Never,
);
export const CONTROL_FADE_OUT = FadeOut.duration(FADE_OUT_TIMING.duration).reduceMotion(
  ReduceMotion.Never,
);
