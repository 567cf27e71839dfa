import { Skia } from "@shopify/react-native-skia";
import { randomUUID } from "expo-crypto";

import { createScheduler } from "@/engine/jobs/scheduler";
import { createRenderContext } from "@/engine/render/render-context";

import type { Services } from "./services";

type RuntimeServices = Pick<Services, "renderContext" | "scheduler" | "clock" | "ids">;

/** Creates the services that need only Skia and the JavaScript runtime. */
export function createRuntimeServices(): RuntimeServices {
  return {
    renderContext: createRenderContext(Skia),
    scheduler: createScheduler((runSlice) => setTimeout(runSlice, 0)),
    clock: { getTimeMs: Date.now },
    ids: { createUuid: randomUUID },
  };
}
