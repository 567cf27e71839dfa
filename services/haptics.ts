export type HapticFeedback = "selection" | "impact" | "success" | "error";

export interface Haptics {
  /** Has no effect on a device without a haptic actuator. */
  playFeedback(feedback: HapticFeedback): void;
}
