import { Skia } from "@shopify/react-native-skia";
import { randomUUID } from "expo-crypto";
import { AppState, type AppStateStatus } from "react-native";

import { createScheduler } from "@/engine/jobs/scheduler";
import { createRenderContext } from "@/engine/render/render-context";

import type { LifecycleState } from "./app-lifecycle";
import type { Services } from "./services";

type RuntimeServices = Pick<
  Services,
  "renderContext" | "scheduler" | "clock" | "ids" | "lifecycle"
>;

/** Creates the services that need only Skia and React Native's core. */
export function createRuntimeServices(): RuntimeServices {
  return {
    renderContext: createRenderContext(Skia),
    scheduler: createScheduler((runSlice) => setTimeout(runSlice, 0)),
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
