import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticFeedback, Haptics } from "@/services/haptics";

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // The call rejects on hardware without an actuator, where no feedback is the correct result.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
  };
}
