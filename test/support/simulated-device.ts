import { createFakeServices } from "@/dev/fakes/fake-services";
import type { RemoteStoreFactory } from "@/dev/fakes/switchable-fakes";
import { createScheduler } from "@/engine/jobs/scheduler";
import { getLibrary } from "@/services/library/library";

import { createTestRenderContext } from "./render-context";

const renderContext = createTestRenderContext();

/** Returns the library of a device without a user interface. */
export async function createSimulatedDevice(openRemoteStore?: RemoteStoreFactory) {
  const services = {
    ...createFakeServices(await renderContext, openRemoteStore),
    scheduler: createScheduler(queueMicrotask),
  };
  return { ...getLibrary(services), services };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** Returns a new, unloaded library on the same storage. */
export function relaunchDevice(device: SimulatedDevice): SimulatedDevice {
  const services = { ...device.services };
  return { ...getLibrary(services), services };
}

export async function syncDevices(...devices: SimulatedDevice[]) {
  for (const device of devices) await device.mirrors.cloud.syncFiles();
}
