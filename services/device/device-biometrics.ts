import {
  authenticateAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from "expo-local-authentication";

import type { Biometrics } from "@/services/biometrics";

const DENIAL_ERRORS: readonly LocalAuthenticationError[] = [
  "not_available",
  "not_enrolled",
  "passcode_not_set",
];

export function createDeviceBiometrics(): Biometrics {
  return {
    isEnrolled: isEnrolledAsync,
    async authenticate(promptMessage) {
      let result = await authenticateAsync({
        promptMessage,
        cancelLabel: "Cancel",
        disableDeviceFallback: true,
        // Hides the passcode button of iOS, which would only dismiss the prompt.
        fallbackLabel: "",
      });
      // After too many failed attempts, the system accepts only the device passcode.
      if (!result.success && result.error === "lockout")
        result = await authenticateAsync({ promptMessage });
      if (result.success) return "granted";
      return DENIAL_ERRORS.includes(result.error) ? "denied" : "cancelled";
    },
  };
}
