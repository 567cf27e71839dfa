import { AppState } from "react-native";

import type { MemoryWarnings } from "@/services/app-lifecycle";

export function createDeviceMemoryWarnings(): MemoryWarnings {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener("memoryWarning", listener);
      return () => subscription.remove();
    },
  };
}
