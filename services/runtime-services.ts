import { randomUUID } from "expo-crypto";
import { AppState, type AppStateStatus } from "react-native";

import type { LifecycleState } from "./app-lifecycle";
import type { Services } from "./services";

type RuntimeServices = Pick<Services, "clock" | "ids" | "lifecycle">;

/** Creates the services that need only React Native's core. */
export function createRuntimeServices(): RuntimeServices {
  return {
    clock: { getTimeMs: Date.now },
    ids: { createUuid: randomUUID },
    lifecycle: {
      getState: () => convertAppState(AppState.currentState),
      subscribe(listener) {
        const subscription = AppState.addEventListener("change", (status) =>
          listener(convertAppState(status)),
        );
        return () => subscription.remove();
      },
    },
  };
}

function convertAppState(status: AppStateStatus): LifecycleState {
  return status === "inactive" || status === "background" ? status : "active";
}
