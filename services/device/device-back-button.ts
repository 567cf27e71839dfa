import { BackHandler } from "react-native";

import type { BackButton } from "@/services/back-button";

export function createDeviceBackButton(): BackButton {
  return {
    interceptPresses(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
