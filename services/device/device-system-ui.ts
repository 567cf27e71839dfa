import { openSettings } from "expo-linking";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Appearance, Platform } from "react-native";

import type { SystemUi } from "@/services/system-ui";

const MAX_BLUR_INTENSITY = 1;

export function createDeviceSystemUi(): SystemUi {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    setSnapshotProtection(isEnabled) {
      if (Platform.OS === "android") {
        // FLAG_SECURE also blanks the app's card in the app switcher.
        return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
      }
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    },
    openAppSettings: () => void openSettings(),
  };
}
